import { StyleSheet } from 'react-native';

import { THEMES } from '../theme/themes';
import { useTheme } from './useTheme';

/** Builds `getStyles(colors)` once per theme and returns a hook for the current theme's styles. */
export function createStylesHook(getStyles) {
  const stylesByTheme = {
    light: StyleSheet.create(getStyles(THEMES.light.colors)),
    dark: StyleSheet.create(getStyles(THEMES.dark.colors)),
  };

  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
