import { useCallback } from 'react';
import { useSnackbar } from '@/components/ui/Snackbar';
import { i18n } from '@/i18n/i18n';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

type TrackingDispatch = <Result>(command: AppThunk<Promise<Result>>) => Promise<Result | null>;

/** Returns a dispatch that shows a message and resolves to null if the command fails. */
export function useTrackingDispatch(): TrackingDispatch {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return useCallback(
    (command) =>
      dispatch(command).catch(() => {
        showSnackbar({ message: i18n.t('tracking.commandFailed') });
        return null;
      }),
    [dispatch, showSnackbar],
  );
}
