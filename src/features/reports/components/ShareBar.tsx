import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Language } from '@/i18n/languages';
import { useShareReport } from '../hooks/use-share-report';
import type { ReportFilter } from '../report-filter';
import type { ReportProgress } from '../share-report';

interface ShareBarProps {
  /** Null while there is nothing to report. */
  filter: ReportFilter | null;
  language: Language;
}

function formatProgress(progress: ReportProgress, t: TFunction): string {
  return progress.step === 'printing'
    ? t('reports.share.printing', { pageCount: progress.pageCount })
    : t(`reports.share.${progress.step}`);
}

/** The screen's main action. It stays below the scrolling options, and shows the progress. */
export function ShareBar({ filter, language }: ShareBarProps): ReactNode {
  const { t } = useTranslation();
  const { progress, failedFilter, startSharing } = useShareReport();
  const progressText = progress && formatProgress(progress, t);
  useAnnouncement(progressText);

  return (
    <PinnedFooter>
      {progressText && (
        <AppText variant="control" isCentered>
          {progressText}
        </AppText>
      )}
      {failedFilter && shallowEqual(failedFilter, filter) && (
        <FieldError message={t('reports.share.failed')} />
      )}
      <Button
        icon="share-outline"
        label={t('reports.share.action')}
        isBusy={progress !== null}
        isDisabled={filter === null}
        onPress={() => filter && startSharing(filter, language)}
      />
    </PinnedFooter>
  );
}
