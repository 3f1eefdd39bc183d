import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, type BannerContent } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/SectionHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRateBanners } from '@/features/deduction/hooks/use-rate-banners';
import { useFormatter } from '@/hooks/use-formatter';
import { listWorkYears } from '../daily-miles';
import { formatDateRange } from '../format-report';
import type { ReportFilter } from '../report-filter';
import { MISSING_FIELDS, type ReportTotals } from '../report-repository';
import { MISSING_FIELD_ICONS } from './missing-field-icons';
import { TotalsCard } from './TotalsCard';

/** The totals, and what a tax preparer would question. */
export function ReportPreview({ filter, totals }: { filter: ReportFilter; totals: ReportTotals }): ReactNode {
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  const navigation = useNavigation();
  const rateBanners = useRateBanners(listWorkYears(totals.dailyMiles));
  const missingFieldBanners = MISSING_FIELDS.filter((field) => totals.missingCounts[field] > 0).map(
    (missingField): BannerContent => {
      const count = totals.missingCounts[missingField];
      return {
        key: missingField,
        icon: MISSING_FIELD_ICONS[missingField],
        tone: 'warning',
        message: t(`reports.missing.${missingField}.count`, {
          count,
          countText: formatNumber(count, [0, 0]),
        }),
        actionLabel: t('reports.missing.review', { count }),
        onAction: () => navigation.navigate('IncompleteDrives', { ...filter, missingField }),
      };
    },
  );

  return (
    <>
      {totals.driveCount > 0 ? (
        <TotalsCard filter={filter} totals={totals} />
      ) : (
        <Card variant="summary">
          <StatusMessage
            icon="document-text-outline"
            title={t('reports.empty.title')}
            message={t('reports.empty.message', { range: formatDateRange(filter, formatter) })}
          />
        </Card>
      )}
      {totals.hasRecordingDrive && <Footnote>{t('reports.recordingNote')}</Footnote>}
      {[...rateBanners, ...missingFieldBanners].map((content) => (
        <Banner key={content.key} content={content} />
      ))}
    </>
  );
}
