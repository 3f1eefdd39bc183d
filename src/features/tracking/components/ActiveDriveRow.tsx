import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, SpacedRow } from '@/components/ui/Stack';
import type { Drive } from '@/features/drives/drive';
import { formatDuration } from '@/features/drives/format-drive';
import { useDriveDeductionCents } from '@/features/drives/hooks/use-drive-deduction';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { spacing } from '@/theme/metrics';
import { useActiveDrive, useTrackingStatus } from '../hooks/use-tracking-status';
import { StopButton } from './DriveButtons';
import { STATUS_APPEARANCE } from './status-appearance';

function DriveProgress({ drive }: { drive: Drive }): ReactNode {
  const { t, formatDistance, formatMoney } = useFormatter();
  const status = useTrackingStatus();
  const deductionCents = useDriveDeductionCents(drive);
  const duration = formatDuration(Math.max(0, useNowMs() - drive.startAtMs), t);
  const title = t(`tracking.statusTitles.${status}`);
  const { tone } = STATUS_APPEARANCE[status];
  return (
    <View accessible style={styles.progress}>
      <Row gap="xs">
        <Icon name="ellipse" color={tone} size={11} />
        <AppText variant="control" color={tone}>
          {status === 'recording' ? `${title} · ${duration}` : title}
        </AppText>
      </Row>
      <View style={styles.figures}>
        <AppText variant="title" isTabular>
          {formatDistance(drive.distanceMiles)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {deductionCents === null
            ? t('modes.personal')
            : t('tracking.deduction', { amount: formatMoney(deductionCents) })}
        </AppText>
      </View>
    </View>
  );
}

/** The live figures of the drive that is being recorded, and Stop. Each GPS batch re-renders it. */
export function ActiveDriveRow(): ReactNode {
  const drive = useActiveDrive();
  return (
    <SpacedRow gap="sm" style={styles.row}>
      {drive && <DriveProgress drive={drive} />}
      <StopButton />
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.md },
  progress: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
