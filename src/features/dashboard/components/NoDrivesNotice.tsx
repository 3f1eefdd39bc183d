import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSetupProgress } from '../hooks/use-setup-progress';

export function NoDrivesNotice(): ReactNode {
  const { t } = useTranslation();
  const progress = useSetupProgress();
  return (
    progress?.hasDrives === false && (
      <ListCard>
        <ListRow icon="car-outline" title={t('dashboard.noDrives')} />
      </ListCard>
    )
  );
}
