import { createInMemoryAssistant } from '@lindero/dev/evaluations/assistant/in-memory-assistant';
import { SAMPLE_PORTFOLIO } from '@lindero/dev/evaluations/assistant/sample-portfolio';
import { expect, test } from 'vitest';

const askQuestions = createInMemoryAssistant(SAMPLE_PORTFOLIO, '2027-01-08');

test.each(
  Object.entries({
    '¿Quién debe predial?': 'inmuebles con predial vencido',
    '¿Cuándo debe salir el trámite del Marqués?': 'cuándo vence el trámite del Marqués',
    '¿Cuántas bodegas tenemos hoy?': 'cuántas bodegas',
    'Lista completa de bodegas': 'bodegas',
    '¿Qué más le falta a La Paz?': 'qué le falta a La Paz',
    'Listo, ahora los vencidos': 'vencidos',
    '¿Qué queda por palomear en la revisión del Marqués?': 'pendientes de la revisión del Marqués',
    '¿Qué trae vencido Nave Apodaca?': 'vencidos de Nave Apodaca',
    '¿Qué cantidad se pagó de predial en Niza?': 'importe del predial de Niza',
    '¿Qué me pidió aprobar Diego?': 'solicitudes de Diego que tengo por aprobar',
    '¿Qué me mandaron para aprobar?': 'qué tengo por aprobar',
    '¿Qué se nos viene en los próximos dos meses?': 'qué vence en los próximos 60 días',
    'Número de pólizas': 'cuántas pólizas',
    'Valor de la póliza de Niza': 'importe de la póliza de Niza',
    'Pólizas activas': 'pólizas vigentes',
    'Licencias por terminar': 'licencias por vencer',
    'Inmuebles activos': 'inmuebles',
    'Pólizas que ya se acabaron': 'pólizas vencidas',
    '¿Qué va atrasado?': 'trámites atrasados',
    '¿En qué estado está el trámite de Fresnos?': 'cómo va el trámite de Fresnos',
    'Los próximos documentos por vencer': 'documentos por vencer',
    'El último predial de Niza': 'predial de Niza',
    '¿Qué urge renovar?': 'documentos vencidos o por vencer',
    'Busca los prediales vencidos': 'prediales vencidos',
    '¿Cuánto fue el predial de este año de Niza?': 'importe del predial de Niza',
  }),
)('"%s" means "%s"', (question, unambiguousQuestion) => {
  const { query, text } = askQuestions(unambiguousQuestion);

  expect(query).not.toBeNull();
  expect(askQuestions(question).text).toBe(text);
});

test('"número" before a singular type asks for its folio', () => {
  const { query } = askQuestions('número de licencia de Fresnos');

  expect(query.extractedField).toBe('referenceNumber');
});
