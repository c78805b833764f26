import {
  CLASSIFICATION_TIMEOUT_MS,
  requestReview,
  UNREAD_OUTCOMES,
} from './classification-service.js';
import { deletePendingClassification, fetchStalledClassifications } from './pending-repository.js';
import { findDocument } from './repository.js';

/**
 * Moves to `needs_review` each document whose worker died or never came. Its job stays queued,
 * and fills in the suggestions later unless a user has filed the document by then.
 */
export async function releaseStalledDocuments(context) {
  const cutoff = new Date(context.clock.now() - CLASSIFICATION_TIMEOUT_MS);
  for (const job of await fetchStalledClassifications(context.database.directory, cutoff)) {
    await context.database.withOrgTransaction(job.orgId, async (transaction) => {
      await deletePendingClassification(transaction, job);
      const document = await findDocument(transaction, job.orgId, {
        id: job.documentId,
        state: 'processing',
      });
      if (document)
        await requestReview(context, transaction, document, UNREAD_OUTCOMES.interrupted);
    });
  }
}
