import { expect, test } from './preview';

test('an edited rate survives a reload', async ({ preview, page }) => {
  await preview.press('Settings');
  await preview.press('Deduction rates');
  await preview.press(/^2025/);
  await preview.getField('Rate per mile').fill('0,655');
  await preview.press('Save');
  await expect(preview.getText('$0.655')).toBeVisible();

  await page.reload();
  await preview.press('Settings');
  await preview.press('Deduction rates');

  await expect(preview.getText('$0.655')).toBeVisible();
});
