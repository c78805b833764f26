import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App.js';
import { nativeDevice } from './src/device/index.js';

preventAutoHideAsync();

registerRootComponent(() => <App device={nativeDevice} apiUrl={process.env.EXPO_PUBLIC_API_URL} />);
