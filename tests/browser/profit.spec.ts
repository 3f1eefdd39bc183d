import { expect, test } from './preview';

test('earnings of 200, gas of 40 and parking of 15 give a profit of 145 for the week', async ({
  preview,
}) => {
  await preview.press('Add earnings');
  await preview.getField('Pay before tips').fill('200');
  await preview.press('Save');
  for (const [category, amount] of Object.entries({ Gas: '40', Parking: '15' })) {
    await preview.press('Add expense');
    await preview.getField('Amount').fill(amount);
    await preview.phone.getByRole('combobox', { name: 'Category' }).selectOption({ label: category });
    await preview.press('Save');
  }

  await preview.press('Profit', 'tab');

  await expect(preview.phone.getByRole('radio', { name: 'Week', exact: true })).toBeChecked();
  await expect(preview.phone.getByLabel('Profit: $145.00').last()).toBeVisible();
});

test('a hidden Profit tab shows new records when it is opened again', async ({ preview }) => {
  await preview.press('Profit', 'tab');
  await preview.press('Dashboard', 'tab');
  await preview.press('Add earnings');
  await preview.getField('Pay before tips').fill('80');
  await preview.press('Save');

  await preview.press('Profit', 'tab');

  await expect(preview.phone.getByRole('button', { name: /^Earnings \$80\.00/ })).toBeVisible();
});
