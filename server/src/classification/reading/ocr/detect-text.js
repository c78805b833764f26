import { Tensor } from 'onnxruntime-node';
import { openBitmap, renderBitmap } from '../bitmaps.js';
import { runSession } from './sessions.js';
import { findTextRegions } from './text-regions.js';

const INPUT_PIXEL_COUNT = 1600 * 1200;
// Enlarging a small image separates its lines, which the model would otherwise merge or miss.
const MAX_SCALE = 1.5;
const MAX_EDGE_PIXELS = 6400;
const STRIP_PIXEL_COUNT = 550_000;
const STRIP_OVERLAP_PIXELS = 32;
const MODEL_STRIDE_PIXELS = 32;
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

/** Returns the text regions of the greyscale `bitmap`, in its pixel coordinates. */
export async function detectText(session, bitmap) {
  const scale = Math.min(MAX_SCALE, Math.sqrt(INPUT_PIXEL_COUNT / (bitmap.width * bitmap.height)));
  const width = Math.min(roundToStride(bitmap.width * scale), MAX_EDGE_PIXELS);
  const height = Math.min(roundToStride(bitmap.height * scale), MAX_EDGE_PIXELS);
  const resizedBitmap = await renderBitmap(
    openBitmap(bitmap).resize(width, height, { fit: 'fill' }).greyscale(),
  );
  return findTextRegions(
    { probabilities: await computeProbabilities(session, resizedBitmap), width, height },
    { scaleX: bitmap.width / width, scaleY: bitmap.height / height },
  );
}

/** Runs the model on overlapping horizontal strips, because its memory grows with its input. */
async function computeProbabilities(session, { data, width, height }) {
  const stripCount = Math.ceil(data.length / STRIP_PIXEL_COUNT);
  const stripHeight = Math.ceil(height / stripCount / MODEL_STRIDE_PIXELS) * MODEL_STRIDE_PIXELS;
  const probabilities = new Float32Array(data.length);
  for (let top = 0; top < height; top += stripHeight) {
    const inputTop = Math.max(top - STRIP_OVERLAP_PIXELS, 0);
    const inputBottom = Math.min(top + stripHeight + STRIP_OVERLAP_PIXELS, height);
    const input = createInput(data.subarray(inputTop * width, inputBottom * width), width);
    const output = await runSession(session, input);
    const startIndex = (top - inputTop) * width;
    probabilities.set(output.subarray(startIndex, startIndex + stripHeight * width), top * width);
  }
  return probabilities;
}

function roundToStride(length) {
  return Math.max(1, Math.round(length / MODEL_STRIDE_PIXELS)) * MODEL_STRIDE_PIXELS;
}

function createInput(data, width) {
  const values = new Float32Array(CHANNEL_STATISTICS.length * data.length);
  for (const [channel, { mean, deviation }] of CHANNEL_STATISTICS.entries()) {
    const offset = channel * data.length;
    for (let index = 0; index < data.length; index += 1) {
      values[offset + index] = (data[index] / 255 - mean) / deviation;
    }
  }
  return new Tensor('float32', values, [1, CHANNEL_STATISTICS.length, data.length / width, width]);
}
