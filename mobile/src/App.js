import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ICON_FONT_ASSETS } from './components/ui/Icon.js';
import { FONT_ASSETS } from './constants/typography.js';
import { useDeviceStateListeners } from './lib/connectivity.js';
import { ServicesContext, useServices } from './lib/services.js';
import { useRestoredServices } from './lib/useRestoredServices.js';
import { SignInScreen } from './screens/SignIn/SignInScreen.js';
import { SignedInApp } from './SignedInApp.js';
import { ThemeProvider, useTheme } from './styles/ThemeProvider.js';

/** `device` holds every native capability, so a test or the preview can pass its own. */
export function App({ device, apiUrl }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary>
            <StartupGate device={device} apiUrl={apiUrl} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
function StartupGate({ device, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const services = useRestoredServices(device, apiUrl);
  const isReady = services !== null && (areFontsLoaded || fontError !== null);
  useDeviceStateListeners(device);

  useEffect(() => {
    if (isReady) device.appearance.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <SessionGate />
      </ThemeProvider>
    </ServicesContext>
  );
}

function SessionGate() {
  const { scheme } = useTheme();
  const { session, hasSessionExpired } = useStore(useServices().sessionStore);
  return (
    <ErrorBoundary>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {session ? (
        <SignedInApp key={session.token} session={session} />
      ) : (
        <SignInScreen hasSessionExpired={hasSessionExpired} />
      )}
    </ErrorBoundary>
  );
}
