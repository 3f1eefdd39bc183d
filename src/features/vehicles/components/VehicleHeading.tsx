import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { formatVehicleDescription, type Vehicle } from '../vehicle';

export function VehicleHeading({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const description = formatVehicleDescription(vehicle);
  return (
    <Row>
      <IconTile name="car-outline" tone={vehicle.isArchived ? 'neutral' : 'accent'} />
      <View style={styles.text}>
        <View style={styles.name}>
          <AppText variant="heading">{vehicle.name}</AppText>
          {vehicle.isDefault && <Badge label={t('vehicles.default')} tone="success" />}
          {vehicle.isArchived && <Badge label={t('vehicles.archived')} tone="neutral" />}
        </View>
        {description !== '' && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
