import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface RecordFormActionsProps {
  recordType: 'earnings' | 'expenses';
  onSave: () => void;
  /** Absent for a record that is not stored yet. */
  onDelete?: () => void;
}

export function RecordFormActions({ recordType, onSave, onDelete }: RecordFormActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t(`${recordType}.form.save`)} onPress={onSave} />
      {onDelete && (
        <Button
          label={t(`${recordType}.form.delete`)}
          icon="trash-outline"
          variant="destructive"
          onPress={onDelete}
        />
      )}
    </>
  );
}
