import { getBlockLength, getLineAt } from '../layout/build-layout.js';
import { findLabel } from '../layout/labels.js';
import { getFoldedText, getSentenceBefore } from '../layout/sentences.js';
import { MONTH_SOURCE } from '../parsers/dates.js';
import { buildPhrase, compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { isOverlapping } from '../parsers/spans.js';
import { DATE_RULES } from './date-rules.js';
import { isAboutOtherSubject } from './other-subjects.js';

// Labelling is quadratic in the number of dates.
const MAX_DATE_COUNT = 300;
const MAX_STANDALONE_BLOCK_LENGTH = 70;
const ISSUE_LABEL_REACH = 45;
const MAX_RANGE_CONNECTOR_LENGTH = 60;

// "Cuautlancingo, Pue., " or "… en Mérida, Yucatán, el "
const TOWN_PATTERN =
  /^(?=.*,)(?:(?:\p{Lu}\p{L}*|del?|l[ao]s?|a)[ .,]+){1,10}$|\p{Lu}[\p{L}.]+, ?(?:siendo )?el (?:d.a )?$/u;
const END_ROLES = ['expiry', 'until', 'validity'];
const RANGE_START_PATTERN = /\d.* al? $/;
const LONG_WORD_PATTERN = /\p{L}{6}/u;
const HOUR = /\d\d(:\d\d)?|h[a-z]*|mediodia/;
const RANGE_CONNECTOR_PATTERN = buildPhrase`^ ((a las )?(${HOUR} ){1,2})?(y )?(al?|hasta|-|/)( (el|dia|las|del?|${HOUR})){0,8} $`;
const MONTH = new RegExp(MONTH_SOURCE);
const YEARLESS_START_PATTERN = buildPhrase`(?<![\d:/-])(\d\d?o?|primero)(( (de )?${MONTH}|/\d\d) (al?|hasta el|-)|\sal) $`;

/**
 * Adds to each of `spans` its `label` and `role`. The roles are `preferred` (one of the type's
 * `issueLabels`), `issue`, `registration`, `dateline`, `start`, `expiry`, `until`, `validity`,
 * `other` (a deadline, or a date of something else), `standalone` and `unlabelled`.
 * The last day of a range has the first as `rangeStart`.
 */
export function labelDates(layout, spans, definition) {
  const dates = spans.slice(0, MAX_DATE_COUNT);
  const rules = [
    {
      role: 'preferred',
      reach: ISSUE_LABEL_REACH,
      pattern: compilePhrases(...definition.issueLabels),
    },
    ...DATE_RULES,
  ];
  const labelledDates = dates.map((date) => {
    const label = findLabel(layout, date, { rules, peers: dates });
    const isForeign = isAboutOtherSubject(layout, date, { label, definition });
    const role = isForeign ? 'other' : getRole(layout, date, label);
    const rangeStart = role === 'other' ? undefined : findYearlessStart(layout, date);
    return { ...date, label, rangeStart, role: rangeStart ? 'until' : role };
  });
  labelledDates.forEach((date, index) => {
    const previous = labelledDates[index - 1];
    if (!previous || !isRange(layout, previous, date)) return;
    date.rangeStart = previous;
    date.role = previous.role === 'other' ? 'other' : 'until';
    if (previous.role !== 'other') previous.role = 'start';
  });
  return labelledDates;
}

/** Finds the "1 de enero al" of "del 1 de enero al 30 de junio de 2026". */
function findYearlessStart(layout, date) {
  const sentence = getSentenceBefore(layout, date);
  const [match] = findMatches(getFoldedText(layout, sentence), YEARLESS_START_PATTERN);
  return match && { start: sentence.start + match.start, end: date.start };
}

function getRole(layout, date, label) {
  const sentence = getSentenceBefore(layout, date);
  const prefix = layout.text.slice(sentence.start, date.start);
  if (label && isOverlapping(label, sentence)) return label.rule.role;
  if (TOWN_PATTERN.test(prefix)) return 'dateline';
  // The caption of a cell says nothing about a date in the middle of a sentence.
  const isMidSentence = LONG_WORD_PATTERN.test(prefix) && !RANGE_START_PATTERN.test(prefix);
  if (label && !(isMidSentence && END_ROLES.includes(label.rule.role))) return label.rule.role;
  const blockLength = getBlockLength(getLineAt(layout, date.start));
  return blockLength <= MAX_STANDALONE_BLOCK_LENGTH ? 'standalone' : 'unlabelled';
}

function isRange(layout, first, second) {
  if (second.date <= first.date) return false;
  const connector = layout.folded.slice(first.end, second.start).replaceAll('\n', ' ');
  if (connector.length < MAX_RANGE_CONNECTOR_LENGTH && hasMatch(connector, RANGE_CONNECTOR_PATTERN))
    return true;
  // "Vigencia | 01/01/2026 | 31/12/2026", or a dash that OCR dropped.
  const hasNoOwnLabel = ['validity', 'standalone', 'unlabelled'].includes(second.role);
  const isSameLine = getLineAt(layout, first.start) === getLineAt(layout, second.start);
  return connector.trim() === '' && (isSameLine || first.role === 'validity') && hasNoOwnLabel;
}
