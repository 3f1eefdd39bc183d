import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { PinnedFooter } from './PinnedFooter';
import { ScrollScreen } from './Screen';

interface RecordFormScreenProps {
  recordType: 'earnings' | 'expenses';
  onSave: () => void;
  /** Absent for a record that is not stored yet. */
  onDelete?: () => void;
  children: ReactNode;
}

/** A form with Save at the bottom, whether it adds or edits, so that Delete never takes Save's position. */
export function RecordFormScreen({
  recordType,
  onSave,
  onDelete,
  children,
}: RecordFormScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollScreen>
        {children}
        {onDelete && (
          <Button
            label={t(`${recordType}.form.delete`)}
            icon="trash-outline"
            variant="destructive"
            onPress={onDelete}
          />
        )}
      </ScrollScreen>
      <PinnedFooter>
        <Button label={t(`${recordType}.form.save`)} onPress={onSave} />
      </PinnedFooter>
    </>
  );
}
