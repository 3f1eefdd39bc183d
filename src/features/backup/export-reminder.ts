import dayjs from 'dayjs';
import type { DateRange } from '@/units/period';
import type { BackupState } from './backup-slice';

const MAX_UNEXPORTED_DAYS = 30;

/** True if the newest record is over 30 days newer than the last export or dismissal, or the oldest record. */
export function isExportDue(
  recordDates: DateRange,
  { lastExportDate, reminderDismissalDate }: BackupState,
): boolean {
  return [recordDates.firstDate, lastExportDate, reminderDismissalDate].every(
    (date) => date === null || dayjs(recordDates.lastDate).diff(date, 'day') > MAX_UNEXPORTED_DAYS,
  );
}
