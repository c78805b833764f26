/** An amount is a non-negative decimal string with two decimals, such as "12500.50". */
import { formatInteger } from './text.js';

// Ten integer digits is the range of the database's numeric(12, 2).
const MAX_INTEGER_DIGITS = 10;
const AMOUNT_PATTERN =
  /^(?:\$ ?)?([1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.(\d{0,2}))?(?: ?(?:mxn|m\.?n\.?|pesos))?$/i;

/**
 * Returns the amount in typed `text` ("$12,500.5"), or null. A comma is only a thousands
 * separator, so an ambiguous "12,50" is null.
 */
export function parseAmount(text) {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;
  const integerDigits = match[1].replaceAll(',', '').replace(/^0+(?=\d)/, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS) return null;
  return `${integerDigits}.${(match[2] ?? '').padEnd(2, '0')}`;
}

/** "$8,420.00" */
export function formatMxn(amount) {
  const [integerDigits, decimalDigits] = amount.split('.');
  return `$${formatInteger(integerDigits)}.${decimalDigits}`;
}

export function sumAmounts(amounts) {
  const totalCents = amounts.reduce((total, amount) => total + convertToCents(amount), 0n);
  const digits = String(totalCents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function convertToCents(amount) {
  return BigInt(amount.replace('.', ''));
}
