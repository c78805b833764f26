/** Groups the terms of a question into clauses, each of which becomes one condition. */
import { comparesCount } from './comparisons.js';
import {
  DOCUMENT_HEADS,
  hasTerm,
  hasText,
  isTerm,
  omitTerms,
  REVIEW_HEADS,
  SCOPE_TAGS,
  selectTerms,
} from './terms.js';

const PREDICATES = ['status', 'period', 'comparison', 'verb:expire'];

/** The terms that put a clause outside documents, by subject and in order of precedence. */
const CUES_BY_SUBJECT = {
  review: [...REVIEW_HEADS, 'noun:item', 'unknown'],
  approval: ['noun:approval', 'noun:request', 'decision', 'verb:request'],
  procedure: [
    'noun:procedure',
    'kind',
    'stage',
    'keyword',
    'verb:own',
    'ask:owner',
    'ask:stage',
    'group:owner',
    'group:stage',
    'person',
  ],
};
const WORKFLOW_CUES = Object.values(CUES_BY_SUBJECT).flat();
const CONTENT_SELECTORS = [...DOCUMENT_HEADS, ...PREDICATES, ...WORKFLOW_CUES, 'verb:upload'];

/** Returns `{ subject, terms, conjunction }` for each clause. At most one is not about documents. */
export function buildClauses(terms) {
  const clauses = splitClauses(terms);
  const workflowSubject = findWorkflowSubject(terms);
  if (!workflowSubject) return completeDocumentClauses(clauses);

  const firstCueIndex = clauses.findIndex((clause) => hasTerm(clause.terms, ...WORKFLOW_CUES));
  const documentClauses = clauses.filter((clause, index) =>
    isDocumentClause(clause.terms, { workflowSubject, precedesCue: index < firstCueIndex }),
  );
  const workflowClauses = clauses.filter((clause) => !documentClauses.includes(clause));
  const workflowClause = {
    subject: workflowSubject,
    terms: workflowClauses.flatMap((clause) => clause.terms),
    conjunction: workflowClauses[0].conjunction,
  };
  const completedClauses = completeDocumentClauses(documentClauses);
  return documentClauses[0] === clauses[0]
    ? [...completedClauses, workflowClause]
    : [workflowClause, ...completedClauses];
}

function findWorkflowSubject(terms) {
  // In "¿qué subió Diego?", the person is not the owner of a procedure.
  const cueTerms = hasTerm(terms, 'verb:upload') ? omitTerms(terms, 'person') : terms;
  return Object.keys(CUES_BY_SUBJECT).find((subject) =>
    hasTerm(cueTerms, ...CUES_BY_SUBJECT[subject]),
  );
}

function splitClauses(terms) {
  const clauses = [{ terms: [], conjunction: null }];
  for (const [index, term] of terms.entries()) {
    if (startsClause(term, clauses.at(-1).terms, terms.slice(index + 1))) {
      clauses.push({ terms: [], conjunction: isTerm(term, 'or') ? 'or' : 'and' });
    }
    clauses.at(-1).terms.push(term);
  }
  return clauses.filter((clause) => hasTerm(clause.terms, ...CONTENT_SELECTORS, 'negation'));
}

function startsClause(term, currentTerms, followingTerms) {
  const contentTerms = selectTerms(currentTerms, ...CONTENT_SELECTORS);
  if (contentTerms.length === 0) return false;
  const [nextTerm, termAfterNext] = followingTerms;
  // "De más de 50 mil y menos de 100 mil" restricts the same rows twice.
  const addsAmountRange =
    isTerm(term, 'and') &&
    isTerm(nextTerm, 'comparison') &&
    !comparesCount(nextTerm, termAfterNext);
  if (addsAmountRange) return false;
  if (isTerm(term, 'and', 'or')) {
    return !isTerm(nextTerm, ...SCOPE_TAGS, 'noun:property', 'person', 'ask');
  }
  if (isTerm(term, 'with', 'negation')) {
    const nextContent = followingTerms.find((next) => isTerm(next, ...CONTENT_SELECTORS));
    const hasHead = hasTerm(contentTerms, ...DOCUMENT_HEADS, ...WORKFLOW_CUES);
    return (
      isTerm(nextContent, ...WORKFLOW_CUES) ||
      (hasHead && hasTerm(followingTerms.slice(0, 2), ...DOCUMENT_HEADS))
    );
  }
  // Without a conjunction, "predial vencido seguro faltante" is still two clauses.
  const isComplete =
    isTerm(contentTerms[0], ...DOCUMENT_HEADS) && isTerm(contentTerms.at(-1), 'status');
  const startsOwnHead =
    isTerm(term, 'noun:procedure') ||
    (isTerm(term, 'documentType') && hasTerm(contentTerms, 'documentType'));
  return isComplete && startsOwnHead;
}

/** Whether a clause of a question about `workflowSubject` is a condition on documents of its own. */
function isDocumentClause(terms, { workflowSubject, precedesCue }) {
  if (hasTerm(terms, ...WORKFLOW_CUES)) return false;
  const hasExpiry = hasTerm(terms, 'status:vencido', 'status:por_vencer', 'status:vigente');
  if (workflowSubject === 'review') {
    const asksForProperties =
      hasTerm(terms, 'noun:property') || isTerm(terms[0], 'with', 'negation');
    return hasTerm(terms, ...DOCUMENT_HEADS) && (hasExpiry || asksForProperties);
  }
  if (hasTerm(terms, ...DOCUMENT_HEADS)) return hasTerm(terms, 'status', 'period', 'negation');
  return (
    precedesCue &&
    (hasExpiry || hasTerm(terms, 'status:faltante')) &&
    hasTerm(terms, 'with', 'noun:property')
  );
}

/** Gives each clause the negation, type and predicate that it shares with its neighbors. */
function completeDocumentClauses(clauses) {
  return clauses.map((clause, index) => {
    const neighbors = {
      earlier: clauses.slice(0, index).reverse(),
      later: clauses.slice(index + 1).filter(continuesList),
    };
    const terms = [
      ...findSharedNegation(clause, neighbors),
      ...clause.terms,
      ...findSharedType(clause, neighbors),
      ...findSharedPredicate(clause, neighbors),
    ];
    return { ...clause, subject: 'document', terms };
  });
}

/** True for a clause with no verb or preposition of its own: "…o seguro", "…ni seguro". */
function continuesList({ terms }) {
  // Words after the clause's content belong to the whole question: "…, ¿en qué inmuebles?".
  const endIndex = terms.findLastIndex((term) => isTerm(term, ...CONTENT_SELECTORS, 'negation'));
  const ownTerms = terms.slice(0, endIndex + 1);
  return hasText(terms[0], 'ni') || !hasTerm(ownTerms, 'with', 'negation', 'which');
}

/** "Sin escritura o seguro" */
function findSharedNegation(clause, { earlier }) {
  if (!continuesList(clause) || hasTerm(clause.terms, 'negation')) return [];
  const isCovered = clause.conjunction === 'or' || !hasTerm(clause.terms, ...PREDICATES);
  return isCovered ? findNearestTerms(earlier, ['negation']) : [];
}

/** "Predial vencido o faltante" */
function findSharedType(clause, { earlier, later }) {
  return hasTerm(clause.terms, ...DOCUMENT_HEADS)
    ? []
    : findNearestTerms([...earlier, ...later], ['documentType']);
}

/** "Seguro o uso de suelo vencido" */
function findSharedPredicate(clause, { earlier, later }) {
  if (hasTerm(clause.terms, ...PREDICATES)) return [];
  return findNearestTerms(continuesList(clause) ? [...later, ...earlier] : later, PREDICATES);
}

function findNearestTerms(clauses, selectors) {
  const source = clauses.find((clause) => hasTerm(clause.terms, ...selectors));
  return source ? selectTerms(source.terms, ...selectors) : [];
}
