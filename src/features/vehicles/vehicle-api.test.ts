import { getJanuaryMs, listOdometerRanges, storeDrive } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { vehicleApi } from './vehicle-api';
import { listVehicles } from './vehicle-repository';

describe('setUpFirstVehicle', () => {
  function setUpFirstVehicle({ store }: TestRuntime, odometerMiles: number | null) {
    return store
      .dispatch(vehicleApi.endpoints.setUpFirstVehicle.initiate({ name: 'Prius', odometerMiles }))
      .unwrap();
  }

  test('renames the default vehicle', async () => {
    const app = await startRuntime();

    await setUpFirstVehicle(app, null);

    expect(listVehicles(app.services.database)).toMatchObject([{ name: 'Prius', isDefault: true }]);
  });

  test('gives odometer values to later drives', async () => {
    const app = await startRuntime();

    await setUpFirstVehicle(app, 45_210);
    storeDrive(app, { startAtMs: getJanuaryMs(10, 12) });

    expect(listOdometerRanges(app)).toEqual([[45_210, 45_220]]);
  });

  test.each([
    [45_120, [{ miles: 45_120 }]],
    [null, []],
  ])('replaces its first reading when repeated with %s', async (miles, expected) => {
    const app = await startRuntime();

    await setUpFirstVehicle(app, 45_210);
    await setUpFirstVehicle(app, miles);

    expect(app.services.database.getAllSync('SELECT miles FROM odometerReadings', [])).toEqual(expected);
  });
});
