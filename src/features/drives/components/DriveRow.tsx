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
import { useLargeText } from '@/theme/use-large-text';
import type { Drive } from '../drive';
import { formatDriveStops, getDriveBadge } from '../format-drive';
import { useDriveDeductionCents } from '../hooks/use-drive-deduction';
import { BADGE_TONES, CATEGORY_APPEARANCE } from './drive-appearance';
import { StopMarker } from './StopMarker';

function StopLine({ isEnd, address }: { isEnd: boolean; address: string }): ReactNode {
  return (
    <Row style={styles.stop}>
      <StopMarker isEnd={isEnd} size={8} />
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {address}
      </AppText>
    </Row>
  );
}

function RowValue({ color, text }: { color: ColorName; text: string }): ReactNode {
  return (
    <AppText variant="caption" color={color} isTabular style={styles.value}>
      {text}
    </AppText>
  );
}

/** Each address has a value beside it. At a large font scale, the values follow both addresses. */
function DriveDetails({ drive }: { drive: Drive }): ReactNode {
  const { geocoder } = useServices();
  const { t, formatMoney } = useFormatter();
  const isLargeText = useLargeText();
  const deductionCents = useDriveDeductionCents(drive);
  const [startAddress, endAddress] = formatDriveStops(drive, t);
  const badge = getDriveBadge(drive, geocoder !== null);
  const deductionValue = deductionCents !== null && (
    <RowValue color="success" text={formatMoney(deductionCents)} />
  );
  const badgeValue = <RowValue color={BADGE_TONES[badge]} text={t(`drives.badges.${badge}`)} />;

  return (
    <>
      <SpacedRow gap="sm">
        <StopLine isEnd={false} address={startAddress} />
        {!isLargeText && deductionValue}
      </SpacedRow>
      <SpacedRow gap="sm">
        <StopLine isEnd address={endAddress} />
        <Row gap="sm" style={isLargeText && styles.stackedValues}>
          {isLargeText && deductionValue}
          {badgeValue}
        </Row>
      </SpacedRow>
    </>
  );
}

interface DriveRowProps {
  drive: Drive;
  /** The screen that a press opens. */
  screen?: 'DriveDetail' | 'DriveForm';
}

export const DriveRow = memo(function DriveRow({ drive, screen = 'DriveDetail' }: DriveRowProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatDistance, formatTime } = useFormatter();
  const { icon, tone } = CATEGORY_APPEARANCE[drive.category];
  const time = formatTime(drive.startAtMs);

  return (
    <Touchable onPress={() => navigation.navigate(screen, { driveId: drive.id })} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.lines}>
        <SpacedRow gap="sm" style={styles.title}>
          <AppText variant="label">{`${t(`drives.purposes.${drive.category}`)} · ${time}`}</AppText>
          <AppText variant="label" isTabular style={styles.value}>
            {formatDistance(drive.distanceMiles)}
          </AppText>
        </SpacedRow>
        <DriveDetails drive={drive} />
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
  stackedValues: { flexWrap: 'wrap', rowGap: 0 },
});
