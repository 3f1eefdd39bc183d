import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  targetStyle: StyleProp<ViewStyle>;
  renderOption: (label: string, isSelected: boolean) => ReactNode;
}

/** The touch targets and screen reader roles of a control that shows all its options. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  targetStyle,
  renderOption,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={targetStyle}
        >
          {renderOption(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
