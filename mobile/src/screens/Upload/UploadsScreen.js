import { formatInteger } from '@lindero/domain/text';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Button } from '../../components/ui/Button.js';
import { Divider } from '../../components/ui/Divider.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { usePendingUploads } from './pendingUploads.js';
import { UploadedDocumentRow, UploadRow } from './UploadRows.js';
import { flattenSections, listDocumentsFiledToday } from './uploadSections.js';
import { useStartUpload } from './useStartUpload.js';

// More rows would push this phone's uploads off a small screen.
const MAX_ROW_COUNT_ABOVE_QUEUE = 2;

/** With the `propertyId` parameter, it lists only that property's uploads. */
export function UploadsScreen({ route }) {
  const propertyId = route.params?.propertyId;
  const property = usePortfolio().propertiesById.get(propertyId);
  const startUpload = useStartUpload();
  const [expandedTitle, setExpandedTitle] = useState(null);
  const items = flattenSections(useSections(propertyId), expandedTitle);

  return (
    <Screen>
      <StackHeader
        title="Cargas"
        subtitle={property?.name ?? 'Se envían solas al recuperar la conexión'}
      />
      <ScreenList
        items={items}
        getItemType={(item) => item.kind}
        ItemSeparatorComponent={null}
        renderItem={(item) =>
          item.kind === 'header' ? (
            <HeaderItem {...item} onExpand={setExpandedTitle} />
          ) : (
            <RowItem {...item} />
          )
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title="No hay cargas pendientes"
            message="Aquí verás lo que se está enviando y los documentos que falta revisar."
          >
            {!property?.archived && (
              <Button
                title="Subir documento"
                icon="camera"
                variant="filled"
                onPress={() => startUpload({ propertyId })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

function useSections(propertyId) {
  const { documents, today } = usePortfolio();
  const { id: userId } = useCurrentUser();
  const { activeUploads, refusedUploads, reviewDocuments, failedDocuments } =
    usePendingUploads(propertyId);
  const filedDocuments = useMemo(
    () =>
      listDocumentsFiledToday(documents, { userId, today }).filter(
        (document) => !propertyId || document.propertyId === propertyId,
      ),
    [documents, userId, today, propertyId],
  );
  // Decided once, so that sections do not swap while uploads finish.
  const [isReviewSectionFirst] = useState(reviewDocuments.length <= MAX_ROW_COUNT_ABOVE_QUEUE);

  const createUploadRow = (upload) => ({ id: upload.id, kind: 'upload', upload });
  const createDocumentRow = (document) => ({ id: document.id, kind: 'document', document });
  const reviewSection = { title: 'Por revisar', rows: reviewDocuments.map(createDocumentRow) };
  const queueSections = [
    { title: 'En curso', rows: activeUploads.map(createUploadRow) },
    {
      title: 'No se pudo subir',
      rows: [...refusedUploads.map(createUploadRow), ...failedDocuments.map(createDocumentRow)],
    },
  ];
  const filedSection = { title: 'Guardados hoy', rows: filedDocuments.map(createDocumentRow) };
  return isReviewSectionFirst
    ? [reviewSection, ...queueSections, filedSection]
    : [...queueSections, reviewSection, filedSection];
}

function HeaderItem({ title, rowCount, canExpand, isExpanded, onExpand }) {
  const styles = useStyles();
  const buttonTitle = isExpanded ? 'Ver menos' : 'Ver todo';
  return (
    <View style={!canExpand && styles.header}>
      <SectionHeader
        title={title}
        count={formatInteger(rowCount)}
        action={
          canExpand && (
            <Button
              title={buttonTitle}
              label={`${buttonTitle}: ${title}`}
              variant="text"
              size="small"
              onPress={() => onExpand(isExpanded ? null : title)}
            />
          )
        }
      />
    </View>
  );
}

/** Consecutive rows draw one card between them, as a RowGroup would without virtualization. */
function RowItem({ upload, document, isFirst, isLast }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {upload ? <UploadRow upload={upload} /> : <UploadedDocumentRow document={document} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: SPACING.md },
  row: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
