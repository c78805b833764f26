import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useScrollProps } from './useScrollProps.js';

// FlashList's default keeps the visible row in view, which makes a filtered list jump.
export const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized screen body. `items` have an `id`, and `empty` shows when there are none. */
export function ScreenList({ ref, items, renderItem, header, footer, empty, ...listProps }) {
  return (
    <FlashList
      {...useScrollProps(ref)}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty || null}
      {...listProps}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
  separator: { height: 10 },
});
