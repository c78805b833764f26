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
  const { variables: lastQuestion, submittedAt, isPending, error } = askMutation;

  const answeredExchanges = historyQuery.data ?? [];
  const exchanges =
    isPending || error
      ? [...answeredExchanges, { id: String(submittedAt), questionText: lastQuestion.text, error }]
      : answeredExchanges;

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
