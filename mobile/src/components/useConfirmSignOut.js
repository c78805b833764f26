import { formatCount } from '@lindero/domain/text';
import { useServices } from '../lib/services.js';
import { useUploads } from '../lib/uploads/useUploads.js';
import { useConfirm } from './ConfirmDialog.js';

/** Returns a function that signs out once the user accepts what happens to this phone's data. */
export function useConfirmSignOut() {
  const confirm = useConfirm();
  const { sessionStore } = useServices();
  const unsentUploadCount = useUploads().filter((upload) => upload.hasFile).length;

  return async function confirmSignOut() {
    const question = {
      ...describeConsequences(unsentUploadCount),
      tone: 'danger',
      icon: 'log-out-outline',
      confirmTitle: 'Cerrar sesión',
    };
    if (await confirm(question)) await sessionStore.signOut();
  };
}

function describeConsequences(unsentUploadCount) {
  if (unsentUploadCount === 0) {
    return {
      title: '¿Cerrar sesión?',
      message: 'Se borrarán de este teléfono los datos y los documentos descargados.',
    };
  }
  return {
    title: `Tienes ${formatCount(unsentUploadCount, 'carga', 'cargas')} sin enviar`,
    message:
      'Lo pendiente se queda en este teléfono y se enviará cuando vuelvas a entrar con tu cuenta.',
  };
}
