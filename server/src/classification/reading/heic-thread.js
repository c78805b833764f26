/** Entry file of a worker thread that decodes one HEIC image. */
import decodeHeic from 'heic-decode';
import { openBitmap, renderPageBitmap } from './bitmaps.js';

export default async function decodeHeicImage(bytes) {
  const image = await decodeHeic({ buffer: bytes });
  return renderPageBitmap(openBitmap({ ...image, channels: 4 }), image);
}
