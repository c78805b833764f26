import { getLineAt } from '../layout/build-layout.js';
import { matchHeadings } from '../layout/headings.js';
import { getFoldedText, getSentenceBefore, isConditional } from '../layout/labels.js';
import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';

const MIN_BILL_HEADING_PROMINENCE = 0.9;

/** Only a completed payment prints these. */
const PAID_PATTERN = compilePhrases(
  /pagad[oa]\b|cobrado|liquidad[oa]|recibi(mos|o)? de\b(?! (pago|agua|caja|ingres|cobro|predial|impuesto|servicio|consumo))|pagaste|qued[o6] cubierto|gracias por (su|tu) pago/,
  /(pago|transaccion|operacion|cargo) (fue |ha sido |se )?(recibid|aplic|realiz|efectu|exitos|aprobad|registr|acredit|confirmad)|(importe|monto|efectivo) recibido|aprobada\b|certificacion de (pago|caja)|pago en una sola exhibicion|\bpue\b/,
);
/** A receipt prints these, and so do some bills. */
const RECEIPT_PATTERN = compilePhrases(
  /recibo (oficial|de (pago|caja|ingresos?))|comprobante de (pago|caja)|(forma|medio|metodo) de pago|cajer[oa]\b/,
);
const BILL_PATTERN = compilePhrases(
  /(a|por) pagar|pag(ue|ar|uese) antes|limite de pago|fecha limite|linea de captura|adeudo total|total (del )?adeudo|\bppd\b/,
);
const BILL_HEADING_PATTERN = compilePhrases(
  /estado de (cuenta|adeudo)|(aviso|notificacion|consulta|determinacion|liquidacion) de (adeudo|cobro|corte|suspension|pago)|(orden|formato( universal| multiple)?|ficha|propuesta|referencia) (de|para) pago|pre liquidacion|pase (a|de) caja/,
);
const DISCLAIMER_PATTERN = compilePhrases(
  /no (es|constituye|representa|sirve como|(es valido|tiene validez) como) (un |el )?(comprobante|recibo)(?! fiscal)|no (acredita|ampara|comprueba) (el |su )?pago(?! de)/,
);
const NOT_THIS_PAYMENT_PATTERN = compilePhrases(
  /\b(no|ultimo|anterior|historial|ser|sera|ya|solo|unicamente|sello de|conserve|exija|debe|debera)\b/,
);

/**
 * Returns `{ reason, keepsType }` when a tax or water bill does not show that it was paid.
 * `hasPaymentDate` is whether a date on it is labelled as the day of payment.
 */
export function findPaymentProblem(layout, headings, { hasPaymentDate }) {
  const isPaid = hasPaymentDate || hasEvidence(layout, PAID_PATTERN);
  const isDisclaimed = findMatches(layout.folded, DISCLAIMER_PATTERN).some(
    (span) => !isConditional(layout, span),
  );
  const hasBillHeading =
    matchHeadings(headings, BILL_HEADING_PATTERN)[0]?.prominence >= MIN_BILL_HEADING_PROMINENCE;
  if (isDisclaimed || (hasBillHeading && !hasPaymentDate))
    return { reason: 'Parece un cobro sin pagar, no el comprobante de pago', keepsType: isPaid };
  if (isPaid || (hasEvidence(layout, RECEIPT_PATTERN) && !hasMatch(layout.folded, BILL_PATTERN)))
    return undefined;
  return { reason: 'No encontramos el sello ni la constancia de pago', keepsType: true };
}

function hasEvidence(layout, pattern) {
  return findMatches(layout.folded, pattern).some((span) => {
    const { left, above } = getLineAt(layout, span.start);
    const sentence = getSentenceBefore(layout, span);
    const context = getFoldedText(layout, { start: sentence.start, end: span.start });
    const surroundings = `${left?.folded} ${above?.folded} ${layout.folded.slice(span.end, span.end + 25)}`;
    return (
      !hasMatch(context.replace(/\bno\.? ?\S*\d/g, ''), NOT_THIS_PAYMENT_PATTERN) &&
      !/ultimos? pago|pago anterior|(periodo|mes|recibo|ano) anterior|historial de pago/.test(
        surroundings,
      ) &&
      !isConditional(layout, span)
    );
  });
}
