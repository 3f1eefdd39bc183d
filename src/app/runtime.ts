import { NewerDatabaseError, prepareDatabase } from '@/database/prepare-database';
import { selectBackupState } from '@/features/backup/backup-slice';
import { recoverStagedSettings } from '@/features/backup/staged-settings';
import { selectReadablePlatforms } from '@/features/offers/offer-settings-slice';
import { selectIsOnboardingComplete } from '@/features/onboarding/onboarding-slice';
import { getTrackingSession } from '@/features/tracking/tracking-session';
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
import { StartupError } from './startup-error';
import { readStoredState, storedStateSchema } from './stored-state';

export interface StartOptions {
  /** Returns each invalid slice of the stored state to its defaults, instead of failing. */
  resetsInvalidSettings?: boolean;
}

/** The database and store. They live outside React, so background tasks run with no screen mounted. */
export interface Runtime {
  services: Services;
  /** Starts once. After a failure, nothing has been overwritten and the next call tries again. */
  start(options?: StartOptions): Promise<AppStore>;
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

function migrateDatabase(services: Services): void {
  try {
    prepareDatabase(services.database);
  } catch (error) {
    throw new StartupError(error instanceof NewerDatabaseError ? 'newerVersion' : 'failedMigration', error);
  }
}

/** True from Delete all data until onboarding ends. A fresh install has never applied staged settings. */
function selectIsStartingOver(state: RootState): boolean {
  return !selectIsOnboardingComplete(state) && selectBackupState(state).appliedSettingsId !== null;
}

async function startApp(
  services: Services,
  { resetsInvalidSettings = false }: StartOptions = {},
): Promise<PersistedStore> {
  const deviceLanguage = chooseLanguage(services.getLanguageCodes());
  await i18n.changeLanguage(deviceLanguage);
  migrateDatabase(services);
  const { store, persistor } = await createStore(
    services,
    await readStoredState(services.stateStorage, deviceLanguage, resetsInvalidSettings),
  );

  store.dispatch(recoverStagedSettings());
  // The system can deliver a GPS batch from before the deletion to a new process.
  if (selectIsStartingOver(store.getState())) getTrackingSession(services).isSuspended = true;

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

  function startOnce(options?: StartOptions): Promise<PersistedStore> {
    startup ??= startApp(services, options).catch((error: unknown) => {
      startup = null;
      throw error;
    });
    return startup;
  }

  return {
    services,
    start: async (options) => (await startOnce(options)).store,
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
