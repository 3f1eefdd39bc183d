import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/units/time';
import { computeDeduction } from '../compute-deduction';
import { getCentsPerMile, type RatesByYear } from '../deduction-rates';
import { formatRate } from '../format-rate';

const EXAMPLE_MILES = 100;

export function CurrentRateCard({
  today,
  customRates,
}: {
  today: LocalDate;
  customRates: RatesByYear;
}): ReactNode {
  const formatter = useFormatter();
  const { t, formatMoney } = formatter;
  const example = computeDeduction(
    [{ localDate: today, category: 'trip', miles: EXAMPLE_MILES }],
    customRates,
  );
  return (
    <Card variant="summary">
      <Column gap="xs" accessible>
        <AppText variant="label" color="secondaryText">
          {t('deduction.currentRate')}
        </AppText>
        <AppText variant="display">{formatRate(getCentsPerMile(today, customRates), formatter)}</AppText>
        <AppText color="secondaryText">
          {t('deduction.example', { miles: EXAMPLE_MILES, amount: formatMoney(example.totalCents) })}
        </AppText>
      </Column>
    </Card>
  );
}
