import { useEffect } from 'react';
import { useWatch, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

/**
 * Validates `targetName` again when `sourceName` changes, because React Hook Form updates only the edited
 * field's error. An empty target gets no new error before the driver has reached it.
 */
export function useRevalidation<Input extends FieldValues, Output>(
  { control, getFieldState, getValues, trigger }: UseFormReturn<Input, unknown, Output>,
  { sourceName, targetName }: Record<'sourceName' | 'targetName', FieldPath<Input>>,
): void {
  const sourceValue = useWatch({ control, name: sourceName });
  useEffect(() => {
    const canBecomeInvalid = getFieldState(sourceName).isDirty && getValues(targetName) !== '';
    if (canBecomeInvalid || getFieldState(targetName).invalid) void trigger(targetName);
  }, [sourceValue, sourceName, targetName, getFieldState, getValues, trigger]);
}
