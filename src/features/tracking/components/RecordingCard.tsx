import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row, SpacedRow } from '@/components/ui/Stack';
import type { Drive } from '@/features/drives/drive';
import { useDriveDeductionCents } from '@/features/drives/hooks/use-drive-deduction';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { MS_PER_MINUTE } from '@/units/time';
import { useCategoryChoice } from '../hooks/use-category-choice';
import { useActiveDrive, useTrackingStatus } from '../hooks/use-tracking-status';
import type { TrackingStatus } from '../tracking-status';
import { StopButton } from './DriveButtons';
import { STATUS_APPEARANCE } from './status-appearance';

function DriveProgress({ drive }: { drive: Drive }): ReactNode {
  const { t, formatDistance, formatMoney } = useFormatter();
  const deductionCents = useDriveDeductionCents(drive);
  return (
    <View style={styles.progress}>
      <AppText variant="metric" isTabular>
        {formatDistance(drive.distanceMiles)}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {deductionCents === null
          ? t('modes.personal')
          : t('tracking.deduction', { amount: formatMoney(deductionCents) })}
      </AppText>
    </View>
  );
}

function ActiveDriveCard({ drive, status }: { drive: Drive; status: TrackingStatus }): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const categoryChoice = useCategoryChoice();
  const minutes = Math.max(0, Math.floor((useNowMs() - drive.startAtMs) / MS_PER_MINUTE));
  const { tone } = STATUS_APPEARANCE[status];

  return (
    <Card style={{ backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] }}>
      <SpacedRow style={styles.summaryRow}>
        <View accessible style={styles.summary}>
          <Row gap="xs">
            <Icon name="ellipse" color={tone} size={11} />
            <AppText variant="control" color={tone}>
              {`${t(`tracking.statusTitles.${status}`)} · ${t('units.minutes', { minutes })}`}
            </AppText>
          </Row>
          <DriveProgress drive={drive} />
        </View>
        <StopButton />
      </SpacedRow>
      {categoryChoice && <SegmentedControl {...categoryChoice} />}
    </Card>
  );
}

/** The drive that is being recorded. Renders nothing if there is none. */
export function RecordingCard(): ReactNode {
  const status = useTrackingStatus();
  const activeDrive = useActiveDrive();
  return activeDrive && status !== 'loading' ? <ActiveDriveCard drive={activeDrive} status={status} /> : null;
}

const styles = StyleSheet.create({
  summaryRow: { rowGap: spacing.md },
  summary: { flexShrink: 1 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
