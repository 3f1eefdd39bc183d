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

defineScene('onboarding on iOS', async ({ preview, t, capture }) => {
  await Promise.all([preview.page.waitForEvent('load'), preview.selectControl('System', 'ios')]);
  await preview.startOnboarding();

  await preview.press(t('onboarding.welcome.start'));
  await preview.press(t('common.notNow'));
  await capture('onboarding-location-ios');
});
