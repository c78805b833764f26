import { buildPhrase } from '../parsers/phrases.js';
import { BUILT_AREA_LABEL, LAND_AREA_LABEL, OWNER_LABEL } from './shared-labels.js';
import { CREDENTIAL, QUALIFIERS } from './title-words.js';

const RECORD = buildPhrase`${CREDENTIAL}|(ficha|informe|manifestacion|manifiesto|notificacion|plano(?= catastral (y|cert)))${QUALIFIERS}`;
const CONTENT =
  /datos|clave|valor(es)?|registro|inscripcion|informacion|identificacion|actualizacion/;

export default {
  key: 'cedula_catastral',
  noun: 'la cédula',
  topic: /catastro|(padron|datos|registro) catastral/,
  isCredential: true,
  titles: [
    buildPhrase`${RECORD}( de ${CONTENT}( y ${CONTENT})?)? catastral`,
    /(constancia|certificado|cedula) de (inscripcion|registro) (en el|al) (padron catastral|catastro)/,
  ],
  issuerTitles: [/cedula(?! profesional| de notificacion)/],
  declarations: [
    /(certifica|hace constar) que.{0,350}valor catastral/,
    /padron( catastral| municipal)? (aparece|figura|obra|se encuentra|consta|esta)/,
    /(inscrit|registrad|empadronad)[oa] en (el|este|nuestro) (padron catastral|catastro)/,
  ],
  issuers: [/catastro|instituto[a-z\s]{0,30}catastral/],
  terms: [
    /valor catastral/,
    /(clave|cuenta|expediente) catastral/,
    /valor del? (la )?(terreno|suelo|construccion)|valores unitarios/,
    /superficie/,
    /padron/,
    /colindancias|coordenadas|vertice|cartograf/,
  ],
  validity: 'printed',
  maxValidityYears: 5,
  selfNames: /valor|cedula|constancia|certificado|certificacion/,
  amountLabels: [
    /valor (catastral )?total|total (del )?valor|valor catastral del (predio|inmueble)/,
    /valor catastral(?! del? (la )?(terreno|suelo|constru)| anterior)|avaluo catastral/,
    /valor fiscal|^(suma|total)$/,
  ],
  referenceLabels: [/cedula|constancia|certificado|certificacion/],
  fields: { owner: OWNER_LABEL, landArea: LAND_AREA_LABEL, builtArea: BUILT_AREA_LABEL },
};
