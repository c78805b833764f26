const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
// Also control characters, the borders of cells and anything that takes a surrogate pair.
const BLANK_PATTERN = /[\s\p{C}|[\]\u{10000}-\u{10ffff}]+/gu;
const LEADER_PATTERN = /\.(?: ?\.)+|[-=_](?: ?[-=_])+|_/g;
const SPACED_LETTERS_PATTERN = /(?<!\S)\p{L}(?: \p{L}){3,}(?![\p{L}\d])/gu;
const LEADING_PUNCTUATION_PATTERN = /^[ .:·•]+/;
// "p6liza", "pagad0", "0ficio"
const DIGIT_FOR_O_PATTERN =
  /(?<=[a-z])[06](?=[a-z])|(?<=[a-z]{2}|[a-z]0[a-z])0(?![\d/.,-]?\d)|\b0(?=[a-z]{3})/g;

/**
 * Removes leaders, rules and letter spacing ("P A G A D O"), and unifies punctuation.
 * The result has no surrogate pairs, so any slice of it is well formed.
 */
export function cleanText(text) {
  return text
    .replace(/[ºª]/g, '°')
    .normalize('NFKC')
    .replace(DASH_PATTERN, '-')
    .replace(/[“”«»]/g, '"')
    .replace(/[‘’`]/g, "'")
    .replace(BLANK_PATTERN, ' ')
    .replace(LEADER_PATTERN, ' ')
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replaceAll(' ', ''))
    .replace(/ +/g, ' ')
    .replace(LEADING_PUNCTUATION_PATTERN, '')
    .trim();
}

/**
 * Returns `text` in lower case, without diacritics, and with letters in place of the digits that
 * OCR leaves inside words. The length is unchanged, so an offset is valid in both.
 */
export function foldText(text) {
  return text
    .replace(/[À-ž]/g, (letter) => letter.normalize('NFD')[0])
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(DIGIT_FOR_O_PATTERN, 'o');
}
