import { readAnnotations } from '../annotations.js';
import { readDataFile } from '../data-files.js';
import { extractAnnotationSentences } from './article-index.js';
import { createConceptBuilder } from './concepts.js';
import { createQuestionParser } from './question-parser.js';
import { rankMatches } from './ranking.js';
import { findRelevantArticles } from './relevance.js';
import { getScope, isInScope, resolveNamedStatutes } from './routing.js';
import { extractTerms } from './terms.js';
import { createVocabulary } from './vocabulary.js';

// Enough to leave three after the near-identical articles of several codes are dropped.
const MAX_MATCH_COUNT = 20;
const MAX_LOOKUP_COUNT = 3;

/**
 * Returns `searchArticles({ text, jurisdiction })` for `index`. Its result has `matches`
 * (`{ sourceId, passageIndex, isStateMatter }`, best first) and the facts that explain them.
 */
export async function createSearchEngine(index) {
  const { statutes } = index;
  const annotations = await readAnnotations();
  const glossary = await readDataFile('glossary.json');
  const vocabulary = createVocabulary({
    knownTerms: [
      ...index.passages.postingsByTerm.keys(),
      ...index.sectionHeadings.postingsByTerm.keys(),
      ...glossary.flatMap((entry) => entry.terms.flatMap(extractTerms)),
    ],
    annotationTerms: Array.from(annotations.values(), (annotation) =>
      extractAnnotationSentences(annotation).flat(),
    ),
  });
  const buildConcepts = createConceptBuilder(glossary, vocabulary);
  const parseQuestion = createQuestionParser({
    statutes,
    localities: await readDataFile('localities.json'),
    otherInstruments: await readDataFile('other-instruments.json'),
  });

  function findMatches(question, scope) {
    if (question.needsOtherInstrument) return [];
    const concepts = buildConcepts(question.terms);
    if (question.article) return lookUpArticle(index, { question, scope, concepts });
    const { namedStatutes, asksForAdvice } = question;
    return rankMatches(findRelevantArticles(index, concepts), {
      scope,
      namedStatutes,
      asksForAdvice,
    });
  }

  return function searchArticles({ text, jurisdiction }) {
    const question = parseQuestion(text);
    const scope = getScope({
      namedStates: question.states,
      selectedJurisdiction: jurisdiction,
      statutes,
    });
    return {
      matches: findMatches(question, scope).slice(0, MAX_MATCH_COUNT).map(serializeMatch),
      isScoped: scope.jurisdictions !== null,
      isFederalOnly: scope.jurisdictions?.length === 1,
      missingStates: scope.missingStates,
      isLookup: question.article !== null,
      needsOtherInstrument: question.needsOtherInstrument,
    };
  };
}

/** The rest of the question chooses the passage, and the statute if several have that article. */
function lookUpArticle(index, { question, scope, concepts }) {
  const namedStatutes = resolveNamedStatutes(question, scope);
  const articles = index.articles.filter(
    ({ label, statute }) =>
      label === question.article &&
      (question.namesInstrument ? namedStatutes.includes(statute) : isInScope(statute, scope)),
  );
  const matches = findRelevantArticles(index, concepts, articles);
  return matches.length > MAX_LOOKUP_COUNT
    ? rankMatches(matches, { scope, namedStatutes })
    : matches;
}

function serializeMatch({ article, passageIndex }) {
  return { sourceId: article.sourceId, passageIndex, isStateMatter: article.statute.isStateMatter };
}
