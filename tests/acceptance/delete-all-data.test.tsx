import { screen } from '@testing-library/react-native';
import { resolvePendingAddresses } from '@/features/addresses/resolve-pending-addresses';
import { selectBackupState } from '@/features/backup/backup-slice';
import { exportBackup } from '@/features/backup/export-backup';
import { deleteAllData } from '@/features/backup/replace-data';
import { selectHasPremium } from '@/features/subscription/entitlement-slice';
import { createFakePdf } from '@dev/fakes/fake-pdf';
import { storeDrive } from '@tests/support/drive-records';
import {
  advanceTime,
  answerDialog,
  launchApp,
  pressButton,
  renderApp,
  runAndSettle,
} from '@tests/support/render-app';
import { openReports } from '@tests/support/report-steps';
import { sendFixesAndSettle } from '@tests/support/send-fixes-and-settle';
import { setPremiumStatus, startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { createCar, listMiles, sendFixes } from '@tests/support/tracking-steps';

function dumpDatabase({ services: { database } }: TestRuntime) {
  return database
    .getAllSync<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'", [])
    .map(({ name }) => database.getAllSync(`SELECT * FROM ${name}`, []));
}

async function deleteThroughSettings(app: TestRuntime) {
  await pressButton('Settings');
  await pressButton(/Delete all data/);
  await pressButton('Delete all data');
  await answerDialog(app, true);
}

function createDriveFixes() {
  return createCar().drive(3, 30);
}

describe('a GPS batch in flight', () => {
  test('writes nothing', async () => {
    const app = await startRuntime();
    await app.store.dispatch(deleteAllData());
    const tables = dumpDatabase(app);

    await sendFixes(app, createDriveFixes());

    expect(dumpDatabase(app)).toEqual(tables);
  });

  test.each([1, 2])('writes nothing after %d restarts during onboarding', async (restartCount) => {
    let app = await startRuntime();
    await app.store.dispatch(deleteAllData());
    for (let index = 0; index < restartCount; index += 1) app = await startRuntime(app.services);
    const tables = dumpDatabase(app);

    await sendFixes(app, createDriveFixes());

    expect(dumpDatabase(app)).toEqual(tables);
  });
});

test('tracking resumes when onboarding ends after a restart', async () => {
  const { store, services } = await startRuntime();
  await store.dispatch(deleteAllData());
  const app = await launchApp(await startRuntime(services));
  await pressButton('Skip setup');

  await sendFixesAndSettle(app, createDriveFixes());

  expect(listMiles(app)).toEqual([expect.closeTo(3, 0)]);
});

test.each([
  ['succeeds', () => '418 Tindle Rd'],
  ['fails', () => Promise.reject(new TypeError('Network request failed'))],
])('an address lookup in flight that %s writes nothing', async (_outcome, getResponse) => {
  const app = await startRuntime();
  storeDrive(app, { startLat: 30.3, startLon: -97.7 });
  const reverse = jest
    .spyOn(app.services.geocoder!, 'reverse')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)).then(getResponse));
  void app.store.dispatch(resolvePendingAddresses());
  await app.store.dispatch(deleteAllData());
  const tables = dumpDatabase(app);

  await jest.advanceTimersByTimeAsync(1000);

  expect(reverse).toHaveBeenCalledTimes(1);
  expect(dumpDatabase(app)).toEqual(tables);
});

test('an export in flight leaves no file and no export date', async () => {
  const { store, services } = await startRuntime();
  jest
    .spyOn(services.sharing, 'shareFile')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  void store.dispatch(exportBackup());

  await store.dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.files.cacheFiles.size).toBe(0);
  expect(selectBackupState(store.getState()).lastExportDate).toBeNull();
});

test('a PDF in flight leaves no file and opens no share sheet', async () => {
  const app = await startRuntime({ pdf: createFakePdf(5000) });
  setPremiumStatus(app, 'active');
  storeDrive(app, { distanceMiles: 10 });
  await openReports(app);
  await pressButton('Generate PDF');
  await screen.findByText('Creating 2 pages…');

  await runAndSettle(() => app.store.dispatch(deleteAllData()));
  await advanceTime(5000);

  expect(app.services.pdf.documents.size).toBe(0);
  expect(app.services.sharing.sharedFiles).toEqual([]);
});

test('a subscriber’s entitlement is restored from the store', async () => {
  const app = await startRuntime();
  setPremiumStatus(app, 'active');
  await deleteThroughSettings(await renderApp(app));

  await pressButton('Skip setup');

  expect(selectHasPremium(app.store.getState())).toBe(true);
});

test('a failure after the commit is not shown as a failed deletion', async () => {
  const app = await renderApp();
  const resetSettings = jest.spyOn(app.services.offerReader!, 'resetSettings').mockImplementation(() => {
    throw new Error('The React context is lost');
  });

  await deleteThroughSettings(app);

  expect(resetSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
});
