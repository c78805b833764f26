import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { AppText } from './AppText.js';

/** The label above a control, and its `error` and `footer` (a hint or choices) below. */
export function FieldFrame({ label, error, footer, children }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText variant="secondary" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {footer}
    </View>
  );
}

export const useFieldStyles = createStyles(({ colors, tones }) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: tones.accent.chart },
  invalidBox: { borderColor: tones.danger.chart },
}));
