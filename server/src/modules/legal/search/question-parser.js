/** Finds what a question names: states, statutes, an article, and instruments that we lack. */
import { STATE_ALIASES } from '@lindero/domain/mexican-states';
import { normalizeText } from '@lindero/domain/text';
import { buildArticleLabel, LATIN_SUFFIX } from '../article-labels.js';
import { createPhraseMatcher, getMatchedValues, removeMatches } from './phrase-matcher.js';
import { extractTerms, splitWords } from './terms.js';

// Abbreviations that name a state in an address, and something else in a sentence.
const AMBIGUOUS_ALIASES = ['Col', 'México', 'Méx', 'QR', 'Sin', 'Son', 'Ver'];

const ARTICLE_REFERENCE_PATTERN = new RegExp(
  String.raw`\bart(?:iculos?|s)?\.? ?(?:numero |no\.? )?(\d+(?:[.,]\d+)?)(?:[o°º](?![a-z])\.?)?` +
    // After a space, a vowel or "y" is a suffix only where it cannot be a word.
    String.raw`((?:[ -]*${LATIN_SUFFIX}\b(?:[ -]+(?:\d{1,2}|[ivx]+)\b)?|-?[a-z]\b|-\d\b| [b-df-np-tv-xz]\b| [aeouy](?= del? | cod| ley|[?,.]|$))*)`,
);
const INSTRUMENT_PATTERN = /\b(?:ley|codigo|reglamento)\b/;
const NATIONAL_LAW_PATTERN = /\b(?:ley|codigo) (?:federal|general|nacional) (?:del?|para|sobre) /;

/** `statutes` are the imported ones, with their `aliases`. */
export function createQuestionParser({ statutes, localities, otherInstruments }) {
  const findPlaces = createPlaceMatcher(localities);

  function splitPlaces(text) {
    const words = splitWords(text.replace(/\b(\p{L})\. ?(?=\p{L}\b)/gu, '$1'));
    const matches = findPlaces(words);
    const terms = extractTerms(removeMatches(words, matches).join(' '));
    return { states: getMatchedValues(matches), terms };
  }

  function createNameMatcher(instruments) {
    return createPhraseMatcher(
      instruments.flatMap((value) =>
        [value.title, ...value.aliases].map((name) => ({ tokens: splitPlaces(name).terms, value })),
      ),
    );
  }

  const findStatutes = createNameMatcher(statutes);
  const findOtherInstruments = createNameMatcher(
    otherInstruments
      .filter(({ title }) => !statutes.some((statute) => statute.title.startsWith(title)))
      .map(({ title, terms }) => ({ title, aliases: terms })),
  );

  return function parseQuestion(text) {
    const normalizedText = normalizeText(text);
    const reference = ARTICLE_REFERENCE_PATTERN.exec(normalizedText);
    const { states, terms } = splitPlaces(normalizedText.replace(ARTICLE_REFERENCE_PATTERN, ' '));
    const statuteMatches = findStatutes(terms);
    return {
      states,
      // In a lookup, the statute's name must not choose the passage.
      terms: reference ? removeMatches(terms, statuteMatches) : terms,
      article: reference && buildArticleLabel(reference[1], reference[2]),
      namedStatutes: getMatchedValues(statuteMatches),
      namesInstrument: statuteMatches.length > 0 || INSTRUMENT_PATTERN.test(normalizedText),
      needsOtherInstrument:
        findOtherInstruments(terms).length > 0 ||
        (statuteMatches.length === 0 && NATIONAL_LAW_PATTERN.test(normalizedText)),
    };
  };
}

function createPlaceMatcher(localities) {
  return createPhraseMatcher(
    Object.entries(STATE_ALIASES).flatMap(([state, aliases]) =>
      [state, `estado de ${state}`, ...aliases, ...localities[state]]
        .filter((name) => !AMBIGUOUS_ALIASES.includes(name))
        .map((name) => ({ tokens: splitWords(name), value: state })),
    ),
  );
}
