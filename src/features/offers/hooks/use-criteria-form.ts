import type { Control } from 'react-hook-form';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { OfferCriteria } from '../offer';
import { createCriteriaFormSchema, formatCriteriaInput, type CriteriaInput } from '../offer-form-schemas';
import { selectCriteria, updateCriteria } from '../offer-settings-slice';

interface CriteriaForm {
  control: Control<CriteriaInput, unknown, Partial<OfferCriteria>>;
  isDirty: boolean;
  /** Calls `onSaved` if the input is valid. */
  saveCriteria: (onSaved: () => void) => void;
}

export function useCriteriaForm(): CriteriaForm {
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const save = useSave();
  const initialInput = formatCriteriaInput(useAppSelector(selectCriteria), formatter);
  const { control, formState, handleSubmit } = useSchemaForm(
    createCriteriaFormSchema(formatter, initialInput),
    initialInput,
  );

  const saveCriteria = (onSaved: () => void): Promise<unknown> =>
    handleSubmit(async (changes) => {
      if (await save(() => dispatch(updateCriteria(changes)))) onSaved();
    })();

  return { control, isDirty: formState.isDirty, saveCriteria };
}
