import { normalizeText } from '@lindero/domain/text';
import { NO_DATA_TEXT } from '@lindero/server/modules/assistant/formatting/format-answer';

/**
 * Returns `correct`, `refused` or `wrong`. `answer` is `{ text, propertyKeys }`, and `expected` is
 * `{ propertyKeys, textIncludes, noData }`, where null `propertyKeys` accept any set.
 */
export function scoreAnswer(answer, expected) {
  const isRefusal = answer.text === NO_DATA_TEXT;
  if (expected.noData) return isRefusal ? 'correct' : 'wrong';
  if (isRefusal) return 'refused';
  const hasExpectedChips =
    expected.propertyKeys === null ||
    expected.propertyKeys.toSorted().join() === answer.propertyKeys.toSorted().join();
  const hasExpectedText = expected.textIncludes.every((fragment) =>
    includesFragment(answer.text, fragment),
  );
  return hasExpectedChips && hasExpectedText ? 'correct' : 'wrong';
}

/** Ignores case and accents. A number must match a whole number: "3" is not in "13" or "3,290.00". */
function includesFragment(text, fragment) {
  const escapedFragment = normalizeText(fragment).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const start = /^\d/.test(fragment) ? String.raw`(?<!\d[.,]?)` : '';
  const end = /\d$/.test(fragment) ? String.raw`(?![.,]?\d)` : '';
  return new RegExp(`${start}${escapedFragment}${end}`).test(normalizeText(text));
}
