import { STATE_ALIASES } from '@lindero/domain/mexican-states';
import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { foldText } from '../layout/text-folding.js';
import { compilePhrases, hasMatch } from '../parsers/phrases.js';
import { compactTokens, tokenizeAddress } from './address-tokens.js';
import { NEIGHBORHOOD_MARKERS } from './street-address.js';

const MAX_ADDRESS_LENGTH = 150;
const MAX_LETTERHEAD_LENGTH = 350;
const COMMON_NEIGHBORHOOD_PATTERN = /^(?:zona)?centro/;
const LOCAL_REFERENCE_PATTERN =
  /\best[ae] (?:mism[oa] )?(?:ciudad|municipio|municipalidad|localidad|demarcacion|alcaldia)/;
const AUTHORITY_PATTERN = /(?:municipio|ayuntamiento|alcaldia|gobierno|municipal)[^\n,]{0,50}/g;

const STATE_SOURCE = Object.entries(STATE_ALIASES)
  .flat(2)
  .map((name) => (/^[A-Z]{2,3}$/.test(name) ? [...name].join(' ') : name))
  .filter((name) => !['Col', 'Sin', 'Son', 'Ver', 'México'].includes(name))
  .map(foldText)
  .join('|');
const NAMED_LOCALITY_PATTERN = compilePhrases(
  new RegExp(`[,.] (${STATE_SOURCE})(?= ([.,;]|$))`),
  /, (sin|son|ver|col)\.?$|\b(municipio|mpio|alcaldia|demarcacion|delegacion)\b/,
);

/**
 * Compares what follows a street `mention` with the place of `property`. Returns `exact` for its
 * postal code or neighborhood, `municipality` for only that, `conflict` or `unknown`.
 */
export function compareLocality(layout, mention, { property, address }) {
  const blockEnd = Math.min(
    getBlockSpan(getLineAt(layout, mention.end - 1)).end,
    mention.end + MAX_ADDRESS_LENGTH,
  );
  const ownText = layout.folded.slice(mention.end, blockEnd);
  const tailText = compactTokens(mention.tail);
  const postalCode = findPostalCode(layout, mention.tail);
  if (postalCode ? postalCode === property.postalCode : tailText.includes(property.postalCode))
    return 'exact';

  const hasNeighborhood =
    Boolean(address.neighborhood) && tailText.includes(address.neighborhood.slice(-12));
  const isDistinctive = hasNeighborhood && !COMMON_NEIGHBORHOOD_PATTERN.test(address.neighborhood);
  const isInAddress = namesMunicipality(tailText, property, isDistinctive);
  if (isDistinctive && isInAddress) return 'exact';

  const namesOtherPlace =
    !isInAddress &&
    hasMatch(ownText, NAMED_LOCALITY_PATTERN) &&
    !LOCAL_REFERENCE_PATTERN.test(ownText);
  const namesOtherNeighborhood =
    Boolean(address.neighborhood) &&
    !tailText.includes(address.neighborhood.slice(0, 5)) &&
    !hasNeighborhood &&
    mention.tail.some(({ text }) => NEIGHBORHOOD_MARKERS.has(text));
  if (postalCode || namesOtherPlace || namesOtherNeighborhood) return 'conflict';
  if (!isInAddress && !namesMunicipality(getAuthorityText(layout), property, isDistinctive))
    return 'unknown';
  return isDistinctive ? 'exact' : 'municipality';
}

function findPostalCode(layout, tokens) {
  return tokens.find((token) => {
    if (!/^\d{5}$/.test(token.text)) return false;
    const line = getLineAt(layout, token.start);
    const labels = [
      layout.folded.slice(token.start - 16, token.start),
      line.start === token.start ? line.above?.folded : '',
    ];
    return labels.some((label) => /(?:c[., ]{0,2}p|postal)\W{0,3}$/.test(label));
  })?.text;
}

function namesMunicipality(compactText, { municipality, state }, hasNeighborhood) {
  const compactName = (name) => compactTokens(tokenizeAddress(foldText(name)));
  const fullName = compactName(municipality);
  const shortName = compactName(
    municipality.replace(/^(?:ciudad|heroica|santiago de) |(?<=.{4}) de .*$/gi, ''),
  );
  const text = compactText.replaceAll(`colonia${shortName}`, '');
  if (shortName !== compactName(state) || hasNeighborhood) return text.includes(shortName);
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

/** A municipal office omits its own municipality from the addresses that it prints. */
function getAuthorityText({ folded }) {
  const letterhead = folded
    .slice(0, MAX_LETTERHEAD_LENGTH)
    .split('\n')
    .filter((block) => !/\d/.test(block));
  const authorities = folded.slice(0, 2 * MAX_LETTERHEAD_LENGTH).match(AUTHORITY_PATTERN) ?? [];
  return compactTokens(tokenizeAddress([...letterhead, ...authorities].join(' ')));
}
