import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/services-context';
import { useLazyFindOverlappingDriveQuery } from '../drive-api';
import type { DriveSpan } from '../drive-repository';

/** Returns a function that resolves to false if `span` overlaps another drive and the driver goes back to edit. */
export function useOverlapConfirmation(): (span: DriveSpan) => Promise<boolean> {
  const { t, formatDistance, formatTime } = useFormatter();
  const { dialogs } = useServices();
  const [findOverlappingDrive] = useLazyFindOverlappingDriveQuery();

  return async (span) => {
    const { data: other } = await findOverlappingDrive(span);
    if (!other) return true;
    return dialogs.confirm({
      title: t('drives.form.overlapTitle'),
      message: t('drives.form.overlapMessage', {
        distance: formatDistance(other.distanceMiles),
        start: formatTime(other.startAtMs),
        end: formatTime(other.endAtMs ?? other.startAtMs),
      }),
      confirmLabel: t('common.saveAnyway'),
      cancelLabel: t('discard.cancel'),
      isDestructive: false,
    });
  };
}
