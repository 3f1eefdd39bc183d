import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { Touchable } from '@/components/ui/Touchable';
import { CurrentOdometer } from '../components/CurrentOdometer';
import { VehicleHeading } from '../components/VehicleHeading';
import type { Vehicle } from '../vehicle';
import { useListVehiclesQuery } from '../vehicle-api';

function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}>
      <Card variant={vehicle.isDefault ? 'summary' : 'plain'}>
        <VehicleHeading vehicle={vehicle} />
        <Row style={styles.odometerRow}>
          <CurrentOdometer vehicleId={vehicle.id} size="metric" />
          <Icon name="chevron-forward" color="secondaryText" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListVehiclesQuery();
  if (!query.data) return <QueryStatus query={query} />;

  return (
    <ScrollScreen
      pinnedAction={
        <Button icon="add" label={t('vehicles.add')} onPress={() => navigation.navigate('VehicleForm')} />
      }
    >
      {query.data.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
      <Footnote>{t('vehicles.defaultHint')}</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  odometerRow: { justifyContent: 'space-between' },
});
