import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** Segments share one line, and wrap if long labels or a large font need the room. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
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
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, borderWidth: 1 },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
});
