import { findStateName, STATE_ALIASES } from '@lindero/domain/mexican-states';
import { LRUCache } from 'lru-cache';
import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { getFoldedText, getPrecedingText } from '../layout/sentences.js';
import { foldText } from '../layout/text-folding.js';
import { buildPhrase, findMatches, hasMatch, listWords } from '../parsers/phrases.js';
import { compactTokens, isMisspelling, tokenizeAddress } from './address-tokens.js';
import { NEIGHBORHOOD_MARKERS } from './street-address.js';

const MAX_ADDRESS_LENGTH = 170;
const MAX_LETTERHEAD_LENGTH = 350;
const MAX_TOWN_SEARCH_LENGTH = 4000;
const MAX_DATELINE_COUNT = 10;
const POSTAL_CODE_LABEL_REACH = 16;
// People drop the start of a long name, as in "Fraccionamiento Residencial Lomas del Campestre".
const NEIGHBORHOOD_ENDING_LENGTH = 12;
const MIN_NAME_FRAGMENT_LENGTH = 5;
const POSTAL_CODE_LABEL_PATTERN = /(?:c[., ]{0,2}p|postal)\W{0,3}$/;
// In "JMAS Chihuahua" the name is the city's; after another town or "Estado de", the state's.
const STATE_CONTEXT_PATTERN = /,|estado|estatal|gobierno|secretaria|instituto/;
const COMMON_NEIGHBORHOOD_PATTERN = /^(?:zona)?centro/;
const NEIGHBORHOOD_AND_TOWN_PATTERN = /^,? ?\p{Lu}[\p{L} .]{3,40}, ?\p{Lu}\p{L}{3}/u;
const GENERIC_WORD_PATTERN = /^(?:centro|ciudad|parque|sant[oa]|nuev[oa])$/;
const MUNICIPALITY_MARKER_PATTERN = /\b(?:municipio|mpio|alcaldia|demarcacion|delegacion)\b/;
const LOCAL_REFERENCE_PATTERN =
  /\best[ae] (?:mism[oa] )?(?:ciudad|municipio|municipalidad|localidad|demarcacion|alcaldia)/;
const MUNICIPAL_AUTHORITY_PATTERN =
  /(?<!\d.{0,150})(?:municipio|ayuntamiento|(?:gobierno|presidencia) municipal)(?: constitucional)? de[^\n,]{0,40}/g;
const AUTHORITY_PATTERN =
  /(?:municipio|ayuntamiento|alcaldia|gobierno|municipal|ciudad de)[^\n,]{0,50}/g;
const DATELINE_PATTERN =
  /(?:^|\ben )[a-z .,]{3,60}(?=(?:,| a| el):? (?:los|dia|(?:\d\d?|primero|[a-z]+(?: y uno)?) de [a-z]+ del? (?:\d{4}|dos mil))\b)/gm;
const MUNICIPALITY_EPITHET_PATTERN = /^(?:ciudad|heroica|santiago de) |(?<=.{4}) de .*$/gi;

/** Large towns that are printed in place of their municipality, as compact names. */
const TOWNS_BY_MUNICIPALITY = new Map([
  ['benitojuarez', ['cancun']],
  ['solidaridad', ['playacarmen', 'playadelcarmen']],
  ['othonpblanco', ['chetumal']],
  ['ahome', ['mochis']],
  ['cajeme', ['ciudadobregon']],
  ['centro', ['villahermosa']],
  ['cabos', ['cabosanlucas', 'sanjosecabo']],
  ['zapotlangrande', ['ciudadguzman']],
  ['bahiabanderas', ['nuevovallarta', 'nuevonayarit']],
]);

const STATE_NAME = listWords(
  Object.entries(STATE_ALIASES)
    .flat(2)
    .filter((name) => name !== 'México')
    // "SLP" is also printed "S.L.P."
    .map((name) => foldText(/^[A-Z]{2,3}$/.test(name) ? [...name].join(' ') : name))
    .join(','),
);
// "Col." is Colima only where the address ends.
const STATE_PATTERN = buildPhrase`(,|estado de) (?<name>${STATE_NAME})(?<!col(?=\.\s?\w))(?=\s?([.,;]|$|c p\b))`;

// Every property on a mentioned street is compared with the same names and the same issuer.
const compactNamesByName = new LRUCache({
  max: 5000,
  memoMethod: (name) => compactTokens(tokenizeAddress(foldText(name))),
});
const issuerSpansByLayout = new WeakMap();

/**
 * Compares what follows a street `mention` with the place of `property`. Returns `exact` for its
 * postal code or neighborhood, `municipality` for only that, `conflict` or `unknown`.
 */
export function compareLocality(layout, mention, { property, address }) {
  const postalCode = findPostalCode(layout, mention.tail);
  const tailText = compactTokens(mention.tail);
  if (postalCode ? postalCode === property.postalCode : tailText.includes(property.postalCode))
    return 'exact';

  const neighborhood = compareNeighborhood(mention.tail, address.neighborhood);
  const town = compareTown(layout, mention, property, neighborhood === 'same');
  if (neighborhood === 'same' && (town === 'same' || (town === 'unknown' && !postalCode)))
    return 'exact';
  if (postalCode || town === 'otherState' || neighborhood === 'other') return 'conflict';
  // A municipality's offices serve only its towns, whose names can differ from its own.
  if (town === 'other') return isMunicipalPaper(layout, property) ? 'municipality' : 'conflict';
  const isInTown =
    town === 'same' || neighborhood === 'shortened' || isIssuedInTown(layout, property);
  return isInTown ? 'municipality' : 'unknown';
}

/** Whether the document names a town or a state, but nowhere the municipality of `property`. */
export function namesOnlyOtherTowns(layout, { property, mention }) {
  const text = layout.folded.slice(0, MAX_TOWN_SEARCH_LENGTH);
  const namesPlace =
    NEIGHBORHOOD_AND_TOWN_PATTERN.test(layout.text.slice(mention.end)) ||
    [MUNICIPAL_AUTHORITY_PATTERN, STATE_PATTERN].some((pattern) => hasMatch(text, pattern));
  return namesPlace && !namesMunicipality(tokenizeAddress(text), property, true);
}

function findPostalCode(layout, tokens) {
  return tokens.find((token) => {
    if (!/^\d{5}$/.test(token.text)) return false;
    const line = getLineAt(layout, token.start);
    const labels = [
      getPrecedingText(layout, token, POSTAL_CODE_LABEL_REACH),
      line.start === token.start && line.above ? line.above.folded : '',
    ];
    return labels.some((label) => POSTAL_CODE_LABEL_PATTERN.test(label));
  })?.text;
}

/** Every town has a "Centro", so that neighborhood identifies none. */
function compareNeighborhood(tokens, neighborhood) {
  if (!neighborhood) return 'unknown';
  const text = compactTokens(tokens);
  if (text.includes(neighborhood.slice(-NEIGHBORHOOD_ENDING_LENGTH)))
    return COMMON_NEIGHBORHOOD_PATTERN.test(neighborhood) ? 'unknown' : 'same';
  const [firstWord] = tokens
    .filter((token) => !NEIGHBORHOOD_MARKERS.has(token.text))
    .map((token) => token.text);
  const isShortened =
    firstWord?.length >= MIN_NAME_FRAGMENT_LENGTH &&
    neighborhood.startsWith(firstWord) &&
    !GENERIC_WORD_PATTERN.test(firstWord);
  if (isShortened) return 'shortened';
  const isSimilar =
    text.includes(neighborhood.slice(0, MIN_NAME_FRAGMENT_LENGTH)) ||
    text.includes(neighborhood.slice(-MIN_NAME_FRAGMENT_LENGTH));
  return !isSimilar && tokens.slice(0, -1).some((token) => NEIGHBORHOOD_MARKERS.has(token.text))
    ? 'other'
    : 'unknown';
}

function compareTown(layout, mention, property, hasNeighborhood) {
  const blockEnd = Math.min(
    getBlockSpan(getLineAt(layout, mention.end - 1)).end,
    (mention.tail.at(-1) ?? mention).end + 1,
  );
  const text = layout.folded.slice(
    mention.end,
    Math.min(blockEnd, mention.end + MAX_ADDRESS_LENGTH),
  );
  const state = findMatches(text, STATE_PATTERN).at(-1);
  if (state && findStateName(state.groups.name) !== property.state) return 'otherState';

  const tokens = mention.tail.filter(({ end }) => !state || end <= mention.end + state.end);
  if (namesMunicipality(tokens, property, hasNeighborhood)) return 'same';
  const namesTown = (Boolean(state) && !hasNeighborhood) || MUNICIPALITY_MARKER_PATTERN.test(text);
  return namesTown && !LOCAL_REFERENCE_PATTERN.test(text) ? 'other' : 'unknown';
}

/** With `isTownExpected`, a name that the municipality shares with its state counts as the town. */
function namesMunicipality(tokens, { municipality, state }, isTownExpected) {
  const compactName = (name) => compactNamesByName.memo(name);
  const fullName = compactName(municipality);
  const shortName = compactName(municipality.replace(MUNICIPALITY_EPITHET_PATTERN, ''));
  const text = compactTokens(tokens).replaceAll(`colonia${shortName}`, '');
  if (TOWNS_BY_MUNICIPALITY.get(fullName)?.some((town) => text.includes(town))) return true;
  if (shortName !== compactName(state) || isTownExpected)
    return text.includes(shortName) || tokens.some((token) => isMisspelling(token.text, shortName));
  // "San Juan del Río, Querétaro" names the state, not the city of the same name.
  const stateNames = [state, ...(STATE_ALIASES[state] ?? [])].map(compactName);
  return [
    ...['municipio', 'municipal', 'ayuntamiento', 'ciudad', 'santiago', 'centro'].map(
      (prefix) => prefix + shortName,
    ),
    ...stateNames.map((stateName) => shortName + stateName),
    ...(fullName === shortName ? [] : [fullName]),
  ].some((phrase) => text.includes(phrase));
}

function isMunicipalPaper({ folded }, property) {
  const authorities =
    folded.slice(0, MAX_LETTERHEAD_LENGTH).match(MUNICIPAL_AUTHORITY_PATTERN) ?? [];
  return namesMunicipality(tokenizeAddress(authorities.join(' ')), property);
}

/**
 * Whether the letterhead or a dateline, before the offset `maxEnd`, names the town of `property`.
 * An address with no town is in that one.
 */
export function isIssuedInTown(layout, property, maxEnd = Infinity) {
  if (!issuerSpansByLayout.has(layout)) issuerSpansByLayout.set(layout, findIssuerSpans(layout));
  return issuerSpansByLayout
    .get(layout)
    .some(
      ({ end, tokens, isTownExpected }) =>
        end <= maxEnd && namesMunicipality(tokens, property, isTownExpected),
    );
}

function findIssuerSpans(layout) {
  const { folded, lines } = layout;
  const letterheadLines = lines.filter(
    (line) => line.start < MAX_LETTERHEAD_LENGTH && !/\d/.test(line.folded.replace(/20\d\d/g, '')),
  );
  const namesOtherTown = hasMatch(
    folded.slice(0, MAX_LETTERHEAD_LENGTH),
    MUNICIPAL_AUTHORITY_PATTERN,
  );
  return [
    ...letterheadLines,
    ...findMatches(folded.slice(0, 2 * MAX_LETTERHEAD_LENGTH), AUTHORITY_PATTERN),
    ...findMatches(folded, DATELINE_PATTERN).slice(0, MAX_DATELINE_COUNT),
  ].map((span) => {
    const text = getFoldedText(layout, span);
    const isTownExpected =
      /\bcapital\b/.test(text) || (!namesOtherTown && !STATE_CONTEXT_PATTERN.test(text));
    return { end: span.end, tokens: tokenizeAddress(text), isTownExpected };
  });
}
