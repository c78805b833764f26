import { APPROVAL_STATE_LABELS } from '@lindero/domain/approvals';
import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatShortDate } from '@lindero/domain/date-formatting';
import { buildTimeline, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { SPACING } from '../../constants/layout.js';
import { formatShortName } from '../../lib/personNames.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

const MARKER_SIZE = 22;

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'accent' },
  upcoming: { name: 'ellipse-outline', color: 'textSecondary' },
};
const FAILURE_MARKER = { name: 'close-circle', color: 'danger' };
const WITHDRAWAL_MARKER = { name: 'arrow-undo-circle', color: 'textSecondary' };
const STATUS_LABELS = {
  done: 'Etapa registrada',
  current: 'Etapa actual',
  upcoming: 'Etapa pendiente',
};

/** A row of the snapshot has no `stageChanges`, so its timeline starts at the current stage. */
export function StageTimeline({ procedure: { stage, stageChanges = [{ stage }] } }) {
  const styles = useStyles();
  const steps = buildTimeline({ stage, stageChanges });
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

function TimelineStep({ step, isLast }) {
  const styles = useStyles();
  const { today } = usePortfolio();
  const { status, createdAt, authorName, note } = step;
  const date = createdAt && formatShortDate(getLocalTime(createdAt).date, today);
  return (
    <View accessible accessibilityHint={STATUS_LABELS[status]} style={styles.step}>
      <View style={styles.marker}>
        <Icon size={MARKER_SIZE} {...getMarker(step)} />
        {!isLast && <View style={[styles.connector, status === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.description, !isLast && styles.spacedDescription]}>
        <View style={styles.heading}>
          <AppText
            variant={status === 'current' ? 'bodyStrong' : 'body'}
            color={status === 'upcoming' ? 'textSecondary' : 'text'}
            style={layoutStyles.shrink}
          >
            {formatStepTitle(step)}
          </AppText>
          {date && (
            <AppText variant="secondary">
              {status === 'current' ? `desde el ${date}` : date}
            </AppText>
          )}
        </View>
        {note && <AppText variant="secondary">{`${formatShortName(authorName)}: ${note}`}</AppText>}
      </View>
    </View>
  );
}

function getMarker({ stage, status, approvalState }) {
  if (stage === 'cancelado' || approvalState === 'rejected') return FAILURE_MARKER;
  return approvalState === 'withdrawn' ? WITHDRAWAL_MARKER : MARKERS[status];
}

/** A past `en_aprobacion` is named after its outcome: "Solicitud rechazada". */
function formatStepTitle({ stage, status, approvalState }) {
  return approvalState && status === 'done'
    ? `Solicitud ${APPROVAL_STATE_LABELS[approvalState].toLowerCase()}`
    : PROCEDURE_STAGE_LABELS[stage];
}

const useStyles = createStyles(({ tones }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: 10 },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: tones.neutral.fill },
  doneConnector: { backgroundColor: tones.success.chart },
  description: { flex: 1, paddingTop: 1 },
  spacedDescription: { paddingBottom: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
