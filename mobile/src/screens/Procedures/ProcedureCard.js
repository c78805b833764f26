import { formatShortDate } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import {
  formatDelay,
  isProcedureOverdue,
  PROCEDURE_STAGE_LABELS,
  PROGRESS_STAGES,
} from '@lindero/domain/procedures';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { getFirstName } from '../../lib/personNames.js';

const STAGE_TONES = {
  borrador: 'neutral',
  en_proceso: 'accent',
  en_espera_autoridad: 'neutral',
  en_aprobacion: 'warning',
  concluido: 'success',
  cancelado: 'neutral',
};

export function ProcedureCard({ procedure, subtitle }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { usersById, today } = usePortfolio();
  const { id, title, stage, dueOn } = procedure;
  const ownerName = usersById.get(procedure.ownerId).displayName;
  const isOverdue = isProcedureOverdue(procedure, today);
  const deadline = isOverdue ? formatDelay(dueOn, today) : formatShortDate(dueOn, today);
  const cost = formatMxn(procedure.costMxn);
  return (
    <Card
      label={[title, subtitle, PROCEDURE_STAGE_LABELS[stage], ownerName, deadline, cost].join(', ')}
      onPress={() => navigation.navigate('Procedure', { procedureId: id })}
      style={[styles.card, isOverdue && styles.overdueCard]}
    >
      <View style={[styles.heading, !hasLargeText && styles.headingRow]}>
        <View style={!hasLargeText && layoutStyles.fill}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <Badge text={PROCEDURE_STAGE_LABELS[stage]} tone={STAGE_TONES[stage]} />
      </View>
      <StageBar stage={stage} />
      <View style={styles.footer}>
        <Avatar displayName={ownerName} />
        <AppText variant="secondary" style={styles.owner}>
          {`${getFirstName(ownerName)} · `}
          {isOverdue ? (
            <AppText variant="secondaryStrong" color="danger">
              {deadline}
            </AppText>
          ) : (
            deadline
          )}
        </AppText>
        <AppText variant="bodyStrong" isTabular style={styles.cost}>
          {cost}
        </AppText>
      </View>
    </Card>
  );
}

function StageBar({ stage }) {
  const styles = useStyles();
  const stageIndex = PROGRESS_STAGES.indexOf(stage);
  const reachedStyle = stage === 'concluido' ? styles.concludedSegment : styles.reachedSegment;
  return (
    <View style={styles.bar}>
      {PROGRESS_STAGES.map((segmentStage, index) => (
        <View key={segmentStage} style={[styles.segment, index <= stageIndex && reachedStyle]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { gap: 10, paddingVertical: 14 },
  overdueCard: { borderColor: tones.danger.border },
  heading: { alignItems: 'flex-start', gap: SPACING.sm },
  headingRow: { flexDirection: 'row' },
  bar: { flexDirection: 'row', gap: 3, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { flex: 1, height: 6, backgroundColor: tones.neutral.fill },
  reachedSegment: { backgroundColor: tones.accent.chart },
  concludedSegment: { backgroundColor: tones.success.chart },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  owner: { maxWidth: '85%' },
  cost: { marginLeft: 'auto' },
}));
