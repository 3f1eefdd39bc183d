import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useGetSetupProgressQuery } from '../dashboard-api';

export function NoDrivesNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: progress } = useGetSetupProgressQuery();
  return (
    progress?.hasDrives === false && (
      <ListCard>
        <ListRow icon="car-outline" title={t('dashboard.noDrives')} />
      </ListCard>
    )
  );
}
