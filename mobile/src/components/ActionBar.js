import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { ToastOutlet } from './ToastFrame.js';

/** The bar of buttons at the bottom of a stack screen, above the home indicator. */
export function ActionBar({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ToastOutlet />
      <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.sm) + SPACING.xs }]}>
        {children}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
