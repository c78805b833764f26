import { buildQuery } from './build-query.js';
import { removeCircumstances } from './circumstances.js';
import { resolveFollowUp } from './follow-ups.js';
import { applyNegations } from './negations.js';
import { parsePassageQuestion } from './passages.js';
import { rejectArchivedProperties, resolvePropertyReferences } from './property-references.js';
import { findRefusalReason } from './refusals.js';
import { tagQuestion } from './tag-question.js';
import { markTitleKeywords } from './title-keywords.js';
import { resolveWordSenses } from './word-senses.js';

/**
 * Returns `{ query, terms }`, or `{ query: null, refusalReason, terms }` for a question that cannot
 * be answered exactly. `previous` is `{ terms, propertyIds }` of the previous answer, or null.
 */
export function parseQuestion(question, { portfolio, actor, previous = null }) {
  const taggedTerms = tagQuestion(question, portfolio);
  const passageResult = parsePassageQuestion(question, taggedTerms, portfolio);
  if (passageResult) return passageResult;

  const requestTerms = removeCircumstances(markTitleKeywords(taggedTerms, portfolio));
  const ownTerms = applyNegations(resolvePropertyReferences(requestTerms, portfolio));
  const terms = resolveFollowUp(ownTerms, { question, previous, portfolio });
  const unambiguousTerms = resolveWordSenses(rejectArchivedProperties(terms, portfolio));
  const query = buildQuery(unambiguousTerms, { portfolio, actor });
  const refusalReason = findRefusalReason(query, unambiguousTerms, portfolio);
  return refusalReason ? { query: null, refusalReason, terms } : { query, terms };
}
