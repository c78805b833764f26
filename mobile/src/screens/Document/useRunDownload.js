import { onlineManager } from '@tanstack/react-query';
import { useShowToast } from '../../components/ToastProvider.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useSession } from '../../lib/services.js';

const POSTPONED_TOAST = { text: 'Se descargará al recuperar la conexión', tone: 'accent' };
const FAILURE_TOAST = {
  text: 'La descarga no terminó. Revisa tu señal y el espacio libre; la reintentaremos',
  tone: 'danger',
};

/**
 * Returns `runDownload(addToSelection, documents, successText)`. It awaits `addToSelection`, then
 * reports whether the files of `documents` have arrived.
 */
export function useRunDownload() {
  const { downloadStore } = useSession();
  const runAction = useRunAction();
  const showToast = useShowToast();
  return async function runDownload(addToSelection, documents, successText) {
    if (!(await runAction(addToSelection))) return;
    const { filesById } = downloadStore.getState();
    if (documents.every(({ id }) => id in filesById)) showToast({ text: successText });
    else if (documents.some(({ id }) => downloadStore.isPending(id)))
      showToast(onlineManager.isOnline() ? FAILURE_TOAST : POSTPONED_TOAST);
  };
}
