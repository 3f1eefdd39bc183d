import { computeAxisTicks } from './chart-scale';

test.each([
  ['no data', [], [0, 5000, 10_000]],
  ['only zeros', [0, 0], [0, 5000, 10_000]],
  ['one cent', [1], [0, 100]],
  ['only losses', [-4200, -1000], [-6000, -4000, -2000, 0]],
  ['gains and losses', [20_480, -4000], [-10_000, 0, 10_000, 20_000, 30_000]],
  ['five figures', [1_234_500], [0, 500_000, 1_000_000, 1_500_000]],
])('the axis covers %s', (_description, valuesCents, ticks) => {
  expect(computeAxisTicks(valuesCents)).toEqual(ticks);
});
