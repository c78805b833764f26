import { View } from 'react-native';
import { AppText } from './AppText.js';

export function LabeledValue({ label, value, color, style }) {
  return (
    <View style={style}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="rowTitle" color={color} selectable>
        {value}
      </AppText>
    </View>
  );
}
