import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { formatDate, formatExpiry } from '@lindero/domain/date-formatting';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';
import { DownloadIndicator } from '../Document/DownloadIndicator.js';
import { useRenewal } from '../Procedures/useRenewal.js';

export function FiledSlotRow({ slot: { document, status }, property }) {
  const navigation = useNavigation();
  const { documentTypesById, today } = usePortfolio();
  const { openProcedure, startRenewal } = useRenewal(document);
  const documentType = documentTypesById.get(document.typeId);
  const title = formatDocumentTitle(documentType, document.label);
  const expiresOn = documentType.expires ? document.expiresOn : null;
  const validity =
    status === 'vigente' && expiresOn
      ? `Hasta el ${formatDate(expiresOn)}`
      : formatExpiry(expiresOn, today);
  const canRenew = status !== 'vigente' && !openProcedure && !property.archived;

  return (
    <ListRow
      icon={getDocumentTypeIcon(documentType.key)}
      tone={SLOT_STATUS_TONES[status]}
      title={title}
      subtitle={
        status === 'vigente' && document.version > 1
          ? `${validity} · versión ${document.version}`
          : validity
      }
      trailing={
        <>
          <DownloadIndicator document={document} />
          {openProcedure && <Badge tone="accent" text="En trámite" />}
        </>
      }
      action={
        canRenew && (
          <Button title="Renovar" label={`Renovar ${title}`} size="small" onPress={startRenewal} />
        )
      }
      hasChevron={!canRenew && !openProcedure}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}
