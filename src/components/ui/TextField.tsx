import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { FONT_FAMILY, MIN_TOUCH_SIZE, spacing, typography } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Field, getInputBoxStyle } from './Field';

interface TextFieldProps<Input extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoFocus' | 'inputMode' | 'multiline' | 'placeholder'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  label: string;
  hint?: string;
  prefix?: string;
  suffix?: string;
  size?: 'body' | 'metric' | 'title';
  /** For a field too narrow for a sentence. The form then shows the message under the whole row. */
  isErrorTextHidden?: boolean;
  /** The keyboard's action key. iOS's number pad has none, so it shows `label` in a toolbar. */
  actionKey?: { label: string; onNext?: () => void };
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  size = 'body',
  isErrorTextHidden,
  actionKey,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  // A line height misaligns the text of a single-line input on iOS.
  const { fontSize, fontWeight } = typography[size];

  return (
    <Field label={label} hint={hint} error={isErrorTextHidden ? undefined : error?.message}>
      <View style={getInputBoxStyle(colors, { isFocused, hasError: error !== undefined })}>
        {prefix && !value.includes(prefix) && (
          <AppText variant={size} color="secondaryText" aria-hidden style={styles.affix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, { fontSize, fontWeight, color: colors.text }]}
          {...(actionKey && { enterKeyHint: 'done', inputAccessoryViewButtonLabel: actionKey.label })}
          {...(actionKey?.onNext && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: actionKey.onNext,
          })}
          {...inputProps}
        />
        {suffix && (
          <AppText color="secondaryText" aria-hidden style={styles.affix}>
            {suffix}
          </AppText>
        )}
      </View>
    </Field>
  );
}

/** A text field with the decimal keypad. Its form's schema parses the text. */
export function NumberField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  return <TextField inputMode="decimal" size="metric" {...props} />;
}

/** A number field for dollars. */
export function MoneyField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const { formatMoneyInput } = useFormatter();
  return <NumberField prefix="$" placeholder={formatMoneyInput(0)} {...props} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: FONT_FAMILY,
  },
  affix: { flexShrink: 0 },
});
