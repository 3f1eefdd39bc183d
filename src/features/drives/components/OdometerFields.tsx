import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Columns } from '@/components/ui/Stack';
import { NumberField } from '@/components/ui/TextField';
import { formatOdometerInput } from '@/features/vehicles/vehicle-form-schemas';
import { useFormatter } from '@/hooks/use-formatter';
import type { Drive } from '../drive';
import { useCalculatedOdometer } from '../hooks/use-calculated-odometer';
import type { DriveFormControl } from '../hooks/use-drive-form';

const FIELD_NAMES = ['odoStart', 'odoEnd'] as const;

/** An empty field shows its calculated value as the placeholder. */
export function OdometerFields({ control, drive }: { control: DriveFormControl; drive: Drive }): ReactNode {
  const formatter = useFormatter();
  const { t, distanceUnit } = formatter;
  const calculated = useCalculatedOdometer(control, drive);
  return (
    <Column gap="sm">
      <Columns gap="sm">
        {FIELD_NAMES.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            size="body"
            label={t(`drives.form.${name}`)}
            placeholder={formatOdometerInput(calculated[name], formatter)}
            suffix={t(`units.${distanceUnit}.symbol`)}
          />
        ))}
      </Columns>
      <AppText variant="caption" color="secondaryText">
        {t('drives.form.odometerHint')}
      </AppText>
    </Column>
  );
}
