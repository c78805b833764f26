import { groupRows } from '@lindero/domain/collections';
import { FEDERAL_JURISDICTION } from '@lindero/domain/legal';

export function formatJurisdiction(jurisdiction) {
  return jurisdiction === FEDERAL_JURISDICTION ? 'Federal' : jurisdiction;
}

/** Returns an OptionSheet option for each `jurisdiction` that a question about `statutes` can have. */
export function listJurisdictionOptions(statutes) {
  const states = new Set(statutes.map((statute) => statute.jurisdiction));
  states.delete(FEDERAL_JURISDICTION);
  return [
    { value: null, label: 'Todas las leyes' },
    { value: FEDERAL_JURISDICTION, label: 'Solo leyes federales' },
    ...Array.from(states, (state) => ({ value: state, label: `Federal y ${state}` })),
  ];
}

/** Returns the state that has the most `properties` among those with `statutes`, or null. */
export function findDefaultJurisdiction(statutes, properties) {
  const [largestGroup] = [...groupRows(properties, (property) => property.state)]
    .filter(([state]) => statutes.some((statute) => statute.jurisdiction === state))
    .map(([state, stateProperties]) => ({ state, propertyCount: stateProperties.length }))
    .sort(
      (first, second) =>
        second.propertyCount - first.propertyCount || first.state.localeCompare(second.state),
    );
  return largestGroup?.state ?? null;
}
