import { analyzeText } from '@lindero/dev/testing/text-analysis';
import { expect, test } from 'vitest';

function analyzeReceipt(title, body) {
  return analyzeText(`# ${title}
    Clave catastral: 24-020-113-008
    Fecha de pago: 20/01/2026
    ${body}
    Total pagado | $4,120.00`);
}

test.each([
  ['Ejercicio fiscal: 2026', '2026-12-31'],
  ['Periodo: Primer semestre de 2026', '2026-06-30'],
  ['Periodo: 2do. trimestre 2026', '2026-06-30'],
  ['Ejercicio | Bimestres\n2026 | 1 al 4', '2026-08-31'],
  ['Año | Bim. inicial | Bim. final\n2026 | 1 | 3', '2026-06-30'],
  ['Del primer al sexto bimestre de 2026', '2026-12-31'],
  ['Bimestres pagados: 1, 2 y 3 de 2026', '2026-06-30'],
  ['Periodo (bimestres): 2026/1 - 2026/2', '2026-04-30'],
  ['Periodo: 2026/1 - 2026/6\nSi requiere factura, pídala este mes.', '2026-12-31'],
  ['Periodo: 01/2026 a 12/2026', '2026-12-31'],
  [
    'Bimestre | Situación | Cobro\nEne-Feb 2026 | Se paga | $90.00\nMar-Abr 2026 | Por vencer |',
    '2026-02-28',
  ],
  ['Trimestre | Neto\n2026-1 | $90.00\n2026-2 | $90.00', '2026-06-30'],
  ['Periodo: ENE-DIC 2026', '2026-12-31'],
  ['Periodo: 01/01/2026 al 30/06/2026', '2026-06-30'],
  ['Rezago predial 2025 | $900.00\nImpuesto predial 2026 | $3,220.00', '2026-12-31'],
  ['Impuesto predial 2026 | $4,500.00\nDescuento enero 2026 | -$380.00', '2026-12-31'],
  ['Ejercicio: 2026\nPronto pago enero-febrero | -$380.00', '2026-12-31'],
  ['Periodo: 1er bimestre 2026\nImpuesto anual | $24,720.00', '2026-02-28'],
  ['Periodo: 1er bimestre 2026\nPróximo pago: 2° bimestre 2026', '2026-02-28'],
  [
    'Ejercicio: 2025\nCon fundamento en la Ley de Ingresos para el ejercicio fiscal 2026.',
    '2025-12-31',
  ],
  [
    '1er semestre 2026 | $4,120.00 | Pagado\n2do semestre 2026 | $4,120.00 | Por pagar',
    '2026-06-30',
  ],
  [
    'Cubre el primer semestre de 2026. El segundo semestre de 2026 deberá pagarse en julio.',
    '2026-06-30',
  ],
])('ends the property tax period of "%s"', (body, expected) => {
  expect(analyzeReceipt('IMPUESTO PREDIAL', body)).toMatchObject({
    expiresOn: expected,
    reviewReason: null,
  });
});

test.each([
  ['Periodo de consumo: del 15 de noviembre al 14 de diciembre de 2025', '2025-12-14'],
  ['Periodo | Vencimiento\n15 NOV 25 - 14 DIC 25 | 28 ENE 26', '2025-12-14'],
  ['Periodo: 15/11/2025-14/12/2025', '2025-12-14'],
  ['Mes facturado: DIC/2025', '2025-12-31'],
  ['Periodo: noviembre-diciembre 2025', '2025-12-31'],
  ['Periodo: DIC 2025 - ENE 2026', '2026-01-31'],
  ['Servicio de agua de diciembre de 2025 | $4,120.00', '2025-12-31'],
  ['Periodo: DIC-25\nHistorial de consumo\nSEP-25 | OCT-25 | NOV-25', '2025-12-31'],
  ['Pago anual 2026', '2026-12-31'],
])('ends the water period of "%s"', (body, expected) => {
  expect(analyzeReceipt('RECIBO DE AGUA', body)).toMatchObject({
    expiresOn: expected,
    reviewReason: null,
  });
});

test.each([
  'Ejercicio: 2026\nPeriodo: 1-3',
  'Periodo: 2026/1 a 2026/4',
  'Ejercicio: 2026\nPago 1 de 2',
  'Ejercicio: 2026\nConcepto: Rezago predial 2024',
  'Bimestre | Cobro\nEne-Feb 2026 | $90.00\nMar-Abr 2026 |',
  'Periodo: 01/2026 a 06/2026\nMeses: 6',
  'Año | Bimestre\n2026 | 1\n2026 | 2\n2026 |',
  'Ejercicio: 2026\nBim 1 | Bim 2 | Bim 3 | Bim 4 | Bim 5 | Bim 6\nX | X | | | |',
  'Ejercicio: 2026\nModalidad: pago semestral',
  'Rezago 6° bimestre 2025 | $900.00\nImpuesto predial 2026 | $3,220.00',
])('asks which period "%s" pays', (body) => {
  expect(analyzeReceipt('IMPUESTO PREDIAL', body).reviewReason).toMatch(/periodo/);
});

test('does not take the fiscal year of a water receipt for an annual payment', () => {
  expect(analyzeReceipt('RECIBO DE AGUA', 'Ejercicio: 2026').reviewReason).toMatch(/periodo/);
});
