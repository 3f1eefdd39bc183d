import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { useFormatter } from '@/hooks/use-formatter';
import { useGetCurrentOdometerQuery } from '../vehicle-api';

export function CurrentOdometer({
  vehicleId,
  size,
}: {
  vehicleId: string;
  size: 'metric' | 'title';
}): ReactNode {
  const { t, formatDistance } = useFormatter();
  const query = useGetCurrentOdometerQuery(vehicleId);
  if (query.data === undefined) return <QueryStatus query={query} />;

  return (
    <View style={styles.odometer}>
      <AppText variant="caption" color="secondaryText">
        {t('vehicles.odometer')}
      </AppText>
      {query.data === null ? (
        <AppText variant="heading">{t('vehicles.noReading')}</AppText>
      ) : (
        <AppText variant={size}>{formatDistance(query.data)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  odometer: { flexShrink: 1 },
});
