import { isReviewOverdue } from '@lindero/domain/reviews';
import { listMentionedTypeIds } from '../parsing/portfolio-vocabulary.js';
import { createSpelling, findClosestWord } from '../parsing/spelling.js';
import { splitNameWords } from '../parsing/words.js';
import { getDueSoonRange, matchesDate, matchesNumber, selectByProperty } from './filters.js';

/** A review's row also has `items`: those that the question names or asks for. */
export function selectReviewRows([condition], properties, { portfolio, reviews }) {
  const { isFinished, isOverdue, isDueSoon, dateRange, progressRange } = condition;
  const dueRange = isDueSoon ? getDueSoonRange(portfolio) : dateRange;
  return selectByProperty(reviews, properties)
    .filter(
      (review) =>
        (isFinished === undefined || (review.progress === 100) === isFinished) &&
        (!isOverdue || isReviewOverdue(review, portfolio.today)) &&
        matchesDate(review.dueOn, dueRange) &&
        matchesNumber(review.progress, progressRange),
    )
    .flatMap((review) => {
      const items = selectReviewItems(review, condition, portfolio);
      const { propertyId, dueOn } = review;
      return items
        ? { kind: 'review', propertyId, record: review, amount: null, date: dueOn, items }
        : [];
    });
}

/** Returns null if a keyword or a type is neither in the review's name nor in one of its items. */
function selectReviewItems(review, { keywords, typeIds, areItemsDone, asksForItems }, portfolio) {
  const itemTerms = [...keywords, ...typeIds.included].filter(
    (term) => !mentionsTerm(review.name, term, portfolio),
  );
  if (itemTerms.length > 0) {
    const namedItems = review.items.filter((item) =>
      itemTerms.every((term) => mentionsTerm(item.label, term, portfolio)),
    );
    return namedItems.length > 0 ? namedItems : null;
  }
  if (asksForItems && areItemsDone === undefined) return review.items;
  return review.items.filter((item) => item.done === (areItemsDone ?? false));
}

/** `term` is a keyword or the id of a document type. */
function mentionsTerm(text, term, portfolio) {
  const words = splitNameWords(text);
  if (portfolio.documentTypesById.has(term)) {
    return listMentionedTypeIds(words, portfolio).includes(term);
  }
  const spellings = words.map((word) => createSpelling(word));
  return findClosestWord(term, spellings) !== undefined;
}
