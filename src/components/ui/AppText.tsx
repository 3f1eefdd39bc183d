import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { FONT_FAMILY, typography, type TextVariant } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

/** Display text is already large, and a longer amount would not fit on one line. */
const MAX_DISPLAY_FONT_SCALE = 1.2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a column of numbers lines up. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
