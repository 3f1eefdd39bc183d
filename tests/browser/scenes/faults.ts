import { defineScene } from '../define-scene';

defineScene('stored settings that cannot be used', async ({ preview, t, capture }) => {
  const { page } = preview;
  // With a fault selected, the preview does not log a failed start as an error.
  await preview.selectControl('Fault', 'rendering');

  async function restartWithStoredState(storedText: string): Promise<void> {
    await page.evaluate((text) => localStorage.setItem('persist:state', text), storedText);
    await page.reload();
  }

  await restartWithStoredState(JSON.stringify({ _persist: '{"version":2}' }));
  await preview.getText(t('settings.startup.newerVersion.title')).waitFor();
  await capture('startup-newer-version');
  await restartWithStoredState('{');
  await preview.getText(t('settings.startup.invalidSettings.title')).waitFor();
  await capture('startup-invalid-settings');
  await preview.press(t('settings.startup.reset.action'));
  await capture('startup-reset-settings');
});

defineScene('storage that fails at start-up', async ({ preview, t, capture }) => {
  await preview.selectControl('Fault', 'migration');
  await preview.page.reload();
  await preview.getText(t('settings.startup.failedMigration.title')).waitFor();
  await capture('startup-failed-migration');

  await preview.selectControl('Fault', 'settingsRead');
  await preview.press(t('common.retry'));
  await preview.getText(t('settings.startup.unreadableSettings.title')).waitFor();
  await capture('startup-unreadable-settings');
});

defineScene('a list that fails to load', async ({ preview, t, capture }) => {
  await preview.getText(t('dashboard.recentOffers')).waitFor();
  await preview.selectControl('Fault', 'listRead');
  await preview.press(t('tabs.drives'), 'tab');
  await preview.getText(t('errors.loadFailed')).waitFor();
  await capture('fault-list');
});

defineScene('a screen that fails to render', async ({ preview, t, capture }) => {
  await preview.selectControl('Fault', 'rendering');
  await preview.press(t('expenses.add'));
  await preview.getText(t('errors.crashTitle')).waitFor();
  await capture('fault-rendering');
});

defineScene('a full disk', async ({ preview, t, capture }) => {
  await preview.selectControl('Premium', 'active');
  await preview.getText(t('tracking.statusTitles.waiting')).waitFor();
  await preview.selectControl('Fault', 'fullDisk');
  await preview.clickControl('Drive 1 mi');
  await preview.getText(t('tracking.banners.cannotSave.message')).waitFor();
  await capture('fault-disk-tracking');

  await preview.clickControl('Good delivery');
  await capture('fault-disk-overlay');
  await preview.phone.locator('.overlay').click();

  await preview.press(t('expenses.add'));
  await preview.getField(t('expenses.form.amount')).fill('42.10');
  await preview.press(t('common.save'));
  await capture('fault-disk-form');
});
