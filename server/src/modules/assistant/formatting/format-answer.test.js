import { createInMemoryAssistant } from '@lindero/dev/evaluations/assistant/in-memory-assistant';
import { SAMPLE_PORTFOLIO } from '@lindero/dev/evaluations/assistant/sample-portfolio';
import { describe, expect, test } from 'vitest';
import { MAX_LISTED_ROW_COUNT, NO_DATA_TEXT } from './format-answer.js';

const createAssistant = (changes) =>
  createInMemoryAssistant({ ...SAMPLE_PORTFOLIO, ...changes }, '2027-01-08');
const askQuestions = createAssistant();

test.each(
  Object.entries({
    '¿Qué licencias vencen en los próximos 60 días en Jalisco?':
      'Hay 2 licencias de funcionamiento que vencen de hoy al 9 de marzo en Jalisco.',
    'qué le falta a La Paz para que esté completo': 'Hay 2 documentos faltantes en Local La Paz.',
    'vencidos en Querétaro': 'No hay documentos vencidos en Querétaro.',
    'cuánto suman los prediales vencidos': 'Los 2 prediales vencidos suman $178,000.50.',
    'cuándo venció el seguro de Apodaca':
      'La póliza de seguro de Nave Apodaca venció hace 5 días, el 3 de enero de 2027.',
    '¿está vigente el seguro de Huinalá?': 'A Bodega Huinalá le falta la póliza de seguro.',
    'bodegas sin seguro vigente': 'Hay 2 inmuebles industriales sin póliza de seguro vigente.',
    'la póliza más cara': 'La póliza de seguro de mayor importe es la de Torre Niza: $220,000.00.',
    'quién lleva la licencia de Fresnos':
      'El trámite «Refrendo de licencia» de Plaza Los Fresnos está a cargo de Diego Salas.',
    'cuántos trámites hay': 'Hay 5 trámites en tu portafolio (4 abiertos).',
    'trámites por tipo': 'Hay 5 trámites: Trámite (3) y Renovación (2).',
    'revisiones por vencer': 'No hay revisiones por vencer.',
    'solicitudes excepto las rechazadas': 'Hay 2 solicitudes pendientes o aprobadas o retiradas.',
    'qué venció ayer': 'No hay documentos que hayan vencido ayer.',
    'qué subí hoy': 'Hay 18 documentos subidos hoy por Mariana Ríos.',
    'vencidos por estado': 'Hay 3 documentos vencidos: Nuevo León (2) y Jalisco (1).',
    'qué es lo más urgente':
      'Lo más urgente: 3 documentos vencidos, 1 documento que vence en 7 días o menos y 1 trámite atrasado.',
  }),
)('words the headline of "%s"', (question, expectedHeadline) => {
  expect(askQuestions(question).details.headline).toBe(expectedHeadline);
});

test('shows the open renewal of a document in its row', () => {
  const { rows } = askQuestions('licencias por vencer').details;

  expect(rows).toMatchObject([
    { kind: 'document', title: 'Plaza Los Fresnos', subtitle: '28 ene · renovación en aprobación' },
    { kind: 'document', title: 'Local La Paz', subtitle: '2 mar · sin renovación abierta' },
  ]);
});

test('names every slot that is not vigente in the state of an expediente', () => {
  const { text } = askQuestions('cómo va el expediente de La Paz');

  expect(text.match(/(?<=• ).*(?= de Local)/g)).toEqual([
    'Licencia de funcionamiento',
    'Escritura',
    'Póliza de seguro',
  ]);
});

test('names the pending items of a review', () => {
  const { headline } = askQuestions('qué falta para la compra del Marqués').details;

  expect(headline).toContain(
    '25% de avance. Pendiente: Levantamiento topográfico · Poderes del vendedor · Factibilidad de servicios',
  );
});

test('lists a closed procedure after the open ones', () => {
  const { rows } = askQuestions('trámites').details;

  expect(rows.at(-1).status).toBe('concluido');
});

test('gives the folio of a procedure', () => {
  const procedures = [{ ...SAMPLE_PORTFOLIO.procedures[0], referenceNumber: 'ZAP-118' }];

  const { emphasis } = createAssistant({ procedures })('folio del trámite de Fresnos').details;

  expect(emphasis).toBe('ZAP-118');
});

test('gives an extracted field with the document that it comes from', () => {
  const policy = {
    propertyKey: 'niza',
    typeKey: 'poliza_seguro',
    extracted: { insurer: 'Seguros del Valle' },
  };

  const { headline } = createAssistant({ documents: [policy] })('aseguradora de Niza').details;

  expect(headline).toBe('Aseguradora, según la póliza de seguro de Torre Niza: Seguros del Valle.');
});

test.each([
  'predial de Niza',
  'prediales vencidos',
  'trámites abiertos',
  'inmuebles',
  'vencidos en Sonora',
  'un chiste',
])('answers every follow-up that it suggests after "%s"', (question) => {
  const { followUps } = askQuestions(question).details;

  const texts = followUps.map((followUp) => askQuestions(question, followUp).text);

  expect(texts.length).toBeGreaterThan(0);
  expect(texts).not.toContain(NO_DATA_TEXT);
});

test.each([
  'pólizas vencidas',
  'trámites atrasados',
  'dirección de Apodaca',
  'qué le falta a Apodaca',
])('keeps to the one property of "%s" in the follow-ups that it suggests', (question) => {
  const { followUps } = askQuestions(question).details;

  const scopes = followUps.map(
    (followUp) => askQuestions(question, followUp).query.scope.ids.included,
  );

  expect(new Set(scopes.map(String))).toEqual(new Set(['apodaca']));
});

describe('a list longer than MAX_LISTED_ROW_COUNT', () => {
  const properties = Array.from({ length: MAX_LISTED_ROW_COUNT + 7 }, (_, index) => ({
    ...SAMPLE_PORTFOLIO.properties[0],
    key: `plaza${index}`,
  }));
  const answer = createAssistant({ properties, documents: [], procedures: [] })('inmuebles');

  test('ends its text with the number of omitted rows', () => {
    expect(answer.text).toMatch(/\nY 7 más\.$/);
  });

  test('keeps a chip for every row', () => {
    expect(answer.propertyIds).toHaveLength(properties.length);
  });
});
