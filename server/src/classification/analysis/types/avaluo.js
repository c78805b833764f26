import { compilePhrases, buildPhrase } from '../parsers/phrases.js';
import { BUILT_AREA_LABEL, LAND_AREA_LABEL } from './shared-labels.js';
import { QUALIFIERS } from './title-words.js';

const REPORT =
  /dictamen|informe|reporte|resumen|certificado|estudio|peritaje|(estimacion|opinion) pericial|hoja resumen/;

export default {
  key: 'avaluo',
  noun: 'el avalúo',
  topic: /avaluo|\bvaluacion|valuatori/,
  titles: [
    /avaluo(?! catastral)/,
    buildPhrase`${REPORT}${QUALIFIERS} (valuatorio|de (valuacion|avaluo|valor(?! catastral)))`,
    /valuacion (inmobiliaria|comercial|de inmueble)/,
  ],
  declarations: [
    /valor (comercial|de mercado)( del? (inmueble|bien|predio))? (es|asciende|se estima)/,
  ],
  issuers: [/tasacion|valuador|valuacion|avaluos|correduria|corredor publico/],
  terms: [
    /valor (comercial|de mercado)/,
    /valor concluido|conclusion de valor|numeros redondos/,
    /valor fisico|enfoque de|reposicion/,
    /capitalizacion/,
    /comparables?|comparativo|homolog/,
    /valuador/,
    /vida (util|remanente)|demerito/,
  ],
  lookalikes: [
    {
      reason: 'Parece una opinión de valor, no un avalúo',
      headings: [
        /(opinion|estimacion|estimado) (comercial )?de (valor|precio)/,
        /analisis comparativo de mercado/,
      ],
    },
  ],
  hasAnnexes: true,
  validity: 'printed',
  maxValidityYears: 2,
  selfNames: /estudio|cifras|avaluo|dictamen|informe|reporte|valor|valuacion/,
  issueLabels: [
    /valor (comercial|de mercado|concluido)(?!.*(vigen|valid)).{0,45}\bal$/,
    /fecha del? (la )?(avaluo|valuacion|dictamen|informe|reporte)/,
  ],
  alwaysHasAmount: true,
  amountLabels: [
    compilePhrases(
      /valor (comercial )?(concluido|conclusivo|dictaminado|final)|conclusion de(l)? valor/,
      /numeros redondos|se concluye|concluy[oe]/,
    ),
    /valor comercial|conclusion|resultado final|(dictamin|estim)[oa] que.{0,40}\bvale/,
    /valor (de mercado|del (inmueble|avaluo|bien))/,
  ],
  otherAmountLabels: [
    /valor (fisico|de capitalizacion|por capitalizacion|comparativo).{0,40}redondos|por m2/,
    /unitario/,
  ],
  referenceLabels: [/avaluo|dictamen|reporte|informe/],
  fields: {
    appraiser: /(nombre del )?(perito )?valuadora?( profesional)?/,
    purpose: /(proposito|finalidad|objeto)( del avaluo)?/,
    landArea: LAND_AREA_LABEL,
    builtArea: BUILT_AREA_LABEL,
  },
  partyFields: { appraiser: /(perito )?valuador|especialista en valuacion|corredor publico/ },
};
