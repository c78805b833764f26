import { DEFINITE_ARTICLES, WORDS_FOR_ALL } from '../lexicon/word-forms.js';
import {
  followsNeutralWord,
  hasNextWord,
  hasPreviousWord,
  hasTerm,
  hasText,
  isTerm,
  SCOPE_TAGS,
} from './terms.js';
import { SEPARATOR } from './words.js';

/** The terms that each negation excludes directly. Any other negation belongs to its clause. */
const TARGETS_BY_NEGATION = {
  except: [...SCOPE_TAGS, 'person', 'self', 'stage', 'decision', 'kind', 'documentType'],
  not: [...SCOPE_TAGS, 'person', 'self', 'stage', 'decision'],
  without: ['decision'],
};

/** The terms that can stand between a negation and its target: "excepto los que lleva Diego". */
const TRANSPARENT_SELECTORS = [
  'noun:property',
  'noun:certificate',
  'verb:own',
  'verb:request',
  'which',
];
const CONTENT_SELECTORS = ['noun', 'documentType', 'status', 'which', 'ask'];

/** Marks the targets of "menos", "que no sean" and the like as `isNegated`. */
export function applyNegations(terms) {
  const pendingTerms = terms.flatMap((term, index) => [
    ...listImpliedNegations(term, terms.slice(0, index)),
    isExclusion(term, terms[index + 1], terms)
      ? { ...term, tag: 'negation', value: 'except' }
      : term,
  ]);
  const resultTerms = [];
  while (pendingTerms.length > 0) {
    const term = pendingTerms.shift();
    const targetCount = isTerm(term, 'negation') ? countTargets(term, pendingTerms) : 0;
    if (targetCount > 0) {
      resultTerms.push(...negateTargets(term, pendingTerms.splice(0, targetCount)));
    } else if (!isRhetorical(term, resultTerms, pendingTerms)) {
      resultTerms.push(term);
    }
  }
  return resultTerms;
}

/** "Ningún" and "nada" negate by themselves where no "no" or "sin" precedes them in the clause. */
function listImpliedNegations(term, previousTerms) {
  const clauseTerms = previousTerms.slice(
    previousTerms.findLastIndex((previous) => isTerm(previous, 'and')) + 1,
  );
  const isImplied =
    followsNeutralWord(term, 'ningun', 'ninguno', 'ninguna', 'nada') &&
    isTerm(term, 'noun', 'documentType', 'status', 'stage');
  return isImplied && !hasTerm(clauseTerms, 'negation')
    ? [{ ...term, tag: 'negation', value: 'without', text: 'sin' }]
    : [];
}

/** "Menos" excludes in "menos los terrenos", and compares in "paga menos predial". */
function isExclusion(term, nextTerm, terms) {
  const precedesArticle = hasNextWord(term, ...DEFINITE_ARTICLES, 'lo', 'en');
  const precedesName = isTerm(nextTerm, 'place', 'property', 'person');
  if (hasText(term, 'menos'))
    return precedesArticle || precedesName || hasPreviousWord(term, ...WORDS_FOR_ALL);
  if (!hasText(term, 'sin') || !precedesArticle) return false;
  // "Vencidos sin los prediales" excludes them; "inmuebles sin las escrituras" lack them.
  const excludesType =
    hasNextWord(term, 'los', 'las') && !hasTerm(terms, 'noun:property', 'which', 'ask');
  return precedesName || isTerm(nextTerm, 'noun:property') || excludesType;
}

/** Returns how many of `followingTerms` the negation covers, through "ni", "y" and commas. */
function countTargets(negation, followingTerms) {
  const targetSelectors = TARGETS_BY_NEGATION[negation.value];
  let targetCount = 0;
  let isCoordinated = true;
  for (const [index, term] of followingTerms.entries()) {
    const lastTarget = followingTerms[targetCount - 1];
    const isSameKind =
      !lastTarget ||
      term.tag === lastTarget.tag ||
      [term, lastTarget].every((target) => isTerm(target, ...SCOPE_TAGS));
    if (isTerm(term, ...targetSelectors) && isCoordinated && isSameKind) {
      targetCount = index + 1;
      isCoordinated = false;
    } else if (lastTarget && (isTerm(term, 'and', 'or', 'separator') || term.text === 'ni')) {
      isCoordinated = true;
    } else if (
      !isTerm(term, ...TRANSPARENT_SELECTORS) &&
      !isExcludedKind(negation, followingTerms[index + 1])
    ) {
      break;
    }
  }
  return targetCount;
}

/** "Renovaciones" is two terms, and "excepto" has to pass its noun to reach its `kind`. */
function isExcludedKind(negation, nextTerm) {
  return negation.value === 'except' && isTerm(nextTerm, 'kind');
}

function negateTargets(negation, coveredTerms) {
  return coveredTerms.flatMap((term) => {
    if (isTerm(term, ...TARGETS_BY_NEGATION[negation.value])) return { ...term, isNegated: true };
    return isTerm(term, 'verb') ? term : [];
  });
}

/** "¿No hay nada vencido?" and "ya venció, ¿no?" ask the same as they would without "no". */
function isRhetorical(term, previousTerms, followingTerms) {
  if (!isTerm(term, 'negation') || !term.text.startsWith('no')) return false;
  if (hasPreviousWord(term, SEPARATOR) && followingTerms.every((next) => isTerm(next, 'separator')))
    return true;
  if (hasTerm(previousTerms, ...CONTENT_SELECTORS)) return false;
  const hasPredicate = hasTerm(
    followingTerms,
    'status',
    'period',
    'noun:procedure',
    'noun:approval',
    'ask',
  );
  return hasPredicate && !hasTerm(followingTerms, 'status:vigente', 'status:compliant');
}
