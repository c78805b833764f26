import { getLineAt } from '../layout/build-layout.js';
import { listNeighbors } from '../layout/geometry.js';
import { overlapsAny } from '../parsers/spans.js';

const UNPAID_PATTERN =
  /pendiente|\b(?:por|sin|no) (?:pag|venc|cubr|cubiert|cobr|liquid)|futuro|\b(?:vence|debe)\b|adeud/;
// Beside the only period of a receipt, "Vence" is the deadline for this payment.
const ONLY_PERIOD_UNPAID_PATTERN = /(?:pendiente|por pagar|no pagado)$/;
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
