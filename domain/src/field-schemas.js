/** Field rules shared by the forms and the API. Their messages are shown to the user. */
import { z } from 'zod';
import { isCalendarDate } from './calendar-dates.js';
import { parseAmount } from './money.js';

const MAX_LEAD_DAYS = 365;
const MAX_LEAD_DAY_COUNT = 6;
const INVALID_AMOUNT_MESSAGE = 'Escribe un importe de 0 o más, como 12,500.00';
const INVALID_DATE_MESSAGE = 'Elige una fecha válida';
const INVALID_LEAD_DAYS_MESSAGE = `Los avisos van de 1 a ${MAX_LEAD_DAYS} días antes`;

// The message of a rule that has none. Those of zod's Spanish locale name types and enum values.
z.config({
  customError: ({ path }) =>
    path?.length > 0 ? `El dato «${path.join('.')}» no es válido` : 'La solicitud no es válida',
});

export const idSchema = z.guid('El identificador no es válido').toLowerCase();

export const calendarDateSchema = z
  .string(INVALID_DATE_MESSAGE)
  .refine(isCalendarDate, INVALID_DATE_MESSAGE);

/** Accepts a number or typed text, and outputs a decimal string. */
export const amountSchema = z
  .union([z.string(), z.number()], INVALID_AMOUNT_MESSAGE)
  .transform((value) => parseAmount(String(value)))
  .pipe(z.string(INVALID_AMOUNT_MESSAGE));

/** Outputs distinct lead days in descending order. */
export const leadDaysSchema = z
  .array(
    z
      .int(INVALID_LEAD_DAYS_MESSAGE)
      .min(1, INVALID_LEAD_DAYS_MESSAGE)
      .max(MAX_LEAD_DAYS, INVALID_LEAD_DAYS_MESSAGE),
  )
  .min(1, 'Elige al menos un aviso')
  .max(MAX_LEAD_DAY_COUNT, `Elige hasta ${MAX_LEAD_DAY_COUNT} avisos`)
  .transform((leadDays) => [...new Set(leadDays)].sort((first, second) => second - first));

/** The id of a row that a form selects. An unselected field holds an empty string. */
export function createSelectionSchema(requiredMessage) {
  return z.string(requiredMessage).min(1, requiredMessage).pipe(idSchema);
}

export function createRequiredTextSchema(maxLength, requiredMessage) {
  return createTextSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

/** Outputs null for blank text. An omitted field stays undefined. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength, 'Escribe un texto')
    .transform((text) => text || null)
    .nullish();
}

function createTextSchema(maxLength, typeMessage) {
  return z
    .string(typeMessage)
    .trim()
    .normalize('NFC')
    .max(maxLength, `Escribe hasta ${maxLength} caracteres`)
    .refine(isStorableText, 'El texto tiene caracteres no válidos');
}

/** PostgreSQL rejects NUL in text, and an unpaired surrogate in jsonb. */
function isStorableText(text) {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}
