import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '@/theme/ThemeProvider';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { accent, background, card, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, background, card, text, border, notification: danger },
  };
}
