/** How well each article answers a question, whatever its jurisdiction. */
import { EMPTY_DOCUMENT_ID, scoreConcepts } from './bm25-index.js';
import { areNearIdentical } from './embedding.js';
import { getTermPairs } from './terms.js';

// Fitted by softmax regression on evaluation questions and on held-out sample questions.
const WEIGHTS = {
  passage: 2.3,
  annotation: 3.3,
  sectionHeading: 1.2,
  sectionAnnotation: 2.7,
  passageCoverage: 3.2,
  articleCoverage: 3.1,
  annotationPairs: 2.2,
};
// In a statute with no annotations at all, the text has to make up for their scores.
const UNANNOTATED_PASSAGE_WEIGHT = 5;
const ANNOTATED_BONUS = 0.8;
const NEAR_IDENTICAL_PENALTY = 1;
const TYPICAL_QUESTION_WEIGHT = 20;
const PASSAGE_CANDIDATE_COUNT = 400;
const ANNOTATION_CANDIDATE_COUNT = 200;
const SHARED_ANNOTATION_COUNT = 12;

/**
 * Returns `{ article, passageIndex, relevance, coverage }` for `articles` (by default, the best of
 * the index), most relevant first. `coverage` is the share, by weight, of the `concepts` that the
 * passage, its headings or its annotation mention.
 */
export function findRelevantArticles(index, concepts, articles) {
  const scores = {
    passages: scoreConcepts(index.passages, concepts),
    annotations: scoreConcepts(index.annotations, concepts),
    sectionHeadings: scoreConcepts(index.sectionHeadings, concepts),
    sectionAnnotations: scoreConcepts(index.sectionAnnotations, concepts),
  };
  const candidates = articles ?? selectCandidates(index, scores);
  const matches = candidates.map((article) => scoreArticle(article, concepts, scores));
  return sortByRelevance(shareAnnotations(matches));
}

function selectCandidates(index, scores) {
  const articles = new Set([
    ...selectBestIds(scores.annotations.totals, ANNOTATION_CANDIDATE_COUNT).map(
      (id) => index.articlesByAnnotationId[id],
    ),
    ...selectBestIds(scores.passages.totals, PASSAGE_CANDIDATE_COUNT).map(
      (id) => index.articlesByPassageId[id],
    ),
  ]);
  return [...articles];
}

function selectBestIds(totals, count) {
  const positiveScores = totals.filter((score) => score > 0).sort();
  const minScore = positiveScores.at(-count) ?? positiveScores[0] ?? Infinity;
  const ids = [];
  for (let id = 0; id < totals.length; id += 1) {
    if (totals[id] >= minScore) ids.push(id);
  }
  return ids;
}

function scoreTerms({ annotationId, section }, passageId, scores) {
  const passageWeight = section.isStatuteAnnotated ? WEIGHTS.passage : UNANNOTATED_PASSAGE_WEIGHT;
  return (
    passageWeight * scores.passages.totals[passageId] +
    WEIGHTS.annotation * scores.annotations.totals[annotationId] +
    WEIGHTS.sectionHeading * scores.sectionHeadings.totals[section.headingId] +
    WEIGHTS.sectionAnnotation * scores.sectionAnnotations.totals[section.annotationId]
  );
}

function findBestPassageId({ passageIds }, { passages: { totals } }) {
  return passageIds.reduce((bestId, id) => (totals[id] > totals[bestId] ? id : bestId));
}

function scoreArticle(article, concepts, scores) {
  const weighMentionedConcepts = (passageIds) =>
    sumWeights(
      concepts.filter(
        (concept, index) =>
          scores.annotations.byConcept[index][article.annotationId] > 0 ||
          scores.sectionHeadings.byConcept[index][article.section.headingId] > 0 ||
          passageIds.some((id) => scores.passages.byConcept[index][id] > 0),
      ),
    );
  const passageId = findBestPassageId(article, scores);
  const questionWeight = sumWeights(concepts) || 1;
  const passageWeight = weighMentionedConcepts([passageId]);
  const total =
    scoreTerms(article, passageId, scores) +
    WEIGHTS.passageCoverage * passageWeight +
    WEIGHTS.articleCoverage * weighMentionedConcepts(article.passageIds) +
    WEIGHTS.annotationPairs * weighAnnotationPairs(article, concepts);
  // A longer question matches more terms, but also has more words that no article needs to match.
  const scale = Math.sqrt(questionWeight * TYPICAL_QUESTION_WEIGHT);
  return {
    article,
    passageIndex: article.passageIds.indexOf(passageId),
    relevance: total / scale + (isAnnotated(article) ? ANNOTATED_BONUS : 0),
    coverage: passageWeight / questionWeight,
  };
}

function weighAnnotationPairs(article, concepts) {
  if (!isAnnotated(article)) return 0;
  const pairs = getTermPairs(concepts.map((concept) => concept.term)).map((pair, index) => ({
    pair,
    weight: Math.min(concepts[index].weight, concepts[index + 1].weight),
  }));
  return sumWeights(pairs.filter(({ pair }) => article.annotationPairs.includes(pair)));
}

/** Raises an article to almost the relevance of an annotated one that has the same wording. */
function shareAnnotations(matches) {
  const annotatedMatches = sortByRelevance(matches)
    .filter((match) => isAnnotated(match.article))
    .slice(0, SHARED_ANNOTATION_COUNT);
  return matches.map((match) => {
    const { statute, embedding } = match.article;
    const original = annotatedMatches.find(
      ({ article }) =>
        article.statute !== statute && areNearIdentical(article.embedding, embedding),
    );
    if (!original) return match;
    return {
      ...match,
      relevance: Math.max(match.relevance, original.relevance - NEAR_IDENTICAL_PENALTY),
      coverage: Math.max(match.coverage, original.coverage),
    };
  });
}

function sortByRelevance(matches) {
  return matches.toSorted((first, second) => second.relevance - first.relevance);
}

function isAnnotated(article) {
  return article.annotationId !== EMPTY_DOCUMENT_ID;
}

function sumWeights(items) {
  return items.reduce((sum, item) => sum + item.weight, 0);
}
