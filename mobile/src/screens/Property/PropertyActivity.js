import { formatDateTime } from '@lindero/domain/date-formatting';
import { View } from 'react-native';
import { usePropertyActivity } from '../../api/properties.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadMoreButton } from '../../components/LoadMoreButton.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

export function PropertyActivity({ property }) {
  const query = usePropertyActivity(property.id);
  const events = query.data;
  if (!events) return <QueryPlaceholder query={query} cardCount={2} />;
  if (events.length === 0)
    return (
      <EmptyState
        icon="time-outline"
        title="Sin actividad"
        message="Aquí verás quién cambió qué en este inmueble."
      />
    );
  return (
    <>
      <Card>
        {events.map((event, index) => (
          <ActivityEvent key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </Card>
      <LoadMoreButton query={query} />
    </>
  );
}

function ActivityEvent({ event, isLast }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.event}>
      <View style={styles.marker}>
        <View style={styles.dot} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="label" color="text">
          {event.summary}
        </AppText>
        <AppText variant="secondary">{`${event.actorName ?? 'Lindero'} · ${formatDateTime(event.createdAt)}`}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  event: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: tones.accent.chart },
  connector: { flex: 1, width: 2, marginBottom: -SPACING.md, backgroundColor: tones.neutral.fill },
}));
