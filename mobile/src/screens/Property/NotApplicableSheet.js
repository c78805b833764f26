import { slotOverrideSchema } from '@lindero/domain/properties';
import { useSetSlotOverride } from '../../api/properties.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { AppText } from '../../components/ui/AppText.js';
import { NoteField } from '../../components/ui/NoteField.js';
import { useForm } from '../../lib/useForm.js';

export function NotApplicableSheet({ property, documentType, onClose }) {
  const setSlotOverride = useSetSlotOverride(property.id);
  const form = useForm({
    initialValues: { isRequired: false, reason: '' },
    schema: slotOverrideSchema,
    async onSubmit(override) {
      await setSlotOverride.mutateAsync({ typeId: documentType.id, override });
      onClose();
    },
  });
  return (
    <EditorSheet
      title={documentType.name}
      subtitle={property.name}
      form={form}
      submitTitle="Marcar «No aplica»"
      onClose={onClose}
    >
      <AppText color="textSecondary">Dejará de contar como requerido en este inmueble.</AppText>
      <NoteField
        label="Motivo"
        placeholder="Por ejemplo: lo tramita el arrendatario"
        {...form.getTextFieldProps('reason')}
      />
    </EditorSheet>
  );
}
