import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/theme/ThemeProvider';

/** The root view. It matches the system bars and window to the theme, and ends the splash screen. */
export function AppSurface({ children }: { children: ReactNode }): ReactNode {
  const { isDark, colors } = useTheme();

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <GestureHandlerRootView style={[styles.surface, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
