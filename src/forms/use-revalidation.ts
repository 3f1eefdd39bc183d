import { useEffect } from 'react';
import { useWatch, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

/**
 * Revalidates an invalid `targetName` when `sourceName` changes. React Hook Form updates only the edited
 * field's error, which would leave a rule on two fields showing an error that no longer applies.
 */
export function useRevalidation<Input extends FieldValues, Output>(
  { control, getFieldState, trigger }: UseFormReturn<Input, unknown, Output>,
  { sourceName, targetName }: Record<'sourceName' | 'targetName', FieldPath<Input>>,
): void {
  const sourceValue = useWatch({ control, name: sourceName });

  useEffect(() => {
    if (getFieldState(targetName).invalid) void trigger(targetName);
  }, [sourceValue, targetName, getFieldState, trigger]);
}
