import { readFile } from 'node:fs/promises';
import { createPaperworkPdf } from '../../paperwork/pdf.js';
import { buildClassifierResult, createFixedClassifier } from '../../stand-ins/fixed-classifier.js';

const HEADER = 'Inmueble;Domicilio;Municipio;Estado;C.P.;Tipo;Clave catastral;Responsable';

const PROPERTY_ROWS = [
  'Plaza Los Fresnos;Av. de los Fresnos 1420;Zapopan;Jal.;45130;Comercial;120-045-018-007;Diego',
  'Torre Niza;Niza 48, Col. Juárez;Cuauhtémoc;CDMX;06600;Oficinas;;Lucía',
  'Nave Apodaca 2;Blvd. Industrial 310;Apodaca;N.L.;66600;Industrial;;Diego',
];
const PROPERTIES = PROPERTY_ROWS.map((row) => {
  const [name, street, municipality, state, postalCode] = row.split(';');
  return { name, street, municipality, state, postalCode };
});
const EXTRACTED_FIELDS = {
  amountMxn: '48316.00',
  referenceNumber: 'A-0938214',
  holder: 'Grupo Altamar, S.A. de C.V.',
};

export const PROPERTY_CSV = [HEADER, ...PROPERTY_ROWS].join('\n');

export const CHANGED_PROPERTY_CSV = `${HEADER}
Plaza Los Fresnos;Av. de los Fresnos 1420;Zapopan;Jal.;45130;Comercial;;Diego
Torre Niza;Niza 50, Col. Juárez;Cuauhtémoc;CDMX;6600;Oficinas;011-204-17-000;Lucía
Casa Chapalita;Av. Guadalupe 915;Guadalajara;Jalisco;44500;Habitacional;;Lucía
Lote Juriquilla;Paseo del Lago s/n;Querétaro;Qro.;76230;Terreno;14-01-001-23-118;Diego
Bodega Tultitlán;Vía López Portillo 77;Tultitlán;Edomex;549;Industrial;;Diego
Hotel Malecón;Paseo Díaz Ordaz 802;;Jalisco;48300;Hotel;;Lucía`;

const PREDIAL = {
  typeKey: 'predial',
  issuedOn: '2027-01-06',
  expiresOn: '2027-12-31',
};
const POLICY = {
  typeKey: 'poliza_seguro',
  issuedOn: '2026-02-01',
  expiresOn: '2027-02-01',
};
const DEED = {
  typeKey: 'escritura',
  issuedOn: '2019-05-14',
  expiresOn: null,
};
const LICENSE = {
  typeKey: 'licencia_funcionamiento',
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
      return buildClassifierResult({ analysis: buildAnalysis(sample, catalog) });
    },
  };
  const otherFiles = [
    { path: 'Torre Niza/Respaldo/Predial.pdf', bytes: samples.at(-1).bytes },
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
    extracted: EXTRACTED_FIELDS,
    sources: { issuedOn: '“Fecha de expedición”', expiresOn: '“Vigente hasta”' },
  };
}

function renderSamplePdf({ path, propertyName, ...fields }) {
  const property = PROPERTIES.find(({ name }) => name === propertyName || path.startsWith(name));
  return createPaperworkPdf({ ...fields, ...EXTRACTED_FIELDS, property });
}
