import { normalizeText } from '@lindero/domain/text';

const SNIPPET_WORDS_BEFORE = 5;
const SNIPPET_WORD_COUNT = 22;
const MIN_STEM_LENGTH = 4;
const DROPPED_LETTER_COUNTS = [0, 3, 7];
const LETTER_CLASSES = { a: '[aá]', e: '[eé]', i: '[ií]', o: '[oó]', u: '[uúü]', n: '[nñ]' };
const STEMMED_SUFFIXES =
  `able aciones ado adores amente amiento ancia ando ante ativo encia ible ico
  idades ido iendo imiento ismo ista ivo mente oso uciones`.split(/\s+/);

/** Returns the letters and digits of `query` as words, so that none is a tsquery operator. */
export function splitSearchWords(query) {
  return normalizeText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Returns `word` with each suffix that its last letters start. A word's stem lacks its suffix, so
 * "arrendami" matches "arrendamiento", whose stem is "arrend", only once it is completed.
 */
export function listCompletions(word) {
  const completions = [];
  for (let index = MIN_STEM_LENGTH; index < word.length; index += 1) {
    const suffixes = STEMMED_SUFFIXES.filter((suffix) => suffix.startsWith(word.slice(index)));
    completions.push(...suffixes.map((suffix) => word.slice(0, index) + suffix));
  }
  return completions;
}

/** Returns the words of `passage` around the longest of `searchWords` that it contains. */
export function findSnippet(passage, searchWords) {
  const text = passage.trim();
  const matchOffset = listStems(searchWords)
    .map((stem) => text.search(buildWordStartPattern(stem)))
    .find((offset) => offset >= 0);
  const matchIndex = text.slice(0, matchOffset ?? 0).split(/\s+/).length - 1;

  const startIndex = Math.max(0, matchIndex - SNIPPET_WORDS_BEFORE);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  const words = text.split(/\s+/, endIndex + 1);
  const snippet = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '…' : ''}${snippet}${words.length > endIndex ? '…' : ''}`;
}

/** The longest word comes first, whole and then shortened, because another inflection can match. */
function listStems(searchWords) {
  return searchWords
    .toSorted((first, second) => second.length - first.length)
    .flatMap((word) =>
      DROPPED_LETTER_COUNTS.map((count) =>
        word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - count)),
      ),
    );
}

/** Matches a word that starts with `stem`, in any letter case and with or without accents. */
function buildWordStartPattern(stem) {
  const letters = stem.replace(/[aeioun]/g, (letter) => LETTER_CLASSES[letter]);
  return new RegExp(`(?<![a-zá-ü])${letters}`, 'i');
}
