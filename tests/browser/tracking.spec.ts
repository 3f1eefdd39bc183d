import { expect, test } from './preview';

test('a simulated drive shows its live miles', async ({ preview }) => {
  await preview.clickControl('Drive 1 mi');

  await expect(preview.getText('1.0 mi')).toBeVisible();
});

test('a drive continues after a reload', async ({ preview, page }) => {
  await preview.clickControl('Drive 1 mi');
  await expect(preview.getText('1.0 mi')).toBeVisible();

  await page.reload();
  await expect(preview.getText('Recording')).toBeVisible();
  await preview.clickControl('Drive 1 mi');

  await expect(preview.getText('2.0 mi')).toBeVisible();
});

test('a notification button changes the category', async ({ preview }) => {
  await preview.clickControl('Pickup');

  await expect(preview.phone.getByRole('radio', { name: 'Pickup' })).toBeChecked();
});

test('the location banner restores tracking', async ({ preview }) => {
  await preview.selectControl('Location', 'undetermined');

  await preview.press('Allow location');

  await expect(preview.getText('Tracking is on')).toBeVisible();
});
