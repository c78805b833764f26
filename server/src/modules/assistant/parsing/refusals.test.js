import { createInMemoryAssistant } from '@lindero/dev/evaluations/assistant/in-memory-assistant';
import { SAMPLE_PORTFOLIO } from '@lindero/dev/evaluations/assistant/sample-portfolio';
import { expect, test } from 'vitest';
import { NO_DATA_TEXT } from '../formatting/format-answer.js';
import { MAX_CONDITION_COUNT } from './refusals.js';

const askQuestions = createInMemoryAssistant(SAMPLE_PORTFOLIO, '2027-01-08');

test.each([
  ['an unknown property', 'predial de Plaza Galerías'],
  ['a known name with a noun of another type', 'predial de la Bodega Niza'],
  ['words from the names of two properties', 'expediente de Fresnos Niza'],
  ['a property in a city that has none', 'qué le falta a la bodega de Toluca'],
  ['an archived property', 'predial de Fresnillo'],
  ['a list of archived properties', 'inmuebles archivados'],
  ['an unknown person', 'trámites de Fernando'],
  ['a field that no document has', 'aseguradora de Torre Niza'],
  ['a request to change data', 'borra el predial de Niza'],
  ['an impossible date', 'qué vence el 31 de febrero'],
  ['a real word that resembles a known one', '¿cómo va el partido?'],
])('refuses %s', (description, question) => {
  expect(askQuestions(question).text).toBe(NO_DATA_TEXT);
});

test.each(
  Object.entries({
    hasUnknownWord: 'inmuebles con alberca que tengan el predial vencido',
    selectsNothing: 'hola, buenos días',
    hasUnusableTerm: '¿cuánto cuesta la revisión del Marqués?',
    hasUnusedNumber: 'prediales de 7',
    hasUnusedPeriod: '¿qué es lo más urgente en marzo?',
    hasUnusedNegation: 'trámites sin costo',
    hasNegatedUploader: 'documentos que no subió Mariana',
    hasUnusedAlternative: 'trámites atrasados o en borrador',
    listsSeveralSubjects: 'documentos vencidos y trámites atrasados',
    hasSeveralProcedureClauses: 'inmuebles con trámites abiertos y sin trámites atrasados',
    hasSeveralScopes: 'predial de Niza y póliza de Fresnos',
    hasScopeAsAlternative: 'inmuebles en Jalisco o con predial vencido',
    hasClosingDate: 'trámites concluidos en diciembre',
    hasUnusedAverage: 'promedio de documentos por inmueble',
    hasUnusedReviewOrder: 'la revisión más cara',
    hasUnusedPercentage: 'porcentaje de prediales vencidos',
    asksForDefinition: '¿qué es el predial?',
    asksAboutPlaceOrPerson: '¿quién es Diego?',
    asksGeneralKnowledge: '¿cuántos municipios tiene Jalisco?',
    asksForPartsOfProperty: '¿cuántos locales tiene Plaza Los Fresnos?',
    asksForValueOfProperty: '¿cuánto costó Torre Niza?',
    asksForOwnerOfProperty: '¿quién es el encargado de Torre Niza?',
    asksForPersonOfDocument: '¿con quién tenemos el seguro?',
    asksForFieldOfOtherSubject: 'aseguradora de los trámites',
    comparesExtractedField: 'inmuebles con aforo de más de 200',
    hasIsolatedKeyword: '¿cuántas subdivisiones tiene el Marqués?',
    hasVagueDocumentNoun: 'constancias vencidas',
    asksWhetherPropertyIsOpen: '¿está abierta Torre Niza?',
    quotesNoTitle: 'trámite de subdivisión de Niza',
    namesPlaceWithoutProperty: 'el predial de Toluca',
  }),
)('%s refuses "%s"', (ruleName, question) => {
  expect(askQuestions(question).refusalReason).toBe(ruleName);
});

test('refuses more than MAX_CONDITION_COUNT conditions', () => {
  const clauses = Array(MAX_CONDITION_COUNT + 1).fill('con predial vencido');

  const { refusalReason } = askQuestions(`inmuebles ${clauses.join(' o ')}`);

  expect(refusalReason).toBe('hasTooManyConditions');
});
