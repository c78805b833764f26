import { describeAddress } from '../fields/address.js';
import { getLineAt } from '../layout/build-layout.js';
import { quoteSpans } from '../layout/labels.js';
import { isOverlapping } from '../parsers/phrases.js';
import { findAddresses } from './address-roles.js';
import { findConflictingKey, findKeyCandidates, normalizeKey } from './cadastral-keys.js';
import { hasOtherAddress, isSpecific } from './competing-addresses.js';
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
const MATCHING_FITS = ['full', 'probable', 'partial'];
const ADDRESS_PRIORITIES = ['subject', 'neutral', 'addressee'].flatMap((role) =>
  MATCHING_FITS.map((fit) => ({ role, fit })),
);
const SEVERAL_PROPERTIES_REASON = 'Coincide con más de un inmueble. Elige el correcto';

/**
 * Returns the `property` that the document is about, if exactly one matches, with its `source` and
 * `confidence`; the `candidates`; a `problem` that needs review; and the key and address `fields`.
 */
export function matchProperty(layout, properties, { title, definition }) {
  const codes = findKeyCandidates(layout);
  const evidence = {
    layout,
    definition,
    codes,
    keyMatches: matchKeys(codes, properties),
    addressMatches: matchAddresses(layout, properties, title),
    addresses: findAddresses(layout, title).filter(({ role }) => role !== 'party'),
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
  const findMatch = (property, fit) =>
    subjects.find((match) => match.property === property && match.fit === fit);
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

function isOtherAddress({ role, text }, { street }) {
  return role === 'subject' && !street.match(/\d+/g)?.includes(/\d+$/.exec(text)?.[0]);
}

function decideByAddress(evidence) {
  const { layout, codes, addressMatches } = evidence;
  const matches = ADDRESS_PRIORITIES.map(({ fit, role }) =>
    addressMatches.filter(
      (match) => match.fit === fit && match.role === role && isSpecific(match.mention),
    ),
  ).find((list) => list.length > 0);
  if (!matches) return {};
  if (new Set(matches.map(({ property }) => property)).size > 1)
    return { problem: SEVERAL_PROPERTIES_REASON };

  const [{ property, mention, fit, role }] = matches;
  if (fit === 'partial')
    return { problem: 'El domicilio coincide solo en parte. Elige el inmueble' };
  const match = {
    property,
    mention,
    source: `Coincide el domicilio ${quoteSpans(layout, mention)}`,
  };
  const doubtfulMatch = { ...match, confidence: CONFIDENCES.doubtful };
  const conflictingKey = findConflictingKey(codes, property.cadastralKey);
  if (conflictingKey) {
    const isMisread =
      conflictingKey.isNearMiss && getLineAt(layout, conflictingKey.start).page.source === 'ocr';
    return {
      ...(isMisread && doubtfulMatch),
      problem: 'El domicilio coincide, pero la clave catastral no',
    };
  }
  if (hasOtherAddress(evidence, matches[0]))
    return {
      ...(role === 'subject' && doubtfulMatch),
      problem: 'Menciona más de un domicilio. Confirma el inmueble',
    };
  if (fit === 'probable')
    return { ...doubtfulMatch, problem: 'El domicilio está incompleto. Confirma el inmueble' };
  if (role === 'addressee' && !evidence.definition.isDeliveredToProperty)
    return {
      ...doubtfulMatch,
      problem: 'El domicilio puede no ser el del inmueble. Confírmalo',
    };
  return { ...match, confidence: CONFIDENCES[role] };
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
