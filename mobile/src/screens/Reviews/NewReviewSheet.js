import { REVIEW_CHECKLISTS } from '@lindero/domain/review-checklists';
import { newReviewSchema } from '@lindero/domain/reviews';
import { useNavigation } from '@react-navigation/native';
import { useCreateReview } from '../../api/reviews.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { PropertyField } from '../../components/PropertyField.js';
import { SelectField } from '../../components/SelectField.js';
import { AppText } from '../../components/ui/AppText.js';
import { useForm } from '../../lib/useForm.js';
import { ReviewFields } from './ReviewFields.js';

const DEFAULT_CHECKLIST_KEY = 'compra';
const CHECKLIST_ICONS = {
  compra: 'pricetag-outline',
  arrendamiento: 'key-outline',
  financiamiento: 'cash-outline',
};
const CHECKLIST_OPTIONS = [
  ...Object.entries(REVIEW_CHECKLISTS).map(([key, { name, items }]) => ({
    value: key,
    label: name,
    description: `${items.length} puntos`,
    icon: CHECKLIST_ICONS[key],
  })),
  { value: null, label: 'En blanco', description: 'Tú agregas los puntos', icon: 'create-outline' },
];

const getDefaultName = (checklistKey) => REVIEW_CHECKLISTS[checklistKey]?.name ?? '';

/** Creates a review and opens it. Without `property`, the user chooses one. */
export function NewReviewSheet({ property, onClose }) {
  const navigation = useNavigation();
  const createReview = useCreateReview();
  const form = useForm({
    initialValues: {
      propertyId: property?.id ?? '',
      checklistKey: DEFAULT_CHECKLIST_KEY,
      name: getDefaultName(DEFAULT_CHECKLIST_KEY),
      dueOn: null,
    },
    schema: newReviewSchema,
    async onSubmit(fields) {
      const review = await createReview.mutateAsync(fields);
      onClose();
      navigation.navigate('Review', { reviewId: review.id });
    },
  });

  function changeChecklist(checklistKey) {
    form.setValues((values) => {
      const hasDefaultName = values.name === getDefaultName(values.checklistKey);
      return {
        ...values,
        checklistKey,
        name: hasDefaultName ? getDefaultName(checklistKey) : values.name,
      };
    });
  }

  return (
    <EditorSheet
      title="Nueva revisión"
      subtitle={property?.name}
      form={form}
      submitTitle="Crear revisión"
      onClose={onClose}
    >
      {!property && <PropertyField {...form.getFieldProps('propertyId')} />}
      <SelectField
        label="Lista de revisión"
        options={CHECKLIST_OPTIONS}
        {...form.getFieldProps('checklistKey')}
        onChange={changeChecklist}
        footer={
          form.values.checklistKey && (
            <AppText variant="secondary">
              Cada punto empieza vinculado a su documento del expediente, para que lo revises y lo
              marques.
            </AppText>
          )
        }
      />
      <ReviewFields form={form} />
    </EditorSheet>
  );
}
