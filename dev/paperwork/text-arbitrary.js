import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import fc from 'fast-check';

const WORDS = `de del al y un dos treinta novecientos mil millones primero ultimo dias meses anos
  bimestre semestre ejercicio periodo vigencia vence pesos centavos calle av no s/n local lote piso km
  col norte bis`.split(/\s+/);
const SEPARATORS = [' ', ' ', ' ', '', '/', '-', '.', ',', ': ', ' $', '°', '(', ')', '#'];

const tokenArbitrary = fc.oneof(
  fc.constantFrom(...WORDS),
  fc.constantFrom(...MONTH_NAMES),
  fc.nat(32),
  fc.integer({ min: 2020, max: 2030 }),
  fc.nat(),
);

/** Random runs, in lower case, of the words and signs of dates, periods, amounts and addresses. */
export const documentTextArbitrary = fc
  .array(fc.tuple(tokenArbitrary, fc.constantFrom(...SEPARATORS)), { maxLength: 60, size: 'max' })
  .map((pairs) => pairs.flat().join(''));
