const CERTIFICATE = '(certificado|certificados|constancia|constancias|dictamen|dictamenes)';
const PERMIT = '(licencia[s]|lic|lics|permiso[s])';
const RECEIPT = '(recibo[s]|boleta[s]|comprobante[s])';
const SIGN_OFF = '(visto bueno|vistos buenos|vobo|vo bo)';

/** Other names of the default document types, by key. A type's own name always matches too. */
export const DOCUMENT_TYPE_PATTERNS = {
  escritura: `escritura[s] [publica[s]], titulo[s] propiedad, testimonio[s] [notarial],
    escriturad@, escriturar`,
  predial: `[${RECEIPT}] [impuesto[s]] predial[es]`,
  agua: `[${RECEIPT}|servicio|derechos] agua[s] [potable|y drenaje], siapa, sacmex`,
  libertad_gravamen: `[${CERTIFICATE}] (libertad[es]|no|inexistencia) (gravamen|gravamenes),
    clg[s], ${CERTIFICATE} (libertad|gravamen|gravamenes|libre gravamen)`,
  uso_suelo: `[${CERTIFICATE}|${PERMIT}] uso[s] suelo[s], ${CERTIFICATE} [unico] zonificacion`,
  licencia_funcionamiento: `[${PERMIT}|aviso] funcionamiento, lf,
    ${PERMIT} (giro|operacion|municipal[es]|comercial[es]|apertura|para operar)`,
  proteccion_civil: `[${CERTIFICATE}|${SIGN_OFF}|${PERMIT}|programa[s] [interno[s]]|plan] (proteccion civil|pc|p c|p civil),
    protecciones civiles, pipc, programa[s] interno[s], ${SIGN_OFF}, proteccion`,
  seguridad_estructural: `[${CERTIFICATE}|responsiva|estudio|peritaje] [seguridad] estructural[es],
    dictamen (estabilidad|estructura), seg estructural`,
  poliza_seguro: 'poliza[s] [seguro[s]], seguro[s] [danos], asegurad@, asegurar',
  contrato_arrendamiento: `contrato[s] [arrendamiento|renta|alquiler|arriendo], arrendamiento[s],
    renta[s], alquiler, rentad@, arrendad@, rentamos`,
  avaluo: 'avaluo[s] [comercial[es]|bancario[s]], valuacion[es], dictamen valuatorio',
  licencia_construccion: `(${PERMIT}|manifestacion) (construccion|obra|edificacion|para construir),
    construccion`,
  alineamiento: `[${CERTIFICATE}] alineamiento[s] [y numero oficial]`,
  cedula_catastral: `(cedula[s]|${CERTIFICATE}) catastral[es], cedula[s]`,
};

/** Nouns for the procedure that obtains a document, by the key of its type. */
export const PROCEDURE_NOUN_PATTERNS = { escritura: 'escrituracion[es]' };

/** Words for several types. With `hasDefault`, the first is meant unless a property is named. */
export const DOCUMENT_FAMILIES = [
  {
    patterns: 'licencia[s], lic, lics',
    typeKeys: ['licencia_funcionamiento', 'licencia_construccion'],
    hasDefault: true,
  },
  {
    patterns: 'dictamen, dictamenes',
    typeKeys: ['seguridad_estructural', 'proteccion_civil'],
    hasDefault: true,
  },
  {
    patterns: 'permiso[s]',
    typeKeys: ['licencia_funcionamiento', 'uso_suelo', 'proteccion_civil', 'licencia_construccion'],
    hasDefault: false,
  },
];

const AREA = '(superficie|metros [cuadrados]|m 2|mts|area)';

/** By key of the domain's EXTRACTED_FIELDS. */
export const EXTRACTED_FIELD_PATTERNS = {
  referenceNumber: '[numero] folio[s]',
  owner: 'propietari@, duen@, a nombre quien',
  holder: 'titular[es]',
  notary: '(que|cual|quien (es|fue)|nombre) notari(o|a), notaria',
  seller: 'vendedor[a], quien vendio',
  buyer: 'comprador[a]',
  registryFolio: 'folio[s] real[es]',
  liens: 'gravamen, gravamenes',
  creditor: 'acreedor[es]',
  accountNumber: 'numero cuenta',
  fiscalYear: 'ejercicio [fiscal]',
  period: 'periodo [pagado]',
  consumption: 'consumo',
  cadastralValue: 'valor catastral',
  zoning: 'zonificacion',
  permittedUses: 'usos permitidos',
  occupancyCoefficient: 'cos',
  floorAreaCoefficient: 'cus',
  businessActivity: 'giro [autorizado]',
  openingHours: 'horario [autorizado]',
  capacity: 'aforo [autorizado]',
  riskLevel: '(nivel|grado) riesgo',
  result: 'resultado',
  conditions: 'condicionantes',
  engineer: 'dro, responsable tecnico, director responsable [obra]',
  insurer: 'aseguradora[s], compania seguros, con que (compania|empresa)',
  insuredSum: '(suma[s]|monto|valor) asegurad@, (por|en) cuanto esta asegurad@',
  landlord: 'arrendador[a], casero',
  tenant: 'arrendatari@, inquilin@',
  startsOn: 'inicio vigencia',
  deposit: 'deposito [en garantia]',
  appraiser: 'valuador[a], perito [valuador]',
  workType: 'tipo obra',
  officialNumber: 'numero oficial',
  restrictions: 'restricciones',
  landArea: `${AREA}, cuanto mide`,
  builtArea: `${AREA} (construid@|construccion)`,
};
