import { screen } from '@testing-library/react-native';
import { updatePreferences } from '@/store/preferences-slice';
import { checkOffer } from '@tests/support/offer-steps';
import { openTab, press, renderApp, runAndSettle, typeText } from '@tests/support/render-app';
import { selectCriteria } from '../offer-settings-slice';

async function openOfferSettings() {
  await openTab('Offers');
  await press('Offer settings');
}

test('judges the next offer by the saved targets', async () => {
  await renderApp();
  await openOfferSettings();
  await typeText('Minimum per mile', '2');
  await press('Save targets');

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
  const { store } = await renderApp();
  await runAndSettle(() => store.dispatch(updatePreferences({ distanceUnit: 'km' })));
  await openOfferSettings();

  await typeText('Minimum per hour', '25');
  await press('Save targets');

  expect(selectCriteria(store.getState())).toEqual({
    minPerMileCents: 100,
    minPerHourCents: 2500,
    carCostPerMileCents: 30,
  });
});
