import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { FONT_FAMILY, typography } from '@/theme/metrics';
import type { Theme } from '@/theme/ThemeProvider';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { accent, background, card, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, background, card, text, border, notification: danger },
  };
}

export function createStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  const { fontSize, fontWeight } = typography.heading;
  return {
    headerStyle: { backgroundColor: colors.background },
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: FONT_FAMILY, fontSize, fontWeight, color: colors.text },
    headerBackButtonDisplayMode: 'minimal',
    headerBackButtonMenuEnabled: false,
  };
}
