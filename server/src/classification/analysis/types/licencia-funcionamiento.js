import { compilePhrases, buildPhrase } from '../parsers/phrases.js';
import { FEE_LABELS } from './shared-labels.js';
import { CREDENTIAL } from './title-words.js';

export default {
  key: 'licencia_funcionamiento',
  noun: 'la licencia',
  isMunicipal: true,
  topic: /funcionamiento|empadronamiento|\bgiros?\b/,
  isCredential: true,
  titles: [
    buildPhrase`${CREDENTIAL} (de|para( el| la)?) (funcionar|operacion|operar|apertura|patente|establecimiento|refrendo|identificacion de giro)`,
    buildPhrase`${CREDENTIAL} de inscripcion (al|en el) padron (municipal|de (comerci|giro|estab|empresa|negocio))`,
    /patente (municipal|comercial)/,
    /licencia (municipal )?(comercial|mercantil|de (comercio|negocio|establecimiento|actividad))/,
    /licencia municipal(?! (de|para)\b)/,
    /(aviso|declaracion) (de|para el) (funcionamiento|apertura) de (un )?establecimiento/,
    /(aviso|permiso) de (establecimiento mercantil|impacto (vecinal|zonal))/,
    /(refrendo|revalidacion)( anual)? de (la )?(licencia(?! (de|para)\b)|giro)/,
  ],
  issuerTitles: [/(licencia|cedula|refrendo|revalidacion)( [a-z]{6,14})?(?= (no )?\S*\d|$)/],
  declarations: [
    /(?<!\b(no|ni)\s(se\s)?(le\s)?)autoriza (a |para |el |la )?(funcionamiento|funcionar|operar|operacion|apertura)/,
  ],
  issuers: [
    /licencias de funcionamiento|permisos y licencias/,
    /(desarrollo|fomento|promocion) economic|padron y licencias|(de|y) comercio|reglamentos/,
    /establecimientos mercantiles|\bsare\b|normatividad|fiscalizacion|inspeccion y vigilancia/,
    /gobernacion/,
  ],
  terms: [
    /\bgiro/,
    /horario/,
    /establecimiento|negocio|unidad economica/,
    /nombre comercial|denominacion/,
    /refrend|revalid/,
    /aforo/,
    /lugar visible|a la vista del publico/,
    /bajo (impacto|riesgo)|bebidas alcoholicas/,
  ],
  lookalikes: [
    {
      reason: 'Parece otro permiso, no la licencia de funcionamiento',
      subjects: [
        /cofepris|riesgos sanitarios/,
        /(funcionamiento|operacion) de (l[ao]s? )?(elevador|caldera|recipiente|anuncio|grua|fuente fija|planta de)/,
      ],
      unless: /licencia (municipal )?de funcionamiento(?! de)|\bgiro/,
    },
  ],
  validity: 'printed',
  maxValidityYears: 5,
  selfNames: /licencia|permiso|cedula|refrendo|placa|aviso|revalidacion|tarjeton/,
  amountLabels: FEE_LABELS,
  referenceLabels: [/licencia|permiso|cedula|placa|tarjeton/],
  fields: {
    holder: compilePhrases(
      /(nombre del )?(titular|contribuyente|propietario)|(nombre o )?razon social/,
      /se (otorga|autoriza) a\b|a favor de/,
    ),
    businessActivity: /(giro|actividad)( autorizad[oa]| comercial| principal)?/,
    openingHours: /(dias y )?horario( autorizado| de (funcionamiento|operacion))?/,
    capacity: /aforo( maximo| autorizado)?|capacidad/,
  },
};
