import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { formatLongDate } from '@lindero/domain/date-formatting';
import PDFDocument from 'pdfkit';
import { buildClassifierResult, createFixedClassifier } from '../../stand-ins/fixed-classifier.js';

const HEADER = 'Inmueble;Domicilio;Municipio;Estado;C.P.;Tipo;Clave catastral;Responsable';

export const PROPERTY_CSV = `${HEADER}
Plaza Los Fresnos;Av. de los Fresnos 1420;Zapopan;Jal.;45130;Comercial;120-045-018-007;Diego
Torre Niza;Niza 48, Col. Juárez;Cuauhtémoc;CDMX;6600;Oficinas;;Lucía
Nave Apodaca 2;Blvd. Industrial 310;Apodaca;N.L.;66600;Industrial;;Diego`;

export const CHANGED_PROPERTY_CSV = `${HEADER}
Plaza Los Fresnos;Av. de los Fresnos 1420;Zapopan;Jal.;45130;Comercial;;Diego
Torre Niza;Niza 50, Col. Juárez;Cuauhtémoc;CDMX;6600;Oficinas;011-204-17-000;Lucía
Casa Chapalita;Av. Guadalupe 915;Guadalajara;Jalisco;44500;Habitacional;;Lucía
Lote Juriquilla;Paseo del Lago s/n;Querétaro;Qro.;76230;Terreno;14-01-001-23-118;Diego
Bodega Tultitlán;Vía López Portillo 77;Tultitlán;Edomex;549;Industrial;;Diego
Hotel Malecón;Paseo Díaz Ordaz 802;;Jalisco;48300;Hotel;;Lucía`;

const PREDIAL = {
  typeKey: 'predial',
  title: 'Recibo del impuesto predial',
  issuedOn: '2027-01-06',
  expiresOn: '2027-12-31',
};
const POLICY = {
  typeKey: 'poliza_seguro',
  title: 'Póliza de seguro de daños',
  issuedOn: '2026-02-01',
  expiresOn: '2027-02-01',
};
const DEED = {
  typeKey: 'escritura',
  title: 'Escritura de compraventa',
  issuedOn: '2019-05-14',
  expiresOn: null,
};
const LICENSE = {
  typeKey: 'licencia_funcionamiento',
  title: 'Licencia de funcionamiento',
  issuedOn: '2026-01-28',
  expiresOn: null,
};

/** `propertyName` and `confidence` are what the stand-in classifier reports. */
const SAMPLES = [
  { path: 'Escaneos/IMG_0412.pdf', ...PREDIAL, propertyName: 'Nave Apodaca 2', confidence: 0.6 },
  { path: 'Nave Apodaca 2/Escritura.pdf', ...DEED, propertyName: 'Nave Apodaca 2' },
  { path: 'Nave Apodaca 2/Póliza 2026.pdf', ...POLICY },
  { path: 'Plaza Los Fresnos/Escritura.pdf', ...DEED, propertyName: 'Plaza Los Fresnos' },
  { path: 'Plaza Los Fresnos/Licencia.pdf', ...LICENSE, propertyName: 'Plaza Los Fresnos' },
  { path: 'Plaza Los Fresnos/Predial/2027.pdf', ...PREDIAL, propertyName: 'Plaza Los Fresnos' },
  { path: 'Torre Niza/Póliza 2026.pdf', ...POLICY, propertyName: 'Torre Niza' },
  { path: 'Torre Niza/Predial 2027.pdf', ...PREDIAL },
];

/** Returns the `files` of a bulk upload, and a `classifier` that recognizes them by their bytes. */
export async function createSampleUpload() {
  const samples = await Promise.all(
    SAMPLES.map(async (sample) => ({ ...sample, bytes: await renderSamplePdf(sample) })),
  );
  const classifier = {
    ...createFixedClassifier({}),
    async classifyDocument({ filePath, ...catalog }) {
      const bytes = await readFile(filePath);
      const sample = samples.find((candidate) => candidate.bytes.equals(bytes));
      return buildClassifierResult({ pageCount: 2, analysis: buildAnalysis(sample, catalog) });
    },
  };
  const otherFiles = [
    { path: 'Torre Niza/Predial 2027 (copia).pdf', bytes: samples.at(-1).bytes },
    { path: 'Torre Niza/Planos.dwg', bytes: Buffer.from('AC1032') },
  ];
  return { files: [...samples, ...otherFiles], classifier };
}

function buildAnalysis(
  { typeKey, propertyName, issuedOn, expiresOn, confidence = 0.95 },
  { properties, documentTypes },
) {
  return {
    propertyId: properties.find(({ name }) => name === propertyName)?.id ?? null,
    typeId: documentTypes.find(({ key }) => key === typeKey).id,
    confidence,
    issuedOn,
    expiresOn,
    extracted: {
      amountMxn: '48316.00',
      referenceNumber: 'A-0938214',
      owner: 'Grupo Altamar, S.A. de C.V.',
    },
    sources: { issuedOn: '“Fecha de expedición”', expiresOn: '“Vigente hasta”' },
  };
}

function renderSamplePdf({ path, title, propertyName = 'Ver anexo', issuedOn, expiresOn }) {
  const pdf = new PDFDocument({ size: 'LETTER', info: { Title: path } });
  const rows = [
    ['Folio', 'A-0938214'],
    ['Propietario', 'Grupo Altamar, S.A. de C.V.'],
    ['Inmueble', propertyName],
    ['Fecha de expedición', formatLongDate(issuedOn)],
    ['Vigente hasta', expiresOn ? formatLongDate(expiresOn) : ''],
    ['Total', '$48,316.00'],
  ];
  pdf.rect(0, 0, pdf.page.width, 110).fill('#7a2340');
  pdf.font('Helvetica-Bold').fontSize(22).fillColor('white').text(title, 72, 48);
  pdf
    .font('Helvetica')
    .fontSize(12)
    .fillColor('black')
    .text('Documento de muestra, sin validez oficial.', 72, 150);
  pdf.moveDown().table({ data: rows, defaultStyle: { padding: 10, borderColor: '#cccccc' } });
  pdf.addPage().text('Anexo').end();
  return buffer(pdf);
}
