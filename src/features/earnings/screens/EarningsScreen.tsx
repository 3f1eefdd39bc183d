import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { getVisiblePages, GroupedList } from '@/components/ui/GroupedList';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSelectedMonth, type MonthParams } from '@/hooks/use-selected-month';
import { EarningRow } from '../components/EarningRow';
import { EarningsSummaryCard } from '../components/EarningsSummaryCard';
import { useListEarningsInfiniteQuery } from '../earning-api';
import { useEarningSections } from '../hooks/use-earning-sections';

export function EarningsScreen({ route }: { route: { params?: MonthParams } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = useSelectedMonth(route.params);
  const query = useListEarningsInfiniteQuery(month.range);
  const pages = getVisiblePages(query);
  const sections = useEarningSections(pages);

  return (
    <>
      <GroupedList
        query={query}
        sections={sections}
        renderRow={(earning) => <EarningRow earning={earning} />}
        header={<EarningsSummaryCard month={month} totals={pages[0]?.totals} />}
        emptyState={
          <StatusMessage
            icon="cash-outline"
            tone="success"
            title={t('earnings.empty.title')}
            message={t('earnings.empty.message')}
          />
        }
      />
      <PinnedFooter>
        <Button
          label={t('earnings.add')}
          icon="add"
          onPress={() => navigation.navigate('EarningForm', { visibleDate: month.range.firstDate })}
        />
      </PinnedFooter>
    </>
  );
}
