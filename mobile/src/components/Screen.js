import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { layoutStyles } from '../styles/layoutStyles.js';
import { useTheme } from '../styles/ThemeProvider.js';

/** The backdrop of every screen. Its content starts below the status bar. */
export function Screen({ children }) {
  const { colors, gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  const glowId = useId();
  return (
    <LinearGradient colors={gradients.backdrop} style={layoutStyles.fill}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId} gradientUnits="userSpaceOnUse" cx={270} cy={-40} r={480}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={gradients.glowOpacity} />
            <Stop offset={0.45} stopColor={colors.glow} stopOpacity={gradients.glowOpacity / 3} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      </Svg>
      <View style={[layoutStyles.fill, { paddingTop: top }]}>{children}</View>
    </LinearGradient>
  );
}
