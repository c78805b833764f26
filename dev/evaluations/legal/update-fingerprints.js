/**
 * Usage: node dev/evaluations/legal/update-fingerprints.js DIRECTORY [SLUG/ARTICLE...]
 *
 * Records that annotations were written from the texts in DIRECTORY: each one that has no
 * fingerprint yet, and each one named. The others whose text has changed are listed for rewriting.
 */
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ConfigError } from '@lindero/server/config';
import {
  computeFingerprint,
  FINGERPRINTS_FILE,
  getAnnotationKey,
  readAnnotations,
} from '@lindero/server/modules/legal/annotations';
import { DATA_DIRECTORY } from '@lindero/server/modules/legal/data-files';
import { readStatute } from '@lindero/server/modules/legal/import/service';
import { listDirectoryStatutes } from '@lindero/server/modules/legal/import/statute-files';
import { runCommand } from '@lindero/server/run-command';

await runCommand(async () => {
  const [directory, ...rewrittenKeys] = parseArgs({ allowPositionals: true }).positionals;
  if (!directory) throw new ConfigError('Expected arguments: DIRECTORY [SLUG/ARTICLE...]');
  const currentFingerprints = await computeDirectoryFingerprints(directory);

  const fingerprints = {};
  for (const [key, annotation] of await readAnnotations()) {
    const currentFingerprint = currentFingerprints.get(key);
    const isNew = !annotation.fingerprint || rewrittenKeys.includes(key);
    fingerprints[key] = isNew ? currentFingerprint : annotation.fingerprint;
    if (!fingerprints[key]) console.log(`${key}: no such article in force`);
    else if (currentFingerprint && currentFingerprint !== fingerprints[key]) {
      console.log(`${key}: the text has changed`);
    }
  }
  await writeFile(
    new URL(FINGERPRINTS_FILE, DATA_DIRECTORY),
    `${JSON.stringify(fingerprints, null, 2)}\n`,
  );
});

async function computeDirectoryFingerprints(directory) {
  const fingerprints = new Map();
  for (const entry of await listDirectoryStatutes(directory)) {
    const { slug: statuteSlug, articles } = await readStatute(entry);
    for (const { article, text } of articles) {
      fingerprints.set(getAnnotationKey({ statuteSlug, article }), computeFingerprint(text));
    }
  }
  return fingerprints;
}
