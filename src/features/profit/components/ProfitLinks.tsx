import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { ProfitOverview } from '../profit-api';

export function ProfitLinks({ overview: { period, totals } }: { overview: ProfitOverview }): ReactNode {
  const { t, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const date = period.range.lastDate < today ? period.range.lastDate : today;
  return (
    <ListCard>
      <LinkRow
        icon="arrow-down"
        tone="success"
        title={{ text: t('profit.earnings'), value: formatMoney(totals.earningsCents) }}
        details={[
          totals.tipsCents > 0
            ? t('earnings.includesTips', { amount: formatMoney(totals.tipsCents) })
            : t('profit.earningsDetail'),
        ]}
        onPress={() => navigation.navigate('Earnings', { date })}
      />
      <LinkRow
        icon="arrow-up"
        tone="danger"
        title={{ text: t('tabs.expenses'), value: formatMoney(totals.expensesCents) }}
        details={[t('profit.expensesDetail')]}
        onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: { date } })}
      />
      <LinkRow
        icon="document-text-outline"
        title={t('reports.title')}
        details={[t('profit.reportDetail')]}
        onPress={() => navigation.navigate('Reports')}
      />
    </ListCard>
  );
}
