/**
 * Upper bounds of character widths in em. They hold for DejaVu Sans, which is about a fifth wider than the
 * phones' Roboto and Helvetica.
 */
const CHARACTER_WIDTHS_EM: [characters: string, widthEm: number][] = [
  [" .,:;'’|-()[]·ijlIıİíÍ", 0.4],
  ['!/\\frt', 0.42],
  ['*"Jcszçş', 0.56],
  ['0123456789$?_abdeghknopquvxyáéóúüöñğ', 0.64],
  ['–ABCDEFGHKLNOPQRSTUVXYZÁÉÓÚÜÖÑÇĞŞ', 0.79],
  ['#&+<=>', 0.84],
  ['mwMW@%—', 1.02],
];
/** Covers other scripts and emoji, which come from a fallback font. */
const DEFAULT_WIDTH_EM = 1.4;

const WIDTHS_EM = new Map(
  CHARACTER_WIDTHS_EM.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

/** A code point with its combining marks, variation selector, skin tone and joined emoji. */
const CLUSTER_PATTERN = /[^](?:[\u0300-\u036f\ufe0f\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CONTROL_PATTERN = new RegExp(`\\t|${LINE_BREAK_PATTERN.source}`);

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += WIDTHS_EM.get(character) ?? DEFAULT_WIDTH_EM;
  return widthEm;
}

/** Splits after each space, and splits a word that is wider than a line into its characters. */
function splitAtBreakPoints(paragraph: string, maxWidthEm: number): string[] {
  return (paragraph.match(/[^ ]+ ?| /g) ?? []).flatMap((word) =>
    estimateWidthEm(word.trimEnd()) > maxWidthEm ? word.match(CLUSTER_PATTERN)! : word,
  );
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;
  for (const segment of splitAtBreakPoints(paragraph, maxWidthEm)) {
    if (line !== '' && lineWidthEm + estimateWidthEm(segment.trimEnd()) > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthEm = 0;
    }
    line += segment;
    lineWidthEm += estimateWidthEm(segment);
  }
  return [...lines, line.trimEnd()];
}

/** Returns at least one line. Typed line breaks are kept, and a tab becomes a space. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  // Nearly every cell is one short line.
  if (!CONTROL_PATTERN.test(text) && estimateWidthEm(text) <= maxWidthEm) return [text];
  return text
    .replaceAll('\t', ' ')
    .split(LINE_BREAK_PATTERN)
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
}
