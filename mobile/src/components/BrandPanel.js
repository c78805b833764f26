import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useTheme } from '../styles/ThemeProvider.js';
import { Logo } from './Logo.js';
import { AppText } from './ui/AppText.js';

/** The logo and the name on navy, for the sign-in and lock screens. */
export function BrandPanel({ hasLogo = true, style, children }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.brand}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.panel, style]}
    >
      <StatusBar style="light" />
      {hasLogo && <Logo />}
      <AppText variant="display" color="onDark" maxFontSizeMultiplier={1} style={styles.name}>
        Lindero
      </AppText>
      <AppText color="onDarkSecondary" isCentered>
        Tus inmuebles, siempre en regla
      </AppText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  name: { marginTop: SPACING.md },
});
