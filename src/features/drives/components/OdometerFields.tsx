import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Column, Columns } from '@/components/ui/Stack';
import { NumberField } from '@/components/ui/TextField';
import { formatOdometerInput } from '@/features/vehicles/vehicle-form-schemas';
import { useFormatter } from '@/hooks/use-formatter';
import type { Drive } from '../drive';
import { useCalculatedOdometer } from '../hooks/use-calculated-odometer';
import type { DriveFormControl } from '../hooks/use-drive-form';

/** Many odometers show only whole miles. */
const MAX_MISMATCH_MILES = 1;

const FIELD_NAMES = ['odoStart', 'odoEnd'] as const;

/** An empty field shows its calculated value as the placeholder. */
export function OdometerFields({ control, drive }: { control: DriveFormControl; drive: Drive }): ReactNode {
  const formatter = useFormatter();
  const { t, distanceUnit, formatDistance } = formatter;
  const calculated = useCalculatedOdometer(control, drive);
  const { odoStart, odoEnd, distanceMiles } = calculated;
  const odometerMiles = odoStart === null || odoEnd === null ? 0 : odoEnd - odoStart;
  const hasMismatch =
    distanceMiles !== null &&
    odometerMiles > 0 &&
    Math.abs(odometerMiles - distanceMiles) > MAX_MISMATCH_MILES;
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
      {hasMismatch && (
        <Notice
          icon="speedometer-outline"
          tone="warning"
          message={t('drives.form.odometerMismatch', {
            difference: formatDistance(odometerMiles),
            distance: formatDistance(distanceMiles),
          })}
        />
      )}
    </Column>
  );
}
