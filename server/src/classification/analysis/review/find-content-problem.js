import { compilePhrases, hasMatch } from '../parsers/phrases.js';
import { findBlockingRule } from './find-blocking-rule.js';
import { findPaymentProblem } from './payment-evidence.js';
import { hasSeveralDocuments } from './several-documents.js';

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
  if (definition.validity !== 'paidPeriod') return undefined;
  return findPaymentProblem(layout, headings, dates.issue);
}
