/** Decides which properties the nouns, names and places of a question refer to. */
import { splitWordList } from '../lexicon/patterns.js';
import { listPropertyIdsByNameWord } from './portfolio-vocabulary.js';
import { hasNextWord, hasPreviousWord, hasTerm, isTerm, selectTerms } from './terms.js';

const UNKNOWN_PROPERTY = { tag: 'outOfScope' };
const NAME_LINK = /^((de|del|en)( (el|la|los|las))?|el|la|los|las)?$/;
const NAME_PREPOSITION = /\b(de|del|en|a|al)( (el|la|los|las))?$/;
const DEFINITE_DETERMINERS = splitWordList('el la del al nuestro nuestra');
const WORDS_BEFORE_CLASS = splitWordList(
  'que cual algun alguna un una cada ningun ninguna otro otra tipo es sea',
);

/**
 * Replaces each `propertyNoun` term. With a name ("la tienda de Polanco") or as a definite
 * description ("el cedis") it becomes a `property`; otherwise it becomes `noun:property` and, if
 * it narrows the properties, a `propertyClass`. A reference to no property is `outOfScope`.
 */
export function resolvePropertyReferences(terms, portfolio) {
  const resolvedTerms = [];
  for (let index = 0; index < terms.length; index += 1) {
    const [term, nextTerm] = terms.slice(index);
    if (isCityWithState(term, terms.slice(index + 1), portfolio)) {
      resolvedTerms.push(term);
      index += isTerm(nextTerm, 'separator') ? 2 : 1;
    } else if (term.namesakeIds && term.value?.prefersName) {
      resolvedTerms.push({ ...term, tag: 'property', value: term.namesakeIds });
    } else if (!isTerm(term, 'propertyNoun')) {
      resolvedTerms.push(resolveNamesake(term, terms, portfolio));
    } else if (isNamedBy(term, nextTerm, terms)) {
      resolvedTerms.push(createReference(term, listNamedProperties(term, nextTerm, portfolio)));
      index += 1;
    } else if (isDefiniteDescription(term, nextTerm, terms)) {
      resolvedTerms.push(
        createReference(term, selectByNoun(portfolio.properties, term, portfolio)),
      );
    } else {
      resolvedTerms.push(...createClassTerms(term, portfolio));
    }
  }
  return resolvedTerms.map((term, index) =>
    isConflictingName(resolvedTerms[index - 1], term, resolvedTerms) ? UNKNOWN_PROPERTY : term,
  );
}

/** A follow-up can inherit a property that has been archived since the previous question. */
export function rejectArchivedProperties(terms, { propertiesById }) {
  const isArchived = (id) => propertiesById.get(id).archived;
  return terms.map((term) =>
    isTerm(term, 'property') && term.value.some(isArchived) ? UNKNOWN_PROPERTY : term,
  );
}

export function isInPlace(property, place) {
  return place.names.includes(property[place.field]);
}

/** In "León, Gto." the state only locates the city. */
function isCityWithState(term, laterTerms, { properties }) {
  const stateTerm = laterTerms[isTerm(laterTerms[0], 'separator') ? 1 : 0];
  return (
    term.value?.field === 'municipality' &&
    stateTerm?.value?.field === 'state' &&
    properties.some(
      (property) => isInPlace(property, term.value) && isInPlace(property, stateTerm.value),
    )
  );
}

function isNamedBy(noun, nextTerm, terms) {
  if (!nextTerm || !NAME_LINK.test(nextTerm.precedingText)) return false;
  if (isTerm(nextTerm, 'property')) return true;
  const canBeName = isTerm(nextTerm, 'place', 'person') || nextTerm.namesakeIds !== undefined;
  return canBeName && refersToOneProperty(noun, terms);
}

/** False for the singular of "qué bodega", "alguna bodega" and "la bodega más cara". */
function refersToOneProperty(noun, terms) {
  const isIndefinite = hasPreviousWord(noun, ...WORDS_BEFORE_CLASS);
  return noun.isSingular && !isIndefinite && !hasTerm(terms, 'order');
}

function isDefiniteDescription(noun, nextTerm, terms) {
  const isSpecificNoun = noun.value.types.length > 0 || noun.value.prefersName;
  const hasRelativeClause = isTerm(nextTerm, 'negation') || hasNextWord(noun, 'que', 'con');
  return (
    isSpecificNoun &&
    refersToOneProperty(noun, terms) &&
    hasPreviousWord(noun, ...DEFINITE_DETERMINERS) &&
    (noun.value.prefersName || !hasRelativeClause)
  );
}

function listNamedProperties(noun, nameTerm, portfolio) {
  const { types } = noun.value;
  const namesakes = (nameTerm.namesakeIds ?? (isTerm(nameTerm, 'property') ? nameTerm.value : []))
    .map((id) => portfolio.propertiesById.get(id))
    .filter((property) => types.length === 0 || types.includes(property.type));
  if (namesakes.length > 0 || !isTerm(nameTerm, 'place')) return namesakes;
  const localProperties = portfolio.properties.filter((property) =>
    isInPlace(property, nameTerm.value),
  );
  return selectByNoun(localProperties, noun, portfolio);
}

/** Selects the properties that have the noun in their name or, failing that, its type. */
function selectByNoun(properties, noun, portfolio) {
  const { types, prefersName, nameWord } = noun.value;
  const namesakeIds = new Set(
    listPropertyIdsByNameWord(prefersName ? nameWord : noun.text.split(' ')[0], portfolio),
  );
  const namesakes = properties.filter((property) => namesakeIds.has(property.id));
  if (namesakes.length > 0) return namesakes;
  return properties.filter((property) => types.length === 0 || property.type === types[0]);
}

function createReference(noun, properties) {
  if (properties.length === 0) return UNKNOWN_PROPERTY;
  return { ...noun, tag: 'property', value: properties.map((property) => property.id) };
}

function createClassTerms(noun, portfolio) {
  const { types, prefersName, nameWord } = noun.value;
  const nounTerm = { ...noun, tag: 'noun', value: 'property' };
  if (prefersName && listPropertyIdsByNameWord(nameWord, portfolio).length > 0) {
    return [nounTerm, { ...noun, tag: 'propertyClass', value: { nameWord } }];
  }
  if (types.length === 0) return [nounTerm];
  return [nounTerm, { ...noun, tag: 'propertyClass', value: { type: types[0] } }];
}

/** A term has `namesakeIds` if its words are also in the names of those properties. */
function resolveNamesake(term, terms, portfolio) {
  const isProperty = term.namesakeIds && isUsedAsName(term, terms, portfolio);
  return isProperty ? { ...term, tag: 'property', value: term.namesakeIds } : term;
}

function isUsedAsName(term, terms, portfolio) {
  if (isTerm(term, 'person')) {
    return !hasTerm(terms, 'noun:procedure', 'noun:request', 'verb:own', 'verb:request');
  }
  const otherTerms = terms.filter((other) => other.text !== term.text);
  if (isTerm(term, 'place')) return isPlaceUsedAsName(term, otherTerms, portfolio);
  if (isTerm(term, 'documentType', 'noun', 'period')) return false;
  const isInNamePosition = NAME_PREPOSITION.test(term.precedingText) || term.nextWord === undefined;
  return isInNamePosition && !hasTerm(otherTerms, 'property', 'place');
}

/** "Apodaca" alone is the property Nave Apodaca; "en Apodaca" is the municipality. */
function isPlaceUsedAsName(term, otherTerms, { properties }) {
  const localProperties = properties.filter((property) => isInPlace(property, term.value));
  if (localProperties.length === 0) return true;
  if (hasPreviousWord(term, 'en') || hasTerm(otherTerms, 'propertyNoun', 'place')) return false;
  const isState = term.value.field === 'state' && !hasPreviousWord(term, 'a');
  return !isState || localProperties.every((property) => term.namesakeIds.includes(property.id));
}

/** "Plaza Fresnos Norte" is not Plaza Fresnos and Bodega Norte, but "Niza Roble y Olivos" is a list. */
function isConflictingName(previousTerm, term, terms) {
  return (
    isTerm(previousTerm, 'property') &&
    isTerm(term, 'property') &&
    NAME_LINK.test(term.precedingText) &&
    selectTerms(terms, 'property').length === 2
  );
}
