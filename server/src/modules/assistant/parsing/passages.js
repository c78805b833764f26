import { readScope } from './build-query.js';
import { resolvePropertyReferences } from './property-references.js';
import { tagQuestion } from './tag-question.js';
import { collectValues, hasTerm, isTerm, SCOPE_TAGS, selectTerms } from './terms.js';
import { splitSearchWords } from '../../documents/text-search.js';

const QUOTED_TEXT = /["“«]([^"”»]+)["”»]/;
const STRUCTURAL_SELECTORS = [
  'which',
  'command',
  'separator',
  'and',
  'or',
  'with',
  'topic',
  'verb:say',
  'verb:search',
  'noun:document',
  'noun:file',
  'noun:property',
  'ask:where',
];

/**
 * Returns the full-text query of a question about what documents say, or null for any other:
 * "¿qué dice el contrato de Polanco sobre subarrendar?", "documentos que mencionan servidumbre".
 */
export function parsePassageQuestion(question, correctedTerms, portfolio) {
  if (!hasTerm(correctedTerms, 'verb:say', 'verb:search')) return null;
  const [quotation, quotedText] = QUOTED_TEXT.exec(question) ?? [];
  const { sourceTerms, topicTerms } = quotation
    ? {
        sourceTerms: tagQuestion(question.replace(quotation, ' '), portfolio),
        topicTerms: [{ tag: 'unknown', text: quotedText }],
      }
    : splitSourceAndTopic(
        correctedTerms,
        tagQuestion(question, portfolio, { correctsSpelling: false }),
      );

  const isTextSearch =
    hasTerm(topicTerms, 'unknown', 'outOfScope', 'circumstance') ||
    (hasTerm(correctedTerms, 'verb:say') &&
      topicTerms.length > 0 &&
      !hasTerm(sourceTerms, 'ask:amount', 'ask:when', 'verb:expire', 'extractedField'));
  const filterTerms = resolvePropertyReferences(sourceTerms, portfolio);
  const isExplained = filterTerms.every((term) =>
    isTerm(term, ...STRUCTURAL_SELECTORS, ...SCOPE_TAGS, 'documentType', 'ask:count', 'self'),
  );
  const namesSource = hasTerm(filterTerms, 'verb:search', 'ask:where', 'noun', 'documentType');
  if (!isTextSearch || !isExplained || !namesSource) return null;

  const topic = topicTerms
    .map((term, index) => (index === 0 ? term.text : `${term.precedingText} ${term.text}`))
    .join(' ');
  const query = {
    subject: 'passage',
    scope: readScope(filterTerms),
    typeIds: collectValues(filterTerms, 'documentType'),
    searchWords: splitSearchWords(topic),
    conditions: [],
    operation: 'list',
    order: null,
    groupBy: null,
  };
  return { query, terms: selectTerms(filterTerms, ...SCOPE_TAGS, 'documentType') };
}

/** The topic keeps its typed spelling, because its words are not expected in the vocabulary. */
function splitSourceAndTopic(correctedTerms, typedTerms) {
  const corrected = splitAtTopic(correctedTerms);
  return { sourceTerms: corrected.sourceTerms, topicTerms: splitAtTopic(typedTerms).topicTerms };
}

/** The topic runs from "sobre" or the verb to the end, or to a trailing "en el contrato de…". */
function splitAtTopic(terms) {
  const startIndex =
    terms.findLastIndex((term) => isTerm(term, 'topic', 'verb:say', 'verb:search')) + 1;
  const sourceOffset = terms
    .slice(startIndex)
    .findIndex(
      (term) =>
        /\ben\b/.test(term.precedingText) &&
        isTerm(term, 'noun', 'documentType', 'propertyNoun', ...SCOPE_TAGS),
    );
  const endIndex = sourceOffset === -1 ? terms.length : startIndex + sourceOffset;
  const topicTerms = terms
    .slice(startIndex, endIndex)
    .filter((term) => !isTerm(term, ...STRUCTURAL_SELECTORS));
  // In "¿qué dice la póliza de Polanco?", what follows the verb is the source and there is no topic.
  const startsWithSource =
    /^dicen?$/.test(terms[startIndex - 1]?.text) &&
    /\b(el|la|los|las)$/.test(topicTerms[0]?.precedingText);
  return {
    sourceTerms: [...terms.slice(0, startIndex), ...terms.slice(endIndex)],
    topicTerms: startIndex === 0 || startsWithSource ? [] : topicTerms,
  };
}
