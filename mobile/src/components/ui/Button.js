import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';

const SMALL_HEIGHT = 36;

/**
 * `variant` is `tinted`, `filled` (one a screen) or `text`. `size` is `large`, `medium` or `small`.
 * `label` replaces `title` for a screen reader.
 */
export function Button({
  title,
  label,
  icon,
  variant = 'tinted',
  tone = 'accent',
  size = 'large',
  isLoading = false,
  disabled = false,
  onPress,
  style,
}) {
  const { tones, gradients } = useTheme();
  const color = variant === 'filled' ? 'onDark' : tone;
  const tint = { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
  return (
    <Touchable
      label={label ?? title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={size === 'small' ? (TOUCH_TARGET - SMALL_HEIGHT) / 2 : 0}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], variant === 'tinted' && tint, style]}
    >
      {variant === 'filled' && (
        <LinearGradient colors={gradients.button} style={StyleSheet.absoluteFill} />
      )}
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 19 : 16} color={color} />}
      <AppText
        variant={size === 'large' ? 'rowTitle' : 'control'}
        color={color}
        isCentered
        style={layoutStyles.shrink}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.md },
  medium: { minHeight: 46, paddingHorizontal: SPACING.sm },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile },
  filled: { overflow: 'hidden' },
  tinted: { borderWidth: 1 },
  text: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.xs },
});
