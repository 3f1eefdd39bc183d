import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { screenStyles } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { PremiumGate } from '@/features/subscription/components/PremiumGate';
import { useFormatter } from '@/hooks/use-formatter';
import { RangeFields } from '../components/RangeFields';
import { ReportOptionsCard, type ReportOptions } from '../components/ReportOptionsCard';
import { ReportPreview } from '../components/ReportPreview';
import { ShareBar } from '../components/ShareBar';
import { useReportRange } from '../hooks/use-report-range';
import { useGetReportTotalsQuery } from '../report-api';

const INITIAL_OPTIONS: ReportOptions = { vehicleId: null, includesPersonal: false, isEnglish: false };

function ReportForm(): ReactNode {
  const { t, language, distanceUnit } = useFormatter();
  const { range, ...rangeFields } = useReportRange();
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const { isEnglish, ...driveOptions } = options;
  const filter = range && { ...range, ...driveOptions };
  const query = useGetReportTotalsQuery(filter ?? skipToken);
  const totals = query.isError ? undefined : query.data;

  return (
    <>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <RangeFields {...rangeFields} />
        {filter &&
          (totals ? <ReportPreview filter={filter} totals={totals} /> : <QueryStatus query={query} />)}
        <ReportOptionsCard options={options} onChange={setOptions} />
        {distanceUnit !== 'mi' && <Footnote>{t('reports.milesNote')}</Footnote>}
      </ScrollView>
      <ShareBar filter={totals?.driveCount ? filter : null} language={isEnglish ? 'en' : language} />
    </>
  );
}

export function ReportsScreen(): ReactNode {
  return (
    <PremiumGate>
      <ReportForm />
    </PremiumGate>
  );
}
