import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Stack';
import { useSave } from '@/hooks/use-save';
import type { Vehicle } from '../vehicle';
import { useSetDefaultVehicleMutation, useUpdateVehicleMutation } from '../vehicle-api';
import { CurrentOdometer } from './CurrentOdometer';
import { VehicleHeading } from './VehicleHeading';

export function VehicleSummaryCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const [setDefaultVehicle] = useSetDefaultVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const vehicleId = vehicle.id;

  return (
    <Card variant="summary">
      <VehicleHeading vehicle={vehicle} />
      <CurrentOdometer vehicleId={vehicleId} size="title" />
      <Columns gap="sm" weights={[1.5, 1]}>
        <Button
          icon="speedometer-outline"
          label={t('vehicles.reading.add')}
          onPress={() => navigation.navigate('ReadingForm', { vehicleId })}
        />
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
        />
      </Columns>
      {vehicle.isArchived && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('vehicles.restore')}
          onPress={() => save(() => updateVehicle({ id: vehicleId, isArchived: false }).unwrap())}
        />
      )}
      {!vehicle.isArchived && !vehicle.isDefault && (
        <Button
          variant="secondary"
          icon="checkmark-circle-outline"
          label={t('vehicles.makeDefault')}
          onPress={() => save(() => setDefaultVehicle(vehicleId).unwrap())}
        />
      )}
    </Card>
  );
}
