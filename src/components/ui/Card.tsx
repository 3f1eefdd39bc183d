import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface CardProps extends ViewProps {
  /** `summary` is the tinted card at the top of a screen. */
  variant?: 'plain' | 'summary';
  /** Tints the whole card, to show a state at a glance. */
  tone?: Tone;
}

export function Card({ variant = 'plain', tone, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const surface =
    variant === 'summary'
      ? { backgroundColor: colors.summary, borderColor: colors.summaryBorder }
      : { backgroundColor: colors.card, borderColor: colors.border };
  const tint = tone && { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] };
  return <View style={[styles.card, surface, tint, style]} {...props} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  listCard: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
