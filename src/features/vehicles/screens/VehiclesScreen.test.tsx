import { screen } from '@testing-library/react-native';
import {
  getJanuaryMs,
  listOdometerRanges,
  storeDrive,
  storeReading,
  storeVehicle,
} from '@tests/support/drive-records';
import {
  answerDialog,
  openTab,
  pickDateTime,
  pressButton,
  renderApp,
  typeText,
} from '@tests/support/render-app';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';

/** "My car" has one 10-mile drive today. */
async function openVehicles(storeRecords: (app: TestRuntime) => unknown = () => {}) {
  const app = await startRuntime();
  storeDrive(app);
  storeRecords(app);
  await renderApp(app);
  await openTab('Drives');
  await pressButton('All vehicles');
  await pressButton('Manage vehicles');
  return app;
}

const storeVan = (app: TestRuntime) => storeVehicle(app, 'Van');
const storeFirstReading = (app: TestRuntime) => storeReading(app, 1000, getJanuaryMs(1));
const getCard = (name: RegExp) => screen.getByRole('button', { name });

test('starts with a default vehicle that has no reading', async () => {
  await openVehicles();

  expect(getCard(/My car/)).toHaveTextContent(/Default.*No reading yet/);
});

test('adds a vehicle with its details and odometer', async () => {
  await openVehicles();
  await pressButton('Add a vehicle');
  await typeText('Name', 'Van');
  await typeText('Current odometer (optional)', '45,210');
  await typeText('Make', 'Toyota');
  await typeText('Year', '2021');

  await pressButton('Save');

  expect(getCard(/Van/)).toHaveTextContent(/Van2021 ToyotaOdometer45,210.0 mi/);
});

test.each([
  ['Name', ' ', 'Enter a name.'],
  ['Year', '21', 'Enter a year from 1900 to 2028.'],
  ['Year', '2029', 'Enter a year from 1900 to 2028.'],
  ['Current odometer (optional)', '2000001', 'Enter 2,000,000 mi or less.'],
])('rejects %s "%s"', async (label, text, message) => {
  await openVehicles();
  await pressButton('Add a vehicle');

  await typeText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('renames a vehicle', async () => {
  await openVehicles();
  await pressButton(/My car/);
  await pressButton('Edit');

  await typeText('Name', 'Prius');
  await pressButton('Save');

  expect(screen.getByText('Prius')).toBeVisible();
});

test('makes another vehicle the default', async () => {
  await openVehicles(storeVan);
  await pressButton(/Van/);

  await pressButton('Make default');

  expect(screen.getByText('Default')).toBeVisible();
});

test('returns to the list after deleting a vehicle', async () => {
  const app = await openVehicles(storeVan);
  await pressButton(/Van/);
  await pressButton('Edit');

  await pressButton('Delete vehicle');
  await answerDialog(app, true);

  expect(screen.getAllByRole('button', { name: /Odometer/ })).toHaveLength(1);
});

test('says which vehicle becomes the default before archiving', async () => {
  const { services } = await openVehicles(storeVan);
  await pressButton(/My car/);
  await pressButton('Edit');

  await pressButton('Archive vehicle');

  expect(services.dialogs.openDialog.get()?.message).toMatch(/Van becomes your default.$/);
});

test('restores an archived vehicle', async () => {
  const app = await openVehicles(storeVan);
  await pressButton(/My car/);
  await pressButton('Edit');
  await pressButton('Archive vehicle');
  await answerDialog(app, true);

  await pressButton('Restore vehicle');

  expect(screen.getByRole('button', { name: 'Make default' })).toBeVisible();
  expect(screen.queryByText('Archived')).toBeNull();
});

describe('the odometer log', () => {
  async function openLog(storeRecords?: (app: TestRuntime) => unknown) {
    const app = await openVehicles(storeRecords);
    await pressButton(/My car/);
    return app;
  }

  test('gives values to the drives after a backdated reading', async () => {
    await openLog();
    await pressButton('Add reading');
    await typeText('Odometer', '5000');
    await pickDateTime('Read on: date', '2027-01-02');

    await pressButton('Save');

    expect(getCard(/Today, 9:00 AM/)).toHaveTextContent(/5,010.0 mi.*from 5,000.0 mi/);
  });

  test('asks before saving a lower reading', async () => {
    const { services } = await openLog(storeFirstReading);
    await pressButton('Add reading');
    await typeText('Odometer', '1005');

    await pressButton('Save');

    expect(services.dialogs.openDialog.get()?.message).toBe(
      '1,005.0 mi is lower than the reading before it, 1,010.0 mi. Save it anyway?',
    );
  });

  test('rejects a reading in the future', async () => {
    await openLog();
    await pressButton('Add reading');

    await pickDateTime('Read on: date', '2027-01-11');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a time that isn’t in the future.');
  });

  test('recalculates later drives when a reading is corrected', async () => {
    const app = await openLog(storeFirstReading);
    await pressButton(/Jan 1,/);

    await typeText('Odometer', '1100');
    await pressButton('Save');

    expect(listOdometerRanges(app)).toEqual([[1100, 1110]]);
  });

  test('deletes a reading after confirmation', async () => {
    const app = await openLog(storeFirstReading);
    await pressButton(/Jan 1,/);

    await pressButton('Delete reading');
    await answerDialog(app, true);

    expect(screen.getByText('No readings yet')).toBeVisible();
  });
});
