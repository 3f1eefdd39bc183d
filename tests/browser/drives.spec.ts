import { expect, test } from './preview';

test.beforeEach(({ preview }) => preview.press('Drives', 'tab'));

test('a manual drive continues from its typed start reading', async ({ preview }) => {
  await preview.press('Add a drive');
  await preview.getField('Distance').fill('12,5');
  await preview.getField('Start odometer').fill('45,210');
  await preview.press('Save');

  await preview.press('12.5 mi');

  await expect(preview.getText('Odometer 45,222.5 mi')).toBeVisible();
});

test('a recorded drive splits on its route', async ({ preview }) => {
  await preview.clickControl('Load sample history');
  await preview.press('Work · Trip');
  await preview.press('Split');

  await expect(preview.phone.getByRole('group', { name: /^(First|Second) part: / })).toHaveCount(2);
});

test('scrolling to the end of the list loads older drives', async ({ preview, page }) => {
  await preview.clickControl('Load sample history');
  const rows = preview.phone.getByRole('button', { name: /Auto$|Edited$/ });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await rows.count()).toBeGreaterThan(30);
  }).toPass();
});
