import { Dimensions } from 'react-native';

/** A browser has no font scale, so this enlarges text with CSS and reports the scale as a phone would. */
export function applyFontScale(fontScale: number): void {
  const overrideFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}
