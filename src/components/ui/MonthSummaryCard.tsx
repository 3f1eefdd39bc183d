import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import type { SelectedMonth } from '@/hooks/use-selected-month';
import { formatMonth, MISSING_VALUE } from '@/i18n/format-record';
import { AppText } from './AppText';
import { BreakdownChart, type BreakdownPart } from './BreakdownChart';
import { Card } from './Card';
import { PeriodStepper } from './PeriodStepper';

interface MonthSummaryCardProps {
  month: SelectedMonth;
  /** Undefined while the totals load, or if they failed to. */
  parts: BreakdownPart[] | undefined;
  caption?: string;
}

/** A month's stepper, total and breakdown. */
export function MonthSummaryCard({ month, parts, caption }: MonthSummaryCardProps): ReactNode {
  const formatter = useFormatter();
  const title = formatMonth(month.range.firstDate, formatter);
  const totalCents = parts?.reduce((sum, part) => sum + part.amount, 0);

  return (
    <Card variant="summary">
      <PeriodStepper title={title} hasNext={month.hasNext} onStep={month.stepMonth} />
      <View accessible>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {totalCents === undefined ? MISSING_VALUE : formatter.formatMoney(totalCents)}
        </AppText>
        {caption && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {parts && parts.length > 0 && <BreakdownChart parts={parts} formatAmount={formatter.formatMoney} />}
    </Card>
  );
}
