import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isOlderDocument, needsManualSelection } from './documents.js';

describe('isOlderDocument', () => {
  test('goes by expiry, so a late payment of an earlier year is older', () => {
    expect(
      isOlderDocument(
        { issuedOn: '2027-02-01', expiresOn: '2026-12-31' },
        { issuedOn: '2027-01-05', expiresOn: '2027-12-31' },
      ),
    ).toBe(true);
  });

  test('goes by issue date when a document has no expiry', () => {
    expect(
      isOlderDocument(
        { issuedOn: '2010-05-01', expiresOn: null },
        { issuedOn: '2019-03-15', expiresOn: null },
      ),
    ).toBe(true);
  });

  test('never holds in both directions', () => {
    const dates = fc.constantFrom(null, '2026-12-31', '2027-06-30', '2027-12-31');
    const documents = fc.record({ issuedOn: dates, expiresOn: dates });
    fc.assert(
      fc.property(documents, documents, (first, second) => {
        expect(isOlderDocument(first, second) && isOlderDocument(second, first)).toBe(false);
      }),
    );
  });
});

test.each([
  [{ version: null, confidence: 0.74, propertyId: 'property' }, true],
  [{ version: null, confidence: 0.9, propertyId: null }, true],
  [{ version: null, confidence: 0.75, propertyId: 'property' }, false],
  [{ version: 1, confidence: 0.2, propertyId: 'property' }, false],
])('needsManualSelection(%j) is %s', (document, expected) => {
  expect(needsManualSelection(document)).toBe(expected);
});
