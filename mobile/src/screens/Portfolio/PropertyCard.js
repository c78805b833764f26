import { formatCity } from '@lindero/domain/properties';
import { SLOT_STATUS_LABELS, SLOT_STATUSES } from '@lindero/domain/slots';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { StatusCountsBar } from '../../components/StatusCountsBar.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { PROPERTY_TYPE_ICONS } from '../../constants/icons.js';
import { SPACING } from '../../constants/layout.js';
import { SLOT_STATUS_ICONS } from '../../constants/slotStatuses.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';

const COUNTER_COLORS = { vigente: 'success', por_vencer: 'warning', faltante: 'text' };

export function PropertyCard({ property }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { statusCounts } = property;
  const getNoun = (status) =>
    SLOT_STATUS_LABELS[status][statusCounts[status] === 1 ? 'singular' : 'plural'];
  const formatCounter = (status) => `${statusCounts[status]} ${getNoun(status)}`;

  return (
    <Card
      label={[property.name, formatCity(property), ...SLOT_STATUSES.map(formatCounter)].join(', ')}
      onPress={() => navigation.navigate('Property', { propertyId: property.id })}
      style={styles.card}
    >
      <ListRow
        icon={PROPERTY_TYPE_ICONS[property.type]}
        title={property.name}
        subtitle={formatCity(property)}
        trailing={
          statusCounts.vencido > 0 ? (
            <Badge tone="danger" icon={SLOT_STATUS_ICONS.vencido} text={formatCounter('vencido')} />
          ) : (
            !hasLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />
          )
        }
      />
      <StatusCountsBar statusCounts={statusCounts} />
      <View style={styles.counters}>
        {Object.entries(COUNTER_COLORS).map(([status, color]) => (
          <AppText key={status} variant="secondary">
            <AppText variant="secondaryStrong" color={color}>
              {statusCounts[status]}
            </AppText>{' '}
            {getNoun(status)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: SPACING.md },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginTop: SPACING.sm,
  },
});
