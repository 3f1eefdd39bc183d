import type { Earning } from '@/features/earnings/earning';
import { saveEarning } from '@/features/earnings/earning-repository';
import { buildEarning } from './money-records';
import { openTab, pressButton, renderApp } from './render-app';
import { startRuntime } from './start-runtime';

const EARNINGS: Partial<Earning>[] = [
  { id: 'lyft', amountCents: 2000, tipsCents: 500 },
  {
    id: 'uber',
    platform: 'uber',
    amountCents: 900,
    tipsCents: 0,
    earnedAtMs: new Date(2027, 0, 10, 8).getTime(),
  },
  { id: 'earlier', amountCents: 1000, tipsCents: 200, localDate: '2027-01-02' },
];

/** Opens the earnings list. By default it has $25 from Lyft and $9 from Uber today, and $12 on January 2. */
export async function renderEarnings(earnings = EARNINGS) {
  const app = await startRuntime();
  const { database } = app.services;
  earnings.forEach((overrides) => saveEarning(database, buildEarning(overrides)));
  await renderApp(app);
  await openTab('Profit');
  await pressButton(/^\W*Earnings/);
  return app;
}
