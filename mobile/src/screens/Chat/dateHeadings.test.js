import { getDateHeading } from './dateHeadings.js';

const TODAY = '2027-01-08';
const TODAY_EXCHANGE = { answer: { createdAt: '2027-01-08T18:00:00Z' } };
const YESTERDAY_EXCHANGE = { answer: { createdAt: '2027-01-08T03:00:00Z' } };

test('a conversation that started today has no heading', () => {
  expect(getDateHeading(TODAY_EXCHANGE, undefined, TODAY)).toBeNull();
});

test('an earlier exchange has its date in Mexico City', () => {
  expect(getDateHeading(YESTERDAY_EXCHANGE, undefined, TODAY)).toBe('7 de enero de 2027');
});

test('the second exchange of a date has no heading', () => {
  expect(getDateHeading(YESTERDAY_EXCHANGE, YESTERDAY_EXCHANGE, TODAY)).toBeNull();
});

test('a pending question after an earlier date has "Hoy"', () => {
  expect(getDateHeading({}, YESTERDAY_EXCHANGE, TODAY)).toBe('Hoy');
});
