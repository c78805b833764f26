import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function Checkbox({ label, value, disabled, onChange, textStyle }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={value ? 'accent' : 'textSecondary'}
      />
      <AppText style={[layoutStyles.fill, textStyle]}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
  },
});
