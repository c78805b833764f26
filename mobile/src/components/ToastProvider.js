import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { AppText } from './ui/AppText.js';
import { Button } from './ui/Button.js';
import { IconTile } from './ui/IconTile.js';
import { TONE_ICONS } from './ui/Notice.js';
import { Touchable } from './ui/Touchable.js';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastCard {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns `showToast({ text, tone?, action?: { title, onPress } })`. */
export function useShowToast() {
  return useContext(ToastContext);
}

function ToastCard({ text, tone = 'success', action, onDismiss }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[layoutStyles.row, styles.toast, { top: top + SPACING.xs }]}
    >
      <Touchable
        label={text}
        accessibilityHint="Cierra el aviso"
        onPress={onDismiss}
        style={[layoutStyles.row, styles.message]}
      >
        <IconTile icon={TONE_ICONS[tone]} tone={tone} />
        <AppText variant="control" style={layoutStyles.fill}>
          {text}
        </AppText>
      </Touchable>
      {action && <Button title={action.title} size="small" onPress={runAction} />}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
