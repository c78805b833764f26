import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatShortDate } from '@lindero/domain/date-formatting';
import { buildTimeline, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { formatShortName } from '../../lib/personNames.js';

const MARKER_SIZE = 22;

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'accent' },
  upcoming: { name: 'ellipse-outline', color: 'textSecondary' },
};
const CANCELLATION_MARKER = { name: 'close-circle', color: 'danger' };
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

function TimelineStep({ step: { stage, status, createdAt, authorName, note }, isLast }) {
  const styles = useStyles();
  const { today } = usePortfolio();
  const date = createdAt && formatShortDate(getLocalTime(createdAt).date, today);
  return (
    <View accessible accessibilityHint={STATUS_LABELS[status]} style={styles.step}>
      <View style={styles.marker}>
        <Icon
          size={MARKER_SIZE}
          {...(stage === 'cancelado' ? CANCELLATION_MARKER : MARKERS[status])}
        />
        {!isLast && <View style={[styles.connector, status === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.description, !isLast && styles.spacedDescription]}>
        <View style={styles.heading}>
          <AppText
            variant={status === 'current' ? 'bodyStrong' : 'body'}
            color={status === 'upcoming' ? 'textSecondary' : 'text'}
            style={layoutStyles.shrink}
          >
            {PROCEDURE_STAGE_LABELS[stage]}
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
