import { transitionSchema } from '@lindero/domain/procedures';
import { useProcedure, useTransitionProcedure } from '../../api/procedures.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { Notice } from '../../components/ui/Notice.js';
import { useForm } from '../../lib/useForm.js';
import { NoteField } from '../../components/ui/NoteField.js';

export function CancelProcedureSheet({ procedureId, onClose }) {
  const { procedure } = useProcedure(procedureId);
  const showToast = useShowToast();
  const transitionProcedure = useTransitionProcedure(procedureId);
  const form = useForm({
    initialValues: { stage: 'cancelado', note: '' },
    schema: transitionSchema,
    async onSubmit(transition) {
      await transitionProcedure.mutateAsync({ ...transition, updatedAt: procedure.updatedAt });
      showToast({ text: 'Trámite cancelado' });
      onClose();
    },
  });
  return (
    <EditorSheet
      title="¿Cancelar el trámite?"
      subtitle={procedure.title}
      form={form}
      submitTitle="Sí, cancelar el trámite"
      submitButtonProps={{ variant: 'tinted', tone: 'danger' }}
      onClose={onClose}
    >
      <Notice tone="warning" text="No podrá reabrirse, y sus solicitudes pendientes se retirarán" />
      <NoteField
        label="Motivo (opcional)"
        placeholder="Quedará en el historial del trámite"
        {...form.getFieldProps('note')}
      />
    </EditorSheet>
  );
}
