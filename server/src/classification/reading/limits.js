/** Admits the 108-megapixel mode of phone cameras. sharp decodes JPEG and PNG as a stream. */
export const MAX_PIXEL_COUNT = 120_000_000;

/** Admits the 48-megapixel mode of an iPhone. A HEIC image is decoded whole in memory. */
export const MAX_HEIC_PIXEL_COUNT = 50_000_000;

export const MAX_PAGE_COUNT = 500;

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
