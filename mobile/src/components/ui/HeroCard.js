import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';

export function HeroCard({ style, children }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.hero}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, style]}
    >
      <View style={styles.disc} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: 10,
    right: -70,
    width: 230,
    height: 230,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onDarkFill,
  },
}));
