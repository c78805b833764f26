import { createFileStandIns } from '@lindero/dev/stand-ins/memory-files';

/** Reloading the page empties these files; the session and the preferences stay. */
export const { files, uploadFile, downloadFile, blobs } = createFileStandIns({
  fetch: (url, options) => fetch(url, options),
  createUri: (blob) => URL.createObjectURL(blob),
});
