import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';

/** One line of chips that scrolls from edge to edge, through its parent's gutter. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
