import { quoteSpans } from '../layout/labels.js';

const ISSUE_ROLES_BY_PRIORITY = [
  'preferred',
  'issue',
  'dateline',
  'registration',
  'standalone',
  'unlabelled',
];

/**
 * Returns `{ date, source, isCertain }` for the date of issue, signature or payment, or undefined.
 * It is not certain when it is only the one date left, or another has an equal claim.
 */
export function findIssueDate(layout, labelledDates, { validity }) {
  for (const role of ISSUE_ROLES_BY_PRIORITY) {
    const dates = labelledDates.filter((date) => date.role === role);
    if (dates.length === 0 || (role === 'unlabelled' && dates.length > 1)) continue;
    // A permit is issued after the papers that it cites.
    const [first] =
      role === 'issue' && validity === 'printed'
        ? dates.toSorted((one, other) => other.date.localeCompare(one.date))
        : dates;
    return {
      ...first,
      source: quoteSpans(layout, role === 'dateline' ? undefined : first.label, first),
      isCertain: role !== 'unlabelled' && dates.every(({ date }) => date === first.date),
    };
  }
  return undefined;
}
