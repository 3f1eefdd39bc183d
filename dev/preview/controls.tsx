import type { ReactNode } from 'react';

export function ControlGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface SelectControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
