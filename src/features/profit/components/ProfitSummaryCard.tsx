import type { ReactNode } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { formatPeriod } from '../format-period';
import { useMileageMetrics } from '../hooks/use-mileage-metrics';
import type { ProfitOverview } from '../profit-api';
import { ProfitAmount } from './ProfitAmount';
import { ProfitChart } from './ProfitChart';

interface ProfitSummaryCardProps {
  overview: ProfitOverview;
  onStep: (step: -1 | 1) => void;
}

export function ProfitSummaryCard({ overview, onStep }: ProfitSummaryCardProps): ReactNode {
  const { period, totals } = overview;
  const today = useToday();
  const title = formatPeriod(period, today, useFormatter());
  const { distance, deduction, profitRate } = useMileageMetrics(totals);
  return (
    <Card variant="summary">
      <PeriodStepper title={title} hasNext={period.range.lastDate < today} onStep={onStep} />
      <ProfitAmount cents={totals.profitCents} />
      <ProfitChart key={title} overview={overview} />
      <Divider />
      <MetricRow metrics={[distance, deduction, profitRate]} />
    </Card>
  );
}
