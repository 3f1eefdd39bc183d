import { defineScene } from '../define-scene';

defineScene('mileage report', async ({ preview, t, capture }) => {
  await preview.selectControl('Premium', 'active');
  await preview.press(t('tabs.profit'), 'tab');
  await preview.press(t('reports.title'));
  await capture('reports-empty');
  await preview.clickControl('Load sample history');
  await capture('reports-default-rate');
  await preview.press(t('reports.range.lastYear'), 'radio');
  await preview.press(t('reports.includePersonal'), 'switch');
  await capture('reports');
  await preview.press(t('reports.range.custom'), 'radio');
  await capture('reports-custom');

  // A blocked tab makes the preview's share sheet fail.
  await preview.page.evaluate(() => void (window.open = () => null));
  await preview.press(t('reports.share.action'));
  await capture('reports-progress');
  await preview.getText(t('reports.share.failed')).waitFor();
  await capture('reports-failed');
  await preview.phone.getByLabel(`${t('reports.range.lastDate')}: ${t('dates.date')}`).fill('2020-01-01');
  await capture('reports-invalid-dates');
});

defineScene('mileage report with incomplete drives', async ({ preview, t, capture }) => {
  await preview.selectControl('Premium', 'active');
  await preview.press(t('tabs.drives'), 'tab');
  await preview.press(t('drives.add'));
  await preview.getField(t('drives.form.distance')).fill('12');
  await preview.press(t('common.save'));
  await preview.press(t('reports.title'));
  await capture('reports-incomplete');
  await preview.press(t('reports.missing.address.count', { count: 1, countText: '1' }));
  await capture('reports-missing-address');
  await preview.goBack();
  await preview.press(t('reports.missing.odometer.count', { count: 1, countText: '1' }));
  await capture('reports-missing-odometer');
  await preview.press(t('drives.noAddress'));

  await preview.getField(t('drives.form.odoStart')).fill('42000');
  await preview.press(t('common.save'));
  await preview.getText(t('reports.missing.doneTitle')).waitFor();
  await capture('reports-missing-none');
});
