import { overlapsAny } from '../parsers/spans.js';
import { isSpecific } from './competing-addresses.js';
import { isIssuedInTown } from './locality.js';
import { listMentions } from './match-addresses.js';

export const MATCHING_FITS = ['full', 'probable', 'partial', 'similar'];

/** The `{ role, fit }` of an address match, strongest first. */
export const ADDRESS_PRIORITIES = ['subject', 'neutral', 'addressee'].flatMap((role) =>
  MATCHING_FITS.map((fit) => ({ role, fit })),
);

/** Returns the `addressMatches` that share the strongest role and fit. */
export function findStrongestMatches(addressMatches) {
  const matchLists = ADDRESS_PRIORITIES.map(({ fit, role }) =>
    addressMatches.filter(
      (match) => match.fit === fit && match.role === role && isSpecific(match.mention),
    ),
  );
  return matchLists.find((matches) => matches.length > 0) ?? [];
}

/**
 * A municipality issues papers only for its own properties. When one of `addressMatches` is in the
 * issuing town, returns the unlabelled mentions that are in another, which are a party's.
 */
export function findOutOfTownMentions(layout, addressMatches) {
  const matches = addressMatches.filter(
    ({ fit, role }) => fit === 'full' && ['subject', 'neutral'].includes(role),
  );
  const localMatches = matches.filter(({ property }) => isIssuedInTown(layout, property));
  // A party's name or address near the top can pass for the letterhead.
  const isReliable = ({ property, role, mention }) =>
    isIssuedInTown(layout, property, mention.start) &&
    (role === 'subject' || !mention.followsParty);
  if (!localMatches.some(isReliable)) return [];
  const localMentions = listMentions(localMatches);
  return listMentions(matches).filter(
    (mention) => mention.role === 'neutral' && !overlapsAny(mention, localMentions),
  );
}

/** Of equally strong `matches` of several properties, returns the one to suggest, or undefined. */
export function breakTie(layout, matches) {
  const preferredLists = [
    matches.filter(({ mention }) => mention.hasExplicitLabel),
    matches.filter(({ mention }) => !mention.followsParty),
  ];
  return preferredLists.find((list) => countProperties(list) === 1)?.[0];
}

export function countProperties(matches) {
  return new Set(matches.map(({ property }) => property)).size;
}
