import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';
import { useReaderState } from '../hooks/use-reader-state';
import { ReaderActions } from './ReaderActions';
import { ReaderStatusRow } from './ReaderStatusRow';

/** A driver who only checks offers by hand finds the reader's set-up steps behind the status row. */
export function OffersSummaryCard({ hasOffers }: { hasOffers: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerReader } = useServices();
  const state = useReaderState();
  const showsSetupSteps = state === 'disconnected' || (state === 'off' && !hasOffers);
  return (
    <Card variant="summary" style={styles.card}>
      <ReaderStatusRow
        state={state}
        onPress={state === 'unsupported' ? undefined : () => navigation.navigate('OfferReader')}
      />
      <Column gap="sm">
        {offerReader && showsSetupSteps && <ReaderActions offerReader={offerReader} state={state} />}
        <Button
          variant={showsSetupSteps ? 'secondary' : 'primary'}
          icon="calculator-outline"
          label={t('offers.check.title')}
          onPress={() => navigation.navigate('CheckOffer')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
});
