import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, SpacedRow } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { CHART_HEIGHT, computeChartLayout, findNearestDotIndex } from '../chart-layout';
import { createChartPoints } from '../format-period';
import type { ProfitOverview } from '../profit-api';
import { ChartDrawing } from './ChartDrawing';

export function ProfitChart({
  overview: { period, series, totals },
}: {
  overview: ProfitOverview;
}): ReactNode {
  const formatter = useFormatter();
  const { t, formatMoney } = formatter;
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const hasRecords = totals.earningsCents > 0 || totals.expensesCents > 0;
  const points = createChartPoints(period.unit, series, useNowMs(), formatter).map((point) =>
    hasRecords ? point : { ...point, cents: null },
  );
  const layout = computeChartLayout(points, width, formatter);

  const valuesCents = points.flatMap(({ cents }) => cents ?? []);
  const highestIndex = valuesCents.indexOf(Math.max(...valuesCents));
  const lowestIndex = valuesCents.indexOf(Math.min(...valuesCents));
  const describePoint = (index: number): string =>
    `${points[index]?.name} · ${formatMoney(valuesCents[index] ?? 0)}`;
  const title = t(`profit.chartTitles.${period.unit}`);
  const selectedIndex = touchedIndex ?? (valuesCents.some((cents) => cents > 0) ? highestIndex : lowestIndex);
  const selectPoint = (event: GestureResponderEvent): void =>
    setTouchedIndex(findNearestDotIndex(layout, event.nativeEvent.locationX));

  return (
    <Column gap="xs">
      <SpacedRow>
        <AppText variant="caption" color="secondaryText">
          {hasRecords ? title : t('profit.noRecords')}
        </AppText>
        {hasRecords && (
          <AppText variant="control" isTabular style={styles.readout}>
            {describePoint(selectedIndex)}
          </AppText>
        )}
      </SpacedRow>
      <View
        accessible
        role="img"
        aria-label={
          hasRecords
            ? t('profit.chartSummary', {
                title,
                highest: describePoint(highestIndex),
                lowest: describePoint(lowestIndex),
              })
            : title
        }
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => hasRecords}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
      >
        <View style={styles.drawing}>
          {width > 0 && <ChartDrawing layout={layout} selectedIndex={selectedIndex} />}
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { flexShrink: 0 },
  chart: { height: CHART_HEIGHT },
  // Touch coordinates must be relative to the chart, not to a shape inside it.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
