import { compilePhrases } from '../parsers/phrases.js';
import { FEE_LABELS, OWNER_LABEL, REGISTRY_FOLIO_LABEL } from './shared-labels.js';

export default {
  key: 'libertad_gravamen',
  noun: 'el certificado',
  topic: /gravamen/,
  isCredential: true,
  titles: [
    /(certificado|certificacion|constancia)( registral)? (de|sobre) (libertad|(in)?existencia (o|de grav|y)|(no )?gravamen)/,
    /(libertad|(in)?existencia)( o (in)?existencia)? (de|o|y\/o) gravamen/,
  ],
  declarations: [
    /(certifica|certifico|hace constar)\b[^]{0,900}?(libre de (todo )?gravamen|(reporta|registra|presenta|aparecen?|encontr[a-z]+)[a-z,\s]{0,40}gravamen)/,
    /no (tiene|reporta|registra|presenta) (cargas|hipotecas)/,
  ],
  issuers: [/registro publico|registral/],
  terms: [
    /gravamen/,
    /folio (real|electronico)|partida/,
    /registrador/,
    /hipoteca|embargo/,
    /anotacion|avisos? preventivo/,
    /limitacion(es)? de dominio/,
    /asientos|indices|inscri(to|pcion)|busqueda|prelacion/,
  ],
  validity: 'printed',
  maxValidityYears: 1,
  selfNames: /certificado|certificacion|constancia/,
  amountLabels: FEE_LABELS,
  referenceLabels: [/certificado|certificacion|constancia/, /entrada|prelacion|volante|control/],
  fields: {
    registryFolio: REGISTRY_FOLIO_LABEL,
    owner: OWNER_LABEL,
    creditor: /acreedora?( hipotecari[oa])?/,
  },
  phraseFields: {
    liens: compilePhrases(
      /no (reporta|registra|presenta) gravamen(es)?|libre de (todo )?gravamen(es)?/,
      /sin gravamen(es)?|(reporta|registra|presenta) (el |los )?(siguientes? )?gravamen(es)?/,
    ),
  },
};
