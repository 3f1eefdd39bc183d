import { expect, test } from './preview';

test('Back returns to the previous onboarding step after a reload', async ({ preview, page }) => {
  await preview.startOnboarding();
  await preview.press('Get started');
  await preview.press('Not now');
  await expect(preview.getText('Record drives automatically')).toBeVisible();

  await page.reload();
  await preview.goBack();

  await expect(preview.getText('What do you drive?')).toBeVisible();
});

test('a double tap does not skip an onboarding step', async ({ preview }) => {
  await preview.startOnboarding();
  await preview.press('Get started');

  await preview.phone.getByRole('button', { name: 'Not now' }).dblclick({ delay: 50 });

  await expect(preview.getText('Record drives automatically')).toBeVisible();
});

test('an exported file restores its records', async ({ preview, page }) => {
  await preview.press('Add earnings');
  await preview.getField('Pay before tips').fill('80');
  await preview.press('Save');
  await preview.press('Settings');
  await preview.press('Export and restore');
  const [download] = await Promise.all([page.waitForEvent('download'), preview.press('Export a backup')]);
  await preview.startOnboarding();
  await preview.press('Skip setup');
  await preview.press('Settings');
  await preview.press('Export and restore');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    preview.press('Choose a backup file'),
  ]);
  await chooser.setFiles(await download.path());
  await preview.press(/^Replace$/);
  await preview.goBack();
  await preview.goBack();

  await expect(preview.phone.getByLabel('Profit: $80.00')).toBeVisible();
});

test('Back asks before discarding the first vehicle', async ({ preview }) => {
  await preview.startOnboarding();
  await preview.press('Get started');
  await preview.getField('Odometer now').fill('50000');

  await preview.goBack();
  await preview.press('Keep editing');

  await expect(preview.getField('Odometer now')).toHaveValue('50000');
});
