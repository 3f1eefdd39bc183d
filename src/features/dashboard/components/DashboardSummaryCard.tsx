import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SpacedRow } from '@/components/ui/Stack';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { ProfitAmount } from '@/features/profit/components/ProfitAmount';
import { useMileageMetrics } from '@/features/profit/hooks/use-mileage-metrics';
import { useGetPeriodTotalsQuery } from '@/features/profit/profit-api';
import type { PeriodTotals } from '@/features/profit/profit-repository';
import { useFocusedQueryOptions } from '@/hooks/use-focused-query-options';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { spacing } from '@/theme/metrics';
import { getPeriodRange } from '@/units/period';

function PeriodFigures({ totals }: { totals: PeriodTotals }): ReactNode {
  const { t, formatMoney } = useFormatter();
  const { distance, deduction } = useMileageMetrics(totals);
  return (
    <>
      <ProfitAmount cents={totals.profitCents} />
      <Divider />
      <MetricRow
        metrics={[
          { label: t('profit.earnings'), value: formatMoney(totals.earningsCents) },
          { label: t('tabs.expenses'), value: formatMoney(totals.expensesCents) },
          distance,
          deduction,
        ]}
      />
    </>
  );
}

export function DashboardSummaryCard(): ReactNode {
  const { t } = useFormatter();
  const [unit, setUnit] = useState<'day' | 'week'>('day');
  const query = useGetPeriodTotalsQuery(getPeriodRange(unit, useToday()), useFocusedQueryOptions());
  return (
    <Card variant="summary" style={styles.card}>
      <SpacedRow style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('tabs.profit')}
        </AppText>
        <View style={styles.periodControl}>
          <SegmentedControl
            label={t('profit.periodLabel')}
            options={[
              { value: 'day', label: t('dates.today') },
              { value: 'week', label: t('dashboard.thisWeek') },
            ]}
            value={unit}
            onChange={setUnit}
          />
        </View>
      </SpacedRow>
      {query.data && !query.isError ? <PeriodFigures totals={query.data} /> : <QueryStatus query={query} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { rowGap: spacing.sm },
  periodControl: { minWidth: 184 },
});
