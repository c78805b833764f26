import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from './calendar-dates.js';
import {
  countSlotStatuses,
  createSlotBuilder,
  createStatusCounter,
  getCompliancePercent,
  getSlotStatus,
  SLOT_STATUSES,
} from './slots.js';

describe('getSlotStatus', () => {
  const leadDays = [30, 7];

  test.each([
    ['2027-02-28', 'vigente'],
    ['2027-03-01', 'por_vencer'],
    ['2027-03-31', 'por_vencer'],
    ['2027-04-01', 'vencido'],
  ])('on %s, a document valid through 31 March is %s', (today, expected) => {
    expect(getSlotStatus({ document: { expiresOn: '2027-03-31' }, leadDays, today })).toBe(
      expected,
    );
  });

  test('returns faltante without a document', () => {
    expect(getSlotStatus({ document: null, leadDays, today: '2027-01-08' })).toBe('faltante');
  });

  test('returns vigente for a document with no expiry', () => {
    expect(getSlotStatus({ document: { expiresOn: null }, leadDays, today: '2027-01-08' })).toBe(
      'vigente',
    );
  });

  test('ignores the date of a type that does not expire', () => {
    expect(
      getSlotStatus({
        document: { expiresOn: '2020-01-01' },
        expires: false,
        leadDays,
        today: '2027-01-08',
      }),
    ).toBe('vigente');
  });

  test('never improves as days pass', () => {
    const anyLeadDays = fc.array(fc.integer({ min: 1, max: 365 }), { minLength: 1 });
    fc.assert(
      fc.property(anyLeadDays, fc.nat(800), fc.nat(400), (days, dayOffset, elapsedDays) => {
        const getSeverity = (offset) =>
          SLOT_STATUSES.indexOf(
            getSlotStatus({
              document: { expiresOn: '2028-02-29' },
              leadDays: days,
              today: addDays('2027-01-08', offset),
            }),
          );

        expect(getSeverity(dayOffset + elapsedDays)).toBeGreaterThanOrEqual(getSeverity(dayOffset));
      }),
    );
  });
});

describe('the slots of a property', () => {
  const documentTypes = [
    { id: 'predial', requiredFor: ['terreno'], expires: true, leadDays: null },
  ];
  const buildSlots = createSlotBuilder({
    documentTypes,
    defaultLeadDays: [60],
    today: '2027-01-08',
  });
  const property = { id: 'property', type: 'terreno', slotOverrides: [] };
  const document = { typeId: 'predial', label: null, expiresOn: '2027-03-01' };

  test("use the organization's lead days when the type has none", () => {
    expect(buildSlots(property, [document])).toMatchObject([
      { kind: 'required', status: 'por_vencer' },
    ]);
  });

  test('are not filled by a labelled document', () => {
    expect(buildSlots(property, [{ ...document, label: 'Lote 2' }])).toMatchObject([
      { kind: 'other' },
      { kind: 'required', status: 'faltante' },
    ]);
  });

  test('list a document of a type that is not required as other', () => {
    expect(buildSlots({ ...property, type: 'oficinas' }, [document])).toMatchObject([
      { kind: 'other', status: 'por_vencer' },
    ]);
  });

  test('carry the reason for "No aplica"', () => {
    const slotOverrides = [{ typeId: 'predial', isRequired: false, reason: 'Exento' }];

    expect(buildSlots({ ...property, slotOverrides }, [])).toMatchObject([
      { kind: 'not_applicable', reason: 'Exento' },
    ]);
  });
});

test("a property's statuses count the same with and without building its slots", () => {
  const typeId = fc.constantFrom('predial', 'escritura');
  const catalog = {
    documentTypes: [
      { id: 'predial', requiredFor: ['terreno'], expires: true, leadDays: null },
      { id: 'escritura', requiredFor: ['terreno', 'oficinas'], expires: false, leadDays: null },
    ],
    defaultLeadDays: [60],
    today: '2027-01-08',
  };
  const propertyArbitrary = fc.record({
    type: fc.constantFrom('terreno', 'oficinas', 'comercial'),
    slotOverrides: fc.array(fc.record({ typeId, isRequired: fc.boolean() }), { maxLength: 2 }),
  });
  const documentsArbitrary = fc.uniqueArray(
    fc.record({
      typeId,
      label: fc.constantFrom(null, 'Lote 2'),
      expiresOn: fc.constantFrom(null, '2027-01-07', '2027-02-01', '2028-01-01'),
    }),
    { selector: (document) => `${document.typeId} ${document.label}`, maxLength: 4 },
  );

  fc.assert(
    fc.property(propertyArbitrary, documentsArbitrary, (property, documents) => {
      expect(createStatusCounter(catalog)(property, documents)).toEqual(
        countSlotStatuses(createSlotBuilder(catalog)(property, documents)),
      );
    }),
  );
});

describe('getCompliancePercent', () => {
  test('counts por_vencer as en regla, and rounds down', () => {
    expect(getCompliancePercent({ vigente: 1, por_vencer: 1, vencido: 1, faltante: 0 })).toBe(66);
  });

  test('is 100 with no required slot', () => {
    expect(getCompliancePercent({ vigente: 0, por_vencer: 0, vencido: 0, faltante: 0 })).toBe(100);
  });
});
