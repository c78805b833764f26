import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

const ShowToastContext = createContext(null);
const VisibleToastContext = createContext(null);

/** Holds the current toast. The `Toast` of the focused screen or of the top overlay draws it. */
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
    <ShowToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

/** Hides the toast from `children` unless `isActive`, so that it is drawn only once. */
export function ToastScope({ isActive, children }) {
  const toast = useVisibleToast();
  return <VisibleToastContext value={isActive ? toast : null}>{children}</VisibleToastContext>;
}

/** Returns `showToast({ text, tone?, action?: { title, onPress } })`. Passing null hides the toast. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

export function useVisibleToast() {
  return useContext(VisibleToastContext);
}
