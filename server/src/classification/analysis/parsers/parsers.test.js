import { documentTextArbitrary } from '@lindero/dev/paperwork/text-arbitrary';
import { spellNumber } from '@lindero/dev/testing/spell-number';
import { addDays, isCalendarDate, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findAmounts } from './amounts.js';
import { findDates } from './dates.js';
import { addDuration, findDurations } from './durations.js';
import { findPeriods } from './periods.js';

describe('findDates', () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 30_000 })
    .map((dayCount) => addDays('1975-01-01', dayCount));
  const padNumber = (number) => String(number).padStart(2, '0');
  const listDates = (text) => findDates(text).map(({ date }) => date);

  test.each([
    '{dd}/{mm}/{yyyy}',
    '{dd}-{mm}-{yy}',
    '{yyyy}-{mm}-{dd}t09:41:17',
    '{dd}/{mon}/{yyyy}',
    '{dd} {mon} {yy}',
    '{d}de{month}del{yyyy}',
    '{month} {d} de {yyyy}',
    'a los {day} dias del mes de {month} del ano {year}',
    '{d} ({day}) de {month} de {yyyy} ({year})',
  ])('reads any date written as %s', (template) => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const { year, month, day } = splitCalendarDate(date);
        const monthName = MONTH_NAMES[month - 1];
        const parts = {
          d: day,
          dd: padNumber(day),
          day: spellNumber(day),
          mm: padNumber(month),
          mon: monthName.slice(0, 3),
          month: monthName,
          yy: padNumber(year % 100),
          yyyy: year,
          year: spellNumber(year),
        };

        expect(
          listDates(`fecha: ${template.replace(/\{(\w+)\}/g, (_, name) => parts[name])}.`),
        ).toEqual([date]);
      }),
    );
  });

  test.each([
    '31/02/2026',
    'marzo de 2026',
    'calle 5 de febrero 308',
    'clave 098-05-11-12-00',
    'oficio pn-26-03-07',
    'quince de marzo de dos mil veintiscis',
    'quince de marzo de dos mil treinta y circo',
  ])('finds no date in "%s"', (text) => {
    expect(listDates(text)).toEqual([]);
  });
});

describe('findAmounts', () => {
  const pesosArbitrary = fc.integer({ min: 1, max: 999_999_999 });
  const listAmounts = (text) => findAmounts(text).map(({ amount }) => amount);

  test('reads any formatted amount', () => {
    fc.assert(
      fc.property(pesosArbitrary, (pesos) => {
        expect(listAmounts(`total ${formatMxn(`${pesos}.50`)} m.n.`)).toEqual([`${pesos}.50`]);
      }),
    );
  });

  test('reads any amount in words', () => {
    fc.assert(
      fc.property(pesosArbitrary, (pesos) => {
        expect(listAmounts(`${spellNumber(pesos)} pesos 25/100 m.n.`)).toEqual([`${pesos}.25`]);
      }),
    );
  });

  test('reads separators that OCR confused', () => {
    expect(listAmounts('$6.500.000.00 y $41, 250. 00')).toEqual(['6500000.00', '41250.00']);
  });

  test.each(['1,250.00 m2', '16.00%', '$4,500.00 usd', 'folio 48,215'])(
    'finds no pesos in "%s"',
    (text) => {
      expect(listAmounts(text)).toEqual([]);
    },
  );
});

describe('findDurations', () => {
  test('reads any count of days in digits, in words or in both', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 999 }), (dayCount) => {
        const words = spellNumber(dayCount);
        for (const count of [dayCount, words, `${dayCount} (${words})`, `${words} (${dayCount})`])
          expect(findDurations(`por ${count} dias`)).toMatchObject([{ dayCount, monthCount: 0 }]);
      }),
    );
  });

  test.each(['un ano y medio', 'un ano y seis meses', '18 meses'])(
    'reads "%s" as 18 months',
    (text) => {
      expect(findDurations(text)).toMatchObject([{ monthCount: 18, isExact: true }]);
    },
  );
});

describe('findPeriods', () => {
  test('ends any run of bimesters with the last one', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2, max: 6 }),
        fc.integer({ min: 2000, max: 2099 }),
        (index, year) => {
          for (const text of [
            `bimestres 1 a ${index} de ${year}`,
            `bim. ${year}/0${index}`,
            `1° al ${index}° bimestre ${year}`,
          ])
            expect(findPeriods(text)).toMatchObject([{ year, lastMonth: 2 * index }]);
        },
      ),
    );
  });

  test('finds no third semester', () => {
    expect(findPeriods('tercer semestre 2026')).toEqual([]);
  });
});

test.each([
  ['findDates', findDates, ({ date }) => isCalendarDate(date)],
  ['findAmounts', findAmounts, ({ amount }) => /^\d{1,10}\.\d\d$/.test(amount)],
  [
    'findDurations',
    findDurations,
    (duration) => isCalendarDate(addDuration('2027-01-31', duration)),
  ],
  ['findPeriods', findPeriods, ({ lastMonth }) => lastMonth >= 1 && lastMonth <= 12],
])('%s returns only valid values for any text', (_, findValues, isValid) => {
  fc.assert(
    fc.property(documentTextArbitrary, (text) => {
      for (const value of findValues(text)) expect(value).toSatisfy(isValid);
    }),
  );
});
