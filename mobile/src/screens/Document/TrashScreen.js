import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { TRASH_RETENTION_DAYS } from '@lindero/domain/documents';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { AppText } from '../../components/ui/AppText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { formatDaysUntilPurge, getDocumentHeading } from '../../lib/documentSummary.js';
import { RestoreButton, useRestoreRestriction } from './RestoreButton.js';
import { useDeletedDocuments } from './useDeletedDocuments.js';

export function TrashScreen() {
  useSnapshotQuery({ refetchOnMount: 'always' });
  const deletedDocuments = useDeletedDocuments();
  return (
    <Screen>
      <StackHeader
        title="Papelera"
        subtitle={`Se eliminan para siempre a los ${TRASH_RETENTION_DAYS} días`}
      />
      <ScreenList
        items={deletedDocuments}
        renderItem={(document) => <DeletedDocumentCard document={document} />}
        empty={
          <EmptyState
            icon="trash-outline"
            title="La papelera está vacía"
            message={`Si eliminas un documento, podrás restaurarlo aquí durante ${TRASH_RETENTION_DAYS} días.`}
          />
        }
      />
    </Screen>
  );
}

function DeletedDocumentCard({ document }) {
  const portfolio = usePortfolio();
  const restriction = useRestoreRestriction(document);
  const { title, subtitle } = getDocumentHeading(document, portfolio);
  const hasVersion = document.version !== null;
  const typeKey = hasVersion ? portfolio.documentTypesById.get(document.typeId).key : null;
  return (
    <RowGroup>
      <ListRow
        icon={getDocumentTypeIcon(typeKey)}
        tone="neutral"
        title={title}
        subtitle={hasVersion ? `${subtitle} · versión ${document.version}` : subtitle}
        action={
          !restriction && (
            <RestoreButton
              // The list recycles its rows, and a pending request belongs to one document.
              key={document.id}
              documentId={document.id}
              label={`Restaurar ${title}`}
              size="small"
            />
          )
        }
      >
        <AppText variant="secondaryStrong">
          {formatDaysUntilPurge(document, portfolio.today)}
        </AppText>
        {restriction && <AppText variant="secondary">{restriction}</AppText>}
      </ListRow>
    </RowGroup>
  );
}
