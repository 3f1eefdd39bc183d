import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { MoneyField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/use-formatter';
import type { OfferCriteria } from '../offer';
import type { CriteriaInput } from '../offer-form-schemas';

export function CriteriaFields({
  control,
}: {
  control: Control<CriteriaInput, unknown, Partial<OfferCriteria>>;
}): ReactNode {
  const { t, distanceUnit } = useFormatter();
  const perDistance = t(`units.${distanceUnit}.per`);
  const distanceSuffix = `/${t(`units.${distanceUnit}.symbol`)}`;
  return (
    <Card>
      <MoneyField
        control={control}
        name="minPerMileCents"
        label={t('offers.settings.minPerDistance', { perDistance })}
        suffix={distanceSuffix}
      />
      <MoneyField
        control={control}
        name="minPerHourCents"
        label={t('offers.settings.minPerHour')}
        suffix={t('units.perHour')}
      />
      <MoneyField
        control={control}
        name="carCostPerMileCents"
        label={t('offers.settings.carCost', { perDistance })}
        hint={t('offers.settings.carCostHint')}
        suffix={distanceSuffix}
      />
    </Card>
  );
}
