import { analyzeText, PROPERTY } from '@lindero/dev/testing/text-analysis';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const ADDRESS = 'Av. Venustiano Carranza 1420, Col. Tequisquiapan, C.P. 78700, Matehuala, S.L.P.';

function analyzeBody(body, properties = [{}], options = {}) {
  return analyzeText(`# LICENCIA DE FUNCIONAMIENTO\nHorario: 9 a 18 h\n${body}`, {
    properties: properties.map((overrides) => ({ ...PROPERTY, ...overrides })),
    ...options,
  });
}

test.each([
  [PROPERTY.street, 'AV. V. CARRANZA #1420 TEQUISQUIAPAN CP 78700'],
  [PROPERTY.street, 'Carranza 1420, Tequisquiapan, Matehuala'],
  [
    PROPERTY.street,
    'Avenida Venustiano Carranza número 1,420 (mil cuatrocientos veinte), Matehuala',
  ],
  [
    PROPERTY.street,
    'finca marcada con el número mil cuatrocientos veinte de la avenida Venustiano Carranza, en Matehuala',
  ],
  ['Calle 60 491 x 57 y 59, Col. Centro', 'C. 60 No. 491 por 57 y 59, Centro, Matehuala'],
  ['Calle Roble 88', 'la casa número 88 de la calle Roble, Matehuala'],
  ['Camino al Ojo S/N, Lote 7', 'Camino al Ojo S/N, Lote 7, Matehuala\nNúmero oficial: $480.00'],
  ['Av. 5 Poniente 1302', 'AVENIDA 5 PTE. 1302, MATEHUALA'],
  ['Calle 31 Oriente 1302', '31 Ote. No. 1302, Matehuala'],
  ['Calle 16 de Septiembre 45-A', 'Dieciséis de Septiembre núm. 45 A, Matehuala'],
  ['Blvd. Adolfo López Mateos 210 Ote.', 'Bulevar Lic. Adolfo López Mateos Oriente 210, Matehuala'],
  ['Av. Miguel Hidalgo 12', 'Av. Miguel Hidalgo y Costilla 12, C.P. 78700'],
  ['Calle Francisco I. Madero 88, Local 4', 'FCO. I. MADERO 88 INT. 4, MATEHUALA'],
  ['Calle Francisco I. Madero 88, Local 4', 'Madero 88-4, C.P. 78700'],
  ['Calle Francisco I. Madero 88, Local 4', 'Madero 88 L-4, C.P. 78700'],
  [
    'Calle Roble 88, Depto. 301',
    'departamento 301 del edificio ubicado en calle Roble 88, Matehuala',
  ],
  ['Av. Tulum SM 22 Mz 3 Lote 5', 'Supermanzana 22, Manzana 03, Lote 05, Avenida Tulum, Matehuala'],
  ['Camino al Ojo S/N, Lote 7, Manzana 2', 'CAM. AL OJO S/N MZ 2 LT 7, MATEHUALA'],
  ['Carretera Matehuala-Saltillo Km 12.5', 'Carr. Matehuala - Saltillo km 12+500, C.P. 78700'],
  [
    'Carretera Federal 57 Km 12.5, Bodega 3',
    'kilómetro 12.5 de la Carretera Federal 57, bodega 3, Matehuala',
  ],
])('matches "%s" printed as "%s"', (street, printed) => {
  expect(analyzeBody(`Ubicación: ${printed}`, [{ street }])).toMatchObject({
    propertyId: PROPERTY.id,
    reviewReason: null,
  });
});

test.each([
  [PROPERTY.street, 'Av. Venustiano Carranza 1420-B, C.P. 78700'],
  [PROPERTY.street, 'Av. Venustiano Carranza 1420 Bis, C.P. 78700'],
  [PROPERTY.street, 'Privada Venustiano Carranza 1420, C.P. 78700'],
  [PROPERTY.street, 'Av. Venustiano Carranza 1420, Rioverde, S.L.P.'],
  [PROPERTY.street, 'Av. Venustiano Carranza 1420, Col. Olivar, Matehuala'],
  [PROPERTY.street, 'Calle Jesús Carranza 1420, C.P. 78700'],
  [PROPERTY.street, 'Av. Venustiano Carranza 1420, Matehuala, Zac.'],
  ['Av. 5 Poniente 1302', 'Av. 5 Oriente 1302, C.P. 78700'],
  ['Calle 60 491', 'Calle 62 No. 491 x 60, C.P. 78700'],
  ['Calle Roble 88, Local 4', 'Calle Roble 88, Local 14, C.P. 78700'],
  ['Camino al Ojo S/N, Lote 7, Manzana 2', 'Camino al Ojo S/N, Lote 2, Manzana 7, C.P. 78700'],
])('does not match "%s" to "%s"', (street, printed) => {
  expect(analyzeBody(`Ubicación: ${printed}`, [{ street }]).propertyId).toBeNull();
});

test('never matches another number on the same street', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }).filter((number) => number !== 1420),
      (number) => {
        expect(analyzeBody(`Ubicación: ${ADDRESS.replace('1420', number)}`).propertyId).toBeNull();
      },
    ),
  );
});

test('finds the property whatever the other rows of the portfolio hold', () => {
  const textArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom('S/N', 'Calle', 'Local 4', 'Col.', '#'),
  );
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (street, municipality) => {
      const other = { id: 'other', street, municipality, cadastralKey: street };

      expect(analyzeBody(`Ubicación: ${ADDRESS}`, [other, {}]).propertyId).toBe(PROPERTY.id);
    }),
  );
});

test.each([
  ['Tehuacán, Puebla', null],
  ['Puebla, Pue.', PROPERTY.id],
])('tells a state from its capital in "%s"', (town, expected) => {
  const property = { street: 'Calle Juárez 10', municipality: 'Puebla', state: 'Puebla' };

  expect(analyzeBody(`Ubicación: Calle Juárez 10, ${town}`, [property]).propertyId).toBe(expected);
});

test('does not take a date for an address on a street that is named after that day', () => {
  const other = { id: 'other', street: 'Calle 20 de Noviembre 427' };

  const analysis = analyzeBody(`Domicilio: ${ADDRESS}\nEmisión | 20-NOV-2026`, [{}, other]);

  expect(analysis).toMatchObject({ propertyId: PROPERTY.id, reviewReason: null });
});

test.each([
  `Domicilio fiscal: ${ADDRESS}`,
  `Domicilio para oír y recibir notificaciones | ${ADDRESS}`,
  `DATOS DEL PROPIETARIO\nNombre: Grupo Altiplano\nDomicilio: ${ADDRESS}`,
  `Comparece Grupo Altiplano, representada por Ana Ruiz, con domicilio en ${ADDRESS}`,
  `Señala como domicilio convencional el inmueble ubicado en ${ADDRESS}`,
  `El fiador señala como garantía la finca de ${ADDRESS}`,
  `Como comparable se consideró el local de ${ADDRESS}`,
  `Ante la Notaría 4, ubicada en ${ADDRESS}`,
  `GRUPO ALTIPLANO\n${ADDRESS}\nPRESENTE`,
  `Domicilio: ${ADDRESS}\nUbicación del predio: Parcela 14 del ejido La Luz`,
  `Domicilio: ${ADDRESS}\nSe autoriza el giro en el local ubicado en Morelos 15, Cedral.`,
  'Domicilio: Carranza 1420, Tequisquiapan\nUbic. del predio: Maquiladoras 1390',
])('ignores the address of a party in "%s"', (body) => {
  expect(analyzeBody(body).propertyId).toBeNull();
});

test.each([
  `DATOS DEL ESTABLECIMIENTO\nDomicilio: ${ADDRESS}`,
  `Se autoriza al establecimiento denominado La Espiga, con domicilio en ${ADDRESS}`,
  'Calle | No. exterior | No. interior\nVenustiano Carranza | 1420 |\nColonia | C.P.\nTequisquiapan | 78700',
  'Calle: Venustiano Carranza\nNúmero exterior: 1420\nColonia: Tequisquiapan\nMunicipio: Matehuala',
  'Folio | Calle\nA-77 | Av. Venustiano Carranza\nExterior | Colonia\n1420 | Tequisquiapan',
  'Se fija el alineamiento de su predio con frente a la avenida Venustiano Carranza, colonia Tequisquiapan, a nueve metros del eje de la vialidad.\nLe corresponde el número oficial 1420, que colocará en la fachada a la vista de todos.',
  'Cuenta predial: 24020113008',
  'Clave catastral | 24 020 113 008',
])('finds the property in "%s"', (body) => {
  expect(analyzeBody(body)).toMatchObject({ propertyId: PROPERTY.id, reviewReason: null });
});

test.each([
  'CLAVE CATASTRAL24-O2O-l13-OO8',
  'Ubicaci6n: AV.VENUSTIANOCARRANZANo.142O,C.P.787OO',
  'Ubicacion: Av. Venustiano Carranra 1420, C.P. 78700',
])('tolerates the OCR errors in "%s"', (body) => {
  expect(analyzeBody(body, [{}], { source: 'ocr' }).propertyId).toBe(PROPERTY.id);
});

test.each([
  `Ubicación: ${ADDRESS}\nClave catastral: 24-020-113-009`,
  'Ubicación: Av. Venustiano Carranza 1422, C.P. 78700\nClave catastral: 24-020-113-008',
])('asks for review when the key and the address disagree in "%s"', (body) => {
  expect(analyzeBody(body).reviewReason).toMatch(/clave catastral/);
});

test('does not file a unit in a cell of its own under the whole building', () => {
  const body = 'Calle | Exterior | Interior | C.P.\nVenustiano Carranza | 1420 | 12 | 78700';

  expect(analyzeBody(body).reviewReason).toMatch(/domicilio/);
});

test('prefers a labelled address to the one in the letterhead', () => {
  const properties = ['3', '9'].map((id) => ({
    ...PROPERTY,
    id,
    street: `Calle Roble 88, Local ${id}`,
  }));
  const text = `Inmuebles del Altiplano
    Calle Roble 88, local 9, Matehuala
    # CONTRATO DE ARRENDAMIENTO
    Objeto | Local 3 de Calle Roble 88, Matehuala`;

  expect(analyzeText(text, { properties }).propertyId).toBe('3');
});

test('suggests, but does not file, an address whose town is not printed', () => {
  const analysis = analyzeBody('Ubicación: Av. Venustiano Carranza 1420');

  expect(analysis).toMatchObject({
    propertyId: PROPERTY.id,
    reviewReason: expect.stringMatching(/incompleto/),
  });
});

test('reads each of two addresses side by side down its own column', () => {
  const units = ['2', '5'].map((id) => ({ id, street: `Calle Roble 88, Nave ${id}` }));
  const body = `Domicilio fiscal | Ubicación
    Calle Roble 88 | Calle Roble 88
    Nave 5 | Nave 2
    Matehuala | Matehuala`;

  expect(analyzeBody(body, units).propertyId).toBe('2');
});

test('does not borrow the postal code of the address in the next column', () => {
  const body = `Ubicación | Domicilio fiscal
    Av. Venustiano Carranza 1420 | Calle Roble 88
    Cedral | C.P. 78700`;

  expect(analyzeBody(body).reviewReason).not.toBeNull();
});

test('asks whether the address of the insured is the property', () => {
  expect(analyzeBody(`Asegurado: Ana Ruiz\nDomicilio: ${ADDRESS}`).reviewReason).toMatch(
    /domicilio/,
  );
});

test('does not match the key of a unit to its building', () => {
  expect(analyzeBody('Clave catastral: 24-020-113-008-014').propertyId).toBeNull();
});

test('offers both units of a building when the document names neither', () => {
  const units = ['1', '2'].map((id) => ({ id, street: `Calle Roble 88, Local ${id}` }));

  const analysis = analyzeBody('Ubicación: Calle Roble 88, C.P. 78700', units);

  expect(analysis).toMatchObject({ propertyId: null, candidates: { propertyIds: ['1', '2'] } });
});
