import { SUBJECT_TYPE_LABELS } from '@lindero/domain/approvals';
import { formatElapsedTime } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCurrentUser } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { formatShortName } from '../../lib/personNames.js';
import { useDevice } from '../../lib/services.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { ApprovalActions } from './ApprovalActions.js';
import { ApprovalStateBadge } from './ApprovalStateBadge.js';
import { NoDeciderNotice } from './NoDeciderNotice.js';

const SUBJECT_ICONS = {
  procedure: 'clipboard-outline',
  document: 'document-text-outline',
  expense: 'cash-outline',
};

/** With `isInSubject`, the card is on its subject's screen, so it neither names nor opens it. */
export function ApprovalCard({ approval, isInSubject = false }) {
  const isPending = approval.state === 'pending';
  return (
    <Card>
      {!isInSubject && <SubjectLink approval={approval} />}
      <RequestSummary
        approval={approval}
        title={isInSubject ? 'Solicitud de aprobación' : approval.propertyName}
      />
      {approval.requestNote && <AppText selectable>{`«${approval.requestNote}»`}</AppText>}
      {approval.lacksDecider && <NoDeciderNotice approverRole={approval.approverRole} />}
      {/* The key keeps a recycled row from inheriting another request's pending mutation. */}
      {isPending ? (
        <ApprovalActions key={approval.id} approval={approval} isInSubject={isInSubject} />
      ) : (
        <Resolution approval={approval} />
      )}
    </Card>
  );
}

function SubjectLink({ approval: { subjectType, subjectId, subjectTitle, procedureId } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const openSubject = () =>
    procedureId
      ? navigation.navigate('Procedure', { procedureId })
      : navigation.navigate('Document', { documentId: subjectId });
  return (
    <Touchable
      label={`${SUBJECT_TYPE_LABELS[subjectType]}: ${subjectTitle}`}
      onPress={openSubject}
      style={styles.subject}
    >
      {!hasLargeText && <IconTile icon={SUBJECT_ICONS[subjectType]} />}
      <View style={layoutStyles.fill}>
        <AppText variant="sectionLabel">{SUBJECT_TYPE_LABELS[subjectType]}</AppText>
        <AppText variant="rowTitle">{subjectTitle}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

function RequestSummary({
  approval: { requestedBy, requesterName, requestedAt, amountMxn },
  title,
}) {
  const styles = useStyles();
  const device = useDevice();
  const requester = requestedBy === useCurrentUser().id ? 'Tú' : formatShortName(requesterName);
  return (
    <View accessible style={styles.summary}>
      <View style={layoutStyles.shrink}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary">{`${requester} · ${formatElapsedTime(requestedAt, device.now())}`}</AppText>
      </View>
      {amountMxn && (
        <AppText variant="title" isTabular style={layoutStyles.shrink}>
          {formatMxn(amountMxn)}
        </AppText>
      )}
    </View>
  );
}

function Resolution({ approval: { state, deciderName, decidedAt, note } }) {
  const device = useDevice();
  const details = [
    deciderName && formatShortName(deciderName),
    formatElapsedTime(decidedAt, device.now()),
  ];
  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <ApprovalStateBadge state={state} />
        <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
      {note && <AppText selectable>{note}</AppText>}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  subject: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
}));
