import { formatMxn } from '@lindero/domain/money';
import { PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { hasRole } from '@lindero/domain/roles';
import { StyleSheet, View } from 'react-native';
import { useDecideApproval, useWithdrawApproval } from '../../api/approvals.js';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { useConfirm } from '../../components/ConfirmDialog.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Columns } from '../../components/ui/Columns.js';
import { useRunAction } from '../../components/useRunAction.js';
import { SPACING } from '../../constants/layout.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { ApprovalStateBadge } from './ApprovalStateBadge.js';
import { RejectionSheet } from './RejectionSheet.js';

/** What the user can do with a pending `approval`. A member gets no decision buttons. */
export function ApprovalActions({ approval, isInSubject }) {
  const isApprover = hasRole(useCurrentUser(), 'approver');
  const property = usePortfolio().propertiesById.get(approval.propertyId);
  if (property?.archived) return <PendingStatus />;

  // An admin can withdraw any request; beside a decision, that is offered only on its subject.
  const offersWithdrawal = approval.canWithdraw && (isInSubject || !approval.canDecide);
  const withdrawButton = offersWithdrawal && <WithdrawButton approval={approval} />;
  if (isApprover)
    return (
      <>
        <DecisionButtons approval={approval} />
        {withdrawButton}
      </>
    );
  return <PendingStatus action={withdrawButton} />;
}

function PendingStatus({ action }) {
  return (
    <View style={styles.status}>
      <ApprovalStateBadge state="pending" />
      {action}
    </View>
  );
}

function DecisionButtons({ approval }) {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const openOverlay = useOpenOverlay();
  const runAction = useRunAction();
  const decideApproval = useDecideApproval(approval.id);
  const refusalReason = approval.refusalReason ?? (isOnline ? null : 'Requiere conexión');
  const isDisabled = refusalReason !== null || decideApproval.isPending;

  async function confirmApproval() {
    const isConfirmed = await confirm({
      title: approval.amountMxn
        ? `¿Aprobar ${formatMxn(approval.amountMxn)}?`
        : '¿Aprobar el documento?',
      message: describeRequest(approval),
      tone: 'success',
      confirmTitle: 'Sí, aprobar',
    });
    if (isConfirmed)
      await runAction(
        () => decideApproval.mutateAsync({ state: 'approved' }),
        'Solicitud aprobada',
      );
  }

  return (
    <>
      <Columns>
        <Button
          title="Rechazar"
          label={`Rechazar ${approval.subjectTitle}`}
          icon="close"
          tone="danger"
          size="medium"
          disabled={isDisabled}
          onPress={() => openOverlay(RejectionSheet, { approval })}
        />
        <Button
          title="Aprobar"
          label={`Aprobar ${approval.subjectTitle}`}
          icon="checkmark"
          tone="success"
          size="medium"
          disabled={isDisabled}
          isLoading={decideApproval.isPending}
          onPress={confirmApproval}
        />
      </Columns>
      {refusalReason && (
        <AppText variant="secondary" isCentered>
          {refusalReason}
        </AppText>
      )}
    </>
  );
}

function WithdrawButton({ approval }) {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const withdrawApproval = useWithdrawApproval(approval.id);

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: '¿Retirar la solicitud?',
      message:
        approval.subjectType === 'procedure'
          ? 'El trámite volverá a su etapa anterior.'
          : 'Podrá solicitarse de nuevo más tarde.',
      icon: 'arrow-undo-outline',
      confirmTitle: 'Retirar',
    });
    if (isConfirmed) await runAction(withdrawApproval.mutateAsync, 'Solicitud retirada');
  }

  return (
    <Button
      title="Retirar solicitud"
      variant="text"
      size="small"
      isLoading={withdrawApproval.isPending}
      onPress={confirmWithdrawal}
      style={styles.withdrawButton}
    />
  );
}

function describeRequest({ subjectTitle, propertyName, targetStage }) {
  const subject = `${subjectTitle} · ${propertyName}`;
  return targetStage
    ? `${subject}\nEl trámite pasará a «${PROCEDURE_STAGE_LABELS[targetStage]}».`
    : subject;
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  withdrawButton: { marginVertical: -SPACING.xs },
});
