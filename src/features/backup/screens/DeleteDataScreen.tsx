import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui/Button';
import { Explainer } from '@/components/ui/Explainer';
import { ScrollScreen } from '@/components/ui/Screen';
import { useBusyTask } from '@/hooks/use-busy-task';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useAppDispatch } from '@/store/hooks';
import { ExportButton } from '../components/ExportButton';
import { deleteAllData } from '../replace-data';

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDelete = useConfirmedDelete();
  const [isBusy, runTask] = useBusyTask();

  const deleteData = (): Promise<boolean> =>
    confirmDelete({
      title: t('backup.delete.confirmTitle'),
      message: t('backup.delete.confirmMessage'),
      deleteRecord: () => runTask(() => dispatch(deleteAllData())),
    });

  return (
    <ScrollScreen
      footer={
        <>
          <ExportButton label={t('backup.delete.exportFirst')} />
          <DeleteButton label={t('backup.delete.title')} isBusy={isBusy} onPress={deleteData} />
        </>
      }
    >
      <Explainer
        headline={t('backup.delete.headline')}
        message={t('backup.delete.message')}
        points={[
          {
            icon: 'trash-outline',
            title: t('backup.delete.recordsTitle'),
            detail: t('backup.delete.recordsDetail'),
          },
          {
            icon: 'stop-circle-outline',
            title: t('backup.delete.stopTitle'),
            detail: t('backup.delete.stopDetail'),
          },
          {
            icon: 'card-outline',
            title: t('backup.delete.subscriptionTitle'),
            detail: t('backup.delete.subscriptionDetail'),
          },
        ]}
      />
    </ScrollScreen>
  );
}
