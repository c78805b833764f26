import {
  isProcedureLocked,
  isProcedureOpen,
  procedureChangesSchema,
} from '@lindero/domain/procedures';
import { useState } from 'react';
import { useEditProcedure, useProcedure } from '../../api/procedures.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { useForm } from '../../lib/useForm.js';
import { buildFormValues, ProcedureFields } from './ProcedureFields.js';

export function EditProcedureSheet({ procedureId, onClose }) {
  const { procedure, detailQuery } = useProcedure(procedureId);
  const [baseProcedure, setBaseProcedure] = useState(procedure);
  const showToast = useShowToast();
  const editProcedure = useEditProcedure(procedureId);
  const form = useForm({
    initialValues: buildFormValues(baseProcedure),
    schema: procedureChangesSchema,
    onSubmit: saveChanges,
  });

  async function saveChanges(fields) {
    try {
      await editProcedure.mutateAsync({ ...fields, updatedAt: baseProcedure.updatedAt });
    } catch (error) {
      if (error.code === 'stale_write') await mergeConcurrentChanges();
      throw error;
    }
    showToast({ text: 'Cambios guardados' });
    onClose();
  }

  /** Keeps the fields that the user edited and updates the rest, so a second save reverts nothing. */
  async function mergeConcurrentChanges() {
    const { data: latestProcedure } = await detailQuery.refetch({ throwOnError: true });
    const baseValues = buildFormValues(baseProcedure);
    const editedValues = Object.fromEntries(
      Object.entries(form.values).filter(([name, value]) => value !== baseValues[name]),
    );
    if (isProcedureLocked(latestProcedure)) delete editedValues.costMxn;
    setBaseProcedure(latestProcedure);
    await form.setValues({ ...buildFormValues(latestProcedure), ...editedValues });
  }

  return (
    <EditorSheet title="Editar trámite" form={form} submitTitle="Guardar cambios" onClose={onClose}>
      <ProcedureFields
        form={form}
        isCostLocked={isProcedureLocked(baseProcedure)}
        isOpen={isProcedureOpen(baseProcedure)}
      />
    </EditorSheet>
  );
}
