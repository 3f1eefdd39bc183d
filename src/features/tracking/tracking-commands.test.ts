import { updatePreferences } from '@/store/preferences-slice';
import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { advanceClockTo, createCar, listMiles, listStatuses, sendFixes } from '@tests/support/tracking-steps';
import {
  applyTrackingSettings,
  changeTrackingSettings,
  handleAppResume,
  handleNotificationAction,
  resumeTracking,
  setTrackingMode,
  setWorkCategory,
  stopAllTracking,
} from './tracking-commands';
import { selectTrackingSettings } from './tracking-slice';

let app: TestRuntime;
let car: ReturnType<typeof createCar>;

const runTask = (task) => app.runtime.runTask(task);
const listCategoryMiles = () =>
  listStoredDrives(app).map(({ category, distanceMiles }) => [category, Number(distanceMiles.toFixed(2))]);

beforeEach(async () => {
  app = await startRuntime({ geocoder: null });
  car = createCar();
  await runTask(applyTrackingSettings());
});

describe('modes', () => {
  test('keeps the mode and category after a restart', async () => {
    await runTask(setWorkCategory('trip'));
    await runTask(setTrackingMode('personal'));

    const { store } = await startRuntime(app.services);

    expect(selectTrackingSettings(store.getState())).toMatchObject({
      mode: 'personal',
      workCategory: 'trip',
    });
  });

  test('stops location updates on Off', async () => {
    await runTask(setTrackingMode('off'));

    expect(app.services.location.updates.get()).toBeNull();
  });

  test('ends with updates stopped when Off follows Work at once', async () => {
    await Promise.all([runTask(setTrackingMode('work')), runTask(setTrackingMode('off'))]);

    expect(app.services.location.updates.get()).toBeNull();
  });

  test('counts no distance covered while Off, even if its fixes arrive later', async () => {
    await sendFixes(app, car.drive(1));
    await runTask(setTrackingMode('off'));
    const fixesWhileOff = [...car.drive(3), ...car.park(1)];
    advanceClockTo(car.getFix().timestampMs);
    await runTask(setTrackingMode('work'));

    await sendFixes(app, [...fixesWhileOff, ...car.drive(2), ...car.park(6)]);

    expect(listMiles(app)).toEqual([1, 2]);
  });

  test('splits the drive where the mode changes', async () => {
    await sendFixes(app, car.drive(1));

    await runTask(setTrackingMode('personal'));
    await sendFixes(app, [...car.drive(2), ...car.park(6)]);

    expect(listCategoryMiles()).toEqual([
      ['otherBusiness', 1],
      ['personal', 2],
    ]);
  });

  test('keeps personal miles personal when the mode changes before the drive is confirmed', async () => {
    await runTask(setTrackingMode('personal'));
    await sendFixes(app, car.drive(0.25));

    await runTask(setTrackingMode('work'));
    await sendFixes(app, [...car.drive(2), ...car.park(6)]);

    expect(listCategoryMiles()).toEqual([
      ['personal', 0.25],
      ['otherBusiness', 2],
    ]);
  });

  test('gives delayed fixes the mode under which they were taken', async () => {
    await runTask(setTrackingMode('personal'));
    await sendFixes(app, car.drive(1));
    const delayedFixes = car.drive(4);
    advanceClockTo(car.getFix().timestampMs);
    await runTask(handleAppResume());
    await runTask(setTrackingMode('work'));

    await sendFixes(app, [...delayedFixes, ...car.drive(2), ...car.park(6)]);

    expect(listCategoryMiles()).toEqual([
      ['personal', 5],
      ['otherBusiness', 2],
    ]);
  });

  test('gives a gap the mode that was active for most of it', async () => {
    await runTask(setTrackingMode('personal'));
    await sendFixes(app, car.park(1));
    car.drive(5);
    advanceClockTo(car.getFix().timestampMs);
    await runTask(setTrackingMode('work'));

    await sendFixes(app, [...car.park(1), ...car.drive(2), ...car.park(6)]);

    expect(listCategoryMiles()).toEqual([
      ['personal', 5],
      ['otherBusiness', 2],
    ]);
  });

  test('counts no distance covered without permission', async () => {
    const { status } = app.services.location;
    await sendFixes(app, car.drive(1));
    status.set({ ...status.get(), access: 'denied' });
    await runTask(applyTrackingSettings());
    car.drive(2);

    await sendFixes(app, car.park(6));

    expect(listMiles(app)).toEqual([1]);
  });
});

describe('categories', () => {
  test('keeps the category across stops', async () => {
    await runTask(setWorkCategory('pickup'));

    await sendFixes(app, [...car.drive(1), ...car.park(6), ...car.drive(2), ...car.park(6)]);

    expect(listCategoryMiles()).toEqual([
      ['pickup', 1],
      ['pickup', 2],
    ]);
  });

  test('exempts a split part from the minimum distance', async () => {
    await sendFixes(app, car.drive(1));

    await runTask(setWorkCategory('trip'));
    await sendFixes(app, [...car.drive(0.05), ...car.park(6)]);

    expect(listMiles(app)).toEqual([1, 0.05]);
  });

  test('leaves no empty drive when the category changes after parking', async () => {
    await sendFixes(app, [...car.drive(1), ...car.park(1)]);

    await runTask(setWorkCategory('pickup'));
    await runTask(setWorkCategory('trip'));
    await sendFixes(app, car.park(6));

    expect(listCategoryMiles()).toEqual([['otherBusiness', 1]]);
  });

  test('splits once for a notification tap that is reported twice', async () => {
    await sendFixes(app, car.drive(1));
    await runTask(handleNotificationAction('trip'));
    await sendFixes(app, car.drive(1));

    await runTask(handleNotificationAction('trip'));
    await sendFixes(app, [...car.drive(1), ...car.park(6)]);

    expect(listCategoryMiles()).toEqual([
      ['otherBusiness', 1],
      ['trip', 2],
    ]);
  });

  test('does not restart location updates from a notification tap', async () => {
    const startUpdates = jest.spyOn(app.services.location, 'startUpdates');

    await runTask(handleNotificationAction('trip'));

    expect(startUpdates).not.toHaveBeenCalled();
  });

  test('posts the notification again after a tap on its body', async () => {
    await runTask(changeTrackingSettings({ workCategory: 'pickup' }));
    app.store.dispatch(updatePreferences({ language: 'es' }));
    app.services.notifications.ongoing.set(null);

    await runTask(handleNotificationAction('default'));

    expect(app.services.notifications.ongoing.get()?.title).toBe('Modo Trabajo · Recogida');
  });

  test('posts a removed notification again when a drive starts', async () => {
    app.services.notifications.ongoing.set(null);

    await sendFixes(app, car.drive(1));

    expect(app.services.notifications.ongoing.get()?.title).toBe('Work mode · Other business');
  });

  test.each(['personal', 'off'] as const)('dismisses the notification in %s mode', async (mode) => {
    await runTask(setTrackingMode(mode));

    expect(app.services.notifications.ongoing.get()).toBeNull();
  });
});

describe('stopAllTracking', () => {
  test('finishes the active drive and stops location updates and the notification', async () => {
    await sendFixes(app, car.drive(1));

    await runTask(stopAllTracking());

    expect(listStatuses(app)).toEqual(['finished']);
    expect(app.services.location.updates.get()).toBeNull();
    expect(app.services.notifications.ongoing.get()).toBeNull();
  });

  test('blocks batch writes until tracking is resumed', async () => {
    await runTask(stopAllTracking());
    const runSync = jest.spyOn(app.services.database, 'runSync');

    await runTask(applyTrackingSettings());
    await sendFixes(app, car.drive(2));

    expect(runSync).not.toHaveBeenCalled();
  });

  test('ignores fixes from before tracking was resumed, also after all data was deleted', async () => {
    await runTask(stopAllTracking());
    app.services.database.execSync('DELETE FROM trackerState');
    const earlierFixes = [...car.drive(3), ...car.park(1)];
    advanceClockTo(car.getFix().timestampMs);
    await runTask(resumeTracking());

    await sendFixes(app, [...earlierFixes, ...car.drive(1), ...car.park(6)]);

    expect(listMiles(app)).toEqual([1]);
  });
});
