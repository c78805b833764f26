import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShowToast } from '../../../components/ToastProvider.js';
import { useRunAction } from '../../../components/useRunAction.js';
import { useSession } from '../../../lib/services.js';
import { renderDraftFiles } from '../../../lib/uploads/draftFiles.js';
import { pickPhotos } from '../pickers.js';

/** Returns the capture draft, its selected `page` and the actions on them. */
export function useCaptureEditor(onClose) {
  const { device, captureDraftStore: draftStore, uploadQueue } = useSession();
  const { source, target, pages } = useStore(draftStore);
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isBusyRef = useRef(false);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex];

  /** Ignores `action` while another runs, so that a double tap queues one document. */
  async function runExclusiveAction(action) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    await runAction(action);
    isBusyRef.current = false;
  }

  /** Resolves to whether the user added any page. */
  async function appendPhotos() {
    const { isDenied, uris } = await pickPhotos(device, source);
    if (isDenied) {
      const action = { title: 'Abrir ajustes', onPress: device.links.openSettings };
      showToast({ text: 'Sin acceso a la cámara', tone: 'danger', action });
    }
    await draftStore.addPages(uris);
    return uris.length > 0;
  }

  async function submitPages({ isSingleDocument }) {
    setIsSubmitting(true);
    try {
      const { directory } = draftStore;
      const files = await renderDraftFiles(device, { pages, directory, isSingleDocument });
      const uploads = await uploadQueue.enqueueFiles(files, target);
      onClose(uploads);
      await draftStore.clearDraft();
    } finally {
      setIsSubmitting(false);
    }
  }

  return {
    source,
    target,
    pages,
    page,
    pageIndex,
    isSubmitting,
    selectPage: setSelectedIndex,
    cropPage: (crop) => runAction(() => draftStore.cropPage(page, crop)),
    rotatePage: () => runAction(() => draftStore.rotatePage(page)),
    removePage: () => runAction(() => draftStore.removePage(page)),
    movePage(index) {
      setSelectedIndex(index);
      return runAction(() => draftStore.movePage(page, index));
    },
    addPages: () =>
      runExclusiveAction(async () => {
        if (await appendPhotos()) setSelectedIndex(pages.length);
      }),
    replacePage: () =>
      runExclusiveAction(async () => {
        if (await appendPhotos()) await draftStore.removePage(page);
      }),
    submitDraft: (options) => runExclusiveAction(() => submitPages(options)),
    discardDraft: () =>
      runExclusiveAction(() => {
        onClose([]);
        return draftStore.clearDraft();
      }),
  };
}
