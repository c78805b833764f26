import { reviewChangesSchema } from '@lindero/domain/reviews';
import { useEditReview } from '../../api/reviews.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useForm } from '../../lib/useForm.js';
import { ReviewFields } from './ReviewFields.js';

export function EditReviewSheet({ review, onClose }) {
  const editReview = useEditReview(review.id);
  const form = useForm({
    initialValues: { name: review.name, dueOn: review.dueOn },
    schema: reviewChangesSchema,
    async onSubmit({ name, dueOn }) {
      // Sending an unchanged field would revert a colleague's concurrent edit of it.
      await editReview.mutateAsync({
        ...(name !== review.name && { name }),
        ...(dueOn !== review.dueOn && { dueOn }),
      });
      onClose();
    },
  });
  return (
    <EditorSheet
      title="Editar revisión"
      subtitle={review.propertyName}
      form={form}
      submitTitle="Guardar cambios"
      onClose={onClose}
    >
      <ReviewFields form={form} />
    </EditorSheet>
  );
}
