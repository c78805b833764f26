/** Orders the relevant articles for the jurisdiction asked about, or finds none adequate. */
import { isInScope, isStateStatute, lacksCounterpart } from './routing.js';

// These are in units of relevance.
const SCOPED_STATE_BONUS = 3.5;
const UNSCOPED_STATE_PENALTY = 2;
const NAMED_STATUTE_BONUS = 1.6;
const MIN_RELEVANCE = 7.8;
// A request for advice shares its real estate words with many articles that do not answer it.
const MIN_ADVICE_RELEVANCE = 13;
const MAX_OTHER_STATE_LEAD = 4.5;
const MIN_FEDERAL_LEAD = 3.5;
const MAX_RUNNER_UP_GAP = 6;

// The state bonus can put a state's article ahead of a more relevant federal one.
const ADEQUACY_CHECK_COUNT = 2;
const MIN_COVERAGE = 0.3;
// BM25 scores are low in a small repository, so this much coverage is adequate by itself.
const SUFFICIENT_COVERAGE = 0.8;
const MIN_RUNNER_UP_SHARE = 0.6;

export function rankMatches(matches, { scope, namedStatutes, asksForAdvice = false }) {
  const rankedMatches = matches
    .filter((match) => isInScope(match.article.statute, scope))
    .map((match) => ({
      ...match,
      score: match.relevance + getStatuteBonus(match.article.statute, { scope, namedStatutes }),
    }))
    .sort((first, second) => second.score - first.score);
  const hasAdequateMatch = rankedMatches
    .slice(0, ADEQUACY_CHECK_COUNT)
    .some((match) => isAdequate(match, asksForAdvice));
  if (!hasAdequateMatch || belongsToMissingStatute(matches, scope)) return [];

  const [best] = rankedMatches;
  const minScore = Math.max(best.score - MAX_RUNNER_UP_GAP, best.score * MIN_RUNNER_UP_SHARE);
  return rankedMatches.filter((match) => match === best || match.score >= minScore);
}

function getStatuteBonus(statute, { scope, namedStatutes }) {
  const nameBonus = namedStatutes.includes(statute) ? NAMED_STATUTE_BONUS : 0;
  if (!isStateStatute(statute)) return nameBonus;
  return nameBonus + (scope.jurisdictions ? SCOPED_STATE_BONUS : -UNSCOPED_STATE_PENALTY);
}

function isAdequate({ relevance, coverage }, asksForAdvice) {
  if (asksForAdvice) return relevance >= MIN_ADVICE_RELEVANCE;
  return (
    coverage >= SUFFICIENT_COVERAGE || (relevance >= MIN_RELEVANCE && coverage >= MIN_COVERAGE)
  );
}

/**
 * If a kind of statute that we have only for other states answers clearly better, the articles in
 * scope merely share words with the question. For a state with no statutes, federal law must be
 * the one that answers clearly better.
 */
function belongsToMissingStatute(matches, scope) {
  const getBestRelevance = (predicate) =>
    Math.max(
      0,
      ...matches
        .filter(({ article }) => predicate(article.statute))
        .map((match) => match.relevance),
    );
  const lead =
    getBestRelevance((statute) => lacksCounterpart(statute, scope)) -
    getBestRelevance((statute) => isInScope(statute, scope));
  return lead > (scope.missingStates.length > 0 ? -MIN_FEDERAL_LEAD : MAX_OTHER_STATE_LEAD);
}
