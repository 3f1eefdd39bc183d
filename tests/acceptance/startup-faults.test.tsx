import { screen } from '@testing-library/react-native';
import { readRecords } from '@/features/backup/backup-repository';
import { selectCriteria, updateCriteria } from '@/features/offers/offer-settings-slice';
import { createFakeServices } from '@dev/fakes/create-fake-services';
import { limitDatabaseSize } from '@tests/support/database-faults';
import { answerDialog, pressButton } from '@tests/support/render-app';
import { expectProfitUnchanged, launchProcess, startRuntimeWithEarning } from '@tests/support/restart-steps';

const STORAGE_KEY = 'persist:state';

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

    expectProfitUnchanged();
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

    expectProfitUnchanged();
  });

  test('does not return at the start after a reset', async () => {
    const app = await launchWithStoredText(() => '{"preferences":');
    await answerDialog(app, true);
    screen.unmount();

    await launchProcess(app.services);

    expectProfitUnchanged();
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
