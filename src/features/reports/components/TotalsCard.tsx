import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { Column } from '@/components/ui/Stack';
import { computeDeduction } from '@/features/deduction/compute-deduction';
import { selectCustomRates } from '@/features/deduction/deduction-slice';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { getReportCategories, sumMiles } from '../daily-miles';
import { formatDateRange, formatMiles } from '../format-report';
import type { ReportFilter } from '../report-filter';
import type { ReportTotals } from '../report-repository';

/** The figures on the PDF's first page, so they are in miles whatever the display unit. */
export function TotalsCard({ filter, totals }: { filter: ReportFilter; totals: ReportTotals }): ReactNode {
  const formatter = useFormatter();
  const { t, formatMoney } = formatter;
  const { workMiles, totalCents } = computeDeduction(totals.dailyMiles, useAppSelector(selectCustomRates));
  const metrics = getReportCategories(filter).map((category) => ({
    label: t(`driveCategories.${category}`),
    value: formatMiles(sumMiles(totals.dailyMiles, [category]), formatter),
  }));
  const driveCountText = t('reports.driveCount', {
    count: totals.driveCount,
    countText: formatter.formatNumber(totals.driveCount, [0, 0]),
  });

  return (
    <Card variant="summary">
      <Column accessible gap="xs">
        <AppText variant="caption" color="secondaryText">
          {`${t('reports.deduction')} · ${formatDateRange(filter, formatter)}`}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totalCents)}
        </AppText>
        <AppText color="secondaryText">
          {`${t('reports.businessMilesValue', { miles: formatMiles(workMiles, formatter) })} · ${driveCountText}`}
        </AppText>
      </Column>
      <Divider />
      <MetricRow metrics={metrics} />
    </Card>
  );
}
