import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_DOCUMENT_TYPES } from './document-types.js';
import { buildChecklistItems, REVIEW_CHECKLISTS } from './review-checklists.js';
import {
  findMatchingDocument,
  getLinkFlag,
  getReviewProgress,
  isReviewOverdue,
} from './reviews.js';

const TODAY = '2027-01-08';

describe('getReviewProgress', () => {
  test.each([
    [1, 4, 25],
    [2, 3, 66],
    [0, 0, 0],
  ])('with %i of %i items done is %i', (doneCount, totalCount, expected) => {
    expect(getReviewProgress({ doneCount, totalCount })).toBe(expected);
  });

  test('is below 100 while any item is pending', () => {
    fc.assert(
      fc.property(fc.nat(1000), (doneCount) => {
        expect(getReviewProgress({ doneCount, totalCount: doneCount + 1 })).toBeLessThan(100);
      }),
    );
  });
});

test.each([
  [{ dueOn: '2027-01-07', progress: 99 }, true],
  [{ dueOn: '2027-01-07', progress: 100 }, false],
  [{ dueOn: TODAY, progress: 0 }, false],
  [{ dueOn: null, progress: 0 }, false],
])('isReviewOverdue of %j is %s', (review, expected) => {
  expect(isReviewOverdue(review, TODAY)).toBe(expected);
});

describe('getLinkFlag', () => {
  const review = { propertyId: 'niza' };
  const filedDocument = { propertyId: 'niza', state: 'filed', deletedAt: null };

  test('is null on the last valid day', () => {
    const document = { ...filedDocument, expiresOn: TODAY };

    expect(getLinkFlag({ review, document, expires: true, today: TODAY })).toBeNull();
  });

  test('ignores the date of a type that does not expire', () => {
    const document = { ...filedDocument, expiresOn: '2020-01-01' };

    expect(getLinkFlag({ review, document, expires: false, today: TODAY })).toBeNull();
  });
});

describe('findMatchingDocument', () => {
  const shortLease = { typeId: 'lease', label: 'Local 1', expiresOn: '2027-02-01' };
  const longLease = { typeId: 'lease', label: 'Local 2', expiresOn: '2029-02-01' };

  test('prefers the unlabelled document', () => {
    const unlabelledLease = { ...shortLease, label: null };

    expect(findMatchingDocument([longLease, unlabelledLease], 'lease')).toBe(unlabelledLease);
  });

  test('takes the labelled document that stays valid longest', () => {
    expect(findMatchingDocument([shortLease, longLease], 'lease')).toBe(longLease);
  });
});

describe('checklists', () => {
  test('name only types of the default catalog', () => {
    const typeKeys = Object.values(REVIEW_CHECKLISTS).flatMap(({ items }) =>
      items.flatMap(({ typeKey }) => typeKey ?? []),
    );

    expect(DEFAULT_DOCUMENT_TYPES.map(({ key }) => key)).toEqual(expect.arrayContaining(typeKeys));
  });

  test('do not give a custom type to the items without one', () => {
    const items = buildChecklistItems('compra', [{ id: 'custom', key: null }]);

    expect(items.map(({ typeId }) => typeId)).not.toContain('custom');
  });
});
