import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { Touchable } from './Touchable.js';

export function Card({ onPress, label, style, children }) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
