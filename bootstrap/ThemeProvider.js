import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';
import { THEMES } from '../theme/themes';

/** The navigators paint their containers, which show during a transition, in this theme. */
function toNavigationTheme(theme) {
  const baseTheme = theme === THEMES.dark ? DarkTheme : DefaultTheme;
  const { background } = theme.colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background } };
}

export function ThemeProvider({ children }) {
  const { system } = useServices();
  const themeSetting = useAppStore((state) => state.appSettings.theme);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = themeSetting === 'system' ? systemTheme : THEMES[themeSetting];

  useEffect(() => {
    system.applyTheme(themeSetting);
  }, [system, themeSetting]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme === THEMES.dark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={toNavigationTheme(theme)}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
