import { screen } from '@testing-library/react-native';
import { exportBackupText, pickBackup, startRuntimeWithHistory } from '@tests/support/backup-steps';
import { storeExpense } from '@tests/support/money-records';
import { answerDialog, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { startReaderRuntime } from '@tests/support/start-runtime';
import { readRecords } from '../backup-repository';

test('shows a backup’s record counts before restoring it', async () => {
  const { services } = await pickBackup(await exportBackupText(await startRuntimeWithHistory()));

  expect(services.dialogs.openDialog.get()?.message).toContain(
    'Offers: 4\nEarnings: 2\nExpenses: 2\nDrives: 3',
  );
});

test.each([
  [true, 3],
  [false, 0],
])('answering %s to the confirmation leaves %d drives', async (isConfirmed, driveCount) => {
  const app = await pickBackup(await exportBackupText(await startRuntimeWithHistory()));

  await answerDialog(app, isConfirmed);

  expect(readRecords(app.services.database).drives).toHaveLength(driveCount);
});

test('names the cause when a file is not a backup', async () => {
  await pickBackup('date,miles');

  expect(screen.getByRole('alert')).toHaveTextContent(/This file isn’t a Worthmile backup/);
});

test('the reminder leads to an export', async () => {
  const app = await startReaderRuntime();
  storeExpense(app.services.database, { spentAtMs: new Date(2026, 10, 1).getTime() });
  storeExpense(app.services.database, {});
  await renderApp(app);
  await pressButton('1 more notice');

  await pressButton(/Over 30 days of records/);
  await pressButton('Export a backup');

  expect(app.services.sharing.sharedFiles).toMatchObject([
    { uri: 'file:///cache/Worthmile-backup-2027-01-10.json' },
  ]);
});

test.each(['Drives', 'Offers', 'Expenses', 'Profit', 'Dashboard'])(
  'the %s tab opens after restoring values that are valid but implausible',
  async (tab) => {
    const sourceApp = await startRuntimeWithHistory();
    sourceApp.services.database.execSync(`
    UPDATE vehicles SET name = '', year = -1;
    UPDATE drives SET startLat = 500, startLon = NULL, startAddress = NULL, endAtMs = 0, distanceMiles = 1e12;
    UPDATE drives SET localDate = '9999-12-31', endAtMs = NULL WHERE rowid = 1;
    UPDATE offers SET payoutCents = NULL, miles = 0, minutes = NULL, verdict = 'accept', receivedAtMs = -1e14;
    UPDATE expenses SET amountCents = 1e12, spentAtMs = 2e14;
    UPDATE earnings SET localDate = '0001-01-01';
  `);
    const app = await pickBackup(await exportBackupText(sourceApp));
    await answerDialog(app, true);
    screen.unmount();
    await renderApp(app);

    await openTab(tab);

    expect(screen.queryByText(/Something went wrong|Couldn’t load|NaN|Infinity|Invalid Date/)).toBeNull();
  },
);
