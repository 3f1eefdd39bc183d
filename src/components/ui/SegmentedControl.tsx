import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { useLargeText } from '@/theme/use-large-text';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isLargeText && styles.row,
        { backgroundColor: colors.inset, borderColor: colors.border },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}>
              <AppText variant="control" color={isSelected ? 'text' : 'secondaryText'} isCentered>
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
  track: { borderRadius: radius.control, borderWidth: 1 },
  row: { flexDirection: 'row' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
});
