import { z } from 'zod';

/**
 * Makes a field that still holds `initialValue` parse as undefined, without validation. An edit can then
 * keep the stored value, which may be more precise or newer than the one that the field shows.
 */
export function skipIfUntouched<Input, Output>(
  schema: z.ZodType<Output, Input>,
  initialValue: Input,
): z.ZodType<Output | undefined, Input> {
  return z.preprocess((value: Input) => (value === initialValue ? undefined : value), schema.optional());
}

/** Removes the fields that `skipIfUntouched` skipped. */
export function omitUntouched<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}
