import { expect, test } from './preview';

test('a trial started from Reports opens Reports', async ({ preview }) => {
  await preview.press('Profit', 'tab');
  await preview.press('Mileage report');

  await preview.press('Start free trial');

  await expect(preview.getText('Include personal miles')).toBeVisible();
});

test('a purchase survives a reload while the store is unreachable', async ({ preview, page }) => {
  await preview.press('Settings');
  await preview.press('Free plan');
  await preview.press('Subscribe without a trial');
  await expect(preview.getText('Premium is active')).toBeVisible();
  await preview.selectControl('Store', 'unreachable');

  await page.reload();
  await preview.press('Settings');

  await expect(preview.getText('Premium is active')).toBeVisible();
});

test('early access survives a reload', async ({ preview, page }) => {
  await preview.selectControl('Premium', 'earlyAccess');

  await page.reload();
  await preview.press('Settings');

  await expect(preview.getText('Early access — premium free')).toBeVisible();
});
