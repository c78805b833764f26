import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../api/errors.js';
import { useDismissOverlays, useOpenOverlay } from '../../components/OverlayProvider.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { useSession } from '../../lib/services.js';
import { CameraDeniedSheet } from './CameraDeniedSheet.js';
import { CaptureEditor } from './editor/CaptureEditor.js';
import { pickFiles, pickPhotos } from './pickers.js';
import { SourceSheet } from './SourceSheet.js';
import { acceptsMultipleDocuments } from './uploadTarget.js';
import { useFollowUpload } from './useFollowUpload.js';

/** The sequence of pickers and overlays between "Subir" and the Review sheet. */
export function useUploadFlow() {
  const { device, uploadQueue, captureDraftStore: draftStore } = useSession();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const dismissOverlays = useDismissOverlays();
  const showToast = useShowToast();
  const followUpload = useFollowUpload();

  const showError = (error) => showToast({ text: getErrorMessage(error), tone: 'danger' });

  function openUploadsScreen() {
    // The upload can start from another sheet, which would cover the screen.
    dismissOverlays();
    navigation.navigate('Uploads', {}, { pop: true });
  }

  /** Resolves to whether the draft has pages, which the editor must show even after a failure. */
  async function addDraftPages(uris) {
    await draftStore.addPages(uris).catch(showError);
    return draftStore.getState().pages.length > 0;
  }

  /** Resolves to the uploads that the user queues from `source`. */
  async function collectUploads(source, target) {
    if (source === 'files') {
      const allowsMultiple = acceptsMultipleDocuments(target);
      return uploadQueue.enqueueFiles(await pickFiles(device, { allowsMultiple }), target);
    }
    await draftStore.beginDraft({ source, target });
    const { isDenied, uris } = await pickPhotos(device, source);
    if (isDenied) {
      const otherSource = await openOverlay(CameraDeniedSheet);
      return otherSource ? collectUploads(otherSource, target) : [];
    }
    return (await addDraftPages(uris)) ? openOverlay(CaptureEditor) : [];
  }

  function followUploads(uploads) {
    if (uploads.length > 1) openUploadsScreen();
    return uploads.length === 1 ? followUpload(uploads[0].id) : undefined;
  }

  async function startUpload(target) {
    const choice = await openOverlay(SourceSheet, { target });
    if (choice === 'uploads') return openUploadsScreen();
    return choice && followUploads(await collectUploads(choice, target));
  }

  async function recoverCapture() {
    const pendingUris = await device.capture.takePendingPhotos();
    if (draftStore.getState().source === null) return;
    if (!(await addDraftPages(pendingUris))) return;
    showToast({ text: 'Recuperamos lo que estabas capturando' });
    await followUploads(await openOverlay(CaptureEditor));
  }

  return {
    startUpload: (target = {}) => startUpload(target).catch(showError),
    recoverCapture: () => recoverCapture().catch(showError),
  };
}
