import { useStore } from 'zustand';
import { useSession } from '../services.js';

/** Returns the uploads that `restoreUploadList` describes. */
export function useUploads() {
  return useStore(useSession().uploadQueue.listStore, (state) => state.uploads);
}

/** Returns how much of an upload is sent, from 0 to 1, or null unless it is being transferred. */
export function useSentFraction(uploadId) {
  return useStore(useSession().uploadQueue.transferStore, (transfer) =>
    transfer.uploadId === uploadId ? transfer.sentFraction : null,
  );
}
