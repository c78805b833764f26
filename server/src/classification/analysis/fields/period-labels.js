/** The wording that tells the period of a payment from the others on its receipt. */
import { getBlockLength, getLineAt } from '../layout/build-layout.js';
import { compileLabelRules } from '../layout/labels.js';
import { getSentenceAfter, getSentenceBefore } from '../layout/sentences.js';
import { buildPhrase, compilePhrases } from '../parsers/phrases.js';

const MAX_CELL_LENGTH = 90;
const ADVICE_REACH = 14;

export const PERIOD_UNIT_PATTERN = compilePhrases(/(bi|tri|cuatri|se)mestres?|\bbims?\b/);

const PERIOD_NOUN =
  /(periodo|bimestre|\bbim|semestre|mes|pago|lectura|consumo|ejercicio|recibo)e?s?/;

export const PERIOD_RULES = compileLabelRules([
  {
    role: 'other',
    reach: 45,
    phrases: [
      buildPhrase`${PERIOD_NOUN} (anterior(es)?|vencidos?|restantes?|inicial|por (pagar|vencer|cubrir))`,
      buildPhrase`(ultim|proxim|siguient)[oae] (${PERIOD_NOUN}|vencimiento|factura[a-z]*)( pagado)?`,
      /histori(al|co)( de (consumo|pago)s?)?|pendientes?.{0,30}/,
    ],
  },
  {
    role: 'other',
    reach: 30,
    phrases: [
      /ley de (ingresos|hacienda).{0,90}|codigo (fiscal|financiero).{0,60}|administracion/,
      /limite( de pago)?|antes del?|tarifas? (de|vigentes?)/,
    ],
  },
  {
    role: 'other',
    reach: 0,
    phrases: [/(descuento|bonificacion|estimulo|reduccion|subsidio|pronto pago|campana).{0,45}/],
  },
  {
    role: 'period',
    reach: 30,
    phrases: [
      /periodos?|\bper\b|\bmes(es)?\b|(bi|se|tri)mestres?|\bbim\b|vigencia|ciclo|lecturas/,
      /ampara|abarca|comprende|\bcubre|cubiert[oa]s?|pagad[oa]s? hasta|correspondientes? al?|^hasta$|^al$/,
    ],
  },
  {
    role: 'year',
    reach: 12,
    phrases: [/ejercicio( fiscal)?|\bano( fiscal)?\b|anualidad|anual( anticipado)?/],
  },
  {
    role: 'concept',
    reach: 40,
    isWeak: true,
    phrases: [
      /(?<!(cuenta|clave)\s)predial|impuesto|servicios?|consumo|agua|suministro/,
      /cuota|concepto|descripcion|facturacion/,
    ],
  },
]);

const ADVICE_PATTERN =
  /\b(?:si|pague|recuerde|aproveche|puede|podra|debera|obtenga|evite|vence|se ?[a-z]+[aei]ran?(?:en)?|llegara)\b/;
// As a caption, "Vence:" starts another field.
const DUE_DATE_FIELD_PATTERN = /vence:.*/;

/** Whether `span` is in a field or a row of charges, as opposed to a paragraph or advice. */
export function isInCell(layout, span) {
  return (
    getBlockLength(getLineAt(layout, span.start)) <= MAX_CELL_LENGTH && !isAdvice(layout, span)
  );
}

export function isAdvice(layout, span) {
  const { start } = getSentenceBefore(layout, span);
  const end = Math.min(getSentenceAfter(layout, span).end, span.end + ADVICE_REACH);
  return ADVICE_PATTERN.test(layout.folded.slice(start, end).replace(DUE_DATE_FIELD_PATTERN, ''));
}
