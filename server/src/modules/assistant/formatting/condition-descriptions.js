/** Restates one condition of a query in Spanish. */
import { isDeepStrictEqual } from 'node:util';
import { APPROVAL_STATES } from '@lindero/domain/approvals';
import { addDays, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { formatLongDate } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { OPEN_STAGES } from '@lindero/domain/procedures';
import { SLOT_STATUSES } from '@lindero/domain/slots';
import { selectsStatuses } from '../parsing/document-conditions.js';
import {
  getDocumentNoun,
  inflectPhrase,
  joinPhrases,
  PLURAL_COUNT,
  prefixList,
  RENEWAL_NOUN,
  SUBJECT_NOUNS,
} from './grammar.js';

const STATUS_PHRASES = {
  vigente: 'vigente{|s}',
  por_vencer: 'por vencer',
  vencido: 'vencid@',
  faltante: 'faltante{|s}',
};
const STAGE_PHRASES = {
  borrador: 'en borrador',
  en_proceso: 'en proceso',
  en_espera_autoridad: 'en espera de autoridad',
  en_aprobacion: 'en aprobación',
  concluido: 'concluid@',
  cancelado: 'cancelad@',
};
const APPROVAL_STATE_PHRASES = {
  pending: 'pendiente{|s}',
  approved: 'aprobad@',
  rejected: 'rechazad@',
  withdrawn: 'retirad@',
};
const DATE_FIELD_PHRASES = { issuedOn: 'emitid@', uploadedOn: 'subid@' };

const MODIFIER_BUILDERS = {
  document: listDocumentModifiers,
  procedure: listProcedureModifiers,
  approval: listApprovalModifiers,
  review: listReviewModifiers,
};

export function getConditionNoun({ subject, typeIds, kinds }, { documentTypesById }) {
  if (subject === 'document' && typeIds.included.length === 1) {
    return getDocumentNoun(documentTypesById.get(typeIds.included[0]));
  }
  return subject === 'procedure' && kinds.included.length > 0
    ? RENEWAL_NOUN
    : SUBJECT_NOUNS[subject];
}

/** "con predial vencido", "sin trámites abiertos" */
export function describeRelatedCondition(condition, portfolio) {
  const { subject, typeIds, isNegated, countRange } = condition;
  const isOneSlot = subject === 'document' && typeIds.included.length === 1 && !countRange;
  if (isOneSlot && !isNegated) {
    const { singular } = getConditionNoun(condition, portfolio);
    if (selectsStatuses(condition, 'faltante')) return `sin ${singular}`;
    if (selectsStatuses(condition, 'vencido', 'faltante')) return `sin ${singular} vigente`;
  }
  const count = isOneSlot ? 1 : (countRange?.maximum ?? countRange?.minimum ?? PLURAL_COUNT);
  return joinPhrases([
    isNegated ? 'sin' : 'con',
    describeRange(countRange, String),
    describeCondition(condition, count, portfolio),
  ]);
}

export function describeCondition(condition, count, portfolio) {
  const { singular, plural } = getConditionNoun(condition, portfolio);
  return joinPhrases([
    count === 1 ? singular : plural,
    describeModifiers(condition, count, portfolio),
  ]);
}

export function describeModifiers(condition, count, portfolio) {
  const inflect = (template) =>
    inflectPhrase(template, getConditionNoun(condition, portfolio), count);
  const listTypeNames = (side) =>
    condition.typeIds[side].map((id) => portfolio.documentTypesById.get(id).name.toLowerCase());
  const namesTypeInNoun =
    condition.subject === 'document' && condition.typeIds.included.length === 1;
  const amountRange = describeRange(condition.amountRange, (amount) =>
    formatMxn(amount.toFixed(2)),
  );
  return joinPhrases([
    !namesTypeInNoun && prefixList('de', listTypeNames('included')),
    condition.keywords?.length > 0 && `sobre «${condition.keywords.join(' ')}»`,
    ...MODIFIER_BUILDERS[condition.subject](condition, inflect, portfolio),
    amountRange && `de ${amountRange}`,
    condition.kinds?.excluded.length > 0 && inflect('que no {es renovación|son renovaciones}'),
    prefixList(inflect('que no {es|son} de'), listTypeNames('excluded')),
  ]);
}

function listDocumentModifiers(condition, inflect, portfolio) {
  const { statuses, dateField, dateRange, uploaderIds, hasNoExpiry } = condition;
  const hasUploadDates = dateRange && dateField === 'uploadedOn';
  const filtersByStatus = statuses !== null && statuses.length < SLOT_STATUSES.length;
  return [
    filtersByStatus && inflect(statuses.map((status) => STATUS_PHRASES[status]).join(' o ')),
    dateRange && inflect(describeDates(dateRange, portfolio.today, DATE_FIELD_PHRASES[dateField])),
    prefixList(
      hasUploadDates ? 'por' : inflect('subid@ por'),
      listUserNames(uploaderIds, portfolio),
    ),
    hasNoExpiry && 'sin vencimiento',
    selectsStatuses(condition, 'vigente') && '(sin contar lo que está por vencer)',
  ];
}

function listProcedureModifiers(
  { stages, isOverdue, isDueSoon, dateRange, ownerIds },
  inflect,
  portfolio,
) {
  const isAnyOpenStage = isDeepStrictEqual(stages, OPEN_STAGES);
  return [
    isAnyOpenStage && !isOverdue && inflect('abiert@'),
    stages && !isAnyOpenStage && inflect(stages.map((stage) => STAGE_PHRASES[stage]).join(' o ')),
    isOverdue !== undefined && inflect(isOverdue ? 'atrasad@' : 'sin atraso'),
    isDueSoon && 'por vencer',
    dateRange && inflect(describeDates(dateRange, portfolio.today)),
    prefixList('a cargo de', listUserNames(ownerIds.included, portfolio)),
    prefixList(
      inflect('que no {está|están} a cargo de'),
      listUserNames(ownerIds.excluded, portfolio),
    ),
  ];
}

function listApprovalModifiers(
  { states, isForActor, requesterIds, onlyRequesterId, deciderIds, dateRange },
  inflect,
  portfolio,
) {
  return [
    states.length < APPROVAL_STATES.length &&
      inflect(states.map((state) => APPROVAL_STATE_PHRASES[state]).join(' o ')),
    isDeepStrictEqual(states, ['pending']) && (isForActor ? 'de tu aprobación' : 'de aprobación'),
    prefixList('por', listUserNames(deciderIds, portfolio)),
    dateRange && describeDates(dateRange, portfolio.today, 'con fecha'),
    prefixList(inflect('enviad@ por'), listUserNames(requesterIds.included, portfolio)),
    prefixList(inflect('no enviad@ por'), listUserNames(requesterIds.excluded, portfolio)),
    onlyRequesterId &&
      !requesterIds.included.includes(onlyRequesterId) &&
      'entre las que tú enviaste',
  ];
}

function listReviewModifiers(
  { isFinished, isOverdue, isDueSoon, dateRange, progressRange },
  inflect,
  { today },
) {
  return [
    isFinished !== undefined && inflect(isFinished ? 'terminad@' : 'en curso'),
    isOverdue && inflect('atrasad@'),
    isDueSoon && 'por vencer',
    dateRange && inflect(describeDates(dateRange, today)),
    progressRange && `con un avance de ${describeRange(progressRange, (percent) => `${percent}%`)}`,
  ];
}

/** "que vencen de hoy al 9 de marzo". Without `verb`, the dates are expiry or due dates. */
function describeDates({ from, to }, today, verb) {
  const hasEnded = to !== undefined && to < today;
  const phrase = verb ?? (hasEnded ? 'que venci{ó|eron}' : 'que vence{|n}');
  if (from === to) return `${phrase} ${formatDay(from, today)}`;
  if (!from) return `${phrase} hasta ${formatDay(to, today)}`;
  if (!to) return contractArticles(`${phrase} a partir de ${formatDay(from, today)}`);
  return contractArticles(`${phrase} de ${formatDay(from, today)} a ${formatDay(to, today)}`);
}

/** "hoy", "el 9 de marzo", "el 4 de diciembre de 2026" */
function formatDay(date, today) {
  if (date === today) return 'hoy';
  if (date === addDays(today, -1)) return 'ayer';
  return `el ${formatLongDate(date).replace(` de ${splitCalendarDate(today).year}`, '')}`;
}

function contractArticles(text) {
  return text.replace(' de el ', ' del ').replace(' a el ', ' al ');
}

function describeRange(range, formatValue) {
  if (!range) return '';
  const { minimum, maximum, excludesMinimum, excludesMaximum } = range;
  if (minimum !== undefined && maximum !== undefined && !excludesMinimum && !excludesMaximum) {
    return `entre ${formatValue(minimum)} y ${formatValue(maximum)}`;
  }
  const bounds = [
    minimum !== undefined && `${excludesMinimum ? 'más de' : 'al menos'} ${formatValue(minimum)}`,
    maximum !== undefined && `${excludesMaximum ? 'menos de' : 'hasta'} ${formatValue(maximum)}`,
  ];
  return joinPhrases(bounds, ' y ');
}

function listUserNames(userIds, { usersById }) {
  return userIds.map((id) => usersById.get(id).displayName);
}
