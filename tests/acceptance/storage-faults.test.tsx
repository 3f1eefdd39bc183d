import { screen } from '@testing-library/react-native';
import { readRecords } from '@/features/backup/backup-repository';
import { exportBackupText, pickBackup } from '@tests/support/backup-steps';
import { limitDatabaseSize } from '@tests/support/database-faults';
import { storeEarning } from '@tests/support/money-records';
import { answerDialog, pressButton, renderApp, setPreferences, typeText } from '@tests/support/render-app';
import { startRuntimeWithEarning } from '@tests/support/restart-steps';
import { startRuntime } from '@tests/support/start-runtime';

const SAVE_FAILED_MESSAGE = 'Couldn’t save. Free up some storage and try again.';

describe('a full disk', () => {
  test('is reported when a setting cannot be stored', async () => {
    const app = await renderApp();
    jest.spyOn(app.services.stateStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await setPreferences(app, { theme: 'dark' });

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
  });

  test('is reported when a record cannot be stored, and the form keeps its text', async () => {
    const { services } = await renderApp();
    await pressButton('Add earnings');
    await typeText('Pay before tips', '80');
    services.database.execSync('PRAGMA query_only = ON');

    await pressButton('Save');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Pay before tips')).toHaveDisplayValue('80');
  });

  test('is no longer reported once the save succeeds', async () => {
    const { services } = await renderApp();
    await pressButton('Add earnings');
    await typeText('Pay before tips', '80');
    services.database.execSync('PRAGMA query_only = ON');
    await pressButton('Save');
    services.database.execSync('PRAGMA query_only = OFF');

    await pressButton('Save');

    expect(screen.getByLabelText('Profit: $80.00')).toBeVisible();
    expect(screen.queryByText(SAVE_FAILED_MESSAGE)).toBeNull();
  });

  test('is reported when an export cannot be written, which does not count as a backup', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.files, 'writeCacheFile').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await pressButton('Settings');
    await pressButton(/Export and restore/);

    await pressButton('Export a backup');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByText('Never')).toBeVisible();
  });

  test('is reported when a restore does not fit, and the records stay', async () => {
    const sourceApp = await startRuntime();
    storeEarning(sourceApp.services.database, { note: 'x'.repeat(1_000_000) });
    const app = await pickBackup(await exportBackupText(sourceApp), await startRuntimeWithEarning());
    const records = readRecords(app.services.database);
    limitDatabaseSize(app.services.database);

    await answerDialog(app, true);

    expect(screen.getByRole('alert')).toHaveTextContent(/your data is unchanged. Free up some storage/);
    expect(readRecords(app.services.database)).toEqual(records);
  });
});
