import { createThumbnail } from '../bitmaps.js';
import { assertPageCount } from '../limits.js';
import { withPdf } from './open-pdf.js';
import { readPageCharacters } from './page-characters.js';
import { getPageSize, renderPage } from './render-page.js';
import { buildTextRuns } from './text-runs.js';

export function readPdf(bytes, ocrEngine) {
  return withPdf(bytes, async (pdf) => {
    assertPageCount(pdf.pageCount);
    const pages = [];
    for (let number = 1; number <= pdf.pageCount; number += 1) {
      const layer = pdf.withPage(number, (page) =>
        buildTextRuns(readPageCharacters(page), getPageSize(page)),
      );
      if (layer.lines.length > 0) pages.push({ number, source: 'text', ...layer });
      else if (number <= 4 || number > pdf.pageCount - 2)
        pages.push({
          number,
          source: 'ocr',
          ...(await ocrEngine.recognizePage(
            pdf.withPage(number, (page) => renderPage(page, 2200)),
          )),
        });
    }
    return {
      pageCount: pdf.pageCount,
      pages,
      preview: null,
      thumbnail: await createThumbnail(
        pdf.withPage(1, (page) => renderPage(page, 900)),
        0,
      ),
    };
  });
}
