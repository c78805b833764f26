/** Decides whose law can answer a question. */
import { FEDERAL_JURISDICTION } from '@lindero/domain/legal';
import { extractTerms } from './terms.js';

/**
 * Returns `{ jurisdictions, stateStatutes, missingStates }`. `jurisdictions` is null when any can
 * answer, and `missingStates` are the states asked about that have no imported statute.
 */
export function getScope({ namedStates, selectedJurisdiction, statutes }) {
  if (namedStates.length === 0 && !selectedJurisdiction) {
    return { jurisdictions: null, stateStatutes: [], missingStates: [] };
  }
  const states = namedStates.length > 0 ? namedStates : [selectedJurisdiction].filter(isState);
  return {
    jurisdictions: [FEDERAL_JURISDICTION, ...states],
    stateStatutes: statutes.filter((statute) => states.includes(statute.jurisdiction)),
    missingStates: states.filter((state) =>
      statutes.every((statute) => statute.jurisdiction !== state),
    ),
  };
}

export function isInScope(statute, { jurisdictions, missingStates }) {
  if (statute.isStateMatter && missingStates.length > 0) return false;
  return jurisdictions?.includes(statute.jurisdiction) ?? true;
}

/** Whether `statute` is out of `scope` and the states in it have no statute of the same kind. */
export function lacksCounterpart(statute, scope) {
  return (
    !isInScope(statute, scope) &&
    !scope.stateStatutes.some((stateStatute) => stateStatute.kind === statute.kind)
  );
}

/** Returns the first two terms of `title`, which are the same for every state's civil code. */
export function getStatuteKind(title) {
  return extractTerms(title).slice(0, 2).join(' ');
}

/**
 * Returns the statutes that a name such as "código civil" means: the state's if the scope has one,
 * and otherwise the federal one, unless the question asks for a state's.
 */
export function resolveNamedStatutes({ namedStatutes, states }, scope) {
  const statutes = namedStatutes.filter((statute) => isInScope(statute, scope));
  const stateStatutes = statutes.filter(isStateStatute);
  const federalStatutes = statutes.filter((statute) => !isStateStatute(statute));
  const meansStateStatute =
    (states.length > 0 && namedStatutes.some(isStateStatute)) ||
    (scope.jurisdictions !== null && stateStatutes.length > 0);
  return meansStateStatute || federalStatutes.length === 0 ? stateStatutes : federalStatutes;
}

export function isStateStatute(statute) {
  return isState(statute.jurisdiction);
}

function isState(jurisdiction) {
  return jurisdiction !== FEDERAL_JURISDICTION;
}
