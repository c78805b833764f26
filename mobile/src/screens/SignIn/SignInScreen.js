import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandPanel } from '../../components/BrandPanel.js';
import { SPACING } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { CodeForm } from './CodeForm.js';
import { PasswordForm } from './PasswordForm.js';
import { useMagicLinkListener } from './useMagicLinkListener.js';

const PANEL_RADIUS = 36;
const MIN_HEIGHT_WITH_LOGO = 760;
// Keeps the next field and the submit button above the keyboard too.
const KEYBOARD_CLEARANCE = 200;

export function SignInScreen({ hasSessionExpired }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [step, setStep] = useState({ name: 'password', email: '' });
  useMagicLinkListener(({ email, code }) => setStep({ name: 'code', email, code }));

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.content}
      >
        <BrandPanel
          hasLogo={height >= MIN_HEIGHT_WITH_LOGO && !hasLargeText}
          style={[styles.brand, { paddingTop: top + SPACING.sm }]}
        />
        <View style={[styles.panel, { paddingBottom: bottom + SPACING.md }]}>
          {step.name === 'password' ? (
            <PasswordForm
              initialEmail={step.email}
              hasSessionExpired={hasSessionExpired}
              onMagicLinkSent={(email) => setStep({ name: 'code', email })}
            />
          ) : (
            <CodeForm
              key={step.code}
              email={step.email}
              linkCode={step.code}
              onBack={() => setStep({ name: 'password', email: step.email })}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
      <StatusBarBackdrop />
    </>
  );
}

/** The keyboard scrolls the form under the status bar, whose icons are light on this screen. */
function StatusBarBackdrop() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return isKeyboardVisible && <View style={[styles.statusBarBackdrop, { height: top }]} />;
}

const useStyles = createStyles(({ colors, gradients }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  brand: { paddingBottom: PANEL_RADIUS + SPACING.lg },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: gradients.brand[0],
  },
  panel: {
    gap: SPACING.md,
    marginTop: -PANEL_RADIUS,
    padding: SPACING.xxl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.card,
  },
}));
