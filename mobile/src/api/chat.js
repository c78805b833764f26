import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../lib/services.js';
import { usePagedQuery } from './queries.js';
import { SNAPSHOT_QUERY_KEY } from './queryClient.js';

// An even size keeps a question and its answer on the same page.
const HISTORY_PAGE_SIZE = 20;
const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

const getHistoryQueryKey = (channel) => ['chat', channel, 'history'];

/** Its `data` is the loaded exchanges, `{ id, questionText, answer }`, oldest first. */
export function useChatHistory(channel) {
  return usePagedQuery({
    queryKey: getHistoryQueryKey(channel),
    path: `/chat/${channel}`,
    parameters: { limit: HISTORY_PAGE_SIZE },
    select: selectExchanges,
  });
}

export function useExampleQuestions() {
  const api = useApi();
  return useQuery({
    queryKey: ['chat', 'copilot', 'examples'],
    queryFn: async () => (await api.get('/chat/copilot/examples')).items,
  });
}

/** Unlike a `useApiMutation`, it waits for no refetch, so the answer appears as soon as it arrives. */
export function useAskQuestion(channel) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getHistoryQueryKey(channel);
  return useMutation({
    mutationFn: (question) => api.post(`/chat/${channel}`, question),
    async onSuccess(answer, { text }) {
      // A refetch that started before the question would drop its answer.
      await queryClient.cancelQueries({ queryKey });
      const history = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, addExchange(history ?? EMPTY_HISTORY, text, answer));
      if (!history) queryClient.invalidateQueries({ queryKey });
      // The answer can cite a property that is newer than the snapshot.
      queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY });
    },
  });
}

export function useClearChatHistory(channel) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getHistoryQueryKey(channel);
  return useMutation({
    mutationFn: () => api.delete(`/chat/${channel}`),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, EMPTY_HISTORY);
    },
  });
}

function addExchange(history, questionText, answer) {
  const [newestPage, ...olderPages] = history.pages;
  if (newestPage.items.some(({ id }) => id === answer.id)) return history;
  const items = [answer, { role: 'user', text: questionText }, ...newestPage.items];
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

function selectExchanges({ pages }) {
  const messages = pages.flatMap((page) => page.items).reverse();
  return messages.flatMap((message, index) =>
    message.role === 'assistant'
      ? { id: message.id, questionText: messages[index - 1].text, answer: message }
      : [],
  );
}
