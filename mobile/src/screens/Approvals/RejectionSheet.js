import { decisionSchema } from '@lindero/domain/approvals';
import { useDecideApproval } from '../../api/approvals.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { NoteField } from '../../components/ui/NoteField.js';
import { getFirstName } from '../../lib/personNames.js';
import { useForm } from '../../lib/useForm.js';

export function RejectionSheet({ approval, onClose }) {
  const showToast = useShowToast();
  const decideApproval = useDecideApproval(approval.id);
  const form = useForm({
    initialValues: { state: 'rejected', note: '' },
    schema: decisionSchema,
    async onSubmit(decision) {
      await decideApproval.mutateAsync(decision);
      showToast({ text: 'Solicitud rechazada' });
      onClose();
    },
  });
  return (
    <EditorSheet
      title="¿Rechazar la solicitud?"
      subtitle={`${approval.subjectTitle} · ${approval.propertyName}`}
      form={form}
      submitTitle="Rechazar solicitud"
      submitButtonProps={{ variant: 'tinted', tone: 'danger' }}
      onClose={onClose}
    >
      <NoteField
        label="Motivo del rechazo"
        placeholder={`Dile a ${getFirstName(approval.requesterName)} qué debe cambiar`}
        autoFocus
        {...form.getFieldProps('note')}
      />
    </EditorSheet>
  );
}
