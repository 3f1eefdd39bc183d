import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, SpacedRow } from '@/components/ui/Stack';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface ShareListProps {
  title: string;
  items: { label: string; amount: number }[];
  formatAmount: (amount: number) => string;
}

/** Each item's amount, with a bar for its share of the total. It renders nothing if the total is 0. */
export function ShareList({ title, items, formatAmount }: ShareListProps): ReactNode {
  const { colors } = useTheme();
  const total = items.reduce((sum, { amount }) => sum + amount, 0);
  if (total === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {items.map(({ label, amount }) => (
          <Column key={label} gap="sm" accessible>
            <SpacedRow>
              <AppText>{label}</AppText>
              <AppText variant="label" isTabular>
                {formatAmount(amount)}
              </AppText>
            </SpacedRow>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
              <View
                style={[styles.bar, { width: `${(100 * amount) / total}%`, backgroundColor: colors.accent }]}
              />
            </View>
          </Column>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  bar: { height: 6, borderRadius: radius.pill },
});
