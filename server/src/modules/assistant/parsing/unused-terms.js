/**
 * A question is answered only if the query accounts for each of its terms. Dropping a term would
 * answer a broader question than the one asked.
 */
import { OPEN_STAGES } from '@lindero/domain/procedures';
import {
  getNextTerm,
  getPreviousTerm,
  hasPreviousWord,
  hasTerm,
  isTerm,
  SCOPE_TAGS,
  selectTerms,
} from './terms.js';

/** The terms that a condition on each subject cannot express. */
const UNUSABLE_SELECTORS = {
  document: [],
  procedure: ['verb:upload'],
  approval: ['stage:borrador', 'stage:concluido', 'stage:cancelado', 'status:late'],
  review: [
    'person',
    'noun:procedure',
    'noun:approval',
    'noun:request',
    'verb:pay',
    'ask:who',
    'ask:owner',
    'ask:average',
    'order:newest',
    'order:furthest',
  ],
};

/** The terms that a second question in one message would bring with it. */
const TOPIC_SELECTORS = ['documentType', 'status', 'stage', 'propertyClass'];

export const UNUSED_TERM_RULES = {
  hasUnusableTerm: ({ query, has }) =>
    query.conditions.some(({ subject }) => has(...UNUSABLE_SELECTORS[subject])),

  // The only use of a bare number is the length of a ranking: "los 3 más caros".
  hasUnusedNumber({ query, terms }) {
    const isLimit = (term) =>
      Number.isInteger(term.value) &&
      term.value > 0 &&
      term.value === query.order?.limit &&
      !hasPreviousWord(term, 'de', 'a', 'en');
    return !selectTerms(terms, 'number').every(isLimit);
  },

  hasUnusedPeriod: ({ query, terms }) =>
    selectTerms(terms, 'period').length > query.conditions.length,

  hasUnusedNegation({ query: { subject, conditions }, has }) {
    const isWorkflowOnly = ['procedure', 'approval'].includes(subject) && conditions.length === 1;
    // Of a procedure's own filters, only "atrasado" takes the negation of its clause.
    if (isWorkflowOnly && has('negation')) return conditions[0].isOverdue === undefined;
    return conditions.some(
      (condition) => condition.subject === subject && (condition.isNegated || condition.countRange),
    );
  },

  // "Documentos que no subió Diego"
  hasNegatedUploader: ({ has }) => has('verb:upload') && has('person') && has('negation'),

  hasUnusedAlternative({ query: { subject, conditions, requiresAllConditions }, has }) {
    if (!has('or') || subject === 'property') return false;
    if (!requiresAllConditions && conditions.some((condition) => condition.subject !== subject))
      return true;
    return (
      conditions.some((condition) => condition.isOverdue) &&
      has('stage', 'period', 'status:por_vencer')
    );
  },

  // "Documentos vencidos y trámites atrasados" is two questions, not a filter on one subject.
  listsSeveralSubjects: ({ query: { subject, conditions }, has }) =>
    subject !== 'property' &&
    conditions.some((condition) => condition.subject !== subject) &&
    has('and') &&
    !has('with', 'negation', 'noun:property'),

  // A query has one condition on procedures: "con trámites abiertos y sin trámites atrasados".
  hasSeveralProcedureClauses: ({ terms, has }) =>
    has('negation') && selectTerms(terms, 'noun:procedure').length > 1,

  // A query has one scope: "predial de Niza y póliza de Apodaca".
  hasSeveralScopes: ({ terms }) =>
    ['property', 'place'].some((tag) => {
      const isScope = (term) => isTerm(term, tag) && !term.isNegated;
      const innerTerms = terms.slice(terms.findIndex(isScope), terms.findLastIndex(isScope));
      return hasTerm(innerTerms, 'and', 'or') && hasTerm(innerTerms, ...TOPIC_SELECTORS);
    }),

  // The scope restricts every condition: "inmuebles en Jalisco o con predial vencido".
  hasScopeAsAlternative({ query, terms }) {
    if (query.subject !== 'property' || query.conditions.length !== 1) return false;
    const isScope = (term) => isTerm(term, ...SCOPE_TAGS, 'noun:property');
    return selectTerms(terms, 'or').some(
      (term) => isScope(getPreviousTerm(terms, term)) !== isScope(getNextTerm(terms, term)),
    );
  },

  // A procedure's only date is its due date: "trámites concluidos en diciembre".
  hasClosingDate: ({ query, has }) =>
    !has('verb:expire', 'deadline') &&
    query.conditions.some(
      ({ stages, dateRange }) =>
        dateRange && stages?.every((stage) => !OPEN_STAGES.includes(stage)),
    ),

  // An average is of amounts, over all of the rows: not "promedio de documentos por inmueble".
  hasUnusedAverage: ({ query }) => query.operation === 'average' && query.groupBy !== null,

  // Reviews are ranked by progress, so "la más atrasada" has an answer and "la más cara" has none.
  hasUnusedReviewOrder: ({ query, has }) =>
    query.subject === 'review' &&
    ((has('order:oldest') && !has('status:late')) ||
      (has('order:highest', 'order:lowest') && !has('ask:progress', 'ask:percent'))),

  // "Porcentaje de prediales vencidos"
  hasUnusedPercentage: ({ query, has }) =>
    has('ask:percent') &&
    query.conditions.some(
      ({ subject, typeIds }) => subject !== 'review' && typeIds.included.length > 0,
    ),
};
