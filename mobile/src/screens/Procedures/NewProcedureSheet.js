import { findOpenProcedure, newProcedureSchema } from '@lindero/domain/procedures';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { useCreateProcedure } from '../../api/procedures.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { PropertyField } from '../../components/PropertyField.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { Notice } from '../../components/ui/Notice.js';
import { useForm } from '../../lib/useForm.js';
import { buildFormValues, ProcedureFields } from './ProcedureFields.js';

/** Closes with the procedure to open. A `propertyId` in `initialFields` cannot be changed. */
export function NewProcedureSheet({ initialFields, onClose }) {
  const { propertyId = '', documentIds = [], kind } = initialFields;
  // Every admin gets the same alert, so another one may have just started this renewal.
  useSnapshotQuery({ refetchOnMount: 'always' });
  const { propertiesById, procedures } = usePortfolio();
  const property = propertiesById.get(propertyId);
  const existingProcedure = findOpenProcedure(procedures, documentIds[0]);
  const showToast = useShowToast();
  const createProcedure = useCreateProcedure();
  const form = useForm({
    initialValues: { ...buildFormValues(initialFields), propertyId, documentIds },
    schema: newProcedureSchema,
    async onSubmit(fields) {
      const procedure = await createProcedure.mutateAsync(fields);
      showToast({ text: 'Trámite creado' });
      onClose(procedure);
    },
  });
  return (
    <EditorSheet
      title={kind === 'renovacion' ? 'Nueva renovación' : 'Nuevo trámite'}
      subtitle={property?.name}
      form={form}
      submitTitle="Crear trámite"
      onClose={onClose}
    >
      {existingProcedure && !form.isSubmitting && (
        <Notice
          tone="warning"
          text={`Este documento ya está en trámite: ${existingProcedure.title}`}
          onPress={form.dirty ? undefined : () => onClose(existingProcedure)}
        />
      )}
      {!property && <PropertyField {...form.getFieldProps('propertyId')} />}
      <ProcedureFields form={form} />
    </EditorSheet>
  );
}
