import { formatInteger } from '@lindero/domain/text';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { computeRingArcs } from './ringArcs.js';

const SIZE = 132;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 17;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const FILL_DURATION_MS = 600;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The report's `statuses` around its `total`. It fills once, unless the system reduces motion. */
export function StatusRing({ total, statuses, onPress }) {
  const { tones } = useTheme();
  const drawnLength = useSharedValue(0);

  useEffect(() => {
    drawnLength.set(withTiming(CIRCUMFERENCE, { duration: FILL_DURATION_MS }));
  }, [drawnLength]);

  return (
    <Touchable label={`${total.label}: ${total.count}`} onPress={onPress} style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {total.count === 0 && <Circle {...CIRCLE_PROPS} stroke={tones.neutral.fill} />}
        {computeRingArcs(statuses, CIRCUMFERENCE).map((arc) => (
          <Arc key={arc.status} {...arc} drawnLength={drawnLength} />
        ))}
      </Svg>
      <AppText variant="headline" maxFontSizeMultiplier={1}>
        {formatInteger(total.count)}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1}>
        {total.count === 1 ? 'documento' : 'documentos'}
      </AppText>
    </Touchable>
  );
}

function Arc({ status, start, length, drawnLength }) {
  const { tones } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE - clamp(drawnLength.get() - start, 0, length),
  }));
  // A circle's stroke starts at three o'clock.
  const startDegrees = (360 * start) / CIRCUMFERENCE - 90;
  return (
    <G transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}>
      <AnimatedCircle
        {...CIRCLE_PROPS}
        stroke={tones[SLOT_STATUS_TONES[status]].chart}
        strokeDasharray={CIRCUMFERENCE}
        animatedProps={animatedProps}
      />
    </G>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
