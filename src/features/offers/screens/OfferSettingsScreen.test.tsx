import { screen } from '@testing-library/react-native';
import { checkOffer } from '@tests/support/offer-steps';
import { openTab, pressButton, renderApp, setPreferences, typeText } from '@tests/support/render-app';
import { selectCriteria } from '../offer-settings-slice';

async function openOfferSettings() {
  await openTab('Offers');
  await pressButton('Offer settings');
}

test('judges the next offer by the saved targets', async () => {
  await renderApp();
  await openOfferSettings();
  await typeText('Minimum per mile', '2');
  await pressButton('Save');

  await checkOffer('12', '8', '20');

  expect(screen.getByText('Borderline')).toBeVisible();
});

test('rejects an empty target', async () => {
  await renderApp();
  await openOfferSettings();

  await typeText('Minimum per hour', '');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
});

test('saving in kilometers leaves untouched rates exact', async () => {
  const app = await renderApp();
  await setPreferences(app, { distanceUnit: 'km' });
  await openOfferSettings();

  await typeText('Minimum per hour', '25');
  await pressButton('Save');

  expect(selectCriteria(app.store.getState())).toEqual({
    minPerMileCents: 100,
    minPerHourCents: 2500,
    carCostPerMileCents: 30,
  });
});
