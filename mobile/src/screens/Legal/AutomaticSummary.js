import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';

/** A model-written summary, set apart so that nobody takes it for the statute's wording. */
export function AutomaticSummary({ text }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.summary}>
      <AppText variant="sectionLabel" color="accent">
        Resumen automático
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  summary: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: tones.accent.fill,
  },
}));
