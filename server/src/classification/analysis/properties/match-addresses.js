import { groupRows } from '@lindero/domain/collections';
import { LRUCache } from 'lru-cache';
import { getFoldedText } from '../layout/sentences.js';
import { findDates } from '../parsers/dates.js';
import { removeOverlaps } from '../parsers/spans.js';
import { followsParty, getAddressRole, hasExplicitLabel } from './address-roles.js';
import { tokenizeAddress } from './address-tokens.js';
import { compareLocality } from './locality.js';
import { isAddressMarker, parseStreetAddress } from './street-address.js';
import { readMention } from './street-mentions.js';
import { findStreetNames } from './street-names.js';

const MAX_MENTION_COUNT = 500;
const MAX_MENTIONS_PER_NAME = 40;
const MIN_SHORT_NAME_LENGTH = 4;
const INTERIOR_KINDS = ['unit', 'floor', 'tower'];

const addressesByStreet = new LRUCache({ max: 20_000, memoMethod: describeStreet });

/**
 * Returns `{ property, mention, fit, role }` for each mention of the street of one of `properties`.
 * `fit` is `full` when every part of the address agrees, `probable` when only the town is unsure,
 * `partial` when another part is missing, `similar` when the street can be another of a like name,
 * and `different` when the number, the unit or the town is another.
 */
export function matchAddresses(layout, properties, title) {
  const entries = properties.map((property) => ({
    property,
    address: addressesByStreet.memo(property.street),
  }));
  const mentionsByName = findMentions(
    layout,
    new Set(entries.flatMap(({ address }) => address.names)),
    title,
  );
  const mentionedEntries = entries.filter(({ address }) =>
    address.names.some((name) => mentionsByName.has(name)),
  );
  const entriesByNames = groupRows(mentionedEntries, ({ address }) => address.names.join());
  return [...entriesByNames.values()].flatMap((streetEntries) => {
    const { names } = streetEntries[0].address;
    // A shortened name also occurs inside the full one, which comes first.
    const mentions = removeOverlaps(names.flatMap((name) => mentionsByName.get(name) ?? []));
    // "20-NOV-2026" is an address only for number 2026 of the street 20 de Noviembre.
    return streetEntries.flatMap((entry) =>
      mentions
        .map((mention) => ({
          property: entry.property,
          mention,
          fit: getFit(layout, mention, entry),
          role: mention.role,
        }))
        .filter(({ mention, fit }) => !(mention.isDate && fit === 'different')),
    );
  });
}

/** Returns the distinct mentions of `addressMatches`, which the properties of one street share. */
export function listMentions(addressMatches) {
  return [...new Set(addressMatches.map(({ mention }) => mention))];
}

function findMentions(layout, names, title) {
  const tokens = tokenizeAddress(layout.folded);
  const mentions = [];
  for (const occurrences of findStreetNames(tokens, names).values()) {
    if (mentions.length >= MAX_MENTION_COUNT) break;
    for (const occurrence of occurrences.slice(0, MAX_MENTIONS_PER_NAME)) {
      const mention = { ...occurrence, ...readMention(layout, tokens, occurrence) };
      if (isStreet(mention)) mentions.push(describeMention(layout, mention, title));
    }
  }
  return groupRows(mentions, ({ name }) => name);
}

function describeMention(layout, mention, title) {
  return {
    ...mention,
    role: getAddressRole(layout, mention, title),
    hasExplicitLabel: hasExplicitLabel(layout, mention),
    followsParty: followsParty(layout, mention),
    isDate: !mention.hasStreetType && findDates(getFoldedText(layout, mention)).length > 0,
  };
}

/** Adds the compact `names` of the street: in full, then as people shorten it ("Av. Hidalgo"). */
function describeStreet(street) {
  const address = parseStreetAddress(street);
  const { nameWords } = address;
  const shortNames = nameWords.some((word) => /\d/.test(word))
    ? []
    : [nameWords.filter((word) => word.length > 1), nameWords.slice(1), nameWords.slice(2)]
        .map((words) => words.join(''))
        .filter((name) => name.length >= MIN_SHORT_NAME_LENGTH);
  return { ...address, names: [...new Set([nameWords.join(''), ...shortNames])] };
}

function isStreet(mention) {
  if (mention.hasStreetType) return true;
  const isBareCode = /^(?:\d+|.{1,2})$/.test(mention.name) && !mention.direction;
  if (mention.isNeighborhood || isBareCode) return false;
  return mention.number !== undefined || mention.hasNoNumber || isAddressMarker(mention.tail[0]);
}

function getFit(layout, mention, entry) {
  const { address } = entry;
  const fits = [compareNumbers(mention, address), ...compareParts(mention, address)];
  const hasOtherValue = (key) => mention[key] && address[key] && mention[key] !== address[key];
  if (fits.includes('different') || hasOtherValue('direction') || hasOtherValue('streetType'))
    return 'different';

  const locality = compareLocality(layout, mention, entry);
  if (locality === 'conflict') return 'different';
  const isOtherName = mention.continuesName && mention.name !== address.names[0];
  if (isOtherName || (mention.streetType && !address.streetType)) return 'similar';
  if (fits.includes('partial')) return 'partial';
  const isSameStreet =
    mention.direction === address.direction && mention.streetType === address.streetType;
  return locality === 'exact' || (locality === 'municipality' && isSameStreet)
    ? 'full'
    : 'probable';
}

function compareNumbers(mention, address) {
  if (address.number === undefined) {
    const isIdentified =
      address.parts.length > 0 && (mention.hasNoNumber || mention.number === undefined);
    return isIdentified ? 'full' : 'partial';
  }
  if (mention.number === undefined) return 'partial';
  if (mention.number !== address.number) return 'different';
  const hasPart = ({ parts }, value) => parts.some((part) => part.value === value);
  const isSameSuffix =
    mention.suffix === address.suffix ||
    (!address.suffix && hasPart(address, mention.suffix)) ||
    (!mention.suffix && (hasPart(mention, address.suffix) || mention.nextWord === address.suffix));
  return isSameSuffix ? 'full' : 'different';
}

function compareParts(mention, address) {
  const findPart = ({ parts }, kind) => parts.find((part) => part.kind === kind);
  const fits = address.parts.map(({ kind, value }) => {
    const printedPart = findPart(mention, kind);
    if (printedPart) return printedPart.value === value ? 'full' : 'different';
    if (!INTERIOR_KINDS.includes(kind)) return address.number === undefined ? 'partial' : 'full';
    const isImplied = kind === 'floor' && findPart(address, 'unit');
    // "L-4" is a lot or a shop.
    const otherPart = findPart(mention, 'unit') ?? findPart(mention, 'lot');
    const bareValues = [mention.suffix, mention.nextWord, otherPart?.value];
    return isImplied || bareValues.includes(value) ? 'full' : 'partial';
  });
  // One unit of a building, such as a tenant's shop, is not the building, but "la casa 88" is.
  const unit = findPart(mention, 'unit');
  const isExtraUnit =
    unit &&
    ![address.suffix, address.number].includes(unit.value) &&
    !findPart(address, 'unit') &&
    !address.parts.some(({ value }) => value === unit.value);
  return isExtraUnit ? [...fits, 'partial'] : fits;
}
