import { DEFAULT_DOCUMENT_TYPES } from '@lindero/domain/document-types';
import { analyzeDocument } from '@lindero/server/classification/analysis/analyze-document';

const PAGE = { width: 612, height: 792 };
const MARGIN = 36;
const LINE_HEIGHT = 12;
const CHARACTER_WIDTH = 5;
const TITLE_SCALE = 1.4;

/** The id of each type is its key. */
export const DOCUMENT_TYPES = DEFAULT_DOCUMENT_TYPES.map((type) => ({
  ...type,
  id: type.key,
  keywords: [],
}));

export const PROPERTY = {
  id: 'plaza',
  name: 'Plaza Carranza',
  street: 'Av. Venustiano Carranza 1420, Col. Tequisquiapan',
  municipality: 'Matehuala',
  state: 'San Luis Potosí',
  postalCode: '78700',
  cadastralKey: '24-020-113-008',
};

/**
 * Analyzes a document typed as text: one row per line, `|` between cells, `#` before a title and
 * `---` between pages. A cell wraps at its column's width.
 */
export function analyzeText(text, { source = 'text', confidence = 1, ...input } = {}) {
  const pages = text.split(/^\s*---$/m).map((pageText, index) => ({
    ...PAGE,
    number: index + 1,
    source,
    lines: layOutRows(pageText.trim().split('\n')).map((line) => ({ ...line, confidence })),
  }));
  return analyzeDocument({
    pages,
    documentTypes: DOCUMENT_TYPES,
    properties: [PROPERTY],
    today: '2027-01-08',
    ...input,
  });
}

function layOutRows(rows) {
  let y = MARGIN;
  return rows.flatMap((row) => {
    const scale = row.trim().startsWith('#') ? TITLE_SCALE : 1;
    const cells = row.replace(/^\s*#/, '').split('|');
    const columnWidth = (PAGE.width - 2 * MARGIN) / cells.length;
    const height = LINE_HEIGHT * scale;
    const lines = cells.flatMap((cell, columnIndex) =>
      wrapText(cell, Math.floor(columnWidth / CHARACTER_WIDTH / scale) - 2).map(
        (text, lineIndex) => ({
          text,
          x: MARGIN + columnIndex * columnWidth,
          y: y + lineIndex * 1.15 * height,
          width: text.length * CHARACTER_WIDTH * scale,
          height,
        }),
      ),
    );
    y = Math.max(y, ...lines.map((line) => line.y)) + 1.6 * height;
    return lines;
  });
}

function wrapText(text, maxLength) {
  return (
    text.match(
      new RegExp(String.raw`\S(?:.{0,${Math.max(maxLength - 2, 0)}}\S)?(?!\S)|\S+`, 'g'),
    ) ?? []
  );
}
