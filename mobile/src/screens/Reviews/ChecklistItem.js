import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatShortDate } from '@lindero/domain/date-formatting';
import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { REVIEW_FLAG_LABELS } from '@lindero/domain/reviews';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { useToggleReviewItem } from '../../api/reviews.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { Checkbox } from '../../components/ui/Checkbox.js';
import { Chip } from '../../components/ui/Chip.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useRunAction } from '../../components/useRunAction.js';
import { SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useItemActions } from './useItemActions.js';

// Memoized, so that a toggle renders one item instead of the whole checklist.
export const ChecklistItem = memo(function ChecklistItem({
  reviewId,
  propertyId,
  item,
  isReadOnly,
}) {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const runAction = useRunAction();
  const toggleItem = useToggleReviewItem(reviewId);
  const actions = useItemActions({ reviewId, propertyId, item });

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <Checkbox
            label={item.label}
            value={item.done}
            disabled={isReadOnly}
            onChange={(done) => runAction(() => toggleItem.mutateAsync({ itemId: item.id, done }))}
            textStyle={item.done && styles.doneLabel}
          />
        </View>
        {!isReadOnly && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Opciones de ${item.label}`}
            variant="plain"
            onPress={() => openOverlay(MenuSheet, { title: item.label, actions })}
          />
        )}
      </View>
      <View style={styles.details}>
        {item.documentId && <LinkedDocumentChip documentId={item.documentId} />}
        {item.flag && (
          <Badge
            tone="warning"
            icon="warning"
            text={REVIEW_FLAG_LABELS[item.flag]}
            style={styles.detail}
          />
        )}
        {item.done && item.doneAt && <CompletionNote item={item} style={styles.detail} />}
      </View>
    </Card>
  );
});

/** The document can be an upload without a type yet, or newer than the snapshot. */
function LinkedDocumentChip({ documentId }) {
  const navigation = useNavigation();
  const { documentsById, documentTypesById } = usePortfolio();
  const document = documentsById.get(documentId);
  const documentType = documentTypesById.get(document?.typeId);
  const title = documentType
    ? formatDocumentTitle(documentType, document.label)
    : (document?.fileName ?? 'Documento');
  return (
    <Chip
      text={title}
      label={`Abrir ${title}`}
      icon={getDocumentTypeIcon(documentType?.key)}
      isTinted
      onPress={() => navigation.navigate('Document', { documentId })}
    />
  );
}

function CompletionNote({ item, style }) {
  const { usersById, today } = usePortfolio();
  const user = usersById.get(item.doneBy);
  const date = formatShortDate(getLocalTime(item.doneAt).date, today);
  return (
    <AppText variant="caption" style={style}>
      {user ? `Revisó ${user.displayName} · ${date}` : `Revisado el ${date}`}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 6, paddingLeft: 14, paddingRight: SPACING.xs },
  doneLabel: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  details: { alignItems: 'flex-start', paddingLeft: SPACING.xxxl, paddingRight: SPACING.md },
  detail: { maxWidth: '100%', marginBottom: 6 },
}));
