import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import type { OfferReader } from '@/services/offer-reader';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';
import { PlatformSwitches } from '../components/PlatformSwitches';
import { ReaderActions } from '../components/ReaderActions';
import { ReaderStatusRow } from '../components/ReaderStatusRow';
import { useReaderState } from '../hooks/use-reader-state';

function ReaderStatusCard({ offerReader }: { offerReader: OfferReader }): ReactNode {
  const state = useReaderState(offerReader);
  return (
    <Card variant="summary" style={styles.card}>
      <ReaderStatusRow state={state} />
      <ReaderActions offerReader={offerReader} state={state} />
    </Card>
  );
}

export function OfferReaderScreen(): ReactNode {
  const { t } = useTranslation();
  const { offerReader } = useServices();
  return (
    <ScrollScreen>
      {offerReader && <ReaderStatusCard offerReader={offerReader} />}
      <PlatformSwitches />
      <Footnote>{t('reader.limits')}</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
});
