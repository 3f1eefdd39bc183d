import { dragRowLeft, recordOfferPayout } from './money-steps';
import { expect, test, type Preview } from './preview';

async function addExpense(preview: Preview, amount: string): Promise<void> {
  await preview.press('Add expense');
  await preview.getField('Amount').fill(amount);
  await preview.press('Save');
}

async function swipeExpense(preview: Preview, amount: string): Promise<void> {
  const row = preview.phone.getByRole('button', { name: amount });
  await dragRowLeft(row, 220);
  await preview.page.mouse.up();
  await expect(row).toHaveCount(0);
}

test('Undo restores two swiped expenses', async ({ preview }) => {
  await preview.press('Expenses', 'tab');
  await addExpense(preview, '40');
  await addExpense(preview, '15');
  await swipeExpense(preview, '$40.00');
  await swipeExpense(preview, '$15.00');
  await expect(preview.getText('2 expenses deleted')).toBeVisible();

  await preview.press('Undo');

  await expect(preview.getText('$55.00')).toBeVisible();
});

test('scrolling loads earlier earnings', async ({ preview, page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 20, 22));
  await page.reload();
  await preview.clickControl('Load sample history');
  await preview.press('Profit', 'tab');
  await preview.press('Earnings');
  await preview.getText('Today').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await preview.getText('Thu, Jan 14').count()).toBe(1);
  }).toPass();
});

test('an offer’s payout appears in the earnings list', async ({ preview }) => {
  await recordOfferPayout(preview, '14.50');

  await preview.press('Profit', 'tab');
  await preview.press('Earnings');

  await expect(preview.phone.getByRole('button', { name: 'From an offer' })).toContainText('$14.50');
});
