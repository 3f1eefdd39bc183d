import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

/** Pill-shaped options that wrap onto further lines. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const surface = isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { backgroundColor: colors.card, borderColor: colors.border };
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, surface]}>
              <AppText variant="caption" color={isSelected ? 'background' : 'text'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, flexShrink: 1 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
