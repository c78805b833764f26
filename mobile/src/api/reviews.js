import { summarizeReviewItems } from '@lindero/domain/reviews';
import { useNavigation } from '@react-navigation/native';
import { useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../lib/services.js';
import { useIdempotentPost } from './idempotentPost.js';
import { POLL_INTERVAL_MS } from './polling.js';
import { invalidateAfterWrite, useApiMutation, usePagedQuery } from './queries.js';

const LIST_QUERY_KEY = ['reviews', 'list'];

const getDetailQueryKey = (reviewId) => ['reviews', 'detail', reviewId];
const getToggleMutationKey = (reviewId) => ['reviews', 'toggle', reviewId];

/** A covered screen stays mounted, so the query also refetches each time its screen gains focus. */
export function useReviews() {
  const query = usePagedQuery({ queryKey: LIST_QUERY_KEY, path: '/reviews' });
  const navigation = useNavigation();
  const { refetch } = query;

  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );

  return query;
}

/** Starts from the copy in the list, so a review that was never opened is readable offline. */
export function useReview(reviewId) {
  const api = useApi();
  const listState = useQueryClient().getQueryState(LIST_QUERY_KEY);
  return useQuery({
    queryKey: getDetailQueryKey(reviewId),
    queryFn: () => api.get(`/reviews/${reviewId}`),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === reviewId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/**
 * Returns `review` with its pending toggles applied. They are never written to the cache, so a
 * response cannot overwrite a later toggle, and a failed toggle rolls back only its own item.
 */
export function useOptimisticReview(review) {
  const pendingToggles = useMutationState({
    filters: { mutationKey: getToggleMutationKey(review.id), status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const doneByItemId = new Map(pendingToggles.map(({ itemId, done }) => [itemId, done]));
  const items = review.items.map((item) =>
    doneByItemId.has(item.id) ? { ...item, done: doneByItemId.get(item.id) } : item,
  );
  return { ...review, ...summarizeReviewItems(items), items };
}

export function useCreateReview() {
  return useApiMutation(useIdempotentPost('/reviews'), {
    invalidatedKeys: [LIST_QUERY_KEY],
  });
}

export function useDeleteReview(reviewId) {
  return useApiMutation((api) => api.delete(`/reviews/${reviewId}`), {
    invalidatedKeys: [LIST_QUERY_KEY],
  });
}

export function useEditReview(reviewId) {
  return useReviewMutation(reviewId, (api, fields) => api.patch(`/reviews/${reviewId}`, fields));
}

export function useAddReviewItem(reviewId) {
  return useReviewMutation(reviewId, useIdempotentPost(`/reviews/${reviewId}/items`));
}

export function useEditReviewItem(reviewId, mutationOptions) {
  return useReviewMutation(
    reviewId,
    (api, { itemId, ...fields }) => api.patch(`/reviews/${reviewId}/items/${itemId}`, fields),
    mutationOptions,
  );
}

/** Its variables are `{ itemId, done }`, which `useOptimisticReview` shows at once. */
export function useToggleReviewItem(reviewId) {
  return useEditReviewItem(reviewId, { mutationKey: getToggleMutationKey(reviewId) });
}

export function useRemoveReviewItem(reviewId) {
  return useReviewMutation(reviewId, (api, itemId) =>
    api.delete(`/reviews/${reviewId}/items/${itemId}`),
  );
}

/** A write whose response is the whole review. The shared `scope` sends such writes in order. */
function useReviewMutation(reviewId, sendRequest, mutationOptions) {
  const queryClient = useQueryClient();
  const queryKey = getDetailQueryKey(reviewId);
  return useApiMutation(sendRequest, {
    scope: { id: reviewId },
    async onSuccess(review) {
      // A refetch that started before this write would bring back the previous state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, review);
    },
    onSettled(review, error) {
      // Awaiting the refetches would delay the next write in the scope.
      invalidateAfterWrite(queryClient, error ? [LIST_QUERY_KEY, queryKey] : [LIST_QUERY_KEY]);
    },
    ...mutationOptions,
  });
}
