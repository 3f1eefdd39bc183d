import { useUndoableDelete } from '@/hooks/use-undoable-delete';
import { useAppDispatch } from '@/store/hooks';
import { earningApi } from '../earning-api';

const { deleteEarning, restoreEarnings } = earningApi.endpoints;

/** It dispatches rather than uses mutation hooks, because Undo outlives the row or form that deleted. */
export function useDeleteEarning(): (id: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useUndoableDelete({
    recordType: 'earnings',
    deleteRecord: (id) => dispatch(deleteEarning.initiate(id, { track: false })).unwrap(),
    restoreRecords: (deletions) => dispatch(restoreEarnings.initiate(deletions, { track: false })).unwrap(),
  });
}
