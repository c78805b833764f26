import { createInMemoryAssistant } from '@lindero/dev/evaluations/assistant/in-memory-assistant';
import { SAMPLE_PORTFOLIO } from '@lindero/dev/evaluations/assistant/sample-portfolio';
import { normalizeText } from '@lindero/domain/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NO_DATA_TEXT } from '../formatting/format-answer.js';
import { CONCEPT_PATTERNS } from '../lexicon/concepts.js';
import { expandPatterns } from '../lexicon/patterns.js';

const askQuestions = createInMemoryAssistant(SAMPLE_PORTFOLIO, '2027-01-08');

/** Returns the answer's chips as sorted keys in one string, or "refused". */
function getChips(...questions) {
  const { text, propertyIds } = askQuestions(...questions);
  return text === NO_DATA_TEXT ? 'refused' : propertyIds.toSorted().join(' ');
}

const CHIPS_BY_TOPIC = {
  status: {
    '¿Qué documentos están vencidos?': 'apodaca fresnos',
    'q papeles estan x vencer': 'fresnos marques paz',
    '¿A quién le falta el seguro?': 'huinala paz',
    'inmuebles en regla': 'marques niza',
    'prediales vigentes': 'huinala niza paz',
    'prediales al corriente': 'huinala marques niza paz',
    'permisos de anuncios vigentes': 'fresnos',
    '¿no hay nada vencido?': 'apodaca fresnos',
  },
  spelling: {
    'polisas bencidas': 'apodaca',
    'predail de los frsenos': 'fresnos',
    'licencias porvencer': 'fresnos paz',
    'naves c/ predial vencido': 'apodaca',
  },
  'names and places': {
    'inmuebles en GDL': 'paz',
    'inmuebles en Zapopan, Jal.': 'fresnos',
    'predial de Apodaca': 'apodaca',
    'prediales en Apodaca': 'apodaca huinala',
    'dirección de la torre': 'niza',
    'expediente de la tienda de Zapopan': 'fresnos',
    'bodegas y terrenos': 'apodaca huinala marques',
    '¿qué inmueble tiene la clave catastral 14-120-337?': 'fresnos',
    'inmuebles en calle Marsella': 'paz',
  },
  time: {
    'qué vence en los próximos veinte días': 'fresnos marques',
    'qué vence entre 30 y 90 días': 'huinala paz',
    'qué vence en marzo': 'paz',
    'qué venció hace más de dos meses': 'apodaca',
    'qué venció en diciembre': 'fresnos',
  },
  amounts: {
    'prediales de más de cien mil pesos': 'apodaca niza',
    'pólizas entre 60 y 100 mil': 'apodaca fresnos',
    'prediales de al menos 70 mil y menos de 130 mil': 'huinala',
    'prediales de menos de 10 mil o más de 200 mil': 'marques niza',
  },
  negation: {
    'inmuebles sin seguro vigente': 'apodaca huinala paz',
    'inmuebles sin escritura ni seguro': 'paz',
    'inmuebles que no tienen nada vencido': 'huinala marques niza paz',
    'oficinas y terrenos sin avalúo': 'marques',
    'inmuebles que no estén en Jalisco ni en NL': 'marques niza',
    'vencidos menos los prediales': 'apodaca',
    'trámites abiertos que no sean de Diego': 'marques paz',
  },
  'several conditions': {
    'inmuebles con predial y seguro vencidos': 'apodaca',
    'inmuebles con predial o seguro vencido': 'apodaca fresnos',
    'seguro o predial vencido, ¿en qué inmuebles?': 'apodaca fresnos',
    'inmuebles con faltantes y sin trámites': 'huinala',
    'cuáles tienen faltantes pero ningún trámite': 'huinala',
    'licencias por vencer sin renovación': 'paz',
  },
  superlatives: {
    '¿dónde pagamos menos predial?': 'marques',
    'los 2 prediales más caros': 'apodaca niza',
    '¿qué licencia vence primero?': 'fresnos',
    '¿qué inmueble tiene más documentos vencidos?': 'apodaca',
  },
  procedures: {
    'trámites atrasados': 'apodaca',
    '¿qué trae Lupita?': 'marques',
    'mis pendientes': 'paz',
    '¿cómo va la subdivisión?': 'marques',
    '¿qué está esperando a la autoridad?': 'marques',
  },
  approvals: {
    '¿qué me toca autorizar?': 'fresnos',
    'trámites en aprobación': 'fresnos paz',
    'mis solicitudes': 'paz',
  },
  reviews: {
    'inmuebles en due diligence': 'marques niza',
    '¿ya está el levantamiento topográfico del Marqués?': 'marques',
  },
  circumstances: {
    'mañana hay auditoría en la plaza, ¿qué está vencido?': 'fresnos',
    'mañana viene el auditor, ¿qué tenemos vencido en Jalisco?': 'fresnos',
    'tengo al inspector en Nave Apodaca qué está vencido ahí': 'apodaca',
    'pásame las pólizas vencidas para la junta del lunes': 'apodaca',
  },
};

describe.each(Object.keys(CHIPS_BY_TOPIC))('%s', (topic) => {
  test.each(Object.entries(CHIPS_BY_TOPIC[topic]))('"%s" selects %s', (question, expectedChips) => {
    expect(getChips(question)).toBe(expectedChips);
  });
});

test("a function word in a user's name does not refer to that user", () => {
  const users = [...SAMPLE_PORTFOLIO.users, { key: 'ana', displayName: 'Ana A. Soto' }];
  const askWithInitial = createInMemoryAssistant({ ...SAMPLE_PORTFOLIO, users }, '2027-01-08');

  expect(askWithInitial('¿Qué le falta a La Paz?').query.subject).toBe('document');
});

describe('follow-ups', () => {
  test.each([
    ['vencidos en Nuevo León', '¿y en Jalisco?', 'fresnos'],
    ['prediales vencidos', '¿y por vencer?', 'marques'],
    ['qué vence en 10 días', 'ahora a 30', 'fresnos marques'],
    ['inmuebles con faltantes', 'nomás los comerciales', 'paz'],
    ['inmuebles con faltantes', '¿cuáles tienen escritura?', 'huinala'],
    ['pólizas vigentes', '¿cuánto suma todo?', 'fresnos niza'],
    ['predial de La Paz', '¿Qué le falta?', 'paz'],
    ['el predial más caro', '¿dónde queda?', 'niza'],
    ['inmuebles con vencidos', 'de esos, ¿cuáles tienen trámites en aprobación?', 'fresnos'],
    ['vencidos en Jalisco', '¿y en todo el portafolio?', 'apodaca fresnos'],
  ])('after "%s", "%s" selects %s', (previousQuestion, question, expectedChips) => {
    expect(getChips(previousQuestion, question)).toBe(expectedChips);
  });

  test.each([
    '¿Qué documentos están vencidos?',
    '¿Cómo va el portafolio?',
    '¿Qué es lo próximo que se vence?',
    '¿Cuál es el siguiente documento en vencer?',
  ])('"%s" inherits no filter', (question) => {
    expect(askQuestions('inmuebles con faltantes', question).text).toBe(
      askQuestions(question).text,
    );
  });

  test('a fragment after a refusal is refused', () => {
    expect(getChips('inmuebles con alberca', '¿y en Jalisco?')).toBe('refused');
  });
});

describe('for any question', () => {
  const answerableQuestion = fc.constantFrom(
    ...Object.entries(CHIPS_BY_TOPIC).flatMap(([topic, chips]) =>
      topic === 'circumstances' ? [] : Object.keys(chips),
    ),
  );
  const lexiconPhrase = fc.oneof(
    ...Object.values(CONCEPT_PATTERNS).map((patterns) =>
      fc.constantFrom(...expandPatterns(patterns)),
    ),
  );
  const commonPhrase = fc.constantFrom(
    ...'predial|seguro|Niza|inmuebles|bodegas|en Jalisco|Diego|en 30 días|más de 2|3|,|y'.split(
      '|',
    ),
  );
  const phraseSequence = fc
    .array(fc.oneof(lexiconPhrase, commonPhrase), { minLength: 1, maxLength: 5 })
    .map((phrases) => phrases.join(' '));
  const valueFragment = fc.constantFrom(
    ...'entre|más de|hasta|próximos|días|años|mil|de|marzo|29/02/|calle|c.p.|-|"|$|%'.split('|'),
  );
  const malformedQuestion = fc
    .array(
      fc.oneof(
        lexiconPhrase,
        valueFragment,
        fc.nat(),
        fc.double(),
        fc.string({ unit: 'grapheme' }),
      ),
    )
    .map((fragments) => fragments.join(' '));

  test('case, accents and courtesy do not change the answer', () => {
    fc.assert(
      fc.property(answerableQuestion, (question) => {
        const variant = `Hola, oye ${normalizeText(question).toUpperCase()} por favor, gracias`;
        expect(askQuestions(variant).text).toBe(askQuestions(question).text);
      }),
    );
  });

  test('an added unknown word causes a refusal, not the same answer', () => {
    fc.assert(
      fc.property(
        answerableQuestion,
        fc.constantFrom('azules', 'con helipuerto', 'de Wenceslao'),
        (question, words) => {
          expect(getChips(`${question} ${words}`)).toBe('refused');
        },
      ),
    );
  });

  test('any two sequences of known phrases give well-formed text', () => {
    fc.assert(
      fc.property(phraseSequence, phraseSequence, (previousQuestion, question) => {
        const { text, details } = askQuestions(previousQuestion, question);
        expect(text).not.toMatch(/undefined|null|NaN|false|[{}@|]| {2}/);
        expect(details.headline).toContain(details.emphasis ?? '');
      }),
      { numRuns: 300 },
    );
  });

  test('malformed text does not throw', () => {
    fc.assert(
      fc.property(answerableQuestion, malformedQuestion, (previousQuestion, question) => {
        expect(() => askQuestions(previousQuestion, question)).not.toThrow();
      }),
    );
  });
});
