import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatShortDate } from '@lindero/domain/date-formatting';
import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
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
import { Icon } from '../../components/ui/Icon.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useRunAction } from '../../components/useRunAction.js';
import { SPACING } from '../../constants/layout.js';
import { getDocumentHeading } from '../../lib/documentSummary.js';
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
  return (
    <Card style={styles.card}>
      {isReadOnly ? (
        <ReadOnlyLabel item={item} />
      ) : (
        <ItemControls reviewId={reviewId} propertyId={propertyId} item={item} />
      )}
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

function ItemControls({ reviewId, propertyId, item }) {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const runAction = useRunAction();
  const toggleItem = useToggleReviewItem(reviewId);
  const actions = useItemActions({ reviewId, propertyId, item });
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Checkbox
          label={item.label}
          value={item.done}
          onChange={(done) => runAction(() => toggleItem.mutateAsync({ itemId: item.id, done }))}
          textStyle={[styles.label, item.done && styles.doneLabel]}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Opciones de ${item.label}`}
        variant="plain"
        onPress={() => openOverlay(MenuSheet, { title: item.label, actions })}
      />
    </View>
  );
}

/** A disabled Checkbox would have too little contrast to read. */
function ReadOnlyLabel({ item: { label, done } }) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${label}: ${done ? 'revisado' : 'pendiente'}`}
      style={[layoutStyles.row, styles.readOnlyLabel]}
    >
      <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={24} color="textSecondary" />
      <AppText style={layoutStyles.fill}>{label}</AppText>
    </View>
  );
}

/** The document can be an upload without a type yet, or newer than the snapshot. */
function LinkedDocumentChip({ documentId }) {
  const navigation = useNavigation();
  const portfolio = usePortfolio();
  const document = portfolio.documentsById.get(documentId);
  const documentType = portfolio.documentTypesById.get(document?.typeId);
  const title = document ? getDocumentHeading(document, portfolio).title : 'Documento';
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
  label: { paddingVertical: 6 },
  readOnlyLabel: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  doneLabel: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  details: { alignItems: 'flex-start', paddingLeft: SPACING.xxxl, paddingRight: SPACING.md },
  detail: { maxWidth: '100%', marginBottom: 6 },
}));
