import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

const TILE_SIZE = 40;
const CHART_FILL_ALPHA_HEX = '24';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: screen readers skip it, so the control around it needs a label. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  /** Replaces the tone, so that a row matches its part of a chart. */
  chartColor?: ColorName;
}

export function IconTile({ name, tone = 'accent', chartColor }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = chartColor ? colors[chartColor] + CHART_FILL_ALPHA_HEX : colors[`${tone}Fill`];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} color={chartColor ?? tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
