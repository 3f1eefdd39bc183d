import type { Formatter } from '@/i18n/formatter';
import { computeAxisTicks } from './chart-scale';
import type { ChartPoint } from './format-period';

export const CHART_HEIGHT = 172;
export const LABEL_FONT_SIZE = 11;

const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 6;
const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 28;
/** Keeps the first and last points, and their labels, inside the chart. */
const PLOT_INSET = 14;

export interface ChartLayout {
  width: number;
  intervalCount: number;
  plot: { left: number; top: number; bottom: number };
  zeroY: number;
  gridLines: { y: number; label: string }[];
  axisLabels: { x: number; label: string }[];
  /** One for each interval that has started. */
  dots: { x: number; y: number }[];
}

export function computeChartLayout(
  points: ChartPoint[],
  width: number,
  { formatMoney }: Formatter,
): ChartLayout {
  const valuesCents = points.flatMap(({ cents }) => cents ?? []);
  const ticks = computeAxisTicks(valuesCents).map((cents) => ({ cents, label: formatMoney(cents, [0, 0]) }));
  const [minCents, maxCents] = [ticks[0]!.cents, ticks.at(-1)!.cents];
  const left = Math.max(...ticks.map(({ label }) => label.length)) * LABEL_CHARACTER_WIDTH + LABEL_GAP;

  const getX = (index: number): number =>
    left + PLOT_INSET + (index / (points.length - 1)) * (width - left - 2 * PLOT_INSET);
  const getY = (cents: number): number =>
    PLOT_BOTTOM - ((cents - minCents) / (maxCents - minCents)) * (PLOT_BOTTOM - PLOT_TOP);

  return {
    width,
    intervalCount: points.length,
    plot: { left, top: PLOT_TOP, bottom: PLOT_BOTTOM },
    zeroY: getY(0),
    gridLines: ticks.map(({ cents, label }) => ({ y: getY(cents), label })),
    axisLabels: points.flatMap(({ axisLabel }, index) =>
      axisLabel ? { x: getX(index), label: axisLabel } : [],
    ),
    dots: valuesCents.map((cents, index) => ({ x: getX(index), y: getY(cents) })),
  };
}

/** Returns the index of the dot nearest to `x`. */
export function findNearestDotIndex({ dots }: ChartLayout, x: number): number {
  const distances = dots.map((dot) => Math.abs(dot.x - x));
  return distances.indexOf(Math.min(...distances));
}
