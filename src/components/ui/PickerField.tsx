import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FONT_FAMILY, MIN_TOUCH_SIZE, spacing, typography } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Field, getInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The system's picker. It identifies options by index, so a value can have any type. */
function SystemPicker<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(options.findIndex((option) => option.value === value))}
      onValueChange={(index) => onChange(options[Number(index)]!.value)}
      dropdownIconColor={colors.secondaryText}
      itemStyle={{ color: colors.text }}
      style={
        Platform.OS !== 'ios' && [styles.dropdown, { color: colors.text, backgroundColor: colors.inset }]
      }
    >
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}

interface PickerFieldProps<Value> extends ChoiceProps<Value> {
  hint?: string;
  /** Shown before the selected option. */
  icon?: ReactNode;
}

/** iOS's picker is a tall wheel, so it stays collapsed behind its current value. */
function CollapsibleWheel<Value>({ icon, ...props }: PickerFieldProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label ?? '';

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <Touchable
        aria-label={`${props.label}, ${selectedLabel}`}
        aria-expanded={isOpen}
        onPress={toggleWheel}
        style={getInputBoxStyle(colors, { isFocused: isOpen })}
      >
        {icon}
        <AppText style={styles.selectedLabel}>{selectedLabel}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondaryText" size={18} />
      </Touchable>
      {isOpen && <SystemPicker {...props} />}
    </>
  );
}

export function PickerField<Value>({ hint, icon, ...props }: PickerFieldProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Field label={props.label} hint={hint}>
      {Platform.OS === 'ios' ? (
        <CollapsibleWheel icon={icon} {...props} />
      ) : (
        <View style={[getInputBoxStyle(colors, {}), styles.dropdownBox]}>
          {icon}
          <SystemPicker {...props} />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dropdownBox: { paddingStart: spacing.md, paddingEnd: spacing.sm, overflow: 'hidden' },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
  },
  selectedLabel: { flex: 1 },
});
