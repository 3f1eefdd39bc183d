import { formatNoteExcerpt } from './format-record';

test.each([
  ['Airport lot', 'Airport lot'],
  ['Oil\nchange', 'Oil change'],
  ['🚗'.repeat(49), `${'🚗'.repeat(48)}…`],
])('shortens the note %j to %j', (note, expected) => {
  expect(formatNoteExcerpt(note)).toBe(expected);
});
