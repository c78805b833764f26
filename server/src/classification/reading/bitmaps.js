/** A bitmap is `{ data, width, height, channels }`, with interleaved 8-bit channels. */
import { MAX_PHOTO_EDGE_PIXELS } from '@lindero/domain/uploads';
import sharp from 'sharp';

// Every image is processed once, so the operation cache would only retain memory.
sharp.cache(false);

export const THUMBNAIL_EDGE_PIXELS = 900;
// A limit on the area, unlike one on the long edge, keeps a long receipt or screenshot legible.
const MAX_PAGE_PIXEL_COUNT = 2400 * 1800;

/** Returns a sharp pipeline that reads `bitmap`. */
export function openBitmap({ data, width, height, channels }) {
  return sharp(data, { raw: { width, height, channels } });
}

/** Runs a sharp `pipeline` and returns its output as a bitmap. */
export async function renderBitmap(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

/** Returns the image of `pipeline`, which has the given size, as an RGB bitmap sized for OCR. */
export function renderPageBitmap(pipeline, { width, height }) {
  const scale = Math.min(1, Math.sqrt(MAX_PAGE_PIXEL_COUNT / (width * height)));
  return renderBitmap(pipeline.flatten({ background: 'white' }).resize(Math.ceil(width * scale)));
}

/** Returns a JPEG of `bitmap`, turned clockwise by `rotationDegrees`. */
export function createThumbnail(bitmap, rotationDegrees) {
  return limitLongEdge(bitmap, THUMBNAIL_EDGE_PIXELS).rotate(rotationDegrees).jpeg().toBuffer();
}

export function createPreview(bitmap) {
  return limitLongEdge(bitmap, MAX_PHOTO_EDGE_PIXELS).jpeg().toBuffer();
}

function limitLongEdge(bitmap, edgePixels) {
  return openBitmap(bitmap).resize(edgePixels, edgePixels, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}
