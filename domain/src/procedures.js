import { z } from 'zod';
import { countDaysBetween } from './calendar-dates.js';
import { formatDocumentTitle } from './documents.js';
import {
  amountSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createSelectionSchema,
  idSchema,
} from './field-schemas.js';
import { hasRole } from './roles.js';
import { formatCount, uncapitalizeText } from './text.js';

export const PROCEDURE_KIND_LABELS = { tramite: 'Trámite', renovacion: 'Renovación' };
export const PROCEDURE_KINDS = Object.keys(PROCEDURE_KIND_LABELS);

export const PROCEDURE_STAGE_LABELS = {
  borrador: 'Borrador',
  en_proceso: 'En proceso',
  en_espera_autoridad: 'En espera de autoridad',
  en_aprobacion: 'En aprobación',
  concluido: 'Concluido',
  cancelado: 'Cancelado',
};
export const PROCEDURE_STAGES = Object.keys(PROCEDURE_STAGE_LABELS);

/** The steps of the progress bar and the timeline, in order. */
export const PROGRESS_STAGES = PROCEDURE_STAGES.filter((stage) => stage !== 'cancelado');

/**
 * The stages that a user can choose from each open stage, the usual one first. Only a request
 * enters `en_aprobacion`, and only a decision or a withdrawal leaves it.
 */
const STAGE_TRANSITIONS = {
  borrador: ['en_proceso', 'cancelado'],
  en_proceso: ['en_espera_autoridad', 'concluido', 'cancelado'],
  en_espera_autoridad: ['concluido', 'en_proceso', 'cancelado'],
  en_aprobacion: [],
};
export const OPEN_STAGES = Object.keys(STAGE_TRANSITIONS);

const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 120;
const MAX_LINKED_DOCUMENT_COUNT = 100;
const INVALID_TITLE_MESSAGE = `Escribe un título de ${MIN_TITLE_LENGTH} a ${MAX_TITLE_LENGTH} caracteres`;

/** The `updatedAt` that a write is based on. Without it, the write is unconditional. */
const updatedAtSchema = z.iso
  .datetime({ offset: true, error: 'La fecha de actualización no es válida' })
  .optional();

export const newProcedureSchema = z.object({
  propertyId: createSelectionSchema('Elige el inmueble'),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, INVALID_TITLE_MESSAGE).min(
    MIN_TITLE_LENGTH,
    INVALID_TITLE_MESSAGE,
  ),
  kind: z.enum(PROCEDURE_KINDS, 'Elige el tipo de trámite'),
  ownerId: createSelectionSchema('Elige al responsable'),
  dueOn: calendarDateSchema,
  costMxn: amountSchema,
  authority: createOptionalTextSchema(120),
  referenceNumber: createOptionalTextSchema(60),
  documentIds: z
    .array(idSchema)
    .max(MAX_LINKED_DOCUMENT_COUNT, `Vincula hasta ${MAX_LINKED_DOCUMENT_COUNT} documentos`)
    .transform((documentIds) => [...new Set(documentIds)].sort())
    .optional(),
});

/** `documentIds` replaces the linked documents. */
export const procedureChangesSchema = newProcedureSchema
  .omit({ propertyId: true })
  .partial()
  .extend({ updatedAt: updatedAtSchema });

export const transitionSchema = z.object({
  stage: z.enum(PROCEDURE_STAGES, 'Elige una etapa'),
  note: createOptionalTextSchema(500),
  updatedAt: updatedAtSchema,
});

export const newExpenseSchema = z.object({
  concept: createRequiredTextSchema(120, 'Escribe el concepto'),
  amountMxn: amountSchema,
});

export const newCommentSchema = z.object({
  text: createRequiredTextSchema(2000, 'Escribe un comentario'),
});

export function isProcedureOpen(procedure) {
  return OPEN_STAGES.includes(procedure.stage);
}

export function isProcedureOverdue(procedure, today) {
  return isProcedureOpen(procedure) && procedure.dueOn < today;
}

/** Whether a pending request locks the stage and the cost. */
export function isProcedureLocked(procedure) {
  return procedure.stage === 'en_aprobacion';
}

export function getNextStages(stage) {
  return STAGE_TRANSITIONS[stage] ?? [];
}

/** The same rule applies to its stage, its expenses and requesting its approval. */
export function canEditProcedure(user, procedure) {
  return procedure.ownerId === user.id || hasRole(user, 'approver');
}

export function hasDifferentApprovedAmount({ approvedAmountMxn, costMxn }) {
  return approvedAmountMxn !== null && approvedAmountMxn !== costMxn;
}

/** "3 días de atraso" */
export function formatDelay(dueOn, today) {
  return `${formatCount(countDaysBetween(dueOn, today), 'día', 'días')} de atraso`;
}

/** Returns the procedure that makes the slot of `documentId` show "En trámite", or undefined. */
export function findOpenProcedure(procedures, documentId) {
  return procedures.find(
    (procedure) => isProcedureOpen(procedure) && procedure.documentIds.includes(documentId),
  );
}

/** Returns the fields with which "Renovar" prefills the form. The user supplies the cost. */
export function buildRenewalFields({ document, documentType, ownerId, today }) {
  const title = `Renovar ${uncapitalizeText(formatDocumentTitle(documentType, document.label))}`;
  return {
    propertyId: document.propertyId,
    title: title.slice(0, MAX_TITLE_LENGTH),
    kind: 'renovacion',
    ownerId,
    dueOn: document.expiresOn !== null && document.expiresOn > today ? document.expiresOn : today,
    costMxn: '0.00',
    documentIds: [document.id],
  };
}

/**
 * Returns the document whose new version the app asks for when a renewal is concluded, or
 * undefined. Filing that version supersedes the linked one, so the app asks only until then.
 */
export function findDocumentToRenew(procedure, documentsById) {
  if (procedure.kind !== 'renovacion') return undefined;
  const linkedDocuments = procedure.documentIds
    .map((documentId) => documentsById.get(documentId))
    .filter((document) => document && !document.deletedAt);
  if (linkedDocuments.some((document) => document.state === 'superseded')) return undefined;
  const [firstToExpire] = linkedDocuments
    .filter((document) => document.expiresOn !== null)
    .sort((first, second) => countDaysBetween(second.expiresOn, first.expiresOn));
  return firstToExpire ?? linkedDocuments[0];
}

/**
 * Returns `stageChanges` (oldest first) and then the stages still ahead, each with a `status` of
 * `done`, `current` or `upcoming`. An upcoming step has only `stage` and `status`.
 */
export function buildTimeline({ stage, stageChanges }) {
  const isOpen = isProcedureOpen({ stage });
  const visitedSteps = stageChanges.map((change, index) => ({
    ...change,
    status: isOpen && index === stageChanges.length - 1 ? 'current' : 'done',
  }));
  if (!isOpen) return visitedSteps;
  const upcomingSteps = PROGRESS_STAGES.slice(PROGRESS_STAGES.indexOf(stage) + 1)
    .filter((laterStage) => !stageChanges.some((change) => change.stage === laterStage))
    .map((laterStage) => ({ stage: laterStage, status: 'upcoming' }));
  return [...visitedSteps, ...upcomingSteps];
}
