import { screen } from '@testing-library/react-native';
import { openTab, pickOption, pressButton, renderApp, typeText } from '@tests/support/render-app';

test('check 7: earnings of 200, gas of 40 and parking of 15 give a profit of 145 for the week', async () => {
  await renderApp();
  await pressButton('Add earnings');
  await typeText('Pay before tips', '200');
  await pressButton('Save');
  for (const [category, amount] of [
    ['Gas', '40'],
    ['Parking', '15'],
  ]) {
    await pressButton('Add expense');
    await typeText('Amount', amount);
    await pickOption('Category', category);
    await pressButton('Save');
  }

  await openTab('Profit');

  expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  expect(screen.getByLabelText('Profit: $145.00')).toBeVisible();
});
