import { screen } from '@testing-library/react-native';
import {
  getJanuaryMs,
  listOdometerRanges,
  listStoredDrives,
  storeDrive,
  storeReading,
} from '@tests/support/drive-records';
import { storeEarning } from '@tests/support/money-records';
import {
  answerDialog,
  openTab,
  pickDateTime,
  pickOption,
  pressButton,
  renderApp,
  selectRadio,
  typeText,
} from '@tests/support/render-app';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { getRouteProgress } from '../split-repository';

const ROUTE = { id: 'drive', startLat: 30, startLon: -97, endLat: 30.1, endLon: -97 };

async function openDetail(drive = {}, storeRecords: (app: TestRuntime) => unknown = () => {}) {
  const app = await startRuntime({ geocoder: null });
  storeReading(app, 1000, getJanuaryMs(1));
  storeDrive(app, drive);
  storeRecords(app);
  await renderApp(app);
  await openTab('Drives');
  await pressButton(/Work · Trip/);
  return app;
}

/** One point a minute from 9:00 to 9:20 along `ROUTE`, which is complete after 16 minutes. */
function storePoints({ services }: TestRuntime) {
  for (let minute = 0; minute <= 20; minute += 1) {
    services.database.runSync(
      "INSERT INTO trackPoints (driveId, timestampMs, lat, lon) VALUES ('drive', ?, ?, -97)",
      [getJanuaryMs(10, 9, minute), 30 + 0.1 * Math.min(1, minute / 16)],
    );
  }
}

test('removes the deduction when the drive becomes personal', async () => {
  await openDetail();

  await selectRadio('Personal');

  expect(screen.getByLabelText('Deduction: $0.00')).toBeVisible();
});

test('restores the category when the drive goes back to Work', async () => {
  await openDetail();

  await selectRadio('Personal');
  await selectRadio('Work');

  expect(screen.getByRole('radio', { name: 'Trip' })).toBeChecked();
});

test('links an earning without marking the drive as edited', async () => {
  const app = await openDetail({}, ({ services }) =>
    storeEarning(services.database, {
      id: 'earning',
      earnedAtMs: getJanuaryMs(10, 9, 25),
      amountCents: 1400,
    }),
  );

  await pickOption('Linked earnings', '$14.00 · Lyft · Today, 9:25 AM');

  expect(listStoredDrives(app)).toMatchObject([{ earningId: 'earning', status: 'finished' }]);
});

test.each([
  ['a looked-up address', { ...ROUTE, startAddress: '18 Ansel Ct' }, 1],
  ['an address typed for a manual drive', { startAddress: '18 Ansel Ct' }, 0],
])('credits OpenStreetMap only for a lookup: %s', async (_description, drive, expectedCount) => {
  await openDetail(drive);

  expect(screen.queryAllByText('© OpenStreetMap contributors')).toHaveLength(expectedCount);
});

test('has no edit controls while the drive is recording', async () => {
  await openDetail({ status: 'recording', endAtMs: null });

  expect(screen.getByText(/^Odometer 1,000/)).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /Edit|Split|Delete/ })).toEqual([]);
});

test('deletes the drive after confirmation', async () => {
  const app = await openDetail();

  await pressButton('Delete drive');
  await answerDialog(app, true);

  expect(screen.getByText('No drives yet')).toBeVisible();
});

describe('splitting', () => {
  async function openSplit(storeRecords?: (app: TestRuntime) => unknown) {
    const app = await openDetail(ROUTE, storeRecords);
    await pressButton('Split');
    return app;
  }

  test('shows both parts before saving', async () => {
    await openSplit(storePoints);

    await pickDateTime('Split at: time', '09:04');

    expect(screen.getByLabelText('First part: 2.5 mi')).toBeVisible();
    expect(screen.getByLabelText('Second part: 7.5 mi')).toBeVisible();
  });

  test('stores each part with its own purpose', async () => {
    const app = await openSplit(storePoints);
    await pickDateTime('Split at: time', '09:04');
    await pickOption('Purpose of the second part', 'Personal');

    await pressButton('Save as two drives');

    expect(listStoredDrives(app)).toMatchObject([
      { category: 'trip', distanceMiles: 2.5, endAtMs: getJanuaryMs(10, 9, 4) },
      { category: 'personal', distanceMiles: 7.5, startAtMs: getJanuaryMs(10, 9, 4) },
    ]);
  });

  test('assigns the later track points to the second part', async () => {
    const app = await openSplit(storePoints);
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
    await openSplit(storePoints);

    await pickDateTime('Split at: time', time);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('uses the typed distance when there are no points', async () => {
    const app = await openSplit();

    await typeText('Distance of the first part', '3');
    await pressButton('Save as two drives');

    expect(listOdometerRanges(app)).toEqual([
      [1000, 1003],
      [1003, 1010],
    ]);
  });

  test.each(['', '0', '10'])('rejects the first distance "%s"', async (text) => {
    await openSplit();

    await typeText('Distance of the first part', text);
    await pressButton('Save as two drives');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter more than 0 and less than 10.0 mi.');
  });

  test('explains why a drive with no duration cannot be split', async () => {
    await openDetail({ endAtMs: getJanuaryMs(10) });

    await pressButton('Split');

    expect(screen.getByText(/must last at least 2 minutes/)).toBeVisible();
  });
});
