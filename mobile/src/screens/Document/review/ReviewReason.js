import { usePortfolio } from '../../../api/portfolio.js';
import { useOpenOverlay } from '../../../components/OverlayProvider.js';
import { Notice } from '../../../components/ui/Notice.js';
import { getDocumentHeading } from '../../../lib/documentSummary.js';
import { FullScreenViewer } from '../file/FullScreenViewer.js';

/** Why the server did not file `document`, with a link to the first copy of a duplicate. */
export function ReviewReason({ document }) {
  const portfolio = usePortfolio();
  const openOverlay = useOpenOverlay();
  if (!document.reviewReason) return null;

  const firstCopy = portfolio.documentsById.get(document.duplicateOfId);
  const heading = firstCopy?.deletedAt === null && getDocumentHeading(firstCopy, portfolio);
  return (
    <>
      <Notice tone="warning" text={document.reviewReason} />
      {heading && (
        <Notice
          icon="copy-outline"
          text={`Ver la primera copia: ${heading.title} · ${heading.subtitle}`}
          onPress={() => openOverlay(FullScreenViewer, { document: firstCopy })}
        />
      )}
    </>
  );
}
