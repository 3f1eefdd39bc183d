import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { Button, DeleteButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { ScrollScreen } from '@/components/ui/Screen';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { NumberField, TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/services-context';
import { useOdometerSave } from '../hooks/use-odometer-save';
import {
  useDeleteOdometerReadingMutation,
  useGetOdometerReadingQuery,
  useSaveOdometerReadingMutation,
} from '../odometer-api';
import { createBlankReading, type OdometerReading } from '../vehicle';
import { createReadingFormSchema, formatOdometerInput } from '../vehicle-form-schemas';

interface ReadingFormProps {
  vehicleId: string;
  storedReading: OdometerReading | null;
}

function ReadingForm({ vehicleId, storedReading }: ReadingFormProps): ReactNode {
  const formatter = useFormatter();
  const { t, distanceUnit } = formatter;
  const { createId } = useServices();
  const save = useOdometerSave();
  const confirmDelete = useConfirmedDelete();
  const [saveReading] = useSaveOdometerReadingMutation();
  const [deleteReading] = useDeleteOdometerReadingMutation();
  const [isNew] = useState(storedReading === null);
  const [reading] = useState(() => storedReading ?? createBlankReading(createId(), vehicleId, Date.now()));
  const initialInput = {
    miles: isNew ? '' : formatOdometerInput(reading.miles, formatter),
    recordedAtMs: reading.recordedAtMs,
    note: reading.note ?? '',
  };
  const { control, formState, handleSubmit } = useSchemaForm(
    createReadingFormSchema(formatter, initialInput),
    initialInput,
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const saveChanges = handleSubmit(async (changes) => {
    if (await save((isLowerConfirmed) => saveReading({ reading, changes, isLowerConfirmed }).unwrap()))
      leaveScreen();
  });

  async function removeReading(): Promise<void> {
    const isDeleted = await confirmDelete({
      title: t('vehicles.reading.deleteTitle'),
      message: t('vehicles.reading.deleteMessage'),
      deleteRecord: () => deleteReading(reading.id).unwrap(),
    });
    if (isDeleted) leaveScreen();
  }

  return (
    <ScrollScreen pinnedAction={<Button label={t('common.save')} onPress={saveChanges} />}>
      <Card>
        <NumberField
          control={control}
          name="miles"
          size="title"
          label={t('vehicles.odometer')}
          hint={t('vehicles.reading.hint')}
          suffix={t(`units.${distanceUnit}.symbol`)}
          autoFocus={isNew}
        />
        <DateTimeField control={control} name="recordedAtMs" label={t('vehicles.reading.date')} />
        <TextField control={control} name="note" label={t('common.note')} multiline />
      </Card>
      {!isNew && <DeleteButton label={t('vehicles.reading.delete')} onPress={removeReading} />}
    </ScrollScreen>
  );
}

export function ReadingFormScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; readingId?: string }>): ReactNode {
  const { vehicleId, readingId } = route.params;
  const query = useGetOdometerReadingQuery(readingId ?? skipToken);
  if (readingId && query.data === undefined) return <QueryStatus query={query} />;
  return <ReadingForm vehicleId={vehicleId} storedReading={query.data ?? null} />;
}
