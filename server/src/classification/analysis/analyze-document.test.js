import { documentTextArbitrary } from '@lindero/dev/paperwork/text-arbitrary';
import { analyzeText, DOCUMENT_TYPES, PROPERTY } from '@lindero/dev/testing/text-analysis';
import { isCalendarDate } from '@lindero/domain/calendar-dates';
import { CONFIDENCE_THRESHOLD } from '@lindero/domain/documents';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyzeDocument } from './analyze-document.js';

const RECEIPT = `TESORERÍA MUNICIPAL DE MATEHUALA
  # RECIBO DEL IMPUESTO PREDIAL
  Folio: A-0938214
  Clave catastral | Fecha límite de pago | Fecha de pago
  24-020-113-008 | 31/03/2027 | 06/01/2027
  Contribuyente | Grupo Altiplano, S.A. de C.V.
  Ejercicio 2027
  Valor catastral | $9,400,000.00
  Subtotal | $53,684.44
  Descuento | -$5,368.44
  Total | $48,316.00`;

const DEED = `# ESCRITURA NÚMERO DOCE MIL CUARENTA
  En Matehuala, San Luis Potosí, siendo las diez horas del día tres de mayo de dos mil diecinueve, ante mí, Licenciado Raúl Nava Ortiz, Notario Público 4, comparecen Elena Cruz Soto, como parte vendedora, y Grupo Altiplano, S.A. de C.V., como parte compradora, a celebrar una compraventa.
  Por escritura 7,310 de fecha nueve de agosto de dos mil cinco, la vendedora adquirió en el precio de $800,000.00 el inmueble con clave catastral 24-020-113-008.
  El precio de esta operación es de DOS MILLONES CIEN MIL PESOS.
  Se expide este primer testimonio el 20 de mayo de 2019.`;

test('reads the slot, dates and fields of a receipt', () => {
  expect(analyzeText(RECEIPT)).toMatchObject({
    typeId: 'predial',
    propertyId: PROPERTY.id,
    issuedOn: '2027-01-06',
    expiresOn: '2027-12-31',
    reviewReason: null,
    extracted: {
      amountMxn: '48316.00',
      referenceNumber: 'A-0938214',
      cadastralKey: '24-020-113-008',
      cadastralValue: '9400000.00',
      owner: 'Grupo Altiplano, S.A. de C.V.',
    },
  });
});

test('says where each value came from', () => {
  expect(analyzeText(RECEIPT).sources).toMatchObject({
    propertyId: 'Coincide la clave catastral 24-020-113-008',
    issuedOn: '“Fecha de pago: 06/01/2027”',
    expiresOn: '“Ejercicio 2027”',
  });
});

test('offers the other printed dates', () => {
  expect(analyzeText(RECEIPT).candidates.dates.map(({ date }) => date)).toContain('2027-03-31');
});

test('reads a deed, and not the earlier one that it cites', () => {
  expect(analyzeText(DEED)).toMatchObject({
    issuedOn: '2019-05-03',
    expiresOn: null,
    extracted: {
      amountMxn: '2100000.00',
      referenceNumber: '12040',
      seller: 'Elena Cruz Soto',
      buyer: 'Grupo Altiplano, S.A. de C.V.',
    },
  });
});

test('is confident when both the type and the property are known', () => {
  expect(analyzeText(RECEIPT).confidence).toBeGreaterThan(CONFIDENCE_THRESHOLD);
});

test('is not confident when no property matches', () => {
  expect(analyzeText(RECEIPT, { properties: [] }).confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('suggests the type of an application only as a candidate', () => {
  const analysis = analyzeText(
    '# LICENCIA DE FUNCIONAMIENTO\nFormato de solicitud\nGiro: farmacia',
  );

  expect(analysis).toMatchObject({
    typeId: null,
    candidates: { typeIds: ['licencia_funcionamiento'] },
  });
});

test('asks for review when OCR is unsure of the text', () => {
  expect(analyzeText(RECEIPT, { source: 'ocr', confidence: 0.6 }).reviewReason).toMatch(/leer/);
});

test('reports a page without text as unreadable', () => {
  expect(analyzeText('')).toMatchObject({
    confidence: 0,
    reviewReason: expect.stringMatching(/leer/),
  });
});

test('returns only values that can be stored, for any mixture of rows and noise', () => {
  const titleArbitrary = fc.constantFrom('# IMPUESTO PREDIAL', '# LICENCIA DE FUNCIONAMIENTO', '');
  const rowArbitrary = fc.oneof(
    fc.constantFrom(...RECEIPT.split('\n'), ...DEED.split('\n')),
    documentTextArbitrary,
    fc
      .string({ unit: 'binary', maxLength: 400, size: 'max' })
      .map((noise) => `Contribuyente: ${noise}`),
  );
  const rowsArbitrary = fc.array(rowArbitrary, { maxLength: 12, size: 'max' });
  const isStorableText = (text) => text.length <= 300 && text.isWellFormed();
  const isStorableDate = (date) => date === null || isCalendarDate(date);

  fc.assert(
    fc.property(
      titleArbitrary,
      rowsArbitrary,
      fc.constantFrom('text', 'ocr'),
      (title, rows, source) => {
        const { extracted, sources, issuedOn, expiresOn } = analyzeText(
          [title, ...rows].join('\n'),
          { source },
        );

        for (const text of [extracted, sources].flatMap(Object.values))
          expect(text).toSatisfy(isStorableText);
        for (const date of [issuedOn, expiresOn]) expect(date).toSatisfy(isStorableDate);
      },
    ),
  );
});

test.each([
  ['LICENCIA DE FUNCIONAMIENTO', 'Vigencia: novecientos mil años'],
  ['LICENCIA DE FUNCIONAMIENTO', 'Vigencia: 9999 años'],
  ['IMPUESTO PREDIAL', 'Ejercicio dos mil millones'],
])('takes no expiry beyond the calendar from a %s with "%s"', (title, body) => {
  expect(analyzeText(`# ${title}\nFecha: 06/01/2027\n${body}`).expiresOn).toBeNull();
});

test('returns a confidence from 0 to 1 for lines that overlap or repeat anywhere', () => {
  const coordinate = fc.integer({ min: 0, max: 8 }).map((step) => step * 7);
  const lineArbitrary = fc.record({
    text: fc.constantFrom(...RECEIPT.split(/[\n|#]/)),
    x: coordinate,
    y: coordinate,
    width: coordinate,
    height: coordinate,
    confidence: fc.constant(1),
  });
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 25, size: 'max' }), (lines) => {
      const pages = [{ number: 1, width: 120, height: 120, source: 'text', lines }];

      const { confidence } = analyzeDocument({
        pages,
        documentTypes: DOCUMENT_TYPES,
        properties: [PROPERTY],
        today: '2027-01-08',
      });

      expect(confidence).toBeGreaterThanOrEqual(0);
      expect(confidence).toBeLessThanOrEqual(1);
    }),
  );
});
