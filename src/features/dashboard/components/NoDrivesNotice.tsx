import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useSetupProgress } from '../hooks/use-setup-progress';

export function NoDrivesNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    useSetupProgress()?.hasDrives === false && (
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('dashboard.noDrives')}
      </AppText>
    )
  );
}
