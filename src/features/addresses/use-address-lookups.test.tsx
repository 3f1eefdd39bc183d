import { getDrive } from '@/features/drives/drive-repository';
import { setOnline } from '@dev/fakes/fake-connectivity';
import { storePendingDrive } from '@tests/support/drive-records';
import {
  advanceTime,
  invalidateRecords,
  renderApp,
  resumeApp,
  runAndSettle,
} from '@tests/support/render-app';

/** Also invalidates the cache, as every write of a drive does. */
function addPendingDrive(app) {
  storePendingDrive(app);
  return invalidateRecords(app, 'Drive');
}

function getEndAddress({ services }) {
  return getDrive(services.database, 'drive').endAddress;
}

test('looks up a newly pending endpoint within seconds', async () => {
  const app = await renderApp();

  await addPendingDrive(app);
  await advanceTime(3000);

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});

test('does not poll while no address is pending', async () => {
  const app = await renderApp();
  const getFirstSync = jest.spyOn(app.services.database, 'getFirstSync');

  await advanceTime(30_000);

  expect(getFirstSync).not.toHaveBeenCalledWith(
    expect.stringContaining('pendingAddresses'),
    expect.anything(),
  );
});

test('looks up pending endpoints when the app resumes', async () => {
  const app = await renderApp();
  storePendingDrive(app);

  await resumeApp();

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});

test('retries immediately on reconnect, regardless of the backoff', async () => {
  const app = await renderApp();
  app.services.geocoder.response.set('server error');
  await addPendingDrive(app);
  await advanceTime(400_000);
  app.services.geocoder.response.set('address');
  setOnline(app.services, false);

  await runAndSettle(() => setOnline(app.services, true));

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});

test('retries within a minute when the network recovers with no reconnect event', async () => {
  const app = await renderApp();
  app.services.geocoder.response.set('timeout');
  await addPendingDrive(app);
  await advanceTime(600_000);

  app.services.geocoder.response.set('address');
  await advanceTime(60_000);

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});
