import { isProcedureOpen, isProcedureOverdue } from '@lindero/domain/procedures';
import { normalizeText } from '@lindero/domain/text';
import { filterByWords } from '../../lib/filterByWords.js';

/** `stage` is a stage, `open` or `all`. A null `ownerId` selects every owner. */
export const DEFAULT_FILTERS = { stage: 'open', ownerId: null, isOverdueOnly: false };

export function filterProcedures(procedures, { stage, ownerId, isOverdueOnly }, today) {
  return procedures.filter(
    (procedure) =>
      matchesStage(procedure, stage) &&
      (ownerId === null || procedure.ownerId === ownerId) &&
      (!isOverdueOnly || isProcedureOverdue(procedure, today)),
  );
}

/** Returns the open procedures by due date, and then the closed ones, latest first. */
export function sortProcedures(procedures) {
  const byDueDate = [...procedures].sort(compareDueDates);
  return [
    ...byDueDate.filter(isProcedureOpen),
    ...byDueDate.filter((procedure) => !isProcedureOpen(procedure)).reverse(),
  ];
}

/** Returns `searchProcedures(searchText)`, which selects the `procedures` that contain every word. */
export function createProcedureSearch(procedures, propertiesById) {
  // Normalizing is too slow to repeat on each keystroke, and is needless without a search.
  let texts;
  return function searchProcedures(searchText) {
    if (normalizeText(searchText) === '') return procedures;
    texts ??= procedures.map((procedure) => buildSearchableText(procedure, propertiesById));
    return filterByWords(procedures, texts, searchText);
  };
}

function buildSearchableText({ title, propertyId, authority, referenceNumber }, propertiesById) {
  const propertyName = propertiesById.get(propertyId).name;
  return normalizeText([title, propertyName, authority, referenceNumber].join(' '));
}

function matchesStage(procedure, stage) {
  if (stage === 'all') return true;
  return stage === 'open' ? isProcedureOpen(procedure) : procedure.stage === stage;
}

/** The id breaks ties, because an edited row moves to the end of the snapshot. */
function compareDueDates(first, second) {
  if (first.dueOn !== second.dueOn) return first.dueOn < second.dueOn ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
