import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { RadioGroup } from './RadioGroup';

const TRACK_PADDING = 3;

/** Segments share one line, and wrap if long labels or a large font need the room. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <RadioGroup
      {...props}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }]}
      targetStyle={styles.target}
      renderOption={(label, isSelected) => (
        <View style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}>
          <AppText variant="control" color={isSelected ? 'text' : 'secondaryText'} isCentered>
            {label}
          </AppText>
        </View>
      )}
    />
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
