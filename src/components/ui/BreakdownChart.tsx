import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

const BAR_HEIGHT = 10;
const DOT_SIZE = 8;

export interface BreakdownPart {
  label: string;
  color: ColorName;
  amount: number;
}

export interface BreakdownChartProps {
  parts: BreakdownPart[];
  formatAmount: (amount: number) => string;
}

function LegendEntry({ part: { label, color }, amount }: { part: BreakdownPart; amount: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={styles.entry} accessible role="group" aria-label={`${label}: ${amount}`}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="strongCaption" isTabular style={styles.amount}>
        {amount}
      </AppText>
    </Row>
  );
}

/** A stacked bar and its legend. The legend's two columns become one when they do not fit side by side. */
export function BreakdownChart({ parts, formatAmount }: BreakdownChartProps): ReactNode {
  const { colors } = useTheme();
  const totalAmount = parts.reduce((sum, { amount }) => sum + amount, 0);
  const rowCount = Math.ceil(parts.length / 2);
  const columns = [parts.slice(0, rowCount), parts.slice(rowCount)].filter((column) => column.length > 0);

  return (
    <Column>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ amount }) => amount > 0)
          .map(({ label, color, amount }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: (amount / totalAmount) * 100, backgroundColor: colors[color] },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {columns.map((column, index) => (
          <Column key={index} gap="sm" style={styles.legendColumn}>
            {column.map((part) => (
              <LegendEntry key={part.label} part={part} amount={formatAmount(part.amount)} />
            ))}
          </Column>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: BAR_HEIGHT / 2, height: BAR_HEIGHT, borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  legendColumn: { flexGrow: 1, maxWidth: '100%' },
  entry: { gap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  amount: { marginStart: 'auto', flexShrink: 0 },
});
