import { analyzeText } from '@lindero/dev/testing/text-analysis';
import { expect, test } from 'vitest';

function analyzeLicense(body) {
  return analyzeText(`# LICENCIA DE FUNCIONAMIENTO
    Clave catastral: 24-020-113-008
    Fecha de expedición: 15/03/2026
    ${body}`);
}

function analyzeLease(clause) {
  return analyzeText(`# CONTRATO DE ARRENDAMIENTO
    El arrendador da en arrendamiento el inmueble con clave catastral 24-020-113-008.
    ${clause}
    Leído el contrato, lo firman en Matehuala el 20 de febrero de 2026.`);
}

test.each([
  ['Vence: 14-MAR-27', '2027-03-14'],
  ['Fecha límite de vigencia: 14/03/2027', '2027-03-14'],
  ['Vigencia: del 1 de abril al 30 de septiembre de 2026', '2026-09-30'],
  ['Vigencia | 01/04/2026 | 31/03/2027', '2027-03-31'],
  ['VIGENCIA\nDesde | Hasta\n01/04/2026 | 31/03/2027', '2027-03-31'],
  ['Vigencia del | 01/04/2026 | al | 31/03/2027', '2027-03-31'],
  ['Fin de vigencia | Inicio de vigencia\n31/03/2027 | 01/04/2026', '2027-03-31'],
  ['Vencimiento\nDÍA | MES | AÑO\n31 | 03 | 2027', '2027-03-31'],
  ['Vigencia: de las 12:00 hrs. del 01/04/2026 a las 12:00 hrs. del 01/04/2027', '2027-04-01'],
  ['La presente fenece el día treinta y uno de diciembre de dos mil veintiséis.', '2026-12-31'],
  ['Dejará de surtir efectos el 14 de marzo de 2027.', '2027-03-14'],
  ['Esta licencia es válida hasta el 31 de diciembre del año en curso.', '2026-12-31'],
  ['Válida hasta el último día de febrero de 2027.', '2027-02-28'],
  ['Válida únicamente para el ejercicio fiscal 2026.', '2026-12-31'],
  ['Vigencia | Ejercicio fiscal 2026', '2026-12-31'],
  ['Vigencia: 90 (noventa) días naturales', '2026-06-13'],
  ['Vigencia | UN AÑO', '2027-03-15'],
  ['Niveles | Tiempo concedido\n3 | Dieciocho meses', '2027-09-15'],
  ['Sus efectos cesan el 30 de junio de 2026.', '2026-06-30'],
  ['Su vigencia es anual, contada a partir de la fecha de expedición.', '2027-03-15'],
  [
    'Tendrá una vigencia improrrogable de dos años contados a partir del día siguiente al de su expedición.',
    '2028-03-15',
  ],
  ['Tiene vigencia de un año y deberá renovarse 30 días antes de su vencimiento.', '2027-03-15'],
  ['Es válida por un año, mientras no cambie el giro.', '2027-03-15'],
  ['Vigencia: un año a partir de su resolución.', '2027-03-15'],
  ['Caduca a los seis meses de su expedición.', '2026-09-15'],
  ['Caduca al año de emitido.', '2027-03-15'],
  ['Ampara la operación del negocio hasta el 31/12/2026.', '2026-12-31'],
])('reads the expiry in "%s"', (body, expected) => {
  expect(analyzeLicense(body)).toMatchObject({ expiresOn: expected, reviewReason: null });
});

test.each([
  'Presentó póliza de seguro vigente hasta el 30/06/2026.',
  'Dictamen de protección civil | PC-114 | Vence 30/06/2026',
  'Director responsable: Ing. Luis Mora, registro DRO-114, vigente al 30/06/2026',
  'Sustituye a la licencia anterior, con vencimiento el 30/06/2026.',
  'Licencia de alcoholes No. 412, vence 30/06/2026',
  'Fecha límite de pago: 30/06/2026',
  'Vigencia de la línea de captura: 30/06/2026',
  'Deberá instalar el letrero a más tardar el 30 de junio de 2026.',
  'Conforme a la Ley de Ingresos vigente para el ejercicio fiscal 2026.',
  'El reglamento vigente concede quince días para inconformarse.',
])('takes no expiry from "%s"', (body) => {
  expect(analyzeLicense(body)).toMatchObject({ expiresOn: null, hasNoExpiry: false });
});

test.each([
  'Vigencia: diciembre de 2026',
  'Vigencia: 60 días hábiles',
  'Vigencia: un año a partir de su notificación',
  'Vigencia: 2026-2027',
  'Vence el dicciséis de enero de 2027',
  'Vigencia: 2 (tres) años',
  'Vigencia: 3? de ??? de 2026',
])('invents no day for "%s"', (body) => {
  expect(analyzeLicense(body).expiresOn).toBeNull();
});

test.each([
  'Vigencia: INDEFINIDA',
  'Vigencia | Permanente',
  'Se otorga por tiempo indeterminado.',
  'Esta licencia no tiene fecha de vencimiento.',
  'Permanecerá vigente en tanto no cambien las condiciones del giro.',
])('reads an indefinite validity in "%s"', (body) => {
  expect(analyzeLicense(body)).toMatchObject({ expiresOn: null, hasNoExpiry: true });
});

test.each([
  'Vence: 31/12/2026\nVigente hasta el 15/03/2027',
  'Vence: 31/12/2026\nLa presente tiene vigencia de dos años.',
  'Documento | Vigencia\nFumigación | 30/06/2026',
  'Concepto | Vencimiento\nPóliza de seguro | 09/07/2026\nDictamen estructural | 01/08/2026\nFumigación | 30/06/2026',
  'Vence: 31/12/2025',
  'Vence: 31/12/2076',
])('asks for review of the doubtful dates in "%s"', (body) => {
  expect(analyzeLicense(body).reviewReason).toMatch(/vencimiento/);
});

test.each([
  [
    'La duración será de un año forzoso, del 1 de marzo de 2026 al 28 de febrero de 2027.',
    '2027-02-28',
  ],
  [
    'El plazo es de tres años, iniciando el 1 de marzo de 2026 para concluir el 28 de febrero de 2029.',
    '2029-02-28',
  ],
  [
    'El plazo es de 2 (dos) años a partir del 1° de marzo de 2026, prorrogable por un año.',
    '2028-03-01',
  ],
  ['La vigencia es de un año. El depósito se devolverá en un plazo de 30 días.', '2027-02-20'],
  [
    'Vence el 28 de febrero de 2029. Habrá un periodo de gracia del 1 de marzo de 2026 al 30 de abril de 2026.',
    '2029-02-28',
  ],
  [
    'Vence el 28 de febrero de 2027. Si no se desocupa, continuará por tiempo indeterminado.',
    '2027-02-28',
  ],
])('reads the end of a lease in "%s"', (clause, expected) => {
  expect(analyzeLease(clause)).toMatchObject({
    issuedOn: '2026-02-20',
    expiresOn: expected,
    reviewReason: null,
  });
});

test('does not file by the validity of an unknown subject', () => {
  expect(analyzeLicense('La concesión del pozo vence el 30/06/2026.').reviewReason).toMatch(
    /Confirma/,
  );
});

test('prefers its own validity to that of an unknown subject', () => {
  const body = 'La concesión del pozo vence el 30/06/2026.\nLa presente es válida por un año.';

  expect(analyzeLicense(body)).toMatchObject({ expiresOn: '2027-03-15', reviewReason: null });
});

test('asks for review when a printed date is near the end of a duration', () => {
  const clause = 'La vigencia es de un año. La ocupación concluye el 28 de febrero de 2027.';

  expect(analyzeLease(clause).reviewReason).toMatch(/más de una fecha/);
});

test('only suggests a later date that has no label of validity', () => {
  expect(analyzeLicense('Próxima revalidación: 14/03/2027')).toMatchObject({
    expiresOn: '2027-03-14',
    reviewReason: 'Confirma la fecha de vencimiento',
  });
});

test.each([
  ['Efectos: del 15/03/2026 al 30/11/2026', '2026-11-30'],
  ['El comercio abrirá hasta el 14 de marzo de 2028.', '2028-03-14'],
  ['Los derechos se mantienen por seis meses desde la expedición.', '2026-09-15'],
])('accepts the term counted from the date of issue in "%s"', (body, expected) => {
  expect(analyzeLicense(body)).toMatchObject({ expiresOn: expected, reviewReason: null });
});
