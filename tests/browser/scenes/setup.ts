import { defineScene } from '../define-scene';

defineScene('onboarding', async ({ preview, t, capture }) => {
  await preview.startOnboarding();
  await capture('onboarding-language');
  await preview.press(t('onboarding.welcome.start'));
  for (const step of ['vehicle', 'location', 'notifications', 'offer-reading', 'targets']) {
    await capture(`onboarding-${step}`);
    await preview.press(t('common.notNow'));
  }
});

defineScene('app settings', async ({ preview, t, capture }) => {
  await preview.press(t('settings.title'));
  await capture('settings');
  await preview.getText(t('settings.links.DeleteData.title')).scrollIntoViewIfNeeded();
  await capture('settings-end');
  for (const route of ['Privacy', 'DeleteData', 'Backup'] as const) {
    await preview.press(t(`settings.links.${route}.title`));
    await capture(`settings-${route.toLowerCase()}`);
    if (route !== 'Backup') await preview.goBack();
  }
  const [chooser] = await Promise.all([
    preview.page.waitForEvent('filechooser'),
    preview.press(t('backup.restore.pick')),
  ]);
  await chooser.setFiles('package.json');
  await capture('settings-restore-error');
});

defineScene('start-up failures', async ({ preview, t, capture }) => {
  const { page } = preview;
  // The preview logs each failed start.
  await page.addInitScript(() => void (console.error = () => {}));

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
