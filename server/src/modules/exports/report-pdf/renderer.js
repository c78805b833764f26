import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatLongDate } from '@lindero/domain/date-formatting';
import PDFDocument from 'pdfkit';
import decompressWoff2 from 'woff2-encoder/decompress';
import { drawText } from './drawing.js';
import { drawSummaryPage } from './summary-page.js';
import { drawTables } from './table-layout.js';
import { CONTENT_WIDTH, FONT_MODULES, PAGE, TEXT_STYLES } from './theme.js';

const PAGE_NUMBER_WIDTH = 90;
const require = createRequire(import.meta.url);

/** Resolves to the bytes of the report's PDF. It runs in a worker thread. */
export default async function renderReportPdf({ organizationName, report, tables }) {
  const title = `Reporte del portafolio al ${formatLongDate(report.today)}`;
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    bufferPages: true,
    lang: 'es-MX',
    displayTitle: true,
    info: { Title: title, Author: organizationName, Creator: 'Lindero' },
  });
  await registerFonts(pdf);
  drawSummaryPage(pdf, { organizationName, report });
  drawTables(pdf, tables);
  drawFooters(pdf, `${title} · ${organizationName}`);
  pdf.end();
  return buffer(pdf);
}

/** Converts each font to TrueType, because pdfkit cannot subset the accented glyphs of WOFF2. */
async function registerFonts(pdf) {
  for (const [name, moduleName] of Object.entries(FONT_MODULES)) {
    const woff2Bytes = await readFile(require.resolve(moduleName));
    pdf.registerFont(name, await decompressWoff2(woff2Bytes));
  }
}

function drawFooters(pdf, text) {
  const pageCount = pdf.bufferedPageRange().count;
  const style = {
    ...TEXT_STYLES.caption,
    left: PAGE.margin,
    top: PAGE.contentBottom + 22,
    size: 8,
  };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawText(pdf, text, { ...style, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH });
    drawText(pdf, `Página ${pageIndex + 1} de ${pageCount}`, {
      ...style,
      width: CONTENT_WIDTH,
      align: 'right',
    });
  }
}
