import { formatDate, formatExpiry } from '@lindero/domain/date-formatting';
import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { getSlotExpiry } from '@lindero/domain/report-lists';
import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { capitalizeText } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';
import { RenewalButton } from '../Procedures/RenewalButton.js';
import { useStartUpload } from '../Upload/useStartUpload.js';

/** Opens the slot's document or, if it is missing, its property. */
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
        action={status !== 'vigente' && <SlotAction slot={slot} />}
        onPress={openSlot}
      >
        <AppText variant="secondaryStrong" color={SLOT_STATUS_TONES[status]}>
          {formatValidity(status, getSlotExpiry(portfolio, slot), portfolio.today)}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}

function SlotAction({ slot: { propertyId, typeId, document } }) {
  const { documentTypesById, propertiesById } = usePortfolio();
  const startUpload = useStartUpload();
  if (document) return <RenewalButton document={document} />;
  return (
    <Button
      title="Subir"
      label={`Subir: ${documentTypesById.get(typeId).name}, ${propertiesById.get(propertyId).name}`}
      icon="cloud-upload-outline"
      size="small"
      onPress={() => startUpload({ propertyId, typeId })}
    />
  );
}

function formatValidity(status, expiresOn, today) {
  if (!expiresOn) return capitalizeText(SLOT_STATUS_LABELS[status].singular);
  if (status === 'vigente') return `Vigente hasta el ${formatDate(expiresOn)}`;
  return formatExpiry(expiresOn, today);
}
