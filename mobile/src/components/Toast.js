import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { COMPACT_FONT_SCALE, GUTTER, RADIUS, SPACING } from '../constants/layout.js';
import { useHasLargeText } from '../lib/useHasLargeText.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { useShowToast, useVisibleToast } from './ToastProvider.js';
import { AppText } from './ui/AppText.js';
import { Button } from './ui/Button.js';
import { IconTile } from './ui/IconTile.js';
import { TONE_ICONS } from './ui/Notice.js';
import { Touchable } from './ui/Touchable.js';

/** The current toast, if any. It takes space in its parent's layout, so it covers no control. */
export function Toast({ bottomInset = 0 }) {
  const styles = useStyles();
  const toast = useVisibleToast();
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  if (!toast) return null;

  const { text, tone = 'success', action } = toast;
  const dismissToast = () => showToast(null);

  function runAction() {
    dismissToast();
    action.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="position" automaticOffset style={{ marginBottom: bottomInset }}>
      <Animated.View entering={FadeInDown} style={[layoutStyles.row, styles.toast]}>
        <Touchable
          label={text}
          accessibilityHint="Cierra el aviso"
          onPress={dismissToast}
          style={[layoutStyles.row, styles.message]}
        >
          {!(action && hasLargeText) && <IconTile icon={TONE_ICONS[tone]} tone={tone} />}
          <AppText
            variant="control"
            color="onDark"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={layoutStyles.fill}
          >
            {text}
          </AppText>
        </Touchable>
        {action && <Button title={action.title} size="small" onPress={runAction} />}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    marginHorizontal: GUTTER,
    marginBottom: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
