import { Picker } from '@react-native-picker/picker';
import { screen } from '@testing-library/react-native';
import { getDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import { failNextDatabaseCall } from '@tests/support/database-faults';
import { buildExpense, listStoredExpenses } from '@tests/support/money-records';
import {
  doubleTapButton,
  openTab,
  pickDateTime,
  pickOption,
  pressButton,
  renderApp,
  typeText,
} from '@tests/support/render-app';
import { storeVehicleFields } from '@tests/support/report-records';
import { startRuntime } from '@tests/support/start-runtime';
import { setTimeZone } from '@tests/support/time-zone';
import type { Expense } from '../expense';
import { saveExpense } from '../expense-repository';

/** Opens the form for a stored expense with `overrides`, or for a new one. */
async function renderForm(overrides?: Partial<Expense>) {
  const app = await startRuntime();
  const { database } = app.services;
  storeVehicleFields(app, { id: 'archived', name: 'Old Civic', isArchived: true });
  if (overrides) saveExpense(database, buildExpense(overrides));
  await renderApp(app);
  await openTab('Expenses');
  await pressButton(overrides ? /Gas/ : 'Add expense');
  return app;
}

async function listVehicleOptions() {
  await pickOption('Vehicle', 'No vehicle');
  return screen
    .UNSAFE_getAllByType(Picker)
    .at(-1)!
    .props.children.map((item) => item.props.label);
}

test('saves a new expense, dated now and for the default vehicle', async () => {
  const app = await renderForm();
  const nowMs = Date.now();

  await typeText('Amount', '15,5');
  await pickOption('Category', 'Parking');
  await typeText('Note (optional)', " O'Hare ");
  await pressButton('Save');

  expect(listStoredExpenses(app)).toEqual([
    {
      id: expect.any(String),
      localDate: '2027-01-10',
      spentAtMs: expect.closeTo(nowMs, -3),
      category: 'parking',
      amountCents: 1550,
      vehicleId: getDefaultVehicle(app.services.database).id,
      note: "O'Hare",
    },
  ]);
});

test('saves once on a double tap', async () => {
  const app = await renderForm();
  await typeText('Amount', '40');

  await doubleTapButton('Save');

  expect(listStoredExpenses(app)).toHaveLength(1);
});

test.each([
  ['', 'Enter an amount.'],
  ['-1', 'Enter 0 or more.'],
  ['100000', 'Enter less than $100,000.'],
  ['1.2345', 'Use at most two decimals.'],
  ['abc', 'Enter a number, like 12.50.'],
])('rejects the amount %j with %j', async (amount, message) => {
  await renderForm();

  await typeText('Amount', amount);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test.each([
  ['0', 0],
  ['99999.99', 9_999_999],
])('accepts the amount %j', async (amount, amountCents) => {
  const app = await renderForm();

  await typeText('Amount', amount);
  await pressButton('Save');

  expect(listStoredExpenses(app)).toMatchObject([{ amountCents }]);
});

test('rejects a time later today', async () => {
  await renderForm();

  await pickDateTime('Date and time: time', '12:30');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a time that isn’t in the future.');
});

test('keeps the input after a failed save', async () => {
  const app = await renderForm();
  await typeText('Amount', '40');
  failNextDatabaseCall(app, 'runSync');

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
});

test('keeps the date of an expense from another time zone when only its amount changes', async () => {
  setTimeZone('Europe/Istanbul');
  const storedFields = { localDate: '2027-01-10', spentAtMs: new Date(2027, 0, 10, 1).getTime() };
  setTimeZone('America/Los_Angeles');
  const app = await renderForm(storedFields);

  await typeText('Amount', '41');
  await pressButton('Save');

  expect(listStoredExpenses(app)).toEqual([buildExpense({ ...storedFields, amountCents: 4100 })]);
});

describe('an expense that is saved outside the visible month', () => {
  beforeEach(async () => {
    await renderForm({});
    await pickDateTime('Date and time: date', '2026-11-20');
    await pressButton('Save');
  });

  test('has its month named in a snackbar', () => {
    expect(screen.getByText('Saved to November 2026')).toBeVisible();
  });

  test('is listed after a press on View', async () => {
    await pressButton('View');

    expect(screen.getByRole('button', { name: /Gas/ })).toHaveTextContent(/Nov 20, 2026/);
  });
});

test('omits archived vehicles', async () => {
  await renderForm();

  expect(await listVehicleOptions()).not.toContain('Old Civic');
});

test('lists the archived vehicle that the expense already has', async () => {
  await renderForm({ vehicleId: 'archived' });

  expect(await listVehicleOptions()).toContain('Old Civic');
});

test('deletes an edited expense without asking to discard the edit', async () => {
  await renderForm({});
  await typeText('Amount', '41');

  await pressButton('Delete expense');

  expect(screen.getByText('No expenses this month')).toBeVisible();
});
