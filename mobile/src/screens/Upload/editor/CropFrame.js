import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, TOUCH_TARGET } from '../../../constants/layout.js';
import { moveCropEdges, translateCrop } from '../../../lib/uploads/cropGeometry.js';
import { createStyles } from '../../../styles/createStyles.js';
import { useTheme } from '../../../styles/ThemeProvider.js';

const EDGES = [
  { edge: 'top', label: 'Borde superior del recorte', gripStyle: 'horizontalGrip' },
  { edge: 'bottom', label: 'Borde inferior del recorte', gripStyle: 'horizontalGrip' },
  { edge: 'left', label: 'Borde izquierdo del recorte', gripStyle: 'verticalGrip' },
  { edge: 'right', label: 'Borde derecho del recorte', gripStyle: 'verticalGrip' },
];
const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];
const ACCESSIBILITY_STEPS = { increment: 0.05, decrement: -0.05 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

/** The draggable `crop` of an image at `imageBox`: `{ left, top, width, height }` in the parent. */
export function CropFrame({ crop, imageBox, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [draggedCrop, setDraggedCrop] = useState(null);
  const cropBox = getCropBox(draggedCrop ?? crop, imageBox);

  /** `applyOffset({ x, y })` returns the crop after a drag by those fractions of the image. */
  function createDragGesture(applyOffset) {
    const getCrop = ({ translationX, translationY }) =>
      applyOffset({ x: translationX / imageBox.width, y: translationY / imageBox.height });
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate((event) => setDraggedCrop(getCrop(event)))
      .onEnd((event) => onChange(getCrop(event)))
      .onFinalize(() => setDraggedCrop(null));
  }

  const getHandleProps = (edges) => ({
    gesture: createDragGesture((offset) => moveCropEdges(crop, edges, offset)),
    position: getHandlePosition(edges, cropBox),
  });

  return (
    <>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={`${formatBoxPath(imageBox)} ${formatBoxPath(cropBox)}`}
          fill={colors.scrim}
          fillRule="evenodd"
        />
      </Svg>
      <GestureDetector gesture={createDragGesture((offset) => translateCrop(crop, offset))}>
        <View collapsable={false} style={[styles.frame, cropBox]} />
      </GestureDetector>
      {EDGES.map(({ edge, label, gripStyle }) => (
        <CropHandle
          key={edge}
          {...getHandleProps([edge])}
          gripStyle={styles[gripStyle]}
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(crop[edge] * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = ACCESSIBILITY_STEPS[nativeEvent.actionName];
            if (step) onChange(moveCropEdges(crop, [edge], { x: step, y: step }));
          }}
        />
      ))}
      {CORNERS.map((edges) => (
        <CropHandle key={edges.join()} {...getHandleProps(edges)} gripStyle={styles.cornerGrip} />
      ))}
    </>
  );
}

function CropHandle({ gesture, position, gripStyle, ...viewProps }) {
  const styles = useStyles();
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.handle, position]} {...viewProps}>
        <View style={[styles.grip, gripStyle]} />
      </View>
    </GestureDetector>
  );
}

function getCropBox({ left, top, right, bottom }, imageBox) {
  return {
    left: imageBox.left + left * imageBox.width,
    top: imageBox.top + top * imageBox.height,
    width: (right - left) * imageBox.width,
    height: (bottom - top) * imageBox.height,
  };
}

/** Centres a touch target on the middle of one edge, or on the corner where two meet. */
function getHandlePosition(edges, { left, top, width, height }) {
  const getFraction = (startEdge, endEdge) => {
    if (edges.includes(startEdge)) return 0;
    return edges.includes(endEdge) ? 1 : 0.5;
  };
  return {
    left: left + width * getFraction('left', 'right') - TOUCH_TARGET / 2,
    top: top + height * getFraction('top', 'bottom') - TOUCH_TARGET / 2,
  };
}

function formatBoxPath({ left, top, width, height }) {
  return `M${left} ${top} h${width} v${height} h${-width} Z`;
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: { position: 'absolute', borderWidth: 2, borderColor: tones.accent.chart },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: tones.accent.chart,
    backgroundColor: colors.paper,
  },
  cornerGrip: { width: 22, height: 22 },
  horizontalGrip: { width: 36, height: 11 },
  verticalGrip: { width: 11, height: 36 },
}));
