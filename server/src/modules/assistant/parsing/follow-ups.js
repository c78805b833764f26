/** Completes an elliptical question ("¿y en Jalisco?") with the terms of the previous one. */
import {
  FIRST_PERSON_PLURAL,
  PLURAL_PRONOUNS,
  SINGULAR_PRONOUNS,
  WORDS_FOR_ALL,
} from '../lexicon/word-forms.js';
import { tagQuestion } from './tag-question.js';
import {
  findTerm,
  hasPreviousWord,
  hasTerm,
  hasText,
  isTerm,
  matchesText,
  omitTerms,
  REVIEW_HEADS,
  SCOPE_TAGS,
  selectTerms,
  WORKFLOW_NOUNS,
} from './terms.js';
import { splitWords } from './words.js';

const SUBJECT_NOUNS = [...WORKFLOW_NOUNS, 'noun:document', 'noun:file'];
const PREDICATES = ['status', 'stage', 'decision', 'negation'];
const QUESTION_WORDS = ['ask', 'field', 'extractedField', 'group', 'category'];
const PLURAL_QUESTION_WORDS = ['cuales', 'cuantos', 'cuantas'];
const LAST_NUMBER = /\b(\d+|una?)\b(?!.*\d)/;
const WHOLE_PORTFOLIO_WORDS = ['todo', 'general', 'portafolio', 'cartera'];

/** A follow-up that has one of the `added` terms drops the previous question's `replaced` ones. */
const REPLACEMENTS = [
  { added: ['property'], replaced: [...SCOPE_TAGS, 'previousResult', 'noun:property', 'order'] },
  { added: ['place'], replaced: ['place', 'property', 'previousResult'] },
  { added: ['propertyClass'], replaced: ['propertyClass', 'property'] },
  { added: ['person', 'self'], replaced: ['person', 'self'] },
  { added: ['period'], replaced: ['period'] },
  { added: ['comparison'], replaced: ['comparison'] },
  { added: ['documentType'], replaced: ['documentType', 'keyword', 'extractedField'] },
  {
    added: ['documentType', 'noun:document', 'verb:expire', ...PREDICATES],
    replaced: ['field', 'ask:where'],
  },
  { added: ['order'], replaced: ['order', 'number', 'ask:count', 'ask:total', 'group'] },
  { added: QUESTION_WORDS, replaced: QUESTION_WORDS },
];

/**
 * Returns the complete terms of `question`. `previous` is `{ terms, propertyIds }` of the previous
 * answer, or null if there is none or it was a refusal.
 */
export function resolveFollowUp(questionTerms, { question, previous, portfolio }) {
  const hasFollowUpMarker =
    isTerm(omitTerms(questionTerms, 'separator')[0], 'and', 'continuation') ||
    hasTerm(questionTerms, 'reference');
  const terms = omitTerms(questionTerms, 'continuation', 'reference');
  if (!previous) return hasFollowUpMarker && isScopeOnly(terms) ? [] : terms;

  if (omitTerms(terms, 'and', 'separator', 'ask:total', 'command').length === 0) {
    // "¿Y en todo el portafolio?" lifts the scope, "dame el detalle" repeats the question, and
    // "gracias" asks nothing.
    const liftsScope = hasAnyWord(question, [...WHOLE_PORTFOLIO_WORDS, ...WORDS_FOR_ALL]);
    if (liftsScope && hasFollowUpMarker)
      return omitTerms(previous.terms, ...SCOPE_TAGS, 'previousResult');
    if (!hasTerm(terms, 'ask:total')) return hasTerm(terms, 'command') ? previous.terms : [];
  }

  const usesPronoun = refersToPreviousProperties(terms, question, previous);
  const isFollowUp = hasFollowUpMarker || usesPronoun || isElliptical(terms, question, previous);
  if (!isFollowUp || isSelfContained(terms)) return terms;

  const narrowsResult = hasTerm(questionTerms, 'reference');
  const startsNewTopic =
    usesPronoun &&
    hasText(findTerm(terms, 'which'), 'que') &&
    !hasTerm(previous.terms, ...REVIEW_HEADS);
  if (startsNewTopic || changesSubject(terms, previous.terms)) {
    const inheritedTerms = selectInheritedTerms(terms, previous, narrowsResult || usesPronoun);
    return [...terms, ...inheritedTerms];
  }
  return mergeTerms(
    previous.terms,
    expandBareNumber(terms, previous.terms, portfolio),
    narrowsResult,
  );
}

function hasAnyWord(question, words) {
  return splitWords(question).some((word) => words.includes(word));
}

function isScopeOnly(terms) {
  return terms.every((term) => isTerm(term, ...SCOPE_TAGS, 'period', 'number', 'and', 'separator'));
}

function hasPredicate(terms) {
  return (
    hasTerm(terms, ...PREDICATES) ||
    (hasTerm(terms, 'verb:expire') && !hasTerm(terms, 'ask:when', 'order'))
  );
}

/** "¿Qué le falta?" after an answer about one property, or "¿qué les falta?" after several. */
function refersToPreviousProperties(terms, question, previous) {
  const hasOwnReferent =
    hasTerm(terms, ...SCOPE_TAGS, 'noun:property', 'person') ||
    (hasTerm(terms, 'ask:who') && hasTerm(terms, 'order', 'status', 'negation'));
  if (hasOwnReferent) return false;
  if (previous.propertyIds.length > 1)
    return hasAnyWord(question, PLURAL_PRONOUNS) && hasTerm(previous.terms, ...SCOPE_TAGS);
  const wasOneProperty = previous.propertyIds.length === 1 || hasTerm(previous.terms, 'property');
  return wasOneProperty && (hasAnyWord(question, SINGULAR_PRONOUNS) || namesOneRow(terms));
}

/** "¿Quién lleva la renovación?", "¿cuándo vence el seguro?" */
function namesOneRow(terms) {
  const nounTerm = findTerm(terms, 'noun', 'documentType');
  return (
    hasPreviousWord(nounTerm, 'el', 'la', 'del') &&
    hasTerm(terms, 'ask') &&
    !hasTerm(terms, 'order', 'ask:total', 'ask:count', ...PREDICATES)
  );
}

/** "En Jalisco", "¿cuánto suman?", "¿cuáles están vencidas?" */
function isElliptical(terms, question, previous) {
  // "¿Cómo va todo?" and "¿qué es lo próximo?" stand alone, unlike "¿cuánto suma todo?".
  if (hasAnyWord(question, WHOLE_PORTFOLIO_WORDS) && !hasTerm(terms, 'ask:amount', 'ask:total'))
    return false;
  if (hasPreviousWord(findTerm(terms, 'order:next'), 'lo')) return false;
  if (isScopeOnly(terms))
    return !hasTerm(terms, 'property') || findTerm(terms, 'property').precedingText !== '';
  if (hasTerm(terms, 'ask:summary', 'ask:urgent', 'property', 'self')) return false;
  if (omitsNoun(terms) && previous.propertyIds.length > 1) return true;
  const continuesReview =
    hasTerm(previous.terms, ...REVIEW_HEADS) && hasTerm(terms, 'status:faltante', 'status:pending');
  const hasTopic =
    hasTerm(terms, ...SCOPE_TAGS, 'noun', 'documentType', 'person', 'keyword', 'period') ||
    (hasPredicate(terms) && !continuesReview);
  // "¿Cómo vamos?" is about the whole portfolio.
  const asksAboutTeam = matchesText(findTerm(terms, 'ask:progress'), FIRST_PERSON_PLURAL);
  return !hasTopic && !asksAboutTeam && hasTerm(terms, ...QUESTION_WORDS, 'order', 'which');
}

/** True for "¿cuáles vencen?" and "¿cuántos son prediales?", false for "¿cuáles prediales vencen?". */
function omitsNoun(terms) {
  const [firstTerm, secondTerm] = omitTerms(terms, 'separator', 'order');
  if (!hasText(firstTerm, 'cual', ...PLURAL_QUESTION_WORDS)) return false;
  if (!isTerm(secondTerm, 'noun', 'documentType')) return true;
  return ['son', 'son de'].includes(secondTerm.precedingText);
}

function isSelfContained(terms) {
  // "¿Y qué inmuebles tenemos en Jalisco?"
  if (hasTerm(terms, 'noun:property') && hasText(findTerm(terms, 'with'), 'tenemos')) return true;
  const hasTopic = hasTerm(terms, ...SUBJECT_NOUNS, 'documentType');
  return (
    hasTerm(terms, 'property', 'place') &&
    hasTopic &&
    (hasPredicate(terms) || hasTerm(terms, 'ask', 'which'))
  );
}

/** Whether the follow-up keeps only the previous properties, and not the rest of that question. */
function changesSubject(terms, previousTerms) {
  if (hasTerm(terms, 'field', 'ask:where', 'ask:summary', 'noun:file')) return true;
  const wasAboutReview = hasTerm(previousTerms, ...REVIEW_HEADS);
  const wasAboutWork =
    wasAboutReview || hasTerm(previousTerms, ...WORKFLOW_NOUNS, 'person', 'stage', 'keyword');
  if (hasTerm(terms, 'noun:procedure')) return !wasAboutWork || wasAboutReview;
  const noun = findTerm(terms, ...WORKFLOW_NOUNS);
  if (noun) return !hasTerm(previousTerms, `noun:${noun.value}`);
  if (hasTerm(terms, 'noun:document') && wasAboutWork) return true;
  if (hasTerm(terms, 'ask:percent') && !wasAboutReview) return true;
  // "¿Cuáles tienen seguro?" does not continue with the status of "¿a cuáles les falta algo?".
  const asksWhichHave =
    hasText(findTerm(terms, 'which', 'ask'), ...PLURAL_QUESTION_WORDS) && hasTerm(terms, 'with');
  if (asksWhichHave && hasTerm(terms, 'documentType')) return true;

  if (!hasPredicate(terms) || hasTerm(terms, 'order', 'ask:when')) return false;
  if (hasTerm(terms, 'documentType', 'noun:document')) return true;
  if (wasAboutReview) return false;
  // "¿Y qué le falta?" is about the whole property, not about the document of the previous answer.
  const isAboutWholeProperty =
    hasTerm(terms, 'which', 'with') && hasTerm(previousTerms, 'property', 'order');
  if (!wasAboutWork) return isAboutWholeProperty;
  const isAboutExpiry = hasTerm(terms, 'status:vencido', 'status:por_vencer');
  return hasTerm(terms, 'status:faltante') || (isAboutWholeProperty && isAboutExpiry);
}

function selectInheritedTerms(terms, previous, usesResult) {
  if (hasTerm(terms, 'property', 'place')) return [];
  const isOneProperty = previous.propertyIds.length === 1;
  // "¿Y quién lleva la renovación?" is about the document of the previous answer.
  const keepsType =
    isOneProperty &&
    hasTerm(terms, 'noun:procedure') &&
    !hasTerm(terms, 'which', 'ask:count', 'documentType');
  const typeTerms = keepsType ? selectTerms(previous.terms, 'documentType') : [];
  const needsResult =
    usesResult ||
    hasTerm(previous.terms, 'order') ||
    hasTerm(terms, 'field', 'ask:where') ||
    (hasText(findTerm(terms, 'which', 'ask'), ...PLURAL_QUESTION_WORDS) &&
      hasTerm(terms, 'with', 'negation'));
  if (hasTerm(previous.terms, 'property') || !needsResult) {
    return [...typeTerms, ...selectTerms(previous.terms, ...SCOPE_TAGS, 'previousResult')];
  }
  const tag = isOneProperty ? 'property' : 'previousResult';
  return [...typeTerms, { tag, value: previous.propertyIds, text: '', precedingText: '' }];
}

/** After "en los próximos 15 días", "ahora a 45" means "en los próximos 45 días". */
function expandBareNumber(terms, previousTerms, portfolio) {
  const template = findTerm(previousTerms, 'period', 'comparison');
  if (!template || hasTerm(terms, 'order')) return terms;
  return terms.flatMap((term) => {
    if (!isTerm(term, 'number')) return term;
    const text = template.text.replace(LAST_NUMBER, term.text);
    return text.includes(term.text) ? tagQuestion(text, portfolio) : term;
  });
}

function mergeTerms(previousTerms, newTerms, narrowsResult) {
  const terms = newTerms.slice(newTerms.findIndex((term) => !isTerm(term, 'and', 'separator')));
  const replacedSelectors = listReplacedSelectors(terms, narrowsResult);
  const keptTerms = omitTerms(previousTerms, ...replacedSelectors, 'separator');
  // A new question word goes first, so that it applies to the previous noun.
  const leadingTerms = selectTerms(terms, 'ask:count');
  const trailingTerms = omitTerms(
    terms,
    'ask:count',
    'with',
    ...(hasTerm(terms, 'propertyClass', 'documentType') ? ['which'] : []),
  );
  return [...leadingTerms, ...keptTerms, ...trailingTerms];
}

function listReplacedSelectors(terms, narrowsResult) {
  const affirmedTerms = terms.filter((term) => !term.isNegated);
  const selectors = REPLACEMENTS.flatMap(({ added, replaced }) =>
    hasTerm(affirmedTerms, ...added) ? replaced : [],
  );
  if (hasTerm(terms, 'which') && !hasTerm(terms, 'order'))
    selectors.push('ask:count', 'ask:total', 'ask:amount');
  if (!hasPredicate(terms) || hasTerm(terms, 'order', 'ask:when')) return selectors;
  // "¿Y cuáles no?" negates the previous predicate.
  if (!hasPredicate(omitTerms(terms, 'negation'))) return [...selectors, 'with'];
  if (narrowsResult)
    return [...selectors, ...selectTerms(terms, ...PREDICATES).map((term) => term.tag)];
  return [...selectors, ...PREDICATES, 'period', 'verb:expire', 'order', 'ask:when'];
}
