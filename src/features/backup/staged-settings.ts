import { createAction } from '@reduxjs/toolkit';
import type { Database } from '@/database/database';
import type { AppThunk } from '@/store/types';
import { selectBackupState, type BackupState } from './backup-slice';

/**
 * Settings live outside SQLite, so a restore or deletion cannot change them in its transaction. It stages
 * them in the database instead. If the app dies before they are stored, the next start applies them.
 */
export interface StagedSettings {
  /** Whether the slices that are not listed return to their defaults. */
  resetsOtherSlices: boolean;
  slices: { backup: BackupState & { appliedSettingsId: string }; [sliceName: string]: object };
}

/** Handled by the root reducer. */
export const replaceSettings = createAction<StagedSettings>('settings/replace');

/** Call it inside the transaction that replaces the records. */
export function stageSettings(database: Database, settings: StagedSettings): void {
  database.runSync('INSERT INTO stagedSettings (json) VALUES (?)', [JSON.stringify(settings)]);
}

/** Runs at start-up. The staged row is kept until a start finds its settings in the stored state. */
export function recoverStagedSettings(): AppThunk {
  return (dispatch, getState, { database }) => {
    const row = database.getFirstSync<{ json: string }>('SELECT json FROM stagedSettings', []);
    if (!row) return;
    const settings = JSON.parse(row.json) as StagedSettings;
    if (settings.slices.backup.appliedSettingsId === selectBackupState(getState()).appliedSettingsId) {
      database.execSync('DELETE FROM stagedSettings');
    } else {
      dispatch(replaceSettings(settings));
    }
  };
}
