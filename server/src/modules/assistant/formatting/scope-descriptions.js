/** Restates in Spanish which properties a query is about. */
import { capitalizeText, formatInteger, formatList } from '@lindero/domain/text';
import { inflectPhrase, joinPhrases, PLURAL_COUNT, prefixList, SUBJECT_NOUNS } from './grammar.js';

const MAX_NAMED_PROPERTY_COUNT = 4;

const PROPERTY_TYPE_PHRASES = {
  comercial: 'comercial{|es}',
  habitacional: 'habitacional{|es}',
  industrial: 'industrial{|es}',
  terreno: 'de tipo terreno',
  oficinas: 'de oficinas',
};

/** "de inmuebles industriales en Jalisco", or "" for the whole portfolio. */
export function describeScope(scope, portfolio) {
  const classes = describeClasses(scope.classes.included, PLURAL_COUNT);
  return joinPhrases([classes && `de inmuebles ${classes}`, describeLocation(scope, portfolio)]);
}

export function describeLocation({ ids, places, classes, previousIds }, { propertiesById }) {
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
  const excludedClasses = describeClasses(classes.excluded, PLURAL_COUNT);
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

export function describeClasses(classes, count) {
  return classes
    .map(({ type, nameWord }) =>
      type
        ? inflectPhrase(PROPERTY_TYPE_PHRASES[type], SUBJECT_NOUNS.property, count)
        : `con «${capitalizeText(nameWord)}» en el nombre`,
    )
    .join(' o ');
}
