import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useOdometerSave } from '@/features/vehicles/hooks/use-odometer-save';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useRevalidation } from '@/forms/use-revalidation';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { adjustEndTime, type DriveTimes } from '../adjust-end-time';
import type { Drive } from '../drive';
import { useSaveDriveChangesMutation } from '../drive-api';
import { createDriveFormSchema, formatDriveInput, type DriveInput } from '../drive-form-schemas';
import { applyDriveChanges, type DriveChanges } from '../edit-drive';
import { useOverlapConfirmation } from './use-overlap-confirmation';

export type DriveFormControl = Control<DriveInput, unknown, DriveChanges>;

/** `drive` is the drive as it was when the form opened. */
export function useDriveForm(drive: Drive): { control: DriveFormControl; saveDrive: () => void } {
  const formatter = useFormatter();
  const save = useOdometerSave();
  const confirmOverlap = useOverlapConfirmation();
  const [saveChanges] = useSaveDriveChangesMutation();
  const form = useSchemaForm(createDriveFormSchema(formatter, drive), formatDriveInput(drive, formatter));
  const { control, formState, getValues, handleSubmit, setValue, subscribe } = form;
  useRevalidation(form, { sourceName: 'odoStart', targetName: 'odoEnd' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    let previousTimes: DriveTimes = getValues();
    return subscribe({
      name: ['startAtMs', 'endAtMs'],
      formState: { values: true },
      callback: ({ values }) => {
        const endAtMs = adjustEndTime(previousTimes, values, Date.now());
        const hasNewStart = values.startAtMs !== previousTimes.startAtMs;
        previousTimes = { startAtMs: values.startAtMs, endAtMs };
        if (hasNewStart || endAtMs !== values.endAtMs)
          setValue('endAtMs', endAtMs, { shouldDirty: true, shouldValidate: true });
      },
    });
  }, [getValues, setValue, subscribe]);

  const saveDrive = handleSubmit(async (changes) => {
    const hasNewSpan = 'startAtMs' in changes || 'endAtMs' in changes || 'vehicleId' in changes;
    if (hasNewSpan && !(await confirmOverlap(applyDriveChanges(drive, changes)))) return;
    if (await save((isLowerConfirmed) => saveChanges({ drive, changes, isLowerConfirmed }).unwrap()))
      leaveScreen();
  });

  return { control, saveDrive };
}
