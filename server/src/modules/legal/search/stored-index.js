/** The import builds the article index and stores it, so that a server only has to read it. */
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { readAnnotations } from '../annotations.js';
import { DATA_DIRECTORY, readDataFile } from '../data-files.js';
import { lockStatutes } from '../import/repository.js';
import {
  fetchCurrentSources,
  fetchStatutes,
  findSearchIndexContent,
  replaceSearchIndex,
} from '../repository.js';
import { buildArticleIndex } from './article-index.js';
import { getStatuteKind } from './routing.js';

const MODULE_DIRECTORY = new URL('../', import.meta.url);

/** Returns the stored index, after rebuilding it if another release of Lindero built it. */
export async function loadArticleIndex(directory) {
  const content = await findSearchIndexContent(directory, await computeReleaseHash());
  if (content) return deserialize(content);
  return directory.transaction().execute(async (transaction) => {
    await lockStatutes(transaction);
    return rebuildArticleIndex(transaction);
  });
}

/** `transaction` must hold `lockStatutes`. */
export async function rebuildArticleIndex(transaction) {
  const index = await buildArticleIndex({
    statutes: addCatalogFields(
      await fetchStatutes(transaction),
      await readDataFile('catalog.json'),
    ),
    fetchSources: (slug) => fetchCurrentSources(transaction, slug),
    annotations: await readAnnotations(),
  });
  await replaceSearchIndex(transaction, {
    releaseHash: await computeReleaseHash(),
    content: serialize(index),
  });
  return index;
}

function addCatalogFields(statutes, catalog) {
  return statutes.map(({ slug, title, jurisdiction }) => {
    const entry = catalog.find((catalogEntry) => catalogEntry.slug === slug);
    const aliases = entry ? [entry.title, ...entry.aliases] : [];
    const kind = getStatuteKind(entry?.title ?? title);
    return {
      slug,
      title,
      jurisdiction,
      aliases,
      kind,
      isStateMatter: entry?.isStateMatter ?? false,
    };
  });
}

/** Hashes what the index depends on besides the statutes: our code, our data and V8's format. */
async function computeReleaseHash() {
  const hash = createHash('sha256').update(process.versions.v8);
  for (const directory of [MODULE_DIRECTORY, DATA_DIRECTORY]) {
    const paths = await readdir(directory, { recursive: true });
    for (const path of paths.filter((name) => /\.js(on)?$/.test(name)).sort()) {
      hash.update(await readFile(new URL(path, directory)));
    }
  }
  return hash.digest('hex');
}
