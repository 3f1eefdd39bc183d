import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { DateTimeInputProps } from '../date-time-input';

/** iOS has an inline control with its own popover. Android has only a dialog, which a button opens. */
export function DeviceDateTimeInput({
  mode,
  label,
  valueMs,
  text,
  language,
  isDark,
  maxMs,
  onChange,
}: DateTimeInputProps): ReactNode {
  const pickerProps = {
    mode,
    value: new Date(valueMs),
    maximumDate: maxMs === undefined ? undefined : new Date(maxMs),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={styles.button}
    >
      <AppText>{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
