import { openSqlJsDatabase } from '@dev/fakes/sql-js-database';
import { createSimulatedCar } from '@dev/samples/simulated-car';
import { buildReading } from '@tests/support/offer-readings';

const STORED_STATE = JSON.stringify({
  offerSettings: JSON.stringify({ hasReaderConsent: true }),
  entitlement: JSON.stringify({ status: 'active' }),
  onboarding: JSON.stringify({ isComplete: true }),
  _persist: JSON.stringify({ version: 1 }),
});

/** Loads index.ts with only the native modules replaced, and returns the tasks that it registered. */
async function loadPhoneEntry() {
  const database = await openSqlJsDatabase();
  const offerReader = { setEnabledPlatforms: jest.fn(), completeReading: jest.fn() };
  const openDatabaseSync = jest.fn(() => database);
  const tasks = {};
  jest.resetModules();
  jest.doMock('expo-sqlite', () => ({ openDatabaseSync }));
  jest.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
  jest.doMock('expo-notifications', () => ({
    setNotificationHandler() {},
    addNotificationResponseReceivedListener() {},
    registerTaskAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: false }),
    dismissNotificationAsync: async () => {},
  }));
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  jest.doMock('expo-task-manager', () => ({ defineTask: (name, task) => (tasks[name] = task) }));
  jest.doMock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  );
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getItem: async () => STORED_STATE,
    setItem: async () => {},
  }));
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent() {},
    requireNativeModule: () => ({}),
    requireOptionalNativeModule: (name) => (name === 'OfferReader' ? offerReader : null),
  }));
  jest
    .spyOn(jest.requireActual('react-native').AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => (tasks[name] = getTask()));
  jest.requireActual('../index');
  return { database, openDatabaseSync, offerReader, tasks };
}

test('the phone entry answers an offer reading with no screen mounted', async () => {
  const { offerReader, tasks } = await loadPhoneEntry();

  await tasks.OfferReading(buildReading({ readingId: 7 }));

  expect(offerReader.completeReading).toHaveBeenCalledWith(7, expect.objectContaining({ title: 'Accept' }));
});

test('the phone entry records a location batch with no screen mounted', async () => {
  const { database, tasks } = await loadPhoneEntry();
  const fixes = createSimulatedCar({ timestampMs: Date.now() }).drive(1);
  jest.setSystemTime(fixes.at(-1)!.timestampMs);
  const locations = fixes.map(({ timestampMs, lat, lon, accuracyM, speedMps }) => ({
    timestamp: timestampMs,
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps },
  }));

  await tasks.LocationUpdates({ data: { locations } });

  expect(database.getAllSync('SELECT status, distanceMiles FROM drives', [])).toEqual([
    { status: 'recording', distanceMiles: expect.closeTo(1, 0) },
  ]);
});

test('a database file that cannot be opened fails the start-up rather than the phone entry', async () => {
  const { openDatabaseSync, tasks } = await loadPhoneEntry();
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(tasks.OfferReading(buildReading())).rejects.toMatchObject({ failure: 'failedMigration' });
});
