import { buildPhrase } from '../parsers/phrases.js';
import { FEE_LABELS, RESULT_LABEL } from './shared-labels.js';
import { CREDENTIAL } from './title-words.js';

const ASSESSMENT = /factibilidad|compatibilidad|congruencia|acreditacion|zonificacion/;
const PAPER = buildPhrase`(${CREDENTIAL}|factibilidad|informe|carta)( de ${ASSESSMENT})?`;

export default {
  key: 'uso_suelo',
  noun: 'el uso de suelo',
  isMunicipal: true,
  topic: /usos? del? suelo|zonificacion/,
  isCredential: true,
  titles: [
    buildPhrase`${PAPER} (de|para el|y) usos? (especifico )?del? suelo`,
    /(certificado|constancia|cedula|dictamen|licencia)( unic[oa]| informativa| municipal)? de zonificacion/,
    /dictamen de (trazo )?usos y destinos/,
    /(constancia|dictamen|licencia|informe)( municipal| estatal)? de (alineamiento y )?compatibilidad urban/,
    /^uso del? suelo$|cedula (de informacion )?urban/,
    /(dictamen|constancia) de (congruencia|factibilidad) urban/,
    /(dictamen|constancia|licencia) de (uso de edificacion|factibilidad de (uso|giro))/,
  ],
  declarations: [
    /uso del? suelo.{0,400}se (emite|otorga) (el )?dictamen (positivo|favorable|procedente)/,
    /(dictamina|considera|declara|determina) (factible|procedente|compatible) el uso/,
    /(?<!\bno\s)se autoriza el uso del? suelo/,
    /\buso del? suelo\b[^.\n]{0,70}\b(es|resulta|se considera|como) (procedente|factible|compatible|permitido)/,
  ],
  issuers: [
    /desarrollo urbano|ordenamiento|planeacion|control urbano|desarrollo territorial|seduvi/,
  ],
  terms: [
    /uso del? suelo/,
    /zonificacion/,
    /usos? (permitido|condicionado|prohibido|pretendido|solicitado|autorizado)/,
    /\bcos\b|coeficiente de ocupacion/,
    /\bcus\b|coeficiente de utilizacion/,
    /(plan|programa) (parcial|director|municipal|de desarrollo|delegacional)/,
    /compatible|factible/,
    /densidad|area libre|altura maxima/,
  ],
  validity: 'printed',
  maxValidityYears: 10,
  selfNames: /licencia|dictamen|constancia|certificado|cedula|factibilidad|permiso/,
  amountLabels: FEE_LABELS,
  referenceLabels: [/licencia|dictamen|constancia|certificado|cedula/],
  fields: {
    zoning: /zonificacion( secundaria)?|zona|clave de uso/,
    permittedUses: /usos? (permitidos?|autorizados?|que se autoriza|compatibles?)/,
    result: RESULT_LABEL,
    occupancyCoefficient:
      /(coeficiente de ocupacion del suelo )?c o s\b\)?|coeficiente de ocupacion( del suelo)?/,
    floorAreaCoefficient:
      /(coeficiente de utilizacion del suelo )?c u s\b\)?|coeficiente de utilizacion( del suelo)?/,
  },
};
