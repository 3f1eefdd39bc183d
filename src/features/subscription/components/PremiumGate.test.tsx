import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '@tests/support/render-app';

test('a purchase replaces the paywall with the feature that the driver opened', async () => {
  await renderApp();
  await openTab('Profit');
  await press(/^Mileage report/);

  await press('Start free trial');

  expect(screen.getByRole('switch', { name: 'Include personal miles' })).toBeVisible();
  expect(screen.queryByText('Worthmile Premium')).toBeNull();
});
