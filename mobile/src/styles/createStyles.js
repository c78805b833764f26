import { StyleSheet } from 'react-native';
import { THEMES } from '../constants/themes.js';
import { useTheme } from './ThemeProvider.js';

/** Returns a hook that gives the style sheet `buildStyles(theme)` of the current theme. */
export function createStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
