import { analyzeText } from '@lindero/dev/testing/text-analysis';
import { expect, test } from 'vitest';

const FILING_ROWS = `Clave catastral: 24-020-113-008
  Fecha de emisión: 15/03/2026
  Vigencia: del 01/01/2026 al 31/12/2026`;

function getReviewReason(heading, body = '') {
  return analyzeText(`${heading}\n${FILING_ROWS}\n${body}`).reviewReason;
}

test.each([
  ['# SOLICITUD DE LICENCIA DE FUNCIONAMIENTO', '', /solicitud/],
  ['# LICENCIA DE CONSTRUCCIÓN\nAcuse de recepción', '', /solicitud/],
  ['# LICENCIA DE FUNCIONAMIENTO', 'Estatus: EN TRÁMITE', /solicitud/],
  [
    '# LICENCIA DE FUNCIONAMIENTO',
    'Este comprobante no constituye la licencia.',
    /no es la licencia/,
  ],
  ['# SEGURO DE DAÑOS\nCotización No. 4471', '', /cotización/],
  ['# SEGURO DE DAÑOS', 'Este documento no es una póliza ni otorga cobertura.', /no es la póliza/],
  ['Agente de Seguros\n# Resumen de cotizaciones', 'Suma asegurada | Prima total', /cotización/],
  ['# SEGURO DE DAÑOS', 'Suma asegurada | Prima total', /número de la póliza/],
  ['# CONTRATO DE ARRENDAMIENTO (BORRADOR)', '', /borrador/],
  ['# CONTRATO DE ARRENDAMIENTO', '# B O R R A D O R', /borrador/],
  ['# DICTAMEN DE USO DE SUELO', 'El uso solicitado resulta NO FACTIBLE.', /negativa/],
  [
    '# DICTAMEN DE USO DE SUELO',
    'El giro solicitado se encuentra PROHIBIDO en la zona.',
    /negativa/,
  ],
  ['# DICTAMEN DE USO DE SUELO', 'Resultado | NO PROCEDENTE', /negativa/],
  [
    '# VISTO BUENO DE PROTECCIÓN CIVIL',
    'Por operar sin extintores, no se otorga el visto bueno hasta que los instale.',
    /negativa/,
  ],
  ['# DICTAMEN ESTRUCTURAL', 'El inmueble no reúne las condiciones de seguridad.', /negativa/],
  ['# DICTAMEN DE USO DE SUELO', 'Por lo anterior, no es de autorizarse.', /negativa/],
  ['# PROGRAMA INTERNO DE PROTECCIÓN CIVIL', 'Brigadas y simulacros', /autoridad/],
  ['# IMPUESTO PREDIAL 2026', 'PAGADO\nSaldo pendiente $6,000.00', /parcial/],
  ['# LICENCIA DE FUNCIONAMIENTO', '# CANCELADA', /cancelado/],
  [
    '# SEGURO DE DAÑOS',
    'Su póliza 4471, contratada sobre el local de Plaza Carranza, quedó cancelada.',
    /cancelado/,
  ],
  ['# PÓLIZA DE SEGURO\nEndoso de cancelación', '', /cancelado/],
  ['PROTECCIÓN CIVIL\n# ACTA DE INSPECCIÓN No. 114', 'Visto bueno anterior: 88', /acta de visita/],
  ['# RECIBO OFICIAL\nConcepto: Licencia de funcionamiento', 'Giro: farmacia', /pago de derechos/],
  [
    'Seguros del Centro\n# RECIBO DE PRIMAS\nPóliza 4471',
    'Prima total: $900.00',
    /pago de derechos/,
  ],
  ['TESORERÍA\n# CONSTANCIA DE NO ADEUDO\nImpuesto predial', 'PAGADO', /no adeudo/],
  ['# PÓLIZA DE SEGURO DE AUTOMÓVILES', '', /no cubre un inmueble/],
  [
    '# ESCRITURA PÚBLICA 9,114',
    'Ante mí comparece Ana Ruiz a otorgar un poder general.',
    /acto notarial/,
  ],
  [
    '# CONVENIO DE TERMINACIÓN\nContrato de arrendamiento',
    'El arrendador y el arrendatario.',
    /no el contrato/,
  ],
  [
    'DESARROLLO ECONÓMICO\nAsunto: Renovación de licencia de funcionamiento',
    'Acuda a renovarla.',
    /Habla del trámite/,
  ],
  [
    '# IMPUESTO PREDIAL\nFolio: 4471',
    '---\n# IMPUESTO PREDIAL\nFolio: 5502\nPAGADO',
    /varios documentos/,
  ],
  ['# LICENCIA DE FUNCIONAMIENTO AMBIENTAL', '', /catálogo/],
  [
    '# LICENCIA DE FUNCIONAMIENTO',
    '---\n# CÉDULA CATASTRAL\nValor: $1.00\nUso: comercial',
    /varios documentos/,
  ],
])('refuses to file "%s" with "%s"', (heading, body, expected) => {
  expect(getReviewReason(heading, body)).toMatch(expected);
});

test.each([
  'Total a pagar: $900.00',
  'Importe: $900.00\nSi ya pagó, ignore este aviso.\nEste recibo no acredita la propiedad.',
  'Total a pagar: $900.00\nSolo es válido con el sello de PAGADO.',
  'Total a pagar: $900.00\nÚltimo pago\nFecha de pago: 12/01/2025',
  'Total a pagar: $900.00\nGracias por su pago anterior.',
  'Total a pagar: $900.00\nTotal pagado: $0.00',
  'Total a pagar: $900.00\nÚltimo día de pago: 31/03/2026',
  'Total a pagar: $900.00\nSaldo anterior | $850.00\nPago recibido | -$850.00',
  'Forma de pago: tarjeta\nPago rechazado por el banco',
  'Forma de pago: ventanilla\nEste documento no es un comprobante de pago.',
])('refuses to file a bill with "%s"', (body) => {
  expect(getReviewReason('# IMPUESTO PREDIAL 2026', body)).toMatch(/pago/);
});

test.each([
  'Total a pagar: $900.00\n# PAGADO',
  'Total a pagar: $900.00\nNo es comprobante de pago sin el sello de la caja.\nPAGADO 20 MAR 2026',
  'Método de pago: PUE Pago en una sola exhibición',
])('accepts a bill with "%s"', (body) => {
  expect(getReviewReason('# IMPUESTO PREDIAL 2026', body)).toBeNull();
});

test('accepts a receipt that asks for no payment', () => {
  expect(getReviewReason('# IMPUESTO PREDIAL 2026', 'Recibo 4471\nImporte: $900.00')).toBeNull();
});

const UNTITLED_LEASE = `El arrendador entrega al arrendatario en arrendamiento el local con clave catastral 24-020-113-008.
  Renta mensual: $9,000.00
  Depósito en garantía: $9,000.00
  Fiador: Ana Ruiz
  Vigencia: un año
  Matehuala, S.L.P., a 20 de febrero de 2026`;

test('accepts an untitled paper that states its own term', () => {
  expect(analyzeText(UNTITLED_LEASE)).toMatchObject({
    expiresOn: '2027-02-20',
    reviewReason: null,
  });
});

test('refuses a letter that states the term of a paper', () => {
  const letter = `Estimada señora Ruiz:\n${UNTITLED_LEASE}`;

  expect(analyzeText(letter).reviewReason).toMatch(/Habla del trámite/);
});

const INFORMAL_POLICY = `Clave catastral: 24-020-113-008
  Te cubrimos del 6 de mayo de 2026 al 6 de mayo de 2027
  Sección | Suma asegurada | Deducible
  Incendio | $900,000.00 | 1%`;

test('accepts a policy that addresses its reader', () => {
  const analysis = analyzeText(`Seguros del Centro\nTu póliza\nCS-87-60145\n${INFORMAL_POLICY}`);

  expect(analysis).toMatchObject({ expiresOn: '2027-05-06', reviewReason: null });
});

test("refuses a message about its reader's policy", () => {
  const message = `Seguros del Centro\nTu póliza CS-87-60145 se puede renovar en línea.\n${INFORMAL_POLICY}`;

  expect(analyzeText(message).reviewReason).toMatch(/Habla del trámite/);
});

test('accepts an untitled receipt that fits only one type', () => {
  const text = `Transacción aprobada
    Aplicamos tu pago anticipado del predial del año 2027.
    Clave catastral: 24-020-113-008
    Aplicado: 18/12/2026
    Monto: $900.00`;

  expect(analyzeText(text)).toMatchObject({ typeId: 'predial', reviewReason: null });
});

test('does not file a paper as one that its table of requirements cites', () => {
  const body = `Giro: farmacia\nAforo: 20 personas\nHorario de funcionamiento: 9 a 18 h
    ${'Condiciones generales:\n'.repeat(8)}
    Impuesto predial 2026 | F-1610988
    Dictamen de protección civil | DA-3317
    PAGADO`;

  expect(getReviewReason('Tesorería Municipal', body)).toMatch(/Confirma el tipo/);
});
