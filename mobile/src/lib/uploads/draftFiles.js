import { getToday } from '@lindero/domain/calendar-dates';
import { formatDayAndMonth, formatTime } from '@lindero/domain/date-formatting';
// The package's `main`. Its `module` build imports tslib 1 in a way that fails under Metro.
import { PDFDocument } from 'pdf-lib/cjs/index.js';
import { ApiError, createStorageError, throwStorageError } from '../../api/errors.js';
import { fitSize } from './cropGeometry.js';
import { findSizeProblem } from './sizeLimit.js';

const JPEG_QUALITY = 0.8;
// A long document is compressed further, to stay under the upload limit.
const LONG_DOCUMENT_PAGE_COUNT = 20;
const LONG_DOCUMENT_JPEG_QUALITY = 0.5;
const JPEG_END_MARKER = [0xff, 0xd9];
// The long edge of a letter sheet, in points.
const PDF_PAGE_BOUNDS = { width: 792, height: 792 };

/**
 * Converts a draft's `pages` into files for `enqueueFiles`, written under `directory`: a JPEG for
 * each page or, with `isSingleDocument` and several pages, one PDF.
 */
export async function renderDraftFiles(device, { pages, directory, isSingleDocument }) {
  const isPdf = isSingleDocument && pages.length > 1;
  const isLong = isPdf && pages.length >= LONG_DOCUMENT_PAGE_COUNT;
  const quality = isLong ? LONG_DOCUMENT_JPEG_QUALITY : JPEG_QUALITY;
  const jpegPaths = await renderPages(device, { pages, directory, quality });

  const now = device.now();
  const timestamp = `${formatDayAndMonth(getToday(now))}, ${formatTime(now)}`;
  const describeFile = (path, fileName, mimeType) => ({
    uri: device.files.getUri(path),
    sizeBytes: device.files.getSize(path),
    fileName,
    mimeType,
  });
  if (!isPdf) {
    return jpegPaths.map((path, index) => {
      const title = pages.length > 1 ? `Foto ${index + 1}` : 'Foto';
      return describeFile(path, `${title} del ${timestamp}.jpg`, 'image/jpeg');
    });
  }
  const pdfPath = `${directory}/output.pdf`;
  const pdfBytes = await buildPdf(device.files, jpegPaths);
  await device.files.writeBytes(pdfPath, pdfBytes).catch(throwStorageError);
  return [describeFile(pdfPath, `Escaneo del ${timestamp}.pdf`, 'application/pdf')];
}

/** Renders one page at a time, because each needs a full-size bitmap in memory. */
async function renderPages({ capture, files }, { pages, directory, quality }) {
  const jpegPaths = [];
  for (const [index, { filePath, rotationDegrees, crop }] of pages.entries()) {
    const uri = await capture
      .renderJpeg({ uri: files.getUri(filePath), rotationDegrees, crop, quality })
      .catch((cause) => {
        if (files.isDiskFull()) throw createStorageError(cause);
        const message = `No pudimos abrir la foto ${index + 1}. Cámbiala por otra`;
        throw new ApiError({ code: 'unreadable_photo', message, cause });
      });
    const jpegPath = `${directory}/output-${index}.jpg`;
    await files.moveFrom(uri, jpegPath).catch(throwStorageError);
    await assertCompleteJpeg(files, jpegPath);
    jpegPaths.push(jpegPath);
  }
  return jpegPaths;
}

/** Android's image manipulator ignores a failed write, and returns the truncated file. */
async function assertCompleteJpeg(files, path) {
  const lastBytes = (await files.readBytes(path)).slice(-JPEG_END_MARKER.length);
  if (!JPEG_END_MARKER.every((byte, index) => byte === lastBytes[index]))
    throw createStorageError(new Error(`The JPEG at path "${path}" has no end marker`));
}

/** Throws for an oversized result, so that the user can still remove pages from the draft. */
async function buildPdf(files, jpegPaths) {
  const pdf = await PDFDocument.create();
  for (const path of jpegPaths) {
    const image = await pdf.embedJpg(await files.readBytes(path));
    const { width, height } = fitSize(image, PDF_PAGE_BOUNDS);
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  const bytes = await pdf.save();
  const sizeProblem = findSizeProblem(bytes.length);
  if (sizeProblem)
    throw new ApiError({
      code: 'file_too_large',
      message: `${sizeProblem}. Quita algunas páginas`,
    });
  return bytes;
}
