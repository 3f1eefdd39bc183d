import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useSnackbar } from '@/components/ui/Snackbar';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/services/services-context';
import type { Drive } from '../drive';
import { useGetRouteProgressQuery, useSplitDriveMutation } from '../drive-api';
import { createSplitFormSchema, type SplitInput, type SplitValues } from '../drive-form-schemas';
import { getDefaultSplitAtMs, hasMilesOnBothSides, splitDrive, type DriveSplit } from '../split-drive';

export type SplitFormControl = Control<SplitInput, unknown, SplitValues>;

interface SplitForm {
  control: SplitFormControl;
  /** Null until the input describes two valid parts. */
  parts: [first: Drive, second: Drive] | null;
  /** True if the route shows no driving before or after the chosen time. */
  hasEmptyPart: boolean;
  saveSplit: () => void;
}

export function useSplitForm(drive: Drive, hasRoute: boolean): SplitForm {
  const formatter = useFormatter();
  const { createId } = useServices();
  const save = useSave();
  const showSnackbar = useSnackbar();
  const [storeSplit] = useSplitDriveMutation();
  const [secondId] = useState(() => createId());
  const schema = createSplitFormSchema(formatter, drive, hasRoute);
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    splitAtMs: getDefaultSplitAtMs(drive),
    firstMiles: '',
    firstCategory: drive.category,
    secondCategory: drive.category,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const values = schema.safeParse(useWatch({ control })).data;
  const progressQuery = useGetRouteProgressQuery(
    { driveId: drive.id, timestampMs: useWatch({ control, name: 'splitAtMs' }) },
    { skip: !hasRoute },
  );
  const progress = progressQuery.data;
  const firstMiles = (hasRoute ? progress?.miles : values?.firstMiles) ?? null;
  const hasEmptyPart = values !== undefined && firstMiles !== null && !hasMilesOnBothSides(drive, firstMiles);
  const split: DriveSplit | null =
    values && firstMiles !== null && !hasEmptyPart && !progressQuery.isError
      ? { ...values, firstMiles, location: progress?.location ?? null, secondId }
      : null;

  const saveSplit = handleSubmit(async () => {
    if (!split || !(await save(() => storeSplit({ driveId: drive.id, split }).unwrap()))) return;
    showSnackbar({ message: formatter.t('drives.split.done') });
    leaveScreen();
  });

  return { control, parts: split && splitDrive(drive, split), hasEmptyPart, saveSplit };
}
