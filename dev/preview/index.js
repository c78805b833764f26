import { App } from '@lindero/mobile/src/App.js';
import { THEMES } from '@lindero/mobile/src/constants/themes.js';
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { browserDevice } from './device/index.js';

// The screenshot script starts its API on a free port, and passes the address in the query.
const apiUrl =
  new URLSearchParams(window.location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

// As on a phone, a multiline input grows with its text, and the thumb of a switch is always white.
const STYLE_SHEET = `
  textarea { field-sizing: content }
  div:has(+ input[role='switch']) { background-color: ${THEMES.light.colors.paper} !important }
`;
document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_SHEET}</style>`);

/** The phone app in a phone-sized frame, with browser stand-ins for the native adapters. */
function Preview() {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App device={browserDevice} apiUrl={apiUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEMES.light.tones.neutral.chart,
  },
  phone: { flex: 1, width: '100%', maxWidth: 430, maxHeight: 932, overflow: 'hidden' },
});

registerRootComponent(Preview);
