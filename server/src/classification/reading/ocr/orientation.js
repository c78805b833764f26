import { getWeightedMean, sumValues } from '../statistics.js';
import { invertBox } from './text-boxes.js';

const SAMPLE_LINE_COUNT = 8;
const SAMPLE_ASPECT_RATIO = 12;
// Inverted text is read with a mean confidence well below this.
const UPRIGHT_CONFIDENCE = 0.9;

/**
 * Reads `boxes` in whichever of their two directions is legible, judged on a sample of them.
 * `recognizeBox(box)` resolves to `{ text, confidence }`. Returns the resolved `pageAngle`, and
 * `lines` as `{ box, text, confidence }` in no particular order.
 */
export async function recognizeUprightLines({ boxes, pageAngle }, recognizeBox) {
  const recognizeBoxes = (selectedBoxes) =>
    Promise.all(
      selectedBoxes
        // Widest first, so that the threads finish at about the same time.
        .toSorted((first, second) => second.width - first.width)
        .map(async (box) => ({ box, ...(await recognizeBox(box)) })),
    );

  const { sampleBoxes, otherBoxes } = selectSample(boxes);
  const sampleLines = await recognizeBoxes(sampleBoxes);
  if (getMeanConfidence(sampleLines) < UPRIGHT_CONFIDENCE) {
    const invertedLines = await recognizeBoxes(sampleBoxes.map(invertBox));
    if (scoreLegibility(invertedLines) > scoreLegibility(sampleLines)) {
      const otherLines = await recognizeBoxes(otherBoxes.map(invertBox));
      return { pageAngle: pageAngle + Math.PI, lines: [...invertedLines, ...otherLines] };
    }
  }
  return { pageAngle, lines: [...sampleLines, ...(await recognizeBoxes(otherBoxes))] };
}

/** Prefers lines of a few words: long enough to be decisive, and cheap to read twice. */
function selectSample(boxes) {
  const getDistance = (box) => Math.abs(Math.log(box.width / box.height / SAMPLE_ASPECT_RATIO));
  const sortedBoxes = boxes.toSorted((first, second) => getDistance(first) - getDistance(second));
  return {
    sampleBoxes: sortedBoxes.slice(0, SAMPLE_LINE_COUNT),
    otherBoxes: sortedBoxes.slice(SAMPLE_LINE_COUNT),
  };
}

function getMeanConfidence(lines) {
  return getWeightedMean(
    lines,
    (line) => line.confidence,
    (line) => line.text.length,
  );
}

/** Counts characters by confidence: inverted text yields fewer characters, and less certain ones. */
function scoreLegibility(lines) {
  return sumValues(lines, (line) => line.text.length * line.confidence ** 2);
}
