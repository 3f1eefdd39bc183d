import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { LocalDate } from '@/units/time';

export const backupStateSchema = z.object({
  lastExportDate: z.iso.date().nullable().default(null),
  reminderDismissalDate: z.iso.date().nullable().default(null),
  /** The id of the last staged settings that this state includes. */
  appliedSettingsId: z.string().nullable().default(null),
});
export type BackupState = z.infer<typeof backupStateSchema>;

export const backupSlice = createSlice({
  name: 'backup',
  initialState: backupStateSchema.parse({}),
  reducers: {
    recordExport(state, action: PayloadAction<LocalDate>) {
      state.lastExportDate = action.payload;
    },
    dismissExportReminder(state, action: PayloadAction<LocalDate>) {
      state.reminderDismissalDate = action.payload;
    },
  },
});

export const { recordExport, dismissExportReminder } = backupSlice.actions;
export const selectBackupState = backupSlice.selectSlice;
