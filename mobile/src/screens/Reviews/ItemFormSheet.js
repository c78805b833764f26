import { newReviewItemSchema } from '@lindero/domain/reviews';
import { useAddReviewItem, useEditReviewItem } from '../../api/reviews.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { TextField } from '../../components/ui/TextField.js';
import { useForm } from '../../lib/useForm.js';

/** Renames `item` or, without one, adds an item to the review. */
export function ItemFormSheet({ reviewId, item, onClose }) {
  const addItem = useAddReviewItem(reviewId);
  const editItem = useEditReviewItem(reviewId);
  const showToast = useShowToast();
  const form = useForm({
    initialValues: { label: item?.label ?? '' },
    schema: newReviewItemSchema,
    async onSubmit({ label }) {
      if (item) await editItem.mutateAsync({ itemId: item.id, label });
      else await addItem.mutateAsync({ label });
      onClose();
      showToast({ text: item ? 'Punto guardado' : 'Punto agregado al final de la lista' });
    },
  });
  return (
    <EditorSheet
      title={item ? 'Editar punto' : 'Nuevo punto'}
      form={form}
      submitTitle="Guardar punto"
      onClose={onClose}
    >
      <TextField
        label="Qué hay que revisar"
        placeholder="Por ejemplo: Planos autorizados"
        autoFocus
        multiline
        {...form.getTextFieldProps('label')}
      />
    </EditorSheet>
  );
}
