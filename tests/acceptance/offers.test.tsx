import { screen } from '@testing-library/react-native';
import { checkOffer } from '@tests/support/offer-steps';
import { renderApp } from '@tests/support/render-app';

test('check 1: $12 for 8 miles and 20 minutes shows $1.50/mi, $36/hr and Accept', async () => {
  await renderApp();

  await checkOffer('12', '8', '20');

  expect(screen.getByText('$1.50/mi')).toBeVisible();
  expect(screen.getByText('$36/hr')).toBeVisible();
  expect(screen.getByText('Accept')).toBeVisible();
});

test('check 2: $5 for 9 miles and 30 minutes shows $0.56/mi, $10/hr and Decline', async () => {
  await renderApp();

  await checkOffer('5', '9', '30');

  expect(screen.getByText('$0.56/mi')).toBeVisible();
  expect(screen.getByText('$10/hr')).toBeVisible();
  expect(screen.getByText('Decline')).toBeVisible();
});

test('check 3: 0 miles shows Incomplete and no verdict', async () => {
  await renderApp();

  await checkOffer('12', '0', '20');

  expect(screen.getByText('Incomplete')).toBeVisible();
  expect(screen.queryByText(/^(Accept|Borderline|Decline)$/)).toBeNull();
});
