import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, selectRadio, setPreferences, setSwitch } from '@tests/support/render-app';
import { selectTrackingSettings } from '../tracking-slice';

async function openTrackingSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Tracking/);
  return app;
}

test('turning auto-tracking off stops location updates', async () => {
  const { services } = await openTrackingSettings();

  await setSwitch('Auto-tracking', false);

  expect(services.location.updates.get()).toBeNull();
});

test('stores the chosen stop delay', async () => {
  const { store } = await openTrackingSettings();

  await selectRadio('3');

  expect(selectTrackingSettings(store.getState()).stopDelayMinutes).toBe(3);
});

test('stores a start speed that is shown in km/h as mph', async () => {
  const app = await openTrackingSettings();
  await setPreferences(app, { distanceUnit: 'km' });

  await selectRadio('24');

  expect(screen.getByText(/above 24 km\/h/)).toBeVisible();
  expect(selectTrackingSettings(app.store.getState()).startSpeedMph).toBe(15);
});
