import { screen } from '@testing-library/react-native';
import { readRecords } from '@/features/backup/backup-repository';
import { restoreBackup } from '@/features/backup/replace-data';
import { updatePreferences } from '@/store/preferences-slice';
import {
  exportBackupText,
  exportParsedBackup,
  pickBackup,
  startRuntimeWithHistory,
} from '@tests/support/backup-steps';
import { storeEarning } from '@tests/support/money-records';
import { answerDialog } from '@tests/support/render-app';
import { expectProfitUnchanged, launchProcess, startRuntimeWithEarning } from '@tests/support/restart-steps';
import { startRuntime } from '@tests/support/start-runtime';

describe('process death during a restore', () => {
  async function createSpanishBackup() {
    const sourceApp = await startRuntime();
    sourceApp.store.dispatch(updatePreferences({ language: 'es' }));
    storeEarning(sourceApp.services.database, { amountCents: 1500 });
    return exportParsedBackup(sourceApp);
  }

  test('before the commit leaves the earlier records and settings', async () => {
    const { store, services } = await startRuntimeWithEarning();
    // SQLite rolls an unfinished transaction back, so aborting its last statement leaves the same file.
    services.database.execSync(
      "CREATE TRIGGER abortRestore BEFORE INSERT ON stagedSettings BEGIN SELECT RAISE(ABORT, 'killed'); END",
    );
    await expect(store.dispatch(restoreBackup(await createSpanishBackup()))).rejects.toThrow('killed');

    await launchProcess({ ...services });

    expectProfitUnchanged();
  });

  test("after the commit gives the backup's records and settings", async () => {
    const { store, services } = await startRuntimeWithEarning();
    const setItem = jest.spyOn(services.stateStorage, 'setItem').mockResolvedValue(undefined);
    await store.dispatch(restoreBackup(await createSpanishBackup()));
    setItem.mockRestore();

    await launchProcess({ ...services });

    expect(screen.getByLabelText('Ganancia: $15.00')).toBeVisible();
  });
});

test('a restore that is committed is not shown as failed if tracking cannot resume', async () => {
  const app = await pickBackup(await exportBackupText(await startRuntimeWithHistory()));
  const showOngoing = jest
    .spyOn(app.services.notifications, 'showOngoing')
    .mockRejectedValue(new Error('No channel'));

  await answerDialog(app, true);

  expect(showOngoing).toHaveBeenCalled();
  expect(readRecords(app.services.database).drives).toHaveLength(3);
  expect(screen.queryByText(/your data is unchanged/)).toBeNull();
});
