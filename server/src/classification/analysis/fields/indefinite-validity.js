import { findLabel } from '../layout/labels.js';
import { quoteSpans } from '../layout/quotes.js';
import { getSentenceTextBefore } from '../layout/sentences.js';
import { compilePhrases, findMatches, buildPhrase } from '../parsers/phrases.js';
import { VALIDITY_PHRASE } from './date-rules.js';
import { isAboutItself, isAboutOtherSubject } from './other-subjects.js';

const VALIDITY_RULES = [
  { pattern: compilePhrases(VALIDITY_PHRASE, /vencimiento|vence/), reach: 24 },
];
const CHANGE_STEM = /modifi|cambi|varie|actuali|subsist|prevale|manteng/;
const WHILE_UNCHANGED = buildPhrase`(mientras|(hasta )?en tanto|hasta que) (no )?(se )?${CHANGE_STEM}`;
const INDEFINITE_VALUE_PATTERN = compilePhrases(
  /indefinid[oa]|indeterminad[oa]|permanente|ilimitad[oa]/,
);
// A denial, a condition, or what follows the end of a lease.
const NOT_THE_TERM_PATTERN = /\b(?:no|ni|si|sin|ningun|tacita|continu[a-z]+)\b/;
const NO_EXPIRY_PATTERN = compilePhrases(
  /sin (fecha de )?(vencimiento|caducidad)/,
  /no (tiene|tendra|esta sujet[oa] a) (fecha de |plazo de )?(vencimiento|caducidad)/,
  /\bno (vence|caduca|expira)\b|(por|a) (tiempo|plazo) (indefinido|indeterminado)/,
  /no (perdera|pierde) (su )?vigencia/,
  buildPhrase`(vigente|vigencia|validez|valid[oa]|efectos) ${WHILE_UNCHANGED}`,
);

/** Returns `{ source, isLabelled }` when the document says that it does not expire. */
export function findIndefiniteValidity(layout, definition) {
  const labelledValues = findMatches(layout.folded, INDEFINITE_VALUE_PATTERN)
    .map((span) => ({ span, label: findLabel(layout, span, { rules: VALIDITY_RULES }) }))
    .filter(({ label }) => label);
  const statements = findMatches(layout.folded, NO_EXPIRY_PATTERN).map((span) => ({ span }));
  const match = [...labelledValues, ...statements].find(
    ({ span, label }) =>
      !NOT_THE_TERM_PATTERN.test(getSentenceTextBefore(layout, span)) &&
      !isAboutOtherSubject(layout, span, { label, definition }) &&
      isAboutItself(layout, span, { label, definition }),
  );
  return (
    match && {
      source: quoteSpans(layout, match.label, match.span),
      isLabelled: Boolean(match.label),
    }
  );
}
