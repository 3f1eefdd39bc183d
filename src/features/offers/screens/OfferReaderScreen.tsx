import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';
import { PlatformSwitches } from '../components/PlatformSwitches';
import { ReaderActions } from '../components/ReaderActions';
import { ReaderStatusRow } from '../components/ReaderStatusRow';
import { useReaderState } from '../hooks/use-reader-state';

export function OfferReaderScreen(): ReactNode {
  const { t } = useTranslation();
  const { offerReader } = useServices();
  const state = useReaderState();
  return (
    <ScrollScreen>
      <Card variant="summary" style={styles.card}>
        <ReaderStatusRow state={state} />
        {offerReader && <ReaderActions offerReader={offerReader} state={state} />}
      </Card>
      <PlatformSwitches />
      <Footnote>{t('reader.limits')}</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
});
