import { analyzeText, DOCUMENT_TYPES } from '@lindero/dev/testing/text-analysis';
import { EXTRACTED_FIELDS } from '@lindero/domain/document-fields';
import { OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { expect, test } from 'vitest';
import { BUILT_IN_DEFINITIONS } from './catalog.js';

const FILING_ROWS = 'Clave catastral: 24-020-113-008\nFecha: 15/03/2026';

test.each([
  [
    'escritura',
    'VOLUMEN XII\nACTA NÚMERO 412\nEn Mérida, ante mí, Notario Público 8, comparecen el vendedor y el comprador a formalizar una compraventa.',
  ],
  [
    'escritura',
    '# ESCRITURA PÚBLICA 9,114\nAnte mí, Notario 8, comparecen para otorgar la cancelación de hipoteca y la compraventa.',
  ],
  [
    'predial',
    'TESORERÍA MUNICIPAL\n# RECIBO OFICIAL\nContribuyente: Ana Ruiz\nConcepto | Importe\nImpuesto sobre la propiedad raíz 2026 | $900.00',
  ],
  [
    'predial',
    'TESORERÍA MUNICIPAL\n# COMPROBANTE DE PAGO\nConcepto: Predial\nEjercicio: 2026\nTotal pagado: $900.00',
  ],
  [
    'agua',
    '# JUNTA MUNICIPAL DE AGUA Y SANEAMIENTO\nComprobante de pago\nMedidor | Consumo\n4471 | 18 m3\nTotal: $310.00',
  ],
  ['agua', '# INTERAPAS\nRecibo de caja\nAgua | $300.00\nDrenaje | $45.00\nSaneamiento | $60.00'],
  [
    'libertad_gravamen',
    'REGISTRO PÚBLICO DE LA PROPIEDAD\n# CERTIFICADO DE GRAVÁMENES\nHipoteca | Cancelada',
  ],
  ['uso_suelo', '# CONSTANCIA DE COMPATIBILIDAD URBANÍSTICA\nUsos incompatibles: industria pesada'],
  ['uso_suelo', '# FACTIBILIDAD DE USO DE SUELO\nNo constituye licencia de construcción.'],
  ['uso_suelo', '# LICENCIA DE USO DEL SUELO PARA EL TRÁMITE DE LA LICENCIA DE FUNCIONAMIENTO'],
  [
    'licencia_funcionamiento',
    '# CÉDULA DE EMPADRONAMIENTO\nSolicitud No. 4471\nRecibo oficial: 88120',
  ],
  [
    'licencia_funcionamiento',
    '# REFRENDO 2026 DE LICENCIA DE FUNCIONAMIENTO\nSerá revocada si no cumple con las condiciones.',
  ],
  [
    'proteccion_civil',
    'COORDINACIÓN ESTATAL DE PROTECCIÓN CIVIL\n# OPINIÓN FAVORABLE\nActa de inspección: 114/2026',
  ],
  [
    'proteccion_civil',
    'DIRECCIÓN DE PROTECCIÓN CIVIL\nAsunto: el que se indica\nRevisados los extintores y las rutas de evacuación, se otorga el visto bueno.',
  ],
  [
    'seguridad_estructural',
    '# DICTAMEN DE SEGURIDAD Y ESTABILIDAD ESTRUCTURAL\nNo presenta riesgo de colapso.',
  ],
  [
    'poliza_seguro',
    'Seguros del Centro\n# PÓLIZA PROTECCIÓN PYME\nPóliza: PY-4471\nEndoso: 0\nSuma asegurada | Deducible',
  ],
  [
    'contrato_arrendamiento',
    'CONTRATO DE ALQUILER que celebran el arrendador y el inquilino, con su fiador.',
  ],
  ['avaluo', '# INFORME DE VALUACIÓN\nSolicitante: Banco del Centro\nValor comercial: $900,000.00'],
  ['licencia_construccion', '# PERMISO DE OBRA MAYOR\nUso de suelo: comercial'],
  ['alineamiento', '# ASIGNACIÓN DE NÚMERO OFICIAL'],
  ['cedula_catastral', '# CERTIFICADO DE VALOR CATASTRAL'],
])('recognizes %s in "%s"', (expected, text) => {
  expect(analyzeText(`${text}\n${FILING_ROWS}`)).toMatchObject({
    typeId: expected,
    reviewReason: null,
  });
});

test.each([
  ['Licencia de anuncios', [], '# LICENCIA PARA ANUNCIO\nGiro: farmacia'],
  ['Recibo de luz', ['CFE', 'kWh'], '# CFE Suministrador\nConsumo: 410 kWh'],
  ['Constancia de no adeudo', [], 'TESORERÍA\n# CONSTANCIA DE NO ADEUDO DEL IMPUESTO PREDIAL'],
  ['Solicitud de factibilidad (agua)', [], '# SOLICITUD DE FACTIBILIDAD DE AGUA'],
])("recognizes an organization's own type %s", (name, keywords, text) => {
  const documentTypes = [
    ...DOCUMENT_TYPES,
    { id: 'own', key: null, name, keywords, expires: false },
  ];

  expect(analyzeText(`${text}\n${FILING_ROWS}`, { documentTypes })).toMatchObject({
    typeId: 'own',
    reviewReason: null,
  });
});

test('asks for the type when two titles are equally prominent', () => {
  const analysis = analyzeText(
    `# LICENCIA DE CONSTRUCCIÓN\n# CONSTANCIA DE ALINEAMIENTO\n${FILING_ROWS}`,
  );

  expect(analysis.reviewReason).toMatch(/tipo/);
});

test('defines every default type except "Otro"', () => {
  const expected = DOCUMENT_TYPES.map(({ key }) => key).filter((key) => key !== OTHER_TYPE_KEY);

  expect(BUILT_IN_DEFINITIONS.map(({ key }) => key)).toEqual(expected);
});

test('extracts only fields that have a label', () => {
  const keys = BUILT_IN_DEFINITIONS.flatMap(({ fields, partyFields, phraseFields }) =>
    Object.keys({ ...fields, ...partyFields, ...phraseFields }),
  );

  expect(Object.keys(EXTRACTED_FIELDS)).toEqual(expect.arrayContaining(keys));
});
