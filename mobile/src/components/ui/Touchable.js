import { Pressable, StyleSheet } from 'react-native';

/** The base of every control. `onPress` receives no event, so it can take optional parameters. */
export function Touchable({
  role = 'button',
  label,
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
