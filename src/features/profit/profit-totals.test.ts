import * as fc from 'fast-check';
import { getPeriodRange } from '@/units/period';
import { getLocalDate, MS_PER_HOUR } from '@/units/time';
import { storeDrive } from '@tests/support/drive-records';
import { storeEarning, storeExpense } from '@tests/support/money-records';
import { startRuntime } from '@tests/support/start-runtime';
import { setTimeZone } from '@tests/support/time-zone';
import { profitApi } from './profit-api';
import { getPeriodTotals } from './profit-repository';
import { getProfitSeries } from './profit-series';

/** Sunday to Monday, both US daylight saving changes, and New Year. */
const BOUNDARIES = ['2026-06-08T00:00', '2026-03-08T02:00', '2026-11-01T02:00', '2027-01-01T00:00'];

const historyArbitrary = fc.record({
  boundary: fc.constantFrom(...BOUNDARIES),
  events: fc.array(
    fc.record({
      offsetMs: fc.oneof(
        fc.constantFrom(-1, 0),
        fc.integer({ min: -72 * MS_PER_HOUR, max: 72 * MS_PER_HOUR }),
      ),
      amountCents: fc.nat(20_000),
      tipsCents: fc.nat(2000),
      expenseCents: fc.nat(20_000),
      // Eighths are exact in binary, so sums can be compared exactly.
      eighthsOfMile: fc.nat(400),
    }),
    { minLength: 1, maxLength: 12 },
  ),
});

/** Runs `checkHistory` on generated histories, each with the date of its first event. */
function checkHistories(checkHistory) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async ({ boundary, events }) => {
      const app = await startRuntime();
      const { database } = app.services;
      const boundaryMs = new Date(boundary).getTime();
      for (const { offsetMs, amountCents, tipsCents, expenseCents, eighthsOfMile } of events) {
        storeEarning(database, { earnedAtMs: boundaryMs + offsetMs, amountCents, tipsCents });
        storeExpense(database, { spentAtMs: boundaryMs + offsetMs, amountCents: expenseCents });
        storeDrive(app, { startAtMs: boundaryMs + offsetMs, distanceMiles: eighthsOfMile / 8 });
      }
      await checkHistory({ ...app, database, date: getLocalDate(boundaryMs + events[0].offsetMs) });
    }),
    { seed: 1, numRuns: 20 },
  );
}

function sumRanges(database, ranges) {
  const totals = ranges.map((range) => getPeriodTotals(database, range));
  const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
  return {
    earningsCents: sumValues(totals.map((total) => total.earningsCents)),
    expensesCents: sumValues(totals.map((total) => total.expensesCents)),
    profitCents: sumValues(totals.map((total) => total.profitCents)),
    miles: sumValues(totals.flatMap((total) => total.dailyMiles.map((day) => day.miles))),
  };
}

describe.each([
  ['America/Los_Angeles', 480],
  ['Europe/Istanbul', -180],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    expect(new Date().getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test.each([
    ['day', 'week', 7],
    ['month', 'year', 12],
  ] as const)('each %s sums to its %s', (partUnit, wholeUnit, partCount) =>
    checkHistories(({ database, date }) => {
      const whole = getPeriodRange(wholeUnit, date);
      const parts = Array.from({ length: partCount }, (_, index) =>
        getPeriodRange(partUnit, whole.firstDate, index),
      );
      expect(sumRanges(database, parts)).toEqual(sumRanges(database, [whole]));
    }),
  );

  test.each(['day', 'week'] as const)("Dashboard's %s agrees with Profit's", (unit) =>
    checkHistories(async ({ store, date }) => {
      const range = getPeriodRange(unit, date);
      const dashboardTotals = await store
        .dispatch(profitApi.endpoints.getPeriodTotals.initiate(range))
        .unwrap();
      const overview = await store
        .dispatch(profitApi.endpoints.getProfitOverview.initiate({ unit, range }))
        .unwrap();
      expect(overview.totals).toEqual(dashboardTotals);
    }),
  );

  test.each(['week', 'month', 'year'] as const)("a %s's chart sums to its profit", (unit) =>
    checkHistories(({ database, date }) => {
      const range = getPeriodRange(unit, date);
      const chartCents = getProfitSeries(database, unit, range).reduce((sum, { cents }) => sum + cents, 0);
      expect(chartCents).toBe(getPeriodTotals(database, range).profitCents);
    }),
  );

  test("a day's running profit ends at its profit", () =>
    checkHistories(({ database, date }) => {
      const range = getPeriodRange('day', date);
      expect(getProfitSeries(database, 'day', range).at(-1)?.cents).toBe(
        getPeriodTotals(database, range).profitCents,
      );
    }));
});

test('a record stays on its day after a change of time zone', async () => {
  const { database } = (await startRuntime()).services;
  storeEarning(database, { earnedAtMs: new Date('2026-12-31T22:00').getTime(), amountCents: 5000 });

  setTimeZone('Europe/Istanbul');

  expect(getProfitSeries(database, 'day', getPeriodRange('day', '2026-12-31')).at(-1)?.cents).toBe(5000);
});

test('a day that skips an hour for daylight saving has no point for that hour', async () => {
  const { database } = (await startRuntime()).services;
  setTimeZone('America/Los_Angeles');

  const series = getProfitSeries(database, 'day', getPeriodRange('day', '2026-03-08'));

  expect(series.slice(0, 4).map(({ startMs }) => new Date(startMs).getHours())).toEqual([0, 1, 3, 4]);
});
