import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { ReviewSheet } from '../Document/ReviewSheet.js';
import { UploadSheet } from './UploadSheet.js';

/**
 * Returns `followUpload(uploadId)`, which shows the upload's progress and then the Review sheet. It
 * resolves to the filed document, or to undefined if the user leaves earlier.
 */
export function useFollowUpload() {
  const openOverlay = useOpenOverlay();
  return async function followUpload(uploadId) {
    const documentId = await openOverlay(UploadSheet, { uploadId });
    return documentId && openOverlay(ReviewSheet, { documentId });
  };
}
