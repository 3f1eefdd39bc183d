import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconTile } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row, SpacedRow } from '@/components/ui/Stack';
import type { Drive } from '@/features/drives/drive';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme/metrics';
import { useCategoryChoice } from '../hooks/use-category-choice';
import { useTrackingDispatch } from '../hooks/use-tracking-dispatch';
import { useActiveDrive, useTrackingStatus } from '../hooks/use-tracking-status';
import { setTrackingMode } from '../tracking-commands';
import { selectTrackingMode, TRACKING_MODES } from '../tracking-slice';
import type { TrackingStatus } from '../tracking-status';
import { StartButton, StopButton } from './DriveButtons';
import { STATUS_APPEARANCE } from './status-appearance';

function ModeControl(): ReactNode {
  const { t } = useTranslation();
  const dispatchCommand = useTrackingDispatch();
  return (
    <SegmentedControl
      label={t('tracking.modeLabel')}
      options={TRACKING_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
      value={useAppSelector(selectTrackingMode)}
      onChange={(mode) => void dispatchCommand(setTrackingMode(mode))}
    />
  );
}

interface StatusTextProps {
  status: TrackingStatus | 'loading';
  activeDrive: Drive | null;
}

function StatusText({ status, activeDrive }: StatusTextProps): ReactNode {
  const { t, formatDistance } = useFormatter();
  const title = t(`tracking.statusTitles.${status}`);
  if (activeDrive || status === 'recording') {
    return (
      <>
        <AppText variant="control" color={STATUS_APPEARANCE[status].tone}>
          {title}
        </AppText>
        <AppText variant="metric" isTabular>
          {formatDistance(activeDrive?.distanceMiles ?? 0)}
        </AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {t(`tracking.statusDetails.${status}`)}
      </AppText>
    </>
  );
}

function StatusRow(): ReactNode {
  const status = useTrackingStatus();
  const activeDrive = useActiveDrive();
  const { icon, tone } = STATUS_APPEARANCE[status];
  return (
    <SpacedRow gap="sm" style={styles.statusRow}>
      <Row accessible style={styles.status}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.statusText}>
          <StatusText status={status} activeDrive={activeDrive} />
        </View>
      </Row>
      {activeDrive ? <StopButton /> : <StartButton />}
    </SpacedRow>
  );
}

export function TrackingCard(): ReactNode {
  const categoryChoice = useCategoryChoice();
  return (
    <Card style={categoryChoice && styles.cardWithChips}>
      <ModeControl />
      <View style={styles.controls}>
        <StatusRow />
        {categoryChoice && <ChipGroup {...categoryChoice} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip, which supplies the rest of the padding.
  cardWithChips: { paddingBottom: spacing.sm },
  controls: { gap: spacing.xs },
  statusRow: { rowGap: spacing.md },
  status: { flexGrow: 1, flexShrink: 1 },
  statusText: { flex: 1 },
});
