import { backupStateSchema } from './backup-slice';
import { isExportDue } from './export-reminder';

test.each([
  [false, 'records span 30 days', '2026-12-11', {}],
  [true, 'records span 31 days', '2026-12-10', {}],
  [
    false,
    'the last export is 30 days older than the newest record',
    '2026-01-01',
    { lastExportDate: '2026-12-11' },
  ],
  [
    true,
    'the last export is 31 days older than the newest record',
    '2026-01-01',
    { lastExportDate: '2026-12-10' },
  ],
  [false, 'the reminder was dismissed recently', '2026-01-01', { reminderDismissalDate: '2027-01-02' }],
])('returns %s when %s', (isDue, _description, firstDate, state) => {
  expect(isExportDue({ firstDate, lastDate: '2027-01-10' }, backupStateSchema.parse(state))).toBe(isDue);
});
