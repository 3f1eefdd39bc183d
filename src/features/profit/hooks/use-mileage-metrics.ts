import type { Metric } from '@/components/ui/MetricRow';
import { computeDeduction } from '@/features/deduction/compute-deduction';
import { selectCustomRates } from '@/features/deduction/deduction-slice';
import { useFormatter } from '@/hooks/use-formatter';
import { MISSING_VALUE } from '@/i18n/format-record';
import { useAppSelector } from '@/store/hooks';
import { roundCents } from '@/units/money';
import type { PeriodTotals } from '../profit-repository';

export function useMileageMetrics(
  totals: PeriodTotals,
): Record<'distance' | 'deduction' | 'profitRate', Metric> {
  const { t, distanceUnit, unitsPerMile, formatMoney, formatNumber } = useFormatter();
  const { workMiles, totalCents } = computeDeduction(totals.dailyMiles, useAppSelector(selectCustomRates));
  const distance = workMiles * unitsPerMile;
  return {
    distance: { label: t(`profit.workDistance.${distanceUnit}`), value: formatNumber(distance, [1, 1]) },
    deduction: { label: t('profit.deduction'), value: formatMoney(totalCents) },
    profitRate: {
      label: t(`profit.profitRate.${distanceUnit}`),
      value: distance > 0 ? formatMoney(roundCents(totals.profitCents / distance)) : MISSING_VALUE,
    },
  };
}
