import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '@tests/support/render-app';

test('a purchase replaces the paywall with the feature that the driver opened', async () => {
  await renderApp();
  await openTab('Profit');
  await pressButton(/^Mileage report/);

  await pressButton('Start free trial');

  expect(screen.getByRole('switch', { name: 'Include personal miles' })).toBeVisible();
  expect(screen.queryByText('Worthmile Premium')).toBeNull();
});
