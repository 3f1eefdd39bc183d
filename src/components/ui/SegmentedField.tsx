import type { ReactNode } from 'react';
import type { ChoiceProps } from './choice';
import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

/** A segmented control under its visible label. */
export function SegmentedField<Value>({ hint, ...props }: ChoiceProps<Value> & { hint?: string }): ReactNode {
  return (
    <Field label={props.label} hint={hint}>
      <SegmentedControl {...props} />
    </Field>
  );
}
