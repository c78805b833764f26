import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatDate } from '@lindero/domain/date-formatting';
import { Badge } from '../../components/ui/Badge.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { DownloadIndicator } from './DownloadIndicator.js';

export function VersionHistory({ versions, openDocumentId, onOpenVersion }) {
  if (versions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Versiones" />
      <RowGroup>
        {versions.map((document) => {
          const isOpen = document.id === openDocumentId;
          return (
            <ListRow
              key={document.id}
              icon={isOpen ? 'eye-outline' : 'document-outline'}
              tone={isOpen ? 'accent' : 'neutral'}
              title={`Versión ${document.version}`}
              subtitle={`Subida el ${formatDate(getLocalTime(document.uploadedAt).date)}`}
              trailing={
                <>
                  <DownloadIndicator document={document} />
                  <VersionBadge document={document} />
                </>
              }
              aria-selected={isOpen}
              hasChevron={false}
              onPress={() => onOpenVersion(document.id)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

function VersionBadge({ document }) {
  if (document.state === 'filed') return <Badge text="Actual" tone="accent" />;
  return <Badge text={document.isHistory ? 'Historial' : 'Reemplazada'} />;
}
