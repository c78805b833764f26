import { countDaysBetween } from '@lindero/domain/calendar-dates';
import { getBlockLength, getLineAt } from '../layout/build-layout.js';
import { quoteSpans } from '../layout/quotes.js';

// A delivery stamp can be some days later than the paper.
const MAX_DELIVERY_DAYS = 45;
const MAX_FIELD_LENGTH = 120;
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
  const listDates = (role) => labelledDates.filter((date) => date.role === role);
  const role = ISSUE_ROLES_BY_PRIORITY.find((candidate) => listDates(candidate).length > 0);
  const dates = listDates(role);
  if (dates.length === 0 || (role === 'unlabelled' && dates.length > 1)) return undefined;

  // A permit is issued after the papers that it cites.
  if (role === 'issue' && validity === 'printed')
    dates.sort((first, second) => second.date.localeCompare(first.date));
  const [best] = dates;
  return {
    ...best,
    source: quoteSpans(layout, role === 'dateline' ? undefined : best.label, best),
    isCertain:
      role !== 'unlabelled' &&
      !isCitedRegistration(layout, best) &&
      !labelledDates.some((other) => isRivalDate(layout, other, best)) &&
      !hasUnreadIssueField(layout, role),
  };
}

/** In a paragraph, "registrado el" is usually said of the property. */
function isCitedRegistration(layout, { role, start }) {
  return role === 'registration' && getBlockLength(getLineAt(layout, start)) > MAX_FIELD_LENGTH;
}

function isRivalDate(layout, other, best) {
  if (other.role === best.role) return other.date !== best.date;
  // A date with no label is the date of issue only when no later one has lost its own label.
  if (best.role === 'standalone' && other.role === 'unlabelled') return other.date > best.date;
  const isInTableRow =
    other.role === 'standalone' && getLineAt(layout, other.start).left !== undefined;
  return (
    ISSUE_ROLES_BY_PRIORITY.includes(other.role) &&
    !isInTableRow &&
    countDaysBetween(best.date, other.date) > MAX_DELIVERY_DAYS
  );
}

/** A date with a weak `role` does not replace the value that OCR lost under "Expedición". */
function hasUnreadIssueField({ lines }, role) {
  return (
    ['registration', 'standalone'].includes(role) &&
    lines.some(({ folded }) => ISSUE_CAPTION_PATTERN.test(folded))
  );
}
