import { countDaysBetween } from '@lindero/domain/calendar-dates';
import { getLineAt } from '../layout/build-layout.js';
import { quoteSpans } from '../layout/labels.js';

// A delivery stamp can be some days later than the paper.
const MAX_DELIVERY_DAYS = 45;
const ISSUE_CAPTION_PATTERN = /^(?:fecha ?de ?|[a-z]+ y )?(?:expedicion|emision)(?::|$)/;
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
 * It is not certain when it is only the one date left, or another has an equal claim or is much later.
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
    const isRival = (other) =>
      other.role === role
        ? other.date !== first.date
        : ISSUE_ROLES_BY_PRIORITY.includes(other.role) &&
          !(other.role === 'standalone' && getLineAt(layout, other.start).left) &&
          countDaysBetween(first.date, other.date) > MAX_DELIVERY_DAYS;
    return {
      ...first,
      source: quoteSpans(layout, role === 'dateline' ? undefined : first.label, first),
      isCertain:
        role !== 'unlabelled' && !labelledDates.some(isRival) && !hasUnreadIssueField(layout, role),
    };
  }
  return undefined;
}

/** A date with a weak `role` does not replace the value that OCR lost under "Expedición". */
function hasUnreadIssueField({ lines }, role) {
  return (
    ['registration', 'standalone'].includes(role) &&
    lines.some(({ folded }) => ISSUE_CAPTION_PATTERN.test(folded))
  );
}
