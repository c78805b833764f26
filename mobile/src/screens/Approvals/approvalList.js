import { formatMxn } from '@lindero/domain/money';
import { formatCount } from '@lindero/domain/text';

/** Returns the requests that the user can decide, then the other pending ones, and then the rest. */
export function sortByPriority(approvals) {
  const pendingApprovals = approvals.filter(({ state }) => state === 'pending');
  return [
    ...pendingApprovals.filter(({ canDecide }) => canDecide),
    ...pendingApprovals.filter(({ canDecide }) => !canDecide),
    ...approvals.filter(({ state }) => state !== 'pending'),
  ];
}

/** "2 pendientes · $30,950.00". A document's sign-off has no amount. */
export function formatCaption(summary) {
  if (!summary) return 'Trámites, gastos y documentos';
  const { pendingCount, pendingAmountMxn } = summary;
  if (pendingCount === 0) return 'Sin pendientes';
  const countText = formatCount(pendingCount, 'pendiente', 'pendientes');
  return pendingAmountMxn === '0.00' ? countText : `${countText} · ${formatMxn(pendingAmountMxn)}`;
}
