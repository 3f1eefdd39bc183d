import { listStoredDrives, storeDrive } from '@tests/support/drive-records';
import {
  answerDialog,
  openTab,
  pickDateTime,
  pressButton,
  renderApp,
  typeText,
} from '@tests/support/render-app';
import { startRuntime } from '@tests/support/start-runtime';

/** Saves a drive beside a stored one that lasted from 9:00 to 9:20. */
async function saveDriveBetween(startTime: string, endTime: string) {
  const app = await startRuntime();
  storeDrive(app);
  await renderApp(app);
  await openTab('Drives');
  await pressButton('Add a drive');
  await typeText('Distance', '4');
  await pickDateTime('Started: time', startTime);
  await pickDateTime('Ended: time', endTime);
  await pressButton('Save');
  return app;
}

test('names the drive that a new one overlaps', async () => {
  const { services } = await saveDriveBetween('09:05', '09:30');

  expect(services.dialogs.openDialog.get()?.message).toBe(
    'This vehicle already has a drive of 10.0 mi from 9:00\u00a0AM to 9:20\u00a0AM. Both would count in your log.',
  );
});

test.each([
  [true, 2],
  [false, 1],
])('answering %s about an overlap leaves %d drives', async (isConfirmed, driveCount) => {
  const app = await saveDriveBetween('08:50', '09:10');

  await answerDialog(app, isConfirmed);

  expect(listStoredDrives(app)).toHaveLength(driveCount);
});

test('saves a drive that starts when another ends without asking', async () => {
  expect(listStoredDrives(await saveDriveBetween('09:20', '09:30'))).toHaveLength(2);
});
