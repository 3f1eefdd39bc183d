import * as fc from 'fast-check';
import { buildExpense } from '@tests/support/money-records';
import { startRuntime } from '@tests/support/start-runtime';
import { getExpensePage, saveExpense } from './expense-repository';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };

async function openDatabase() {
  return (await startRuntime()).services.database;
}

test('lists each expense of the month on exactly one page, even with equal times', async () => {
  const database = await openDatabase();
  const sortKeyArbitrary = fc.record({
    localDate: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'),
    spentAtMs: fc.integer({ min: 0, max: 3 }),
  });

  fc.assert(
    fc.property(fc.array(sortKeyArbitrary, { maxLength: 200, size: 'max' }), (sortKeys) => {
      database.execSync('DELETE FROM expenses');
      const expenses = sortKeys.map((sortKey, index) => buildExpense({ ...sortKey, id: `${index}` }));
      expenses.forEach((expense) => saveExpense(database, expense));

      let page = getExpensePage(database, JANUARY, null);
      const listedExpenses = [...page.records];
      while (page.nextCursor) {
        page = getExpensePage(database, JANUARY, page.nextCursor);
        listedExpenses.push(...page.records);
      }

      const expectedExpenses = expenses.filter(({ localDate }) => localDate.startsWith('2027-01'));
      expect(listedExpenses.map(({ id }) => id).sort()).toEqual(expectedExpenses.map(({ id }) => id).sort());
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('totals the whole month on the first page', async () => {
  const database = await openDatabase();
  for (let index = 0; index < 45; index += 1)
    saveExpense(database, buildExpense({ id: `${index}`, amountCents: 100 }));

  expect(getExpensePage(database, JANUARY, null).categories).toEqual([{ category: 'gas', totalCents: 4500 }]);
});
