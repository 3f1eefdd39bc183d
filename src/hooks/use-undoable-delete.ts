import { useTranslation } from 'react-i18next';
import { useSnackbar, type SnackbarContent } from '@/components/ui/Snackbar';
import { useSave } from './use-save';

interface UndoableDeleteOptions<Deletion> {
  recordType: 'earnings' | 'expenses';
  /** Resolves to everything that `restoreRecords` needs. */
  deleteRecord: (id: string) => Promise<Deletion>;
  restoreRecords: (deletions: Deletion[]) => Promise<unknown>;
}

/**
 * Returns a function that deletes a record, offers Undo, and resolves to whether the record was deleted.
 * Deletions made while that snackbar is visible join it, from any screen, and one Undo restores them all.
 */
export function useUndoableDelete<Deletion>({
  recordType,
  deleteRecord,
  restoreRecords,
}: UndoableDeleteOptions<Deletion>): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const save = useSave();
  const showSnackbar = useSnackbar();

  async function undoDeletions(deletions: Deletion[]): Promise<void> {
    if (await save(() => restoreRecords(deletions))) return;
    showSnackbar({
      message: t('errors.saveFailed'),
      action: { label: t('common.retry'), onPress: () => undoDeletions(deletions) },
    });
  }

  function addToBatch(deletion: Deletion, visibleContent: SnackbarContent | null): SnackbarContent {
    const batch = visibleContent?.batch;
    const deletions = batch?.key === recordType ? [...(batch.items as Deletion[]), deletion] : [deletion];
    return {
      message: t(`${recordType}.deleted`, { count: deletions.length }),
      action: { label: t('common.undo'), onPress: () => undoDeletions(deletions) },
      batch: { key: recordType, items: deletions },
    };
  }

  return (id) =>
    save(async () => {
      const deletion = await deleteRecord(id);
      showSnackbar((visibleContent) => addToBatch(deletion, visibleContent));
    });
}
