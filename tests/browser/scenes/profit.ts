import type { TFunction } from 'i18next';
import { defineScene } from '../define-scene';
import type { Preview } from '../preview';

/** Late enough in a week that its figures and chart are typical. */
const SATURDAY_EVENING = '2027-01-30T22:00-08:00';

/** Starts and ends on the Dashboard. */
async function addRecord(
  preview: Preview,
  t: TFunction,
  recordType: 'earnings' | 'expenses',
  amount: string,
) {
  await preview.press(t(`${recordType}.add`));
  await preview.getField(t(`${recordType}.form.amount`)).fill(amount);
  await preview.press(t('common.save'));
}

/** The app reads the clock again when it resumes. */
async function setClock({ page }: Preview, isoTime: string): Promise<void> {
  await page.clock.setSystemTime(new Date(isoTime));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

defineScene('dashboard', async ({ preview, t, capture }) => {
  await setClock(preview, SATURDAY_EVENING);
  await capture('dashboard-empty');
  await preview.press(t('dashboard.showMore', { count: 1 }));
  await capture('dashboard-banners');
  await preview.press(t('common.dismiss'));
  await preview.clickControl('Load sample history');
  await preview.press(t('common.dismiss'));
  await preview.press(t('dashboard.thisWeek'), 'radio');
  await capture('dashboard');
  await preview.phone.getByRole('button', { name: ' · ' }).last().scrollIntoViewIfNeeded();
  await capture('dashboard-offers');
});

defineScene('dashboard with large amounts', async ({ preview, t, capture }) => {
  await preview.clickControl('Load sample history');
  await addRecord(preview, t, 'earnings', '98765.43');
  await addRecord(preview, t, 'expenses', '12345.67');
  await preview.clickControl('Drive 1 mi');
  await preview.getText(t('dashboard.thisWeek')).scrollIntoViewIfNeeded();
  await capture('dashboard-large-recording');
  await preview.selectControl('Location', 'whileUsing');
  await preview.selectControl('Precise location', 'off');
  await preview.selectControl('Notifications', 'off');
  await capture('dashboard-large-banners');
  await preview.press(t('dashboard.showMore', { count: 4 }));
  await capture('dashboard-every-banner');
  await preview.press(t('tabs.profit'), 'tab');
  await capture('profit-large');
});

defineScene('profit with one loss', async ({ preview, t, capture }) => {
  // A Monday, so that the week has one point.
  await setClock(preview, '2027-01-25T09:30-08:00');
  await addRecord(preview, t, 'expenses', '45250.75');
  await preview.press(t('tabs.profit'), 'tab');
  await capture('profit-one-point');
  await preview.press(t('profit.periods.month'), 'radio');
  await capture('profit-losses');
});

defineScene('profit on a daylight saving day', async ({ preview, t, capture }) => {
  await setClock(preview, '2027-03-14T19:30-07:00');
  await preview.clickControl('Load sample history');
  await preview.press(t('tabs.profit'), 'tab');
  await preview.press(t('profit.periods.day'), 'radio');
  await capture('profit-daylight-saving');
});

defineScene('profit', async ({ preview, t, capture }) => {
  await setClock(preview, SATURDAY_EVENING);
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
