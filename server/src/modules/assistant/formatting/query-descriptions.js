import { isDeepStrictEqual } from 'node:util';
import { formatList } from '@lindero/domain/text';
import {
  describeCondition,
  describeModifiers,
  describeRelatedCondition,
  getConditionNoun,
} from './condition-descriptions.js';
import { joinPhrases, PLURAL_COUNT, SUBJECT_NOUNS } from './grammar.js';
import { describeClasses, describeLocation, describeScope } from './scope-descriptions.js';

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
    : describeAlternatives(ownConditions, portfolio);
  const isLinked =
    subject === 'document' && conditions.some((condition) => condition.subject === 'procedure');
  const relation = relatedFilters && !isLinked ? 'de inmuebles' : '';
  return {
    noun,
    filters: joinPhrases([ownFilters, relation, relatedFilters, describeScope(scope, portfolio)]),
  };
}

/** "(entre prediales vencidos y pólizas de seguro por vencer)" */
function describeAlternatives(conditions, portfolio) {
  const phrases = conditions.map((condition) =>
    describeCondition(condition, PLURAL_COUNT, portfolio),
  );
  return `(entre ${formatList(phrases)})`;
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
