import { groupRows } from '@lindero/domain/collections';
import { getAnnotationKey } from '../annotations.js';
import { getHeadingLevel } from '../import/headings.js';
import { createBm25Index } from './bm25-index.js';
import { splitPassages } from './passages.js';
import { extractTerms } from './terms.js';

// The opening of an article says what its later passages are about.
const OPENING_LENGTH = 150;

/**
 * Indexes the articles that `fetchSources(slug)` returns for each of `statutes`. It keeps their
 * terms and not their text.
 */
export async function buildArticleIndex({ statutes, fetchSources, annotations }) {
  const index = {
    articles: [],
    passages: createBm25Index(),
    headings: createBm25Index(),
    annotations: createBm25Index(),
    sampleQuestions: createBm25Index(),
    sectionAnnotations: createBm25Index(),
  };
  for (const statute of statutes) {
    const sources = await fetchSources(statute.slug);
    const sections = groupRows(sources, (source) => source.headings.filter(isDivision).join('\n'));
    for (const [headingText, sectionSources] of sections) {
      const entries = sectionSources.map((source) => ({
        source,
        annotation: annotations.get(getAnnotationKey(source)),
      }));
      addSection(index, { statute, headingText, entries });
    }
  }
  return index;
}

function addSection(index, { statute, headingText, entries }) {
  const annotations = entries.map((entry) => entry.annotation).filter(Boolean);
  const section = {
    id: index.headings.addDocument(extractTerms(`${statute.title}\n${headingText}`)),
    annotationIds:
      annotations.length > 0
        ? [index.sectionAnnotations.addDocument(annotations.flatMap(extractAnnotationTerms))]
        : [],
    annotatedShare: annotations.length / entries.length,
  };
  for (const { source, annotation } of entries) {
    index.articles.push({
      sourceId: source.id,
      article: source.article,
      statute,
      section,
      passageIds: addPassages(index, source),
      annotationIds: annotation
        ? [index.annotations.addDocument(extractAnnotationTerms(annotation))]
        : [],
      questionIds: (annotation?.questions ?? []).map((question) =>
        index.sampleQuestions.addDocument(extractTerms(question)),
      ),
    });
  }
}

function addPassages(index, { headings, text }) {
  const caption = headings.filter((heading) => !isDivision(heading)).join(' ');
  return splitPassages(text).map(({ start, end }) => {
    const opening = start === 0 ? '' : text.slice(0, OPENING_LENGTH);
    return index.passages.addDocument(
      extractTerms(`${caption} ${opening} ${text.slice(start, end)}`),
    );
  });
}

function extractAnnotationTerms({ summary, questions }) {
  return [summary, ...questions].flatMap(extractTerms);
}

function isDivision(heading) {
  return getHeadingLevel(heading.split('. ')[0]) !== -1;
}
