import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { layoutStyles } from '../../../styles/layoutStyles.js';
import { clampOffsets, zoomAtPoint } from './zoomTransform.js';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** An image that fits its container, with pinch, double tap and drag. */
export function ZoomableImage({ uri, label, onError }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, offsetX: 0, offsetY: 0 });

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(zoomAtPoint(transform.get(), size.get(), { scale, focalX, focalY }));
  });
  const dragGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, offsetX, offsetY } = transform.get();
      const moved = { scale, offsetX: offsetX + changeX, offsetY: offsetY + changeY };
      transform.set(clampOffsets(moved, size.get()));
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x: focalX, y: focalY }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(
        withTiming(zoomAtPoint(transform.get(), size.get(), { scale, focalX, focalY })),
      );
    });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, dragGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.container}
      >
        <Animated.View style={[layoutStyles.fill, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            // A bitmap at the view's size would blur when zoomed.
            allowDownscaling={false}
            // The library's disk cache would keep a copy after sign-out.
            cachePolicy="none"
            onError={onError}
            style={layoutStyles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
