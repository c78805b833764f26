import { analyzeText, PROPERTY } from '@lindero/dev/testing/text-analysis';
import { expect, test } from 'vitest';

const ADDRESS = 'Av. Venustiano Carranza 1420, C.P. 78700';
const OFFICE_ADDRESS = 'Calle Roble 88, Local 4, C.P. 78520';
const OFFICE = {
  ...PROPERTY,
  id: 'office',
  street: 'Calle Roble 88, Local 4',
  municipality: 'Cedral',
  postalCode: '78520',
  cadastralKey: null,
};

function analyzeLicense(body, letterhead = 'Desarrollo Económico') {
  return analyzeText(`${letterhead}\n# LICENCIA DE FUNCIONAMIENTO\nHorario: 9 a 18 h\n${body}`, {
    properties: [OFFICE, PROPERTY],
  });
}

test("asks whether an address right after a company's name is the property", () => {
  const analysis = analyzeLicense(`Grupo Altiplano, S.A. de C.V., ${OFFICE_ADDRESS}`);

  expect(analysis.reviewReason).toMatch(/puede no ser el del inmueble/);
});

test("files the address that follows a company's activity", () => {
  const analysis = analyzeLicense(`Grupo Altiplano, S.A. de C.V., para mueblería en ${ADDRESS}`);

  expect(analysis).toMatchObject({ propertyId: PROPERTY.id, reviewReason: null });
});

test('files a municipal paper under the address in the issuing town', () => {
  const body = `Contacto: ${OFFICE_ADDRESS}\nLugar: ${ADDRESS}`;

  expect(analyzeLicense(body, 'Ayuntamiento de Matehuala')).toMatchObject({
    propertyId: PROPERTY.id,
    reviewReason: null,
  });
});

test('suggests, of two unlabelled addresses, the one that follows no party', () => {
  const body = `Lugar: ${ADDRESS}\nTitular: Ana Ruiz\nContacto: ${OFFICE_ADDRESS}`;

  expect(analyzeLicense(body)).toMatchObject({
    propertyId: PROPERTY.id,
    reviewReason: expect.stringMatching(/más de un inmueble/),
  });
});

test('suggests the only unit of a building when the document omits the unit', () => {
  expect(analyzeLicense('Ubicación: Calle Roble 88, C.P. 78520')).toMatchObject({
    propertyId: OFFICE.id,
    reviewReason: expect.stringMatching(/solo en parte/),
  });
});

test('does not suggest a street on a paper that names only another town', () => {
  const body = 'Ubicación: Av. Venustiano Carranza 1420';

  expect(analyzeLicense(body, 'Ayuntamiento de Rioverde').propertyId).toBeNull();
});

test('asks for review when a second address in the building has an unreadable unit', () => {
  const properties = [OFFICE, { ...OFFICE, id: 'shop', street: 'Calle Roble 88, Local 9' }];
  const text = `# CONTRATO DE ARRENDAMIENTO
    Contacto: ${OFFICE_ADDRESS}
    Renta mensual: nueve mil pesos, que cubrirá el inquilino los primeros días de cada mes
    Lugar: Calle Roble 88, Lxcxl 9, C.P. 78520`;

  expect(analyzeText(text, { properties }).reviewReason).toMatch(/más de un domicilio/);
});
