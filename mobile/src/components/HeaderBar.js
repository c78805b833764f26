import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../constants/layout.js';
import { OfflineBanner } from './OfflineBanner.js';

/** A header does not scroll, so its text grows less than the content's. */
export const HEADER_FONT_SCALE = 1.25;

export function HeaderBar({ children }) {
  return (
    <View style={styles.header}>
      <View style={styles.bar}>{children}</View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
