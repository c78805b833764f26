import { View } from 'react-native';
import { Chip } from '../../components/ui/Chip.js';
import { FieldFrame } from '../../components/ui/FieldFrame.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

/** A field with few `options` (`{ value, label }`), all visible as chips. */
export function ChoiceField({ label, options, value, error, onChange }) {
  return (
    <FieldFrame label={label} error={error}>
      <View style={layoutStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option.value}
            text={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
