import { CONFIDENCE_THRESHOLD } from '@lindero/domain/documents';
import { quoteSpans } from '../layout/quotes.js';
import { DEFAULT_DEFINITION, getDefinition } from './catalog.js';
import { findTypeEvidence, getIssuerText } from './type-evidence.js';

const MIN_CANDIDATE_SCORE = 2;
const MIN_SUGGESTION_SCORE = 3.5;
const MIN_FILING_SCORES = { titled: 4.2, onlyCandidate: 5.2, untitled: 6 };
const MIN_FILING_MARGIN = 2.5;
const CITED_RIVAL_WEIGHT = 0.65;
const CITED_TITLE_RATIO = 0.75;
const MAX_CANDIDATE_COUNT = 3;

export const UNCLEAR_TYPE_REASON = 'No queda claro qué documento es. Confirma el tipo';

/**
 * Returns the best of `documentTypes` as `documentType`, if one fits, with its `definition`, the
 * `title` heading that names it, a `source`, a `confidence`, the `candidates`, and a `problem`
 * when the evidence is too weak or too close to another type's to file the document.
 */
export function identifyType(layout, headings, documentTypes) {
  const ranking = rankTypes(layout, headings, documentTypes);
  const [best, ...rivals] = ranking;
  const candidates = ranking
    .filter(({ score }) => score >= MIN_CANDIDATE_SCORE)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ documentType }) => documentType);
  if (!best || best.score < MIN_SUGGESTION_SCORE)
    return { definition: DEFAULT_DEFINITION, confidence: 0, candidates };

  // Reaches CONFIDENCE_THRESHOLD when both the score and the margin reach their minimum.
  const margin = best.score - Math.max(0, ...rivals.map((rival) => getRivalScore(rival, best)));
  const minScore = getMinFilingScore(best, candidates);
  const strength = Math.min(best.score / minScore, margin / MIN_FILING_MARGIN);
  const span = best.nameSpan ?? best.topicSpan;
  return {
    ...best,
    candidates,
    confidence: 1 - (1 - CONFIDENCE_THRESHOLD) ** strength,
    source: span && quoteSpans(layout, span),
    problem: strength < 1 ? UNCLEAR_TYPE_REASON : undefined,
  };
}

function getMinFilingScore({ title }, candidates) {
  if (title) return MIN_FILING_SCORES.titled;
  return candidates.length === 1 ? MIN_FILING_SCORES.onlyCandidate : MIN_FILING_SCORES.untitled;
}

/** A type that is only cited counts for less against the one that the document calls itself. */
function getRivalScore(rival, best) {
  const isOnlyCited = best.title
    ? (rival.title?.prominence ?? 0) < CITED_TITLE_RATIO * best.title.prominence
    : best.nameSpan && !rival.nameSpan;
  return isOnlyCited ? CITED_RIVAL_WEIGHT * rival.score : rival.score;
}

function rankTypes(layout, headings, documentTypes) {
  const issuerText = getIssuerText(headings);
  const evidenceByType = documentTypes.map((documentType) => {
    const definition = getDefinition(documentType);
    return {
      documentType,
      definition,
      ...findTypeEvidence({ layout, headings, issuerText }, definition),
    };
  });
  const topProminence = Math.max(...evidenceByType.map(({ title }) => title?.prominence ?? 0));
  return evidenceByType
    .map((evidence) => {
      const { title, titleWeight } = evidence;
      // A title under a more prominent one is usually a field or a cited document.
      const titleScore = title
        ? titleWeight * title.prominence * (title.prominence / topProminence)
        : 0;
      return { ...evidence, score: titleScore + evidence.textScore };
    })
    .sort((first, second) => second.score - first.score);
}
