import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { limitLongEdge, openBitmap, renderBitmap } from './bitmaps.js';
import { assertPixelCount, MAX_HEIC_PIXEL_COUNT, UnreadableFileError } from './limits.js';

const MAX_EDGE_PIXELS = 2400;

/**
 * Returns `{ bitmap, isDisplayable }`. `bitmap` is RGB, with the EXIF orientation applied.
 * `isDisplayable` is true for a JPEG that every client can show without a preview.
 */
export async function decodeImage(bytes, mimeType) {
  try {
    const { pipeline, isDisplayable } =
      mimeType === 'image/heic' ? await openHeic(bytes) : await openJpegOrPng(bytes);
    const bitmap = await renderBitmap(
      limitLongEdge(pipeline, MAX_EDGE_PIXELS).flatten({ background: 'white' }),
    );
    return { bitmap, isDisplayable };
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError('corrupt', `Cannot decode ${mimeType}`, { cause: error });
  }
}

async function openJpegOrPng(bytes) {
  // The default `failOn` also rejects the harmless JPEG warnings that some phone cameras cause.
  const pipeline = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { format, space, width, height } = await pipeline.metadata();
  assertPixelCount({ width, height });
  return {
    pipeline,
    isDisplayable:
      format === 'jpeg' && space !== 'cmyk' && Math.max(width, height) <= MAX_EDGE_PIXELS,
  };
}

async function openHeic(bytes) {
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    assertPixelCount(images[0], MAX_HEIC_PIXEL_COUNT);
    const pixels = await images[0].decode();
    return { pipeline: openBitmap({ ...pixels, channels: 4 }), isDisplayable: false };
  } finally {
    images.dispose();
  }
}
