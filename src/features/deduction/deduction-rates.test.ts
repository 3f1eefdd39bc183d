import { getCentsPerMile, getRateSource, listTaxYears } from './deduction-rates';
import { deductionSettingsSchema } from './deduction-slice';

function buildRates(...effectiveDates) {
  return effectiveDates.map((effectiveDate) => ({ effectiveDate, centsPerMile: 70 }));
}

test.each([
  ['2023-12-31', 72.5],
  ['2024-01-01', 67],
  ['2025-12-31', 70],
  ['2026-06-30', 72.5],
  ['2026-07-01', 76],
  ['2026-12-31', 76],
  ['2027-01-01', 72.5],
])('the built-in rate on %s is %d cents', (date, expectedCents) => {
  expect(getCentsPerMile(date, {})).toBe(expectedCents);
});

test('a saved rate replaces all of its year’s IRS rates', () => {
  expect(getCentsPerMile('2026-08-01', { 2026: buildRates('2026-01-01') })).toBe(70);
});

test('a saved rate does not apply to the next year', () => {
  expect(getCentsPerMile('2028-01-01', { 2027: buildRates('2027-01-01') })).toBe(72.5);
});

test.each([
  ['2026', {}, 'irs'],
  ['2025', { 2025: buildRates('2025-01-01') }, 'irs'],
  ['2024', { 2024: buildRates('2024-01-01') }, 'custom'],
  ['2027', { 2027: buildRates('2027-01-01') }, 'custom'],
  ['2027', {}, 'default'],
])('the source of %s with saved rates %j is %s', (year, customRates, expectedSource) => {
  expect(getRateSource(year, customRates)).toBe(expectedSource);
});

test('lists every year back to the earliest with a saved rate', () => {
  expect(listTaxYears('2026', { 2022: buildRates('2022-01-01') }, 0)).toEqual([
    '2026',
    '2025',
    '2024',
    '2023',
    '2022',
  ]);
});

test.each([
  [[], false],
  [['2027-01-01'], true],
  [['2027-01-01', '2027-12-31'], true],
  [['2027-02-01'], false],
  [['2027-01-01', '2027-01-01'], false],
  [['2027-01-01', '2028-07-01'], false],
  [['2027-01-01', '2027-04-01', '2027-07-01'], false],
])('stored 2027 rates effective on %j are valid: %s', (dates, isValid) => {
  const result = deductionSettingsSchema.safeParse({ customRates: { 2027: buildRates(...dates) } });

  expect(result.success).toBe(isValid);
});

test('does not list the years up to a saved rate in the far future', () => {
  const customRates = { 9999: [{ effectiveDate: '9999-01-01', centsPerMile: 70 }] };

  expect(listTaxYears('2025', customRates, 0)).toEqual(['9999', '2026', '2025', '2024']);
});
