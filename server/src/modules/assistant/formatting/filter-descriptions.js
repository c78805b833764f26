/** Restates the filters of a query in Spanish. */
import { isDeepStrictEqual } from 'node:util';
import { APPROVAL_STATES } from '@lindero/domain/approvals';
import { addDays, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { formatLongDate } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { OPEN_STAGES } from '@lindero/domain/procedures';
import { SLOT_STATUSES } from '@lindero/domain/slots';
import { capitalizeText, formatInteger, formatList } from '@lindero/domain/text';
import {
  getDocumentNoun,
  inflectPhrase,
  joinPhrases,
  RENEWAL_NOUN,
  SUBJECT_NOUNS,
} from './grammar.js';

const MAX_NAMED_PROPERTY_COUNT = 4;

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
const PROPERTY_TYPE_PHRASES = {
  comercial: 'comercial{|es}',
  habitacional: 'habitacional{|es}',
  industrial: 'industrial{|es}',
  terreno: 'de tipo terreno',
  oficinas: 'de oficinas',
};
const DATE_FIELD_PHRASES = { issuedOn: 'emitid@', uploadedOn: 'subid@' };

const MODIFIER_BUILDERS = {
  document: listDocumentModifiers,
  procedure: listProcedureModifiers,
  approval: listApprovalModifiers,
  review: listReviewModifiers,
};

/**
 * Returns the `noun` of the query's rows, and the `filters` that follow `count` of that noun:
 * "vencidas en Jalisco".
 */
export function describeQuery(query, count, portfolio) {
  const { subject, scope, conditions } = query;
  const ownConditions = mergeAlternatives(
    conditions.filter((condition) => condition.subject === subject),
  );
  const relatedFilters = conditions
    .filter((condition) => condition.subject !== subject)
    .map((condition) => describeRelatedCondition(condition, portfolio))
    .join(query.requiresAllConditions || subject !== 'property' ? ' y ' : ' o ');
  if (subject === 'property') {
    const filters = [
      describeClasses(scope.classes.included, count),
      relatedFilters,
      describeLocation(scope, portfolio),
    ];
    return { noun: SUBJECT_NOUNS.property, filters: joinPhrases(filters) };
  }

  const isSingleCondition = ownConditions.length === 1;
  const noun = isSingleCondition
    ? getConditionNoun(ownConditions[0], portfolio)
    : SUBJECT_NOUNS[subject];
  const ownFilters = isSingleCondition
    ? describeModifiers(ownConditions[0], count, portfolio)
    : `(entre ${formatList(ownConditions.map((condition) => describeCondition(condition, 2, portfolio)))})`;
  const isLinked =
    subject === 'document' && conditions.some((condition) => condition.subject === 'procedure');
  const relation = relatedFilters && !isLinked ? 'de inmuebles' : '';
  return {
    noun,
    filters: joinPhrases([ownFilters, relation, relatedFilters, describeScope(scope, portfolio)]),
  };
}

/** "de inmuebles industriales en Jalisco", or "" for the whole portfolio. */
export function describeScope(scope, portfolio) {
  const classes = describeClasses(scope.classes.included, 2);
  return joinPhrases([classes && `de inmuebles ${classes}`, describeLocation(scope, portfolio)]);
}

export function getConditionNoun({ subject, typeIds, kinds }, { documentTypesById }) {
  if (subject === 'document' && typeIds.included.length === 1) {
    return getDocumentNoun(documentTypesById.get(typeIds.included[0]));
  }
  return subject === 'procedure' && kinds.included.length > 0
    ? RENEWAL_NOUN
    : SUBJECT_NOUNS[subject];
}

/** Merges conditions that differ only in status or only in type, so that they share one noun. */
function mergeAlternatives(conditions) {
  if (conditions.length < 2) return conditions;
  const [first] = conditions;
  const differOnlyIn = (field) =>
    conditions.every((other) => isDeepStrictEqual({ ...other, [field]: first[field] }, first));
  if (differOnlyIn('typeIds')) {
    const included = [...new Set(conditions.flatMap((condition) => condition.typeIds.included))];
    return [{ ...first, typeIds: { ...first.typeIds, included } }];
  }
  const statuses = [...new Set(conditions.flatMap((condition) => condition.statuses))];
  return differOnlyIn('statuses') && !statuses.includes(null)
    ? [{ ...first, statuses }]
    : conditions;
}

function describeLocation({ ids, places, classes, previousIds }, { propertiesById }) {
  const listNames = (side) => {
    const names = ids[side]
      .slice(0, MAX_NAMED_PROPERTY_COUNT)
      .map((id) => propertiesById.get(id).name);
    const omittedCount = ids[side].length - names.length;
    if (omittedCount > 0) names.push(`${formatInteger(omittedCount)} más`);
    return side === 'included' && names.length > 0
      ? names
      : [...names, ...places[side].map((place) => place.names[0])];
  };
  const excludedClasses = describeClasses(classes.excluded, 2);
  const exclusions = [
    ...listNames('excluded'),
    excludedClasses && `los inmuebles ${excludedClasses}`,
  ].filter(Boolean);
  return joinPhrases([
    prefixList('en', listNames('included')),
    previousIds && 'entre los inmuebles de la respuesta anterior',
    exclusions.length > 0 && `(sin contar ${formatList(exclusions)})`,
  ]);
}

function describeClasses(classes, count) {
  return classes
    .map(({ type, nameWord }) =>
      type
        ? inflectPhrase(PROPERTY_TYPE_PHRASES[type], SUBJECT_NOUNS.property, count)
        : `con «${capitalizeText(nameWord)}» en el nombre`,
    )
    .join(' o ');
}

/** "con predial vencido", "sin trámites abiertos" */
function describeRelatedCondition(condition, portfolio) {
  const { subject, typeIds, isNegated, countRange } = condition;
  const isOneSlot = subject === 'document' && typeIds.included.length === 1 && !countRange;
  const absence = { faltante: '', 'vencido,faltante': 'vigente' }[condition.statuses];
  if (isOneSlot && !isNegated && absence !== undefined) {
    return joinPhrases(['sin', getConditionNoun(condition, portfolio).singular, absence]);
  }
  const count = isOneSlot ? 1 : (countRange?.maximum ?? countRange?.minimum ?? 2);
  return joinPhrases([
    isNegated ? 'sin' : 'con',
    describeRange(countRange, String),
    describeCondition(condition, count, portfolio),
  ]);
}

function describeCondition(condition, count, portfolio) {
  const { singular, plural } = getConditionNoun(condition, portfolio);
  return joinPhrases([
    count === 1 ? singular : plural,
    describeModifiers(condition, count, portfolio),
  ]);
}

function describeModifiers(condition, count, portfolio) {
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

function listDocumentModifiers(
  { statuses, dateField, dateRange, uploaderIds, hasNoExpiry },
  inflect,
  portfolio,
) {
  const filtersByStatus = statuses !== null && statuses.length < SLOT_STATUSES.length;
  return [
    filtersByStatus && inflect(statuses.map((status) => STATUS_PHRASES[status]).join(' o ')),
    dateRange && inflect(describeDates(DATE_FIELD_PHRASES[dateField], dateRange, portfolio.today)),
    prefixList(inflect('subid@ por'), listUserNames(uploaderIds, portfolio)),
    hasNoExpiry && 'sin vencimiento',
    statuses?.join() === 'vigente' && '(sin contar lo que está por vencer)',
  ];
}

function listProcedureModifiers(
  { stages, isOverdue, isDueSoon, dateRange, ownerIds },
  inflect,
  portfolio,
) {
  const isAnyOpenStage = stages?.join() === OPEN_STAGES.join();
  return [
    isAnyOpenStage && !isOverdue && inflect('abiert@'),
    stages && !isAnyOpenStage && inflect(stages.map((stage) => STAGE_PHRASES[stage]).join(' o ')),
    isOverdue !== undefined && inflect(isOverdue ? 'atrasad@' : 'sin atraso'),
    isDueSoon && 'por vencer',
    dateRange && inflect(describeDates(undefined, dateRange, portfolio.today)),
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
    states.includes('pending') && (isForActor ? 'de tu aprobación' : 'de aprobación'),
    prefixList('por', listUserNames(deciderIds, portfolio)),
    dateRange && describeDates('con fecha', dateRange, portfolio.today),
    prefixList(inflect('enviad@ por'), listUserNames(requesterIds.included, portfolio)),
    prefixList(inflect('no enviad@ por'), listUserNames(requesterIds.excluded, portfolio)),
    onlyRequesterId &&
      !requesterIds.included.includes(onlyRequesterId) &&
      'entre las que tú enviaste',
  ];
}

function listReviewModifiers(
  { isFinished, isOverdue, dateRange, progressRange },
  inflect,
  { today },
) {
  return [
    isFinished !== undefined && inflect(isFinished ? 'terminad@' : 'en curso'),
    isOverdue && inflect('atrasad@'),
    dateRange && inflect(describeDates(undefined, dateRange, today)),
    progressRange && `con un avance de ${describeRange(progressRange, (percent) => `${percent}%`)}`,
  ];
}

/** "que vencen de hoy al 9 de marzo". Without `verb`, the dates are expiry or due dates. */
function describeDates(verb, { from, to }, today) {
  const formatDay = (preposition, date) => {
    const dayName = { [today]: 'hoy', [addDays(today, -1)]: 'ayer' }[date];
    const longDate = formatLongDate(date).replace(` de ${splitCalendarDate(today).year}`, '');
    return joinPhrases([preposition, dayName ?? `el ${longDate}`]).replace(
      /^(de|a) el/,
      (_, word) => (word === 'a' ? 'al' : 'del'),
    );
  };
  const phrase = verb ?? (to < today ? 'que venci{ó|eron}' : 'que vence{|n}');
  if (from === to) return `${phrase} ${formatDay('', from)}`;
  if (!from) return `${phrase} ${formatDay('hasta', to)}`;
  return `${phrase} ${to ? `${formatDay('de', from)} ${formatDay('a', to)}` : `a partir ${formatDay('de', from)}`}`;
}

function describeRange(range, formatValue) {
  if (!range) return '';
  const { minimum, maximum, isExclusive } = range;
  if (maximum === undefined)
    return `${isExclusive ? 'más de' : 'al menos'} ${formatValue(minimum)}`;
  if (minimum === undefined) return `${isExclusive ? 'menos de' : 'hasta'} ${formatValue(maximum)}`;
  return `entre ${formatValue(minimum)} y ${formatValue(maximum)}`;
}

function listUserNames(userIds, { usersById }) {
  return userIds.map((id) => usersById.get(id).displayName);
}

function prefixList(prefix, items) {
  return items.length > 0 ? `${prefix} ${formatList(items)}` : '';
}
