import { buildPhrase, hasMatch, listWords } from '../parsers/phrases.js';

const MAX_CAPTION_LENGTH = 42;

const CAPTION_WORD = listWords(`actividad, aforo, arrendador, arrendatario, asegurado, asunto,
  bimestre, calle, cargo, clave, cliente, cobertura, colonia, concepto, contratante, contribuyente,
  cuenta, datos, derechos, descripcion, desde, direccion del, domicilio, ejercicio, emision, estatus,
  expedicion, expediente, fecha, fiador, folio, forma, giro, hasta, horario, importe, inicio,
  inmueble, inquilino, medio de, modalidad, moneda, monto, nombre, numero, observaciones, periodo,
  persona, plazo, poliza, predio, prima, propietario, razon, resultado, rfc, solicitante, subtotal,
  superficie, tipo, titular, total, ubicacion, uso, usuario, valor, vence, vencimiento, vigencia,
  vigente, zona`);
// The only number in a caption is its index, or the hour of a policy's "Hasta las 12 h".
const CAPTION_PATTERN = buildPhrase`^(\w{1,3}[.)]\s)?${CAPTION_WORD}a?\b([^\d,]|12\s?h)*$`;

/** Whether `line` reads like the caption of a form field, as opposed to a value or a sentence. */
export function isCaption(line) {
  return (
    line.text.length <= MAX_CAPTION_LENGTH &&
    !/^\p{Ll}/u.test(line.text) &&
    hasMatch(line.folded, CAPTION_PATTERN)
  );
}
