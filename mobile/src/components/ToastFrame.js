import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from './Toast.js';

const SetHasOutletContext = createContext(null);

/** Shows the toast below `children` or, while they contain a ToastOutlet, in that outlet. */
export function ToastFrame({ children }) {
  const { bottom } = useSafeAreaInsets();
  const [hasOutlet, setHasOutlet] = useState(false);
  return (
    <SetHasOutletContext value={setHasOutlet}>
      {children}
      {!hasOutlet && <Toast bottomInset={bottom} />}
    </SetHasOutletContext>
  );
}

/** Goes above a bottom bar, which a toast at the end of the ToastFrame would move. */
export function ToastOutlet() {
  const setHasOutlet = useContext(SetHasOutletContext);
  useLayoutEffect(() => {
    setHasOutlet(true);
    return () => setHasOutlet(false);
  }, [setHasOutlet]);
  return <Toast />;
}
