import { throwStorageError } from '../../api/errors.js';
import { deleteUnlistedFiles } from '../deleteUnlistedFiles.js';
import { EMPTY_SELECTION } from './downloadRules.js';

/** Persists `{ selection, filesById }` beside the files that it describes. */
export function createDownloadIndex({ device: { files }, sessionDirectory, signal }) {
  const indexPath = `${sessionDirectory}/downloads.json`;
  const filesDirectory = `${sessionDirectory}/downloads`;
  let previousWrite = null;

  async function readStoredIndex() {
    try {
      return JSON.parse(await files.readText(indexPath));
    } catch {
      // A missing or unreadable index must not prevent the app from starting.
      return { selection: EMPTY_SELECTION, filesById: {} };
    }
  }

  return {
    filesDirectory,

    /** The app can be terminated between changing a file and the index, so both are reconciled. */
    async restoreIndex() {
      const { selection, filesById } = await readStoredIndex();
      const indexedPaths = Object.values(filesById).map(({ path }) => path);
      await deleteUnlistedFiles(files, filesDirectory, indexedPaths);
      const entries = Object.entries(filesById).filter(([, { path }]) => files.exists(path));
      return { selection, filesById: Object.fromEntries(entries) };
    },

    /** Writes are sequential, and stop once a sign-out has erased the directory. */
    saveIndex({ selection, filesById }) {
      previousWrite = Promise.allSettled([previousWrite]).then(async () => {
        if (!signal.aborted)
          await files.writeText(indexPath, JSON.stringify({ selection, filesById }));
      });
      return previousWrite.catch(throwStorageError);
    },
  };
}
