import { isProcedureOpen, isProcedureOverdue } from '@lindero/domain/procedures';
import { hasRole } from '@lindero/domain/roles';
import { selectsStatuses } from '../parsing/document-conditions.js';
import { getDocumentNoun, inflectPhrase } from './grammar.js';

const MAX_FOLLOW_UP_COUNT = 3;
const MAX_EXAMPLE_COUNT = 6;

export const GENERAL_QUESTIONS = [
  '¿Qué es lo más urgente?',
  '¿Qué documentos vencen en los próximos 30 días?',
  '¿A qué inmuebles les faltan documentos?',
];

/** Returns questions that continue the answer of `query`, other than the one that it answers. */
export function suggestFollowUps(query, rows, portfolio) {
  const isOneProperty =
    rows.length > 0 && rows.every((row) => row.propertyId === rows[0].propertyId);
  if (isOneProperty || query.scope.ids.included.length === 1) return listPropertyFollowUps(query);
  if (rows.length > 0) return listPortfolioFollowUps(query, rows, portfolio);
  return GENERAL_QUESTIONS.slice(query.subject === 'urgency' ? 1 : 0);
}

function listPropertyFollowUps(query) {
  const { subject } = query;
  return [
    !selectsStatuses(query.conditions[0], 'faltante') && subject !== 'review' && '¿Qué le falta?',
    subject !== 'procedure' && '¿Qué trámites tiene abiertos?',
    subject !== 'overview' && '¿Cómo va su expediente?',
  ].filter(Boolean);
}

function listPortfolioFollowUps(query, rows, { propertiesById }) {
  const { subject, operation, scope, order, extractedField } = query;
  const getState = (row) => propertiesById.get(row.propertyId).state;
  const firstState = getState(rows[0]);
  const canSum =
    operation !== 'amount' &&
    !order &&
    !extractedField &&
    rows.every((row) => row.kind === subject && row.amount !== null);
  const canNarrow =
    subject !== 'passage' &&
    scope.ids.included.length === 0 &&
    rows.some((row) => getState(row) !== firstState);
  return [
    selectsStatuses(query.conditions[0], 'vigente') && '¿Y por vencer?',
    canSum && '¿Cuánto suman?',
    canNarrow && `¿Y en ${firstState}?`,
    subject === 'procedure' ? '¿Qué documentos están vencidos?' : '¿Qué trámites están atrasados?',
  ]
    .filter(Boolean)
    .slice(0, MAX_FOLLOW_UP_COUNT);
}

/** Returns questions for an empty chat. Each has rows in `portfolio`, unless it has no data at all. */
export function suggestExamples(
  { properties, propertiesById, documentTypesById, slots, procedures, today },
  actor,
) {
  const findSlot = (status) =>
    slots.find((slot) => slot.kind === 'required' && slot.status === status);
  const [expiredSlot, expiringSlot, missingSlot] = ['vencido', 'por_vencer', 'faltante'].map(
    findSlot,
  );
  const getProperty = (slot) => propertiesById.get(slot.propertyId);
  const describeSlot = (slot) => {
    const noun = getDocumentNoun(documentTypesById.get(slot.typeId));
    return `${inflectPhrase('{el}', noun, 1)} ${noun.singular} de ${getProperty(slot).name}`;
  };
  const awaitsActor = ({ stage, ownerId }) => stage === 'en_aprobacion' && ownerId !== actor.id;
  const candidates = [
    '¿Qué es lo más urgente?',
    expiredSlot && `¿Qué documentos están vencidos en ${getProperty(expiredSlot).state}?`,
    expiringSlot && `¿Cuándo vence ${describeSlot(expiringSlot)}?`,
    missingSlot && `¿Qué le falta a ${getProperty(missingSlot).name}?`,
    hasRole(actor, 'approver') && procedures.some(awaitsActor) && '¿Qué tengo por aprobar?',
    procedures.some((procedure) => procedure.ownerId === actor.id && isProcedureOpen(procedure)) &&
      '¿Qué trámites llevo?',
    procedures.some((procedure) => isProcedureOverdue(procedure, today)) &&
      '¿Qué trámites están atrasados?',
    properties.length > 0 && `¿Qué inmuebles tenemos en ${properties[0].state}?`,
    '¿Cómo va el portafolio?',
  ];
  return candidates.filter(Boolean).slice(0, MAX_EXAMPLE_COUNT);
}
