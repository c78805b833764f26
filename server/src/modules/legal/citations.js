import { areNearIdentical } from './search/embedding.js';
import { splitPassages } from './search/passages.js';

const MAX_CITATION_COUNT = 3;

/** Returns the first of the ranked `sources`, without those that repeat another code's rule. */
export function selectDistinctSources(sources) {
  const selectedSources = [];
  for (const source of sources) {
    if (!selectedSources.some((selectedSource) => isSameRule(selectedSource, source))) {
      selectedSources.push(source);
    }
  }
  return selectedSources.slice(0, MAX_CITATION_COUNT);
}

export function buildCitation(source) {
  const { id, statuteSlug, article, title, jurisdiction, publishedOn, text, passageIndex } = source;
  const { start, end } = splitPassages(text)[passageIndex];
  return {
    sourceId: id,
    label: `${title}, artículo ${article}`,
    excerpt: text.slice(start, end).trim(),
    statuteSlug,
    article,
    title,
    jurisdiction,
    publishedOn,
    summary: source.summary,
  };
}

function isSameRule(first, second) {
  if (first.statuteSlug === second.statuteSlug) return false;
  const hasSameSummary = first.summary !== null && first.summary === second.summary;
  return hasSameSummary || areNearIdentical(first.chunkEmbedding, second.chunkEmbedding);
}
