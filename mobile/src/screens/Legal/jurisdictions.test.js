import { findDefaultJurisdiction } from './jurisdictions.js';

const STATUTES = ['federal', 'Jalisco', 'Nuevo León'].map((jurisdiction) => ({ jurisdiction }));

const buildProperties = (states) => states.map((state) => ({ state }));

test('the default is the covered state with the most properties', () => {
  const properties = buildProperties(['Jalisco', 'Nuevo León', 'Nuevo León']);

  expect(findDefaultJurisdiction(STATUTES, properties)).toBe('Nuevo León');
});

test('there is no default when no property is in a covered state', () => {
  expect(findDefaultJurisdiction(STATUTES, buildProperties(['Yucatán']))).toBeNull();
});
