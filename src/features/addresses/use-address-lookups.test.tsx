import { act } from '@testing-library/react-native';
import { getDrive } from '@/features/drives/drive-repository';
import { recordsApi } from '@/store/records-api';
import { setOnline } from '@dev/fakes/fake-connectivity';
import { savePendingDrive } from '@tests/support/address-steps';
import { renderApp, resumeApp, runAndSettle } from '@tests/support/render-app';

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Also invalidates the cache, as every write of a drive does. */
function addPendingDrive(app) {
  savePendingDrive(app);
  return runAndSettle(() => app.store.dispatch(recordsApi.util.invalidateTags(['Drive'])));
}

function getEndAddress({ services }) {
  return getDrive(services.database, 'drive').endAddress;
}

test('looks up a newly pending endpoint within seconds', async () => {
  const app = await renderApp();

  await addPendingDrive(app);
  await advanceSeconds(3);

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});

test('does not poll while no address is pending', async () => {
  const app = await renderApp();
  const getFirstSync = jest.spyOn(app.services.database, 'getFirstSync');

  await advanceSeconds(30);

  expect(getFirstSync).not.toHaveBeenCalledWith(
    expect.stringContaining('pendingAddresses'),
    expect.anything(),
  );
});

test('looks up pending endpoints when the app resumes', async () => {
  const app = await renderApp();
  savePendingDrive(app);

  await resumeApp();

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});

test('retries at once on reconnect, whatever the backoff', async () => {
  const app = await renderApp();
  app.services.geocoder.response.set('server error');
  await addPendingDrive(app);
  await advanceSeconds(400);
  app.services.geocoder.response.set('address');
  setOnline(app.services, false);

  await runAndSettle(() => setOnline(app.services, true));

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});

test('retries within a minute when coverage returns with no reconnect event', async () => {
  const app = await renderApp();
  app.services.geocoder.response.set('timeout');
  await addPendingDrive(app);
  await advanceSeconds(600);

  app.services.geocoder.response.set('address');
  await advanceSeconds(60);

  expect(getEndAddress(app)).toBe('823 Orrin Pkwy, Austin, TX');
});
