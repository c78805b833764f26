import { getCompliancePercent } from '@lindero/domain/slots';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../styles/ThemeProvider.js';
import { AppText } from './ui/AppText.js';

const SIZE = 90;
const STROKE_WIDTH = 9;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The share "en regla" of `statusCounts`, for a HeroCard. */
export function ComplianceRing({ statusCounts }) {
  const { colors } = useTheme();
  const percent = getCompliancePercent(statusCounts);
  const drawnPercent = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawnPercent.get() / 100),
  }));

  useEffect(() => {
    drawnPercent.set(withTiming(percent, { duration: 500 }));
  }, [drawnPercent, percent]);

  return (
    <View accessible role="img" aria-label={`${percent}% en regla`} style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.onDarkBorder} />
          {percent > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors.onDarkSuccess}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant="headline" color="onDark" maxFontSizeMultiplier={1}>{`${percent}%`}</AppText>
      <AppText
        variant="caption"
        color="onDarkSecondary"
        maxFontSizeMultiplier={1}
        style={styles.caption}
      >
        en regla
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -4 },
});
