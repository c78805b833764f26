import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'accent' }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
