import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { LoadMoreButton } from '../../components/LoadMoreButton.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { getDateHeading } from './dateHeadings.js';
import { Exchange } from './Exchange.js';

const BOTTOM_ANCHOR = { startRenderingFromBottom: true };

/** `renderFooter(answer)` returns what follows the newest answer. */
export function ExchangeList({ conversation, renderAnswer, renderFooter }) {
  const { exchanges, historyQuery, retryQuestion } = conversation;
  const { today } = usePortfolio();
  const listRef = useAutoScroll(exchanges);

  const renderExchange = ({ item: exchange, index }) => (
    <Exchange
      exchange={exchange}
      dateHeading={getDateHeading(exchange, exchanges[index - 1], today)}
      renderAnswer={renderAnswer}
      onRetry={retryQuestion}
    >
      {index === exchanges.length - 1 && exchange.answer && renderFooter(exchange.answer)}
    </Exchange>
  );

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={(exchange) => exchange.id}
      renderItem={renderExchange}
      maintainVisibleContentPosition={BOTTOM_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          <LoadMoreButton query={historyQuery} />
        </View>
      }
    />
  );
}

/** Returns the list's ref. It scrolls to the start of a new exchange, where reading begins. */
function useAutoScroll(exchanges) {
  const listRef = useRef(null);
  const newestIndex = exchanges.length - 1;
  const newestId = exchanges[newestIndex].id;
  const shownIdRef = useRef(newestId);

  useEffect(() => {
    // Loading an older page changes `newestIndex` alone, and must not scroll.
    if (shownIdRef.current === newestId) return;
    shownIdRef.current = newestId;
    listRef.current.scrollToIndex({ index: newestIndex, animated: true });
  }, [newestId, newestIndex]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated: true }),
    );
    return () => subscription.remove();
  }, []);

  return listRef;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
