import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/units/time';
import type { LogEntry } from '../odometer-log';

const SOURCE_APPEARANCE = {
  manual: { icon: 'speedometer-outline', tone: 'accent' },
  drive: { icon: 'navigate-outline', tone: 'neutral' },
} as const;
const LOWER_APPEARANCE = { icon: 'warning-outline', tone: 'warning' } as const;

interface LogEntryRowProps {
  vehicleId: string;
  entry: LogEntry;
  today: LocalDate;
}

export const LogEntryRow = memo(function LogEntryRow({
  vehicleId,
  entry,
  today,
}: LogEntryRowProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatDay, formatDistance, formatTime } = useFormatter();
  const isDrive = entry.source === 'drive';

  function openEntry(): void {
    if (isDrive) navigation.navigate('DriveDetail', { driveId: entry.id });
    else navigation.navigate('ReadingForm', { vehicleId, readingId: entry.id });
  }

  return (
    <ListRow
      {...(entry.isLowerThanPrevious ? LOWER_APPEARANCE : SOURCE_APPEARANCE[entry.source])}
      title={{ text: t(`vehicles.log.sources.${entry.source}`), value: formatDistance(entry.miles) }}
      details={[
        {
          text: `${formatDay(entry.localDate, today)}, ${formatTime(entry.timestampMs)}`,
          value: isDrive ? t('vehicles.log.from', { reading: formatDistance(entry.startMiles) }) : undefined,
        },
        ...(entry.note ? [entry.note] : []),
        ...(entry.isLowerThanPrevious ? [t('vehicles.log.lower')] : []),
      ]}
      onPress={openEntry}
    />
  );
});
