import { FEE_LABELS, RESULT_LABEL } from './shared-labels.js';

export default {
  key: 'proteccion_civil',
  noun: 'el visto bueno',
  topic: /proteccion civil|programa interno/,
  titles: [
    /(visto bueno|vo bo|dictamen|constancia|certificado|opinion|anuencia|autorizacion|resolutivo|carta|cedula)[a-z\s]{0,50}(de|en) proteccion civil/,
    /(registro|aprobacion|autorizacion|validacion|revalidacion|acreditacion|dictamen) del? (programa interno|plan de contingencia)|programa interno de proteccion civil/,
    /(visto bueno|dictamen|constancia|certificado)[a-z\s]{0,35}(medidas|condiciones) (basicas |minimas )?de seguridad(?! estructural)/,
  ],
  issuerTitles: [
    /visto bueno|vo bo\b|anuencia|conformidad|(carta|constancia|oficio) de no inconveniente|opinion (tecnica|favorable)/,
    /(dictamen|constancia|certificado)( tecnico)? (favorable|aprobatori|de (seguridad(?! estructural)|(bajo )?riesgo|viabilidad|cumplimiento|factibilidad|verificacion|inspeccion|aprobacion|liberacion|no riesgo|medidas|prevencion|revision|operatividad))/,
  ],
  declarations: [
    /(?<!\bno\s)(cumple|cumplio|cuenta|reune|satisface|acredito)( con)? (las|los) (medidas|condiciones|requisitos|disposiciones|lineamientos|normas)[a-z\s]{0,30}(seguridad(?! estructural| y estab)|prevenci|preventiv|proteccion civil|contra incendio)(?![^\n]{0,40}estructur)/,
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
    phrase:
      /(direccion|coordinacion|unidad(?! interna)|secretaria|instituto|departamento|sistema)\b.{0,50}(proteccion civil|riesgos)|proteccion civil (municipal|estatal|y bomberos)|bomberos|ayuntamiento|gobierno|alcaldia|municipio|visto bueno/,
    reason: 'No encontramos la autoridad que lo expide',
  },
  validity: 'printed',
  maxValidityYears: 3,
  selfNames:
    /visto bueno|vo bo|dictamen|constancia|registro|programa|opinion|anuencia|certificado|aprobacion/,
  amountLabels: FEE_LABELS,
  referenceLabels: [/visto bueno|dictamen|constancia|certificado|folio de registro/],
  fields: {
    riskLevel: /(grado|nivel|clasificacion|tipo) del? riesgo|riesgo(?=:|$)/,
    result: RESULT_LABEL,
    conditions: /condicionantes|condiciones|recomendaciones/,
  },
};
