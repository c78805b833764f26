import { findReferenceNumber } from '../fields/reference-number.js';
import { listNeighbors } from '../layout/geometry.js';
import { MIN_TITLE_SIZE } from '../layout/headings.js';
import { hasStatement } from '../layout/sentences.js';
import { findAmounts } from '../parsers/amounts.js';
import { compilePhrases, hasMatch } from '../parsers/phrases.js';
import { UNCLEAR_TYPE_REASON } from '../types/identify-type.js';
import { findBlockingRule } from './find-blocking-rule.js';
import { findPaymentProblem } from './payment-evidence.js';
import { hasSeveralDocuments } from './several-documents.js';

const MIN_TITLE_PROMINENCE = 0.8;
const SUBJECT_LINE_PATTERN = /^(?:asunto|concepto|(?:tipo de )?tramite|ref)\b/m;
const DATE_CELL_PATTERN = /^\d\d\/\d\d\/\d+$/;
const DECISION_PATTERN = compilePhrases(
  /(?<!\bno\s(se\s)?)\b(se|le) (otorga|concede|autoriza|expide|extiende|emite|aprueba|asigna|ratifica|dictamina|renueva|refrenda|revalida|certifica|resuelve)\b/,
  /\b(otorgo|expido|extiendo|certific[ao]|dictamino)\b|ha(ce|go|cemos) constar|otorguese/,
  /concedase|expidase|a bien|procedente|favorable|factible|compatible|permitid[oa]/,
  /(autorizad|aprobad)[oa]\b|\bante mi\b|\bdoy fe\b/,
);
const CORRESPONDENCE_PATTERN = compilePhrases(
  /(^|\n)(estimad[oa]|apreciable|hola\b|asunto|para:)|atentamente|saludos|\busted/,
  /\b(su|tu|mi|nuestr[oa])\s(poliza|licencia|contrato|permiso|avaluo|dictamen|constancia|certificado)/,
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
  if (isCitedInTable(type)) return { reason: UNCLEAR_TYPE_REASON, keepsType: true };
  if (definition.validity === 'paidPeriod')
    return findPaymentProblem(layout, headings, dates.issue);
  if (isOnlyAboutType(layout, type, dates))
    return { reason: `Habla del trámite, pero no parece ${definition.noun}`, keepsType: true };
  return undefined;
}

/** A paper lists the others that it required, each beside its number or date. A charge has an amount. */
function isCitedInTable({ title, isGranted, candidates }) {
  if (!title || isGranted || candidates.length < 2) return false;
  const lastCell = listNeighbors(title.line, 'right').at(-1);
  return isTableRow(title) && findAmounts(lastCell.folded).length === 0;
}

/** A request or a reminder has the subject line and the vocabulary of the paper that it is about. */
function isOnlyAboutType(layout, type, dates) {
  const { documentType, title, nameSpan, isGranted } = type;
  if (!documentType || isGranted || hasStatement(layout, DECISION_PATTERN)) return false;
  if (title) return isTableRow(title) || isSubjectLine(title);
  return !nameSpan && !statesOwnTerm(layout, dates);
}

function isTableRow({ line, prominence }) {
  if (!line.right) return false;
  const isBesideDate = line.size < MIN_TITLE_SIZE && DATE_CELL_PATTERN.test(line.right.text);
  return (
    (isBesideDate && Boolean(line.above?.right)) ||
    (prominence < MIN_TITLE_PROMINENCE && /\d/.test(line.right.text))
  );
}

function isSubjectLine({ line }) {
  return SUBJECT_LINE_PATTERN.test(`${line.left?.folded ?? ''}\n${line.folded}`);
}

/** A dated paper with a validity is the document itself, unless it is a letter about the reader's. */
function statesOwnTerm(layout, { issue, validity }) {
  const hasTerm = Boolean(validity.date ?? validity.hasNoExpiry) && !validity.problem;
  if (!issue || !hasTerm) return false;
  const hasLabelledDates = ['issue', 'preferred'].includes(issue.role) && validity.isEndDate;
  return hasLabelledDates || !hasMatch(layout.folded, CORRESPONDENCE_PATTERN);
}
