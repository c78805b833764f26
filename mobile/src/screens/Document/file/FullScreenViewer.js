import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePortfolio } from '../../../api/portfolio.js';
import { FullScreenOverlay } from '../../../components/FullScreenOverlay.js';
import { getDocumentHeading } from '../../../lib/documentSummary.js';
import { useDocumentFile } from '../useDownloads.js';
import { FileError, FileProgress } from './FilePlaceholder.js';
import { FileView } from './FileView.js';
import { ViewerCard } from './ViewerCard.js';

/** An overlay, not a route, so that it opens above a sheet and leaves the sheet's form mounted. */
export function FullScreenViewer({ document, onClose }) {
  const { bottom } = useSafeAreaInsets();
  const { title, subtitle } = getDocumentHeading(document, usePortfolio());

  return (
    <FullScreenOverlay
      title={title}
      subtitle={subtitle}
      closeLabel="Cerrar el archivo"
      onDismiss={onClose}
      style={{ paddingBottom: bottom }}
    >
      <ViewerContent document={document} />
    </FullScreenOverlay>
  );
}

function ViewerContent({ document }) {
  const { file, query } = useDocumentFile(document);
  if (file) return <FileView file={file} isFullScreen />;
  if (!query.isError) return <FileProgress documentId={document.id} />;
  return (
    <ViewerCard>
      <FileError query={query} />
    </ViewerCard>
  );
}
