import { groupRows } from '@lindero/domain/collections';
import { describeAddress } from '../fields/address.js';
import { getLineAt, isSentenceFragment } from '../layout/build-layout.js';
import { quoteSpans } from '../layout/quotes.js';
import { isOverlapping } from '../parsers/spans.js';
import { findAddresses } from './address-roles.js';
import { findConflictingKey, findKeyCandidates, normalizeKey } from './cadastral-keys.js';
import {
  ADDRESS_PRIORITIES,
  breakTie,
  countProperties,
  findOutOfTownMentions,
  findStrongestMatches,
  MATCHING_FITS,
} from './choose-address.js';
import { findRivalClaim } from './competing-addresses.js';
import { namesOnlyOtherTowns } from './locality.js';
import { matchAddresses } from './match-addresses.js';

const MAX_CANDIDATE_COUNT = 4;
const CONFIDENCES = {
  keyAndAddress: 0.99,
  key: 0.95,
  subject: 0.9,
  neutral: 0.8,
  addressee: 0.8,
  doubtful: 0.6,
};
const SEVERAL_PROPERTIES_REASON = 'Coincide con más de un inmueble. Elige el correcto';

/**
 * Returns the `property` that the document is about, if exactly one matches, with its `source` and
 * `confidence`; the `candidates`; a `problem` that needs review; and the key and address `fields`.
 */
export function matchProperty(layout, properties, { title, definition }) {
  const codes = findKeyCandidates(layout);
  const addressMatches = matchAddresses(layout, properties, title);
  const outOfTownMentions = definition.isMunicipal
    ? findOutOfTownMentions(layout, addressMatches)
    : [];
  const isOutOfTown = (span) => outOfTownMentions.some((mention) => isOverlapping(mention, span));
  const evidence = {
    layout,
    definition,
    codes,
    keyMatches: matchKeys(codes, properties),
    addressMatches: addressMatches.filter(({ mention }) => !isOutOfTown(mention)),
    addresses: findAddresses(layout, title).filter(
      (address) => address.role !== 'party' && !isOutOfTown(address),
    ),
  };
  const match = evidence.keyMatches.length > 0 ? decideByKey(evidence) : decideByAddress(evidence);
  const code = match.code ?? codes.find(({ isLabelled }) => isLabelled);
  const address = match.mention ?? evidence.addresses.find(({ role }) => role === 'subject');
  return {
    ...match,
    candidates: listCandidates(match, evidence),
    fields: {
      cadastralKey: code && {
        value: code.text.replace(/ ?- ?/g, '-'),
        source: quoteSpans(layout, code.label, code),
      },
      address: address && describeAddress(layout, address),
    },
  };
}

function matchKeys(codes, properties) {
  const codesByKey = new Map(codes.toReversed().map((code) => [code.key, code]));
  return properties.flatMap((property) => {
    const code = property.cadastralKey && codesByKey.get(normalizeKey(property.cadastralKey));
    return code ? { property, code } : [];
  });
}

function decideByKey({ keyMatches, addressMatches, addresses }) {
  const subjects = addressMatches.filter(({ role }) => role !== 'party');
  const subjectsByProperty = groupRows(subjects, (match) => match.property);
  const findMatch = (property, fit) =>
    subjectsByProperty.get(property)?.find((match) => match.fit === fit);
  // Units of one building can share a key, and then the address decides.
  const isSharedKey =
    new Set(keyMatches.map(({ code }) => code.key)).size === 1 && keyMatches.length > 1;
  const matches = isSharedKey
    ? keyMatches.filter(({ property }) => findMatch(property, 'full'))
    : keyMatches;
  if (matches.length !== 1) return { problem: SEVERAL_PROPERTIES_REASON };

  const [{ property, code }] = matches;
  const mention = MATCHING_FITS.map((fit) => findMatch(property, fit)).find(Boolean)?.mention;
  const rival = subjects.find(
    (match) =>
      match.fit === 'full' &&
      match.role === 'subject' &&
      match.property !== property &&
      !(mention && isOverlapping(mention, match.mention)),
  );
  if (rival) return { problem: SEVERAL_PROPERTIES_REASON };

  const source = `Coincide la clave catastral ${property.cadastralKey}`;
  const isContradicted =
    !mention &&
    (findMatch(property, 'different') ||
      addresses.some((address) => isOtherAddress(address, property)));
  if (isContradicted)
    return {
      property,
      code,
      source,
      confidence: CONFIDENCES.doubtful,
      problem: 'La clave catastral coincide, pero el domicilio no',
    };
  return {
    property,
    code,
    mention,
    source,
    confidence: mention ? CONFIDENCES.keyAndAddress : CONFIDENCES.key,
  };
}

/** Whether the property's address in the document has a house number that `street` lacks. */
function isOtherAddress({ role, text }, { street }) {
  const houseNumber = /\d+$/.exec(text)?.[0];
  const streetNumbers = street.match(/\d+/g) ?? [];
  return role === 'subject' && !streetNumbers.includes(houseNumber);
}

function decideByAddress(evidence) {
  const { layout, codes, addressMatches } = evidence;
  const matches = findStrongestMatches(addressMatches);
  if (matches.length === 0) return {};
  const isTie = countProperties(matches) > 1;
  const best = isTie ? breakTie(layout, matches) : matches[0];
  if (!best) return { problem: SEVERAL_PROPERTIES_REASON };

  const { property, mention, role } = best;
  const doubt =
    findKeyDoubt(layout, codes, property) ??
    (isTie
      ? { problem: SEVERAL_PROPERTIES_REASON, keepsProperty: true }
      : findAddressDoubt(evidence, best));
  if (doubt && !doubt.keepsProperty) return { problem: doubt.problem };
  return {
    property,
    mention,
    source: `Coincide el domicilio ${quoteSpans(layout, mention)}`,
    confidence: doubt ? CONFIDENCES.doubtful : CONFIDENCES[role],
    problem: doubt?.problem,
  };
}

/** A doubt is `{ problem, keepsProperty }`. With `keepsProperty`, the property is still suggested. */
function findKeyDoubt(layout, codes, { cadastralKey }) {
  const code = findConflictingKey(codes, cadastralKey);
  if (!code) return undefined;
  return {
    problem: 'El domicilio coincide, pero la clave catastral no',
    keepsProperty: code.isNearMiss && getLineAt(layout, code.start).page.source === 'ocr',
  };
}

function findAddressDoubt(evidence, match) {
  const { layout, definition } = evidence;
  const { fit, role, mention } = match;
  if (fit === 'similar')
    return { problem: 'El domicilio coincide solo en parte. Elige el inmueble' };
  const rivalClaim = findRivalClaim(evidence, match);
  const isLikely = role === 'subject' || (role === 'neutral' && !mention.followsParty);
  if (rivalClaim)
    return {
      problem: 'Menciona más de un domicilio. Confirma el inmueble',
      keepsProperty: rivalClaim === 'equal' && isLikely,
    };
  if (fit === 'partial')
    return {
      problem: 'El domicilio coincide solo en parte. Confirma el inmueble',
      keepsProperty: !namesOnlyOtherTowns(layout, match),
    };
  if (fit === 'probable')
    return {
      problem: 'El domicilio está incompleto. Confirma el inmueble',
      keepsProperty: !namesOnlyOtherTowns(layout, match),
    };
  const hasLostLabel = role === 'neutral' && isSentenceFragment(layout, mention);
  if (hasLostLabel || (role === 'addressee' && !definition.isDeliveredToProperty))
    return {
      problem: 'El domicilio puede no ser el del inmueble. Confírmalo',
      keepsProperty: true,
    };
  return undefined;
}

function listCandidates({ property }, { keyMatches, addressMatches }) {
  const rankedMatches = [
    ...ADDRESS_PRIORITIES,
    { role: 'subject', fit: 'different' },
    { role: 'party', fit: 'full' },
  ].flatMap(({ role, fit }) =>
    addressMatches.filter((match) => match.role === role && match.fit === fit),
  );
  const candidates = [
    property,
    ...[...keyMatches, ...rankedMatches].map((match) => match.property),
  ];
  return [...new Set(candidates.filter(Boolean))].slice(0, MAX_CANDIDATE_COUNT);
}
