import { normalizeText } from '@lindero/domain/text';

const SNIPPET_WORDS_BEFORE = 5;
const SNIPPET_WORD_COUNT = 22;
const MIN_STEM_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 3;
const LETTER_CLASSES = { a: '[aá]', e: '[eé]', i: '[ií]', o: '[oó]', u: '[uúü]', n: '[nñ]' };

/** Returns the letters and digits of `query` as words, so that none is a tsquery operator. */
export function splitSearchWords(query) {
  return normalizeText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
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

function listStems(searchWords) {
  return searchWords
    .toSorted((first, second) => second.length - first.length)
    .flatMap((word) => [
      word,
      word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH)),
    ]);
}

/** Matches a word that starts with `stem`, in any letter case and with or without accents. */
function buildWordStartPattern(stem) {
  const letters = stem.replace(/[aeioun]/g, (letter) => LETTER_CLASSES[letter]);
  return new RegExp(`(?<![a-zá-ü])${letters}`, 'i');
}
