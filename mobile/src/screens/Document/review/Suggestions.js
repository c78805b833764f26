import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText.js';
import { Chip } from '../../../components/ui/Chip.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';

/** One-tap values for a field. `options` are `{ value, label }`. */
export function Suggestions({ title, options, accessibilitySuffix = '', onChoose }) {
  if (options.length === 0) return null;
  return (
    <View style={layoutStyles.wrappingRow}>
      <AppText variant="secondary">{title}</AppText>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          text={label}
          label={`Usar ${label}${accessibilitySuffix}`}
          isTinted
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}
