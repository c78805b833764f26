import { useConfirm } from '../../components/ConfirmDialog.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useRunAction } from '../../components/useRunAction.js';

export function ChatMenuButton({ title, conversation }) {
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function confirmClearing() {
    const isConfirmed = await confirm({
      title: '¿Borrar la conversación?',
      message: 'Se borran tus preguntas y sus respuestas, y no se puede deshacer.',
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Borrar',
    });
    if (isConfirmed) await runAction(conversation.clearHistory, 'Conversación borrada');
  }

  if (conversation.exchanges.length === 0) return null;
  const actions = [
    {
      title: 'Borrar conversación',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: confirmClearing,
    },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Opciones de la conversación"
      disabled={conversation.isPending}
      onPress={() => openOverlay(MenuSheet, { title, actions })}
    />
  );
}
