import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Columns } from '@/components/ui/Stack';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { NumberField, TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/services/services-context';
import { RemoveVehicleButton } from '../components/RemoveVehicleButton';
import type { Vehicle } from '../vehicle';
import { useAddVehicleMutation, useGetVehicleQuery, useUpdateVehicleMutation } from '../vehicle-api';
import { createVehicleFormSchema, formatVehicleInput } from '../vehicle-form-schemas';

function VehicleForm({ storedVehicle }: { storedVehicle: Vehicle | null }): ReactNode {
  const formatter = useFormatter();
  const { t, distanceUnit } = formatter;
  const { createId } = useServices();
  const save = useSave();
  const [addVehicle] = useAddVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  // The form keeps its vehicle while it closes after a deletion.
  const [vehicle] = useState(storedVehicle);
  const [id] = useState(() => vehicle?.id ?? createId());
  const { control, formState, handleSubmit } = useSchemaForm(
    createVehicleFormSchema(formatter),
    formatVehicleInput(vehicle),
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const saveVehicle = handleSubmit(async ({ odometerMiles, isDefault, ...details }) => {
    const isSaved = await save(() =>
      vehicle
        ? updateVehicle({ id, ...details }).unwrap()
        : addVehicle({ id, ...details, odometerMiles, isDefault }).unwrap(),
    );
    if (isSaved) leaveScreen();
  });

  return (
    <ScrollScreen pinnedAction={<Button label={t('common.save')} onPress={saveVehicle} />}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('vehicles.form.name')}
          placeholder={t('vehicles.form.namePlaceholder')}
          autoCapitalize="words"
        />
        {!vehicle && (
          <>
            <NumberField
              control={control}
              name="odometerMiles"
              label={t('vehicles.form.odometer')}
              suffix={t(`units.${distanceUnit}.symbol`)}
            />
            <Controller
              control={control}
              name="isDefault"
              render={({ field }) => (
                <SwitchRow
                  title={t('vehicles.form.isDefault')}
                  isOn={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </>
        )}
      </Card>
      <SectionHeader title={t('vehicles.form.details')} summary={t('vehicles.form.optional')} />
      <Card>
        <Columns gap="sm">
          <TextField control={control} name="make" label={t('vehicles.form.make')} autoCapitalize="words" />
          <TextField control={control} name="model" label={t('vehicles.form.model')} autoCapitalize="words" />
        </Columns>
        <Columns gap="sm">
          <TextField control={control} name="year" label={t('vehicles.form.year')} inputMode="numeric" />
          <TextField
            control={control}
            name="plate"
            label={t('vehicles.form.plate')}
            autoCapitalize="characters"
          />
        </Columns>
      </Card>
      {vehicle && <RemoveVehicleButton vehicle={vehicle} onRemoved={leaveScreen} />}
    </ScrollScreen>
  );
}

export function VehicleFormScreen({ route }: { route: { params?: { vehicleId: string } } }): ReactNode {
  const query = useGetVehicleQuery(route.params?.vehicleId ?? skipToken);
  if (route.params && query.data === undefined) return <QueryStatus query={query} />;
  return <VehicleForm storedVehicle={query.data ?? null} />;
}
