import { getLineAt } from '../layout/build-layout.js';
import { isCaption } from '../layout/captions.js';
import { listNeighbors } from '../layout/geometry.js';
import { getFoldedText, getSentenceBefore, getSentenceTextBefore } from '../layout/sentences.js';
import { NUMBER_WORDS } from '../parsers/number-words.js';
import { buildPhrase, compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { isOverlapping } from '../parsers/spans.js';
import { getOtherTitlePattern } from '../types/catalog.js';

const SUBJECT_REACH = 130;
const MAX_CELL_LINE_COUNT = 2;

const PAPER = /(?<!(presente|este|esta)\s)(licencia|permiso|dictamen|constancia|anuencia)/;
const NOT_A_SUBJECT = buildPhrase`fecha|merito|referencia|manera|forma|${NUMBER_WORDS}`;

/** Things with dates of their own that a document cites. */
const OTHER_SUBJECT_PATTERN = compilePhrases(
  buildPhrase`${PAPER}\s(de\s(?!${NOT_A_SUBJECT})[a-z]{4,}|sanitari[oa]|ambiental|vecinal)`,
  /horario (extendido|extraordinario|ampliado)|horas extra/,
  /\bcuy[oa]\s(?!vigencia|validez|plazo|termino|duracion|vencimiento)[a-z]+\s\w/,
  /\b(ing|arq|lic|dr|mtr[oa])\b.{0,60}\b(registro|licencia|cedula)\s\w/,
  /credito|hipoteca|beneficiario|(opcion|derecho|podra|puede)\b.{0,30}(prorrog|renov)[a-z]*\s\w/,
  /deja sin efectos?.{0,30}|pago anterior.{0,30}/,
  /credencial|carnet|pasaporte|cedula profesional|identificacion oficial|\bine\b/,
  /poder notarial|nombramiento/,
  /\b(d r o|c\/se|c\.s\.e)\b/,
  /(registro|licencia) (estatal |municipal )?(de|del|como) (perito|director|corresponsable|valuador|consultor|tercer)/,
  /(perito|corresponsable|responsable de obra|consultor|valuador)\b.{0,70}\b(registro|reg\b|acreditacion)/,
  /certificado (digital|de sello|del? (la )?firma)|firma electronica|linea de captura|pase de caja/,
  /referencia (bancaria|de pago)|descuento|promocion/,
  /(\bley|reglamento|codigo|tarifa|norma|tablas? de valores)\b.{0,70}vigentes?/,
  /\bgracia\b|serie del certificado|exhibicion|parcialidad/,
  /aviso preventivo|extintor|recarga|fianza|garantia/,
  /dictamen (electrico|de gas|de instalacion)|carta de corresponsabilidad|capacitacion/,
  /(licencia|poliza|contrato|dictamen|constancia|permiso|registro|certificado|avaluo|visto bueno) (anterior|previ[oa]|original|que se (renueva|sustituye))/,
  /sustituye a|renueva a/,
  /poliza|escritura|arrendamiento|uso del? suelo|visto bueno|avaluo|recibo/,
);
const PAPER_LIST_HEADER_PATTERN = /^(?:documento|requisito|anexo)s?\b[^:\d]*$/;
const OTHER_SECTION_PATTERN =
  /^datos del? (?:perito|director|d\.?r\.?o|corresponsable|responsable|valuador)/;
const SELF_REFERENCE =
  /\b(el|la) presente|este documento|se (expide|extiende|emite|otorga|concede|autoriza|firma|dictamina|aprueba|libra|faculta)/;

const TIME_NOUN = compilePhrases(
  /vigen|valid|venc|duracion|periodo|plazo|termino|fecha|efectos|informacion|ejercicio|inicio/,
  /mediodia|ultimo|primero|expedicion|emision/,
  NUMBER_WORDS,
);
// A noun after an article, a caption, or a name such as "Registro de perito". The words in which a
// validity is stated are not subjects.
const SUBJECT_PATTERN = compilePhrases(
  buildPhrase`\b(el|la|los|las|del|sus?|una?)\s(?!${TIME_NOUN})[a-z]{4,}`,
  buildPhrase`^(?!${TIME_NOUN})[a-z\s]{4,40}:`,
  buildPhrase`^(?!${TIME_NOUN})[a-z]+\sde\s(?!${TIME_NOUN})[a-z]{4,}\s$`,
);

// In "Ampara la operación del negocio hasta…", the nouns are objects and the subject is the paper.
const IMPLIED_SUBJECT_PATTERN = /^(?:ampara|autoriza|faculta|rige|surte|(?:es )?valid[oa] para)\b/;

/** Whether the value at `span` belongs to a cited paper: "con carnet vigente al 4 de mayo". */
export function isAboutOtherSubject(layout, span, { label, definition }) {
  const sentence = getSentenceBefore(layout, span);
  const isCellLabel = label && (label.start < sentence.start || label.start > span.start);
  const line = getLineAt(layout, span.start);
  const isCell = line.block.length <= MAX_CELL_LINE_COUNT;
  if (isCell && isInOtherSection(line)) return true;
  const context = [
    isCell ? getRowTextBefore(line) : '',
    isCellLabel ? getLineAt(layout, label.start).folded : '',
    getFoldedText(layout, sentence),
  ]
    .join(' ')
    .slice(-SUBJECT_REACH);

  const getLastEnd = (...patterns) =>
    Math.max(...patterns.map((pattern) => findMatches(context, pattern).at(-1)?.end ?? -1));
  const ownEnd = getLastEnd(
    compilePhrases(...definition.titles),
    compilePhrases(definition.selfNames, SELF_REFERENCE),
  );
  return getLastEnd(OTHER_SUBJECT_PATTERN, getOtherTitlePattern(definition)) > ownEnd;
}

/**
 * Whether the sentence of a validity names the document itself, or has no subject at all. No list
 * of other subjects is complete, so a sentence about anything else must not decide a filing.
 */
export function isAboutItself(layout, span, { label, definition }) {
  if (isInListOfPapers(getLineAt(layout, span.start))) return false;
  const sentence = getSentenceBefore(layout, span);
  const opening = getOpening(layout, sentence, label);
  if (!hasMatch(opening, SUBJECT_PATTERN) || IMPLIED_SUBJECT_PATTERN.test(opening)) return true;
  const selfPattern = compilePhrases(
    SELF_REFERENCE,
    definition.selfNames,
    ...definition.durationLabels,
  );
  return [opening, getFoldedText(layout, sentence)].some((text) => hasMatch(text, selfPattern));
}

/** Returns the words before the `label` of a value, which is in its `sentence` or in another cell. */
function getOpening(layout, sentence, label) {
  if (!label) return getFoldedText(layout, sentence);
  if (isOverlapping(label, sentence)) return layout.folded.slice(sentence.start, label.start);
  return getFoldedText(layout, sentence) || getSentenceTextBefore(layout, label);
}

/** Whether the first column of the line's table is headed "Documento" or "Requisito". */
function isInListOfPapers(line) {
  const firstCell = listNeighbors(line, 'left').at(-1);
  for (let cell = firstCell?.above; cell?.right; cell = cell.above) {
    const isHeader = PAPER_LIST_HEADER_PATTERN.test(cell.folded) && !/\d/.test(cell.right.text);
    if (isHeader) return !isCaption(line.left);
  }
  return false;
}

function getRowTextBefore(line) {
  return listNeighbors(line, 'left')
    .map((cell) => cell.folded)
    .reverse()
    .join(' ');
}

function isInOtherSection({ above }) {
  return [above, above?.above].some((line) => line && OTHER_SECTION_PATTERN.test(line.folded));
}
