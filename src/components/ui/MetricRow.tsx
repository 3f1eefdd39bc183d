import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';

export interface Metric {
  label: string;
  value: string;
}

/** Small figures side by side. They wrap when long values or a large font need the room. */
export function MetricRow({ metrics }: { metrics: Metric[] }): ReactNode {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  metric: { maxWidth: '100%' },
});
