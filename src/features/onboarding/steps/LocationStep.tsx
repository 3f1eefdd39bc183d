import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { requestLocationPermission } from '@/features/tracking/permission-requests';
import { setTrackingMode } from '@/features/tracking/tracking-commands';
import { selectTrackingMode, TRACKING_MODES } from '@/features/tracking/tracking-slice';
import { useBusyTask } from '@/hooks/use-busy-task';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RouteIllustration } from '../components/StepIllustrations';
import { StepLayout, type StepProps } from '../components/StepLayout';

const MODE_ICONS = { work: 'briefcase-outline', personal: 'person-outline', off: 'pause-outline' } as const;

export function LocationStep({ onDone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, runTask] = useBusyTask();

  // App Review allows only one neutral button before the system's prompt, where the driver can still decline.
  const hasSingleAction = useServices().operatingSystem === 'ios';
  return (
    <StepLayout
      illustration={<RouteIllustration />}
      headline={t('onboarding.location.headline')}
      message={t(hasSingleAction ? 'onboarding.location.iosMessage' : 'onboarding.location.message')}
      points={TRACKING_MODES.map((mode) => ({
        icon: MODE_ICONS[mode],
        title: t(`modes.${mode}`),
        detail: t(`onboarding.location.${mode}`),
      }))}
      actionLabel={t(hasSingleAction ? 'onboarding.continue' : 'onboarding.location.allow')}
      isBusy={isBusy}
      onAction={() =>
        runTask(() =>
          dispatch(requestLocationPermission({ canOpenSettings: !hasSingleAction })).finally(onDone),
        )
      }
      onSkip={hasSingleAction ? undefined : onDone}
    >
      <SegmentedField
        label={t('onboarding.location.startIn')}
        hint={t('onboarding.location.startInHint')}
        options={TRACKING_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={useAppSelector(selectTrackingMode)}
        onChange={(mode) => dispatch(setTrackingMode(mode))}
      />
    </StepLayout>
  );
}
