import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAskQuestion, useChatHistory, useClearChatHistory } from '../../api/chat.js';

/**
 * The state of one chat `channel`. The last of `exchanges` has no `answer` while it is pending, and
 * has an `error` if it failed. One question is sent at a time, because a follow-up depends on the
 * previous answer.
 */
export function useConversation(channel) {
  const [draft, setDraft] = useState('');
  const historyQuery = useChatHistory(channel);
  const askMutation = useAskQuestion(channel);
  const clearMutation = useClearChatHistory(channel);
  const { variables: lastQuestion, submittedAt, status, isPending, error } = askMutation;

  const answeredExchanges = historyQuery.data ?? [];
  // The id includes `status`, so the list scrolls again to show a failure.
  const unansweredExchange = {
    id: `${submittedAt}/${status}`,
    questionText: lastQuestion?.text,
    error,
  };
  const exchanges =
    isPending || error ? [...answeredExchanges, unansweredExchange] : answeredExchanges;

  function sendQuestion(question) {
    if (!isPending) askMutation.mutate(question, { onSuccess: announceAnswer });
  }

  async function clearHistory() {
    await clearMutation.mutateAsync();
    askMutation.reset();
  }

  return {
    historyQuery,
    exchanges,
    isPending,
    draft,
    setDraft,
    sendQuestion,
    retryQuestion: () => sendQuestion(lastQuestion),
    clearHistory,
  };
}

function announceAnswer({ text }) {
  const [firstLine] = text.split('\n');
  AccessibilityInfo.announceForAccessibility(firstLine);
}
