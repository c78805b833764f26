/**
 * A row is `{ kind, propertyId, record, amount, date }`. `record` is the property, slot, procedure,
 * approval or review, and `date` its expiry, due date or request date. Absent values are null.
 */
import { addDays } from '@lindero/domain/calendar-dates';
import { groupRows } from '@lindero/domain/collections';
import { isProcedureOpen, isProcedureOverdue } from '@lindero/domain/procedures';
import { listPropertyIdsByNameWord } from '../parsing/portfolio-vocabulary.js';
import { isInPlace } from '../parsing/property-references.js';
import { selectDocumentRows, selectSlotRows } from './document-rows.js';
import { matchesNumber, matchesSelection, selectByProperty } from './filters.js';
import { buildGroups, selectTopItems, sortRowsByDate } from './ranking.js';
import { selectReviewRows } from './review-rows.js';
import {
  createProcedureRow,
  listProcedureTypeIds,
  selectApprovalRows,
  selectProcedureRows,
} from './workflow-rows.js';

export const URGENT_DAY_COUNT = 7;

/** Each returns the rows of some properties that satisfy any of some conditions on its subject. */
const ROW_SELECTORS = {
  document: selectDocumentRows,
  procedure: selectProcedureRows,
  approval: selectApprovalRows,
  review: selectReviewRows,
};

/** The subjects that no condition has. */
const ROW_SOURCES = {
  property: selectPropertyRows,
  overview: selectOverviewRows,
  urgency: selectUrgentRows,
  passage: selectPassageRows,
};

/**
 * Returns `{ properties, rows, groups }`, or null if the data cannot answer `query`. `properties`
 * are those in its scope. `data` is `{ portfolio, actor }` and, if the query needs them,
 * `approvals`, `reviews` (with their `items`) or `matchingDocumentIds`.
 */
export function executeQuery(query, data) {
  const { subject, order, groupBy, extractedField } = query;
  const { portfolio } = data;
  const properties = selectProperties(query.scope, portfolio);
  const matchingRows = (ROW_SOURCES[subject] ?? selectSubjectRows)(query, properties, data);
  const rows = extractedField
    ? matchingRows.filter(({ record }) => (record.document?.extracted ?? record)[extractedField])
    : matchingRows;
  if (rows.length === 0 && dependsOnStoredText(query)) return null;

  if (!groupBy) {
    return {
      properties,
      rows: order ? selectTopItems(rows, order, portfolio) : sortRowsByDate(rows),
      groups: null,
    };
  }
  const allGroups = buildGroups(rows, groupBy, portfolio);
  if (!allGroups) return null;
  const groups = order ? selectTopItems(allGroups, order, portfolio) : allGroups;
  return { properties, rows: groups.flatMap((group) => group.rows), groups };
}

/** With no rows, such a query names something that the organization's data does not hold. */
function dependsOnStoredText({ subject, extractedField, conditions }) {
  const namesReview = conditions.some(
    (condition) => condition.subject === 'review' && condition.keywords.length > 0,
  );
  return subject === 'passage' || Boolean(extractedField) || namesReview;
}

function selectProperties({ ids, places, classes, previousIds }, portfolio) {
  const createClassTest = ({ type, nameWord }) => {
    if (type) return (property) => property.type === type;
    return createIdTest(listPropertyIdsByNameWord(nameWord, portfolio));
  };
  const createTests = (side) => [
    ids[side].length > 0 ? [createIdTest(ids[side])] : [],
    places[side].map((place) => (property) => isInPlace(property, place)),
    classes[side].map(createClassTest),
  ];
  const requiredTests = createTests('included').filter((tests) => tests.length > 0);
  if (previousIds) requiredTests.push([createIdTest(previousIds)]);
  const excludingTests = createTests('excluded').flat();
  return portfolio.properties.filter(
    (property) =>
      requiredTests.every((tests) => tests.some((test) => test(property))) &&
      !excludingTests.some((test) => test(property)),
  );
}

function createIdTest(propertyIds) {
  const idSet = new Set(propertyIds);
  return (property) => idSet.has(property.id);
}

/** Returns a function from a property's id to its rows that satisfy `condition`. */
function indexRowsByProperty(condition, properties, data) {
  const rows = ROW_SELECTORS[condition.subject]([condition], properties, data);
  const rowsByPropertyId = groupRows(rows, (row) => row.propertyId);
  return (propertyId) => rowsByPropertyId.get(propertyId) ?? [];
}

function isSatisfied({ isNegated, countRange = { minimum: 1 } }, matchingRows) {
  return matchesNumber(matchingRows.length, countRange) !== isNegated;
}

/** A property's row also has `evidence`: its rows that satisfy the conditions. */
function selectPropertyRows({ conditions, requiresAllConditions }, properties, data) {
  const rowLookups = conditions.map((condition) =>
    indexRowsByProperty(condition, properties, data),
  );
  return properties.flatMap((property) => {
    const rowSets = rowLookups.map((getRows) => getRows(property.id));
    const satisfiedSets = rowSets.filter((rows, index) => isSatisfied(conditions[index], rows));
    if (satisfiedSets.length < (requiresAllConditions ? conditions.length : 1)) return [];
    return {
      kind: 'property',
      propertyId: property.id,
      record: property,
      amount: null,
      date: null,
      evidence: satisfiedSets.flat(),
    };
  });
}

function selectSubjectRows({ subject, conditions }, properties, data) {
  let rows = ROW_SELECTORS[subject](
    conditions.filter((condition) => condition.subject === subject),
    properties,
    data,
  );
  for (const condition of conditions.filter((candidate) => candidate.subject !== subject)) {
    const getRows = indexRowsByProperty(condition, properties, data);
    rows = rows.filter((row) =>
      isSatisfied(
        condition,
        getRows(row.propertyId).filter((other) => isRelated(row, other, data.portfolio)),
      ),
    );
  }
  return rows;
}

/** In "licencias vencidas sin trámite", only an open procedure for that licence counts. */
function isRelated(row, otherRow, portfolio) {
  if (row.kind !== 'document' || otherRow.kind !== 'procedure') return true;
  const procedure = otherRow.record;
  return (
    isProcedureOpen(procedure) &&
    listProcedureTypeIds(procedure, portfolio).includes(row.record.typeId)
  );
}

function selectOverviewRows(query, properties, { portfolio }) {
  return selectSlotRows(
    properties,
    portfolio,
    ({ record: { status } }) => status !== null && status !== 'vigente',
  );
}

function selectUrgentRows(query, properties, { portfolio }) {
  const { today } = portfolio;
  const lastUrgentDate = addDays(today, URGENT_DAY_COUNT);
  const slotRows = selectSlotRows(
    properties,
    portfolio,
    ({ record: { status }, date }) =>
      status === 'vencido' || (status === 'por_vencer' && date <= lastUrgentDate),
  );
  const overdueProcedures = selectByProperty(portfolio.procedures, properties).filter((procedure) =>
    isProcedureOverdue(procedure, today),
  );
  return [...slotRows, ...overdueProcedures.map(createProcedureRow)];
}

function selectPassageRows({ typeIds }, properties, { portfolio, matchingDocumentIds }) {
  return selectSlotRows(
    properties,
    portfolio,
    ({ record: { document, typeId } }) =>
      matchesSelection(typeIds, [typeId]) && matchingDocumentIds.has(document?.id),
  );
}
