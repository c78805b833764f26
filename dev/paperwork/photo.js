import { openBitmap, renderBitmap } from '@lindero/server/classification/reading/bitmaps';
import { withPdf } from '@lindero/server/classification/reading/pdf/open-pdf';
import { renderPage } from '@lindero/server/classification/reading/pdf/render-page';

const DESK_COLOR = '#6f5a45';
const PAPER_CHANNEL_GAINS = [0.84, 0.82, 0.78];
const INK_CHANNEL_LEVELS = [28, 28, 32];
const PAGE_SHARE_OF_PHOTO = 0.86;
const DESK_MARGIN_SHARE = 0.03;

/**
 * Returns a page of a PDF as the JPEG that a phone would take of it on a desk.
 *
 * `skewDegrees` is a slight clockwise tilt, and `rotationDegrees` a multiple of 90, applied to the
 * pixels with no EXIF orientation. `shadowOpacity`, from 0 to 1, darkens one corner. `blurSigma` is
 * at least 0.3. The long edge is about `edgePixels`.
 */
export async function createPhoto(
  pdfBytes,
  {
    pageNumber = 1,
    edgePixels = 2400,
    skewDegrees = 2,
    rotationDegrees = 0,
    shadowOpacity = 0.3,
    blurSigma = 0.7,
    quality = 75,
  } = {},
) {
  const pageBitmap = await withPdf(pdfBytes, (pdf) =>
    pdf.withPage(pageNumber, (page) => renderPage(page, edgePixels * PAGE_SHARE_OF_PHOTO)),
  );
  const margin = Math.round(edgePixels * DESK_MARGIN_SHARE);
  const sceneBitmap = await renderBitmap(
    openBitmap(pageBitmap)
      .rotate(skewDegrees + rotationDegrees, { background: DESK_COLOR })
      .extend({ top: margin, right: margin, bottom: margin, left: margin, background: DESK_COLOR })
      .linear(PAPER_CHANNEL_GAINS, INK_CHANNEL_LEVELS),
  );
  return openBitmap(sceneBitmap)
    .blur(blurSigma)
    .composite([{ input: createShadow(sceneBitmap, shadowOpacity) }])
    .jpeg({ quality })
    .toBuffer();
}

function createShadow({ width, height }, opacity) {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <linearGradient id="shadow" x1="1" y1="1" x2="0" y2="0">
        <stop offset="0.6" stop-opacity="0" />
        <stop offset="0.68" stop-opacity="${opacity}" />
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#shadow)" />
    </svg>`);
}
