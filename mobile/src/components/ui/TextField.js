import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { TEXT_VARIANTS } from '../../constants/typography.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { FieldFrame, useFieldStyles } from './FieldFrame.js';
import { Icon } from './Icon.js';

/** `action` is an IconButton at the end of the box. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden,
  placeholder,
  error,
  footer,
  icon,
  action,
  onChange,
  onFocus,
  boxStyle,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Large text would clip the placeholder, and a visible label already names the field.
  const isPlaceholderHidden = useHasLargeText() && !isLabelHidden;

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} error={error} footer={footer}>
      <View
        style={[
          fieldStyles.box,
          boxStyle,
          isFocused && fieldStyles.focusedBox,
          error && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={19} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={isPlaceholderHidden ? undefined : placeholder}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The box's border shows the focus, so the input has no outline of its own.
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: 120, textAlignVertical: 'top' },
  action: { marginRight: -SPACING.md },
}));
