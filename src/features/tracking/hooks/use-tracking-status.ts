import type { Drive } from '@/features/drives/drive';
import { useAppSelector } from '@/store/hooks';
import { useGetTrackingSnapshotQuery } from '../tracking-api';
import { selectTrackingSettings } from '../tracking-slice';
import { getTrackingStatus, type TrackingStatus } from '../tracking-status';
import { usePermissions } from './use-permissions';

/** A GPS batch re-renders the caller only if it starts or ends a drive. */
export function useHasActiveDrive(): boolean {
  return useGetTrackingSnapshotQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({ hasActiveDrive: !isError && Boolean(data?.activeDrive) }),
  }).hasActiveDrive;
}

/** A GPS batch re-renders the caller only if it changes the status. */
export function useTrackingStatus(): TrackingStatus | 'loading' {
  const settings = useAppSelector(selectTrackingSettings);
  const permissions = usePermissions();
  const hasActiveDrive = useHasActiveDrive();
  const { signal, isError } = useGetTrackingSnapshotQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({ signal: data?.signal, isError }),
  });
  if (isError) return 'stopped';
  if (!permissions || !signal) return 'loading';
  return getTrackingStatus(settings, permissions.location, signal, hasActiveDrive);
}

export function useActiveDrive(): Drive | null {
  const { data, isError } = useGetTrackingSnapshotQuery();
  return isError ? null : (data?.activeDrive ?? null);
}
