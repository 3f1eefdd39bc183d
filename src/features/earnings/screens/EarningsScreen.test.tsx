import { screen } from '@testing-library/react-native';
import { buildEarning, listStoredEarnings } from '@tests/support/money-records';
import {
  openTab,
  pickDateTime,
  pressButton,
  renderApp,
  selectRadio,
  typeText,
} from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';
import { swipeFirstRow } from '@tests/support/swipe-steps';
import { setTimeZone } from '@tests/support/time-zone';
import type { Earning } from '../earning';
import { saveEarning } from '../earning-repository';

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

async function renderEarnings(earnings = EARNINGS) {
  const app = await startRuntime();
  const { database } = app.services;
  earnings.forEach((overrides) => saveEarning(database, buildEarning(overrides)));
  await renderApp(app);
  await openTab('Profit');
  await pressButton(/^\W*Earnings/);
  return app;
}

async function renderNewForm(earnings = EARNINGS) {
  const app = await renderEarnings(earnings);
  await pressButton('Add earnings');
  return app;
}

describe('the list', () => {
  test('shows the empty state in a month without earnings', async () => {
    await renderEarnings([]);

    expect(screen.getByText('No earnings this month')).toBeVisible();
  });

  test.each([
    ['the month’s total', '$46.00'],
    ['the month’s tips', 'Includes $7.00 in tips'],
    ['a day’s total', '$34.00'],
  ])('shows %s', async (_description, text) => {
    await renderEarnings();

    expect(screen.getByText(text)).toBeVisible();
  });

  test('totals each platform with its tips', async () => {
    await renderEarnings();

    expect(screen.getByRole('group', { name: 'Lyft: $37.00' })).toBeVisible();
  });

  test('counts consecutive deletions in one snackbar', async () => {
    await renderEarnings();

    await swipeFirstRow();
    await swipeFirstRow();

    expect(screen.getByText('2 earnings deleted')).toBeVisible();
  });

  test('undoes several swipes at once', async () => {
    await renderEarnings();
    await swipeFirstRow();
    await swipeFirstRow();

    await pressButton('Undo');

    expect(screen.getByText('$46.00')).toBeVisible();
  });
});

describe('the form', () => {
  test('saves a new earning', async () => {
    const app = await renderNewForm([]);

    await typeText('Pay before tips', '18.25');
    await typeText('Tips', '4');
    await selectRadio('DoorDash');
    await pressButton('Save earnings');

    expect(listStoredEarnings(app)).toMatchObject([
      { amountCents: 1825, tipsCents: 400, platform: 'doordash', localDate: '2027-01-10', offerId: null },
    ]);
  });

  test('shows the total as the driver types', async () => {
    await renderNewForm();

    await typeText('Pay before tips', '18.25');
    await typeText('Tips', '4');

    expect(screen.getByRole('group', { name: 'Total: $22.25' })).toBeVisible();
  });

  test('starts with the latest earning’s platform', async () => {
    await renderNewForm();

    expect(screen.getByRole('radio', { name: 'Lyft' })).toBeChecked();
  });

  test('shows what is already logged for the selected platform', async () => {
    await renderNewForm();

    await selectRadio('Uber');

    expect(screen.getByText('$9.00 already logged')).toBeVisible();
  });

  test('shows what is already logged for the selected day', async () => {
    await renderNewForm();

    await pickDateTime('Date and time: date', '2027-01-02');

    expect(screen.getByText('$12.00 already logged')).toBeVisible();
  });

  test('requires pay or tips', async () => {
    await renderNewForm();

    await pressButton('Save earnings');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
  });

  test('clears the missing-amount error once a tip is typed', async () => {
    await renderNewForm();
    await pressButton('Save earnings');

    await typeText('Tips', '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each(['Pay before tips', 'Tips'])('limits %j to less than $100,000', async (label) => {
    await renderNewForm();

    await typeText(label, '100000');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter less than $100,000.');
  });

  test('rejects a future date before an amount is typed', async () => {
    await renderNewForm();

    await pickDateTime('Date and time: date', '2027-01-11');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a time that isn’t in the future.');
  });

  test('keeps the date of an earning from another time zone when only its tips change', async () => {
    setTimeZone('Europe/Istanbul');
    const storedFields = { localDate: '2027-01-10', earnedAtMs: new Date(2027, 0, 10, 1).getTime() };
    setTimeZone('America/Los_Angeles');
    const app = await renderEarnings([storedFields]);
    await pressButton(/Lyft/);

    await typeText('Tips', '6');
    await pressButton('Save earnings');

    expect(listStoredEarnings(app)).toEqual([buildEarning({ ...storedFields, tipsCents: 600 })]);
  });

  test('links to the current month after adding from an earlier one', async () => {
    await renderEarnings([]);
    await pressButton('Previous');
    await pressButton('Add earnings');
    await typeText('Pay before tips', '30');
    await pressButton('Save earnings');

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  });

  test('deletes the earning', async () => {
    await renderEarnings([{}]);
    await pressButton(/Lyft/);

    await pressButton('Delete earnings');

    expect(screen.getByText('No earnings this month')).toBeVisible();
  });
});
