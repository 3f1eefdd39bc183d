import { createFormatter } from './formatter';

test.each([
  ['en', '$1,234.50'],
  ['es', '$1,234.50'],
  ['tr', '$1.234,50'],
] as const)('formats US dollars in %s', (language, text) => {
  expect(createFormatter(language, 'mi').formatMoney(123450)).toBe(text);
});

test('puts the minus sign before the dollar sign', () => {
  expect(createFormatter('en', 'mi').formatMoney(-250)).toBe('−$2.50');
});

test('displays stored miles as kilometers', () => {
  expect(createFormatter('en', 'km').formatDistance(10)).toBe('16.1 km');
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-04', 'Mon, Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('names the day %s', (date, text) => {
  expect(createFormatter('en', 'mi').formatDay(date, '2027-01-10')).toBe(text);
});

test.each([
  [-5, 'just now'],
  [0.5, 'just now'],
  [4, '4 min ago'],
  [90, 'Today, 10:30\u00a0AM'],
])('describes a time %d minutes ago', (minutes, text) => {
  expect(createFormatter('en', 'mi').formatRecentTime(Date.now() - minutes * 60_000, Date.now())).toBe(text);
});
