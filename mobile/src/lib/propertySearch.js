import { compareUrgency } from '@lindero/domain/slots';
import { normalizeText } from '@lindero/domain/text';
import Fuse from 'fuse.js';
import { filterByWords } from './filterByWords.js';

const FUSE_OPTIONS = { threshold: 0.3, ignoreLocation: true };
const MAX_SIMILAR_PROPERTIES = 20;

/** Most urgent first, then by name. */
export function sortPropertiesByUrgency(properties) {
  return sortPropertiesByName(properties).sort((first, second) =>
    compareUrgency(first.statusCounts, second.statusCounts),
  );
}

/** Avoids `localeCompare`, for which Hermes calls the operating system each time. */
export function sortPropertiesByName(properties) {
  return properties
    .map((property) => ({ property, sortKey: normalizeText(property.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ property }) => property);
}

/** Searches ignore case and accents. */
export function createPropertySearch(properties) {
  const texts = properties.map(({ name, street, municipality, state, postalCode, cadastralKey }) =>
    normalizeText([name, street, municipality, state, postalCode, cadastralKey].join(' ')),
  );
  return {
    /** Returns the properties that contain every word. Fast enough for each keystroke. */
    findMatches: (searchText) => filterByWords(properties, texts, searchText),
    /** Tolerates typos. About a hundred times slower, so call it only once typing has paused. */
    findSimilar(searchText) {
      const results = new Fuse(texts, FUSE_OPTIONS).search(normalizeText(searchText), {
        limit: MAX_SIMILAR_PROPERTIES,
      });
      return results.map(({ refIndex }) => properties[refIndex]);
    },
  };
}
