import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';

export interface Metric {
  label: string;
  value: string;
}

/** Small figures side by side. If they do not fit on one line, they form two aligned columns, or one. */
export function MetricRow({ metrics }: { metrics: Metric[] }): ReactNode {
  // The layout is measured again only when a label or the length of a value changes.
  const content = metrics.map(({ label, value }) => label + value.length).join();
  const [wrappedContent, setWrappedContent] = useState<string | null>(null);
  const isWrapped = wrappedContent === content;

  return (
    <View key={content} style={[styles.row, isWrapped && styles.grid]}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isWrapped && styles.cell}
          onLayout={({ nativeEvent }) => nativeEvent.layout.y > 0 && setWrappedContent(content)}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: spacing.sm,
  },
  grid: { columnGap: 0 },
  cell: { minWidth: '50%', maxWidth: '100%', paddingEnd: spacing.sm },
});
