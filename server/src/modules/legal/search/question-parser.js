/** Finds what a question names: states, statutes, an article, and instruments that we lack. */
import { STATE_ALIASES } from '@lindero/domain/mexican-states';
import { normalizeText } from '@lindero/domain/text';
import { buildArticleLabel, LATIN_SUFFIX } from '../article-labels.js';
import { createPhraseMatcher, getMatchedValues, removeMatches } from './phrase-matcher.js';
import { extractTerms, splitWords } from './terms.js';

// Abbreviations that name a state in an address, and something else in a sentence.
const AMBIGUOUS_ALIASES = ['Col', 'México', 'Méx', 'QR', 'Sin', 'Son', 'Ver'];
const STREET_TYPES = ['av', 'avenida', 'blvd', 'bulevar', 'calle', 'calzada'];
// "D.F." and "N. L." are one word.
const DOTTED_INITIAL_PATTERN = /\b([a-z])\. ?(?=[a-z]\b)/gi;

const LABEL_SUFFIXES = [
  String.raw`[ -]*${LATIN_SUFFIX}\b(?:[ -]+(?:\d{1,2}|[ivx]+)\b)?`,
  String.raw`-?[a-z]\b|-\d\b| [b-df-np-tv-xz]\b`,
  // After a space, a vowel or "y" is a suffix only where it cannot be a word.
  String.raw` [aeouy](?= del? | cod| ley| cc|[?,.]|$)`,
];
const LABEL = String.raw`(\d+(?:[.,]\d+)?)(?:[o°º](?![a-z])\.?)?((?:${LABEL_SUFFIXES.join('|')}){0,3})`;
// "art. 2448-D", "el 2478 del código civil" and "el 27 constitucional".
const ARTICLE_REFERENCE_PATTERNS = [
  new RegExp(String.raw`\bart(?:iculos?|s)?\.? ?(?:numero |no\.? )?${LABEL}`),
  new RegExp(
    String.raw`(?<=^|\b(?:el|del|al) )${LABEL}(?= (?:del |de la )?(?:codigo|ley|reglamento|constituc|cc|cff))`,
  ),
];
const INSTRUMENT_PATTERN = /\b(?:ley|codigo|reglamento)\b/;
const NATIONAL_LAW_PATTERN = /\b(?:ley|codigo) (?:federal|general|nacional) (?:del?|para|sobre) /;
// No statute gives a recommendation, compares offers or quotes a market price.
const ADVICE_PATTERNS = [
  /\b(?:conviene|convendria|recomienda[ns]?|recomiendame|sugieres|opinas|vale la pena|tips|ideas)\b/,
  /\b(?:mejor|peor)(?:es)?\b(?! (?:postor|postura|titulo))/,
  /\bmas (?:barat|car|economic|rapid|bonit|rentabl)[aeo]s?\b/,
  /\bcuanto (?:valen?|ganan?|andan?|se (?:renta|vende)n?)\b/,
];
// With one of these, advice is a legal matter: "¿conviene inscribir el contrato?".
const LEGAL_WORD_PATTERN =
  /\b(?:pued|podemos|deb[eo]|oblig|permi|prohib|ley|legal|derecho|contrat|clausul|inscri|escritur|cancel|demand|licencia|impuesto)/;
const [REGULATION_TERM] = extractTerms('reglamento');

/** `statutes` are the imported ones, with their `aliases`. */
export function createQuestionParser({ statutes, localities, otherInstruments }) {
  const findPlaces = createPlaceMatcher(localities);

  function splitPlaces(text) {
    const words = splitWords(text.replace(DOTTED_INITIAL_PATTERN, '$1'));
    const matches = findPlaces(words);
    const terms = extractTerms(removeMatches(words, matches).join(' '));
    return { states: getMatchedValues(matches).filter(Boolean), terms };
  }

  const findStatutes = createPhraseMatcher(
    statutes.flatMap((value) =>
      [value.title, ...value.aliases].map((name) => ({ tokens: splitPlaces(name).terms, value })),
    ),
  );
  const findOtherInstruments = createInstrumentMatcher(
    otherInstruments.filter(
      ({ title }) => !statutes.some((statute) => statute.title.startsWith(title)),
    ),
  );

  return function parseQuestion(text) {
    const normalizedText = normalizeText(text);
    const reference =
      ARTICLE_REFERENCE_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean) ??
      null;
    const { states, terms } = splitPlaces(
      reference ? normalizedText.replace(reference[0], ' ') : normalizedText,
    );
    const statuteMatches = findStatutes(terms);
    const namesUnknownLaw =
      statuteMatches.length === 0 && NATIONAL_LAW_PATTERN.test(normalizedText);
    // "Reglamento de la Ley Agraria" is not the Ley Agraria.
    const namesUnknownRegulation = statuteMatches.some(
      ({ start }) => terms[start - 1] === REGULATION_TERM,
    );
    return {
      states,
      // In a lookup, the statute's name must not choose the passage.
      terms: reference ? removeMatches(terms, statuteMatches) : terms,
      article: reference && buildArticleLabel(reference[1], reference[2]),
      namedStatutes: getMatchedValues(statuteMatches),
      namesInstrument: statuteMatches.length > 0 || INSTRUMENT_PATTERN.test(normalizedText),
      asksForAdvice: asksForAdvice(normalizedText),
      needsOtherInstrument:
        findOtherInstruments(splitWords(text)).length > 0 ||
        namesUnknownLaw ||
        namesUnknownRegulation,
    };
  };
}

function asksForAdvice(text) {
  return ADVICE_PATTERNS.some((pattern) => pattern.test(text)) && !LEGAL_WORD_PATTERN.test(text);
}

/** Matches whole words, because a match refuses the question and "afore" has the stem of "aforo". */
function createInstrumentMatcher(instruments) {
  return createPhraseMatcher(
    instruments.flatMap(({ title, terms }) =>
      [title, ...terms].map((expression) => ({ tokens: splitWords(expression), value: title })),
    ),
  );
}

/** Each match has the state that it names, or null for a street such as "avenida Hidalgo". */
function createPlaceMatcher(localities) {
  const places = Object.entries(STATE_ALIASES).flatMap(([state, aliases]) =>
    [state, `estado de ${state}`, ...aliases, ...localities[state]]
      .filter((name) => !AMBIGUOUS_ALIASES.includes(name))
      .map((name) => ({ tokens: splitWords(name), value: state })),
  );
  const streets = STREET_TYPES.flatMap((streetType) =>
    places.map(({ tokens }) => ({ tokens: [streetType, ...tokens], value: null })),
  );
  return createPhraseMatcher([...places, ...streets]);
}
