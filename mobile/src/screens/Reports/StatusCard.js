import { formatInteger } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { ExportReportButton } from './ExportReportButton.js';
import { StatusRing } from './StatusRing.js';
import { useOpenFigure } from './useOpenFigure.js';

export function StatusCard({ total, statuses }) {
  const hasLargeText = useHasLargeText();
  const openFigure = useOpenFigure();
  return (
    <Card style={!hasLargeText && styles.card}>
      <View style={[layoutStyles.spreadRow, styles.header]}>
        <AppText variant="rowTitle" role="heading">
          Estado del portafolio
        </AppText>
        <ExportReportButton />
      </View>
      <View style={hasLargeText ? layoutStyles.stack : styles.chart}>
        <StatusRing total={total} statuses={statuses} onPress={() => openFigure(total)} />
        <View style={!hasLargeText && layoutStyles.fill}>
          {statuses.map((figure) => (
            <LegendRow key={figure.status} figure={figure} onPress={() => openFigure(figure)} />
          ))}
        </View>
      </View>
    </Card>
  );
}

function LegendRow({ figure: { status, label, count }, onPress }) {
  const { tones } = useTheme();
  return (
    <Touchable label={`${label}: ${count}`} onPress={onPress} style={styles.legendRow}>
      <View style={[styles.dot, { backgroundColor: tones[SLOT_STATUS_TONES[status]].chart }]} />
      <AppText style={layoutStyles.fill}>{label}</AppText>
      <AppText variant="bodyStrong" isTabular>
        {formatInteger(count)}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  header: { flexWrap: 'wrap' },
  chart: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
