import { defineScene } from '../define-scene';

defineScene('tracking states', async ({ preview, t, capture }) => {
  await capture('tracking-waiting');
  await preview.clickControl('Drive 1 mi');
  await capture('tracking-recording');
  await preview.press(t('tabs.drives'), 'tab');
  await capture('tracking-recording-card');
  await preview.selectControl('GPS signal', 'weak');
  await preview.clickControl('Park 2 min');
  await capture('tracking-recording-card-no-signal');
  await preview.press(t('tabs.dashboard'), 'tab');
  await preview.selectControl('GPS signal', 'none');
  await preview.clickControl('Park 6 min');
  await capture('tracking-stopped');
  await preview.selectControl('GPS signal', 'good');
  await preview.clickControl('Lose 20 mi of fixes');
  await capture('tracking-interrupted');
  await preview.press(t('tracking.banners.interruption.action'));
  await capture('tracking-missing-drive');
  await preview.goBack();
  await preview.press(t('modes.off'), 'radio');
  await capture('tracking-off');
  await preview.press(t('tracking.start'));
  await preview.press(t('tracking.stop'));
  await capture('tracking-dropped');
});

defineScene('tracking permissions', async ({ preview, t, capture }) => {
  await preview.selectControl('Location', 'denied');
  await capture('tracking-location-denied');
  await preview.press(t('tracking.start'));
  await capture('tracking-start-without-location');
  await preview.goBack();
  await preview.selectControl('Location', 'whileUsing');
  await capture('tracking-while-using');
  await preview.selectControl('Precise location', 'off');
  await capture('tracking-approximate');
  await preview.selectControl('Location services', 'off');
  await preview.selectControl('Notifications', 'off');
  await capture('tracking-services-off');
});

defineScene('tracking settings', async ({ preview, t, capture }) => {
  await preview.press(t('settings.title'));
  await preview.press(t('settings.links.TrackingSettings.title'));
  await capture('tracking-settings');
  await preview.press(t('tracking.settings.autoTracking'), 'switch');
  await capture('tracking-settings-manual');
  await preview.goBack();
  await preview.goBack();
  await capture('tracking-manual-only');
});
