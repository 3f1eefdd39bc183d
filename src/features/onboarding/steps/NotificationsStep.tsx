import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_APPEARANCE } from '@/features/drives/components/drive-appearance';
import { WORK_CATEGORIES } from '@/features/drives/drive';
import { requestNotificationPermission } from '@/features/tracking/permission-requests';
import { useBusyTask } from '@/hooks/use-busy-task';
import { useAppDispatch } from '@/store/hooks';
import { NotificationIllustration } from '../components/StepIllustrations';
import { StepLayout, type StepProps } from '../components/StepLayout';

export function NotificationsStep({ onDone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, runTask] = useBusyTask();
  return (
    <StepLayout
      illustration={<NotificationIllustration />}
      headline={t('onboarding.notifications.headline')}
      message={t('onboarding.notifications.message')}
      points={WORK_CATEGORIES.map((category) => ({
        icon: CATEGORY_APPEARANCE[category].icon,
        title: t(`driveCategories.${category}`),
        detail: t(`onboarding.notifications.${category}`),
      }))}
      actionLabel={t('onboarding.notifications.allow')}
      isBusy={isBusy}
      onAction={() => runTask(() => dispatch(requestNotificationPermission()).finally(onDone))}
      onSkip={onDone}
    />
  );
}
