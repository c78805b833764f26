import { compilePhrases, listWords, buildPhrase } from '../parsers/phrases.js';
import { FEE_LABELS, RESULT_LABEL } from './shared-labels.js';
import { CREDENTIAL } from './title-words.js';

const APPROVAL = buildPhrase`${CREDENTIAL}|visto bueno|vo bo|opinion|carta`;
const ACCEPTANCE = /registro|aprobacion|autorizacion|(re)?validacion|acreditacion|dictamen/;
const FINDING = listWords(`riesgo, bajo riesgo, no riesgo, viabilidad, cumplimiento, factibilidad,
  verificacion, inspeccion, aprobacion, liberacion, medidas, dispositivos, prevencion, revision, operatividad`);
const COMPLIES = /(?<!\bno\s)(cumple|cumplio|cuenta|reune|satisface|acredito)( con)? (las|los)/;
const REQUIREMENTS = /medidas|condiciones|requisitos|disposiciones|lineamientos|normas/;
const SAFETY =
  /(seguridad|prevenci|preventiv|proteccion civil|incendio)(?!.{0,40}(estructur|estabil))/;

export default {
  key: 'proteccion_civil',
  noun: 'el visto bueno',
  topic: /proteccion civil|programa interno/,
  isCredential: true,
  titles: [
    buildPhrase`${APPROVAL}[a-z\s]{0,50}(de|en) proteccion civil`,
    buildPhrase`${ACCEPTANCE} del? (programa interno|plan de contingencia)`,
    /programa interno de proteccion civil/,
    buildPhrase`${APPROVAL}[a-z\s]{0,35}(medidas|condiciones) (basicas |minimas )?de ${SAFETY}`,
  ],
  issuerTitles: [
    /visto bueno|vo bo\b|anuencia|conformidad|(carta|constancia|oficio) de no inconveniente/,
    /opinion (tecnica|favorable)/,
    buildPhrase`${CREDENTIAL} (favorable|aprobatori|de (${SAFETY}|${FINDING}))`,
  ],
  declarations: [
    /(?<!\bno\s)se (aprueba|valida|autoriza|registra) el programa interno/,
    buildPhrase`${COMPLIES} ${REQUIREMENTS}[a-z\s]{0,30}${SAFETY}`,
  ],
  issuers: [/proteccion civil|gestion (integral )?de riesgos|bomberos/],
  terms: [
    /proteccion civil/,
    /extintor|incendios/,
    /evacuacion|salidas? de emergencia/,
    /simulacro/,
    /brigada/,
    /(grado|nivel) de riesgo|riesgo (ordinario|alto|bajo|medio)/,
    /medidas de seguridad/,
    /senal(izacion|etica|amiento)|botiquin/,
  ],
  // The programme itself, as a consultant writes it, has the title of its approval.
  requiredEvidence: {
    phrase: compilePhrases(
      /(direccion|coordinacion|unidad(?! interna)|secretaria|instituto|departamento|sistema)\b.{0,50}(proteccion civil|riesgos)/,
      /proteccion civil (municipal|estatal|y bomberos)|bomberos|ayuntamiento|gobierno|alcaldia/,
      /municipio|visto bueno|\n(dictamen|constancia|opinion)|^proteccion civil/,
    ),
    reason: 'No encontramos la autoridad que lo expide',
  },
  validity: 'printed',
  maxValidityYears: 3,
  selfNames: compilePhrases(
    /visto bueno|vo bo|dictamen|constancia|registro|autorizacion|programa|opinion|anuencia|certificado/,
    /aprobacion/,
  ),
  amountLabels: FEE_LABELS,
  referenceLabels: [/visto bueno|dictamen|constancia|certificado|folio de registro/],
  fields: {
    riskLevel: /(grado|nivel|clasificacion|tipo) del? riesgo|riesgo(?=:|$)/,
    result: RESULT_LABEL,
    conditions: /condicionantes|condiciones|recomendaciones/,
  },
};
