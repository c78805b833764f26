// Each pixel limit keeps a process that has the OCR models loaded to about 1 GB.

/** For an image that is decoded as a stream. Admits the 108-megapixel mode of phone cameras. */
const MAX_PIXEL_COUNT = 120_000_000;

/** A progressive JPEG or an interlaced PNG takes up to 8 bytes a pixel. Admits A4 at 600 dpi. */
export const MAX_PROGRESSIVE_PIXEL_COUNT = 40_000_000;

/** A HEIC image takes up to 13 bytes a pixel. Admits the 24-megapixel default of an iPhone. */
export const MAX_HEIC_PIXEL_COUNT = 25_000_000;

export const MAX_PAGE_COUNT = 500;

/** The rest of a page's text layer is ignored. A page of fine print has about 10,000 characters. */
export const MAX_PAGE_CHARACTER_COUNT = 50_000;

const MAX_WASM_MEMORY_BYTES = 384 * 1024 ** 2;
const WASM_PAGE_BYTES = 64 * 1024;

/** The Node option of a process that opens PDFs, whose streams can inflate to gigabytes. */
export const WASM_MEMORY_LIMIT_OPTION = `--wasm-max-mem-pages=${MAX_WASM_MEMORY_BYTES / WASM_PAGE_BYTES}`;

/** A fault of the file rather than of the reader. `outcome` is reported to the caller. */
export class UnreadableFileError extends Error {
  constructor(outcome, message, options) {
    super(message, options);
    this.name = 'UnreadableFileError';
    this.outcome = outcome;
  }
}

export function assertPixelCount({ width, height }, maxPixelCount = MAX_PIXEL_COUNT) {
  if (width * height > maxPixelCount)
    throw new UnreadableFileError(
      'too_many_pixels',
      `Image size ${width}x${height} exceeds maxPixelCount ${maxPixelCount}`,
    );
}

export function assertPageCount(pageCount) {
  if (pageCount > MAX_PAGE_COUNT)
    throw new UnreadableFileError(
      'too_many_pages',
      `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
    );
}
