import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { capitalizeText, formatCount, formatInteger } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { ComplianceHero } from '../../components/ComplianceHero.js';
import { AppText } from '../../components/ui/AppText.js';
import { SPACING } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

const PENDING_STATUSES = ['vencido', 'por_vencer', 'faltante'];

export function PortfolioSummary() {
  const { properties, statusCounts } = usePortfolio();
  const hasLargeText = useHasLargeText();
  if (properties.length === 0) return null;

  const pendingCount = PENDING_STATUSES.reduce((total, status) => total + statusCounts[status], 0);
  return (
    <ComplianceHero statusCounts={statusCounts}>
      <View>
        <AppText variant="sectionLabel" color="onDarkSecondary">
          {formatCount(properties.length, 'inmueble', 'inmuebles')}
        </AppText>
        <AppText variant="headline" color="onDark">
          {pendingCount === 0 ? 'Todo al corriente' : `${formatInteger(pendingCount)} por atender`}
        </AppText>
      </View>
      <View style={!hasLargeText && styles.counters}>
        {PENDING_STATUSES.map((status) => (
          <View key={status} accessible style={hasLargeText && layoutStyles.spreadRow}>
            <AppText variant="caption" color="onDarkSecondary">
              {capitalizeText(SLOT_STATUS_LABELS[status].plural)}
            </AppText>
            <AppText variant="title" color="onDark">
              {formatInteger(statusCounts[status])}
            </AppText>
          </View>
        ))}
      </View>
    </ComplianceHero>
  );
}

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
