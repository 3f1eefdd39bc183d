import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/SectionHeader';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/services/services-context';
import type { Vehicle } from '../vehicle';
import { usePlanVehicleRemovalQuery, useRemoveVehicleMutation } from '../vehicle-api';

/** Deletes or archives the vehicle, or says why neither is possible. */
export function RemoveVehicleButton({
  vehicle,
  onRemoved,
}: {
  vehicle: Vehicle;
  onRemoved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const save = useSave();
  const [removeVehicle] = useRemoveVehicleMutation();
  const query = usePlanVehicleRemovalQuery(vehicle);
  if (!query.data) return <QueryStatus query={query} />;
  if (query.data.action === 'none')
    return <Footnote>{t(`vehicles.remove.blocked.${query.data.reason}`)}</Footnote>;
  const { action, nextDefault } = query.data;

  async function confirmRemoval(): Promise<void> {
    const defaultNotice = nextDefault
      ? ` ${t('vehicles.remove.nextDefault', { name: nextDefault.name })}`
      : '';
    const isConfirmed = await dialogs.confirm({
      title: t(`vehicles.remove.${action}.title`, { name: vehicle.name }),
      message: t(`vehicles.remove.${action}.message`) + defaultNotice,
      confirmLabel: t(action === 'archive' ? 'vehicles.remove.archive.confirm' : 'common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed && (await save(() => removeVehicle(vehicle.id).unwrap()))) onRemoved();
  }

  return (
    <Button
      variant="destructive"
      icon={action === 'archive' ? 'archive-outline' : 'trash-outline'}
      label={t(`vehicles.remove.${action}.button`)}
      onPress={confirmRemoval}
    />
  );
}
