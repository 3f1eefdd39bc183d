import { act, screen } from '@testing-library/react-native';
import { recordLocationBatch } from '@/features/tracking/record-location-batch';
import { setOnline } from '@dev/fakes/fake-connectivity';
import { openTab, renderApp, runAndSettle } from '../support/render-app';
import { startRuntime } from '../support/start-runtime';

/** Drives 0.03 degrees north at 25 mph for 5 minutes, then parks for 6, with a fix every 5 seconds. */
async function recordDrive({ runtime }) {
  for (let index = 0; index <= 132; index += 1) {
    jest.setSystemTime(Date.now() + 5000);
    const lat = 30 + Math.min(index, 60) * 0.0005;
    const fix = { timestampMs: Date.now(), lat, lon: -97, accuracyM: 5, speedMps: index < 60 ? 11.1 : 0 };
    await runtime.runTask(recordLocationBatch([fix]));
  }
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
  expect(getDriveRow()).toHaveTextContent(/30\.0000, -97\.0000.*30\.0300, -97\.0000.*Locating…/);

  await runAndSettle(() => setOnline(app.services, true));
  await act(() => jest.advanceTimersByTimeAsync(59_000));

  expect(getDriveRow()).toHaveTextContent(/712 Ansel Ct, Austin, TX.*113 Ansel Ct, Austin, TX.*Auto/);
});

test('a build with no lookup URL shows coordinates with no pending badge', async () => {
  const app = await startRuntime({ geocoder: null });
  await recordDrive(app);

  await renderApp(app);
  await openTab('Drives');

  expect(getDriveRow()).toHaveTextContent(/30\.0000, -97\.0000.*30\.0300, -97\.0000.*Auto/);
});
