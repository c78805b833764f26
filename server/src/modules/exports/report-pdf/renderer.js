import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatLongDate } from '@lindero/domain/date-formatting';
import PDFDocument from 'pdfkit';
import { drawText } from './drawing.js';
import { drawSummaryPage } from './summary-page.js';
import { drawTables } from './table-layout.js';
import { CONTENT_WIDTH, FONT_MODULES, PAGE, TEXT_STYLES } from './theme.js';

const PAGE_NUMBER_WIDTH = 90;
const require = createRequire(import.meta.url);

/** Resolves to the bytes of the report's PDF. It runs in a worker thread. */
export default function renderReportPdf({ organizationName, report, tables }) {
  const title = `Reporte del portafolio al ${formatLongDate(report.today)}`;
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    bufferPages: true,
    lang: 'es-MX',
    displayTitle: true,
    info: { Title: title, Author: organizationName, Creator: 'Lindero' },
  });
  for (const [name, moduleName] of Object.entries(FONT_MODULES)) {
    pdf.registerFont(name, require.resolve(moduleName));
  }
  drawSummaryPage(pdf, { organizationName, report });
  drawTables(pdf, tables);
  drawFooters(pdf, `${title} · ${organizationName}`);
  pdf.end();
  return buffer(pdf);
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
