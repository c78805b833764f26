import MiniSearch from 'minisearch';

const SEARCH_OPTIONS = { combineWith: 'AND', bm25: { k: 1.2, b: 0.6, d: 0 } };

/** A BM25 index whose documents are arrays of terms, numbered from 0 in the order added. */
export function createBm25Index() {
  const miniSearch = new MiniSearch({
    fields: ['terms'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: SEARCH_OPTIONS,
  });

  /** Returns each document's score for its best wording of `concept`. */
  function scoreConcept({ wordings }) {
    const scores = new Float32Array(miniSearch.documentCount);
    for (const { terms, weight } of wordings) {
      for (const { id, score, queryTerms } of miniSearch.search(terms.join(' '))) {
        // MiniSearch multiplies the BM25 sum by the number of matched terms.
        const bm25Sum = score / queryTerms.length;
        scores[id] = Math.max(scores[id], (weight * bm25Sum) / terms.length ** 0.5);
      }
    }
    return scores;
  }

  return {
    scoreConcept,
    /** Returns the id of the new document. */
    addDocument(terms) {
      const id = miniSearch.documentCount;
      miniSearch.add({ id, terms: terms.join(' ') });
      return id;
    },
  };
}
