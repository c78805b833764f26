import { MAX_PHOTO_EDGE_PIXELS } from '@lindero/domain/uploads';
import sharp from 'sharp';
import { Tinypool } from 'tinypool';
import { renderPageBitmap } from './bitmaps.js';
import {
  assertPixelCount,
  MAX_HEIC_PIXEL_COUNT,
  MAX_PROGRESSIVE_PIXEL_COUNT,
  UnreadableFileError,
} from './limits.js';

/**
 * Returns `{ bitmap, isDisplayable }`. `bitmap` is RGB, with the EXIF orientation applied.
 * `isDisplayable` is true for a JPEG that every client can show without a preview.
 */
export async function decodeImage(bytes, mimeType) {
  try {
    return await (mimeType === 'image/heic' ? decodeHeic(bytes) : decodeJpegOrPng(bytes));
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError('corrupt', `Cannot decode ${mimeType}`, { cause: error });
  }
}

async function decodeJpegOrPng(bytes) {
  // The default `failOn` also rejects the harmless JPEG warnings that some phone cameras cause.
  const pipeline = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { format, space, isProgressive, autoOrient: size } = await pipeline.metadata();
  assertPixelCount(size);
  if (isProgressive) assertPixelCount(size, MAX_PROGRESSIVE_PIXEL_COUNT);
  const isWithinPreviewSize = Math.max(size.width, size.height) <= MAX_PHOTO_EDGE_PIXELS;
  return {
    bitmap: await renderPageBitmap(pipeline, size),
    isDisplayable: format === 'jpeg' && space !== 'cmyk' && isWithinPreviewSize,
  };
}

/** sharp reads the header of a HEIC image, but its prebuilt binaries have no HEVC decoder. */
async function decodeHeic(bytes) {
  // Only the header is read, and sharp's decoding limits must not refuse a photo of many tiles.
  const size = await sharp(bytes, { limitInputPixels: false, unlimited: true }).metadata();
  assertPixelCount(size, MAX_HEIC_PIXEL_COUNT);
  // WebAssembly memory never shrinks, so the decoder runs in a thread that ends with the image.
  const pool = new Tinypool({
    filename: new URL('./heic-thread.js', import.meta.url).href,
    maxThreads: 1,
  });
  try {
    return { bitmap: await pool.run(bytes), isDisplayable: false };
  } finally {
    await pool.destroy();
  }
}
