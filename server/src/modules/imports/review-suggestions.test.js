import { indexById } from '@lindero/domain/collections';
import { expect, test } from 'vitest';
import { buildSuggestion } from './review-suggestions.js';

const CATALOG = {
  propertiesById: indexById([{ id: 'niza' }, { id: 'fresnos' }]),
  documentTypesById: indexById([{ id: 'predial', expires: true }]),
};
const DOCUMENT = {
  version: null,
  confidence: 0.9,
  propertyId: 'niza',
  typeId: 'predial',
  requestedPropertyId: null,
  requestedTypeId: null,
  expiresOn: '2027-12-31',
};

test.each([
  [true, 'a clear reading', {}],
  [
    true,
    'an unclear reading that its path supports',
    { confidence: 0.5, requestedPropertyId: 'niza', requestedTypeId: 'predial' },
  ],
  [false, 'an unclear reading', { confidence: 0.5 }],
  [false, 'a reading that its path contradicts', { requestedPropertyId: 'fresnos' }],
  [false, 'a property that is no longer active', { propertyId: 'archived' }],
  [false, 'a missing expiry', { expiresOn: null }],
])('isComplete is %s for %s', (isComplete, description, fields) => {
  expect(buildSuggestion({ ...DOCUMENT, ...fields }, CATALOG)).toMatchObject({ isComplete });
});

test.each([
  [true, 'No identificamos el inmueble'],
  [false, 'Parece un cobro sin pagar, no el comprobante de pago'],
])('isRecommended is %s for the reason "%s"', (isRecommended, reviewReason) => {
  const document = { ...DOCUMENT, requestedPropertyId: 'niza', reviewReason };

  expect(buildSuggestion(document, CATALOG)).toMatchObject({ isRecommended });
});
