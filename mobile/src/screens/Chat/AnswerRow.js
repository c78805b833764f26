import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ui/ListRow.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';

const ICONS_BY_KIND = {
  property: 'business-outline',
  procedure: 'clipboard-outline',
  approval: 'checkmark-done-outline',
  review: 'checkbox-outline',
};

/** One of the `details.rows` of an assistant's answer. It opens its subject. */
export function AnswerRow({ row }) {
  const navigation = useNavigation();
  const isDocument = row.kind === 'document';
  return (
    <ListRow
      icon={isDocument ? getDocumentTypeIcon(row.typeKey) : ICONS_BY_KIND[row.kind]}
      tone={isDocument ? SLOT_STATUS_TONES[row.status] : 'accent'}
      title={row.title}
      subtitle={row.subtitle}
      onPress={() => openSubject(navigation, row)}
    />
  );
}

/** A missing document has a null `id`, and opens its property. */
function openSubject(navigation, { kind, id, propertyId }) {
  if (kind === 'document' && id) navigation.navigate('Document', { documentId: id });
  else if (kind === 'procedure') navigation.navigate('Procedure', { procedureId: id });
  else if (kind === 'review') navigation.navigate('Review', { reviewId: id });
  else if (kind === 'approval') navigation.navigate('Approval', { approvalId: id });
  else navigation.navigate('Property', { propertyId });
}
