import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Composer } from './Composer.js';
import { ExchangeList } from './ExchangeList.js';

/** The history and the composer of a `useConversation`. `introduction` replaces an empty history. */
export function Conversation({ conversation, placeholder, introduction, onAsk, ...listProps }) {
  const { exchanges, historyQuery } = conversation;
  return (
    <>
      {exchanges.length > 0 ? (
        <ExchangeList conversation={conversation} {...listProps} />
      ) : (
        // ChatScreen already avoids the keyboard, so the scroll view's own avoidance is off.
        <ScreenScrollView enabled={false}>
          {historyQuery.data ? (
            introduction
          ) : (
            <QueryPlaceholder query={historyQuery} cardCount={2} />
          )}
        </ScreenScrollView>
      )}
      <Composer conversation={conversation} placeholder={placeholder} onAsk={onAsk} />
    </>
  );
}
