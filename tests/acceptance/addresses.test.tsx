import { screen } from '@testing-library/react-native';
import { setOnline } from '@dev/fakes/fake-connectivity';
import { advanceTime, openTab, renderApp, runAndSettle } from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';
import { createCar, sendFixes } from '@tests/support/tracking-steps';

function recordDrive(app) {
  const car = createCar();
  return sendFixes(app, [...car.drive(3.2, 30), ...car.park(6)]);
}

function getDriveRow() {
  return screen.getByRole('button', { name: /^Work · / });
}

test('check 10: a drive finished offline shows coordinates, then addresses within a minute of reconnecting', async () => {
  const app = await startRuntime();
  setOnline(app.services, false);
  await recordDrive(app);
  await renderApp(app);
  await openTab('Drives');
  expect(getDriveRow()).toHaveTextContent(/(\d+\.\d{4}, -\d+\.\d{4}.*){2}Locating…/);

  await runAndSettle(() => setOnline(app.services, true));
  await advanceTime(59_000);

  expect(getDriveRow()).toHaveTextContent(/(, Austin, TX.*){2}Auto/);
});

test('a build with no lookup URL shows coordinates with no pending badge', async () => {
  const app = await startRuntime({ geocoder: null });
  await recordDrive(app);

  await renderApp(app);
  await openTab('Drives');

  expect(getDriveRow()).toHaveTextContent(/(\d+\.\d{4}, -\d+\.\d{4}.*){2}Auto/);
});
