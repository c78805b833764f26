import { SLOT_STATUSES } from '@lindero/domain/slots';
import { buildClauses } from './clauses.js';
import { buildDocumentCondition } from './document-conditions.js';
import { readOperation, readRanking } from './operations.js';
import { findNounAfter, selectSubject } from './subjects.js';
import { collectValues, findTerm, hasTerm } from './terms.js';
import {
  buildApprovalCondition,
  buildProcedureCondition,
  buildReviewCondition,
} from './workflow-conditions.js';

const CONDITION_BUILDERS = {
  document: buildDocumentCondition,
  procedure: buildProcedureCondition,
  approval: buildApprovalCondition,
  review: buildReviewCondition,
};

/** Returns the query that `terms` express. docs/assistant.md describes its fields. */
export function buildQuery(questionTerms, { portfolio, actor }) {
  const terms = addImpliedType(questionTerms, portfolio);
  const scope = readScope(terms);
  const clauses = buildClauses(terms);
  const operation = readOperation(terms);
  const subject = selectSubject(terms, clauses, operation);
  const query = { subject, scope, conditions: [], operation, order: null, groupBy: null };
  if (subject === 'overview' || subject === 'urgency') return query;

  if (clauses.length === 0 && subject === 'document') clauses.push({ subject, terms });
  const conditions = clauses.map((clause) =>
    CONDITION_BUILDERS[clause.subject](clauses.length === 1 ? terms : clause.terms, {
      isMainSubject: clause.subject === subject,
      selectsProperties: subject !== 'document',
      namesProperty: scope.ids.included.length > 0,
      portfolio,
      actor,
    }),
  );
  return {
    ...query,
    ...readRanking(terms, subject),
    conditions: identifiesOneRow(terms, conditions, scope)
      ? conditions.map(acceptAnyState)
      : conditions,
    requiresAllConditions: !clauses.some((clause) => clause.conjunction === 'or'),
    propertyField: readPropertyField(terms),
    extractedField: findTerm(terms, 'extractedField')?.value ?? null,
  };
}

export function readScope(terms) {
  return {
    ids: collectValues(terms, 'property'),
    places: collectValues(terms, 'place'),
    classes: collectValues(terms, 'propertyClass'),
    previousIds: findTerm(terms, 'previousResult')?.value ?? null,
  };
}

/** What a property is worth is the amount of its appraisal. */
function addImpliedType(terms, { documentTypes }) {
  const worthTerm = findTerm(terms, 'ask:worth');
  const appraisalType = documentTypes.find((type) => type.key === 'avaluo');
  if (!worthTerm || !appraisalType) return terms;
  return [
    ...terms,
    { ...worthTerm, tag: 'documentType', value: [appraisalType.id] },
    { ...worthTerm, tag: 'extractedField', value: 'amountMxn' },
  ];
}

/** "¿Está vigente la licencia de Polanco?" is answered with that licence, whatever its status. */
function identifiesOneRow(terms, conditions, scope) {
  return (
    scope.ids.included.length === 1 &&
    !findNounAfter(terms, 'ask:count') &&
    !hasTerm(terms, 'period', 'comparison', 'noun:property') &&
    conditions.every(
      ({ subject, typeIds, keywords }) =>
        subject === conditions[0].subject && (typeIds.included.length > 0 || keywords?.length > 0),
    )
  );
}

function acceptAnyState(condition) {
  if (condition.subject === 'document') return { ...condition, statuses: SLOT_STATUSES };
  return condition.subject === 'procedure'
    ? { ...condition, stages: null, isOverdue: undefined }
    : condition;
}

function readPropertyField(terms) {
  const fieldTerm = findTerm(terms, 'field', 'category:type');
  if (fieldTerm) return fieldTerm.value;
  return hasTerm(terms, 'ask:where', 'category') ? 'address' : null;
}
