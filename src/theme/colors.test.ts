import { darkColors, lightColors } from './colors';

const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];
const SURFACES = ['background', 'card', 'summary', 'inset'];

const TEXT_ON_SURFACE = [
  ...['text', 'secondaryText', ...TONES].flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TONES.flatMap((tone) => [tone, 'text'].map((text) => [text, `${tone}Fill`])),
  ['onPrimary', 'primary'],
];

/** WCAG 2's relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('in the %s theme', (_theme, colors) => {
  test.each(TEXT_ON_SURFACE)('%s on %s has a contrast ratio of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
