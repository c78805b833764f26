import { getLineAt } from '../layout/build-layout.js';
import { matchHeadings } from '../layout/headings.js';
import {
  getFoldedText,
  getSentenceTextBefore,
  hasStatement,
  isConditional,
} from '../layout/sentences.js';
import { findAmounts } from '../parsers/amounts.js';
import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';

const MIN_BILL_HEADING_PROMINENCE = 0.9;

/** Only a completed payment prints these. */
const PAID_PATTERN = compilePhrases(
  /pagad[oa]\b(?![\s:$]+0\.00| hasta)|cobrado|liquidad[oa]|enterad[oa]\b|entero (en|la)\b|\boperado/,
  /recibido[\s:]*\$|acusa recibo de \$|(importe|total) cubierto/,
  /recibi(mos|o)? de\b(?! (pago|agua|caja|ingres|cobro|predial|impuesto|servicio|consumo))/,
  /pagaste|abonaste|(recibimos|aplicamos|registramos) (su|tu|el) pago|confirmacion de pago|gracias por pagar (su|tu)|qued[oa] cubierto|gracias por (su|tu) pago/,
  /(pago|transaccion|operacion|cargo) (fue |ha sido |se )?(recibid|aplic|realiz|efectu|exitos|aprobad|registr|acredit|confirmad)/,
  /(importe|monto|efectivo|cantidad|suma|total) recibid[oa]|aprobada\b|certificacion de (pago|caja)/,
  /pago en una sola exhibicion|\bpue\b/,
);
/** A receipt prints these, and so do some bills. */
const RECEIPT_PATTERN = compilePhrases(
  /\bpago\b|\brecibo|comprobante de caja|cajer[oa]\b|\bticket/,
  /\bcontado\b|autorizacion bancaria|\befectivo[\s:$]+\d/,
);
const BILL_PATTERN = compilePhrases(
  /(a|por) pagar|pag(ue|ar|uese) antes|limite de pago|fecha limite|linea de captura/,
  /adeudo total|total (del )?adeudo|\bppd\b|\badeuda\b|ultimo dia (de|para)/,
  /se (le )?requiere\b|\bembargo\b|si ya pago|evite (el corte|la suspension)/,
  /\bvenc(e|imiento|ido)|valid[oa] hasta|referencia (bancaria|de pago)|si paga/,
  /lugares de pago|(donde|puede) pagar|\bpague\b|presente este|pago oportuno/,
);
const BILL_HEADING_PATTERN = compilePhrases(
  /estado de (cuenta|adeudo)/,
  /(aviso|notificacion|consulta|determinacion|liquidacion) de (adeudo|cobro|corte|suspension|pago)/,
  /(orden|formato( universal| multiple)?|ficha|propuesta|referencia) (de|para) pago/,
  /pre liquidacion|pase (a|de) caja/,
);
const DISCLAIMER_PATTERN = compilePhrases(
  /no (es|constituye|representa|sirve como|(es valido|tiene validez) como) (un |el )?(comprobante|recibo)(?! fiscal)/,
  /no (acredita|ampara|comprueba) (el |su )?pago(?! de)/,
);
const PAYMENT_DATE_LABEL_PATTERN = /pag|cobr|liquid|operacion|transaccion|aplicacion/;
const OVERDUE_PATTERN = /vencido|inmediato/;
const PAID_STAMP_PATTERN = /^pagad[oa]\b/;
// The "no" of "No. 4471" is not a negation.
const NUMBER_SIGN_PATTERN = /\bno\.? ?\S*\d/g;
const OTHER_PAYMENT_SUFFIX_PATTERN = /^[a-z]* (?:anterior|puntual|oportuno)/;
const PREVIOUS_PAYMENT_PATTERN =
  /ultimos? pago|(?:pago|periodo|mes|recibo|saldo) anterior|historial de pago/;
const NOT_THIS_PAYMENT_PATTERN = compilePhrases(
  /\b(no|ultimo|anterior|historial|ser|sera|ya|solo|unicamente|sello de|conserve|exija|debe|debera)\b/,
);

/** Returns `{ reason, keepsType }` when a tax or water bill does not show that it was paid. */
export function findPaymentProblem(layout, headings, issueDate) {
  const issueLabel = issueDate?.label ? getFoldedText(layout, issueDate.label) : '';
  const hasPaymentDate =
    PAYMENT_DATE_LABEL_PATTERN.test(issueLabel) && isThisPayment(layout, issueDate.label);
  const isPaid = hasPaymentDate || hasEvidence(layout, PAID_PATTERN);
  const isDisclaimed = hasStatement(layout, DISCLAIMER_PATTERN);
  const hasBillHeading =
    matchHeadings(headings, BILL_HEADING_PATTERN)[0]?.prominence >= MIN_BILL_HEADING_PROMINENCE;
  if (isDisclaimed || (hasBillHeading && !hasPaymentDate))
    return { reason: 'Parece un cobro sin pagar, no el comprobante de pago', keepsType: isPaid };
  const isBill = hasMatch(layout.folded, BILL_PATTERN);
  const isReceipt =
    issueDate && findAmounts(layout.folded).length > 0 && hasEvidence(layout, RECEIPT_PATTERN);
  if (isPaid || (isReceipt && !isBill)) return undefined;
  // OCR can miss a stamp, whereas a digital bill has none.
  const keepsType = !isBill || (layout.isScanned && !OVERDUE_PATTERN.test(layout.folded));
  return { reason: 'No encontramos el sello ni la constancia de pago', keepsType };
}

function hasEvidence(layout, pattern) {
  return findMatches(layout.folded, pattern).some((span) => isThisPayment(layout, span));
}

/** A bill also reports the previous payment, and says what a paid copy would bear. */
function isThisPayment(layout, span) {
  const line = getLineAt(layout, span.start);
  const before = getSentenceTextBefore(layout, span).replace(NUMBER_SIGN_PATTERN, '');
  const isStamp = PAID_STAMP_PATTERN.test(line.folded) && !/\p{Ll}/u.test(line.text);
  const nearbyLines = isStamp ? [] : [line.left, line.above, line.left?.above];
  return (
    !hasMatch(before, NOT_THIS_PAYMENT_PATTERN) &&
    !OTHER_PAYMENT_SUFFIX_PATTERN.test(layout.folded.slice(span.end, line.end)) &&
    !nearbyLines.some((nearby) => nearby && PREVIOUS_PAYMENT_PATTERN.test(nearby.folded)) &&
    !isConditional(layout, span)
  );
}
