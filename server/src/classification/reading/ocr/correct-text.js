const NUMBER_WITH_LETTER_O = /(?<![\p{L}\d])[\dOo]+(?:[.,:/][\dOo]{2,})*(?![\p{L}\d])/gu;
// "1o" is an ordinal, and "O123" can be a key that starts with a letter.
const AMBIGUOUS_NUMBER = /^(?:\d{1,2}[Oo]|[Oo]\d+|\d+o\d+)$/;
const WORD_WITH_ZERO = /(?<![\p{L}\d/-])\p{L}{3,}(?:0\p{L}*)(?![\p{L}\d/-]|[.,]\d)/gu;
const SIX_FOR_ACCENTED_O =
  /(?<=(?<![\p{L}\d])\p{L}+)6(?=\p{Ll}{2,}(?![\p{L}\d]))|(?<=\p{L}[Ii])6(?=[Nn]\b)/gu;

/** Corrects the model's confusions of O with 0 and of ó with 6, where the context is decisive. */
export function correctText(text) {
  return text
    .replace(NUMBER_WITH_LETTER_O, correctNumber)
    .replace(WORD_WITH_ZERO, (word) => word.replace('0', isUpperCase(word) ? 'O' : 'o'))
    .replace(SIX_FOR_ACCENTED_O, (_, index, line) => (isUpperCase(line[index + 1]) ? 'Ó' : 'ó'));
}

function correctNumber(token) {
  return /\d/.test(token) && !AMBIGUOUS_NUMBER.test(token) ? token.replace(/o/gi, '0') : token;
}

function isUpperCase(text) {
  return text === text.toUpperCase();
}
