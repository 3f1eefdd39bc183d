import dayjs from 'dayjs';
import { createElement, type ChangeEvent, type ReactNode } from 'react';
import type { DateTimeInputProps } from '@/services/date-time-input';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's own date or time input. */
export function FakeDateTimeInput({ mode, label, valueMs, isDark, onChange }: DateTimeInputProps): ReactNode {
  const parts = { date: dayjs(valueMs).format(PATTERNS.date), time: dayjs(valueMs).format(PATTERNS.time) };
  return createElement('input', {
    type: mode,
    'aria-label': label,
    value: parts[mode],
    style: { colorScheme: isDark ? 'dark' : 'light' },
    onChange({ target: { value } }: ChangeEvent<HTMLInputElement>) {
      const typedParts = { ...parts, [mode]: value };
      if (value) onChange(dayjs(`${typedParts.date}T${typedParts.time}`).valueOf());
    },
  });
}
