import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { useGetVehicleQuery } from '@/features/vehicles/vehicle-api';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useServices } from '@/services/services-context';
import { spacing } from '@/theme/metrics';
import { getDriveDurationMs, type Drive } from '../drive';
import { formatDuration, getDriveBadge } from '../format-drive';
import { useDriveDeductionCents } from '../hooks/use-drive-deduction';
import { BADGE_TONES } from './drive-appearance';

export function DriveSummaryCard({ drive }: { drive: Drive }): ReactNode {
  const { t, formatDay, formatDistance, formatMoney } = useFormatter();
  const { geocoder } = useServices();
  const today = useToday();
  const vehicle = useGetVehicleQuery(drive.vehicleId).data;
  const deductionCents = useDriveDeductionCents(drive);
  const durationMs = getDriveDurationMs(drive);
  const badge = getDriveBadge(drive, geocoder !== null);

  return (
    <Card variant="summary">
      <View>
        <View style={styles.heading}>
          <AppText variant="label" color="secondaryText">
            {`${formatDay(drive.localDate, today)} · ${t(`drives.purposes.${drive.category}`)}`}
          </AppText>
          <Badge label={t(`drives.badges.${badge}`)} tone={BADGE_TONES[badge]} />
        </View>
        <AppText variant="display">{formatDistance(drive.distanceMiles)}</AppText>
      </View>
      <Divider />
      <MetricRow
        metrics={[
          { label: t('drives.detail.deduction'), value: formatMoney(deductionCents ?? 0) },
          ...(durationMs > 0
            ? [{ label: t('drives.detail.duration'), value: formatDuration(durationMs, t) }]
            : []),
          ...(vehicle ? [{ label: t('drives.vehicle'), value: vehicle.name }] : []),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
