import { getLineAt } from '../layout/build-layout.js';
import { getSentenceBefore } from '../layout/labels.js';
import { compilePhrases, findMatches, isOverlapping } from '../parsers/phrases.js';
import { hasExplicitLabel } from './address-roles.js';

const SMALL_PRINT_RATIO = 0.8;
const MAX_ADDRESS_TAIL_LENGTH = 45;
const SUBJECT_LABEL_PATTERN = compilePhrases(
  /\n(respecto|por) del? (el )?(predio|inmueble)/,
  /(^|\n)(ubicacion|localizacion|(predio|inmueble):)/,
  /\b(parcela|tablaje|ejido|lote|manzana)\s(no\.?\s|numero\s)?\d/,
  /(domicilio|direccion|ubicacion) del? (la )?(predio|inmueble|establecimiento|riesgo|obra|toma|servicio)/,
  /(ubicad|situad|localizad|\bsit)[oa] en\b(?! (el|la) (domicilio|direccion|zona|lugar)| zona| un)/,
);

/** A street name alone, as on a site sketch, points to no property. */
export function isSpecific({ number, hasNoNumber, parts }) {
  return number !== undefined || hasNoNumber || parts.length > 0;
}

/** Whether another address has as good a claim as that of `property`. */
export function hasOtherAddress(
  { layout, addressMatches, addresses },
  { property, mention, role },
) {
  const ownMatches = addressMatches.filter(
    (match) => match.property === property && match.fit !== 'different',
  );
  // The pattern for any address needs a street type, which a portfolio match does not.
  const portfolioAddresses = addressMatches.map((match) => match.mention).filter(isSpecific);
  const getLine = (span) => getLineAt(layout, span.start);
  const others = [...addresses, ...new Set(portfolioAddresses)]
    .filter((address) => !ownMatches.some((match) => isPartOf(address, match.mention)))
    .filter((address) => getLine(address).size >= SMALL_PRINT_RATIO * getLine(mention).size);
  const hasOther = (...roles) => others.some((address) => roles.includes(address.role));
  if (role !== 'subject')
    return hasOther('subject', 'neutral', role) || describesOtherPlace(layout, mention);
  if (!hasExplicitLabel(layout, mention)) return hasOther('subject');
  return others.some((address) => address.role === 'subject' && address.start < mention.start);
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
  return findMatches(layout.folded, SUBJECT_LABEL_PATTERN).some(
    (span) => span.end < sentence.start || span.start > mention.end + MAX_ADDRESS_TAIL_LENGTH,
  );
}
