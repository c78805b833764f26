import { getLineAt } from '../layout/build-layout.js';
import { getRight, listNeighbors } from '../layout/geometry.js';
import { overlapsAny } from '../parsers/spans.js';

const UNPAID_PATTERN =
  /pendiente|\b(?:por|sin|no) (?:pag|venc|cubr|cubiert|cobr|liquid)|futuro|\b(?:vence|debe)\b|adeud/;
// Beside the only period of a receipt, "Vence" is the deadline for this payment.
const ONLY_PERIOD_UNPAID_PATTERN = /(?:pendiente|por pagar|no pagado)$/;
const BIMESTER_INDEX_PATTERN = /^[1-6][°o0]?(?: del? 20\d\d)?$/;
const WORD_AND_YEAR_PATTERN = /^[a-z\d-]{3,10}[ /-]?20\d\d$/;
const TOTAL_PATTERN = /total|suma|neto|importe/;
const CHARGE_PATTERN = /[1-9][\d,]*\.\d\d|\$ ?[1-9]/;

/**
 * Returns `unpaid` for a row with that status, `unclear` for one that lacks the charge that the
 * rows above it have, and otherwise `paid`.
 */
export function getRowStatus(layout, span, peers) {
  const line = getLineAt(layout, span.end - 1);
  const rowText = layout.folded.slice(span.end, line.end).split(/[.;] /)[0] + getRowTextAfter(line);
  const isPeerCell = (cell) => overlapsAny(cell, peers) && cell.block !== line.block;
  const column = [];
  for (let cell = line.above; isPeerCell(cell); cell = cell.above) column.push(cell);

  const isOnlyPeriod = span.role === 'period' && column.length === 0;
  if ((isOnlyPeriod ? ONLY_PERIOD_UNPAID_PATTERN : UNPAID_PATTERN).test(rowText)) return 'unpaid';
  const isColumnCharged = column.some((cell) => CHARGE_PATTERN.test(getRowTextAfter(cell)));
  return isColumnCharged && !CHARGE_PATTERN.test(rowText) ? 'unclear' : 'paid';
}

function getRowTextAfter(line) {
  return listNeighbors(line, 'right')
    .map((cell) => ` ${cell.folded}`)
    .join('');
}

/** Periods side by side are the axis of a chart or the boxes of a form, not what was paid. */
export function isColumnHeader(layout, span, peers) {
  const { left, right } = getLineAt(layout, span.start);
  return (
    [left?.left, left, right, right?.right].filter((cell) => overlapsAny(cell, peers)).length >= 2
  );
}

/** Whether a table has a period, besides the `latest` one read, that OCR lost or damaged. */
export function hasUnreadCell(layout, latest, { periods, years }) {
  const line = getLineAt(layout, latest.end - 1);
  return (
    years.some((year) => isYearWithoutPeriod(layout, year, periods)) ||
    (layout.isScanned && (precedesUnreadIndex(line, periods) || precedesUnreadRow(line, periods)))
  );
}

/** In a table with a row for each bimester, OCR can lose a one-digit cell or the column's header. */
function isYearWithoutPeriod(layout, year, periods) {
  const hasPeriod = (cell) => overlapsAny(cell, periods);
  const { left, right, above, text } = getLineAt(layout, year.start);
  if (text !== year.text || [left, right, right?.right].some(hasPeriod)) return false;
  return isIndexCell(right) || (above?.text === text && [above.left, above.right].some(hasPeriod));
}

/** Finds the "6" of "1 | 6" when its label is unreadable. */
function precedesUnreadIndex(line, periods) {
  const isUnreadIndex = (cell) => isIndexCell(cell) && !overlapsAny(cell, periods);
  return (
    isIndexCell(line) && (isUnreadIndex(line.right) || (!line.right && isUnreadIndex(line.below)))
  );
}

/** Whether the next row has a charge too, but no readable period under `line`. */
function precedesUnreadRow(line, periods) {
  const isCharge = (cell) => cell !== undefined && CHARGE_PATTERN.test(cell.folded);
  const nextCharge = listNeighbors(line, 'right').find(isCharge)?.below;
  if (!isCharge(nextCharge)) return false;
  const firstCell = listNeighbors(nextCharge, 'left').at(-1) ?? nextCharge;
  if (TOTAL_PATTERN.test(firstCell.folded) || overlapsAny(firstCell, periods)) return false;
  return (
    firstCell.x > getRight(line) ||
    [line, firstCell].every(({ folded }) => WORD_AND_YEAR_PATTERN.test(folded))
  );
}

function isIndexCell(cell) {
  return cell !== undefined && BIMESTER_INDEX_PATTERN.test(cell.folded);
}
