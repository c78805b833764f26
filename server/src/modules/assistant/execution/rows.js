/**
 * A row is `{ kind, propertyId, record, amount, date }`. `record` is the property, slot, procedure,
 * approval or review, and `date` its expiry, due date or request date. Absent values are null.
 */
import { findDecisionRefusal } from '@lindero/domain/approvals';
import { addDays, getLocalTime } from '@lindero/domain/calendar-dates';
import { isProcedureOverdue } from '@lindero/domain/procedures';
import { getSlotExpiry } from '@lindero/domain/report-lists';
import { isReviewOverdue } from '@lindero/domain/reviews';
import { FILED_STATUSES } from '../parsing/document-conditions.js';
import { getTitleWords, listMentionedTypeIds } from '../parsing/portfolio-vocabulary.js';
import { createSpelling, findClosestWord } from '../parsing/spelling.js';
import { splitNameWords } from '../parsing/words.js';

const ROW_SELECTORS = {
  document: selectDocumentRows,
  procedure: selectProcedureRows,
  approval: selectApprovalRows,
  review: selectReviewRows,
};

/** Returns the rows of `properties` that satisfy any of `conditions`, which share one subject. */
export function selectRows(conditions, properties, data) {
  return ROW_SELECTORS[conditions[0].subject](conditions, properties, data);
}

export function createSlotRow(slot, portfolio) {
  const amount = slot.document?.extracted.amountMxn ?? null;
  return {
    kind: 'document',
    propertyId: slot.propertyId,
    record: slot,
    amount,
    date: getSlotExpiry(portfolio, slot),
  };
}

export function createProcedureRow(procedure) {
  const { propertyId, costMxn, dueOn } = procedure;
  return { kind: 'procedure', propertyId, record: procedure, amount: costMxn, date: dueOn };
}

/** Returns the types of the documents that `procedure` links or that its title names. */
export function listProcedureTypeIds(procedure, portfolio) {
  const linkedTypeIds = procedure.documentIds.map((id) => portfolio.documentsById.get(id)?.typeId);
  return [...linkedTypeIds, ...listMentionedTypeIds(getTitleWords(procedure), portfolio)];
}

export function isInNumberRange(value, { minimum = -Infinity, maximum = Infinity, isExclusive }) {
  return isExclusive ? value > minimum && value < maximum : value >= minimum && value <= maximum;
}

function selectDocumentRows(conditions, properties, { portfolio }) {
  const slotTests = conditions.map((condition) => createSlotTest(condition, portfolio));
  const rows = [];
  for (const property of properties) {
    for (const slot of property.slots) {
      if (slotTests.some((matchesSlot) => matchesSlot(slot)))
        rows.push(createSlotRow(slot, portfolio));
    }
  }
  return rows;
}

function createSlotTest(condition, portfolio) {
  const { typeIds, uploaderIds, dateField, dateRange, amountRange, hasNoExpiry } = condition;
  const statuses = condition.statuses ?? FILED_STATUSES;
  const acceptsAnyType = typeIds.included.length + typeIds.excluded.length === 0;
  return (slot) =>
    statuses.includes(slot.status) &&
    (acceptsAnyType || matchesSelection(typeIds, [slot.typeId])) &&
    (uploaderIds.length === 0 || uploaderIds.includes(slot.document?.uploadedBy)) &&
    (!dateRange || matchesDate(getSlotDate(slot, dateField, portfolio), dateRange)) &&
    (!amountRange || matchesAmount(slot.document?.extracted.amountMxn, amountRange)) &&
    (!hasNoExpiry || getSlotExpiry(portfolio, slot) === null);
}

// Converting a time zone is slow, and every instant of one hour has the same local date.
const localDatesByHour = new Map();

export function getLocalDate(instant) {
  const hour = instant.slice(0, 'YYYY-MM-DDTHH'.length);
  if (!localDatesByHour.has(hour)) localDatesByHour.set(hour, getLocalTime(instant).date);
  return localDatesByHour.get(hour);
}

function getSlotDate(slot, dateField, portfolio) {
  if (dateField === 'expiresOn' || !slot.document) return getSlotExpiry(portfolio, slot);
  return dateField === 'issuedOn' ? slot.document.issuedOn : getLocalDate(slot.document.uploadedAt);
}

function selectProcedureRows([condition], properties, { portfolio }) {
  const { stages, ownerIds, isOverdue, isDueSoon, dateRange, amountRange } = condition;
  const { today, organization } = portfolio;
  const soonRange = { from: today, to: addDays(today, Math.max(...organization.defaultLeadDays)) };
  return selectByProperty(portfolio.procedures, properties)
    .filter(
      (procedure) =>
        (stages === null || stages.includes(procedure.stage)) &&
        matchesSelection(ownerIds, [procedure.ownerId]) &&
        (isOverdue === undefined || isProcedureOverdue(procedure, today) === isOverdue) &&
        matchesDate(procedure.dueOn, isDueSoon ? soonRange : dateRange) &&
        matchesAmount(procedure.costMxn, amountRange) &&
        matchesTitle(condition, procedure, portfolio),
    )
    .map(createProcedureRow);
}

function matchesTitle({ kinds, keywords, typeIds }, procedure, portfolio) {
  return (
    matchesSelection(kinds, [procedure.kind]) &&
    keywords.every((keyword) => getTitleWords(procedure).includes(keyword)) &&
    matchesSelection(typeIds, listProcedureTypeIds(procedure, portfolio))
  );
}

function selectApprovalRows([condition], properties, { portfolio, approvals, actor }) {
  const { states, requesterIds, onlyRequesterId, deciderIds, isForActor, dateRange, amountRange } =
    condition;
  const getSubject = ({ procedureId, subjectTitle }) =>
    portfolio.proceduresById.get(procedureId) ?? { title: subjectTitle, documentIds: [] };
  return selectByProperty(approvals, properties)
    .filter(
      (approval) =>
        states.includes(approval.state) &&
        matchesSelection(requesterIds, [approval.requestedBy]) &&
        (onlyRequesterId === null || approval.requestedBy === onlyRequesterId) &&
        (deciderIds.length === 0 || deciderIds.includes(approval.decidedBy)) &&
        (!isForActor || findDecisionRefusal(actor, approval) === null) &&
        matchesAmount(approval.amountMxn, amountRange) &&
        matchesTitle(condition, getSubject(approval), portfolio),
    )
    .map((approval) => ({
      kind: 'approval',
      propertyId: approval.propertyId,
      record: approval,
      amount: approval.amountMxn,
      date: getLocalDate(approval.decidedAt ?? approval.requestedAt),
    }))
    .filter((row) => matchesDate(row.date, dateRange));
}

/** A review's row also has `items`: those that the question names or asks for. */
function selectReviewRows([condition], properties, { portfolio, reviews }) {
  const { isFinished, isOverdue, dateRange, progressRange } = condition;
  return selectByProperty(reviews, properties)
    .filter(
      (review) =>
        (isFinished === undefined || (review.progress === 100) === isFinished) &&
        (!isOverdue || isReviewOverdue(review, portfolio.today)) &&
        matchesDate(review.dueOn, dateRange) &&
        (!progressRange || isInNumberRange(review.progress, progressRange)),
    )
    .flatMap((review) => {
      const items = selectReviewItems(review, condition, portfolio);
      const { propertyId, dueOn } = review;
      return items
        ? { kind: 'review', propertyId, record: review, amount: null, date: dueOn, items }
        : [];
    });
}

/** Returns null if a keyword or a type is neither in the review's name nor in one of its items. */
function selectReviewItems(review, { keywords, typeIds, areItemsDone, asksForItems }, portfolio) {
  const listUnmatched = (searchTerms, text) => {
    const words = splitNameWords(text);
    const mentionedTypeIds = listMentionedTypeIds(words, portfolio);
    const spellings = words.map((word) => createSpelling(word));
    return searchTerms.filter(
      (term) => !mentionedTypeIds.includes(term) && !findClosestWord(term, spellings),
    );
  };
  const searchTerms = [...keywords, ...typeIds.included];
  const itemTerms = searchTerms.length > 0 ? listUnmatched(searchTerms, review.name) : [];
  if (itemTerms.length > 0) {
    const namedItems = review.items.filter(
      (item) => listUnmatched(itemTerms, item.label).length === 0,
    );
    return namedItems.length > 0 ? namedItems : null;
  }
  if (asksForItems && areItemsDone === undefined) return review.items;
  return review.items.filter((item) => item.done === (areItemsDone ?? false));
}

function selectByProperty(records, properties) {
  const propertyIds = new Set(properties.map((property) => property.id));
  return records.filter((record) => propertyIds.has(record.propertyId));
}

function matchesSelection({ included, excluded }, values) {
  return (
    (included.length === 0 || values.some((value) => included.includes(value))) &&
    !values.some((value) => excluded.includes(value))
  );
}

function matchesDate(date, range) {
  return !range || (date !== null && !(date < range.from) && !(date > range.to));
}

function matchesAmount(amount, range) {
  return !range || (Boolean(amount) && isInNumberRange(Number(amount), range));
}
