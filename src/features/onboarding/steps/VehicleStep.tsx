import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Card } from '@/components/ui/Card';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { NumberField, TextField } from '@/components/ui/TextField';
import {
  useGetCurrentOdometerQuery,
  useListVehiclesQuery,
  useSetUpFirstVehicleMutation,
} from '@/features/vehicles/vehicle-api';
import {
  createOdometerSchema,
  createVehicleNameSchema,
  formatOdometerInput,
} from '@/features/vehicles/vehicle-form-schemas';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { LANGUAGES } from '@/i18n/languages';
import { OdometerIllustration } from '../components/StepIllustrations';
import { StepLayout, type StepProps } from '../components/StepLayout';

interface VehicleStepFormProps extends StepProps {
  initialInput: { name: string; odometerMiles: string };
}

function VehicleStepForm({ initialInput, onDone }: VehicleStepFormProps): ReactNode {
  const formatter = useFormatter();
  const { t, distanceUnit } = formatter;
  const save = useSave();
  const [setUpFirstVehicle] = useSetUpFirstVehicleMutation();
  const schema = z.object({
    name: createVehicleNameSchema(formatter),
    odometerMiles: createOdometerSchema(formatter),
  });
  const { control, formState, getValues, handleSubmit, reset } = useSchemaForm(schema, initialInput);
  useDiscardGuard(formState.isDirty);

  const saveVehicle = handleSubmit(async (fields) => {
    if (!(await save(() => setUpFirstVehicle(fields).unwrap()))) return;
    // The step stays mounted under the next one.
    reset(getValues());
    onDone();
  });

  return (
    <StepLayout
      illustration={<OdometerIllustration />}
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
  const formatter = useFormatter();
  const { t } = formatter;
  const vehiclesQuery = useListVehiclesQuery();
  const vehicle = vehiclesQuery.data?.[0];
  const odometerQuery = useGetCurrentOdometerQuery(vehicle?.id ?? skipToken);
  if (!vehicle || odometerQuery.data === undefined)
    return <QueryStatus query={vehicle ? odometerQuery : vehiclesQuery} />;

  // The default vehicle was named in the device's language, which the first step may have changed.
  const hasDefaultName = LANGUAGES.some((lng) => t('vehicles.defaultName', { lng }) === vehicle.name);
  const initialInput = {
    name: hasDefaultName ? t('vehicles.defaultName') : vehicle.name,
    odometerMiles: formatOdometerInput(odometerQuery.data, formatter),
  };
  return <VehicleStepForm initialInput={initialInput} onDone={onDone} />;
}
