import { formatDate } from '@lindero/domain/date-formatting';
import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';
import { getDocumentHeading, getDocumentStatus } from '../../lib/documentSummary.js';
import { LinkDocumentsSheet } from './LinkDocumentsSheet.js';
import { SectionButton } from '../../components/ui/SectionButton.js';

export function LinkedDocuments({ procedure, property, canEdit }) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { documentsById } = usePortfolio();
  const documents = procedure.documentIds
    .map((documentId) => documentsById.get(documentId))
    .filter((document) => document && !document.deletedAt)
    .sort((first, second) => Date.parse(second.uploadedAt) - Date.parse(first.uploadedAt));
  return (
    <>
      <SectionHeader
        title="Documentos"
        action={
          canEdit && (
            <SectionButton
              title="Vincular"
              label="Vincular documentos"
              onPress={() => openOverlay(LinkDocumentsSheet, { procedureId: procedure.id })}
            />
          )
        }
      />
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        <ListRow
          icon="folder-open-outline"
          tone="neutral"
          title="Ver el expediente"
          subtitle={documents.length === 0 ? 'Aún no hay documentos vinculados' : undefined}
          label="Ver el expediente"
          onPress={() => navigation.navigate('Property', { propertyId: property.id })}
        />
      </RowGroup>
    </>
  );
}

function DocumentRow({ document }) {
  const navigation = useNavigation();
  const portfolio = usePortfolio();
  return (
    <ListRow
      icon={getDocumentTypeIcon(portfolio.documentTypesById.get(document.typeId)?.key)}
      tone={
        document.state === 'filed'
          ? SLOT_STATUS_TONES[getDocumentStatus(document, portfolio)]
          : 'neutral'
      }
      title={getDocumentHeading(document, portfolio).title}
      subtitle={describeVersion(document, portfolio.today)}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}

/** "Versión 1 · venció el 27 dic 2026" */
function describeVersion({ version, state, expiresOn }, today) {
  if (version === null) return 'Por revisar';
  if (state === 'superseded') return `Versión ${version} · reemplazada`;
  if (expiresOn === null) return `Versión ${version}`;
  return `Versión ${version} · ${expiresOn < today ? 'venció' : 'vence'} el ${formatDate(expiresOn)}`;
}
