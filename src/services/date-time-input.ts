import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** Spoken by screen readers. */
  label: string;
  valueMs: number;
  /** `valueMs`, formatted in the app's language. */
  text: string;
  language: string;
  isDark: boolean;
  /** The latest date that can be picked. */
  maxMs?: number;
  /** Receives `valueMs` with only its date or only its time replaced. */
  onChange: (valueMs: number) => void;
}

/** The system's date or time picker. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
