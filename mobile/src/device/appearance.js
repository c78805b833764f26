import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  hideSplashScreen: () => SplashScreen.hide(),

  /** Makes the root view and the system's dialogs match. `preference` is `system`, `light` or `dark`. */
  applyTheme({ preference, backgroundColor }) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    return SystemUI.setBackgroundColorAsync(backgroundColor);
  },
};
