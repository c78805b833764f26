import { formatInteger } from '@lindero/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpandButton } from '../../components/ExpandButton.js';
import { StatusCountsBar } from '../../components/StatusCountsBar.js';
import { AppText } from '../../components/ui/AppText.js';
import { Icon } from '../../components/ui/Icon.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useOpenFigure } from './useOpenFigure.js';

const COLLAPSED_ROW_COUNT = 5;

/** The share "en regla" of each of `figures`. */
export function ComplianceList({ figures }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = figures.length - COLLAPSED_ROW_COUNT;
  return (
    <RowGroup>
      {(isExpanded ? figures : figures.slice(0, COLLAPSED_ROW_COUNT)).map((figure) => (
        <ComplianceRow key={figure.label} figure={figure} />
      ))}
      {hiddenCount > 0 && (
        <ExpandButton hiddenCount={hiddenCount} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </RowGroup>
  );
}

function ComplianceRow({ figure }) {
  const hasLargeText = useHasLargeText();
  const openFigure = useOpenFigure();
  const { label, count, statusCounts, compliancePercent } = figure;
  const ratio = `${formatInteger(statusCounts.vigente + statusCounts.por_vencer)} de ${formatInteger(count)}`;
  return (
    <Touchable
      label={`${label}: ${compliancePercent}% en regla, ${ratio}`}
      onPress={() => openFigure(figure)}
      style={styles.row}
    >
      <View style={!hasLargeText && layoutStyles.spreadRow}>
        <AppText variant="bodyStrong" style={layoutStyles.shrink}>
          {label}
        </AppText>
        <View style={layoutStyles.row}>
          <AppText variant="secondary" isTabular>
            {ratio}
          </AppText>
          <AppText variant="rowTitle" isTabular>{`${compliancePercent}%`}</AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
      </View>
      <StatusCountsBar statusCounts={statusCounts} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
