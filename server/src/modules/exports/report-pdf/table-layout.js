import { drawStackedBar, drawText, measureTextHeight } from './drawing.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme.js';

const TITLE_HEIGHT = 38;
const HEADER_HEIGHT = 20;
const TABLE_GAP = 26;
const CELL_PADDING = { horizontal: 6, vertical: 4 };
const MAX_CELL_LINE_COUNT = 8;
// A title moves to the next page unless this many rows fit below it.
const MIN_LEADING_ROW_COUNT = 4;

/** Draws the result of `buildReportTables` on new pages, repeating a split table's heading. */
export function drawTables(pdf, tables) {
  let top = PAGE.contentBottom;
  for (const table of tables) top = drawTable(pdf, table, top) + TABLE_GAP;
}

/** Returns the position of the table's bottom edge. */
function drawTable(pdf, table, startTop) {
  const columns = positionColumns(table.columns);
  const rowHeights = table.rows.map((cells) => measureRowHeight(pdf, columns, cells));
  const leadingHeight = rowHeights
    .slice(0, MIN_LEADING_ROW_COUNT)
    .reduce((total, height) => total + height, TITLE_HEIGHT + HEADER_HEIGHT);

  const headingTop = startTop + leadingHeight > PAGE.contentBottom ? startPage(pdf) : startTop;
  let top = drawHeading(pdf, { ...table, columns }, headingTop);
  table.rows.forEach((cells, index) => {
    if (top + rowHeights[index] > PAGE.contentBottom) {
      const title = `${table.title} (continuación)`;
      top = drawHeading(pdf, { ...table, title, columns }, startPage(pdf));
    }
    drawCells(pdf, columns, cells, top + CELL_PADDING.vertical);
    top += rowHeights[index];
    pdf.rect(PAGE.margin, top, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  });
  return top;
}

function startPage(pdf) {
  pdf.addPage();
  return PAGE.contentTop;
}

/** Returns each column's `header` and the text `style` of its cells. */
function positionColumns(columns) {
  const fixedWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
  const flexibleWidth = (CONTENT_WIDTH - fixedWidth) / columns.filter(({ width }) => !width).length;
  let nextLeft = PAGE.margin;
  return columns.map(({ header, align, width = flexibleWidth }, index) => {
    const style = {
      left: nextLeft + CELL_PADDING.horizontal,
      width: width - 2 * CELL_PADDING.horizontal,
      align,
      font: index === 0 ? 'semibold' : 'regular',
      maxLineCount: MAX_CELL_LINE_COUNT,
    };
    nextLeft += width;
    return { header, style };
  });
}

function measureRowHeight(pdf, columns, cells) {
  const textHeights = cells.map(({ text = '' }, index) =>
    measureTextHeight(pdf, text, columns[index].style),
  );
  return Math.max(...textHeights) + 2 * CELL_PADDING.vertical;
}

/** Returns the position of the first row. */
function drawHeading(pdf, { title, caption, columns }, top) {
  const bounds = { left: PAGE.margin, width: CONTENT_WIDTH };
  drawText(pdf, title, { ...bounds, ...TEXT_STYLES.heading, top });
  drawText(pdf, caption, { ...bounds, ...TEXT_STYLES.caption, top: top + 19 });

  const headerTop = top + TITLE_HEIGHT;
  const headerStyle = { top: headerTop + 5, font: 'semibold', size: 8, color: COLORS.accentText };
  pdf.roundedRect(PAGE.margin, headerTop, CONTENT_WIDTH, HEADER_HEIGHT, 5).fill(COLORS.track);
  for (const { header, style } of columns) drawText(pdf, header, { ...style, ...headerStyle });
  return headerTop + HEADER_HEIGHT;
}

function drawCells(pdf, columns, cells, top) {
  cells.forEach(({ text, color, segments }, index) => {
    const { style } = columns[index];
    if (segments) drawStackedBar(pdf, { ...style, left: style.left + 6, top: top + 3, segments });
    else drawText(pdf, text, { ...style, top, color });
  });
}
