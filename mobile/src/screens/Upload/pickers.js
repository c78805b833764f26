import { createStorageError } from '../../api/errors.js';

/** Opens the picker of `source`, which is `camera` or `gallery`. Resolves to `{ isDenied?, uris }`. */
export function pickPhotos({ capture, files }, source) {
  return runPicker(files, source === 'camera' ? capture.takePhoto : capture.pickPhotos);
}

/** Resolves to files for `enqueueFiles`. */
export function pickFiles({ capture, files }, { allowsMultiple }) {
  return runPicker(files, () => capture.pickFiles({ allowsMultiple }));
}

/** A picker writes its result to the cache, and its errors do not say whether the disk was full. */
async function runPicker(files, openPicker) {
  try {
    return await openPicker();
  } catch (error) {
    throw files.isDiskFull() ? createStorageError(error) : error;
  }
}
