import { useUploads } from './useUploads.js';

/** Counts the user's files that are stored on this phone and not on the server. */
export function useUnsentUploadCount() {
  return useUploads().filter((upload) => upload.hasFile).length;
}
