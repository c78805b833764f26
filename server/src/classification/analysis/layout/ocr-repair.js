import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import { distance } from 'fastest-levenshtein';

/**
 * The words that decide a type, a date's role or a refusal to file, and the real words one letter
 * away from them, which must stay as they are.
 */
const KEY_WORDS = `administracion alcantarillado alineamiento anterior arrendador arrendamiento
  arrendatario asegurado autorizacion avaluo ayuntamiento bimestre borrador cancelada cancelado
  caratula catastral catastro certificado clausura compraventa comprobante concluido constancia
  construccion contratante contribuyente cotizacion dictamen domicilio edificacion ejercicio emision
  escritura establecimiento estructural expedicion expediente funcionamiento gravamen gravamenes
  improcedente impuesto indefinida inmueble licencia manifestacion manzana municipal municipio
  notificaciones numero pagado periodo permanente poliza predial prorrogar proteccion refrendo
  requerimiento semestre
  seguridad solicitante solicitud terminacion termina testimonio ubicacion vencimiento vigencia
  vigente zonificacion dieciseis diecisiete dieciocho diecinueve veintiuno veintidos veintitres
  veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve treinta fecha limite hasta
  valido valida suelo total folio local interior bonificacion proyeccion partir tres cuatro siete sesenta noventa ciento`
  .split(/\s+/)
  .concat(MONTH_NAMES);

const KEY_WORDS_BY_SHAPE = new Map(KEY_WORDS.map((word) => [getWordShape(word), word]));
const MIN_FUZZY_WORD_LENGTH = 8;
const LONG_KEY_WORDS = KEY_WORDS.filter((word) => word.length >= MIN_FUZZY_WORD_LENGTH);

/** Undoes the substitutions that OCR makes in numbers and in the words that the rules depend on. */
export function repairOcrText(text) {
  return text
    .replace(/0(?=ct)|\b0(?=[a-z]{4,}\b)|(?<=\b\d[dtr])0\b|(?<=ag)0(?![1-9]\b)|(?<=n)0(?=v)/gi, 'O')
    .replace(
      /(?<![a-z])(?:\$ ?)?[\dOolI](?:[\dOolI]|[.,] ?(?=[\dOo]{2})|[/-])*(?![a-z])/gi,
      repairDigits,
    )
    .replace(/\b(a)(?:ni|fi|f|ri|h|ii|nf)(os?)\b/gi, '$1n$2')
    .replace(/\baval[a-z\d]{0,2}o\b(?<!avalado)/gi, (word) => matchCase('avaluo', word))
    .replace(/(?<=\b[A-Z]{2,15})0(?=[A-Z]+\b|\b(?![/.]\d))/g, 'O')
    .replace(
      /(?<=[a-z]{2})[06](?=[a-z]+\b|[ ,]|$)(?<!(?:lote|piso|local|nave|casa|bim|bimestre)6)/g,
      'o',
    )
    .replace(/(?<=[A-Z])l(?=[A-Z]{2})|(?<=[A-Z]{2})l(?=[A-Z])|(?<=\b[A-Z])l(?=-\d)/g, 'I')
    .replace(/\bN0\. ?/g, 'No. ')
    .replace(/(?<=\b(?:d?e|a))1\b/g, 'l')
    .replace(/\bFE8\b/g, 'FEB')
    .replace(/\b[lI](?=\d ?(?:meses|d.as|a.os|de [a-z]+ del? \d|\/[a-z]{3,10}\/\d))/gi, '1')
    .replace(/(?<=[a-z]{4}\.)(?=[A-Z][a-z])/g, ' ')
    .replace(/(?<=\d{3})(?=\d\d\/[A-Z]{3}\/\d\d)/g, ' ')
    .replace(/(?<=\d de )[a-z]{3,9}(?= del? \d{4})/gi, repairMonth)
    .replace(/[a-z\d]{4,}/gi, repairWord)
    .replace(/\b([a-z]+) (?=([a-z]+)\b)/gi, (match, firstPart, secondPart) =>
      KEY_WORDS_BY_SHAPE.has(getWordShape(firstPart + secondPart)) ? firstPart : match,
    );
}

function repairDigits(run) {
  const isOrdinal = /^\do$/.test(run);
  if (isOrdinal || !/\d/.test(run) || /^[IiLl]+[/-]?\d{1,2}$/.test(run)) return run;
  return run.replace(/o/gi, '0').replace(/(?<=[\d$])[lI]|(?<=\d)i(?=\d)|[lI](?=[.,]?\d)/g, '1');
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
