import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { OfferReader } from '@/services/offer-reader';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';
import { useReaderState } from '../hooks/use-reader-state';
import { ReaderStatusRow } from './ReaderStatusRow';

function ReaderLink({ offerReader }: { offerReader: OfferReader }): ReactNode {
  const navigation = useNavigation();
  return (
    <ReaderStatusRow state={useReaderState(offerReader)} onPress={() => navigation.navigate('OfferReader')} />
  );
}

export function OffersSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerReader } = useServices();
  return (
    <Card variant="summary" style={styles.card}>
      {offerReader ? (
        <ReaderLink offerReader={offerReader} />
      ) : (
        <ListRow
          icon="flash-outline"
          title={t('reader.unsupported.title')}
          details={[t('reader.unsupported.detail')]}
        />
      )}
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
