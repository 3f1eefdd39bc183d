import { screen } from '@testing-library/react-native';
import { updatePreferences } from '@/store/preferences-slice';
import { press, renderApp, runAndSettle, setSwitch } from '@tests/support/render-app';
import { selectTrackingSettings } from '../tracking-slice';

async function openTrackingSettings() {
  const app = await renderApp();
  await press('Settings');
  await press(/^Tracking/);
  return app;
}

test('turning auto-tracking off stops location updates', async () => {
  const { services } = await openTrackingSettings();

  await setSwitch('Auto-tracking', false);

  expect(services.location.updates.get()).toBeNull();
});

test('stores the chosen stop delay', async () => {
  const { store } = await openTrackingSettings();

  await press('3', 'radio');

  expect(selectTrackingSettings(store.getState()).stopDelayMinutes).toBe(3);
});

test('stores a start speed that is shown in km/h as mph', async () => {
  const { store } = await openTrackingSettings();
  await runAndSettle(() => store.dispatch(updatePreferences({ distanceUnit: 'km' })));

  await press('24', 'radio');

  expect(screen.getByText(/above 24 km\/h/)).toBeVisible();
  expect(selectTrackingSettings(store.getState()).startSpeedMph).toBe(15);
});
