import { findLabel, findLastLabel } from '../layout/labels.js';
import { quoteSpans } from '../layout/quotes.js';
import { getFollowingText, getPrecedingText } from '../layout/sentences.js';
import { findAmounts } from '../parsers/amounts.js';
import { compilePhrases, hasMatch } from '../parsers/phrases.js';

const MAX_AMOUNT_COUNT = 400;
const LABEL_REACH = 110;
const OTHER_LABEL_REACH = 45;
const TRAILING_LABEL_PATTERN = /^(?: m\.n\.)? (?:por concepto de|de|por|como) [a-z]+/;
// OCR can read the "$" of "-$463.92" as "S".
const MINUS_SIGN_PATTERN = /(?:^|\s)-s?$/;

const OTHER_AMOUNT_LABELS = [
  /\b(hasta( por)?|al menos)$|(avaluo|contrato|poliza|licencia) anterior.{0,60}|\bpena (de|con)|\bel iva de$|cobranza/,
  /sub total|descuento.{0,30}|bonificacion.{0,30}|reduccion.{0,30}|subsidio|recargos?|multa/,
  /sancion|\bi v a\b(?=[\d\s%]*$)(?<!(mas|sin|con|incluye|de)\s.{3,6})|saldo|anticipo/,
  /enganche|\bcambio|ultimo pago|pago anterior|adeudo anterior/,
  /valor (catastral|fiscal|estimado|unitario|fisico|de (la )?(obra|construccion))/,
  /valor del (terreno|suelo)|base gravable|suma asegurada|prima neta|credito|hipoteca/,
  /capital social|presupuesto|costo estimado/,
];

/**
 * Returns `{ value, source }` for the amount with the best of `labels`, or undefined.
 * `labels` are in order of preference; `otherLabels` before an amount and `otherSuffixes` after it
 * mark it as not the one sought. With `isRequired`, the only unlabelled amount is accepted.
 */
export function findLabelledAmount(
  layout,
  labels,
  { otherLabels = [], otherSuffixes = [], isRequired = false } = {},
) {
  const rules = [
    ...labels.map((label, rank) => ({ pattern: compilePhrases(label), reach: LABEL_REACH, rank })),
    { pattern: compilePhrases(...otherLabels, ...OTHER_AMOUNT_LABELS), reach: OTHER_LABEL_REACH },
  ];
  const amounts = findAmounts(layout.folded).slice(0, MAX_AMOUNT_COUNT);
  const isExcluded = (span) =>
    span.amount === '0.00' ||
    MINUS_SIGN_PATTERN.test(getPrecedingText(layout, span, LABEL_REACH)) ||
    hasMatch(getFollowingText(layout, span, LABEL_REACH), compilePhrases(...otherSuffixes));
  const candidates = amounts
    .filter((span) => !isExcluded(span))
    .map((span) => ({
      span,
      label:
        findTrailingLabel(layout, span, rules) ??
        findLabel(layout, span, { rules, peers: amounts }),
    }));
  const [labelled] = candidates
    .filter(({ label }) => label?.rule.rank !== undefined)
    .sort((first, second) => first.label.rule.rank - second.label.rule.rank);
  const unlabelled = candidates.filter(({ label }) => !label);
  const hasSingleAmount = new Set(unlabelled.map(({ span }) => span.amount)).size === 1;
  const best = labelled ?? (isRequired && hasSingleAmount ? unlabelled[0] : undefined);
  return best && { value: best.span.amount, source: quoteSpans(layout, best.label, best.span) };
}

/** Finds the "renta" of "$18,750.00 de renta". */
function findTrailingLabel(layout, span, rules) {
  const match = TRAILING_LABEL_PATTERN.exec(getFollowingText(layout, span, LABEL_REACH));
  if (!match) return undefined;
  return findLastLabel(layout, { start: span.end, end: span.end + match[0].length }, rules);
}
