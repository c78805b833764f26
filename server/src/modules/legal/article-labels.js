/**
 * A normalized label has no thousands comma, ordinal mark or accent, and a space before each
 * suffix: `2448 D`, `73 Bis`, `21 Bis 12`, `5.130`.
 */
import { capitalizeText, normalizeText } from '@lindero/domain/text';

/** Bis, Ter, Quáter, Quinquies or Quintus, and so on up to Quatervicies, also misspelled. Needs the `i` flag. */
export const LATIN_SUFFIX =
  '(?:bis|ter|[qc]u[aá]r?ter|(?:quin?t|sext|s[eé]ptim|octav|noven|d[eé]cim)us|' +
  '(?:quinqu|sex|sept|oct|non|nov|[a-zá]*dec|[a-zá]*vic)i[eé]s)';

const LATIN_SUFFIX_PATTERN = new RegExp(`^${LATIN_SUFFIX}$`, 'i');
const SUFFIX = String.raw`[ .-]*${LATIN_SUFFIX}\b|(?: ?\.?-| )(?:\d{1,2}|[IVX]+|[A-ZÑ]|LL)(?![\p{L}\d])`;
const LABEL_LINE_PATTERN = new RegExp(
  String.raw`^Art(?:[ií]cul[o0])?[ .-]*` +
    String.raw`(?<number>\d+(?:,\d{3}|\.\d+|\. \d+(?=\.-))?)(?:\.?[o°º](?!\p{L}))?` +
    String.raw`(?<misprintMark> \(sic\))?(?<suffixes>(?:${SUFFIX}){0,4})(?: \(sic\))?` +
    String.raw`(?<terminator> ?[-–.:]|$| )[-–. ]*(?<text>.*)$`,
  'iu',
);

export function buildArticleLabel(number, suffixText) {
  const suffixes = suffixText.match(/\p{L}+|\d+/gu) ?? [];
  return [number.replace(/[, ]/g, ''), ...suffixes.map(normalizeSuffix)].join(' ');
}

/**
 * Returns `{ article, text }` if `line` starts the article after `previousArticle` (a label, or
 * undefined at the start), or null. A wrapped line can start with a cross-reference, which continues
 * in lower case or goes back in the numbering.
 */
export function parseLabelLine(line, previousArticle = '0') {
  const match = line.startsWith('A') && LABEL_LINE_PATTERN.exec(line);
  if (!match) return null;
  const { number, misprintMark, suffixes, terminator, text } = match.groups;
  if (terminator === ' ' && !/^\p{Lu}/u.test(text)) return null;
  const [previousNumber] = previousArticle.split(' ');
  const article = buildArticleLabel(misprintMark && suffixes ? previousNumber : number, suffixes);
  const order = article.split(' ')[0].localeCompare(previousNumber, 'en', { numeric: true });
  return order < 0 ? null : { article, text };
}

function normalizeSuffix(suffix) {
  return LATIN_SUFFIX_PATTERN.test(suffix)
    ? capitalizeText(normalizeText(suffix))
    : suffix.toUpperCase();
}
