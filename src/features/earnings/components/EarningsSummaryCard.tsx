import type { ReactNode } from 'react';
import { MonthSummaryCard } from '@/components/ui/MonthSummaryCard';
import { useFormatter } from '@/hooks/use-formatter';
import type { SelectedMonth } from '@/hooks/use-selected-month';
import type { EarningTotals } from '../earning-repository';
import { PLATFORM_APPEARANCE } from './platform-appearance';

interface EarningsSummaryCardProps {
  month: SelectedMonth;
  totals: EarningTotals | undefined;
}

export function EarningsSummaryCard({ month, totals }: EarningsSummaryCardProps): ReactNode {
  const { t, formatMoney } = useFormatter();
  const tipsCents = totals?.platforms.reduce((sum, platform) => sum + platform.tipsCents, 0);
  return (
    <MonthSummaryCard
      month={month}
      parts={totals?.platforms.map(({ platform, totalCents }) => ({
        label: t(`platforms.${platform}`),
        color: PLATFORM_APPEARANCE[platform].color,
        amount: totalCents,
      }))}
      caption={tipsCents ? t('earnings.includesTips', { amount: formatMoney(tipsCents) }) : undefined}
    />
  );
}
