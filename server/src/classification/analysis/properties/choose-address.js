import { isOverlapping } from '../parsers/spans.js';
import { followsParty, hasExplicitLabel } from './address-roles.js';
import { isSpecific } from './competing-addresses.js';
import { isIssuedInTown } from './locality.js';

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
  const isReliable = ({ role, mention }) => role === 'subject' || !followsParty(layout, mention);
  if (!localMatches.some((match) => isReliable(match) && isNamedBefore(layout, match))) return [];
  return matches
    .filter((match) => match.role === 'neutral' && !localMatches.includes(match))
    .map(({ mention }) => mention)
    .filter((mention) => !localMatches.some((match) => isOverlapping(match.mention, mention)));
}

/** Whether the issuing town is named above the address, as opposed to only inside it. */
function isNamedBefore({ folded, lines }, { property, mention }) {
  const header = {
    folded: folded.slice(0, mention.start),
    lines: lines.filter(({ end }) => end < mention.start),
  };
  return isIssuedInTown(header, property);
}

/** Of equally strong `matches` of several properties, returns the one to suggest, or undefined. */
export function breakTie(layout, matches) {
  const preferredLists = [
    matches.filter(({ mention }) => hasExplicitLabel(layout, mention)),
    matches.filter(({ mention }) => !followsParty(layout, mention)),
  ];
  return preferredLists.find((list) => countProperties(list) === 1)?.[0];
}

export function countProperties(matches) {
  return new Set(matches.map(({ property }) => property)).size;
}
