import { screen } from '@testing-library/react-native';
import { updatePreferences } from '@/store/preferences-slice';
import { simulateFullDisk } from '@tests/support/database-faults';
import {
  getJanuaryMs,
  listOdometerRanges,
  listStoredDrives,
  storeDrive,
  storeReading,
  storeVehicle,
} from '@tests/support/drive-records';
import {
  answerDialog,
  invalidateRecords,
  openTab,
  pickDateTime,
  pickOption,
  pressButton,
  renderApp,
  selectRadio,
  typeText,
} from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';

/** The default vehicle read 1,000 on January 1. */
async function startWithReading() {
  const app = await startRuntime({ geocoder: null });
  storeReading(app, 1000, getJanuaryMs(1));
  storeVehicle(app, 'Van');
  return app;
}

async function openNewForm() {
  const app = await renderApp(await startWithReading());
  await openTab('Drives');
  await pressButton('Add a drive');
  await typeText('Distance', '10');
  return app;
}

async function openEditForm(drive = {}, distanceUnit = 'mi') {
  const app = await startWithReading();
  app.store.dispatch(updatePreferences({ distanceUnit }));
  storeDrive(app, drive);
  await renderApp(app);
  await openTab('Drives');
  await pressButton(/Work · Trip/);
  await pressButton('Edit');
  return app;
}

describe('a new drive', () => {
  test('appears in the list as a manual drive', async () => {
    await openNewForm();
    await selectRadio('Pickup');
    await typeText('From (optional)', "O'Hare <T2>");

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Work · Pickup/ })).toHaveTextContent(
      /10.0 miO'Hare <T2>.*Manual/,
    );
  });

  test.each([
    ['Distance', '', 'Enter a distance above 0.'],
    ['Distance', '0', 'Enter a distance above 0.'],
    ['Distance', '1000.1', 'Enter 1,000 mi or less.'],
    ['Start odometer', '-5', 'Enter 0 or more.'],
  ])('rejects %s "%s"', async (label, text, message) => {
    await openNewForm();

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    ['Started: time', '12:30', 'Pick a time that isn’t in the future.'],
    ['Ended: time', '11:00', 'The drive can’t end before it starts.'],
  ])('rejects %s %s', async (label, time, message) => {
    await openNewForm();

    await pickDateTime(label, time);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('rejects an end reading below the start reading', async () => {
    await openNewForm();

    await typeText('Start odometer', '1200');
    await typeText('End odometer', '1100');

    expect(screen.getByRole('alert')).toHaveTextContent('Can’t be lower than the start.');
  });

  test('clears the end reading’s error when the start reading is corrected', async () => {
    await openNewForm();
    await typeText('Start odometer', '1200');
    await typeText('End odometer', '1100');

    await typeText('Start odometer', '1090');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('has no duration unless the driver sets its end', async () => {
    const app = await openNewForm();

    await pickDateTime('Started: time', '08:00');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([{ endAtMs: getJanuaryMs(10, 8) }]);
  });

  test('shows the calculated end reading as the driver types', async () => {
    await openNewForm();

    expect(screen.getByLabelText('End odometer')).toHaveProp('placeholder', '1010');
  });

  test('is not stored if the driver declines a lower reading', async () => {
    const app = await openNewForm();
    await typeText('Start odometer', '900');

    await pressButton('Save');
    await answerDialog(app, false);

    expect(listStoredDrives(app)).toEqual([]);
  });

  test('is stored once the driver confirms a lower reading', async () => {
    const app = await openNewForm();
    await typeText('Start odometer', '900');

    await pressButton('Save');
    await answerDialog(app, true);

    expect(listOdometerRanges(app)).toEqual([[900, 910]]);
  });
});

describe('an edit', () => {
  test('shows on the detail screen', async () => {
    await openEditForm();

    await typeText('Distance', '12.5');
    await pressButton('Save');

    expect(screen.getByText('Odometer 1,012.5 mi')).toBeVisible();
  });

  test('moves the end with the start date', async () => {
    const app = await openEditForm();

    await pickDateTime('Started: date', '2027-01-04');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([
      { localDate: '2027-01-04', startAtMs: getJanuaryMs(4, 9), endAtMs: getJanuaryMs(4, 9, 20) },
    ]);
  });

  test('keeps the end when only the start time moves earlier', async () => {
    const app = await openEditForm();

    await pickDateTime('Started: time', '08:45');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([
      { startAtMs: getJanuaryMs(10, 8, 45), endAtMs: getJanuaryMs(10, 9, 20) },
    ]);
  });

  test('reassigns the vehicle', async () => {
    const app = await openEditForm();

    await pickOption('Vehicle', 'Van');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([{ vehicleId: 'Van', odoStart: null }]);
  });

  test('calculates a typed reading again once it is cleared', async () => {
    const app = await openEditForm({ odoEnd: 1015, isOdoEndTyped: true });

    await typeText('End odometer', '');
    await pressButton('Save');

    expect(listOdometerRanges(app)).toEqual([[1000, 1010]]);
  });

  test('in kilometers leaves untouched values exact', async () => {
    const app = await openEditForm({ distanceMiles: 3.14159, odoStart: 1001, isOdoStartTyped: true }, 'km');

    await typeText('Note (optional)', 'Airport');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([
      { distanceMiles: 3.14159, odoStart: 1001, note: 'Airport' },
    ]);
  });

  test('cannot be saved while the tracker has reopened the drive', async () => {
    const app = await openEditForm();

    app.services.database.runSync("UPDATE drives SET status = 'recording'", []);
    await invalidateRecords(app, 'Drive');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('keeps an address that arrived while the form was open', async () => {
    const app = await openEditForm({ endLat: 30.3, endLon: -97.7 });
    app.services.database.runSync("UPDATE drives SET endAddress = '610 Verro St'", []);
    await invalidateRecords(app, 'Drive');

    await typeText('Note (optional)', 'Airport');
    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([{ endAddress: '610 Verro St', note: 'Airport' }]);
  });
});

describe('saving on a full disk', () => {
  async function saveOnFullDisk() {
    const app = await openEditForm();
    await typeText('Distance', '12');
    const freeDiskSpace = simulateFullDisk(app);
    await pressButton('Save');
    return { app, freeDiskSpace };
  }

  test('asks the driver to free storage', async () => {
    await saveOnFullDisk();

    expect(screen.getByText(/Free up some storage/)).toBeVisible();
  });

  test('leaves the drive and its odometer values unchanged', async () => {
    const { app } = await saveOnFullDisk();

    expect(listStoredDrives(app)).toMatchObject([{ distanceMiles: 10, odoEnd: 1010, status: 'finished' }]);
  });

  test('keeps the typed values for a second attempt', async () => {
    const { app, freeDiskSpace } = await saveOnFullDisk();
    freeDiskSpace();

    await pressButton('Save');

    expect(listStoredDrives(app)).toMatchObject([{ distanceMiles: 12 }]);
  });
});

describe('an end time before the start time', () => {
  async function pickTimes(date, startTime, endTime) {
    const app = await openNewForm();
    await pickDateTime('Started: date', date);
    await pickDateTime('Started: time', startTime);
    await pickDateTime('Ended: time', endTime);
    await pressButton('Save');
    return app;
  }

  test('is on the next day for a drive across midnight', async () => {
    const app = await pickTimes('2027-01-08', '23:30', '00:20');

    expect(listStoredDrives(app)).toMatchObject([{ endAtMs: new Date(2027, 0, 9, 0, 20).getTime() }]);
  });

  test('is otherwise named in a message on saving, since its field can be off screen', async () => {
    await pickTimes('2027-01-08', '10:00', '09:00');

    expect(screen.getByText('Ended: The drive can’t end before it starts.')).toBeOnTheScreen();
  });
});

test('shows the end reading’s error when the start reading is typed above it', async () => {
  await openNewForm();
  await typeText('End odometer', '1100');

  await typeText('Start odometer', '1200');

  expect(screen.getByRole('alert')).toHaveTextContent('Can’t be lower than the start.');
});

test('says which distance counts when the readings disagree with it', async () => {
  await openNewForm();

  await typeText('End odometer', '1090');

  expect(
    screen.getByText(/readings are 90.0 mi apart, but your log counts the distance, 10.0 mi/),
  ).toBeVisible();
});
