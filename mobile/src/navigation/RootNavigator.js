import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { OverlayProvider } from '../components/OverlayProvider.js';
import { ToastFrame } from '../components/ToastFrame.js';
import { ToastScope } from '../components/ToastProvider.js';
import { ALERT_ROUTES } from '../screens/Alerts/routes.js';
import { CHAT_ROUTES } from '../screens/Chat/routes.js';
import { DOCUMENT_ROUTES } from '../screens/Document/routes.js';
import { PROCEDURE_ROUTES } from '../screens/Procedures/routes.js';
import { PROPERTY_ROUTES } from '../screens/Property/routes.js';
import { REPORT_ROUTES } from '../screens/Reports/routes.js';
import { SETTINGS_ROUTES } from '../screens/Settings/routes.js';
import { UPLOAD_ROUTES } from '../screens/Upload/routes.js';
import { useTheme } from '../styles/ThemeProvider.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

// Every detail screen is on the root stack, so a notification can open it before any tab mounts.
const ROUTES = {
  Tabs: TabNavigator,
  ...PROPERTY_ROUTES,
  ...DOCUMENT_ROUTES,
  ...UPLOAD_ROUTES,
  ...PROCEDURE_ROUTES,
  ...ALERT_ROUTES,
  ...REPORT_ROUTES,
  ...CHAT_ROUTES,
  ...SETTINGS_ROUTES,
};

export function RootNavigator() {
  const { scheme, gradients } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      // It shows around a toast, where it continues the bottom edge of the screen's backdrop.
      colors: { ...DefaultTheme.colors, background: gradients.backdrop.at(-1) },
    }),
    [scheme, gradients],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        >
          {Object.entries(ROUTES).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}

function ScreenLayout({ children }) {
  return (
    <ToastScope isActive={useIsFocused()}>
      <ToastFrame>{children}</ToastFrame>
    </ToastScope>
  );
}
