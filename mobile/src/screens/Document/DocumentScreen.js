import { useMemo } from 'react';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import {
  formatDaysUntilPurge,
  getDocumentHeading,
  isInArchivedProperty,
  listVersions,
} from '../../lib/documentSummary.js';
import { DocumentApproval } from '../Approvals/DocumentApproval.js';
import {
  FailedState,
  PROCESSING_POLL_INTERVAL_MS,
  ProcessingState,
} from './ClassificationStates.js';
import { DocumentActions } from './DocumentActions.js';
import { DocumentFieldsCard } from './DocumentFieldsCard.js';
import { DocumentMenuButton } from './DocumentMenuButton.js';
import { DocumentNotices, RenewalPrompt } from './DocumentNotices.js';
import { DocumentPreview } from './DocumentPreview.js';
import { RestoreButton, useRestoreRestriction } from './RestoreButton.js';
import { VersionHistory } from './VersionHistory.js';

export function DocumentScreen({ route, navigation }) {
  const portfolio = usePortfolio();
  const document = portfolio.documentsById.get(route.params.documentId);
  if (!document) return <UnsyncedDocument key={route.params.documentId} />;

  const heading = getDocumentHeading(document, portfolio);
  if (document.deletedAt) return <DeletedDocument heading={heading} document={document} />;
  if (document.state === 'processing') return <ProcessingDocument heading={heading} />;
  if (document.state === 'failed')
    return (
      <MessageScreen heading={heading}>
        <FailedState
          document={document}
          onDiscarded={() => navigation.isFocused() && navigation.goBack()}
        />
      </MessageScreen>
    );
  return (
    <DocumentDetail
      key={document.id}
      heading={heading}
      document={document}
      onOpenVersion={(documentId) => navigation.setParams({ documentId })}
    />
  );
}

function DocumentDetail({ heading, document, onOpenVersion }) {
  const portfolio = usePortfolio();
  const hasVersion = document.version !== null;
  const versions = useMemo(
    () => (hasVersion ? listVersions(document, portfolio) : []),
    [hasVersion, document, portfolio],
  );
  const isRenewable = document.state === 'filed' && !isInArchivedProperty(document, portfolio);
  return (
    <Screen>
      <StackHeader {...heading} action={<DocumentMenuButton document={document} />} />
      <ScreenScrollView>
        <DocumentNotices document={document} versions={versions} onOpenVersion={onOpenVersion} />
        <DocumentPreview document={document} versions={versions} onOpenVersion={onOpenVersion} />
        <DocumentFieldsCard document={document} />
        {isRenewable && <RenewalPrompt document={document} />}
        <VersionHistory
          versions={versions}
          openDocumentId={document.id}
          onOpenVersion={onOpenVersion}
        />
        {hasVersion && <DocumentApproval document={document} />}
      </ScreenScrollView>
      <DocumentActions document={document} onReplaced={onOpenVersion} />
    </Screen>
  );
}

/** A link can name a document that is newer than the snapshot, or one that was purged. */
function UnsyncedDocument() {
  const query = useSnapshotQuery({ refetchOnMount: 'always' });
  return (
    <MessageScreen heading={{ title: 'Documento' }}>
      {query.isSuccess && query.isFetchedAfterMount ? (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title="Este documento ya no existe"
          message="Se eliminó definitivamente. Busca el actual en el expediente del inmueble."
        />
      ) : (
        <QueryPlaceholder query={query} cardCount={3} />
      )}
    </MessageScreen>
  );
}

function ProcessingDocument({ heading }) {
  useSnapshotQuery({ refetchInterval: PROCESSING_POLL_INTERVAL_MS });
  return (
    <MessageScreen heading={heading}>
      <ProcessingState />
    </MessageScreen>
  );
}

function DeletedDocument({ heading, document }) {
  const { today } = usePortfolio();
  const restriction = useRestoreRestriction(document);
  const deadline = `${formatDaysUntilPurge(document, today)} para restaurarlo.`;
  return (
    <MessageScreen heading={heading}>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title="Está en la papelera"
        message={restriction ? `${deadline} ${restriction}.` : deadline}
      >
        {!restriction && <RestoreButton documentId={document.id} icon="arrow-undo-outline" />}
      </EmptyState>
    </MessageScreen>
  );
}

function MessageScreen({ heading, children }) {
  return (
    <Screen>
      <StackHeader {...heading} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
