/** A bitmap is `{ data, width, height, channels }`, with interleaved 8-bit channels. */
import sharp from 'sharp';

// Every image is processed once, so the operation cache would only retain memory.
sharp.cache(false);

const THUMBNAIL_EDGE_PIXELS = 900;

/** Returns a sharp pipeline that reads `bitmap`. */
export function openBitmap({ data, width, height, channels }) {
  return sharp(data, { raw: { width, height, channels } });
}

/** Runs a sharp `pipeline` and returns its output as a bitmap. */
export async function renderBitmap(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

export function limitLongEdge(pipeline, edgePixels) {
  return pipeline.resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Returns a JPEG of `bitmap`, turned clockwise by `rotationDegrees`. */
export function createThumbnail(bitmap, rotationDegrees) {
  return limitLongEdge(openBitmap(bitmap), THUMBNAIL_EDGE_PIXELS)
    .rotate(rotationDegrees)
    .jpeg()
    .toBuffer();
}
