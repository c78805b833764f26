import { listWords, buildPhrase } from '../parsers/phrases.js';
import { ENGINEER_LABEL, PAID_FEE_LABEL, PAID_TOTAL_LABEL, RESULT_LABEL } from './shared-labels.js';
import { QUALIFIERS } from './title-words.js';

const REPORT = listWords(`constancia, dictamen, certificado, carta, carta responsiva, responsiva,
  peritaje, evaluacion, revision, informe, reporte, opinion, diagnostico, estudio, visto bueno`);
const ASPECT = /seguridad|estabilidad|integridad|condiciones|revision|evaluacion/;

export default {
  key: 'seguridad_estructural',
  noun: 'el dictamen estructural',
  topic: /estructural/,
  isCredential: true,
  titles: [
    buildPhrase`${REPORT}${QUALIFIERS}( (de|en|sobre)( la)? ${ASPECT}( y ${ASPECT})?)? estructural`,
    /(dictamen|constancia|certificado)( tecnico)? de (seguridad y )?estabilidad/,
  ],
  declarations: [
    /ha(ce|go) constar que.{0,350}(seguridad|estabilidad) estructural/,
    /estructuralmente (segur|estable|apt)|estructura (es|se encuentra) (segura|estable)/,
    /condiciones de (seguridad estructural|(seguridad y )?estabilidad)/,
  ],
  issuers: [/ingenier|estructur|responsable de obra/],
  terms: [
    /estructural/,
    /cimentacion|zapatas/,
    /columnas|trabes|losas|marcos de/,
    /sism[oi]/,
    /grietas|fisuras|desplome|asentamiento|hundimiento/,
    /corresponsable|perito en estructuras|estructurista/,
    /estabilidad/,
  ],
  hasAnnexes: true,
  validity: 'printed',
  maxValidityYears: 10,
  selfNames: /constancia|dictamen|responsiva|peritaje|informe|certificado|opinion/,
  amountLabels: [PAID_FEE_LABEL, PAID_TOTAL_LABEL, /derechos|honorarios/],
  referenceLabels: [/constancia|dictamen|informe|reporte|peritaje/],
  fields: {
    engineer: ENGINEER_LABEL,
    credential: /cedula profesional|ced prof|carnet|registro (d r o|c se|de perito)/,
    buildingGroup: /grupo( de la (edificacion|construccion))?/,
    result: RESULT_LABEL,
  },
  partyFields: { engineer: ENGINEER_LABEL },
};
