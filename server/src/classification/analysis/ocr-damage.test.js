/** What OCR misreads or loses must be repaired or sent to review, never filed with another value. */
import { analyzeText, PROPERTY } from '@lindero/dev/testing/text-analysis';
import { expect, test } from 'vitest';

const KEY_ROW = 'Clave catastral: 24-020-113-008';
const LICENSE = `# LICENCIA DE FUNCIONAMIENTO\n${KEY_ROW}`;
const DATED_LICENSE = `${LICENSE}\nExpedición: 15/03/2026`;
const TAX_RECEIPT = `# RECIBO DE IMPUESTO PREDIAL\n${KEY_ROW}\nFecha de pago: 11/02/2026`;
const WATER_RECEIPT = `# RECIBO DE AGUA\n${KEY_ROW}\nFecha de pago: 10/07/2026`;

function analyzeScan(heading, body, options) {
  return analyzeText(`${heading}\n${body}`, { source: 'ocr', ...options });
}

test.each([
  ['Vence: l9/NOVIEMBRE/2026', '2026-11-19'],
  ['Vence: l5-JUL-2027', '2027-07-15'],
  ['Vence e109/NOV/2026', '2026-11-09'],
  ['Vigencia de180 días', '2026-09-11'],
  ['Vence el 23dc noviembre dcl 2026', '2026-11-23'],
  ['VlGENClAHASTA EL 3O DE 0CTUBRE DE 2O26', '2026-10-30'],
])('repairs the expiry in "%s"', (body, expected) => {
  expect(analyzeScan(DATED_LICENSE, body).expiresOn).toBe(expected);
});

test.each([
  'Vigencia: 01/06/2026 al 1 jxx. 2027',
  'Vigencia: 01/06/2026 o 01/06/2027',
  'Vigencia de tres años, para concluir el ?? de febrero de 2029.',
  'Vigencia de un año desde el 01/04/2026 y luego ccnclvye el 31/03/2027.',
  'Registro de pxxito vigente al 31/12/2026',
  'Cxxnet del pxxito vence | 31/12/2026',
])('asks for review of the damaged validity in "%s"', (body) => {
  expect(analyzeScan(DATED_LICENSE, body).reviewReason).toMatch(/fecha|vigencia/);
});

test.each([
  'Expedición: ?? de marzo\nRegistrado el 21/11/2025',
  'El negocio opera desde el 23 de junio de 2020.',
  'Se expide el dos de abril de dos mil xxintixxis.',
  '18/11/2026\nSe exxxde este papel para los fines que convengan al interesado el 23/11/2026.',
  'Matehuala, a 18 de axxsto de 2026\nSe emite conforme al bando del 28/11/2016.',
])('does not count a duration from the doubtful date in "%s"', (body) => {
  expect(analyzeScan(`${LICENSE}\nVigencia: un año`, body).reviewReason).toMatch(
    /vigencia|vencimiento/,
  );
});

test.each([
  'Rezago predial 2025 | $900.00',
  'Del bim. 1/2026 al bim. 6/202S | $900.00',
  'Predial 3cr. bimestre de 2026 | $900.00',
  'Predial, segundo trxxestre de 2026 | $900.00',
  'Periodo: Prxxer semestre de 2026 (enero o junio)',
  'Año | Bim. del | 8xx. final\n2026 | 1 | 6',
  'Ejercicio: 2026\nEl impuesto se cubre en enero y julio.',
])('asks for review of the damaged tax period in "%s"', (body) => {
  expect(analyzeScan(TAX_RECEIPT, body).reviewReason).toMatch(/periodo|claridad/);
});

test.each(['', 'Jurio2026'])('asks for review when the last paid month reads "%s"', (month) => {
  const body = `Meses pagados | Agua\nMayo 2026 | $520.00\n${month} | $597.40`;

  expect(analyzeScan(WATER_RECEIPT, body).reviewReason).toMatch(/periodo/);
});

test.each([
  'Av. Venustiano Carranza 1420.',
  'Domicilio: Av. Venustiano Carranza 1420, Col. Tequisquiapan, C.P. 78700, Matehuala, S.L.P.\nPara funcionar en',
  'Domicilio: Av. Venustiano Carranza 1420\nSe permite el giro para laparcela1i8 del Camino al Ojo',
])('does not file under the only address left in "%s"', (body) => {
  const lot = { ...PROPERTY, id: 'lot', street: 'Camino al Ojo S/N, Parcela 118' };
  const heading = 'Ayuntamiento de Matehuala\n# LICENCIA DE FUNCIONAMIENTO\nHorario: 9 a 18 h';

  const { reviewReason } = analyzeScan(heading, body, { properties: [PROPERTY, lot] });

  expect(reviewReason).toMatch(/domicilio/);
});
