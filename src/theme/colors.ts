export const darkColors = {
  background: '#081320',
  card: '#102334',
  inset: '#0B1A29',
  selectedSegment: '#1C3650',
  border: '#22394F',
  summary: '#0B2540',
  summaryBorder: '#19466F',
  text: '#F3F7FC',
  secondaryText: '#9FB1C5',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  switchTrack: '#4A6178',
  accent: '#5CCBF2',
  accentFill: '#0B1A29',
  success: '#3DDC84',
  successFill: '#0B2A24',
  warning: '#FFC043',
  warningFill: '#33290F',
  danger: '#FF8A93',
  dangerFill: '#3A1C25',
  neutral: '#9FB1C5',
  neutralFill: '#1C3650',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F4F7FB',
  card: '#FFFFFF',
  inset: '#E9EFF6',
  selectedSegment: '#FFFFFF',
  border: '#DCE4EE',
  summary: '#E8F2FF',
  summaryBorder: '#BCD5F0',
  text: '#14233A',
  secondaryText: '#55657C',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  switchTrack: '#8593A6',
  accent: '#0569A8',
  accentFill: '#DDEBFA',
  success: '#11753A',
  successFill: '#E3F7EA',
  warning: '#8A5700',
  warningFill: '#FFF2D3',
  danger: '#BE2230',
  dangerFill: '#FDE8EA',
  neutral: '#55657C',
  neutralFill: '#E1E8F1',
};

/** A semantic color. `colors[tone]` is for text and icons, and `colors[`${tone}Fill`]` is their surface. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

/** The overlay is dark in both themes. The Android layer's color resources hold the same values. */
export const overlayColors = {
  background: '#06121E',
  text: darkColors.text,
  secondaryText: darkColors.secondaryText,
  accept: darkColors.success,
  borderline: darkColors.warning,
  decline: '#FF5252',
  incomplete: darkColors.secondaryText,
};
