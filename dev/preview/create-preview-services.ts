import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear, get, set } from 'idb-keyval';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { createObservable, type Observable } from '../fakes/observable';
import { openSqlJsDatabase, type SqlJsDatabase } from '../fakes/sql-js-database';
import { createBrowserFileServices } from './browser-files';

const DATABASE_KEY = 'database';

/** Restores `observable` from localStorage, and stores each change. */
export function persistObservable<State>(key: string, observable: Observable<State>): Observable<State> {
  const storedJson = localStorage.getItem(key);
  if (storedJson) observable.set(JSON.parse(storedJson) as State);
  observable.subscribe(() => localStorage.setItem(key, JSON.stringify(observable.get())));
  return observable;
}

export const operatingSystem = persistObservable(
  'operatingSystem',
  createObservable<'android' | 'ios'>('android'),
);
export const fontScale = persistObservable('fontScale', createObservable(1));
export const screenWidth = persistObservable('screenWidth', createObservable(390));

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
  return services;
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
