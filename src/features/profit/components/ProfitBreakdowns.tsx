import type { ReactNode } from 'react';
import { BreakdownChart, type BreakdownChartProps } from '@/components/ui/BreakdownChart';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { WORK_CATEGORIES } from '@/features/drives/drive';
import { PLATFORM_APPEARANCE } from '@/features/earnings/components/platform-appearance';
import { useFormatter } from '@/hooks/use-formatter';
import type { ProfitOverview } from '../profit-api';

const CATEGORY_COLORS = { pickup: 'chartTeal', trip: 'chartBlue', otherBusiness: 'chartGray' } as const;

function BreakdownSection({ title, ...props }: BreakdownChartProps & { title: string }): ReactNode {
  if (!props.parts.some((part) => part.amount > 0)) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <BreakdownChart {...props} />
      </Card>
    </>
  );
}

export function ProfitBreakdowns({
  overview: { platforms, totals },
}: {
  overview: ProfitOverview;
}): ReactNode {
  const { t, distanceUnit, formatDistance, formatMoney } = useFormatter();
  return (
    <>
      <BreakdownSection
        title={t('profit.byPlatform')}
        parts={platforms.map(({ platform, cents }) => ({
          label: t(`platforms.${platform}`),
          color: PLATFORM_APPEARANCE[platform].color,
          amount: cents,
        }))}
        formatAmount={formatMoney}
      />
      <BreakdownSection
        title={t(`profit.workDistance.${distanceUnit}`)}
        parts={WORK_CATEGORIES.map((category) => ({
          label: t(`driveCategories.${category}`),
          color: CATEGORY_COLORS[category],
          amount: totals.dailyMiles.reduce(
            (sum, day) => (day.category === category ? sum + day.miles : sum),
            0,
          ),
        }))}
        formatAmount={formatDistance}
      />
    </>
  );
}
