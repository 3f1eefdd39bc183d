import { defineScene } from '../define-scene';

defineScene('offer list and detail', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.offers'), 'tab');
  await capture('offers-empty');
  await preview.selectControl('Premium', 'active');
  await preview.clickControl('Load sample history');
  await preview.clickControl('Add-on');
  await capture('offers-overlay-add-on');
  await preview.clickControl('No time shown');
  await capture('offers-overlay-incomplete');
  await preview.clickControl('Deadline only');
  await preview.phone.locator('.overlay').click();
  await capture('offers-list');
  await preview.press('$5');
  await capture('offers-detail');
});

defineScene('offer check', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.offers'), 'tab');
  await preview.press(t('offers.check.title'));
  await capture('offers-check-empty');
  await preview.getField(t('offers.check.payout')).fill('14.38');
  await preview.getField(t('units.mi.name')).fill('15.2');
  await preview.getField(t('offers.check.minutes')).fill('30');
  await capture('offers-check');
  await preview.getField(t('units.mi.name')).fill('15.200');
  await capture('offers-check-error');
});

defineScene('offer settings', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.offers'), 'tab');
  await preview.press(t('offers.settings.title'));
  await capture('offers-settings');
});

defineScene('offer reader states', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.offers'), 'tab');
  await preview.press(t('reader.states.off.title'));
  await capture('offers-reader-off');
  await preview.press(t('reader.setUp'));
  await capture('offers-reader-consent');
  await preview.press(t('reader.consent.agree'));
  await capture('offers-reader-locked');
  await preview.selectControl('Service', 'disconnected');
  await capture('offers-reader-disconnected');
  await preview.clickControl('Good delivery');
  await preview.selectControl('Premium', 'active');
  await capture('offers-reader-on');
});

defineScene('offers on iOS', async ({ preview, t, capture }) => {
  await Promise.all([preview.page.waitForEvent('load'), preview.selectControl('System', 'ios')]);
  await preview.press(t('tabs.offers'), 'tab');
  await capture('offers-ios');
});
