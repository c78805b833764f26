import { formatDate, formatExpiry } from '@lindero/domain/date-formatting';
import { useNavigation } from '@react-navigation/native';
import { useGroupAlerts } from '../../api/alerts.js';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadMoreButton } from '../../components/LoadMoreButton.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { PROPERTY_TYPE_ICONS } from '../../constants/icons.js';
import { RenewalButton } from '../Procedures/RenewalButton.js';

/** The documents behind one row of the inbox, which share a type and an expiry date. */
export function AlertGroupScreen({ route }) {
  const query = useGroupAlerts(route.params.groupKey);
  // An alert can name a document that is newer than the snapshot.
  useSnapshotQuery({ refetchOnMount: 'always' });
  const portfolio = usePortfolio();
  const alerts = query.data;
  const documents = (alerts ?? [])
    .map(({ documentId }) => portfolio.documentsById.get(documentId))
    .filter((document) => document?.state === 'filed');
  return (
    <Screen>
      <StackHeader {...getHeading(documents[0], portfolio)} />
      <ScreenList
        items={documents}
        renderItem={(document) => <ExpiringDocumentRow document={document} />}
        empty={
          alerts?.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Ya no hay nada pendiente"
              message="Estos documentos se renovaron o cambiaron de fecha."
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        footer={<LoadMoreButton query={query} />}
      />
    </Screen>
  );
}

function ExpiringDocumentRow({ document }) {
  const navigation = useNavigation();
  const property = usePortfolio().propertiesById.get(document.propertyId);
  return (
    <RowGroup>
      <ListRow
        icon={PROPERTY_TYPE_ICONS[property.type]}
        title={property.name}
        subtitle={document.label ?? property.municipality}
        action={<RenewalButton document={document} />}
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
      />
    </RowGroup>
  );
}

function getHeading(document, { documentTypesById, today }) {
  if (!document?.expiresOn) return { title: 'Vencimientos' };
  return {
    title: documentTypesById.get(document.typeId).name,
    subtitle: `${formatExpiry(document.expiresOn, today)} · ${formatDate(document.expiresOn)}`,
  };
}
