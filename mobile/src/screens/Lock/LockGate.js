import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandPanel } from '../../components/BrandPanel.js';
import { ErrorBoundary } from '../../components/ErrorBoundary.js';
import { OverlayProvider } from '../../components/OverlayProvider.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { useConfirmSignOut } from '../../components/useConfirmSignOut.js';
import { SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { IsBackButtonEnabledContext, useBackButton } from '../../lib/useBackButton.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useLockState } from './useLockState.js';

/**
 * Covers `children` without unmounting them, so a form or an upload survives the lock. It catches
 * their errors, because an outer ErrorBoundary would remount it and so reset the lock.
 */
export function LockGate({ children }) {
  const { isLocked, isCovered, unlockApp } = useLockState();
  const isHidden = isLocked || isCovered;
  return (
    <>
      <View aria-hidden={isHidden} collapsable={false} style={layoutStyles.fill}>
        <IsBackButtonEnabledContext value={!isHidden}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </IsBackButtonEnabledContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <BrandPanel>{isLocked && <UnlockActions onUnlock={unlockApp} />}</BrandPanel>
          </OverlayProvider>
        </View>
      )}
    </>
  );
}

function UnlockActions({ onUnlock }) {
  const confirmSignOut = useConfirmSignOut();
  const { bottom } = useSafeAreaInsets();
  const requestUnlock = useEffectEvent(onUnlock);
  useBackButton(BackHandler.exitApp);

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, []);

  return (
    <View style={[styles.actions, { bottom: bottom + SPACING.lg }]}>
      <Button title="Desbloquear" icon="finger-print" onPress={onUnlock} />
      <Touchable
        label="Cerrar sesión"
        onPress={confirmSignOut}
        style={[layoutStyles.center, styles.signOut]}
      >
        <AppText variant="control" color="onDark">
          Cerrar sesión
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', left: SPACING.xxl, right: SPACING.xxl, gap: SPACING.sm },
  signOut: { minHeight: TOUCH_TARGET },
});
