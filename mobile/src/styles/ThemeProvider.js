import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../constants/themes.js';
import { useDevice, usePreference } from '../lib/services.js';

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const device = useDevice();
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;

  useEffect(() => {
    device.appearance.applyTheme({ preference, backgroundColor: theme.colors.background });
  }, [device, preference, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
