import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A pill for a filter, a choice or a link. `isTinted` gives the selected look without the state. */
export function Chip({
  text,
  label,
  icon,
  trailingIcon,
  tone = 'accent',
  isSelected,
  isTinted = isSelected,
  disabled,
  onPress,
}) {
  const styles = useStyles();
  const { fill, border } = useTheme().tones[tone];
  const color = isTinted ? tone : 'textSecondary';
  return (
    <Touchable
      label={label ?? text}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isTinted && { backgroundColor: fill, borderColor: border }]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={2} style={layoutStyles.shrink}>
          {text}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 35,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
