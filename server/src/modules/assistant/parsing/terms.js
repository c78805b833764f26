/**
 * A term is `{ tag, value, isNegated? }`: one meaning that a question expresses. It also has its
 * `text`, its `previousWord` and `nextWord`, and `precedingText`: the neutral words since the
 * previous term. A selector is a tag ("status") or a tag with a value ("status:vencido").
 */

/** The terms that select properties. */
export const SCOPE_TAGS = ['property', 'place', 'propertyClass'];

export const DOCUMENT_HEADS = ['documentType', 'noun:document', 'noun:certificate'];
export const REVIEW_HEADS = ['noun:review', 'reviewPurpose'];
export const WORKFLOW_NOUNS = ['noun:procedure', 'noun:approval', 'noun:request', 'noun:review'];

export function hasText(term, ...texts) {
  return texts.includes(term?.text);
}

export function matchesText(term, pattern) {
  return term !== undefined && pattern.test(term.text);
}

export function hasPreviousWord(term, ...words) {
  return words.includes(term?.previousWord);
}

export function hasNextWord(term, ...words) {
  return words.includes(term?.nextWord);
}

/** Whether one of `words` is anywhere between the previous term and `term`. */
export function followsNeutralWord({ precedingText = '' }, ...words) {
  return precedingText.split(' ').some((word) => words.includes(word));
}

export function isTerm(term, ...selectors) {
  if (term === undefined) return false;
  if (selectors.includes(term.tag)) return true;
  return typeof term.value === 'string' && selectors.includes(`${term.tag}:${term.value}`);
}

export function hasTerm(terms, ...selectors) {
  return terms.some((term) => isTerm(term, ...selectors));
}

export function findTerm(terms, ...selectors) {
  return terms.find((term) => isTerm(term, ...selectors));
}

export function getPreviousTerm(terms, term) {
  return terms[terms.indexOf(term) - 1];
}

export function getNextTerm(terms, term) {
  return terms[terms.indexOf(term) + 1];
}

export function selectTerms(terms, ...selectors) {
  return terms.filter((term) => isTerm(term, ...selectors));
}

export function omitTerms(terms, ...selectors) {
  return terms.filter((term) => !isTerm(term, ...selectors));
}

/** Returns the distinct values of the terms with `tag`, as `{ included, excluded }`. */
export function collectValues(terms, tag) {
  const listValues = (isNegated) => {
    const matchingTerms = selectTerms(terms, tag).filter(
      (term) => Boolean(term.isNegated) === isNegated,
    );
    return [...new Set(matchingTerms.flatMap((term) => term.value))];
  };
  return { included: listValues(false), excluded: listValues(true) };
}

/** Returns the terms of a lexicon key, such as "ask:when verb:expire". */
export function parseMeaning(meaning) {
  return meaning.split(' ').map((selector) => {
    const [tag, value] = selector.split(':');
    return { tag, value };
  });
}
