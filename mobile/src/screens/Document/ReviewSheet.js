import { useState } from 'react';
import { useDocument } from '../../api/documents.js';
import { useSnapshotQuery } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Sheet } from '../../components/Sheet.js';
import {
  FailedState,
  PROCESSING_POLL_INTERVAL_MS,
  ProcessingState,
} from './ClassificationStates.js';
import { ReviewForm } from './review/ReviewForm.js';

/**
 * Confirms or corrects a document. `onClose` receives the document if it is filed by then.
 * `isEditing` is for a document that the user opened from its expediente, not from an upload.
 */
export function ReviewSheet({ documentId, isEditing = false, onClose }) {
  // The form keeps the document that it started from, whatever a later request returns.
  const [document, setDocument] = useState(null);
  const query = useDocument(documentId, {
    enabled: document === null,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      state.data?.state === 'processing' && PROCESSING_POLL_INTERVAL_MS,
  });
  // The effect on the slot is predicted from the snapshot.
  useSnapshotQuery({ refetchOnMount: 'always' });

  const isLoaded = query.isSuccess && query.isFetchedAfterMount;
  if (!document && isLoaded && query.data.state !== 'processing')
    setDocument(omitOutdatedSources(query.data));

  if (!document)
    return (
      <Sheet title={isEditing ? 'Editar datos' : 'Documento'} onClose={onClose}>
        {isLoaded && !query.isPaused ? <ProcessingState /> : <DocumentPlaceholder query={query} />}
      </Sheet>
    );
  if (document.state === 'failed')
    return (
      <Sheet title={document.fileName} onClose={onClose}>
        <FailedState document={document} onDiscarded={onClose} />
      </Sheet>
    );
  return <ReviewForm document={document} mode={getMode(document, isEditing)} onClose={onClose} />;
}

function DocumentPlaceholder({ query }) {
  if (query.error?.status !== 404) return <QueryPlaceholder query={query} cardCount={3} />;
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title="Este documento se eliminó"
      message="Lo encontrarás en la papelera, dentro de Ajustes."
    />
  );
}

function getMode(document, isEditing) {
  if (document.version === null) return 'review';
  return isEditing || document.confirmedAt ? 'edit' : 'verify';
}

/** The sources explain the values that were read, which a user may have replaced on confirming. */
function omitOutdatedSources(document) {
  return document.confirmedAt ? { ...document, sources: {} } : document;
}
