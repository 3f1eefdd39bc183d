import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { Column } from '@/components/ui/Stack';
import type { Language } from '@/i18n/languages';
import { useShareReport } from '../hooks/use-share-report';
import type { ReportFilter } from '../report-filter';

interface ShareBarProps {
  /** Null while there is nothing to report. */
  filter: ReportFilter | null;
  language: Language;
}

/** The screen's main action. It stays below the scrolling options, and shows the progress. */
export function ShareBar({ filter, language }: ShareBarProps): ReactNode {
  const { t } = useTranslation();
  const { progress, hasFailed, startSharing } = useShareReport();

  return (
    <PinnedFooter>
      <Column gap="sm" aria-live="polite">
        {progress && (
          <AppText variant="control" isCentered>
            {progress.step === 'printing'
              ? t('reports.share.printing', { pageCount: progress.pageCount })
              : t(`reports.share.${progress.step}`)}
          </AppText>
        )}
        {hasFailed && <FieldError message={t('reports.share.failed')} />}
        <Button
          icon="share-outline"
          label={t('reports.share.action')}
          isBusy={progress !== null}
          isDisabled={filter === null}
          onPress={() => filter && startSharing(filter, language)}
        />
      </Column>
    </PinnedFooter>
  );
}
