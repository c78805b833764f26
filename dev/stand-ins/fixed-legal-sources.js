import { getToday } from '@lindero/domain/calendar-dates';
import { groupRows } from '@lindero/domain/collections';
import { readAnnotations } from '@lindero/server/modules/legal/annotations';
import { readDataFile } from '@lindero/server/modules/legal/data-files';
import { saveStatutes } from '@lindero/server/modules/legal/import/service';
import { fetchCorpusRevision } from '@lindero/server/modules/legal/repository';

/**
 * Stores the model-written summaries as if they were the statutes, unless something is imported.
 * They use the slugs of the real statutes, so importing a statute replaces its summaries.
 */
export async function loadFixedLegalSources(context) {
  if (await fetchCorpusRevision(context.database.directory)) return;
  const annotations = await readAnnotations();
  const annotationsBySlug = groupRows(annotations.values(), (annotation) => annotation.statuteSlug);
  const catalog = await readDataFile('catalog.json');
  const statutes = catalog
    .filter(({ slug }) => annotationsBySlug.has(slug))
    .map((statute) => ({
      ...statute,
      title: `Resumen no oficial: ${statute.title}`,
      publishedOn: getToday(context.clock.now()),
      articles: annotationsBySlug
        .get(statute.slug)
        .map(({ article, summary }) => ({ article, headings: [], text: summary })),
    }));
  await saveStatutes(context, statutes);
}
