import { fireEvent, screen } from '@testing-library/react-native';
import { storeDrive } from '@tests/support/drive-records';
import { storeEarning, storeExpense } from '@tests/support/money-records';
import { openTab, pressButton, renderApp, runAndSettle, selectRadio } from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';

const MONDAY_MS = new Date(2027, 0, 4, 18).getTime();

async function openProfit(addRecords = (_app) => {}) {
  const app = await startRuntime();
  addRecords(app);
  await renderApp(app);
  await openTab('Profit');
}

function addWeek(app) {
  const { database } = app.services;
  storeEarning(database, { earnedAtMs: MONDAY_MS, amountCents: 8000, tipsCents: 2000 });
  storeExpense(database, { amountCents: 3000 });
  storeDrive(app, { startAtMs: MONDAY_MS, distanceMiles: 35, category: 'pickup' });
  storeDrive(app, { distanceMiles: 50, category: 'personal' });
}

test('profit counts tips and leaves out the deduction', async () => {
  await openProfit(addWeek);

  expect(screen.getByLabelText('Profit: $70.00')).toBeVisible();
});

test('profit per mile counts work miles only', async () => {
  await openProfit(addWeek);

  expect(screen.getByLabelText('Profit per mile: $2.00')).toBeVisible();
});

test('profit per mile is a dash with no miles', async () => {
  await openProfit();

  expect(screen.getByLabelText('Profit per mile: —')).toBeVisible();
});

test('steps back to the previous week', async () => {
  await openProfit();

  await pressButton('Previous');

  expect(screen.getByRole('heading', { name: 'Dec 28 – Jan 3' })).toBeVisible();
});

test('does not step into the future', async () => {
  await openProfit();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('summarizes the chart for screen readers', async () => {
  await openProfit(addWeek);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Profit by day. Highest: Mon, Jan 4 · $100.00. Lowest: Sun, Jan 10 · −$30.00.',
  );
});

test('a touch past the last point shows today, not a future date', async () => {
  await openProfit(addWeek);
  await selectRadio('Month');
  await runAndSettle(() =>
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } }),
  );

  await runAndSettle(() =>
    fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 310 } }),
  );

  expect(screen.getByText('Sun, Jan 10 · −$30.00')).toBeVisible();
});

test('a chart with only losses opens on the largest loss', async () => {
  await openProfit(({ services }) => storeExpense(services.database, { amountCents: 3000 }));

  expect(screen.getByText('Sun, Jan 10 · −$30.00')).toBeVisible();
});
