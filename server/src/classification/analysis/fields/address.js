import { quoteSpans } from '../layout/quotes.js';
import { getSentenceAfter } from '../layout/sentences.js';
import { getValueText } from './text-fields.js';

// A period stands for a letter that OCR may read with or without its accent.
const ADDRESS_WORDS = `de del el la las los en x sin n.m n.mero bis col colonia fracc fracci.n
  fraccionamiento municipio demarcaci.n alcald.a lote manzana regi.n km local oficina piso nave
  bodega casa despacho depto departamento int interior`.split(/\s+/);
// An address ends at the first lower-case word that is no part of one.
const ADDRESS_END_PATTERN = new RegExp(
  String.raw`,? (?:(?!(?:${ADDRESS_WORDS.join('|')})(?!\p{L}))\p{Ll}|(?:CON|CUY[OA]|QUE) |\()|;`,
  'u',
);

/** Returns `{ value, source }` for the whole address whose street and number are at `span`. */
export function describeAddress(layout, span) {
  const [rest] = layout.text
    .slice(span.end, getSentenceAfter(layout, span).end)
    .split(ADDRESS_END_PATTERN);
  return {
    value: getValueText(layout, { start: span.start, end: span.end + rest.length }),
    source: quoteSpans(layout, span),
  };
}
