import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

/** A ring for a drive's start and a dot for its end. */
export function StopMarker({ isEnd, size }: { isEnd: boolean; size: number }): ReactNode {
  const { colors } = useTheme();
  const fill = isEnd
    ? { backgroundColor: colors.accent }
    : { borderColor: colors.secondaryText, borderWidth: size / 6 };
  return <View style={[{ width: size, height: size, borderRadius: radius.pill }, fill]} />;
}
