import type { Drive } from '@/features/drives/drive';
import { useAppSelector } from '@/store/hooks';
import { useGetTrackingSnapshotQuery } from '../tracking-api';
import { selectTrackingSettings } from '../tracking-slice';
import { getTrackingStatus, type TrackingStatus } from '../tracking-status';
import { usePermissions } from './use-permissions';

export function useTrackingStatus(): { status: TrackingStatus | 'loading'; activeDrive: Drive | null } {
  const settings = useAppSelector(selectTrackingSettings);
  const permissions = usePermissions();
  const { data: snapshot, isError } = useGetTrackingSnapshotQuery();
  if (isError) return { status: 'stopped', activeDrive: null };
  if (!permissions || !snapshot) return { status: 'loading', activeDrive: null };

  const { signal, activeDrive } = snapshot;
  return {
    status: getTrackingStatus(settings, permissions.location, signal, activeDrive !== null),
    activeDrive,
  };
}
