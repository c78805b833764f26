import { FEE_LABELS } from './shared-labels.js';

export default {
  key: 'alineamiento',
  noun: 'la constancia',
  isMunicipal: true,
  topic: /alineamiento(?! y compatibilidad)|(numero|no|num|numeracion) oficial|nomenclatura/,
  isCredential: true,
  titles: [
    /alineamiento (vial|oficial|y (asignacion de )?(numero|no|num) oficial)/,
    /(asignacion|designacion|oficio) de (nomenclatura|(numero|no|num|numeracion) oficial)/,
    /numero oficial y alineamiento/,
  ],
  declarations: [
    /(asign[ao](do)?|ratifica|otorga|corresponde) (el |como )?(siguiente )?numero oficial/,
    /(otorga|corresponde) el (siguiente )?alineamiento/,
  ],
  issuers: [/desarrollo urbano|obras publicas|nomenclatura|planeacion|ordenamiento/],
  terms: [
    /alineamiento/,
    /numero oficial/,
    /banqueta|guarnicion/,
    /paramento|derecho de via|seccion (vial|de la calle)|arroyo/,
    /afectacion|afectado/,
    /restriccion/,
    /\bfrente\b/,
    /croquis/,
  ],
  validity: 'printed',
  maxValidityYears: 5,
  selfNames: /constancia|certificado|alineamiento|licencia|dictamen/,
  amountLabels: FEE_LABELS,
  referenceLabels: [/constancia|certificado|licencia|dictamen/],
  fields: {
    officialNumber: /(numero|no|num) oficial( asignado)?/,
    frontage: /frente( del (predio|lote))?/,
    restrictions: /restriccion(es)?( al frente| frontal)?/,
  },
};
