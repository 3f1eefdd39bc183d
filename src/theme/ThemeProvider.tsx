import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '@/store/preferences-slice';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const DARK_THEME: Theme = { isDark: true, colors: darkColors };
const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };

const ThemeContext = createContext(DARK_THEME);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
