import { MS_PER_MINUTE } from '@/units/time';
import { createFakeLocation } from '@dev/fakes/fake-location';
import { listStoredDrives } from '@tests/support/drive-records';
import {
  advanceTime,
  invalidateRecords,
  renderApp,
  resumeApp,
  setPreferences,
} from '@tests/support/render-app';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { startRuntime } from '@tests/support/start-runtime';
import { advanceClockTo, createCar, listStatuses } from '@tests/support/tracking-steps';

test('resumes tracking at launch after a force-quit', async () => {
  const { services } = await startRuntime();
  services.location.updates.set(null);

  await renderApp(await startRuntime(services));

  expect(services.location.updates.get()).not.toBeNull();
});

test('restarts updates on each return to the foreground', async () => {
  const { services } = await renderApp();
  services.location.updates.set(null);

  await resumeApp();

  expect(services.location.updates.get()).not.toBeNull();
});

test('starts updates when location is switched on while the app stays open', async () => {
  const location = createFakeLocation({ isServiceEnabled: false });
  await renderApp(await startRuntime({ location }));

  location.status.set({ ...location.status.get(), isServiceEnabled: true });
  await advanceTime(15_000);

  expect(location.updates.get()).not.toBeNull();
});

test('ends a drive on resume when no fixes have arrived', async () => {
  const app = await renderApp();
  await sendFixesAndSettle(app, createCar().drive(2));
  advanceClockTo(Date.now() + 6 * MS_PER_MINUTE);

  await resumeApp();

  expect(listStatuses(app)).toEqual(['finished']);
});

test('ends a drive on the foreground timer when no fixes arrive', async () => {
  const app = await renderApp();
  await sendFixesAndSettle(app, createCar().drive(2));

  await advanceTime(6 * MS_PER_MINUTE);

  expect(listStatuses(app)).toEqual(['finished']);
});

test('splits the drive when the default vehicle changes', async () => {
  const app = await renderApp();
  await sendFixesAndSettle(app, createCar().drive(2));
  const firstVehicleId = listStoredDrives(app)[0]!.vehicleId;

  app.services.database.execSync(`UPDATE vehicles SET isDefault = 0;
      INSERT INTO vehicles (id, name, isDefault, isArchived, createdAtMs) VALUES ('van', 'Van', 1, 0, 0)`);
  await invalidateRecords(app, 'Vehicle');

  expect(listStoredDrives(app).map(({ vehicleId }) => vehicleId)).toEqual([firstVehicleId, 'van']);
});

test('translates both notifications when the language changes', async () => {
  const app = await renderApp();

  await setPreferences(app, { language: 'tr' });

  expect(app.services.location.updates.get()?.title).toBe('Takip açık');
  expect(app.services.notifications.ongoing.get()?.actions[1]).toEqual({ id: 'trip', label: 'Yolculuk' });
});
