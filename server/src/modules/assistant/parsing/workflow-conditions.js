/** The conditions on procedures, approvals and reviews that the terms of one clause express. */
import { APPROVAL_STATES } from '@lindero/domain/approvals';
import { OPEN_STAGES, PROCEDURE_STAGES } from '@lindero/domain/procedures';
import { hasRole } from '@lindero/domain/roles';
import { readComparison } from './comparisons.js';
import { readDateRange } from './date-ranges.js';
import { collectValues, findTerm, hasTerm, hasText, isTerm, selectTerms } from './terms.js';

const OVERDUE_SELECTORS = ['status:late', 'status:vencido', 'status:problem'];
const ON_TIME_SELECTORS = ['status:onTime', 'status:compliant'];
const UPCOMING_SELECTORS = ['status:por_vencer', 'status:soon'];
const UNFINISHED_SELECTORS = ['stage:open', 'status:pending', 'status:faltante', 'status:vigente'];

export function buildProcedureCondition(terms, { isMainSubject, portfolio, actor }) {
  const isNegated = !isMainSubject && negatesNoun(terms);
  const isOverdue = readOverdue(terms, hasTerm(terms, 'negation') && !isNegated);
  const dateRange = readDateRange(terms, { isPast: isOverdue === true, today: portfolio.today });
  const isDueSoon = hasTerm(terms, ...UPCOMING_SELECTORS) && !dateRange;
  // What someone "lleva", or what is due, is work in progress.
  const impliesOpen =
    isOverdue !== undefined ||
    isDueSoon ||
    hasTerm(terms, 'period', 'order:next', 'order:furthest', 'order:oldest', 'ask:urgent') ||
    (hasTerm(terms, 'verb:own') && !hasTerm(terms, 'keyword', 'documentType', 'property')) ||
    (hasTerm(terms, 'person', 'self') &&
      !hasTerm(terms, 'noun:procedure', 'keyword', 'documentType'));
  return {
    subject: 'procedure',
    ...readTitleFilters(terms),
    ...readComparison(terms),
    stages: readStages(terms) ?? (impliesOpen ? OPEN_STAGES : null),
    ownerIds: collectPeople(terms, actor),
    isOverdue,
    isDueSoon,
    dateRange,
    isNegated,
  };
}

export function buildApprovalCondition(terms, { isMainSubject, namesProperty, portfolio, actor }) {
  const decisionTerm = findTerm(terms, 'decision');
  const isAboutDecided = decisionTerm !== undefined && !decisionTerm.isNegated;
  const isOwnRequest = hasTerm(terms, 'self') && isAboutOwnRequests(terms);
  const people = collectPeople(isOwnRequest ? terms : selectTerms(terms, 'person'), actor);
  const namesDecider =
    hasText(decisionTerm, 'aprobo', 'autorizo', 'rechazo') &&
    !hasTerm(terms, 'verb:request') &&
    !isOwnRequest;
  const ownDecisionIds = hasText(decisionTerm, 'aprobe', 'rechace') ? [actor.id] : [];
  return {
    subject: 'approval',
    ...readTitleFilters(terms),
    ...readComparison(terms),
    states: readApprovalStates(terms, namesProperty),
    requesterIds: namesDecider ? { included: [], excluded: [] } : people,
    // A member sees only their own requests, as in the approvals inbox.
    onlyRequesterId: hasRole(actor, 'approver') ? null : actor.id,
    deciderIds: namesDecider ? people.included : ownDecisionIds,
    isForActor: hasTerm(terms, 'self') && !isOwnRequest && !isAboutDecided,
    dateRange: readApprovalDates(terms, portfolio.today),
    isNegated: !isMainSubject && negatesNoun(terms),
  };
}

export function buildReviewCondition(terms, { isMainSubject, portfolio }) {
  const isNegated = !isMainSubject && negatesNoun(terms);
  const isFinished = readFinished(terms, hasTerm(terms, 'negation') && !isNegated);
  const asksForItems =
    hasTerm(terms, 'noun:item', 'noun:document', 'status:faltante') ||
    (isMainSubject && isFinished !== undefined && !namesReviewFirst(terms));
  return {
    subject: 'review',
    keywords: selectTerms(terms, 'unknown', 'keyword', 'reviewPurpose').map((term) => term.text),
    typeIds: collectValues(terms, 'documentType'),
    isFinished: asksForItems ? undefined : isFinished,
    asksForItems,
    areItemsDone: asksForItems ? isFinished : undefined,
    isOverdue: hasTerm(terms, ...OVERDUE_SELECTORS) && !hasTerm(terms, 'order'),
    isDueSoon: hasTerm(terms, ...UPCOMING_SELECTORS) && !hasTerm(terms, 'period', 'order'),
    dateRange: readDateRange(terms, { isPast: false, today: portfolio.today }),
    progressRange: findTerm(terms, 'comparison')?.value,
    isNegated,
  };
}

/** True for "sin trámites abiertos", false for "con trámites que no van atrasados". */
function negatesNoun(terms) {
  return isTerm(
    findTerm(terms, 'negation', 'noun:procedure', 'noun:approval', 'noun:request', 'noun:review'),
    'negation',
  );
}

function readOverdue(terms, isInverted) {
  if (hasTerm(terms, ...OVERDUE_SELECTORS)) return !isInverted;
  return hasTerm(terms, ...ON_TIME_SELECTORS) ? isInverted : undefined;
}

function readStages(terms) {
  const { included, excluded } = collectValues(terms, 'stage');
  const expandOpen = (stages) =>
    stages.flatMap((stage) => (stage === 'open' ? OPEN_STAGES : stage));
  const exactStages = included.filter((stage) => stage !== 'open');
  if (hasTerm(terms, 'status:complete')) exactStages.push('concluido');
  if (exactStages.length > 0) return exactStages;
  // A cancelled procedure is not one that "no ha concluido".
  const isOpen =
    hasTerm(
      terms.filter((term) => !term.isNegated),
      ...UNFINISHED_SELECTORS,
    ) || excluded.includes('concluido');
  if (!isOpen && excluded.length === 0) return null;
  return (isOpen ? OPEN_STAGES : PROCEDURE_STAGES).filter(
    (stage) => !expandOpen(excluded).includes(stage),
  );
}

function readApprovalStates(terms, namesProperty) {
  const { included, excluded } = collectValues(terms, 'decision');
  if (included.length > 0) {
    const asksWhetherDecided = namesProperty && !hasTerm(terms, 'which', 'ask');
    return asksWhetherDecided ? APPROVAL_STATES : included;
  }
  // What "no se ha aprobado" is still pending.
  if (excluded.length === 0 || excluded.includes('approved')) return ['pending'];
  return APPROVAL_STATES.filter((state) => !excluded.includes(state));
}

/** In "¿qué tengo que aprobar hoy?", the day is not that of the request. */
function readApprovalDates(terms, today) {
  const dateRange = readDateRange(terms, { isPast: true, today });
  const hasEnded = dateRange?.to !== undefined && dateRange.to < today;
  return hasEnded || hasTerm(terms, 'decision', 'verb:request') ? dateRange : undefined;
}

function readTitleFilters(terms) {
  return {
    typeIds: collectValues(terms, 'documentType'),
    kinds: collectValues(terms, 'kind'),
    keywords: collectValues(terms, 'keyword').included,
  };
}

function collectPeople(terms, actor) {
  const personTerms = terms.map((term) =>
    isTerm(term, 'self') ? { ...term, tag: 'person', value: [actor.id] } : term,
  );
  return collectValues(personTerms, 'person');
}

/** "Mis solicitudes" and "lo que mandé a aprobación", as opposed to "lo que debo aprobar". */
function isAboutOwnRequests(terms) {
  if (hasTerm(terms, 'person')) return false;
  const isPossessive = hasText(findTerm(terms, 'self'), 'mi', 'mis', 'mio', 'mia', 'mios', 'mias');
  return (
    hasTerm(terms, 'self:requester') ||
    (isPossessive && hasTerm(terms, 'noun:request', 'noun:procedure'))
  );
}

function readFinished(terms, isInverted) {
  if (hasTerm(terms, ...UNFINISHED_SELECTORS)) return false;
  const finishedTerm = findTerm(terms, 'stage:concluido', 'status:complete', 'status:compliant');
  if (finishedTerm) return !finishedTerm.isNegated && !isInverted;
  return isInverted ? false : undefined;
}

/** "Revisiones pendientes" asks for reviews; "pendientes de la revisión" asks for their items. */
function namesReviewFirst(terms) {
  const firstTerm = findTerm(terms, 'noun:review', 'reviewPurpose', 'status', 'stage', 'negation');
  return isTerm(firstTerm, 'noun:review', 'reviewPurpose') && !hasTerm(terms, 'property');
}
