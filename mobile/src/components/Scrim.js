import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { useDismissHandler } from './OverlayProvider.js';

export const OVERLAY_ANIMATION_MS = 220;

/** The dimmed area behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Scrim({ onDismiss }) {
  const styles = useStyles();
  useDismissHandler(onDismiss);
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      exiting={FadeOut.duration(OVERLAY_ANIMATION_MS)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable accessible={false} onPress={() => onDismiss()} style={layoutStyles.fill} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({ scrim: { backgroundColor: colors.scrim } }));
