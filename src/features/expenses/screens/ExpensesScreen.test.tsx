import { screen } from '@testing-library/react-native';
import { failNextDatabaseCall } from '@tests/support/database-faults';
import { buildExpense } from '@tests/support/money-records';
import { openTab, pressButton, renderApp, runAndSettle } from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';
import { swipeFirstRow } from '@tests/support/swipe-steps';
import type { Expense } from '../expense';
import { saveExpense } from '../expense-repository';

const EXPENSES: Partial<Expense>[] = [
  { id: 'gas', amountCents: 4210 },
  { id: 'parking', category: 'parking', amountCents: 1500, localDate: '2027-01-08', note: 'Airport lot' },
  { id: 'moreGas', amountCents: 1000, localDate: '2027-01-01' },
  { id: 'december', category: 'tolls', amountCents: 700, localDate: '2026-12-31' },
];

async function renderExpenses(expenses = EXPENSES) {
  const app = await startRuntime();
  const { database } = app.services;
  expenses.forEach((overrides) => saveExpense(database, buildExpense(overrides)));
  await renderApp(app);
  await openTab('Expenses');
  return app;
}

test('shows the empty state in a month without expenses', async () => {
  await renderExpenses([]);

  expect(screen.getByText('No expenses this month')).toBeVisible();
});

test('totals the month', async () => {
  await renderExpenses();

  expect(screen.getByText('$67.10')).toBeVisible();
});

test('totals each category, largest first', async () => {
  await renderExpenses();

  expect(screen.getAllByRole('group').map((entry) => entry.props['aria-label'])).toEqual([
    'Gas: $52.10',
    'Parking: $15.00',
  ]);
});

test('steps to the previous month', async () => {
  await renderExpenses();

  await pressButton('Previous');

  expect(screen.getByRole('button', { name: /Tolls/ })).toHaveTextContent(/\$7.00Dec 31, 2026/);
});

test('does not step past the current month', async () => {
  await renderExpenses();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('follows the calendar into a new month after stepping back to the current one', async () => {
  await renderExpenses();
  await pressButton('Previous');
  await pressButton('Next');

  jest.setSystemTime(new Date(2027, 1, 1));
  await runAndSettle(() => jest.advanceTimersByTime(15_000));

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('hides the previous month’s figures when a month cannot be read', async () => {
  const app = await renderExpenses();
  failNextDatabaseCall(app, 'getAllSync');

  await pressButton('Previous');

  expect(screen.getByText('Couldn’t load this')).toBeVisible();
  expect(screen.queryByText('$67.10')).toBeNull();
});

describe('deleting', () => {
  test('a swipe removes the expense from the total', async () => {
    await renderExpenses();

    await swipeFirstRow();

    expect(screen.getByText('$25.00')).toBeVisible();
  });

  async function deleteFromListAndForm() {
    await swipeFirstRow();
    await swipeFirstRow();
    await pressButton(/Gas/);
    await pressButton('Delete expense');
  }

  test('one snackbar counts deletions from the list and from the form', async () => {
    await renderExpenses();

    await deleteFromListAndForm();

    expect(screen.getByText('3 expenses deleted')).toBeVisible();
  });

  test('one Undo restores deletions from the list and from the form', async () => {
    await renderExpenses();
    await deleteFromListAndForm();

    await pressButton('Undo');

    expect(screen.getByText('$67.10')).toBeVisible();
  });

  test('Undo does not restore a deletion whose snackbar has expired', async () => {
    await renderExpenses();
    await swipeFirstRow();
    await runAndSettle(() => jest.advanceTimersByTime(8000));
    await swipeFirstRow();

    await pressButton('Undo');

    expect(screen.getByText('$25.00')).toBeVisible();
  });

  test('a failed Undo can be retried', async () => {
    const app = await renderExpenses();
    await swipeFirstRow();
    failNextDatabaseCall(app, 'runSync');
    await pressButton('Undo');

    await pressButton('Try again');

    expect(screen.getByText('$67.10')).toBeVisible();
  });
});
