import { useState } from 'react';
import { useSnackbar } from '@/components/ui/Snackbar';
import { useBusyTask } from '@/hooks/use-busy-task';
import { useFormatter } from '@/hooks/use-formatter';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { MAX_BACKUP_MEGABYTES, TABLE_NAMES, type Backup } from '../backup-format';
import { readBackupFile } from '../read-backup-file';
import { restoreBackup } from '../replace-data';

interface Restore {
  isBusy: boolean;
  errorMessage: string | null;
  startRestore: () => void;
}

function describeBackup(
  { exportedAtMs, records }: Backup,
  { t, formatDate, formatNumber }: Formatter,
): string {
  const counts = TABLE_NAMES.map(
    (name) => `${t(`backup.tables.${name}`)}: ${formatNumber(records[name].length, [0, 0])}`,
  );
  return t('backup.restore.confirmMessage', { date: formatDate(exportedAtMs), counts: counts.join('\n') });
}

/** Picks a file, validates it, shows what it holds and restores it if the driver agrees. */
export function useRestore(): Restore {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { files, dialogs } = useServices();
  const [isBusy, runTask] = useBusyTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function restorePickedFile(): Promise<void> {
    setErrorMessage(null);
    const file = await files.pickFile();
    if (!file) return;
    const result = await readBackupFile(file);
    if ('cause' in result) {
      const path = result.cause === 'damaged' ? result.path : '';
      setErrorMessage(t(`backup.problems.${result.cause}`, { path, megabytes: MAX_BACKUP_MEGABYTES }));
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('backup.restore.confirmTitle'),
      message: describeBackup(result, formatter),
      confirmLabel: t('backup.restore.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(restoreBackup(result));
    // The backup may have changed the language.
    showSnackbar({ message: i18n.t('backup.restore.done') });
  }

  return {
    isBusy,
    errorMessage,
    startRestore: () => runTask(restorePickedFile).catch(() => setErrorMessage(t('backup.restore.failed'))),
  };
}
