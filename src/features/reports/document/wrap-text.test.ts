import * as fc from 'fast-check';
import { wrapText } from './wrap-text';

test.each([
  ['keeps an empty text as one line', '', ['']],
  ['breaks between words', '123 456 789', ['123 456', '789']],
  ['breaks inside a word that is wider than a line', '1234567890', ['1234567', '890']],
  ['keeps typed line breaks', '1\r\n\n2', ['1', '', '2']],
  ['keeps repeated spaces', '1  2', ['1  2']],
  ['replaces a tab', '1\t2', ['1 2']],
  ['keeps a combining mark with its letter', '123456s\u0327', ['123456', 's\u0327']],
  ['keeps a joined emoji whole', '123👩‍🔧', ['123', '👩‍🔧']],
])('%s', (_description, text, expectedLines) => {
  expect(wrapText(text, 5)).toEqual(expectedLines);
});

test('loses no character other than white space', () => {
  const removeWhiteSpace = (text: string) => text.replace(/[\s\u0085]/g, '');
  const texts = fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'binary', size: 'medium' }));

  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 30 }), (text, maxWidthEm) => {
      expect(removeWhiteSpace(wrapText(text, maxWidthEm).join(''))).toBe(removeWhiteSpace(text));
    }),
    { seed: 1 },
  );
});
