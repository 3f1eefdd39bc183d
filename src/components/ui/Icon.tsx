import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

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
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={name} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
