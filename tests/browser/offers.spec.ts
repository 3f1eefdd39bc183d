import { expect, test } from './preview';

test.beforeEach(({ preview }) => preview.press('Offers', 'tab'));

test('a read offer shows its overlay', async ({ preview }) => {
  await preview.selectControl('Premium', 'trial');

  await preview.clickControl('Long ride');

  await expect(
    preview.phone.getByRole('img', { name: 'Borderline, $14.38, $0.95 per mile, $29 per hour' }),
  ).toBeVisible();
});

test('a saved offer survives a reload', async ({ preview, page }) => {
  await preview.press('Check an offer');
  await preview.getField('Payout').fill('12,50');
  await preview.press('Save offer');
  await expect(preview.getText('$12.50 · Manual')).toBeVisible();

  await page.reload();
  await preview.press('Offers', 'tab');

  await expect(preview.getText('$12.50 · Manual')).toBeVisible();
});

test('leaving edited targets asks before discarding them', async ({ preview }) => {
  await preview.press('Offer settings');
  await preview.getField('Minimum per hour').fill('25');

  await preview.goBack();
  await preview.press('Keep editing');

  await expect(preview.getField('Minimum per hour')).toHaveValue('25');
});

test('scrolling loads older offers', async ({ preview, page }) => {
  await preview.clickControl('Load sample history');
  await preview.getText('Today').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await preview.phone.getByText(/met both targets/).count()).toBeGreaterThan(3);
  }).toPass();
});

test('the keyboard’s Next key moves through an offer’s fields', async ({ preview }) => {
  await preview.press('Check an offer');

  await preview.getField('Payout').press('Enter');

  await expect(preview.getField('Miles')).toBeFocused();
});
