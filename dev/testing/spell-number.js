const UNITS =
  `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
  dieciseis diecisiete dieciocho diecinueve veinte`.split(/\s+/);
const TENS = 'treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' ');
const IRREGULAR_HUNDREDS = { 1: 'ciento', 5: 'quinientos', 7: 'setecientos', 9: 'novecientos' };

/** Returns a positive integer in Spanish words, without accents. */
export function spellNumber(number) {
  const appendRest = (words, scale, separator = ' ') =>
    number % scale === 0 ? words : `${words}${separator}${spellNumber(number % scale)}`;
  const spellMultiple = (scale) => spellNumber(Math.floor(number / scale)).replace(/uno$/, 'un');

  if (number >= 1e6)
    return appendRest(number < 2e6 ? 'un millon' : `${spellMultiple(1e6)} millones`, 1e6);
  if (number >= 1e3) return appendRest(number < 2e3 ? 'mil' : `${spellMultiple(1e3)} mil`, 1e3);
  if (number === 100) return 'cien';
  if (number > 100)
    return appendRest(
      IRREGULAR_HUNDREDS[Math.floor(number / 100)] ?? `${spellMultiple(100)}cientos`,
      100,
    );
  if (number >= 30) return appendRest(TENS[Math.floor(number / 10) - 3], 10, ' y ');
  return UNITS[number] ?? `veinti${UNITS[number - 20]}`;
}
