/**
 * Removes leaders, rules and letter spacing ("P A G A D O"), and unifies punctuation.
 * The result has no surrogate pairs, so any slice of it is well formed.
 */
export function cleanText(text) {
  return text
    .replace(/[ºª]/g, '°')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[“”«»]/g, '"')
    .replace(/[‘’`]/g, "'")
    .replace(/[\s\p{C}|[\]\u{10000}-\u{10ffff}]+/gu, ' ')
    .replace(/\.(?: ?\.)+|[-=_](?: ?[-=_])+|_/g, ' ')
    .replace(/(?<!\S)\p{L}(?: \p{L}){3,}(?![\p{L}\d])/gu, (letters) => letters.replaceAll(' ', ''))
    .replace(/ +/g, ' ')
    .replace(/^[ .:·•]+/, '')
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
    .replace(
      /(?<=[a-z])[06](?=[a-z])|(?<=[a-z]{2}|[a-z]0[a-z])0(?![\d/.,-]?\d)|\b0(?=[a-z]{3})/g,
      'o',
    );
}
