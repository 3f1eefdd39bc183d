import { screen } from '@testing-library/react-native';
import { createRuntime } from '@/app/runtime';
import { readRecords } from '@/features/backup/backup-repository';
import { restoreBackup } from '@/features/backup/replace-data';
import { selectCriteria, updateCriteria } from '@/features/offers/offer-settings-slice';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import { updatePreferences } from '@/store/preferences-slice';
import { createFakeServices, type FakeServices } from '@dev/fakes/create-fake-services';
import {
  exportBackupText,
  exportParsedBackup,
  pickBackup,
  startRuntimeWithHistory,
} from '@tests/support/backup-steps';
import { limitDatabaseSize } from '@tests/support/database-faults';
import { storeEarning } from '@tests/support/money-records';
import {
  answerDialog,
  launchApp,
  pressButton,
  renderApp,
  setPreferences,
  typeText,
} from '@tests/support/render-app';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';

const STORAGE_KEY = 'persist:state';
const SAVE_FAILED_MESSAGE = 'Couldn’t save. Free up some storage and try again.';

/** A phone on which the driver has finished onboarding and earned $80 today. */
async function startRuntimeWithEarning() {
  const app = await startRuntime();
  app.store.dispatch(completeOnboarding());
  storeEarning(app.services.database, { amountCents: 8000 });
  return app;
}

function launchProcess(services: FakeServices) {
  return launchApp({ services, runtime: createRuntime(services) } as TestRuntime);
}

function expectOriginalProfit() {
  expect(screen.getByLabelText('Profit: $80.00')).toBeVisible();
}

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

    await pressButton('Save earnings');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Pay before tips')).toHaveDisplayValue('80');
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

describe('a failed read of the stored state', () => {
  async function launchWithFailedRead() {
    const { services } = await startRuntimeWithEarning();
    jest.spyOn(services.stateStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await launchProcess(services);
  }

  test('is named', async () => {
    await launchWithFailedRead();

    expect(screen.getByText('Couldn’t read your settings')).toBeVisible();
  });

  test('loses nothing on a retry', async () => {
    await launchWithFailedRead();

    await pressButton('Try again');

    expectOriginalProfit();
  });
});

describe('invalid stored state', () => {
  async function launchWithStoredText(editText: (text: string) => string) {
    const { services, store } = await startRuntimeWithEarning();
    store.dispatch(updateCriteria({ minPerHourCents: 2500 }));
    await services.stateStorage.setItem(
      STORAGE_KEY,
      editText(await services.stateStorage.getItem(STORAGE_KEY)),
    );
    const app = await launchProcess(services);
    await pressButton('Reset damaged settings');
    return app;
  }

  test('stays as it is if the driver declines the reset', async () => {
    const app = await launchWithStoredText(() => '{"preferences":');

    await answerDialog(app, false);

    expect(await app.services.stateStorage.getItem(STORAGE_KEY)).toBe('{"preferences":');
  });

  test.each(['{"preferences":', 'null', '{}'])('%s is reset, and the records stay', async (storedText) => {
    const app = await launchWithStoredText(() => storedText);

    await answerDialog(app, true);

    expectOriginalProfit();
  });

  test('does not return at the start after a reset', async () => {
    const app = await launchWithStoredText(() => '{"preferences":');
    await answerDialog(app, true);
    screen.unmount();

    await launchProcess(app.services);

    expectOriginalProfit();
  });

  test('keeps its valid slices through a reset', async () => {
    const app = await launchWithStoredText((text) => text.replace('system', 'sepia'));

    await answerDialog(app, true);

    expect(selectCriteria((await app.runtime.start()).getState()).minPerHourCents).toBe(2500);
  });
});

describe('a failed migration', () => {
  async function launchWithFailedMigration() {
    const services = await createFakeServices();
    limitDatabaseSize(services.database);
    return launchProcess(services);
  }

  test('is named', async () => {
    await launchWithFailedMigration();

    expect(screen.getByText('Couldn’t prepare your records')).toBeVisible();
  });

  test('runs again on a retry', async () => {
    const { services } = await launchWithFailedMigration();
    services.database.execSync('PRAGMA max_page_count = 1000');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});

describe('data from a newer version', () => {
  test('asks for an update and leaves the database as it is', async () => {
    const { services } = await startRuntimeWithEarning();
    const { database } = services;
    database.execSync('PRAGMA user_version = 99');
    const records = readRecords(database);

    await launchProcess(services);

    expect(screen.getByText('Update Worthmile')).toBeVisible();
    expect(readRecords(database)).toEqual(records);
  });

  test('asks for an update instead of offering to reset the settings', async () => {
    const services = await createFakeServices();
    await services.stateStorage.setItem(STORAGE_KEY, '{"preferences":"7","_persist":"{\\"version\\":2}"}');

    await launchProcess(services);

    expect(screen.getByText('Update Worthmile')).toBeVisible();
  });
});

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

    expectOriginalProfit();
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
