/** Orders the relevant articles for the jurisdiction asked about, or finds none adequate. */
import { isInScope, isStateStatute } from './routing.js';

// These are in units of relevance.
const SCOPED_STATE_BONUS = 3.5;
const UNSCOPED_STATE_PENALTY = 2.2;
const NAMED_STATUTE_BONUS = 1.6;
const MIN_RELEVANCE = 7.6;
const MAX_OTHER_STATE_LEAD = 4.5;
const MAX_RUNNER_UP_GAP = 6;

const MIN_COVERAGE = 0.35;
// BM25 scores are low in a small repository, so this much coverage is adequate by itself.
const SUFFICIENT_COVERAGE = 0.8;
const MIN_RUNNER_UP_SHARE = 0.6;

export function rankMatches(matches, { scope, namedStatutes }) {
  const rankedMatches = matches
    .filter((match) => isInScope(match.article.statute, scope))
    .map((match) => ({
      ...match,
      score: match.relevance + getStatuteBonus(match.article.statute, { scope, namedStatutes }),
    }))
    .sort((first, second) => second.score - first.score);
  const [best] = rankedMatches;
  if (!best || !isAdequate(best) || belongsToMissingStatute(matches, scope)) return [];
  const minScore = Math.max(best.score - MAX_RUNNER_UP_GAP, best.score * MIN_RUNNER_UP_SHARE);
  return rankedMatches.filter((match) => match === best || match.score >= minScore);
}

function getStatuteBonus(statute, { scope, namedStatutes }) {
  const nameBonus = namedStatutes.includes(statute) ? NAMED_STATUTE_BONUS : 0;
  if (!isStateStatute(statute)) return nameBonus;
  return nameBonus + (scope.jurisdictions ? SCOPED_STATE_BONUS : -UNSCOPED_STATE_PENALTY);
}

function isAdequate({ relevance, coverage }) {
  return (
    coverage >= SUFFICIENT_COVERAGE || (relevance >= MIN_RELEVANCE && coverage >= MIN_COVERAGE)
  );
}

/**
 * If other states' statutes answer clearly better, the subject is a state matter whose statute we
 * lack for this state, and the articles in scope only share words with the question.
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
    getBestRelevance((statute) => !isInScope(statute, scope)) -
    getBestRelevance((statute) => isInScope(statute, scope));
  return lead > (scope.missingStates.length > 0 ? -SCOPED_STATE_BONUS : MAX_OTHER_STATE_LEAD);
}
