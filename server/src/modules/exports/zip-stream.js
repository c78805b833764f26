import path from 'node:path';
import { addAbortSignal } from 'node:stream';
import ZipStream from 'zip-stream';

/**
 * Returns a readable stream of the ZIP file that `writeEntries(zip)` writes, one entry at a time.
 * `zip.addFile(entryPath, source, { compress })` resolves to the entry's final path once the
 * stream `source` has been written: a repeated path gets a number. Each segment of `entryPath` must
 * come from `@lindero/domain/file-names`. Destroying the returned stream destroys the open source.
 */
export function createZipStream(clock, writeEntries) {
  const zipStream = new ZipStream();
  const abortController = new AbortController();
  const allocatePath = createPathAllocator();
  const date = clock.now();

  function addFile(entryPath, source, { compress = false } = {}) {
    const name = allocatePath(entryPath);
    return new Promise((resolve, reject) => {
      addAbortSignal(abortController.signal, source).on('error', reject);
      zipStream.entry(source, { name, date, store: !compress }, (error) =>
        error ? reject(error) : resolve(name),
      );
    });
  }

  zipStream.on('close', () => abortController.abort());
  writeEntries({ addFile }).then(
    () => zipStream.finalize(),
    // A failure aborts the download, so that a partial ZIP never looks complete.
    (error) => zipStream.destroy(error),
  );
  return zipStream;
}

/**
 * Adds each `{ storageKey, entryPath }` of `storedFiles` to `zip`, and returns a Map from storage
 * key to final path. A repeated key is written once, and a missing file is logged and omitted.
 */
export async function addStoredFiles(context, zip, storedFiles) {
  const entryPathsByStorageKey = new Map();
  for (const { storageKey, entryPath } of storedFiles) {
    if (entryPathsByStorageKey.has(storageKey)) continue;
    const source = await openStoredFile(context, storageKey);
    if (source) entryPathsByStorageKey.set(storageKey, await zip.addFile(entryPath, source));
  }
  return entryPathsByStorageKey;
}

/** Returns null when the file is missing. */
async function openStoredFile({ storage, logger }, storageKey) {
  try {
    return await storage.openReadStream(storageKey);
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    logger.error({ storageKey }, 'Stored file is missing; omitting it from the ZIP');
    return null;
  }
}

/** Paths are compared in lower case, as Windows and macOS do when they extract them. */
function createPathAllocator() {
  const usedPaths = new Set();
  return function allocatePath(entryPath) {
    const { dir, name, ext } = path.posix.parse(entryPath);
    let uniquePath = entryPath;
    for (let copyNumber = 2; usedPaths.has(uniquePath.toLowerCase()); copyNumber += 1) {
      uniquePath = path.posix.format({ dir, name: `${name} (${copyNumber})`, ext });
    }
    usedPaths.add(uniquePath.toLowerCase());
    return uniquePath;
  };
}
