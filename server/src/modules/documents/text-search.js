import { normalizeText } from '@lindero/domain/text';

const SNIPPET_WORDS_BEFORE = 5;
const SNIPPET_WORD_COUNT = 22;
const MIN_STEM_LENGTH = 4;
// Both cases, because PostgreSQL folds the case of an accented letter only in some locales.
const ACCENTED_FORMS = { a: 'áÁ', e: 'éÉ', i: 'íÍ', o: 'óÓ', u: 'úÚüÜ', n: 'ñÑ' };

/** Returns the letters and digits of `query` as words, so that none is a tsquery operator. */
export function splitSearchWords(query) {
  return normalizeText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns regular expressions for the stems of `searchWords`, in the order of `findSnippet`. */
export function listSnippetPatterns(searchWords) {
  return listStems(searchWords).map((stem) =>
    stem.replace(/[aeioun]/g, (letter) => `[${letter}${ACCENTED_FORMS[letter]}]`),
  );
}

/** Returns the passage of `content` around the longest of `searchWords` that it contains. */
export function findSnippet(content, searchWords) {
  const normalizedContent = normalizeText(content);
  const matchOffset = listStems(searchWords)
    .map((stem) => normalizedContent.indexOf(stem))
    .find((offset) => offset >= 0);
  const matchIndex = normalizedContent.slice(0, matchOffset ?? 0).split(' ').length - 1;

  const startIndex = Math.max(0, matchIndex - SNIPPET_WORDS_BEFORE);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  const words = content.trim().split(/\s+/, endIndex + 1);
  const passage = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '…' : ''}${passage}${words.length > endIndex ? '…' : ''}`;
}

function listStems(searchWords) {
  return searchWords
    .toSorted((first, second) => second.length - first.length)
    .flatMap((word) => [word, word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - 3))]);
}
