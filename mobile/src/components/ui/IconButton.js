import { RADIUS, TOUCH_TARGET } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = { card: 'text', plain: 'textSecondary', filled: 'onDark', dark: 'onDark' };

/** `variant` is `card` (headers), `plain` (inside a row or a field), `filled` or `dark` (on a photo). */
export function IconButton({ icon, label, variant = 'card', count, disabled, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, gradients }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: gradients.button[0] },
  dark: { backgroundColor: colors.viewerControl },
}));
