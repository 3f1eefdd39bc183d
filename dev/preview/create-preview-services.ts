import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear, get, set } from 'idb-keyval';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { openSqlJsDatabase, type SqlJsDatabase } from '../fakes/sql-js-database';
import { createBrowserFileServices } from './browser-files';
import { injectFaults } from './faults';
import { persistObservable } from './persist-observable';
import { fontScale, operatingSystem, screenWidth } from './phone-settings';

const DATABASE_KEY = 'database';

async function openPersistentDatabase(): Promise<SqlJsDatabase> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The timer defers the export until the current transaction has ended.
  const database = await openSqlJsDatabase(await get<Uint8Array>(DATABASE_KEY), () => {
    clearTimeout(timer);
    timer = setTimeout(() => void set(DATABASE_KEY, database.exportFile()));
  });
  return database;
}

/** The fakes, with their data and state kept in the browser across reloads. */
export async function createPreviewServices(): Promise<FakeServices> {
  const services = await createFakeServices({
    database: await openPersistentDatabase(),
    stateStorage: AsyncStorage,
    ...createBrowserFileServices(),
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    ...(operatingSystem.get() === 'ios' && { offerReader: null }),
  });
  if (services.offerReader) persistObservable('readerStatus', services.offerReader.status);
  return injectFaults(services);
}

export async function resetPreview(): Promise<void> {
  localStorage.clear();
  // The phone itself stays the same.
  operatingSystem.set(operatingSystem.get());
  screenWidth.set(screenWidth.get());
  fontScale.set(fontScale.get());
  await clear();
  location.reload();
}
