import * as fc from 'fast-check';
import { computeDeduction } from './compute-deduction';

function buildEntry(localDate, miles, category = 'trip') {
  return { localDate, miles, category };
}

test('uses each date’s rate across a mid-year change', () => {
  expect(computeDeduction([buildEntry('2026-06-30', 100), buildEntry('2026-07-01', 100)], {})).toEqual({
    workMiles: 200,
    totalCents: 14850,
    subtotals: [
      { centsPerMile: 72.5, miles: 100, cents: 7250 },
      { centsPerMile: 76, miles: 100, cents: 7600 },
    ],
  });
});

test.each([
  ['pickup', 232],
  ['trip', 232],
  ['otherBusiness', 232],
  ['personal', 0],
])('3.2 %s miles in 2027 are worth %d cents', (category, expectedCents) => {
  expect(computeDeduction([buildEntry('2027-01-10', 3.2, category)], {}).totalCents).toBe(expectedCents);
});

test('sums miles before rounding', () => {
  expect(computeDeduction(Array(100).fill(buildEntry('2027-01-10', 1)), {}).totalCents).toBe(7250);
});

test('is zero with no miles', () => {
  expect(computeDeduction([], {})).toEqual({ workMiles: 0, totalCents: 0, subtotals: [] });
});

test('equals exact integer arithmetic, with half cents rounded up', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 0, max: 10_000 }), { maxLength: 50 }),
    (distancesInTenths) => {
      const entries = distancesInTenths.map((tenthsOfMile) => buildEntry('2027-01-10', tenthsOfMile / 10));
      const totalTenths = distancesInTenths.reduce((total, tenthsOfMile) => total + tenthsOfMile, 0);

      expect(computeDeduction(entries, {}).totalCents).toBe(Math.floor((totalTenths * 725 + 50) / 100));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
