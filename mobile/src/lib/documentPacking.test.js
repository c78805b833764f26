import '@lindero/dev/testing/seed-property-tests';
import { indexById } from '@lindero/domain/collections';
import fc from 'fast-check';
import { packDocuments, unpackDocuments } from './documentPacking.js';

const optionalText = fc.option(fc.string({ unit: 'grapheme', maxLength: 2 }));

const document = fc.record({
  id: fc.uuid(),
  propertyId: fc.constantFrom('niza', 'fresnos', null),
  fileName: fc.string(),
  sizeBytes: fc.nat(3),
  issuedOn: optionalText,
  expiresOn: optionalText,
  extracted: fc.dictionary(fc.constantFrom('amountMxn', 'referenceNumber'), optionalText),
  confidence: fc.constantFrom(0, 0.95, null),
  uploadedAt: fc.string(),
  label: optionalText,
  isHistory: fc.boolean(),
});

test('documents are the same after they are packed, stored as JSON and unpacked', () => {
  fc.assert(
    fc.property(fc.uniqueArray(document, { selector: ({ id }) => id }), (documents) => {
      const storedText = JSON.stringify(packDocuments(documents));

      expect(indexById(unpackDocuments(JSON.parse(storedText)))).toEqual(indexById(documents));
    }),
  );
});
