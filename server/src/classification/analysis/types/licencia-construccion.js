import { buildPhrase } from '../parsers/phrases.js';
import { BUILT_AREA_LABEL, ENGINEER_LABEL, FEE_LABELS } from './shared-labels.js';
import { CREDENTIAL } from './title-words.js';

const WORK =
  /construccion|construir|obras?\b|ampliacion(?! de (horario|giro))|remodelacion|bard(a|eo)|techumbre/;

export default {
  key: 'licencia_construccion',
  noun: 'la licencia',
  isMunicipal: true,
  topic: /construccion|edificacion|\bobra\b/,
  isCredential: true,
  titles: [buildPhrase`(${CREDENTIAL}|manifestacion) (de|para)( la)?( regularizacion de)? ${WORK}`],
  declarations: [
    /(?<!\b(no|ni)\s(se\s)?(le\s)?)autoriza (a |para |la )?(construir|construccion|edificar|ampliacion|ejecutar la obra)/,
  ],
  issuers: [/obras publicas|desarrollo urbano|control (urbano|de la edificacion)|permisos de obra/],
  terms: [
    /obra nueva|ampliacion|remodelacion|demolicion/,
    /(director|perito) responsable|\bd r o\b/,
    /bitacora/,
    /planos/,
    /(tipo|ubicacion|domicilio|valor|destino)[a-z\s]{0,12} de (la )?obra/,
    /superficie (a|por|de) constru|niveles/,
    /terminacion de obra|escombro|los trabajos/,
  ],
  validity: 'printed',
  maxValidityYears: 5,
  selfNames:
    /(la obra|los trabajos)(?!.{0,30}(registro|responsable))|licencia|permiso|manifestacion|registro|prorroga/,
  durationLabels: [
    /plazo( de ejecucion| autorizado)?(?=:|$| de$)|tiempo (de ejecucion|autorizado)/,
  ],
  amountLabels: FEE_LABELS,
  referenceLabels: [/licencia|permiso|manifestacion|numero de registro/],
  fields: {
    workType:
      /tipo( de (obra|licencia|construccion))?(?=:|$)|modalidad|trabajos|obra autorizada(?=:)/,
    builtArea: BUILT_AREA_LABEL,
    engineer: ENGINEER_LABEL,
  },
};
