import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/Icon';
import { Row, SpacedRow } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/services-context';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Drive } from '../drive';
import { formatDriveStops, getDriveBadge } from '../format-drive';
import { useDriveDeductionCents } from '../hooks/use-drive-deduction';
import { BADGE_TONES, CATEGORY_APPEARANCE } from './drive-appearance';
import { StopMarker } from './StopMarker';

interface StopLineProps {
  isEnd: boolean;
  address: string;
  value: string | null;
  valueColor: ColorName;
}

function StopLine({ isEnd, address, value, valueColor }: StopLineProps): ReactNode {
  return (
    <SpacedRow gap="sm">
      <Row style={styles.stop}>
        <StopMarker isEnd={isEnd} size={8} />
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {address}
        </AppText>
      </Row>
      {value !== null && (
        <AppText variant="caption" color={valueColor} isTabular style={styles.value}>
          {value}
        </AppText>
      )}
    </SpacedRow>
  );
}

export const DriveRow = memo(function DriveRow({ drive }: { drive: Drive }): ReactNode {
  const navigation = useNavigation();
  const { geocoder } = useServices();
  const { t, formatDistance, formatMoney, formatTime } = useFormatter();
  const deductionCents = useDriveDeductionCents(drive);
  const [startAddress, endAddress] = formatDriveStops(drive, t);
  const badge = getDriveBadge(drive, geocoder !== null);
  const { icon, tone } = CATEGORY_APPEARANCE[drive.category];
  // No-break spaces keep "6:43 PM" on one line when the title wraps.
  const time = formatTime(drive.startAtMs).replaceAll(' ', '\u00a0');

  return (
    <Touchable onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.lines}>
        <SpacedRow gap="sm" style={styles.title}>
          <AppText variant="label">{`${t(`drives.purposes.${drive.category}`)} · ${time}`}</AppText>
          <AppText variant="label" isTabular style={styles.value}>
            {formatDistance(drive.distanceMiles)}
          </AppText>
        </SpacedRow>
        <StopLine
          isEnd={false}
          address={startAddress}
          value={deductionCents === null ? null : formatMoney(deductionCents)}
          valueColor="success"
        />
        <StopLine
          isEnd
          address={endAddress}
          value={t(`drives.badges.${badge}`)}
          valueColor={BADGE_TONES[badge]}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 1 },
  title: { alignItems: 'flex-start' },
  stop: { flexShrink: 1, gap: 6 },
  value: { flexShrink: 0 },
});
