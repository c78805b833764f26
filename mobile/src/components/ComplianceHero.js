import { getCompliancePercent } from '@lindero/domain/slots';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useHasLargeText } from '../lib/useHasLargeText.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { ComplianceRing } from './ComplianceRing.js';
import { AppText } from './ui/AppText.js';
import { HeroCard } from './ui/HeroCard.js';

/** A HeroCard with `children` beside the ring of `statusCounts`. Large text does not fit the ring. */
export function ComplianceHero({ statusCounts, children }) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText)
    return (
      <HeroCard style={layoutStyles.stack}>
        {children}
        <AppText
          variant="rowTitle"
          color="onDark"
        >{`${getCompliancePercent(statusCounts)}% en regla`}</AppText>
      </HeroCard>
    );
  return (
    <HeroCard style={styles.row}>
      <View style={[layoutStyles.stack, layoutStyles.fill]}>{children}</View>
      <ComplianceRing statusCounts={statusCounts} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
