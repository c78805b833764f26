import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useHasLargeText } from '../lib/useHasLargeText.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { ComplianceRing } from './ComplianceRing.js';
import { HeroCard } from './ui/HeroCard.js';

/** A HeroCard with `children` beside the ring of `statusCounts`. */
export function ComplianceHero({ statusCounts, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <HeroCard style={hasLargeText ? layoutStyles.stack : styles.row}>
      <View style={[layoutStyles.stack, !hasLargeText && layoutStyles.fill]}>{children}</View>
      <ComplianceRing statusCounts={statusCounts} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
