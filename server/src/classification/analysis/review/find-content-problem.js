import { findReferenceNumber } from '../fields/reference-number.js';
import { isConditional } from '../layout/labels.js';
import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { findBlockingRule } from './find-blocking-rule.js';
import { findPaymentProblem } from './payment-evidence.js';
import { hasSeveralDocuments } from './several-documents.js';

const MIN_TITLE_PROMINENCE = 0.8;
const SUBJECT_LINE_PATTERN = /^(?:asunto|concepto|(?:tipo de )?tramite|ref)\b/m;
const DECISION_PATTERN = compilePhrases(
  /(?<!\bno\s(se\s)?)\b(se|le) (otorga|concede|autoriza|expide|extiende|emite|aprueba|asigna|ratifica|dictamina|renueva|refrenda|revalida|certifica|resuelve)\b/,
  /\b(otorgo|expido|extiendo|certific[ao]|dictamino)\b|ha(ce|go|cemos) constar|otorguese/,
  /concedase|expidase|a bien|procedente|favorable|factible|compatible|permitid[oa]/,
  /(autorizad|aprobad)[oa]\b/,
);

/**
 * Returns `{ reason, keepsType }` when what the paper says forbids filing it as `type`.
 * Without `keepsType`, the paper is something else, and its type and dates are not suggested.
 */
export function findContentProblem(layout, { headings, type, dates }) {
  const { definition } = type;
  const { requiredEvidence } = definition;
  const blockingRule = findBlockingRule(layout, headings, type);
  if (blockingRule) return blockingRule;
  if (hasSeveralDocuments(layout, type))
    return { reason: 'El archivo parece traer varios documentos', keepsType: true };
  if (requiredEvidence && !hasMatch(layout.folded, compilePhrases(requiredEvidence.phrase)))
    return { reason: requiredEvidence.reason, keepsType: true };
  if (definition.requiresNumber && !findReferenceNumber(layout, type))
    return { reason: `No encontramos el número de ${definition.noun}`, keepsType: true };
  if (definition.validity === 'paidPeriod')
    return findPaymentProblem(layout, headings, dates.issue);
  if (isOnlyAboutType(layout, type, dates))
    return { reason: `Habla del trámite, pero no parece ${definition.noun}`, keepsType: true };
  return undefined;
}

/** A request or a reminder has the subject line and the vocabulary of the paper that it is about. */
function isOnlyAboutType(
  layout,
  { documentType, title, nameSpan, isGranted },
  { issue, validity },
) {
  const isSubjectLine =
    title && SUBJECT_LINE_PATTERN.test(`${title.line.left?.folded ?? ''}\n${title.line.folded}`);
  const isTableRow = title?.prominence < MIN_TITLE_PROMINENCE && /\d/.test(title.line.right?.text);
  if (!documentType || isGranted || (nameSpan && !isSubjectLine && !isTableRow)) return false;
  const hasOwnDates =
    ['issue', 'preferred'].includes(issue?.role) && validity.isEndDate && validity.isOwn;
  if (hasOwnDates && !isSubjectLine && !isTableRow) return false;
  return findMatches(layout.folded, DECISION_PATTERN).every((span) => isConditional(layout, span));
}
