import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SpacedRow } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { getLocalDate } from '@/units/time';
import type { Drive } from '../drive';
import { formatDriveStops } from '../format-drive';
import { StopMarker } from './StopMarker';

const MARKER_SIZE = 12;

interface TimelineStopProps {
  isEnd: boolean;
  caption: string;
  address: string;
  odometerMiles: number | null;
}

function TimelineStop({ isEnd, caption, address, odometerMiles }: TimelineStopProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatDistance } = useFormatter();
  return (
    <View accessible style={styles.stop}>
      <View style={styles.track}>
        <StopMarker isEnd={isEnd} size={MARKER_SIZE} />
        {!isEnd && <View style={[styles.line, { backgroundColor: colors.summaryBorder }]} />}
      </View>
      <View style={[styles.text, !isEnd && styles.startText]}>
        <AppText variant="label" selectable>
          {address}
        </AppText>
        <SpacedRow gap="sm" style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
          {odometerMiles !== null && (
            <AppText variant="caption" color="secondaryText" isTabular>
              {t('drives.detail.odometerAt', { reading: formatDistance(odometerMiles) })}
            </AppText>
          )}
        </SpacedRow>
      </View>
    </View>
  );
}

/** The start and end of a drive, each with its address, time and odometer value. */
export function RouteTimeline({ drive }: { drive: Drive }): ReactNode {
  const { t, formatDate, formatTime } = useFormatter();
  const [startAddress, endAddress] = formatDriveStops(drive, t);

  function formatEndTime(endAtMs: number): string {
    const isSameDate = getLocalDate(endAtMs) === getLocalDate(drive.startAtMs);
    return isSameDate
      ? formatTime(endAtMs)
      : `${formatDate(endAtMs, t('dates.weekdayPattern'))}, ${formatTime(endAtMs)}`;
  }

  return (
    <View>
      <TimelineStop
        isEnd={false}
        caption={formatTime(drive.startAtMs)}
        address={startAddress}
        odometerMiles={drive.odoStart}
      />
      <TimelineStop
        isEnd
        caption={drive.endAtMs === null ? t('dates.justNow') : formatEndTime(drive.endAtMs)}
        address={endAddress}
        odometerMiles={drive.odoEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  line: { flex: 1, width: 2, borderRadius: 1 },
  text: { flex: 1, gap: 2 },
  startText: { paddingBottom: spacing.lg },
  details: { flexWrap: 'wrap' },
});
