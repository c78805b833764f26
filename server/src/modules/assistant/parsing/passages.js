import { normalizeText } from '@lindero/domain/text';
import { COURTESY_WORDS, FUNCTION_WORDS } from '../lexicon/neutral-words.js';
import { DEFINITE_ARTICLES } from '../lexicon/word-forms.js';
import { readScope } from './build-query.js';
import { resolvePropertyReferences } from './property-references.js';
import { tagQuestion } from './tag-question.js';
import {
  collectValues,
  hasNextWord,
  hasTerm,
  hasText,
  isTerm,
  omitTerms,
  SCOPE_TAGS,
  selectTerms,
} from './terms.js';

const QUOTATION = /["“«]([^"”»]+)["”»]/;
const TOPIC_MARKERS = ['topic', 'verb:say', 'verb:search'];
const FILTER_SELECTORS = [...SCOPE_TAGS, 'documentType'];
const SOURCE_NOUNS = ['noun:document', 'noun:file', 'noun:property'];
const QUESTION_SELECTORS = [
  'which',
  'command',
  'ask:where',
  'ask:count',
  'separator',
  'and',
  'or',
  'with',
  'self',
];

/**
 * Returns `{ query, terms }` for a question about what documents say, or null for any other:
 * "¿qué dice el contrato de Niza sobre subarrendar?", "documentos que mencionan servidumbre".
 */
export function parsePassageQuestion(question, terms, portfolio) {
  if (!hasTerm(terms, 'verb:say', 'verb:search')) return null;
  const { topic, sourceTerms } =
    splitAtQuotation(question, portfolio) ?? splitAtMarker(question, terms);
  const resolvedTerms = resolvePropertyReferences(sourceTerms, portfolio);
  const unusedTerms = omitTerms(
    resolvedTerms,
    ...TOPIC_MARKERS,
    ...FILTER_SELECTORS,
    ...SOURCE_NOUNS,
    ...QUESTION_SELECTORS,
  );
  const namesSource = hasTerm(
    resolvedTerms,
    'verb:search',
    'ask:where',
    'documentType',
    ...SOURCE_NOUNS,
  );
  if (!topic || unusedTerms.length > 0 || !namesSource) return null;

  const query = {
    subject: 'passage',
    scope: readScope(resolvedTerms),
    typeIds: collectValues(resolvedTerms, 'documentType'),
    topic,
    conditions: [],
    operation: 'list',
    order: null,
    groupBy: null,
  };
  return { query, terms: selectTerms(resolvedTerms, ...FILTER_SELECTORS) };
}

function splitAtQuotation(question, portfolio) {
  const match = QUOTATION.exec(question);
  return (
    match && {
      topic: match[1],
      sourceTerms: tagQuestion(question.replace(QUOTATION, ' '), portfolio),
    }
  );
}

/** The topic runs from "sobre" or the verb to the end, or to a trailing "en el contrato de…". */
function splitAtMarker(question, terms) {
  const markerIndex = terms.findLastIndex((term) => isTerm(term, ...TOPIC_MARKERS));
  const sourceIndex = terms.findIndex(
    (term, index) =>
      index > markerIndex &&
      /\ben\b/.test(term.precedingText) &&
      isTerm(term, 'noun', 'propertyNoun', ...FILTER_SELECTORS),
  );
  const endIndex = sourceIndex === -1 ? terms.length : sourceIndex;
  const marker = terms[markerIndex];
  const hasTopic = introducesTopic(marker, terms.slice(markerIndex + 1, endIndex));
  return {
    topic: hasTopic ? readTypedTopic(question, marker, { endsAtSource: sourceIndex !== -1 }) : '',
    sourceTerms: [...terms.slice(0, markerIndex + 1), ...terms.slice(endIndex)],
  };
}

/** False for "¿qué dice la póliza?" and for "busca los prediales vencidos". */
function introducesTopic(marker, followingTerms) {
  if (isTerm(marker, 'verb:search'))
    return hasTerm(followingTerms, 'unknown', 'outOfScope', 'circumstance');
  return !(hasText(marker, 'dice', 'dicen') && hasNextWord(marker, ...DEFINITE_ARTICLES));
}

/** The topic keeps its typed spelling, because its words are not expected in the vocabulary. */
function readTypedTopic(question, marker, { endsAtSource }) {
  const typedWords = question.normalize().match(/[\p{L}\p{N}]+/gu);
  const words = typedWords.map(normalizeText);
  const startIndex = words.lastIndexOf(marker.text.split(' ').at(-1)) + 1;
  if (startIndex === 0) return '';
  const topicWords = typedWords.slice(
    startIndex,
    endsAtSource ? words.indexOf('en', startIndex) : undefined,
  );
  const isContent = (word) => ![...FUNCTION_WORDS, ...COURTESY_WORDS].includes(normalizeText(word));
  return topicWords
    .slice(topicWords.findIndex(isContent), topicWords.findLastIndex(isContent) + 1)
    .join(' ');
}
