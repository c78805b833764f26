import { Tensor } from 'onnxruntime-node';
import { openBitmap, renderBitmap } from '../bitmaps.js';
import { findTextRegions } from './text-regions.js';

const MAX_EDGE_PIXELS = 1600;
const MODEL_STRIDE_PIXELS = 32;
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

/** Returns the text regions of the greyscale `bitmap`, in its pixel coordinates. */
export async function detectText(session, bitmap) {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = roundToStride(bitmap.width * scale);
  const height = roundToStride(bitmap.height * scale);
  const resizedBitmap = await renderBitmap(
    openBitmap(bitmap).resize(width, height, { fit: 'fill' }).greyscale(),
  );
  const outputs = await session.run({ [session.inputNames[0]]: createInput(resizedBitmap) });
  return findTextRegions(
    { probabilities: outputs[session.outputNames[0]].data, width, height },
    { scaleX: bitmap.width / width, scaleY: bitmap.height / height },
  );
}

function roundToStride(length) {
  return Math.max(1, Math.round(length / MODEL_STRIDE_PIXELS)) * MODEL_STRIDE_PIXELS;
}

function createInput({ data, width, height }) {
  const values = new Float32Array(CHANNEL_STATISTICS.length * data.length);
  for (const [channel, { mean, deviation }] of CHANNEL_STATISTICS.entries()) {
    const offset = channel * data.length;
    for (let index = 0; index < data.length; index += 1) {
      values[offset + index] = (data[index] / 255 - mean) / deviation;
    }
  }
  return new Tensor('float32', values, [1, CHANNEL_STATISTICS.length, height, width]);
}
