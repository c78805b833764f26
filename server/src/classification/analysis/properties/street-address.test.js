import { documentTextArbitrary } from '@lindero/dev/paperwork/text-arbitrary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseStreetAddress } from './street-address.js';

test('reads each part of an address', () => {
  expect(parseStreetAddress('Priv. Juárez 120-A Pte., Local 4, Col. Del Valle')).toMatchObject({
    streetType: 'privada',
    nameWords: ['juarez'],
    number: '120',
    suffix: 'a',
    direction: 'poniente',
    parts: [{ kind: 'unit', value: '4' }],
    neighborhood: 'valle',
  });
});

test('returns a numeric house number or none for any text', () => {
  fc.assert(
    fc.property(fc.oneof(documentTextArbitrary, fc.string({ unit: 'binary' })), (street) => {
      expect(parseStreetAddress(street).number ?? '0').toMatch(/^\d/);
    }),
  );
});
