import { View } from 'react-native';
import { RADIUS } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';

export function ProgressBar({ percent, label, tone = 'accent' }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].chart }]} />
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  track: {
    height: 7,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: tones.neutral.fill,
  },
  bar: { height: '100%', borderRadius: RADIUS.pill },
}));
