import { useEffect } from 'react';
import { useSnackbar } from '@/components/ui/Snackbar';
import { i18n } from '@/i18n/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectFailedWriteCount } from './storage-status-slice';

/** Tells the driver when a setting could not be stored. */
export function FailedWriteNotice(): null {
  const showSnackbar = useSnackbar();
  const failedWriteCount = useAppSelector(selectFailedWriteCount);

  useEffect(() => {
    if (failedWriteCount > 0) showSnackbar({ message: i18n.t('errors.saveFailed') });
  }, [failedWriteCount, showSnackbar]);

  return null;
}
