const NUMBER_WITH_LETTER_O = /(?<![\p{L}\d])[\dOo]+(?:[.,:/][\dOo]{2,})*(?![\p{L}\d])/gu;
// "1o" is an ordinal, and "O123" can be a key that starts with a letter.
const AMBIGUOUS_NUMBER = /^(?:\d{1,2}[Oo]|1o\/.*|[Oo]\d+|\d+o\d+)$/;
const WORD_WITH_ZERO = /(?<![\p{L}\d/-])\p{L}{3,}(?:0\p{L}*)(?![\p{L}\d/-]|[.,]\d)/gu;
// Only as in "razón" and "póliza": the model also drops spaces, and "el6de marzo" has a real 6.
const SIX_FOR_ACCENTED_O = /(?<=\p{L})6(?=n\b|[bcdfglmnprstx]i(?!s\b)\p{L})/giu;
// In capitals, an L has a vowel on at least one side.
const LOWER_CASE_L_FOR_I = /(?<=[B-DF-HJ-NP-TV-Z])l(?=[B-DF-HJ-NP-TV-Z])/g;

/** Corrects the model's confusions (O and 0, ó and 6, I and l) where the context is decisive. */
export function correctText(text) {
  return text
    .replace(NUMBER_WITH_LETTER_O, correctNumber)
    .replace(WORD_WITH_ZERO, (word) => word.replace('0', isUpperCase(word) ? 'O' : 'o'))
    .replace(LOWER_CASE_L_FOR_I, 'I')
    .replace(SIX_FOR_ACCENTED_O, (_, index, line) => (isUpperCase(line[index + 1]) ? 'Ó' : 'ó'));
}

function correctNumber(token) {
  return /\d/.test(token) && !AMBIGUOUS_NUMBER.test(token) ? token.replace(/o/gi, '0') : token;
}

function isUpperCase(text) {
  return text === text.toUpperCase();
}
