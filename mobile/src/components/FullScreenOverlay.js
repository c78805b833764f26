import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { HeaderTitle } from './HeaderTitle.js';
import { useDismissHandler } from './OverlayProvider.js';
import { OVERLAY_ANIMATION_MS } from './Scrim.js';
import { ToastFrame } from './ToastFrame.js';
import { IconButton } from './ui/IconButton.js';

/** The dark frame of an overlay that shows a file or a photo. Other props go to its root view. */
export function FullScreenOverlay({
  title,
  subtitle,
  closeLabel,
  onDismiss,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useDismissHandler(onDismiss);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      onAccessibilityEscape={() => onDismiss()}
      style={[styles.overlay, { paddingTop: top }, style]}
      {...viewProps}
    >
      <StatusBar style="light" />
      <View style={[layoutStyles.row, styles.header]}>
        <IconButton icon="close" label={closeLabel} variant="dark" onPress={onDismiss} />
        <HeaderTitle title={title} subtitle={subtitle} isOnDark />
      </View>
      <ToastFrame>{children}</ToastFrame>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.viewerBackground },
  header: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
}));
