import { useImperativeHandle, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/ThemeProvider';
import { Field, getInputBoxStyle } from './Field';
import { useSnackbar } from './Snackbar';
import { Columns } from './Stack';

interface DateTimeFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** A field that holds epoch milliseconds. */
  name: FieldPathByValue<Input, number>;
  label: string;
  hint?: string;
  modes?: readonly ('date' | 'time')[];
  allowsFuture?: boolean;
}

/** A date picker and a time picker for one timestamp. Screen readers hear "LABEL: date" and "LABEL: time". */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  modes = ['date', 'time'],
  allowsFuture,
}: DateTimeFieldProps<Input, Output>): ReactNode {
  const { colors, isDark } = useTheme();
  const { t, language, formatDate, formatTime } = useFormatter();
  const { DateTimeInput } = useServices();
  const nowMs = useNowMs();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const showSnackbar = useSnackbar();
  // A refused save focuses the first invalid field. A picker takes no focus and may be off screen, so it says why.
  useImperativeHandle(ref, () => ({
    focus: () => showSnackbar({ message: `${label}: ${control.getFieldState(name).error?.message}` }),
  }));

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Columns gap="sm" weights={[1.2, 1]}>
        {modes.map((mode) => (
          <View key={mode} style={getInputBoxStyle(colors, { hasError: error !== undefined })}>
            <DateTimeInput
              mode={mode}
              label={`${label}: ${t(`dates.${mode}`)}`}
              valueMs={value}
              text={mode === 'date' ? formatDate(value) : formatTime(value)}
              language={language}
              isDark={isDark}
              maxMs={mode === 'date' && !allowsFuture ? Math.max(nowMs, value) : undefined}
              onChange={onChange}
            />
          </View>
        ))}
      </Columns>
    </Field>
  );
}
