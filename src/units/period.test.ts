import { getPeriodRange } from './period';

test.each([
  ['week', '2027-01-10', 0, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-11', 0, '2027-01-11', '2027-01-17'],
  ['week', '2027-01-10', -1, '2026-12-28', '2027-01-03'],
  ['day', '2026-11-02', -1, '2026-11-01', '2026-11-01'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['year', '2027-01-10', -1, '2026-01-01', '2026-12-31'],
] as const)('the %s of %s moved by %d runs from %s to %s', (unit, date, offset, firstDate, lastDate) => {
  expect(getPeriodRange(unit, date, offset)).toEqual({ firstDate, lastDate });
});
