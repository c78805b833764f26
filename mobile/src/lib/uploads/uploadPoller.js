import { isRefusal } from '../../api/errors.js';
import { invalidateAfterWrite } from '../../api/queries.js';

const POLL_INTERVAL_MS = 600;

/** A step for `startBackgroundTask` that follows the sent uploads of `list` until they are read. */
export async function pollSentUploads({ api, queryClient, signal }, list) {
  for (const upload of list.listUploads('processing')) {
    const { reviewItem, ...target } = upload.target;
    if (!reviewItem) continue;
    const isLinked = await linkReviewItem(api, reviewItem, upload.documentId);
    if (signal.aborted) return null;
    await list.updateUpload(upload.id, { target, isLinkRefused: !isLinked });
    queryClient.invalidateQueries({ queryKey: ['reviews'] });
  }

  for (const upload of list.listUploads('processing')) {
    const document = await findDocument(api, upload.documentId);
    // The server reads uploads in order, so the later ones need no request yet.
    if (document?.state === 'processing') return POLL_INTERVAL_MS;
    // Screens list a finished upload from the snapshot, which must therefore have it first.
    await invalidateAfterWrite(queryClient, [['documents'], ['reviews'], ['procedures']]);
    if (signal.aborted) return null;
    if (document) await list.updateUpload(upload.id, { status: 'finished' });
    else await list.removeUploads([upload]);
  }
  return null;
}

/** Resolves to false after a refusal, which is final, as for an item that was removed. */
async function linkReviewItem(api, { reviewId, itemId }, documentId) {
  try {
    await api.patch(`/reviews/${reviewId}/items/${itemId}`, { documentId });
    return true;
  } catch (error) {
    if (!isRefusal(error) || error.status === 401) throw error;
    return false;
  }
}

/** Resolves to undefined for a document that was deleted. */
async function findDocument(api, documentId) {
  try {
    return await api.get(`/documents/${documentId}`);
  } catch (error) {
    if (error.status === 404) return undefined;
    throw error;
  }
}
