import { MAX_UPLOAD_BYTES } from '@lindero/domain/uploads';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// `Paths.join` can leave these in a URI, and Android's `URI.create` rejects them.
const UNESCAPED_CHARACTER_PATTERN = /[[\]^|]/g;

/**
 * Files in the app's document directory, which the system never purges. Callers hold relative
 * paths, because the iOS container path changes between app updates.
 */
export const files = {
  getUri: (path) => resolveFile(path).uri,
  exists: (path) => resolveFile(path).exists,
  getSize: (path) => resolveFile(path).size,
  readText: async (path) => resolveFile(path).text(),
  readBytes: async (path) => resolveFile(path).bytes(),
  writeBytes: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
  writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
  copyFrom: (uri, path) => writeAtomically(path, (file) => new File(uri).copy(file)),

  /** Renames the file at `uri`, such as a picker's result in the cache, so it needs no free space. */
  moveFrom: async (uri, path) => moveFile(new File(uri), path),

  /** Whether the largest document would not fit. */
  isDiskFull: () => Paths.availableDiskSpace < MAX_UPLOAD_BYTES,

  /** Returns the names of the entries of the directory `path`, which need not exist. */
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deleteFile: async (path) => deleteIfPresent(resolveFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};

export function resolveFile(path) {
  return new File(
    Paths.join(Paths.document, path).replace(UNESCAPED_CHARACTER_PATTERN, encodeURIComponent),
  );
}

/** Calls `write(temporaryFile)`, then moves the result to `path`, so no partial file is ever there. */
export async function writeAtomically(path, write) {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
  try {
    await write(temporaryFile);
  } catch (error) {
    deleteIfPresent(temporaryFile);
    throw error;
  }
  await moveFile(temporaryFile, path);
}

async function moveFile(file, path) {
  const destination = resolveFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(destination, { overwrite: true });
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}
