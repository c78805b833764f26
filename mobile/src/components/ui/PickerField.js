import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { AppText } from './AppText.js';
import { FieldFrame, useFieldStyles } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A field whose value, shown as `text`, is chosen somewhere else. */
export function PickerField({ label, text, placeholder, icon, error, footer, disabled, onPress }) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame label={label} error={error} footer={footer}>
      <Touchable
        label={`${label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, error && fieldStyles.invalidBox]}
      >
        <AppText
          variant="input"
          color={text ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, marginVertical: SPACING.sm } });
