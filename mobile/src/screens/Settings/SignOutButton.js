import { formatCount } from '@lindero/domain/text';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { Button } from '../../components/ui/Button.js';
import { useServices } from '../../lib/services.js';
import { useUnsentUploadCount } from '../../lib/uploads/useUnsentUploadCount.js';

export function SignOutButton() {
  const confirm = useConfirm();
  const { sessionStore } = useServices();
  const unsentUploadCount = useUnsentUploadCount();

  async function signOut() {
    const question = {
      ...describeConsequences(unsentUploadCount),
      tone: 'danger',
      icon: 'log-out-outline',
      confirmTitle: 'Cerrar sesión',
    };
    if (await confirm(question)) await sessionStore.signOut();
  }

  return <Button title="Cerrar sesión" icon="log-out-outline" tone="danger" onPress={signOut} />;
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
