import { useConfirm } from '../../components/ConfirmDialog.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useSession } from '../../lib/services.js';

/** Returns `discardUpload(upload)`, which asks first if it would delete a file. */
export function useDiscardUpload() {
  const { uploadQueue } = useSession();
  const confirm = useConfirm();
  const runAction = useRunAction();
  return async function discardUpload({ id, fileName, hasFile }) {
    const question = {
      title: '¿Descartar esta carga?',
      message: `«${fileName}» no se ha enviado y se quitará de Lindero.`,
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Descartar',
      cancelTitle: 'Conservar',
    };
    if (!hasFile || (await confirm(question))) await runAction(() => uploadQueue.discardUpload(id));
  };
}
