import { storeDrive, storeReading, storeVehicle } from '@tests/support/drive-records';
import { storeExpense } from '@tests/support/money-records';
import { startRuntime } from '@tests/support/start-runtime';
import {
  getDefaultVehicle,
  getVehicle,
  listVehicles,
  removeVehicle,
  setDefaultVehicle,
} from './vehicle-repository';

async function startWithVan() {
  const app = await startRuntime();
  storeVehicle(app, 'Van');
  return { app, database: app.services.database };
}

test('deletes a vehicle with no records', async () => {
  const { database } = await startWithVan();

  removeVehicle(database, 'Van');

  expect(getVehicle(database, 'Van')).toBeNull();
});

test.each([
  ['a drive', (app) => storeDrive(app, { vehicleId: 'Van' })],
  ['an expense', (app) => storeExpense(app.services.database, { vehicleId: 'Van' })],
  ['a reading', (app) => storeReading(app, 1000, Date.now(), 'Van')],
])('archives a vehicle with %s', async (_description, storeRecord) => {
  const { app, database } = await startWithVan();
  storeRecord(app);

  removeVehicle(database, 'Van');

  expect(getVehicle(database, 'Van')?.isArchived).toBe(true);
});

test('makes another vehicle the default when the default is removed', async () => {
  const { database } = await startWithVan();

  removeVehicle(database, getDefaultVehicle(database).id);

  expect(getDefaultVehicle(database).name).toBe('Van');
});

test('refuses to remove the only vehicle in use', async () => {
  const { app, database } = await startWithVan();
  storeDrive(app, { vehicleId: 'Van' });
  removeVehicle(database, 'Van');

  expect(() => removeVehicle(database, getDefaultVehicle(database).id)).toThrow('onlyVehicle');
});

test('refuses to remove the vehicle of a drive that is recording', async () => {
  const { app, database } = await startWithVan();
  storeDrive(app, { vehicleId: 'Van', status: 'recording', endAtMs: null });

  expect(() => removeVehicle(database, 'Van')).toThrow('recording');
});

test('keeps exactly one default vehicle', async () => {
  const { database } = await startWithVan();

  setDefaultVehicle(database, 'Van');

  expect(listVehicles(database).map(({ name, isDefault }) => [name, isDefault])).toEqual([
    ['Van', true],
    ['My car', false],
  ]);
});
