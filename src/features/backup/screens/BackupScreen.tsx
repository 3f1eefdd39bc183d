import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useAppSelector } from '@/store/hooks';
import { selectBackupState } from '../backup-slice';
import { ExportButton } from '../components/ExportButton';
import { useRestore } from '../hooks/use-restore';

export function BackupScreen(): ReactNode {
  const { t, formatDay } = useFormatter();
  const today = useToday();
  const { lastExportDate } = useAppSelector(selectBackupState);
  const { isBusy, errorMessage, startRestore } = useRestore();

  return (
    <ScrollScreen>
      <Card variant="summary">
        <Column gap="xs" accessible>
          <AppText variant="caption" color="secondaryText">
            {t('backup.export.last')}
          </AppText>
          <AppText variant="title">
            {lastExportDate ? formatDay(lastExportDate, today) : t('backup.export.never')}
          </AppText>
        </Column>
        <AppText color="secondaryText">{t('backup.export.message')}</AppText>
        <ExportButton label={t('backup.export.title')} />
      </Card>
      <Footnote>{t('backup.export.contents')}</Footnote>
      <Card>
        <AppText role="heading" variant="heading">
          {t('backup.restore.title')}
        </AppText>
        <AppText color="secondaryText">{t('backup.restore.message')}</AppText>
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={t('backup.restore.pick')}
          isBusy={isBusy}
          onPress={startRestore}
        />
        {errorMessage && <FieldError message={errorMessage} />}
      </Card>
    </ScrollScreen>
  );
}
