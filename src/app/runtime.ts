import { prepareDatabase } from '@/database/prepare-database';
import { recoverStagedSettings } from '@/features/backup/staged-settings';
import { selectReadablePlatforms } from '@/features/offers/offer-settings-slice';
import { ensureDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import { i18n } from '@/i18n/i18n';
import { chooseLanguage } from '@/i18n/languages';
import type { Services } from '@/services/services';
import {
  selectIsCrashReportingEnabled,
  selectLanguage,
  selectThemePreference,
} from '@/store/preferences-slice';
import type { AppThunk, RootState } from '@/store/types';
import { createStore, type AppStore, type PersistedStore } from './create-store';
import { readStoredState, storedStateSchema } from './stored-state';

/** The database and store. They live outside React, so background tasks run with no screen mounted. */
export interface Runtime {
  services: Services;
  /** Starts once. After a failure, nothing has been overwritten and the next call tries again. */
  start(): Promise<AppStore>;
  /** Starts if needed, dispatches `task`, and resolves once its state changes are stored. A failure is reported. */
  runTask(task: AppThunk<unknown>): Promise<void>;
}

/** Calls `listener` now, and again whenever the selected value changes. */
function observeState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): void {
  let currentValue = select(store.getState());
  listener(currentValue);
  store.subscribe(() => {
    const value = select(store.getState());
    if (value === currentValue) return;
    currentValue = value;
    listener(value);
  });
}

async function startApp(services: Services): Promise<PersistedStore> {
  const deviceLanguage = chooseLanguage(services.getLanguageCodes());
  await i18n.changeLanguage(deviceLanguage);
  prepareDatabase(services.database);
  const { store, persistor } = await createStore(
    services,
    await readStoredState(services.stateStorage, deviceLanguage),
  );

  store.dispatch(recoverStagedSettings());

  observeState(store, selectIsCrashReportingEnabled, (isEnabled) =>
    services.crashReporter.setEnabled(isEnabled),
  );
  observeState(store, selectThemePreference, services.setSystemTheme);
  observeState(store, selectLanguage, (language) => void i18n.changeLanguage(language));
  observeState(store, selectReadablePlatforms, (platforms) =>
    services.offerReader?.setEnabledPlatforms(platforms),
  );
  ensureDefaultVehicle(services.database, {
    id: services.createId(),
    name: i18n.t('vehicles.defaultName'),
    createdAtMs: Date.now(),
  });
  // redux-persist writes from a timer, and timers pause as soon as the app leaves the foreground.
  for (const sliceName of storedStateSchema.keyof().options) {
    observeState(
      store,
      (state) => state[sliceName],
      () => void persistor.flush(),
    );
  }
  return { store, persistor };
}

export function createRuntime(services: Services): Runtime {
  let startup: Promise<PersistedStore> | null = null;

  function startOnce(): Promise<PersistedStore> {
    startup ??= startApp(services).catch((error: unknown) => {
      startup = null;
      throw error;
    });
    return startup;
  }

  return {
    services,
    start: async () => (await startOnce()).store,
    async runTask(task) {
      const { store, persistor } = await startOnce();
      try {
        await store.dispatch(task);
      } catch (error) {
        services.crashReporter.capture(error);
        throw error;
      } finally {
        await persistor.flush();
      }
    },
  };
}
