import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { useConfirmDiscard } from './ConfirmDialog.js';
import { HeaderTitle } from './HeaderTitle.js';
import { OVERLAY_ANIMATION_MS, Scrim } from './Scrim.js';
import { SheetScrollView } from './SheetScrollView.js';
import { Toast } from './Toast.js';
import { IconButton } from './ui/IconButton.js';

const DISMISS_DRAG_DISTANCE = 50;

const DISCARD_QUESTION = {
  title: '¿Descartar los cambios?',
  message: 'Lo que capturaste no se guardará.',
};

/**
 * The frame of a bottom sheet. `leading` sits before the title and `headerDetail` under it; `footer`
 * stays above the keyboard. With `isFullHeight`, `children` bring their own scrolling list. While
 * `isSaving`, the user cannot close the sheet, because it is where a failure would be shown.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  headerDetail,
  footer,
  isFullHeight,
  hasUnsavedChanges,
  isSaving,
  onClose,
  children,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  async function dismissSheet() {
    if (isSaving) return;
    if (!hasUnsavedChanges || (await confirmDiscard(DISCARD_QUESTION))) onClose();
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) dismissSheet();
    });
  const heightStyle = isFullHeight ? layoutStyles.fill : layoutStyles.shrink;

  return (
    <>
      <Scrim onDismiss={dismissSheet} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: top + SPACING.md }]}
      >
        <Toast />
        <Animated.View
          entering={SlideInDown.duration(OVERLAY_ANIMATION_MS)}
          exiting={SlideOutDown.duration(OVERLAY_ANIMATION_MS)}
          style={heightStyle}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            aria-modal
            onAccessibilityEscape={dismissSheet}
            style={[styles.sheet, heightStyle, { paddingBottom: bottom + SPACING.sm }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  {leading}
                  <HeaderTitle title={title} subtitle={subtitle} subtitleLineCount={2}>
                    {headerDetail}
                  </HeaderTitle>
                  <IconButton
                    icon="close"
                    label="Cerrar"
                    variant="plain"
                    onPress={dismissSheet}
                    style={styles.closeButton}
                  />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={layoutStyles.fill}>{children}</View>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.chart,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  closeButton: { alignSelf: 'flex-start' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
