import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import { distance } from 'fastest-levenshtein';

/**
 * The words that decide a type, a date's role or a refusal to file, and the real words one letter
 * away from them, which must stay as they are.
 */
const KEY_WORDS = `acreditacion administracion alcantarillado alineamiento anterior arrendador
  arrendamiento arrendatario asegurado autorizacion avaluo ayuntamiento bimestre bonificacion
  borrador cancelada cancelado caratula carnet catastral catastro certificado clausura comparable
  compraventa comprobante concluido constancia construccion contratante contribuyente cotizacion
  credencial dictamen domicilio edificacion ejercicio emision escritura establecimiento estructural
  expedicion expediente expide fecha folio funcionamiento gravamen gravamenes hasta
  improcedente impuesto indefinida inicial inmueble interior licencia limite local manifestacion
  manzana municipal municipio notificaciones numero pagado partir periodo perito permanente poliza
  predial primer prorrogar proteccion proyeccion publicada publicado refrendo requerimiento segundo
  seguridad semestre solicitante solicitud suelo tercer termina terminacion testimonio total
  trimestre ubicacion valida valido vencimiento vigencia vigente zonificacion
  tres cuatro cinco siete dieciseis diecisiete dieciocho diecinueve veintiuno veintidos veintitres
  veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve treinta sesenta noventa
  ciento`
  .split(/\s+/)
  .concat(MONTH_NAMES);

const KEY_WORDS_BY_SHAPE = new Map(KEY_WORDS.map((word) => [getWordShape(word), word]));
const MIN_FUZZY_WORD_LENGTH = 8;
const LONG_KEY_WORDS = KEY_WORDS.filter((word) => word.length >= MIN_FUZZY_WORD_LENGTH);

// Digits, the letters that resemble them, and the separators of an amount or a date.
const DIGIT_RUN_PATTERN =
  /(?<![a-z])(?:\$ ?)?[\dOolI](?:[\dOolI]|[.,] ?(?=[\dOo]{2})|[/-])*(?![a-z])/gi;
// The ordinal "1o" and the unit "L-4".
const CODE_WITH_LETTER_PATTERN = /^\do$|^[IiLl]+[/-]?\d{1,2}$/;
const LETTER_FOR_ONE_PATTERN = /(?<=[\d$])[lI]|(?<=\d)i(?=\d)|[lI](?=[.,]?\d)/g;

/** The arguments of `String.replace`, in order. Each comment shows text that its entry repairs. */
const REPAIRS = [
  // "0ctubre", "0ficio", "2d0", "AG0", "N0V"
  [/0(?=ct)|\b0(?=[a-z]{4,}\b)|(?<=\b\d[dtr])0\b|(?<=ag)0(?![1-9]\b)|(?<=n)0(?=v)/gi, 'O'],
  // "$l,2OO.00"
  [DIGIT_RUN_PATTERN, repairDigits],
  // "afios", because the recognition model has no "ñ"
  [/\b(a)(?:ni|fi|f|ri|h|ii|nf)(os?)\b/gi, '$1n$2'],
  // "avalio", where it misreads the "ú"
  [/\baval[a-z\d]{0,2}o\b(?<!avalado)/gi, (word) => matchCase('avaluo', word)],
  // "PAGAD0"
  [/(?<=\b[A-Z]{2,15})0(?=[A-Z]+\b|\b(?![/.]\d))/g, 'O'],
  // "pag6", but not "lote6"
  [/(?<=[a-z]{2})[06](?=[a-z]+\b|[ ,]|$)(?<!(?:lote|piso|local|nave|casa|bim|bimestre)6)/g, 'o'],
  // "VlGENClA", "Pl-4471"
  [/(?<=[A-Z])l(?=[A-Z]{2})|(?<=[A-Z]{2})l(?=[A-Z])|(?<=\b[A-Z])l(?=-\d)/g, 'I'],
  // "N0.88"
  [/\bN0\. ?/g, 'No. '],
  // "de1", "a1", "e109/NOV/2026"
  [/(?<=\b(?:d?e|a))1(?=\b|\d\d[/-]\w+[/-]\d)/g, 'l'],
  // "dc", "dcl"
  [/(?<![A-Za-z])dc(?=l?\b)/g, 'de'],
  // "FE8", "A8R"
  [/(?<=\bFE)8\b|(?<=\bA)8(?=R\b)/g, 'B'],
  // "inmueble.Vence"
  [/(?<=[a-z]{4}\.)(?=[A-Z][a-z])/g, ' '],
  // "Folio 447115/MAR/26"
  [/(?<=\d{3})(?=\d\d\/[A-Z]{3}\/\d\d)/g, ' '],
  // "15 de marzc de 2026"
  [/(?<=\d de )[a-z]{3,9}(?= del? \d{4})/gi, repairMonth],
  // "vigeneia"
  [/[a-z\d]{4,}/gi, repairWord],
  // "po1izade"
  [/\b[a-z\d]{4,20}(?=del?\b)/gi, repairWord],
  // "vigen cia"
  [/\b([a-z]+) (?=([a-z]+)\b)/gi, removeSpaceInKeyWord],
  // "l2 meses", "l5 de marzo de 2026", "l5-JUL-27"
  [/\b[lI](?=\d ?(?:meses|d.as|a.os|d. ?[a-z]{4,10} ?d.l? ?\d|[/-][a-z]{3,10}[/-]\d))/gi, '1'],
  // "bimestres l-6", "l nov. 2026"
  [/(?<=mestres?:? )l(?=-\d)|(?<!\S)l(?= (?:de )?[A-Za-z]{3,10}\.? (?:del? )?\d{4})/g, '1'],
];

/** Undoes the substitutions that OCR makes in numbers and in the words that the rules depend on. */
export function repairOcrText(text) {
  return REPAIRS.reduce((result, [pattern, repair]) => result.replace(pattern, repair), text);
}

function repairDigits(run) {
  if (!/\d/.test(run) || CODE_WITH_LETTER_PATTERN.test(run)) return run;
  return run.replace(/o/gi, '0').replace(LETTER_FOR_ONE_PATTERN, '1');
}

function removeSpaceInKeyWord(match, firstPart, secondPart) {
  return KEY_WORDS_BY_SHAPE.has(getWordShape(firstPart + secondPart)) ? firstPart : match;
}

function repairWord(word) {
  const lowerCaseWord = word.toLowerCase();
  const keyWord =
    KEY_WORDS_BY_SHAPE.get(getWordShape(word)) ??
    // A different ending is an inflection, not an error.
    LONG_KEY_WORDS.find(
      (candidate) =>
        candidate.endsWith(lowerCaseWord.slice(-1)) && distance(candidate, lowerCaseWord) === 1,
    );
  return keyWord && keyWord !== lowerCaseWord ? matchCase(keyWord, word) : word;
}

/** "junio" and "julio" are one letter apart, so only a single nearest month is a repair. */
function repairMonth(word) {
  const months = MONTH_NAMES.filter((name) => distance(name, word.toLowerCase()) <= 1);
  return months.length === 1 ? matchCase(months[0], word) : word;
}

/** Maps the characters that OCR confuses to one of them. */
function getWordShape(word) {
  return word
    .toLowerCase()
    .replace(/[l1j]/g, 'i')
    .replace(/[06]/g, 'o')
    .replaceAll('rn', 'm')
    .replaceAll('q', 'g')
    .replaceAll('f', 't')
    .replaceAll('c', 'e')
    .replaceAll('5', 's');
}

function matchCase(word, original) {
  if (!/[a-z]{2}/.test(original)) return word.toUpperCase();
  return /^[A-Z]/.test(original) ? word[0].toUpperCase() + word.slice(1) : word;
}
