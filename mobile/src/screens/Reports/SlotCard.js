import { formatDate, formatExpiry } from '@lindero/domain/date-formatting';
import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { getSlotExpiry } from '@lindero/domain/report-lists';
import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { capitalizeText } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';

/** Opens the slot's document or, if it is missing, the property where it can be uploaded. */
export function SlotCard({ slot }) {
  const navigation = useNavigation();
  const portfolio = usePortfolio();
  const { propertyId, typeId, document, status } = slot;
  const documentType = portfolio.documentTypesById.get(typeId);

  function openSlot() {
    if (document) navigation.navigate('Document', { documentId: document.id });
    else navigation.navigate('Property', { propertyId });
  }

  return (
    <RowGroup>
      <ListRow
        icon={getDocumentTypeIcon(documentType.key)}
        tone={SLOT_STATUS_TONES[status]}
        title={formatDocumentTitle(documentType, document?.label)}
        subtitle={portfolio.propertiesById.get(propertyId).name}
        onPress={openSlot}
      >
        <AppText variant="secondaryStrong" color={SLOT_STATUS_TONES[status]}>
          {formatValidity(status, getSlotExpiry(portfolio, slot), portfolio.today)}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}

function formatValidity(status, expiresOn, today) {
  if (!expiresOn) return capitalizeText(SLOT_STATUS_LABELS[status].singular);
  if (status === 'vigente') return `Vigente hasta el ${formatDate(expiresOn)}`;
  return `${formatExpiry(expiresOn, today)} · ${formatDate(expiresOn)}`;
}
