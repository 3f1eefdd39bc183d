import { act, screen } from '@testing-library/react-native';
import type { LocationFix } from '@/services/location';
import { splitIntoBatches } from '@dev/samples/simulated-car';
import { simulateFullDisk } from '@tests/support/database-faults';
import { pressButton, renderApp, resumeApp, runAndSettle, selectRadio } from '@tests/support/render-app';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { advanceClockTo, createCar, listMiles, listStatuses, sendFixes } from '@tests/support/tracking-steps';

let app: TestRuntime;
let car: ReturnType<typeof createCar>;

beforeEach(async () => {
  app = await startRuntime({ geocoder: null });
  car = createCar();
  await sendFixes(app, [...car.drive(2), ...car.park(0.5)]);
});

describe('with a full disk', () => {
  let freeDiskSpace: () => void;

  async function sendRejectedFixes(fixes: LocationFix[]) {
    for (const batch of splitIntoBatches(fixes)) {
      await act(() => expect(sendFixes(app, batch)).rejects.toThrow('disk is full'));
    }
    await runAndSettle();
  }

  beforeEach(async () => {
    await renderApp(app);
    freeDiskSpace = simulateFullDisk(app);
    await sendRejectedFixes(car.drive(1));
  });

  test('the stored miles are unchanged', () => {
    expect(listMiles(app)).toEqual([2]);
  });

  test('a banner asks the driver to free storage', () => {
    expect(screen.getByText(/Free up some storage/)).toBeVisible();
  });

  test('the notification says that miles are not saved', () => {
    expect(app.services.notifications.ongoing.get()?.title).toBe('Can’t save drives');
  });

  test('the warnings end with the first batch that is saved', async () => {
    freeDiskSpace();

    await sendFixesAndSettle(app, car.park(0.5));

    expect(screen.queryByText(/Free up some storage/)).toBeNull();
    expect(app.services.notifications.ongoing.get()?.title).toBe('Work mode · Other business');
  });

  test('Off still stops location updates', async () => {
    await selectRadio('Off');

    expect(app.services.location.updates.get()).toBeNull();
  });

  test('no distance covered while Off counts', async () => {
    await selectRadio('Off');
    car.drive(5);
    advanceClockTo(car.getFix().timestampMs);
    await selectRadio('Work');
    freeDiskSpace();

    await sendFixesAndSettle(app, car.park(6));

    expect(listMiles(app)).toEqual([2]);
  });
});

describe('after process death during a drive', () => {
  test('a prompt relaunch continues the drive across the gap', async () => {
    car.drive(3);
    advanceClockTo(car.getFix().timestampMs);
    app = await renderApp(await startRuntime(app.services));

    await sendFixesAndSettle(app, [...car.drive(1), ...car.park(6)]);

    expect(listMiles(app)).toEqual([6]);
  });

  test('a late relaunch keeps the stored miles and asks for the missing ones', async () => {
    car.drive(20);
    advanceClockTo(car.getFix().timestampMs);
    app = await renderApp(await startRuntime(app.services));

    await sendFixesAndSettle(app, car.park(1));

    expect(listMiles(app)).toEqual([2]);
    expect(screen.getByText('Add the missing drive')).toBeVisible();
  });
});

describe('after location access is revoked during a drive', () => {
  beforeEach(async () => {
    await renderApp(app);
    const { status } = app.services.location;
    status.set({ ...status.get(), access: 'denied' });
    await resumeApp();
  });

  test('the drive is finished with its miles', () => {
    expect(listStatuses(app)).toEqual(['finished']);
    expect(listMiles(app)).toEqual([2]);
  });

  test('a banner asks for access', () => {
    expect(screen.getByText('Allow location')).toBeVisible();
  });

  test('recording resumes once access is granted', async () => {
    await pressButton(/Allow location/);

    await sendFixesAndSettle(app, [...car.park(1), ...car.drive(3), ...car.park(6)]);

    expect(listMiles(app)).toEqual([2, 3]);
  });
});
