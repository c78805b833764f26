import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS } from '../constants/layout.js';
import { createStyles } from '../styles/createStyles.js';
import { useTheme } from '../styles/ThemeProvider.js';

const SURVEY_POINTS = [
  [12, 8],
  [28, 8],
  [48, 52],
  [12, 52],
];

/** An L-shaped parcel with survey points, in two rings. For dark backgrounds. */
export function Logo() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.ring, styles.outerRing]}>
      <View style={[styles.ring, styles.innerRing]}>
        <Svg width={60} height={60} viewBox="0 0 60 60">
          <Path
            d="M12 8H28V32H48V52H12Z"
            fill="none"
            stroke={colors.onDark}
            strokeWidth={3.4}
            strokeLinejoin="round"
          />
          {SURVEY_POINTS.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={4} fill={colors.onDark} />
          ))}
          <Circle cx={48} cy={32} r={5.6} fill={colors.onDarkSuccess} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkFill,
  },
  outerRing: { width: 140, height: 140 },
  innerRing: { width: 106, height: 106 },
}));
