import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';
import { useSave } from './use-save';

interface DeleteRequest {
  title: string;
  message: string;
  deleteRecord: () => unknown;
}

/** Returns a function that asks, deletes, and resolves to whether the record was deleted. */
export function useConfirmedDelete(): (request: DeleteRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const save = useSave();

  return async ({ title, message, deleteRecord }) => {
    const labels = { confirmLabel: t('common.delete'), cancelLabel: t('common.cancel') };
    return (await dialogs.confirm({ title, message, ...labels, isDestructive: true })) && save(deleteRecord);
  };
}
