import { getLineAt } from '../layout/build-layout.js';
import { getSentenceBefore } from '../layout/sentences.js';
import { compilePhrases, findMatches } from '../parsers/phrases.js';
import { isOverlapping, overlapsAny } from '../parsers/spans.js';
import { PLACE_DESCRIPTION_PATTERN } from './address-labels.js';
import { listMentions } from './match-addresses.js';

const SMALL_PRINT_RATIO = 0.8;
const MAX_ADDRESS_TAIL_LENGTH = 45;
const SUBJECT_LABEL_PATTERN = compilePhrases(
  /\n(respecto|por) del? (el )?(predio|inmueble)/,
  /(^|\n)(ubicacion|ubic\b|localizacion)(?![^]{0,25}\b(la|el) mism[oa])/,
  /(^|\n)(\d\. )?(predio|inmueble|propiedad|bien|finca)(:|\s?[a-z]+ad[oa][:\n])/,
  /\b(parcela|tablaje|ejido|lote|manzana)\s(no\.?\s|numero\s)?\d/,
  /(domicilio|direccion|ubicacion) del? (la )?(predio|inmueble|establecimiento|riesgo|obra|toma|servicio)/,
  /para (funcionar|operar) en\b/,
  /(ubicad|situad|localizad|\bsit)[oa] en\b(?! (el|la) (domicilio|direccion|zona|lugar)| zona| un)/,
);

/** A street name alone, as on a site sketch, points to no property. */
export function isSpecific({ number, hasNoNumber, parts }) {
  return number !== undefined || hasNoNumber || parts.length > 0;
}

/**
 * Returns `stronger` or `equal` when another address has such a claim as that of `property`, or
 * undefined when none has.
 */
export function findRivalClaim({ layout, addressMatches, addresses }, { property, mention, role }) {
  const ownMatches = addressMatches.filter(
    (match) =>
      match.property === property &&
      match.fit !== 'different' &&
      !isSharedPartialMatch(match, addressMatches),
  );
  // The pattern for any address needs a street type, which a portfolio match does not.
  const portfolioAddresses = listMentions(addressMatches).filter(isSpecific);
  const getSize = (span) => getLineAt(layout, span.start).size;
  const isSmallPrint = (address) => getSize(address) < SMALL_PRINT_RATIO * getSize(mention);
  const others = [...addresses, ...portfolioAddresses]
    .filter((address) => !ownMatches.some((match) => isPartOf(address, match.mention)))
    .filter(
      (address) => (address.role === 'subject' && role !== 'subject') || !isSmallPrint(address),
    );
  const hasOther = (...roles) => others.some((address) => roles.includes(address.role));
  if (role !== 'subject') {
    if (hasOther('subject') || describesOtherPlace(layout, mention)) return 'stronger';
    const hasEqual =
      hasOther('neutral', role) ||
      (role === 'neutral' && namesOtherStreet(addressMatches, ownMatches));
    return hasEqual ? 'equal' : undefined;
  }
  const isRival = (address) =>
    address.role === 'subject' && (!mention.hasExplicitLabel || address.start < mention.start);
  return others.some(isRival) ? 'equal' : undefined;
}

/** The street of another property, whose number or lot OCR may have lost. */
function namesOtherStreet(addressMatches, ownMatches) {
  const ownMentions = listMentions(ownMatches);
  return addressMatches.some(
    ({ mention, fit, role }) =>
      fit === 'partial' &&
      role !== 'party' &&
      mention.hasStreetType &&
      !overlapsAny(mention, ownMentions),
  );
}

/** A numbered address that lacks its unit can be that of another unit in the building. */
function isSharedPartialMatch({ property, mention, fit }, addressMatches) {
  return (
    fit === 'partial' &&
    isSpecific(mention) &&
    addressMatches.some(
      (other) =>
        other.mention === mention && other.property !== property && other.fit === 'partial',
    )
  );
}

/** A town or a district after the house number can share its name with a street. */
function isPartOf(address, mention) {
  const isTrailingName =
    address.tail &&
    !address.hasStreetType &&
    address.start >= mention.end &&
    address.start - mention.end <= MAX_ADDRESS_TAIL_LENGTH;
  return isTrailingName || isOverlapping(mention, address);
}

/** A rural lot has no street, so only its label shows that the document is about it. */
function describesOtherPlace(layout, mention) {
  const sentence = getSentenceBefore(layout, mention);
  const isAfterAddress = ({ start, text }) =>
    start >= mention.end + (text.startsWith('\n') ? 0 : MAX_ADDRESS_TAIL_LENGTH);
  const pattern =
    mention.role === 'addressee'
      ? compilePhrases(SUBJECT_LABEL_PATTERN, PLACE_DESCRIPTION_PATTERN)
      : SUBJECT_LABEL_PATTERN;
  return findMatches(layout.folded, pattern).some(
    (span) => span.end < sentence.start || isAfterAddress(span),
  );
}
