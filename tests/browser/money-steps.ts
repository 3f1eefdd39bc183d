import type { Locator } from '@playwright/test';
import { expect, type Preview } from './preview';

/** Drags `row` to the left by `distance` points and keeps the button down. */
export async function dragRowLeft(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 10 - distance, y + height / 2, { steps: 12 });
}

/** Saves a manual offer of $12 and sets its payout received. */
export async function recordOfferPayout(preview: Preview, amount: string): Promise<void> {
  await preview.press('Offers', 'tab');
  await preview.press('Check an offer');
  await preview.getField('Payout').fill('12');
  await preview.press('Save offer');
  await preview.press('$12.00');
  await preview.getField('Payout received').fill(amount);
  await preview.press('Save');
  await expect(preview.getText('Counted in your earnings')).toBeVisible();
  await preview.goBack();
}
