import { newProcedureSchema } from '@lindero/domain/procedures';
import { usePortfolio } from '../../api/portfolio.js';
import { useCreateProcedure } from '../../api/procedures.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { PropertyField } from '../../components/PropertyField.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { useForm } from '../../lib/useForm.js';
import { buildFormValues, ProcedureFields } from './ProcedureFields.js';

/** Closes with the created procedure. A `propertyId` in `initialFields` cannot be changed. */
export function NewProcedureSheet({ initialFields, onClose }) {
  const { propertyId = '', documentIds = [], kind } = initialFields;
  const property = usePortfolio().propertiesById.get(propertyId);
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
      {!property && <PropertyField {...form.getFieldProps('propertyId')} />}
      <ProcedureFields form={form} />
    </EditorSheet>
  );
}
