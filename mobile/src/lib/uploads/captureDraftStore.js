import { throwStorageError } from '../../api/errors.js';
import { createPersistedStore } from '../persistedStore.js';
import { FULL_CROP, rotateCrop } from './cropGeometry.js';

const EMPTY_DRAFT = { source: null, target: null, pages: [] };

/**
 * The photos that `user` has taken and not yet queued. Every change is stored, so the draft
 * survives termination of the app. State: `{ source, target, pages }`, where `source` is `camera`,
 * `gallery` or null, and a page is `{ id, filePath, rotationDegrees, crop }`.
 */
export async function createCaptureDraftStore({ device, user }) {
  const directory = `uploads/${user.id}/draft`;
  const store = await createPersistedStore(device.storage, `capture-draft:${user.id}`, EMPTY_DRAFT);
  const getPages = () => store.getState().pages;
  const listOtherPages = (page) => getPages().filter(({ id }) => id !== page.id);
  const saveDraft = (changes) => store.saveState(changes).catch(throwStorageError);

  // A page is removed by deleting its file, which unlike a write also succeeds on a full disk.
  store.setState({ pages: getPages().filter(({ filePath }) => device.files.exists(filePath)) });

  const updatePage = ({ id }, changes) =>
    saveDraft({
      pages: getPages().map((page) => (page.id === id ? { ...page, ...changes } : page)),
    });

  async function createPage(uri) {
    const id = device.generateId();
    // Image decoders detect the format from the content, which can also be HEIC or PNG.
    const filePath = `${directory}/${id}.jpg`;
    await device.files.moveFrom(uri, filePath).catch(throwStorageError);
    return { id, filePath, rotationDegrees: 0, crop: FULL_CROP };
  }

  return {
    ...store,
    directory,

    /** Call it before opening a picker, during which Android can destroy the activity. */
    beginDraft: ({ source, target }) => saveDraft({ source, target }),

    /** Moves a picker's `uris` out of the cache. If it rejects, the draft has those already moved. */
    async addPages(uris) {
      const newPages = [];
      try {
        for (const uri of uris) newPages.push(await createPage(uri));
      } finally {
        if (newPages.length > 0) await saveDraft({ pages: [...getPages(), ...newPages] });
      }
    },

    cropPage: (page, crop) => updatePage(page, { crop }),

    rotatePage: (page) =>
      updatePage(page, {
        rotationDegrees: (page.rotationDegrees + 90) % 360,
        crop: rotateCrop(page.crop),
      }),

    movePage(page, index) {
      const pages = listOtherPages(page);
      pages.splice(index, 0, page);
      return saveDraft({ pages });
    },

    async removePage(page) {
      store.setState({ pages: listOtherPages(page) });
      await device.files.deleteFile(page.filePath);
    },

    async clearDraft() {
      store.setState(EMPTY_DRAFT);
      await device.files.deleteDirectory(directory);
    },
  };
}
