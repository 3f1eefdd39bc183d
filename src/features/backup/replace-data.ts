import { selectHasReaderConsent } from '@/features/offers/offer-settings-slice';
import { stopAllTracking, resumeTracking } from '@/features/tracking/tracking-commands';
import { ensureDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import { i18n } from '@/i18n/i18n';
import { chooseLanguage } from '@/i18n/languages';
import { preferencesSchema } from '@/store/preferences-slice';
import { RECORD_TAGS, recordsApi } from '@/store/records-api';
import type { AppThunk } from '@/store/types';
import { getLocalDate } from '@/units/time';
import type { Backup } from './backup-format';
import { deleteAllRows, eraseDeletedRows, insertRecords } from './backup-repository';
import { backupStateSchema } from './backup-slice';
import { replaceSettings, stageSettings, type StagedSettings } from './staged-settings';

/** Runs a step whose failure must not hide whether the data was replaced. A failure is only reported. */
function runFollowUp(step: () => unknown): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { crashReporter }) => {
    try {
      await step();
    } catch (error) {
      crashReporter.capture(error);
    }
  };
}

/** Replaces every record and the settings, or nothing. `insertRows` fills the emptied tables. */
function replaceData(settings: StagedSettings, insertRows: () => void): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    try {
      await dispatch(stopAllTracking());
      database.withTransactionSync(() => {
        deleteAllRows(database);
        insertRows();
        stageSettings(database, settings);
      });
    } catch (error) {
      await dispatch(runFollowUp(() => dispatch(resumeTracking())));
      throw error;
    }
    dispatch(replaceSettings(settings));
    dispatch(recordsApi.util.invalidateTags([...RECORD_TAGS]));
  };
}

/** Rejects only if nothing was replaced. */
export function restoreBackup({ exportedAtMs, settings, records }: Backup): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, createId }) => {
    const slices = {
      ...settings,
      offerSettings: { ...settings.offerSettings, hasReaderConsent: selectHasReaderConsent(getState()) },
      backup: {
        lastExportDate: getLocalDate(exportedAtMs),
        reminderDismissalDate: null,
        appliedSettingsId: createId(),
      },
    };
    await dispatch(replaceData({ resetsOtherSlices: false, slices }, () => insertRecords(database, records)));
    // If this fails, the next return to the foreground applies the tracking settings.
    await dispatch(runFollowUp(() => dispatch(resumeTracking())));
  };
}

/** Returns the app to a fresh install. Tracking stays stopped until onboarding ends. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, offerReader, files, createId, getLanguageCodes }) => {
    const language = chooseLanguage(getLanguageCodes());
    const slices = {
      preferences: preferencesSchema.parse({ language }),
      backup: { ...backupStateSchema.parse({}), appliedSettingsId: createId() },
    };
    const vehicle = {
      id: createId(),
      name: i18n.t('vehicles.defaultName', { lng: language }),
      createdAtMs: Date.now(),
    };
    // Files go first: they can be made again, and deleting them frees storage for the steps below.
    files.deleteGeneratedFiles();
    await dispatch(
      replaceData({ resetsOtherSlices: true, slices }, () => ensureDefaultVehicle(database, vehicle)),
    );
    await dispatch(runFollowUp(() => offerReader?.resetSettings()));
    await dispatch(runFollowUp(() => eraseDeletedRows(database)));
  };
}
