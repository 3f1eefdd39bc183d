import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useSnackbar } from '@/components/ui/Snackbar';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/services-context';
import { MIN_DRIVE_MILES } from '../drive-writer';
import { useTrackingDispatch } from '../hooks/use-tracking-dispatch';
import { startManualDrive, stopActiveDrive } from '../tracking-commands';

export function StartButton(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const dispatchCommand = useTrackingDispatch();

  async function startDrive(): Promise<void> {
    const result = await dispatchCommand(startManualDrive());
    if (result === 'started') haptics.playLightImpact();
    if (result === 'noLocation') navigation.navigate('DriveForm', { isLocationMissing: true });
  }

  return (
    <DoubleTapGuard>
      <Button icon="play" label={t('tracking.start')} onPress={startDrive} />
    </DoubleTapGuard>
  );
}

export function StopButton(): ReactNode {
  const { t, formatDistance } = useFormatter();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const dispatchCommand = useTrackingDispatch();

  async function stopDrive(): Promise<void> {
    const result = await dispatchCommand(stopActiveDrive());
    if (result === 'saved') {
      haptics.playLightImpact();
      showSnackbar({ message: t('tracking.driveSaved') });
    }
    if (result === 'dropped') {
      showSnackbar({
        message: t('tracking.driveDropped', { distance: formatDistance(MIN_DRIVE_MILES, [1, 2]) }),
      });
    }
  }

  return (
    <DoubleTapGuard>
      <Button variant="secondary" icon="stop" label={t('tracking.stop')} onPress={stopDrive} />
    </DoubleTapGuard>
  );
}
