import { getLineAt } from '../layout/build-layout.js';
import { isOverlapping } from '../parsers/phrases.js';

const UNPAID_PATTERN =
  /pendiente|\b(?:por|sin|no) (?:pag|venc|cubr|cubiert|cobr|liquid)|futuro|\b(?:vence|debe)\b|adeud/;
const CHARGE_PATTERN = /[1-9][\d,]*\.\d\d|\$ ?[1-9]/;

/**
 * Returns `unpaid` for a row with that status, `unclear` for one that lacks the charge that the
 * rows above it have, and otherwise `paid`.
 */
export function getRowStatus(layout, span, peers) {
  const line = getLineAt(layout, span.end - 1);
  const rowText = layout.folded.slice(span.end, line.end).split(/[.;] /)[0] + getRowTextAfter(line);
  const isPeerCell = (cell) =>
    cell && cell.block !== line.block && peers.some((peer) => isOverlapping(peer, cell));
  const column = [];
  for (let cell = line.above; isPeerCell(cell); cell = cell.above) column.push(cell);

  // Beside the only period of a receipt, "Vence" is the deadline for this payment.
  const isOnlyPeriod = span.role === 'period' && column.length === 0;
  if ((isOnlyPeriod ? /(?:pendiente|por pagar|no pagado)$/ : UNPAID_PATTERN).test(rowText))
    return 'unpaid';
  const isColumnCharged = column.some((cell) => CHARGE_PATTERN.test(getRowTextAfter(cell)));
  return isColumnCharged && !CHARGE_PATTERN.test(rowText) ? 'unclear' : 'paid';
}

function getRowTextAfter(line) {
  return line.right ? ` ${line.right.folded}${getRowTextAfter(line.right)}` : '';
}

/** Periods side by side are the axis of a chart or the boxes of a form, not what was paid. */
export function isColumnHeader(layout, span, peers) {
  const { left, right } = getLineAt(layout, span.start);
  const hasPeer = (cell) => cell && peers.some((peer) => isOverlapping(peer, cell));
  return [left?.left, left, right, right?.right].filter(hasPeer).length >= 2;
}
