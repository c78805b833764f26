import { buildPhrase, compilePhrases } from '../parsers/phrases.js';
import {
  OWNER_LABEL,
  PAYMENT_DATE_LABELS,
  RECEIPT_NUMBER_LABELS,
  TOTAL_LABELS,
} from './shared-labels.js';

const TAX_NAME =
  /(impuesto|impto|imp|contribucion) (predial|territorial|(sobre|a) la propiedad (inmobiliaria|raiz|urbana)|inmobiliario)/;

export default {
  key: 'predial',
  noun: 'el recibo del predial',
  isMunicipal: true,
  topic: /(?<!(cuenta|clave|cta\.?)\s?)predial/,
  titles: [
    TAX_NAME,
    /^predial/,
    /(recibo|boleta|comprobante|pago|cobro)( oficial| anual)?( de pago)?( del?)?( impuesto| imp)? predial/,
    /(?<!(cuenta|clave|cta\.?|padron)\s?)predial (urbano|rustico|corriente|anual|ejercicio|20\d\d)/,
    /declaracion de valor catastral y pago/,
  ],
  declarations: [
    /predial del (ano|ejercicio)|(mpio|municipio)[a-z\s.]{0,30}predial\n/,
    buildPhrase`(?<!(base|corriente|calculo|\bno\s(es|comprende|incluye)|adeudos?)\b.{0,40})${TAX_NAME}`,
    /(?<!(cuenta|clave|cta\.?)\s?)predial (urbano|rustico|corriente|anual|20\d\d)/,
  ],
  issuers: [
    /tesoreria|finanzas|hacienda|recaudacion|ingresos|municipio de|mpio/,
    /administracion tributaria/,
  ],
  terms: [
    /contribuyente|causante/,
    /bimestre|\bbim\b|semestre|anualidad|pago anual/,
    /base gravable|valor (catastral|fiscal)/,
    /recargos|rezago/,
    /descuento|bonificacion|pronto pago|subsidio/,
    compilePhrases(
      /pagado|exitosa|aprobada|enterado|pago (exitoso|aplicado|recibido)|importe (pagado|cobrado|recibido)/,
      /(fecha|forma|medio) de pago/,
    ),
    /\bcaja|\bcajer[oa]|linea de captura/,
  ],
  lookalikes: [
    {
      reason: 'Parece el pago de otro impuesto, no el predial',
      subjects: [
        /adquisicion de (bienes )?inmuebles|\bisa[bi]i?\b|tra(slado|n?slacion) de dominio/,
        /transmisiones? patrimonial/,
        /tenencia (vehicular|o uso)|control vehicular|sobre nominas?|sobre hospedaje/,
        /contribucion (especial )?(de|por) mejoras/,
      ],
      unless: TAX_NAME,
    },
  ],
  validity: 'paidPeriod',
  isAnnualByDefault: true,
  selfNames: /recibo|boleta|comprobante/,
  issueLabels: PAYMENT_DATE_LABELS,
  alwaysHasAmount: true,
  amountLabels: TOTAL_LABELS,
  referenceLabels: RECEIPT_NUMBER_LABELS,
  fields: { owner: OWNER_LABEL, cadastralValue: /valor (catastral|fiscal)|base gravable/ },
};
