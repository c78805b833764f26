import { useUploadFlow } from './useUploadFlow.js';

/**
 * Returns `startUpload({ propertyId?, typeId?, label?, reviewItem?: { reviewId, itemId } })`, which
 * opens the source sheet. It resolves to the filed document, or to undefined if the user leaves
 * before the Review sheet files one.
 */
export function useStartUpload() {
  return useUploadFlow().startUpload;
}
