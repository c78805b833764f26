import { findDecisionRefusal } from '@lindero/domain/approvals';
import { isProcedureOverdue } from '@lindero/domain/procedures';
import { getLocalDate } from '../local-dates.js';
import { getTitleWords, listMentionedTypeIds } from '../parsing/portfolio-vocabulary.js';
import {
  getDueSoonRange,
  matchesAmount,
  matchesDate,
  matchesSelection,
  selectByProperty,
} from './filters.js';

export function createProcedureRow(procedure) {
  const { propertyId, costMxn, dueOn } = procedure;
  return { kind: 'procedure', propertyId, record: procedure, amount: costMxn, date: dueOn };
}

/** Returns the types of the documents that `procedure` links or that its title names. */
export function listProcedureTypeIds(procedure, portfolio) {
  const linkedTypeIds = procedure.documentIds.map((id) => portfolio.documentsById.get(id)?.typeId);
  return [...linkedTypeIds, ...listMentionedTypeIds(getTitleWords(procedure), portfolio)];
}

export function selectProcedureRows([condition], properties, { portfolio }) {
  const { stages, ownerIds, isOverdue, isDueSoon, dateRange, amountRange } = condition;
  const { today } = portfolio;
  const dueRange = isDueSoon ? getDueSoonRange(portfolio) : dateRange;
  return selectByProperty(portfolio.procedures, properties)
    .filter(
      (procedure) =>
        (stages === null || stages.includes(procedure.stage)) &&
        matchesSelection(ownerIds, [procedure.ownerId]) &&
        (isOverdue === undefined || isProcedureOverdue(procedure, today) === isOverdue) &&
        matchesDate(procedure.dueOn, dueRange) &&
        matchesAmount(procedure.costMxn, amountRange) &&
        matchesTitle(condition, procedure, portfolio),
    )
    .map(createProcedureRow);
}

export function selectApprovalRows([condition], properties, { portfolio, approvals, actor }) {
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

function matchesTitle({ kinds, keywords, typeIds }, procedure, portfolio) {
  // Listing the types indexes every document, which most questions do not need.
  const filtersByType = typeIds.included.length + typeIds.excluded.length > 0;
  return (
    matchesSelection(kinds, [procedure.kind]) &&
    keywords.every((keyword) => getTitleWords(procedure).includes(keyword)) &&
    (!filtersByType || matchesSelection(typeIds, listProcedureTypeIds(procedure, portfolio)))
  );
}
