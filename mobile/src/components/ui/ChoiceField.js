import { View } from 'react-native';
import { Chip } from './Chip.js';
import { FieldFrame } from './FieldFrame.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

/** A field with few `options` (`{ value, label, icon? }`), all visible as chips. */
export function ChoiceField({ label, options, value, error, onChange }) {
  return (
    <FieldFrame label={label} error={error}>
      <View style={layoutStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option.value}
            text={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
