import { defineScene } from '../define-scene';

defineScene('deduction rates', async ({ preview, t, capture }) => {
  await preview.press(t('settings.title'));
  await preview.press(t('deduction.title'));
  await capture('deduction-rates');
  await preview.press(t('deduction.sources.default.title'));
  await capture('deduction-default-rate');
  await preview.press(t('deduction.form.confirm'));
  await preview.press(/^2026/);
  await preview.getField(t('deduction.form.changedRate')).fill('76');
  await capture('deduction-rate-error');
  await preview.getField(t('deduction.form.changedRate')).fill('0.78');
  await preview.press(t('common.save'));
  await capture('deduction-rates-edited');
  await preview.press(/^2026/);
  await capture('deduction-custom-rate');
});
