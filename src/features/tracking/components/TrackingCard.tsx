import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row, SpacedRow } from '@/components/ui/Stack';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme/metrics';
import { useTrackingDispatch } from '../hooks/use-tracking-dispatch';
import { useHasActiveDrive, useTrackingStatus } from '../hooks/use-tracking-status';
import { setTrackingMode } from '../tracking-commands';
import { selectTrackingMode, TRACKING_MODES } from '../tracking-slice';
import type { TrackingStatus } from '../tracking-status';
import { ActiveDriveRow } from './ActiveDriveRow';
import { CategoryControl } from './CategoryControl';
import { StartButton } from './DriveButtons';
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

function IdleRow({ status }: { status: Exclude<TrackingStatus, 'recording'> | 'loading' }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_APPEARANCE[status];
  return (
    <SpacedRow gap="sm" style={styles.idleRow}>
      <Row accessible style={styles.status}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.statusText}>
          <AppText variant="label">{t(`tracking.statusTitles.${status}`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`tracking.statusDetails.${status}`)}
          </AppText>
        </View>
      </Row>
      <StartButton />
    </SpacedRow>
  );
}

/** `children` go last, so that they never move the controls. */
export function TrackingCard({ children }: { children?: ReactNode }): ReactNode {
  const status = useTrackingStatus();
  const isIdle = !useHasActiveDrive() && status !== 'recording';
  return (
    <Card tone={isIdle ? undefined : STATUS_APPEARANCE[status].tone}>
      <ModeControl />
      {isIdle ? <IdleRow status={status} /> : <ActiveDriveRow />}
      <CategoryControl />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  idleRow: { rowGap: spacing.md },
  status: { flexGrow: 1, flexShrink: 1 },
  statusText: { flex: 1 },
});
