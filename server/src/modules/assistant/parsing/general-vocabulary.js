/** The lexicon that every organization shares, compiled for lookup. */
import { CONCEPT_PATTERNS } from '../lexicon/concepts.js';
import { EXTRACTED_FIELD_PATTERNS } from '../lexicon/documents.js';
import { CIRCUMSTANCE_PATTERNS, NEUTRAL_PATTERNS } from '../lexicon/neutral-words.js';
import { expandPatterns } from '../lexicon/patterns.js';
import { STREET_NOUNS } from '../lexicon/places.js';
import { PROPERTY_NOUNS } from '../lexicon/property-nouns.js';
import { MULTIPLIERS_BY_WORD, NUMBERS_BY_WORD } from '../lexicon/word-forms.js';
import { COMPARISON_WORDS } from './comparisons.js';
import { PERIOD_WORDS } from './periods.js';
import { collectWords, createTrie, insertPhrase } from './phrase-trie.js';
import { createSpelling } from './spelling.js';
import { parseMeaning } from './terms.js';

export function insertPatterns(trie, patterns, terms) {
  for (const phrase of expandPatterns(patterns)) insertPhrase(trie, phrase.split(' '), terms);
}

function insertContentPhrases(trie) {
  insertPatterns(trie, CIRCUMSTANCE_PATTERNS, [{ tag: 'circumstance' }]);
  for (const [key, patterns] of Object.entries(EXTRACTED_FIELD_PATTERNS)) {
    insertPatterns(trie, patterns, [{ tag: 'extractedField', value: key }]);
  }
  for (const [meaning, patterns] of Object.entries(CONCEPT_PATTERNS)) {
    insertPatterns(trie, patterns, parseMeaning(meaning));
  }
  for (const { singular, plural, types, prefersName = false } of PROPERTY_NOUNS) {
    const value = { types, prefersName, nameWord: expandPatterns(singular)[0] };
    insertPatterns(trie, singular, [{ tag: 'propertyNoun', value, isSingular: true }]);
    insertPatterns(trie, plural, [{ tag: 'propertyNoun', value, isSingular: false }]);
  }
  return trie;
}

function buildGeneralVocabulary() {
  const phrases = createTrie();
  insertPatterns(phrases, NEUTRAL_PATTERNS, []);
  insertContentPhrases(phrases);
  const quantityWords = [
    ...PERIOD_WORDS,
    ...COMPARISON_WORDS,
    ...NUMBERS_BY_WORD.keys(),
    ...MULTIPLIERS_BY_WORD.keys(),
  ];
  const words = collectWords(phrases, new Set([...quantityWords, ...STREET_NOUNS]));
  // Correcting a word to a neutral one would drop a filter, so neutral words lose every tie.
  const spellings = [...words]
    .map((word) =>
      createSpelling(word, { isNeutral: phrases.children.get(word)?.value?.length === 0 }),
    )
    .sort((first, second) => first.isNeutral - second.isNeutral);
  return { phrases, words, spellings };
}

export const GENERAL_VOCABULARY = buildGeneralVocabulary();
