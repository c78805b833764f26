import { matchHeadings } from '../layout/headings.js';
import { getSentenceTextBefore, hasStatement } from '../layout/sentences.js';
import { foldText } from '../layout/text-folding.js';
import { compilePhrases, findMatches, hasMatch, buildPhrase } from '../parsers/phrases.js';
import { STATUS_RULES, UNRELATED_RULES } from './blocking-rules.js';

const MIN_UNTITLED_PROMINENCE = 0.7;
const MIN_LARGE_STAMP_SIZE = 1.6;
const MAIN_HEADING_RATIO = 1.15;
// A heading outranks the title with this share of its prominence, by its position.
const ABOVE_TITLE_RATIO = 0.85;
const BELOW_TITLE_RATIO = 1.08;
const MAX_HEADING_LENGTH = 70;
const SUBJECT_REACH = 100;
const DATE_CELL_PATTERN = /^[\d/-]{8,10}$/;
const STAMP_AFFIX_PATTERN = compilePhrases(
  /^[^a-z]*((estatus|estado|situacion|resultado)( del? [a-z]+)? |(documento|recibo|poliza|licencia|cfdi|pago|tramite|obra|establecimiento|permiso)\s)?/,
  /[^a-z]+$/,
);
const EQUALS = compilePhrases(
  /es|constituye|sustituye( a)?|equivale a|hace las veces de|representa|debe considerarse( como)?/,
  /tiene (validez|valor|efectos) (de|como)/,
  /(garantiza|implica) (el|la) (otorgamiento|expedicion|obtencion) de/,
);
const DISCLAIMER_PATTERN = buildPhrase`\b(no|ni) ${EQUALS}l? ((un|una|la|el) )?((permiso|autorizacion|contrato) (o|ni)? ){0,3}$`;

/** Returns `{ reason, keepsType }` when the paper is not a valid document of `type`, or undefined. */
export function findBlockingRule(layout, headings, type) {
  const { definition } = type;
  const isOwnType = type.documentType?.key === null;
  const rule = [...STATUS_RULES, ...definition.lookalikes, ...(isOwnType ? [] : UNRELATED_RULES)]
    .filter(({ validities }) => validities?.includes(definition.validity) ?? true)
    .filter(({ exceptKeys }) => !exceptKeys?.includes(definition.key))
    .find(
      (candidate) =>
        hasHeading(headings, candidate, type) ||
        hasHeadingWord(headings, candidate, type) ||
        hasMainHeading(headings, candidate, type) ||
        hasStamp(layout, candidate) ||
        hasStatement(layout, compilePhrases(...(candidate.statements ?? []))) ||
        hasOtherSubject(layout, candidate),
    );
  if (rule) return { ...rule, reason: rule.reason.replace('{noun}', definition.noun) };
  if (hasDisclaimer(layout, definition))
    return { reason: `El documento aclara que no es ${definition.noun}` };
  return undefined;
}

function hasHeading(headings, { headings: phrases = [], subtitles = [] }, type) {
  const { title } = type;
  const rivals = getRivalHeadings(headings, type);
  const isNextToTitle = ({ line }) => title && [line, line.above, line.below].includes(title.line);
  return (
    matchHeadings(rivals, compilePhrases(...phrases, ...subtitles)).some((heading) =>
      outranksTitle(heading, title),
    ) || matchHeadings(rivals, compilePhrases(...subtitles)).some(isNextToTitle)
  );
}

function hasHeadingWord(headings, { headingWords = [] }, type) {
  return getRivalHeadings(headings, type).some(
    (heading) =>
      heading.line.text.length <= MAX_HEADING_LENGTH &&
      hasMatch(heading.line.folded, compilePhrases(...headingWords)) &&
      outranksTitle(heading, type.title),
  );
}

/** "Asunto: solicitud de licencia" also heads the letter that grants it. */
function getRivalHeadings(headings, { title, isGranted, definition }) {
  return headings.filter(
    ({ line }) =>
      !(isGranted && line.folded.startsWith('asunto')) &&
      !(definition.key === null && line === title?.line),
  );
}

function hasMainHeading(headings, { mainHeadings = [] }, { title, documentType }) {
  const [heading] = matchHeadings(headings, compilePhrases(...mainHeadings));
  const minProminence = MAIN_HEADING_RATIO * Math.max(title?.prominence ?? 0, 1);
  return documentType !== undefined && heading?.prominence > minProminence;
}

function outranksTitle({ line, prominence }, title) {
  if (!title) return prominence >= MIN_UNTITLED_PROMINENCE;
  if (line.y <= title.line.y) return prominence >= ABOVE_TITLE_RATIO * title.prominence;
  return prominence > BELOW_TITLE_RATIO * title.prominence;
}

function hasStamp(layout, { stamps = [], largeStamps = [] }) {
  const stampPattern = compilePhrases(...stamps);
  const largeStampPattern = compilePhrases(...stamps, ...largeStamps);
  return layout.lines.some((line) => {
    if (/^\p{Ll}/u.test(line.text) || isHistoryRow(line)) return false;
    const text = line.folded.replace(STAMP_AFFIX_PATTERN, '');
    const pattern = line.size >= MIN_LARGE_STAMP_SIZE ? largeStampPattern : stampPattern;
    return findMatches(text, pattern)[0]?.text === text;
  });
}

/** A status beside a date, with another dated row under it, is no longer the document's. */
function isHistoryRow({ left, below }) {
  return [left, below?.left].every((cell) => cell && DATE_CELL_PATTERN.test(cell.text));
}

function hasOtherSubject(layout, { subjects = [], unless }) {
  const [subject] = findMatches(layout.folded, compilePhrases(...subjects));
  if (!subject) return false;
  return !hasMatch(layout.folded.slice(0, subject.end + SUBJECT_REACH), compilePhrases(unless));
}

/** Finds "este acuse no constituye la licencia". */
function hasDisclaimer(layout, { titles, noun, validity }) {
  const nounWithoutArticle = foldText(noun).replace(/^\w+ /, '');
  const ownNoun = new RegExp(`${nounWithoutArticle}(?! (de|para|que|fiscal)\\b)`);
  const names = validity === 'printed' ? [...titles, ownNoun] : titles;
  return findMatches(layout.folded, compilePhrases(...names)).some((span) =>
    hasMatch(getSentenceTextBefore(layout, span), DISCLAIMER_PATTERN),
  );
}
