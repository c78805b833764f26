import {
  createImagePage,
  createPdf,
  createTextPage,
  TEST_PAGE_SIZE,
} from '@lindero/dev/paperwork/test-pdfs';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_PAGE_COUNT } from '../limits.js';
import { readPdf } from './read-pdf.js';

const PARAGRAPH =
  'La presente licencia ampara el funcionamiento del establecimiento durante el ejercicio fiscal.';
const imageBytes = await sharp({ create: { ...TEST_PAGE_SIZE, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();
const drawScan = createImagePage(imageBytes);
const drawParagraph = createTextPage(PARAGRAPH);

function createFixedEngine(lines = []) {
  return { recognizePage: async () => ({ ...TEST_PAGE_SIZE, rotationDegrees: 0, lines }) };
}

async function readPages(drawPages, ocrBudget) {
  const { pages } = await readPdf(await createPdf(drawPages), createFixedEngine(), ocrBudget);
  return pages;
}

async function readLineTexts(drawPage) {
  const [page] = await readPages([drawPage]);
  return page.lines.map((line) => line.text);
}

describe('the text layer', () => {
  test('is measured in points from the top left corner', async () => {
    const [page] = await readPages([(pdf) => pdf.text('Año de expedición', 40, 30)]);

    expect(page.lines).toMatchObject([
      {
        text: 'Año de expedición',
        x: expect.closeTo(40, -1),
        y: expect.closeTo(30, -1),
        confidence: 1,
      },
    ]);
  });

  test('has separate runs for a label and a distant value', async () => {
    const texts = await readLineTexts((pdf) => pdf.text(`Total pagado:${' '.repeat(12)}$946.00`));

    expect(texts).toEqual(['Total pagado:', '$946.00']);
  });

  test('is in reading order whatever the drawing order', async () => {
    const texts = await readLineTexts((pdf) =>
      pdf.text('tres', 20, 80).text('dos', 200, 40).text('uno', 20, 40),
    );

    expect(texts).toEqual(['uno', 'dos', 'tres']);
  });

  test.each([90, 180, 270])('is upright on a page with /Rotate %i', async (degrees) => {
    const [expectedPage] = await readPages([drawParagraph]);

    const [page] = await readPages([
      (pdf) => {
        drawParagraph(pdf).page.dictionary.data.Rotate = degrees;
      },
    ]);

    expect(page.lines).toMatchObject(
      expectedPage.lines.map(({ text, y }) => ({ text, y: expect.closeTo(y, 0) })),
    );
  });

  test.each([-45, -20, 60, 90])('has one run for a stamp at %i degrees', async (degrees) => {
    const texts = await readLineTexts((pdf) =>
      drawParagraph(pdf)
        .rotate(degrees, { origin: [160, 100] })
        .text('CANCELADO', 120, 95),
    );

    expect(texts).toContain('CANCELADO');
  });

  test('includes the value of a filled form field', async () => {
    const texts = await readLineTexts((pdf) =>
      pdf
        .font('Helvetica')
        .initForm()
        .formText('folio', 20, 20, 200, 20, { value: 'LF-2026-0841' }),
    );

    expect(texts).toEqual(['LF-2026-0841']);
  });
});

describe('the source of a page', () => {
  test('is chosen for each page of a mixed PDF', async () => {
    const pages = await readPages([drawScan, drawParagraph]);

    expect(pages.map((page) => page.source)).toEqual(['ocr', 'text']);
  });

  test.each([
    ["a scanner app's watermark", 'Escaneado con CamScanner'],
    ['a long stamp in small print', PARAGRAPH],
  ])('is OCR for a scan with %s', async (_, stamp) => {
    const [page] = await readPages([(pdf) => drawScan(pdf).fontSize(5).text(stamp, 16, 130)]);

    expect(page.source).toBe('ocr');
  });

  test("is OCR for a scan with another program's invisible text", async () => {
    const [page] = await readPages([
      (pdf) => drawScan(pdf).addContent('3 Tr').text(PARAGRAPH, 16, 16),
    ]);

    expect(page.source).toBe('ocr');
  });

  test('is the text layer when the image is only a background', async () => {
    const [page] = await readPages([(pdf) => drawScan(pdf).text(PARAGRAPH, 16, 16)]);

    expect(page.source).toBe('text');
  });

  test.each([
    ['glyph indexes', '/D SUHVHQWH OLFHQFLD DPSDUD HO IXQFLRQDPLHQWR GHO HVWDEOHFLPLHQWR'],
    ['subset codes', '!" #$%&%\'(% )*+%\'+*" ",#"$" %) -.\'+*/\'",*%\'(/ 0%)'],
  ])('is OCR when the text layer consists of %s', async (_, text) => {
    const [page] = await readPages([createTextPage(text)]);

    expect(page.source).toBe('ocr');
  });
});

test('a value typed over a scanned form keeps its exact text', async () => {
  const bytes = await createPdf([(pdf) => drawScan(pdf).text('O-1050', 100, 50)]);
  const ocrLine = { text: '0-1O50', x: 98, y: 47, width: 44, height: 15, confidence: 0.8 };

  const { pages } = await readPdf(bytes, createFixedEngine([ocrLine]));

  expect(pages[0].lines).toMatchObject([{ text: 'O-1050', confidence: 1 }]);
});

describe('the OCR budget', () => {
  test('is spent on the first and last pages', async () => {
    const pages = await readPages(Array(20).fill(drawScan), {
      maxPageCount: 6,
      maxDurationMs: Infinity,
    });

    expect(pages.map((page) => page.number)).toEqual([1, 2, 3, 4, 19, 20]);
  });

  test('leaves only the first page and the digital pages when its time is over', async () => {
    const pages = await readPages([drawScan, drawScan, drawParagraph], {
      maxPageCount: 6,
      maxDurationMs: 0,
    });

    expect(pages.map((page) => page.number)).toEqual([1, 3]);
  });
});

describe('the outcome', () => {
  function readOutcome(bytes) {
    return readPdf(bytes, createFixedEngine()).then(
      () => 'read',
      (error) => error.outcome,
    );
  }

  test('is corrupt wherever the file is truncated', async () => {
    const bytes = await createPdf([drawParagraph, drawScan]);

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.lastIndexOf('%%EOF')), async (byteCount) => {
        expect(await readOutcome(bytes.subarray(0, byteCount))).toBe('corrupt');
      }),
    );
  });

  test('is read when a web portal appended HTML to the file', async () => {
    const html = Buffer.from('<p>Descarga completa</p>'.repeat(100));

    const outcome = await readOutcome(Buffer.concat([await createPdf([drawParagraph]), html]));

    expect(outcome).toBe('read');
  });

  test.each([
    ['password_protected', 'userPassword'],
    ['read', 'ownerPassword'],
  ])('is %s with a %s', async (expectedOutcome, optionName) => {
    const bytes = await createPdf([drawParagraph], { [optionName]: 'secreta' });

    expect(await readOutcome(bytes)).toBe(expectedOutcome);
  });

  test('is too_many_pages above MAX_PAGE_COUNT', async () => {
    const bytes = await createPdf(Array(MAX_PAGE_COUNT + 1).fill(() => {}));

    expect(await readOutcome(bytes)).toBe('too_many_pages');
  });

  test('is too_many_pixels when an embedded image exceeds MAX_PIXEL_COUNT', async () => {
    const source = (await createPdf([drawScan])).toString('latin1');
    const bytes = Buffer.from(source.replace(/\/(Width|Height) \d+/g, '/$1 20000'), 'latin1');

    expect(await readOutcome(bytes)).toBe('too_many_pixels');
  });
});
