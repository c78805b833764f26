/** The rules that refuse a question because the organization's data cannot answer it. */
import { getTitleWords } from './portfolio-vocabulary.js';
import { isInPlace } from './property-references.js';
import {
  DOCUMENT_HEADS,
  findTerm,
  getPreviousTerm,
  hasNextWord,
  hasTerm,
  hasText,
  isTerm,
  omitTerms,
  REVIEW_HEADS,
  selectTerms,
} from './terms.js';
import { UNUSED_TERM_RULES } from './unused-terms.js';

export const MAX_CONDITION_COUNT = 6;

const DOCUMENT_CUES = [
  ...DOCUMENT_HEADS,
  'status',
  'verb:expire',
  'verb:upload',
  'extractedField',
  'ask:worth',
];
const WORKFLOW_CUES = ['stage', 'decision', 'person', 'keyword', 'verb:own', 'verb:request'];
const PROPERTY_CUES = ['property', 'place', 'previousResult', 'field', 'group'];
const SUMMARY_CUES = ['ask:progress', 'ask:summary', 'ask:urgent', 'ask:percent'];

const REFUSAL_RULES = {
  isOutOfScope: ({ has }) => has('outOfScope', 'circumstance'),

  // Reviews are not loaded yet, so a word that could name one or its items is checked at execution.
  hasUnknownWord({ query, has }) {
    const canNameReview = has(...REVIEW_HEADS, 'noun:item') || (has('property') && !has('ask'));
    return (
      has('unknown') &&
      (!canNameReview || query.conditions.some((condition) => condition.isNegated))
    );
  },

  selectsNothing: ({ has }) =>
    !has(
      'noun',
      ...REVIEW_HEADS,
      ...DOCUMENT_CUES,
      ...WORKFLOW_CUES,
      ...PROPERTY_CUES,
      ...SUMMARY_CUES,
    ),

  // Each condition is one pass over the portfolio.
  hasTooManyConditions: ({ query }) => query.conditions.length > MAX_CONDITION_COUNT,

  ...UNUSED_TERM_RULES,

  // "¿Qué es el predial?"
  asksForDefinition: ({ terms }) =>
    omitTerms(terms, 'which', 'documentType', 'noun', 'separator').length === 0 &&
    terms.some((term) => hasText(term, 'que') && hasNextWord(term, 'es', 'son')),

  // "¿Dónde queda Monterrey?", "¿quién es Diego?"
  asksAboutPlaceOrPerson: ({ terms, has }) =>
    has('ask:where', 'ask:when', 'ask:who') &&
    omitTerms(terms, 'ask', 'place', 'person', 'separator').length === 0,

  // "¿Cuántos municipios tiene Jalisco?", "¿cuántos días tiene febrero?"
  asksGeneralKnowledge: ({ terms, has }) =>
    has('group', 'ask:when') &&
    hasText(findTerm(terms, 'with'), 'tiene') &&
    !has('noun', 'property', 'person', 'documentType', 'status', 'keyword'),

  // "¿Cuántos locales tiene Plaza Fresnos?"
  asksForPartsOfProperty: ({ query, has }) =>
    query.subject === 'property' &&
    query.scope.ids.included.length === 1 &&
    (has('propertyClass') ? has('ask:count', 'with') : has('ask:count') && !has('noun')),

  // "¿Cuánto costó la bodega?", "el inmueble más antiguo"
  asksForValueOfProperty: ({ query, has }) =>
    query.subject === 'document' && !has(...DOCUMENT_CUES, 'negation:without'),

  // "¿Quién es el encargado de la sucursal?" Only a procedure has an owner.
  asksForOwnerOfProperty: ({ has }) =>
    has('ask:owner') &&
    !has('noun:procedure', 'documentType', 'self', 'order', 'status', ...WORKFLOW_CUES),

  // "¿Con quién tenemos el seguro?"
  asksForPersonOfDocument: ({ query, has }) =>
    query.subject === 'document' && has('ask:who') && !has('verb:upload', 'extractedField'),

  asksForFieldOfOtherSubject: ({ query: { subject, order }, has }) =>
    (has('extractedField') &&
      subject !== 'document' &&
      !(subject === 'procedure' && has('extractedField:referenceNumber'))) ||
    (has('field') && (subject !== 'property' || order !== null)) ||
    (has('category:type') && has('documentType')),

  comparesExtractedField: ({ has }) =>
    has('extractedField') && has('order', 'comparison', 'ask:total', 'ask:average'),

  // "Tipo de cambio" and "¿cuántos extintores hay?" share a word with a title by chance.
  hasIsolatedKeyword({ terms, has }) {
    const keyword = findTerm(terms, 'keyword');
    if (!keyword || has('noun:procedure', 'noun:approval', ...REVIEW_HEADS)) return false;
    const isAskedFor = isTerm(getPreviousTerm(terms, keyword), 'which', 'ask:count', 'ask:who');
    return (
      isAskedFor ||
      !has(
        'property',
        'documentType',
        'stage',
        'verb:own',
        'ask:owner',
        'ask:progress',
        'ask:stage',
        'deadline',
      )
    );
  },

  // "Constancias vencidas" is narrower than every document, but names no type.
  hasVagueDocumentNoun: ({ query, has }) =>
    has('noun:certificate') && !has('documentType', 'keyword') && query.subject !== 'review',

  // "¿Está abierta la sucursal?"
  asksWhetherPropertyIsOpen: ({ terms, has }) =>
    has('stage') &&
    omitTerms(terms, 'stage:open', 'stage:concluido', 'property', 'separator').length === 0 &&
    has('property'),

  quotesNoTitle({ query, terms, portfolio }) {
    const keywords = selectTerms(terms, 'keyword').map((term) => term.value);
    if (keywords.length === 0 || query.conditions.some(({ subject }) => subject === 'review'))
      return false;
    const propertyIds = query.scope.ids.included;
    return !portfolio.procedures.some(
      (procedure) =>
        (propertyIds.length === 0 || propertyIds.includes(procedure.propertyId)) &&
        keywords.every((keyword) => getTitleWords(procedure).includes(keyword)),
    );
  },

  // "El predial de Toluca" presumes a property there, and "Torre Niza de Toluca" is another tower.
  namesPlaceWithoutProperty({ query, terms, portfolio }) {
    const { ids, places } = query.scope;
    if (places.included.length === 0) return false;
    const isLocal = (property) => places.included.some((place) => isInPlace(property, place));
    if (ids.included.length > 0)
      return !ids.included.some((id) => isLocal(portfolio.propertiesById.get(id)));
    const { value: place, previousWord } = findTerm(terms, 'place');
    const isRegion = place.field === 'state' && previousWord !== 'a';
    const listsProperties = query.subject === 'property' && !query.propertyField;
    return !isRegion && !listsProperties && !portfolio.properties.some(isLocal);
  },
};

/** Returns the name of the first rule that forbids answering `query`, or undefined. */
export function findRefusalReason(query, terms, portfolio) {
  const has = (...selectors) => hasTerm(terms, ...selectors);
  return Object.keys(REFUSAL_RULES).find((name) =>
    REFUSAL_RULES[name]({ query, terms, portfolio, has }),
  );
}
