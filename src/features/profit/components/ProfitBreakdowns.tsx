import type { ReactNode } from 'react';
import { WORK_CATEGORIES } from '@/features/drives/drive';
import { useFormatter } from '@/hooks/use-formatter';
import type { ProfitOverview } from '../profit-api';
import { ShareList } from './ShareList';

export function ProfitBreakdowns({
  overview: { platforms, totals },
}: {
  overview: ProfitOverview;
}): ReactNode {
  const { t, distanceUnit, formatDistance, formatMoney } = useFormatter();
  return (
    <>
      <ShareList
        title={t('profit.byPlatform')}
        items={platforms.map(({ platform, cents }) => ({ label: t(`platforms.${platform}`), amount: cents }))}
        formatAmount={formatMoney}
      />
      <ShareList
        title={t(`profit.workDistance.${distanceUnit}`)}
        items={WORK_CATEGORIES.map((category) => ({
          label: t(`driveCategories.${category}`),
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
