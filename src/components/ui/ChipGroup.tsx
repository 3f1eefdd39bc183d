import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { RadioGroup } from './RadioGroup';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** Pill-shaped options that wrap onto further lines. */
export function ChipGroup<Value>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedSurface = { backgroundColor: colors.text, borderColor: colors.text };
  const idleSurface = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      targetStyle={styles.target}
      renderOption={(label, isSelected) => (
        <View style={[styles.chip, isSelected ? selectedSurface : idleSurface]}>
          <AppText variant="caption" color={isSelected ? 'background' : 'text'} isCentered>
            {label}
          </AppText>
        </View>
      )}
    />
  );
}

interface DisclosureChipProps {
  label: string;
  /** An option other than the default is selected. */
  isActive: boolean;
  isOpen: boolean;
  onPress: () => void;
}

/** A chip that shows and hides further options. */
export function DisclosureChip({ label, isActive, isOpen, onPress }: DisclosureChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isActive ? 'accent' : 'text';
  const surface = { backgroundColor: colors.card, borderColor: isActive ? colors.accent : colors.border };
  return (
    <Touchable aria-expanded={isOpen} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, surface]}>
        <AppText variant="caption" color={color} numberOfLines={1}>
          {label}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={color} size={14} />
      </Row>
    </Touchable>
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
