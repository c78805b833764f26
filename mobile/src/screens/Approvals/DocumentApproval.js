import { formatDocumentTitle } from '@lindero/domain/documents';
import { useDocumentApprovals } from '../../api/approvals.js';
import { usePortfolio } from '../../api/portfolio.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { QueryPlaceholderRow } from '../../components/QueryPlaceholderRow.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { ApprovalCard } from './ApprovalCard.js';
import { RequestApprovalSheet } from './RequestApprovalSheet.js';

/** Shows the latest sign-off of `document`, and lets the user request one for a current version. */
export function DocumentApproval({ document }) {
  const query = useDocumentApprovals(document.id);
  const property = usePortfolio().propertiesById.get(document.propertyId);
  const latestApproval = query.data?.[0];
  const isWritable = document.state === 'filed' && !property.archived;
  const canRequest = isWritable && !['pending', 'approved'].includes(latestApproval?.state);
  if (!latestApproval && !isWritable) return null;
  return (
    <>
      <SectionHeader title="Aprobación" />
      {latestApproval && <ApprovalCard approval={latestApproval} isInSubject />}
      {canRequest && (
        <RowGroup>
          {query.data ? (
            <RequestRow document={document} latestApproval={latestApproval} />
          ) : (
            <QueryPlaceholderRow query={query} title="Visto bueno" />
          )}
        </RowGroup>
      )}
    </>
  );
}

function RequestRow({ document, latestApproval }) {
  const openOverlay = useOpenOverlay();
  const documentType = usePortfolio().documentTypesById.get(document.typeId);
  const subject = {
    type: 'document',
    id: document.id,
    title: formatDocumentTitle(documentType, document.label),
  };
  return (
    <ListRow
      icon="checkmark-done-outline"
      title="Solicitar aprobación"
      subtitle="Pide el visto bueno de esta versión"
      label="Solicitar aprobación"
      onPress={() => openOverlay(RequestApprovalSheet, { subject, latestApproval })}
    />
  );
}
