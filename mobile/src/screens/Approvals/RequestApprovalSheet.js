import { listDeciders, newApprovalSchema } from '@lindero/domain/approvals';
import { formatMxn } from '@lindero/domain/money';
import { useRequestApproval } from '../../api/approvals.js';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { AmountField } from '../../components/AmountField.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { ChoiceField } from '../../components/ui/ChoiceField.js';
import { LabeledValue } from '../../components/ui/LabeledValue.js';
import { NoteField } from '../../components/ui/NoteField.js';
import { useForm } from '../../lib/useForm.js';
import { NoDeciderNotice } from './NoDeciderNotice.js';
import { RejectionNotice } from './RejectionNotice.js';

const TARGET_STAGE_OPTIONS = [
  { value: 'en_proceso', label: 'Sigue en proceso' },
  { value: 'concluido', label: 'Queda concluido' },
];
const APPROVER_ROLE_OPTIONS = [
  { value: 'approver', label: 'Cualquier aprobador' },
  { value: 'admin', label: 'Un administrador' },
];

/**
 * `subject` is `{ type, id, title, amountMxn? }`. If its `latestApproval` was rejected, the form
 * shows the reason and starts with the same choices.
 */
export function RequestApprovalSheet({ subject, latestApproval, onClose }) {
  const user = useCurrentUser();
  const { users } = usePortfolio();
  const showToast = useShowToast();
  const requestApproval = useRequestApproval();
  const isProcedure = subject.type === 'procedure';
  const rejectedApproval = latestApproval?.state === 'rejected' ? latestApproval : null;
  const form = useForm({
    initialValues: {
      subjectType: subject.type,
      subjectId: subject.id,
      approverRole: rejectedApproval?.approverRole ?? 'approver',
      requestNote: '',
      ...(isProcedure && {
        amountMxn: formatMxn(subject.amountMxn),
        targetStage: rejectedApproval?.targetStage ?? 'en_proceso',
      }),
    },
    schema: newApprovalSchema,
    async onSubmit(fields) {
      await requestApproval.mutateAsync(fields);
      showToast({ text: 'Solicitud enviada' });
      onClose();
    },
  });
  const { approverRole } = form.values;
  const deciders = listDeciders(users, { requestedBy: user.id, approverRole, state: 'pending' });
  return (
    <EditorSheet
      title="Solicitar aprobación"
      subtitle={subject.title}
      form={form}
      submitTitle="Enviar solicitud"
      onClose={onClose}
    >
      {rejectedApproval && <RejectionNotice approval={rejectedApproval} />}
      {isProcedure && (
        <>
          <AmountField label="Importe por aprobar (MXN)" {...form.getTextFieldProps('amountMxn')} />
          <ChoiceField
            label="Si se aprueba, el trámite"
            options={TARGET_STAGE_OPTIONS}
            {...form.getFieldProps('targetStage')}
          />
        </>
      )}
      {subject.type === 'expense' && (
        <LabeledValue label="Importe por aprobar (MXN)" value={formatMxn(subject.amountMxn)} />
      )}
      <ChoiceField
        label="Quién debe resolverla"
        options={APPROVER_ROLE_OPTIONS}
        {...form.getFieldProps('approverRole')}
      />
      {deciders.length === 0 && <NoDeciderNotice approverRole={approverRole} />}
      <NoteField
        label="Nota (opcional)"
        placeholder="Lo que debe saber quien la resuelva"
        {...form.getFieldProps('requestNote')}
      />
    </EditorSheet>
  );
}
