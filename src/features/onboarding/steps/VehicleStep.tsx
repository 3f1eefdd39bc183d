import type { ReactNode } from 'react';
import { z } from 'zod';
import { Card } from '@/components/ui/Card';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { NumberField, TextField } from '@/components/ui/TextField';
import { useListVehiclesQuery, useSetUpFirstVehicleMutation } from '@/features/vehicles/vehicle-api';
import { createOdometerSchema, createVehicleNameSchema } from '@/features/vehicles/vehicle-form-schemas';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { LANGUAGES } from '@/i18n/languages';
import { StepLayout, type StepProps } from '../components/StepLayout';

function VehicleStepForm({ initialName, onDone }: StepProps & { initialName: string }): ReactNode {
  const formatter = useFormatter();
  const { t, distanceUnit } = formatter;
  const save = useSave();
  const [setUpFirstVehicle] = useSetUpFirstVehicleMutation();
  const schema = z.object({
    name: createVehicleNameSchema(formatter),
    odometerMiles: createOdometerSchema(formatter),
  });
  const { control, handleSubmit } = useSchemaForm(schema, { name: initialName, odometerMiles: '' });

  const saveVehicle = handleSubmit(async (fields) => {
    if (await save(() => setUpFirstVehicle(fields).unwrap())) onDone();
  });

  return (
    <StepLayout
      illustration="car-outline"
      headline={t('onboarding.vehicle.headline')}
      message={t('onboarding.vehicle.message')}
      actionLabel={t('onboarding.continue')}
      onAction={saveVehicle}
      onSkip={onDone}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('onboarding.vehicle.name')}
          autoCapitalize="words"
        />
        <NumberField
          control={control}
          name="odometerMiles"
          label={t('onboarding.vehicle.odometer')}
          suffix={t(`units.${distanceUnit}.symbol`)}
        />
      </Card>
    </StepLayout>
  );
}

export function VehicleStep({ onDone }: StepProps): ReactNode {
  const { t } = useFormatter();
  const query = useListVehiclesQuery();
  const storedName = query.data?.[0]?.name;
  if (storedName === undefined) return <QueryStatus query={query} />;
  // The default vehicle was named in the device's language, which the first step may have changed.
  const hasDefaultName = LANGUAGES.some((lng) => t('vehicles.defaultName', { lng }) === storedName);
  return (
    <VehicleStepForm initialName={hasDefaultName ? t('vehicles.defaultName') : storedName} onDone={onDone} />
  );
}
