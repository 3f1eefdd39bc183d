import type { Database } from '@/database/database';
import type { Drive } from '@/features/drives/drive';
import { getLastTrackPoint } from '@/features/tracking/tracking-repository';
import { selectFormatter } from '@/store/preferences-slice';
import type { AppThunk } from '@/store/types';
import { getLocalDate } from '@/units/time';
import { backupSettingsSchema, serializeBackup } from './backup-format';
import { readRecords } from './backup-repository';
import { recordExport, selectBackupState } from './backup-slice';

/** A backup has no tracker state, so a drive in progress is exported as finished, with its miles so far. */
function finishRecordingDrive(database: Database, drive: Drive, nowMs: number): Drive {
  if (drive.status !== 'recording') return drive;
  const { lat = null, lon = null } = getLastTrackPoint(database, drive.id) ?? {};
  return { ...drive, status: 'finished', endAtMs: nowMs, endLat: lat, endLon: lon };
}

/** Writes every record and setting to a JSON file and opens the share sheet. */
export function exportBackup(nowMs: number = Date.now()): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, files, sharing }) => {
    const records = readRecords(database);
    const json = serializeBackup({
      exportedAtMs: nowMs,
      settings: backupSettingsSchema.parse(getState()),
      records: {
        ...records,
        drives: records.drives.map((drive) => finishRecordingDrive(database, drive, nowMs)),
      },
    });
    const today = getLocalDate(nowMs);
    const uri = files.writeCacheFile(`Worthmile-backup-${today}.json`, json);
    const { appliedSettingsId } = selectBackupState(getState());
    await sharing.shareFile(uri, 'application/json', selectFormatter(getState()).t('backup.export.title'));
    // A restore or deletion that ended meanwhile has replaced the records that the file holds.
    if (selectBackupState(getState()).appliedSettingsId === appliedSettingsId) dispatch(recordExport(today));
  };
}
