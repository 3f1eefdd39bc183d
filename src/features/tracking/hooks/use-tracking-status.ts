import type { Drive } from '@/features/drives/drive';
import { useAppSelector } from '@/store/hooks';
import { useGetTrackingSnapshotQuery } from '../tracking-api';
import { selectTrackingSettings } from '../tracking-slice';
import { getTrackingStatus, type TrackingStatus } from '../tracking-status';
import { usePermissions } from './use-permissions';

/** A GPS batch re-renders the caller only if it changes the status. */
export function useTrackingStatus(): TrackingStatus | 'loading' {
  const settings = useAppSelector(selectTrackingSettings);
  const permissions = usePermissions();
  const { signal, isRecording, isError } = useGetTrackingSnapshotQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({
      signal: data?.signal,
      isRecording: Boolean(data?.activeDrive),
      isError,
    }),
  });
  if (isError) return 'stopped';
  if (!permissions || !signal) return 'loading';
  return getTrackingStatus(settings, permissions.location, signal, isRecording);
}

export function useActiveDrive(): Drive | null {
  const { data, isError } = useGetTrackingSnapshotQuery();
  return isError ? null : (data?.activeDrive ?? null);
}
