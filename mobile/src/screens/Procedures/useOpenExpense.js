import { formatMxn } from '@lindero/domain/money';
import { hasRole } from '@lindero/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../api/portfolio.js';
import { useDeleteExpense } from '../../api/procedures.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { useRunAction } from '../../components/useRunAction.js';
import { RequestApprovalSheet } from '../Approvals/RequestApprovalSheet.js';

/**
 * Returns a function that opens the menu of `expense` or, if it cannot change, its request. Returns
 * undefined when the user has access to neither.
 */
export function useOpenExpense({ procedureId, expense, canEdit }) {
  const user = useCurrentUser();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const deleteExpense = useDeleteExpense(procedureId);
  const { id, concept, amountMxn, approval } = expense;
  const canViewRequest =
    approval !== null && (approval.requestedBy === user.id || hasRole(user, 'approver'));
  const canChange = canEdit && approval?.state !== 'pending' && approval?.state !== 'approved';

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: '¿Eliminar el gasto?',
      message: `${concept} · ${formatMxn(amountMxn)}`,
      tone: 'danger',
      icon: 'trash-outline',
      confirmTitle: 'Eliminar',
    });
    if (isConfirmed) await runAction(() => deleteExpense.mutateAsync(id), 'Gasto eliminado');
  }

  const openRequest = () => navigation.navigate('Approval', { approvalId: approval.id });
  if (!canChange) return canViewRequest ? openRequest : undefined;

  const subject = { type: 'expense', id, title: concept, amountMxn };
  const actions = [
    canViewRequest && { title: 'Ver la solicitud', icon: 'eye-outline', onPress: openRequest },
    {
      title: 'Solicitar aprobación',
      icon: 'checkmark-done-outline',
      onPress: () => openOverlay(RequestApprovalSheet, { subject, latestApproval: approval }),
    },
    { title: 'Eliminar gasto', icon: 'trash-outline', tone: 'danger', onPress: confirmDeletion },
  ];
  return () => openOverlay(MenuSheet, { title: concept, subtitle: formatMxn(amountMxn), actions });
}
