import { screen } from '@testing-library/react-native';
import { getJanuaryMs, listOdometerRanges, listStoredDrives } from '@tests/support/drive-records';
import { openDriveDetail } from '@tests/support/drive-steps';
import { pickDateTime, pickOption, pressButton, typeText } from '@tests/support/render-app';
import type { TestRuntime } from '@tests/support/start-runtime';
import { getRouteProgress } from '../split-repository';

const ROUTE = { id: 'drive', startLat: 30, startLon: -97, endLat: 30.1, endLon: -97 };

/** One point a minute from 9:00 to 9:20 along `ROUTE`, which is complete after 16 minutes. */
function storePoints({ services }: TestRuntime) {
  for (let minute = 0; minute <= 20; minute += 1) {
    services.database.runSync(
      "INSERT INTO trackPoints (driveId, timestampMs, lat, lon) VALUES ('drive', ?, ?, -97)",
      [getJanuaryMs(10, 9, minute), 30 + 0.1 * Math.min(1, minute / 16)],
    );
  }
}

async function openSplit(...args: Parameters<typeof openDriveDetail>) {
  const app = await openDriveDetail(...args);
  await pressButton('Split');
  return app;
}

test('shows both parts before saving', async () => {
  await openSplit(ROUTE, storePoints);

  await pickDateTime('Split at: time', '09:04');

  expect(screen.getByLabelText('First part: 2.5 mi')).toBeVisible();
  expect(screen.getByLabelText('Second part: 7.5 mi')).toBeVisible();
});

test('stores each part with its own purpose', async () => {
  const app = await openSplit(ROUTE, storePoints);
  await pickDateTime('Split at: time', '09:04');
  await pickOption('Purpose of the second part', 'Personal');

  await pressButton('Save as two drives');

  expect(listStoredDrives(app)).toMatchObject([
    { category: 'trip', distanceMiles: 2.5, endAtMs: getJanuaryMs(10, 9, 4) },
    { category: 'personal', distanceMiles: 7.5, startAtMs: getJanuaryMs(10, 9, 4) },
  ]);
});

test('assigns the later track points to the second part', async () => {
  const app = await openSplit(ROUTE, storePoints);
  await pickDateTime('Split at: time', '09:04');
  await pressButton('Save as two drives');

  expect(
    getRouteProgress(app.services.database, listStoredDrives(app)[1].id, getJanuaryMs(10, 9, 8))?.miles,
  ).toBe(2.5);
});

test.each([
  ['09:30', 'Pick a time between 9:00 AM and 9:20 AM.'],
  ['09:18', 'Pick a time with some driving before and after it.'],
])('rejects the time %s', async (time, message) => {
  await openSplit(ROUTE, storePoints);

  await pickDateTime('Split at: time', time);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('uses the typed distance when there are no points', async () => {
  const app = await openSplit(ROUTE);

  await typeText('Distance of the first part', '3');
  await pressButton('Save as two drives');

  expect(listOdometerRanges(app)).toEqual([
    [1000, 1003],
    [1003, 1010],
  ]);
});

test.each(['', '0', '10'])('rejects the first distance "%s"', async (text) => {
  await openSplit(ROUTE);

  await typeText('Distance of the first part', text);
  await pressButton('Save as two drives');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter more than 0 and less than 10.0 mi.');
});

test('explains why a drive with no duration cannot be split', async () => {
  await openSplit({ endAtMs: getJanuaryMs(10) });

  expect(screen.getByText(/must last at least 2 minutes/)).toBeVisible();
});
