import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useBusyTask } from '@/hooks/use-busy-task';
import { useSave } from '@/hooks/use-save';
import { useAppDispatch } from '@/store/hooks';
import { exportBackup } from '../export-backup';

export function ExportButton({ label }: { label: string }): ReactNode {
  const dispatch = useAppDispatch();
  const save = useSave();
  const [isBusy, runTask] = useBusyTask();
  return (
    <Button
      icon="share-outline"
      label={label}
      isBusy={isBusy}
      onPress={() => runTask(() => save(() => dispatch(exportBackup())))}
    />
  );
}
