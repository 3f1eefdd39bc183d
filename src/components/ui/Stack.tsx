import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme/metrics';
import { useLargeText } from '@/theme/use-large-text';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

/** Children side by side and centered vertically, at every font scale. */
export function Row({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View style={[styles.row, { gap: spacing[gap] }, style]} {...props} />;
}

/** Children at opposite ends of a row. They stack at a large font scale. */
export function SpacedRow({ gap = 'md', style, ...props }: StackProps): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View
      style={[!isLargeText && [styles.row, styles.spaced], { columnGap: spacing[gap] }, style]}
      {...props}
    />
  );
}

interface ColumnsProps extends Pick<StackProps, 'gap'> {
  /** Relative widths. Columns are equal by default. */
  weights?: number[];
  children: ReactNode[];
}

/** One column for each child. They stack at a large font scale. */
export function Columns({ gap = 'md', weights, children }: ColumnsProps): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View style={[!isLargeText && styles.columns, { gap: spacing[gap] }]}>
      {children.map((child, index) => (
        <View key={index} style={!isLargeText && { flex: weights?.[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spaced: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row' },
});
