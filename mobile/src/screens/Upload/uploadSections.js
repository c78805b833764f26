import { getLocalTime } from '@lindero/domain/calendar-dates';
import { sortNewestFirst } from './pendingUploads.js';

const COLLAPSED_ROW_COUNT = 5;
const MS_PER_HOUR = 3_600_000;

/** Compares instants, because converting every `uploadedAt` to a local date is slow. */
export function listDocumentsFiledToday(documents, { userId, today }) {
  const startOfDay = getStartOfDay(today);
  return sortNewestFirst(
    documents.filter(
      ({ uploadedBy, uploadedAt, version, deletedAt }) =>
        uploadedBy === userId && uploadedAt >= startOfDay && version !== null && deletedAt === null,
    ),
  );
}

/**
 * Flattens `sections`, which are `{ title, rows }`, into the items of one virtualized list. A long
 * section shows only its first rows, so that it does not hide the next, unless it is `expandedTitle`.
 */
export function flattenSections(sections, expandedTitle) {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }) => {
      const isExpanded = title === expandedTitle;
      const canExpand = rows.length > COLLAPSED_ROW_COUNT;
      const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
      return [
        { id: title, kind: 'header', title, rowCount: rows.length, canExpand, isExpanded },
        ...visibleRows.map((row, index) => ({
          ...row,
          isFirst: index === 0,
          isLast: index === visibleRows.length - 1,
        })),
      ];
    });
}

/** Returns the ISO instant at which the calendar `date` begins in Mexico City. */
function getStartOfDay(date) {
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  return new Date(utcNoonMs - getLocalTime(utcNoonMs).hour * MS_PER_HOUR).toISOString();
}
