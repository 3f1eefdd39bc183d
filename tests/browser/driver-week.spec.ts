import {
  addManualDrive,
  advanceDays,
  completeOnboarding,
  expectWeekTotals,
  generateLastYearReport,
  recordMoney,
  simulateDrive,
  splitDrive,
  startWeek,
} from './driver-week-steps';
import { expect, test } from './preview';

const IOS_PERMISSION_BUTTONS = ['Continue', 'Allow notifications'];
const ANDROID_PERMISSION_BUTTONS = ['Allow location', 'Allow notifications', 'Agree and open settings'];

test.beforeEach(({ preview }) => startWeek(preview));

test('a week of work adds up to the same totals on the Dashboard and on Profit', async ({ preview }) => {
  await completeOnboarding(preview, ANDROID_PERMISSION_BUTTONS);
  await simulateDrive(preview, 'Trip');
  await advanceDays(preview, 1);
  await simulateDrive(preview, 'Personal');
  await recordMoney(preview);
  await advanceDays(preview, 5);
  await addManualDrive(preview, '2027-01-13', '20');
  await splitDrive(preview, '20.0 mi', '8');
  await addManualDrive(preview, '2027-01-10', '100');

  await expectWeekTotals(preview, ['Profit: $124.50', 'Work miles: 11.2', 'Deduction: $8.12']);
});

test('last year’s report applies the rate of each drive’s date', async ({ preview }) => {
  await completeOnboarding(preview, ANDROID_PERMISSION_BUTTONS);
  await simulateDrive(preview, 'Trip');
  await addManualDrive(preview, '2026-03-10', '100');
  await addManualDrive(preview, '2026-08-10', '50');
  await preview.press('Mileage report');
  await preview.press('Start free trial');

  expect(await generateLastYearReport(preview)).toContain(
    'Mar 10, 2026 100.00 $0.725 $72.50 Aug 10, 2026 50.00 $0.76 $38.00 Total 150.00 $110.50',
  );
});

test('a week adds up offline and with no permission', async ({ preview }) => {
  await preview.selectControl('Location', 'undetermined');
  await preview.selectControl('Answer to prompts', 'denied');
  await preview.selectControl('Notifications', 'off');
  await preview.selectControl('Network', 'offline');
  await preview.selectControl('Store', 'unreachable');
  await completeOnboarding(preview, ['Allow location', 'Not now', 'Not now']);
  await simulateDrive(preview, 'Work');
  await recordMoney(preview);
  await advanceDays(preview, 6);
  await addManualDrive(preview, '2027-01-13', '20');

  await expectWeekTotals(preview, ['Profit: $124.50', 'Work miles: 20.0', 'Deduction: $14.50']);
});

test('a week adds up when Premium expires during it', async ({ preview }) => {
  await preview.selectControl('Premium', 'active');
  await completeOnboarding(preview, ANDROID_PERMISSION_BUTTONS);
  await simulateDrive(preview, 'Pickup');
  await advanceDays(preview, 6);
  await preview.selectControl('Premium', 'expired');
  await simulateDrive(preview, 'Trip');
  await recordMoney(preview);

  await expectWeekTotals(preview, ['Profit: $124.50', 'Work miles: 6.4', 'Deduction: $4.64']);
});

test('a week in kilometers is deducted by the mile', async ({ preview }) => {
  await preview.selectControl('Unit', 'km');
  await completeOnboarding(preview, ANDROID_PERMISSION_BUTTONS);
  await simulateDrive(preview, 'Trip');
  await advanceDays(preview, 6);
  await addManualDrive(preview, '2027-01-13', '100');

  await expectWeekTotals(preview, ['Work km: 105.1', 'Deduction: $47.37']);
});

test('a week adds up on iOS, which has no offer reading', async ({ preview, page }) => {
  await Promise.all([page.waitForEvent('load'), preview.selectControl('System', 'ios')]);
  await preview.selectControl('Location', 'undetermined');
  await completeOnboarding(preview, IOS_PERMISSION_BUTTONS);
  await simulateDrive(preview, 'Trip');
  await advanceDays(preview, 6);
  await recordMoney(preview);

  await expectWeekTotals(preview, ['Profit: $124.50', 'Work miles: 3.2', 'Deduction: $2.32']);
});
