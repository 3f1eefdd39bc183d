import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { screenStyles, TabScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { useFocusedQueryOptions } from '@/hooks/use-focused-query-options';
import { useToday } from '@/hooks/use-now';
import { getPeriodRange, PERIOD_UNITS, type PeriodUnit } from '@/units/period';
import { ProfitBreakdowns } from '../components/ProfitBreakdowns';
import { ProfitLinks } from '../components/ProfitLinks';
import { ProfitSummaryCard } from '../components/ProfitSummaryCard';
import { useGetProfitOverviewQuery } from '../profit-api';

export function ProfitScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ unit, offset }, setSelection] = useState<{ unit: PeriodUnit; offset: number }>({
    unit: 'week',
    offset: 0,
  });
  const query = useGetProfitOverviewQuery(
    { unit, range: getPeriodRange(unit, useToday(), offset) },
    useFocusedQueryOptions(),
  );
  const overview = query.isError ? undefined : query.data;

  return (
    <TabScreen title={t('tabs.profit')}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <SegmentedControl
          label={t('profit.periodLabel')}
          options={PERIOD_UNITS.map((value) => ({ value, label: t(`profit.periods.${value}`) }))}
          value={unit}
          onChange={(value) => setSelection({ unit: value, offset: 0 })}
        />
        {overview ? (
          <>
            <ProfitSummaryCard
              overview={overview}
              onStep={(step) => setSelection({ unit, offset: Math.min(0, offset + step) })}
            />
            <Footnote>{t('profit.deductionNote')}</Footnote>
            <ProfitLinks overview={overview} />
            <ProfitBreakdowns overview={overview} />
          </>
        ) : (
          <QueryStatus query={query} />
        )}
      </ScrollView>
    </TabScreen>
  );
}
