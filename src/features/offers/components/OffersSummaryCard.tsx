import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/metrics';
import { useReaderState } from '../hooks/use-reader-state';
import { ReaderStatusRow } from './ReaderStatusRow';

export function OffersSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useReaderState();
  return (
    <Card variant="summary" style={styles.card}>
      <ReaderStatusRow
        state={state}
        onPress={state === 'unsupported' ? undefined : () => navigation.navigate('OfferReader')}
      />
      <Button
        icon="calculator-outline"
        label={t('offers.check.title')}
        onPress={() => navigation.navigate('CheckOffer')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
});
