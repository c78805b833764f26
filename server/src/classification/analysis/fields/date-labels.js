import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { findLabel, getFoldedText, getSentenceBefore } from '../layout/labels.js';
import { MONTH_SOURCE } from '../parsers/dates.js';
import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { isAboutOtherSubject } from './other-subjects.js';

const MAX_STANDALONE_BLOCK_LENGTH = 70;

export const VALIDITY_PHRASE =
  /vigen(cia|te)|valid(ez|[oa])\b|duracion|ampara|(surt[a-z]+|conserva(ra)?|produce) (sus? )?(efectos|valor)|buen[oa] (por|hasta)|en vigor|\bvale\b|\b(rigen?|regira)\b/;

const createRule = (role, reach, phrase, isWeak = false) => ({
  role,
  reach,
  pattern: compilePhrases(phrase),
  isWeak,
});

const DATE_RULES = [
  createRule(
    'other',
    30,
    /(limite|maxima|ultimo dia)( (de|para)( el)? pago)?|pago oportuno|pag(ue|ar|uese) (antes|hasta)( del?| el)?|antes del?|a mas tardar( el)?|vencimiento del? (pago|recibo|la prima)|corte|factura hasta( el)?/,
  ),
  createRule(
    'other',
    25,
    /(fecha (y hora )?de )?(impresion|impres[oa]|consulta|descarga|nacimiento|publicacion|publicad[oa]s?|reforma|sesion|cabildo|alta\b|apertura|inicio de (operaciones|actividades)|antiguedad|modificacion|constitucion|entregad[oa])/,
  ),
  createRule(
    'other',
    40,
    /(fecha de (la )?)?(solicitud|ingreso\b|recepcion|visita|inspeccion|verificacion|revision|recorrido|prelacion|solicitad[oa]|levantamiento|inscripcion|inscrit[oa]|antecedente)( [a-z]+ad[oa])?( (con|de|en) fecha)?/,
  ),
  createRule(
    'other',
    25,
    /(fecha del? )?(ultim[oa]|proxim[oa]|siguiente|primera?) (fecha de )?(pago|movimiento|lectura|vencimiento|actualizacion|expedicion|recibo)|(vigencia|pago|lectura|periodo|vencimiento|expedicion) (anterior|original)( del?)?|vencio|vencid[oa]|estuvo vigente( hasta)?|fechad[oa]|\bde fecha/,
  ),
  createRule(
    'expiry',
    30,
    /(fecha (de )?)?(vencimiento|caducidad|expiracion|terminacion|conclusion|finalizacion)|fecha (de )?(termino|fin(al)?\b)|(fin|termino) del? (la )?(vigencia|contrato|cobertura|plazo|arrendamiento)|limite de (vigencia|validez)|(concluir|terminar)(se)? a mas tardar el/,
  ),
  createRule(
    'expiry',
    42,
    /deja(ra)? de (surtir|tener|ser|estar) [a-z]+|\bcesa(n|ra|ran)?\b|(pierde|perdera) (su )?(vigencia|validez)|\b(venc(e|era|iendo)|caduca(ra)?|expira(ra)?|fenece(ra)?|conclu(ye|ira|yendo|ir)|termina(ra|ndo|r)?|finaliza(ra|ndo)?)(\b|(?=el))|^(termino|fin|venc|vto)\b$/,
  ),
  createRule('until', 34, /((valid[oa]|vigente|vigencia) )?(hasta|\bal( dia)?$)|^a$/),
  createRule(
    'start',
    34,
    /(fecha de )?inicio( del? (la )?(vigencia|contrato|cobertura))?|fecha inicial|a partir|desde|\b(inicia|comienza|comenza|empieza|empeza)|entra(ra)? en vigor|^del?$/,
  ),
  createRule(
    'unlabelled',
    12,
    /proxim[oa] (renovacion|revalidacion|refrendo|revision)|(renovar|revalidar|refrendar)(se)? (antes del?|a mas tardar( el)?)/,
  ),
  createRule('validity', 22, /vigen(cia|te)|validez|\bvig\b/),
  createRule(
    'issue',
    28,
    /((lugar y )?fecha( y hora)? (de )?)?(expedicion|emision|elaboracion|otorgamiento|autorizacion|aprobacion|generacion)|fecha (del? (la )?)(firma|resolucion|dictamen|certificado|certificacion|constancia|licencia|oficio|informe|documento|refrendo|revalidacion|renovacion|contrato|facturacion|exp\b)/,
  ),
  createRule(
    'issue',
    70,
    /\b(expedid|emitid|elaborad|generad|otorgad|firmad|suscrit|extendid|dad)[oa]\b|emitimos|(ha(ce|go) constar|certific[ao])(?= el$)|se (otorga|concede|autoriza|otorgo|expidio|emitio|elaboro)(?= el( dia)?$)|quedo registrad[oa]/,
  ),
  createRule(
    'issue',
    170,
    /se (expide|extiende|emite|firma|suscribe|acordo|resolvio)|\b(expido|extiendo|emito|firmo|firman|suscriben|resolvio)\b/,
  ),
  createRule('registration', 12, /fecha de registro|(registrad|autorizad|aprobad)[oa]/),
  createRule(
    'dateline',
    4,
    /(lugar y )?fecha( y hora)?$|[,.] (a|a los|al)$|\ba los$|(?<!(conclu|termin|venc|fenec|caduc|expir|inici|hasta).{0,40}), (siendo )?el( dia)?$|^[a-z\s.,]{3,60},$/,
    true,
  ),
];
const RANGE_CONNECTOR_PATTERN = compilePhrases(
  /^ ((a las )?\d\d(:\d\d)? (h[a-z]*)? )?(y )?(al?|hasta|-|\/)( (el|dia|mediodia|las|\d\d(:\d\d)?|h[a-z]*|del?))* $/,
);
const YEARLESS_START_PATTERN = compilePhrases(
  new RegExp(
    String.raw`(?<![\d:/-])(\d\d?o?|primero)(( (de )?(${MONTH_SOURCE})|/\d\d) (al?|hasta el|-)|\sal) $`,
  ),
);

/**
 * Adds to each of `dates` its `label` and `role`. The roles are `preferred` (one of the type's
 * `issueLabels`), `issue`, `registration`, `dateline`, `start`, `expiry`, `until`, `validity`,
 * `other` (a deadline, or a date of something else), `standalone` and `unlabelled`.
 * The last day of a range has the first as `rangeStart`.
 */
export function labelDates(layout, dates, definition) {
  const rules = [
    ...definition.issueLabels.map((phrase) => createRule('preferred', 45, phrase)),
    ...DATE_RULES,
  ];
  const labelledDates = dates.map((date) => {
    const label = findLabel(layout, date, { rules, peers: dates });
    const isForeign = isAboutOtherSubject(layout, date, { label, definition });
    const role = isForeign ? 'other' : getRole(layout, date, label);
    const rangeStart = role === 'other' ? undefined : findYearlessStart(layout, date);
    return { ...date, label, rangeStart, role: rangeStart ? 'until' : role };
  });
  labelledDates.forEach((date, index) => {
    const previous = labelledDates[index - 1];
    if (!previous || !isRange(layout, previous, date)) return;
    date.rangeStart = previous;
    date.role = previous.role === 'other' ? 'other' : 'until';
    if (previous.role !== 'other') previous.role = 'start';
  });
  return labelledDates;
}

/** Finds the "1 de enero al" of "del 1 de enero al 30 de junio de 2026". */
function findYearlessStart(layout, date) {
  const sentence = getSentenceBefore(layout, date);
  const [match] = findMatches(getFoldedText(layout, sentence), YEARLESS_START_PATTERN);
  return match && { start: sentence.start + match.start, end: date.start };
}

function getRole(layout, date, label) {
  if (label) return label.rule.role;
  const block = getBlockSpan(getLineAt(layout, date.start));
  return block.end - block.start <= MAX_STANDALONE_BLOCK_LENGTH ? 'standalone' : 'unlabelled';
}

function isRange(layout, first, second) {
  if (second.date <= first.date) return false;
  const connector = layout.folded.slice(first.end, second.start).replaceAll('\n', ' ');
  if (connector.length < 60 && hasMatch(connector, RANGE_CONNECTOR_PATTERN)) return true;
  // "Vigencia | 01/01/2026 | 31/12/2026", or a dash that OCR dropped.
  const hasNoOwnLabel = ['validity', 'standalone', 'unlabelled'].includes(second.role);
  const isSameLine = getLineAt(layout, first.start) === getLineAt(layout, second.start);
  return connector.trim() === '' && (isSameLine || first.role === 'validity') && hasNoOwnLabel;
}
