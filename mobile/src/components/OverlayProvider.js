import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../lib/useBackButton.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { ToastScope } from './ToastProvider.js';

const OverlayContext = createContext(null);
const DismissHandlersContext = createContext(null);

/**
 * Stacks sheets and dialogs above the navigator. They are ordinary views, not native modals: iOS
 * cannot present a picker while a modal is closing, and a modal would cover the lock.
 */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);
  const [dismissHandlers] = useState(() => new Set());
  const nextKeyRef = useRef(0);

  const openOverlay = useCallback((Component, props) => {
    Keyboard.dismiss();
    const key = nextKeyRef.current++;
    return new Promise((resolve) => {
      const onClose = (result) => {
        setOverlays((current) => current.filter((overlay) => overlay.key !== key));
        resolve(result);
      };
      setOverlays((current) => [
        ...current,
        { key, element: <Component {...props} onClose={onClose} /> },
      ]);
    });
  }, []);

  return (
    <OverlayContext value={openOverlay}>
      <DismissHandlersContext value={dismissHandlers}>
        <Layer isOnTop={overlays.length === 0} style={layoutStyles.fill}>
          {children}
        </Layer>
        {overlays.map(({ key, element }, index) => (
          <Layer key={key} isOnTop={index === overlays.length - 1} style={StyleSheet.absoluteFill}>
            {element}
          </Layer>
        ))}
      </DismissHandlersContext>
    </OverlayContext>
  );
}

function Layer({ isOnTop, style, children }) {
  return (
    <View aria-hidden={!isOnTop} collapsable={false} style={style}>
      <ToastScope isActive={isOnTop}>{children}</ToastScope>
    </View>
  );
}

/**
 * Returns `openOverlay(Component, props)`. The component receives `props` once, plus `onClose`, and
 * keeps its own state. The promise resolves to the value that it passes to `onClose`.
 */
export function useOpenOverlay() {
  return useContext(OverlayContext);
}

/** For an overlay: calls `onDismiss` for Android's back button and for `useDismissOverlays`. */
export function useDismissHandler(onDismiss) {
  const dismissHandlers = useContext(DismissHandlersContext);
  const dismissOverlay = useEffectEvent(onDismiss);

  useBackButton(onDismiss);
  useEffect(() => {
    const handleDismissal = () => dismissOverlay();
    dismissHandlers.add(handleDismissal);
    return () => dismissHandlers.delete(handleDismissal);
  }, [dismissHandlers]);
}

/**
 * Returns a function to call before a navigation that an open overlay would cover. An overlay with
 * unsaved input asks before it closes.
 */
export function useDismissOverlays() {
  const dismissHandlers = useContext(DismissHandlersContext);
  return () => dismissHandlers.forEach((handleDismissal) => handleDismissal());
}
