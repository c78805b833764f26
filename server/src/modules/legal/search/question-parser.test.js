import { STATE_NAMES } from '@lindero/domain/mexican-states';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAnnotations } from '../annotations.js';
import { readDataFile } from '../data-files.js';
import { createQuestionParser } from './question-parser.js';

const shippedData = {
  localities: await readDataFile('localities.json'),
  otherInstruments: await readDataFile('other-instruments.json'),
};
const parseQuestion = createQuestionParser({ ...shippedData, statutes: [] });

test('finds a state by its name and leaves it out of the terms', () => {
  fc.assert(
    fc.property(fc.constantFrom(...STATE_NAMES), (state) => {
      expect(parseQuestion(`¿Predial en ${state}?`)).toMatchObject({
        states: [state],
        terms: ['predial'],
      });
    }),
  );
});

test.each([
  ['un local en la Miguel Hidalgo', ['Ciudad de México']],
  ['una bodega en N.L.', ['Nuevo León']],
  ['un local en avenida Hidalgo, Zapopan', ['Jalisco']],
  ['¿Cuáles son las reglas en México para rentar sin contrato?', []],
])('the states of "%s" are %j', (question, states) => {
  expect(parseQuestion(question).states).toEqual(states);
});

test.each([
  ['art. 21 bis-12 de la ley de hacienda', '21 Bis 12'],
  ['artículo 10 A de la ley', '10 A'],
  ['¿Aplica el artículo 10 a los locales?', '10'],
  ['¿Puedo cobrar 2 meses de depósito según la ley?', null],
])('the article of "%s" is %s', (question, article) => {
  expect(parseQuestion(question).article).toBe(article);
});

test.each([
  ['¿Me conviene comprar o rentar?', true],
  ['¿Qué seguro es más barato?', true],
  ['¿En cuánto se renta un local?', true],
  ['¿Conviene inscribir el contrato?', false],
  ['¿Se adjudica al mejor postor?', false],
  ['¿Quién paga las mejoras?', false],
])('asksForAdvice of "%s" is %s', (question, expected) => {
  expect(parseQuestion(question).asksForAdvice).toBe(expected);
});

test('a subject needs another instrument only until its statute is imported', () => {
  const statutes = [{ title: 'Ley Federal del Trabajo', aliases: [] }];
  const parsers = [parseQuestion, createQuestionParser({ ...shippedData, statutes })];

  const results = parsers.map(
    (parse) => parse('¿Cuándo se paga el aguinaldo?').needsOtherInstrument,
  );

  expect(results).toEqual([true, false]);
});

test('no sample question of an annotation needs another instrument', async () => {
  const questions = [...(await readAnnotations()).values()].flatMap(
    (annotation) => annotation.questions,
  );

  expect(questions.filter((question) => parseQuestion(question).needsOtherInstrument)).toEqual([]);
});
