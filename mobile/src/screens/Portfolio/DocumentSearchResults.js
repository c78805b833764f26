import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { MIN_DOCUMENT_SEARCH_LENGTH, useDocumentSearch } from '../../api/search.js';
import { QueryPlaceholderRow } from '../../components/QueryPlaceholderRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Notice } from '../../components/ui/Notice.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { Snippet } from './Snippet.js';

export function DocumentSearchResults({ searchText }) {
  const query = useDocumentSearch(searchText);
  if (searchText.length < MIN_DOCUMENT_SEARCH_LENGTH) return null;
  const documents = query.data?.items;
  return (
    <>
      <SectionHeader title="En el texto de los documentos" />
      {!documents && (
        <RowGroup>
          <QueryPlaceholderRow query={query} title="Búsqueda en documentos" />
        </RowGroup>
      )}
      {documents?.length === 0 && (
        <Notice tone="neutral" text={`Ningún documento menciona «${searchText}»`} />
      )}
      {documents?.length > 0 && (
        <RowGroup>
          {documents.map((document) => (
            <SearchResultRow key={document.id} document={document} searchText={searchText} />
          ))}
        </RowGroup>
      )}
      {Boolean(query.data?.nextCursor) && (
        <AppText variant="secondary" isCentered>
          Hay más resultados. Agrega otra palabra para acotar la búsqueda.
        </AppText>
      )}
    </>
  );
}

function SearchResultRow({ document, searchText }) {
  const navigation = useNavigation();
  const { documentTypesById, propertiesById } = usePortfolio();
  const documentType =
    document.version === null ? undefined : documentTypesById.get(document.typeId);
  const location = [
    propertiesById.get(document.propertyId)?.name,
    document.state === 'superseded' && 'versión anterior',
  ];
  return (
    <ListRow
      icon={getDocumentTypeIcon(documentType?.key)}
      title={documentType ? formatDocumentTitle(documentType, document.label) : document.fileName}
      subtitle={documentType ? location.filter(Boolean).join(' · ') : 'Por revisar'}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    >
      <Snippet text={document.snippet} searchText={searchText} />
    </ListRow>
  );
}
