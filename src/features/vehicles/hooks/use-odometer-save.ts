import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/services/services-context';
import type { LowerReading } from '../lower-reading';

type OdometerWrite = (isLowerConfirmed: boolean) => Promise<LowerReading | null>;

/** Like `useSave`, but asks before storing an odometer value that is lower than the one before it. */
export function useOdometerSave(): (write: OdometerWrite) => Promise<boolean> {
  const { t, formatDistance } = useFormatter();
  const { dialogs } = useServices();
  const save = useSave();

  function confirmLowerReading({ miles, previousMiles, isLater }: LowerReading): Promise<boolean> {
    const kind = isLater ? 'higher' : 'lower';
    return dialogs.confirm({
      title: t(`vehicles.${kind}.title`),
      message: t(`vehicles.${kind}.message`, {
        reading: formatDistance(miles),
        previous: formatDistance(previousMiles),
      }),
      confirmLabel: t('common.saveAnyway'),
      cancelLabel: t('discard.cancel'),
      isDestructive: false,
    });
  }

  return async (write) => {
    let lowerReading: LowerReading | null = null;
    const isSuccessful = await save(async () => {
      lowerReading = await write(false);
    });
    if (!lowerReading) return isSuccessful;
    return (await confirmLowerReading(lowerReading)) && save(() => write(true));
  };
}
