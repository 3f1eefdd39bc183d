import type { ReactNode } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Polygon, Polyline, Stop, Text } from 'react-native-svg';
import { FONT_FAMILY } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { CHART_HEIGHT, LABEL_FONT_SIZE, type ChartLayout } from '../chart-layout';

const MAX_DOT_COUNT = 12;

/** Draws `layout`. It holds no arithmetic and takes no touches. */
export function ChartDrawing({
  layout,
  selectedIndex,
}: {
  layout: ChartLayout;
  selectedIndex: number;
}): ReactNode {
  const { colors } = useTheme();
  const { width, plot, zeroY, gridLines, axisLabels, dots, intervalCount } = layout;
  const labelStyle = {
    fill: colors.secondaryText,
    fontFamily: FONT_FAMILY,
    fontSize: LABEL_FONT_SIZE,
    fontWeight: '500',
  };
  const linePoints = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  const selectedDot = dots[selectedIndex];

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id="area" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {gridLines.map(({ y, label }) => (
        <G key={label}>
          <Line
            x1={plot.left}
            x2={width}
            y1={y}
            y2={y}
            stroke={y === zeroY ? colors.switchTrack : colors.summaryBorder}
            strokeDasharray={y === zeroY ? undefined : '3 4'}
          />
          <Text {...labelStyle} x={0} y={y + LABEL_FONT_SIZE / 3}>
            {label}
          </Text>
        </G>
      ))}
      {axisLabels.map(({ x, label }) => (
        <Text key={x} {...labelStyle} x={x} y={CHART_HEIGHT - 4} textAnchor="middle">
          {label}
        </Text>
      ))}
      {dots.length > 1 && (
        <G>
          <Polygon
            points={`${dots[0]?.x},${zeroY} ${linePoints} ${dots.at(-1)?.x},${zeroY}`}
            fill="url(#area)"
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      )}
      {selectedDot && (
        <Line
          x1={selectedDot.x}
          x2={selectedDot.x}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.switchTrack}
          strokeDasharray="3 4"
        />
      )}
      {dots.map(
        (dot) =>
          (dot === selectedDot || intervalCount <= MAX_DOT_COUNT) && (
            <Circle
              key={dot.x}
              cx={dot.x}
              cy={dot.y}
              r={dot === selectedDot ? 6.5 : 4.5}
              fill={dot.y > zeroY ? colors.danger : colors.accent}
              stroke={colors.summary}
              strokeWidth={2}
            />
          ),
      )}
    </Svg>
  );
}
