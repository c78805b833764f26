import { normalizeText } from '@lindero/domain/text';

/** Returns the `rows` whose text, at the same index of `normalizedTexts`, has every word of `searchText`. */
export function filterByWords(rows, normalizedTexts, searchText) {
  const words = normalizeText(searchText).split(' ');
  return rows.filter((_, index) => words.every((word) => normalizedTexts[index].includes(word)));
}
