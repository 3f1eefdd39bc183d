import { screen } from '@testing-library/react-native';
import { ANNOUNCEMENT_DELAY_MS } from '@/hooks/use-announcement';
import { checkOffer } from '@tests/support/offer-steps';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  setPreferences,
  typeText,
} from '@tests/support/render-app';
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

test('tells a screen reader which field has an error', async () => {
  const { services } = await renderApp();
  const announce = jest.spyOn(services.screenReader, 'announce');
  await openTab('Offers');
  await pressButton('Offer settings');

  await typeText('Minimum per hour', '');
  await advanceTime(ANNOUNCEMENT_DELAY_MS);

  expect(announce.mock.calls).toEqual([['Minimum per hour: Enter an amount.']]);
});

test('links to the platform switches', async () => {
  await renderApp();
  await openTab('Offers');
  await pressButton('Offer settings');

  await pressButton('Gig apps to read');

  expect(screen.getByRole('switch', { name: 'Lyft' })).toBeVisible();
});
