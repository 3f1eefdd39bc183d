import { recordOfferPayout } from './money-steps';
import { expect, type Preview } from './preview';

const WEEK_START = '2027-01-11T08:00:00-08:00';

/** Reinstalls the app on Monday, January 11, 2027, whatever the real date is. */
export async function startWeek(preview: Preview): Promise<void> {
  await preview.page.clock.install({ time: WEEK_START });
  await preview.startOnboarding();
}

export async function advanceDays(preview: Preview, dayCount: number): Promise<void> {
  await preview.page.clock.fastForward(dayCount * 24 * 60 * 60 * 1000);
}

/** Adds a vehicle at 50,000 on the odometer, then presses each of `buttonNames` to pass the later steps. */
export async function completeOnboarding(preview: Preview, buttonNames: string[]): Promise<void> {
  await preview.press('Get started');
  await preview.getField('Vehicle name').fill('Prius');
  await preview.getField('Odometer now').fill('50000');
  for (const name of ['Continue', ...buttonNames]) {
    const progress = await preview.phone.getByRole('progressbar').getAttribute('aria-label');
    await preview.press(name);
    await expect(preview.phone.getByRole('progressbar', { name: progress! })).toBeHidden();
  }
  await preview.press('Finish setup');
  await expect(preview.getText('No drives yet')).toBeVisible();
}

/** Records 3.2 mi by GPS after choosing `option`, a mode or a category on the Dashboard. */
export async function simulateDrive(preview: Preview, option: string): Promise<void> {
  await preview.press('Dashboard', 'tab');
  await preview.press(option, 'radio');
  await expect(preview.phone.getByRole('radio', { name: option })).toBeChecked();
  await preview.clickControl('Drive 3.2 mi and park');
}

export async function addManualDrive(preview: Preview, date: string, distance: string): Promise<void> {
  await preview.press('Drives', 'tab');
  await preview.press('Add a drive');
  await preview.getField('Distance').fill(distance);
  await preview.getField('Started: date').fill(date);
  await preview.getField('Started: time').fill('06:00');
  await preview.getField('Ended: time').fill('07:00');
  await preview.press('Save');
}

/** Splits the manual drive that shows `distanceText`, and makes the part after `firstDistance` personal. */
export async function splitDrive(
  preview: Preview,
  distanceText: string,
  firstDistance: string,
): Promise<void> {
  await preview.phone.getByRole('button', { name: distanceText }).click();
  await preview.press('Split');
  await preview.getField('Distance of the first part').fill(firstDistance);
  await preview.phone
    .getByRole('combobox', { name: 'Purpose of the second part' })
    .selectOption({ label: 'Personal' });
  await preview.press('Save as two drives');
  await expect(preview.getText('Split into two drives')).toBeVisible();
  await preview.goBack();
}

/** Records an offer's payout of $14.50, earnings of $150 and an expense of $40, for a profit of $124.50. */
export async function recordMoney(preview: Preview): Promise<void> {
  await recordOfferPayout(preview, '14.50');

  await preview.press('Dashboard', 'tab');
  await preview.press('Add earnings');
  await preview.getField('Pay before tips').fill('120');
  await preview.getField('Tips').fill('30');
  await preview.press('Save');
  await preview.press('Add expense');
  await preview.getField('Amount').fill('40');
  await preview.press('Save');
}

/** Expects each accessible label in `totals`, such as "Deduction: $2.32", on the Dashboard and on Profit. */
export async function expectWeekTotals(preview: Preview, totals: string[]): Promise<void> {
  await preview.press('Dashboard', 'tab');
  await preview.press('This week', 'radio');
  for (const tab of ['Dashboard', 'Profit']) {
    await preview.press(tab, 'tab');
    const activeScreen = preview.phone.locator(':not([aria-hidden="true"] *)');
    for (const label of totals)
      await expect(preview.phone.getByLabel(label, { exact: true }).and(activeScreen)).toBeVisible();
  }
}

/** Generates the PDF for last year from the Reports screen, and returns its text with single spaces. */
export async function generateLastYearReport(preview: Preview): Promise<string> {
  await preview.press('Last year', 'radio');
  await expect(preview.getText('Dec 31, 2026')).toBeVisible();
  const [reportTab] = await Promise.all([preview.page.waitForEvent('popup'), preview.press('Generate PDF')]);
  await reportTab.waitForLoadState();
  return (await reportTab.locator('body').innerText()).replace(/\s+/g, ' ');
}
