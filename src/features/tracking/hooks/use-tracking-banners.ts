import { useNavigation } from '@react-navigation/native';
import type { BannerContent } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { getLocalDate } from '@/units/time';
import { listPermissionProblems, type PermissionProblem } from '../permission-problems';
import {
  requestLocationPermission,
  requestLocationServices,
  requestNotificationPermission,
  requestPreciseLocation,
} from '../permission-requests';
import { useDismissInterruptionMutation, useGetTrackingSnapshotQuery } from '../tracking-api';
import { resumeTracking } from '../tracking-commands';
import { selectTrackingMode } from '../tracking-slice';
import { usePermissions } from './use-permissions';
import { useTrackingDispatch } from './use-tracking-dispatch';
import { useTrackingStatus } from './use-tracking-status';

type Problem = PermissionProblem | 'stopped' | 'cannotSave';

const PROBLEM_BANNERS: Record<
  Problem,
  Pick<BannerContent, 'icon' | 'tone'> & { createFix: () => AppThunk<Promise<void>> }
> = {
  stopped: { icon: 'alert-circle-outline', tone: 'danger', createFix: resumeTracking },
  cannotSave: { icon: 'alert-circle-outline', tone: 'danger', createFix: resumeTracking },
  servicesOff: { icon: 'location-outline', tone: 'danger', createFix: requestLocationServices },
  locationDenied: { icon: 'location-outline', tone: 'danger', createFix: requestLocationPermission },
  approximate: { icon: 'locate-outline', tone: 'danger', createFix: requestPreciseLocation },
  whileUsing: { icon: 'location-outline', tone: 'warning', createFix: requestLocationPermission },
  notificationsOff: {
    icon: 'notifications-off-outline',
    tone: 'accent',
    createFix: requestNotificationPermission,
  },
};

function useProblemBanners(): BannerContent[] {
  const { t } = useFormatter();
  const dispatchCommand = useTrackingDispatch();
  const mode = useAppSelector(selectTrackingMode);
  const permissions = usePermissions();
  const problems: Problem[] = permissions ? listPermissionProblems(permissions, mode) : [];
  const status = useTrackingStatus();
  if (status === 'stopped' || status === 'cannotSave') problems.unshift(status);

  return problems.map((problem) => {
    const { icon, tone, createFix } = PROBLEM_BANNERS[problem];
    return {
      key: `tracking-${problem}`,
      icon,
      tone,
      message: t(`tracking.banners.${problem}.message`),
      actionLabel: t(`tracking.banners.${problem}.action`),
      onAction: () => void dispatchCommand(createFix()),
    };
  });
}

function useInterruptionBanners(): BannerContent[] {
  const { t, formatDay, formatDistance, formatTime } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const { interruption } = useGetTrackingSnapshotQuery(undefined, {
    selectFromResult: ({ data }) => ({ interruption: data?.interruption }),
  });
  const [dismissInterruption] = useDismissInterruptionMutation();
  if (!interruption) return [];

  const { startAtMs, endAtMs, distanceMiles } = interruption;
  return [
    {
      key: 'tracking-interruption',
      icon: 'git-commit-outline',
      tone: 'warning',
      message: t('tracking.banners.interruption.message', {
        day: formatDay(getLocalDate(startAtMs), today),
        time: formatTime(startAtMs),
        distance: formatDistance(distanceMiles),
      }),
      actionLabel: t('tracking.banners.interruption.action'),
      onAction: () => navigation.navigate('DriveForm', { times: { startAtMs, endAtMs } }),
      onDismiss: () => void dismissInterruption(startAtMs),
    },
  ];
}

/** Most urgent first: whatever stops recording now, then miles that were missed, then the rest. */
export function useTrackingBanners(): BannerContent[] {
  const problemBanners = useProblemBanners();
  return [
    ...problemBanners.filter(({ tone }) => tone === 'danger'),
    ...useInterruptionBanners(),
    ...problemBanners.filter(({ tone }) => tone !== 'danger'),
  ];
}
