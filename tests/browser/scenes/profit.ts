import { defineScene } from '../define-scene';

defineScene('dashboard', async ({ preview, t, capture }) => {
  await capture('dashboard-empty');
  await preview.press(t('dashboard.showMore', { count: 1 }));
  await capture('dashboard-banners');
  await preview.press(t('common.dismiss'));
  await preview.clickControl('Load sample history');
  await preview.press(t('common.dismiss'));
  await preview.press(t('dashboard.thisWeek'), 'radio');
  await capture('dashboard');
});

defineScene('profit', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.profit'), 'tab');
  await capture('profit-empty');
  await preview.clickControl('Load sample history');
  await capture('profit-week');
  for (const unit of ['day', 'month', 'year'] as const) {
    await preview.press(t(`profit.periods.${unit}`), 'radio');
    await capture(`profit-${unit}`);
  }
  await preview.press(t('common.previous'));
  await capture('profit-last-year');
  await preview.page.mouse.wheel(0, 2000);
  await capture('profit-breakdowns');
});
