import * as fc from 'fast-check';
import { evaluateOffer } from './evaluate-offer';
import { DEFAULT_CRITERIA } from './offer-settings-slice';

test.each([
  ['accept', 'both thresholds are met', 1200, 8, 20],
  ['accept', 'both rates equal their thresholds', 1000, 10, 30],
  ['borderline', 'only the hourly threshold is met', 1438, 15.2, 30],
  ['borderline', 'only the per-mile threshold is met', 927, 6.4, 28],
  ['decline', 'neither threshold is met', 500, 9, 30],
  ['decline', 'the payout is 0', 0, 9, 30],
  ['incomplete', 'miles are 0', 1200, 0, 20],
  ['incomplete', 'minutes are 0', 1200, 8, 0],
  ['incomplete', 'miles are missing', 1200, null, 20],
  ['incomplete', 'minutes are missing', 1200, 8, null],
  ['incomplete', 'the payout is missing', null, 8, 20],
])('returns %s when %s', (verdict, _description, payoutCents, miles, minutes) => {
  expect(evaluateOffer({ payoutCents, miles, minutes }, DEFAULT_CRITERIA).verdict).toBe(verdict);
});

test('$6.80 for 17 minutes meets $24 an hour', () => {
  const criteria = { ...DEFAULT_CRITERIA, minPerHourCents: 2400 };

  expect(evaluateOffer({ payoutCents: 680, miles: 1, minutes: 17 }, criteria).perHour?.isMet).toBe(true);
});

test('$6 for 10 km meets a threshold typed as $0.60 a kilometer', () => {
  const criteria = { ...DEFAULT_CRITERIA, minPerMileCents: 60 * 1.609344 };

  expect(
    evaluateOffer({ payoutCents: 600, miles: 10 / 1.609344, minutes: 10 }, criteria).perMile?.isMet,
  ).toBe(true);
});

test('computes the rate that an incomplete offer allows', () => {
  expect(evaluateOffer({ payoutCents: 600, miles: 3, minutes: null }, DEFAULT_CRITERIA)).toMatchObject({
    perMile: { cents: 200 },
    perHour: null,
  });
});

test('subtracts car costs from the payout', () => {
  expect(
    evaluateOffer({ payoutCents: 1438, miles: 15.2, minutes: 30 }, DEFAULT_CRITERIA).afterCostsCents,
  ).toBe(982);
});

test('car costs do not change the verdict', () => {
  const criteria = { ...DEFAULT_CRITERIA, carCostPerMileCents: 900 };

  expect(evaluateOffer({ payoutCents: 1200, miles: 8, minutes: 20 }, criteria).verdict).toBe('accept');
});

test('the required payout is the smallest that meets both thresholds in integer arithmetic', () => {
  const inputs = fc.record({
    hundredthsOfMile: fc.integer({ min: 1, max: 20_000 }),
    minutes: fc.integer({ min: 1, max: 240 }),
    minPerMileCents: fc.integer({ min: 1, max: 400 }),
    minPerHourCents: fc.integer({ min: 1, max: 6000 }),
  });
  fc.assert(
    fc.property(inputs, ({ hundredthsOfMile, minutes, minPerMileCents, minPerHourCents }) => {
      const expectedCents = Math.max(
        Math.ceil((minPerMileCents * hundredthsOfMile) / 100),
        Math.ceil((minPerHourCents * minutes) / 60),
      );
      const values = { payoutCents: 1, miles: hundredthsOfMile / 100, minutes };
      const criteria = { minPerMileCents, minPerHourCents, carCostPerMileCents: 0 };
      expect(evaluateOffer(values, criteria).requiredPayoutCents).toBe(expectedCents);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
