import { readFile } from 'node:fs/promises';
import { createPhoto } from '@lindero/dev/paperwork/photo';
import { createImagePage, createPdf, createTextPage } from '@lindero/dev/paperwork/test-pdfs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createOcrEngine } from '../src/classification/reading/ocr/ocr-engine.js';
import { readDocument } from '../src/classification/reading/read-document.js';
import { joinPageText } from '../src/classification/reading/reading-order.js';
import { setUpTemporaryFiles } from './temporary-files.js';

const EXPECTED_TEXT =
  'Recibo del impuesto predial\nFecha de pago 15/03/2026\nTotal pagado $12,480.00';

const writeTemporaryFile = await setUpTemporaryFiles();
const ocrEngine = createOcrEngine(2);
const receiptPdf = await createPdf([drawReceipt]);
const jpegBytes = await createPhoto(receiptPdf, { edgePixels: 640 });
const progressiveJpegBytes = await sharp(jpegBytes).jpeg({ progressive: true }).toBuffer();
const pngBytes = await sharp(jpegBytes).png().toBuffer();
const heicBytes = await readFile(new URL('./fixtures/folio.heic', import.meta.url));

function drawReceipt(pdf) {
  pdf.text('Recibo del impuesto predial', 20, 24);
  pdf.text('Fecha de pago', 20, 60).text('15/03/2026', 230, 60);
  pdf.text('Total pagado', 20, 84).text('$12,480.00', 230, 84);
}

async function readBytes(bytes, mimeType = 'image/jpeg') {
  const filePath = await writeTemporaryFile(bytes);
  const result = await readDocument({ filePath, mimeType, ocrEngine });
  return { ...result, text: joinPageText(result.pages) };
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** Returns a copy whose frame header, baseline or progressive, declares a square of `edgePixels`. */
function resizeJpegHeader(bytes, edgePixels) {
  const copy = Buffer.from(bytes);
  const headerOffset = copy.toString('latin1').search(/\xff[\xc0\xc2]/);
  copy.writeUInt16BE(edgePixels, headerOffset + 5);
  copy.writeUInt16BE(edgePixels, headerOffset + 7);
  return copy;
}

/** Returns a copy whose `ispe` box declares a square of `edgePixels`. */
function resizeHeicHeader(bytes, edgePixels) {
  const copy = Buffer.from(bytes);
  const boxOffset = copy.indexOf('ispe');
  copy.writeUInt32BE(edgePixels, boxOffset + 8);
  copy.writeUInt32BE(edgePixels, boxOffset + 12);
  return copy;
}

describe('the text of an image', () => {
  test.each([
    { skewDegrees: -9, shadowOpacity: 0.65 },
    { rotationDegrees: 90 },
    { rotationDegrees: 270 },
  ])('is read in rows from a photo with %o', async (options) => {
    const { text } = await readBytes(
      await createPhoto(receiptPdf, { edgePixels: 640, ...options }),
    );

    expect(text).toBe(EXPECTED_TEXT);
  });

  test.each([
    ['a CMYK JPEG', 'image/jpeg', (image) => image.toColourspace('cmyk').jpeg()],
    ['a greyscale JPEG', 'image/jpeg', (image) => image.toColourspace('b-w').jpeg()],
    ['a 16-bit PNG', 'image/png', (image) => image.toColourspace('rgb16').png()],
  ])('is read from %s', async (_, mimeType, convertImage) => {
    const { text } = await readBytes(await convertImage(sharp(jpegBytes)).toBuffer(), mimeType);

    expect(text).toBe(EXPECTED_TEXT);
  });

  test('is read from black ink on a transparent background', async () => {
    const alphaChannel = await sharp(jpegBytes).negate().toColourspace('b-w').png().toBuffer();
    const blackImage = await sharp(jpegBytes).linear(0, 0).toBuffer();
    const bytes = await sharp(blackImage).joinChannel(alphaChannel).png().toBuffer();

    const { text } = await readBytes(bytes, 'image/png');

    expect(text).toBe(EXPECTED_TEXT);
  });

  test('is read from a HEIC image', async () => {
    const { text } = await readBytes(heicBytes, 'image/heic');

    expect(text).toBe('Folio 48215');
  });

  test('is read from a photo inside a PDF', async () => {
    const { text } = await readBytes(
      await createPdf([createImagePage(jpegBytes)]),
      'application/pdf',
    );

    expect(text).toBe(EXPECTED_TEXT);
  });

  test('includes a slanted stamp as one line', async () => {
    const drawStampedPage = (pdf) =>
      createTextPage('Recibo del impuesto predial del ejercicio fiscal')(pdf)
        .rotate(-25, { origin: [160, 100] })
        .fontSize(22)
        .text('PAGADO', 115, 90);
    const bytes = await createPhoto(await createPdf([drawStampedPage]), { edgePixels: 640 });

    const { pages } = await readBytes(bytes);

    expect(pages[0].lines.map((line) => line.text)).toContain('PAGADO');
  });

  test.each([
    [1, 1],
    [9000, 2],
  ])('is empty for a blank image of %i by %i pixels', async (width, height) => {
    const result = await readBytes(await createBlankImage(width, height).jpeg().toBuffer());

    expect(result).toMatchObject({ outcome: 'read', text: '' });
  });
});

describe('the renditions of an image', () => {
  test('include no preview of an ordinary JPEG', async () => {
    const { preview } = await readBytes(jpegBytes);

    expect(preview).toBeNull();
  });

  test('are JPEGs of limited size with the EXIF orientation applied', async () => {
    const bytes = await createBlankImage(3000, 100)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { thumbnail, preview } = await readBytes(bytes);

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'jpeg',
      width: 30,
      height: 900,
    });
    expect(await sharp(preview).metadata()).toMatchObject({
      format: 'jpeg',
      width: 80,
      height: 2400,
    });
  });

  test('include an upright thumbnail of a sideways photo', async () => {
    const { width, height } = await sharp(jpegBytes).metadata();

    const { thumbnail } = await readBytes(await sharp(jpegBytes).rotate(90).toBuffer());

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width, height });
  });
});

describe('the outcome for an image', () => {
  test.each([
    ['image/jpeg', jpegBytes],
    ['image/png', pngBytes],
    ['image/heic', heicBytes],
  ])('is corrupt for a truncated %s', async (mimeType, bytes) => {
    const { outcome } = await readBytes(
      bytes.subarray(0, Math.floor(bytes.length * 0.8)),
      mimeType,
    );

    expect(outcome).toBe('corrupt');
  });

  test.each([
    ['a baseline JPEG', 'image/jpeg', resizeJpegHeader(jpegBytes, 11_000)],
    ['a progressive JPEG', 'image/jpeg', resizeJpegHeader(progressiveJpegBytes, 6400)],
    ['a HEIC image', 'image/heic', resizeHeicHeader(heicBytes, 5100)],
  ])('is too_many_pixels from the header of %s', async (_, mimeType, bytes) => {
    const { outcome } = await readBytes(bytes, mimeType);

    expect(outcome).toBe('too_many_pixels');
  });
});
