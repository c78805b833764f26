/** What publishers add to a statute's text: amendment notes, editor's notes and repeal marks. */
import { splitLines } from './page-layout.js';

// The SCJN prints "(REFORMADO, P.O. 3 DE MAYO DE 2020)" in capitals before a paragraph.
const NOTE_START = String.raw`^(?:\((?:REFORMAD|ADICIONAD|REUBICAD|RECORRID|ACTUALIZAD|MODIFICAD|REPUBLICAD|DEROGAD|FE? ?\.? DE E)|[([]NOTA\b|\[?N\. ?DE\.? E)`;
const NOTE_END = String.raw`[)\]]\.?$`;
// A note closes on its own line, or wraps in a PDF, or lacks its closing bracket.
const LEADING_NOTE_PATTERN = new RegExp(
  String.raw`${NOTE_START}(?:.*${NOTE_END}|.*(?:\n(?!ART\S+ [\d,]+\.-)[^\p{Ll}\n]*){0,8}?${NOTE_END}|.*)`,
  'gmu',
);
// A note's length is bounded, so that a bracket that never closes does not scan the whole text.
const INLINE_NOTE_PATTERN =
  / \[N\. ?DE\.? E[^\]\n]{0,2000}\]|\[En cuanto a los efectos[^\]]{0,2000}\]\.?/g;

// Other publishers print "Párrafo reformado DOF 19-01-2018" after it.
const NOTE_SUBJECT_PATTERN =
  /^(?:P[aá]rrafos?|Art[ií]culo|Fracci[oó]n|(?:Sub)?inciso|Numeral|Apartado|Cap[ií]tulo|Secci[oó]n|T[ií]tulo|Denominación|Epígrafe|Encabezado|Tabla|Tarifa|Base|Multas?|Cantidad(?:es)?|Montos?|Fe de|Reforma|Compiladas?|Actualizadas?|Suspensión provisional)\s(?!\d)/i;
const GAZETTE_DATE_PATTERN = /(?:DOF|G\.? ?O\.? ?(?:CDMX|D\.?F)?)[. ]*\d{1,2}[-/]\d{2}[-/]\d{2}/;
const WRAPPED_NOTE_PATTERN = /^(?:DOF )?\d{2}-\d{2}-\d{4}\b/;

// Others number it as a footnote: "3 Reforma publicada en la GODF el 3 de abril de 2012".
const FOOTNOTE_PATTERN = /^\d+ ?(?:Reforma|Adición|Derogación|Fe de erratas)\b.* publicad[ao] en /i;
const FOOTNOTE_MARK_PATTERN = /(?<=\D[.;:] ?|[,;] y)\d{1,3}$/;

const INVALIDATION_NOTE_PATTERN =
  /^(?=\(NOTA[^)]{0,2000}\sLA\sINVALIDEZ\s|\S+ declarad[oa] inválid)/gm;

/** A line of its own that precedes a line of an article that a court invalidated in part. */
export const INVALIDATION_MARK = '<invalidation>';

const REPEAL_PATTERN = /^(?:\S\()?[\s.(-]*(?:se deroga|derogad[oa])(?:[\s).]*$|,| por )/i;

/** Returns the lines of `text`, which must be trimmed, without the publisher's notes. */
export function removeEditorialNotes(text) {
  const lines = splitLines(
    text
      .replace(INVALIDATION_NOTE_PATTERN, `${INVALIDATION_MARK}\n`)
      .replace(LEADING_NOTE_PATTERN, '')
      .replace(INLINE_NOTE_PATTERN, ''),
  );
  const hasFootnotes = lines.some((line) => FOOTNOTE_PATTERN.test(line));
  return lines
    .filter((line) => !isAmendmentNote(line))
    .map((line) => (hasFootnotes ? line.replace(FOOTNOTE_MARK_PATTERN, '') : line));
}

/** A note on a court's invalidation is not one of these: readers need it beside the void text. */
function isAmendmentNote(line) {
  if (/inv[aá]lid/.test(line)) return false;
  return (
    WRAPPED_NOTE_PATTERN.test(line) ||
    FOOTNOTE_PATTERN.test(line) ||
    (NOTE_SUBJECT_PATTERN.test(line) && GAZETTE_DATE_PATTERN.test(line))
  );
}

export function isRepealed(articleText) {
  return articleText === '' || REPEAL_PATTERN.test(articleText);
}
