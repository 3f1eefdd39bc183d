import { getPresetRange } from './report-filter';

test.each([
  ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
  ['thisMonth', '2027-03-10', '2027-03-01', '2027-03-10'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-03-10', '2027-01-01', '2027-03-10'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
] as const)('%s on %s is %s to %s', (preset, today, firstDate, lastDate) => {
  expect(getPresetRange(preset, today)).toEqual({ firstDate, lastDate });
});
