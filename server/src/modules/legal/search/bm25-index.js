import MiniSearch from 'minisearch';

/** The id of every document without terms. Its score is always 0. */
export const EMPTY_DOCUMENT_ID = 0;

const BM25_PARAMETERS = { k: 1.2, b: 0.7, d: 0 };

/** Collects documents, which are arrays of terms, into a BM25 index. */
export function createBm25Builder(parameters) {
  const terms = new Set();
  const miniSearch = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { bm25: { ...BM25_PARAMETERS, ...parameters } },
  });

  function computePostings(term) {
    const results = miniSearch.search(term);
    return {
      ids: new Uint32Array(results.map((result) => result.id)),
      scores: new Float32Array(results.map((result) => result.score)),
    };
  }

  return {
    /** Returns the id of the new document. */
    addDocument(documentTerms) {
      if (documentTerms.length === 0) return EMPTY_DOCUMENT_ID;
      const id = miniSearch.documentCount + 1;
      miniSearch.add({ id, text: documentTerms.join(' ') });
      for (const term of documentTerms) terms.add(term);
      return id;
    },

    /** Scores every term once, because a search in MiniSearch allocates objects for each match. */
    buildIndex: () => ({
      idCount: miniSearch.documentCount + 1,
      postingsByTerm: new Map(Array.from(terms, (term) => [term, computePostings(term)])),
    }),
  };
}

/** Returns BM25 scores as `totals[documentId]` and `byConcept[conceptIndex][documentId]`. */
export function scoreConcepts(index, concepts) {
  const totals = new Float32Array(index.idCount);
  const byConcept = concepts.map((concept) => scoreConcept(index, concept));
  for (const scores of byConcept) {
    for (let id = 0; id < totals.length; id += 1) totals[id] += scores[id];
  }
  return { totals, byConcept };
}

/** A document counts only its best wording of the concept, so synonyms do not add up. */
function scoreConcept(index, concept) {
  const bestScores = new Float32Array(index.idCount);
  const sums = new Float32Array(index.idCount);
  const matchCounts = new Uint8Array(index.idCount);
  for (const { terms, weight } of concept.wordings) {
    const termPostings = terms.map((term) => index.postingsByTerm.get(term));
    if (termPostings.includes(undefined)) continue;
    const boost = weight * getRarityCorrection(index, termPostings, concept);
    sums.fill(0);
    matchCounts.fill(0);
    for (const { ids, scores } of termPostings) {
      ids.forEach((id, position) => {
        sums[id] += boost * scores[position];
        matchCounts[id] += 1;
        if (matchCounts[id] === terms.length) bestScores[id] = Math.max(bestScores[id], sums[id]);
      });
    }
  }
  return bestScores;
}

/**
 * Moves a wording's IDF halfway to the weight of its concept, because an everyday word can be rare
 * in statutes without being important in a question.
 */
function getRarityCorrection(index, termPostings, concept) {
  const lengthFactor = 1 / Math.sqrt(termPostings.length);
  const idf = termPostings.reduce(
    (sum, { ids }) => sum + Math.log(index.idCount / (ids.length + 0.5)),
    0,
  );
  return lengthFactor * Math.sqrt(concept.weight / (idf * lengthFactor));
}
