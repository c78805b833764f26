/** Model-written summaries and sample questions for the articles that property teams need most. */
import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { normalizeText } from '@lindero/domain/text';
import { DATA_DIRECTORY, readDataFile } from './data-files.js';

export const FINGERPRINTS_FILE = 'annotation-fingerprints.json';
const FINGERPRINT_LENGTH = 12;
// Publishers differ in how they mark a misprint or a repealed fraction.
const PUBLISHER_MARK_PATTERN =
  /\((?:sic|derogad[oa])\b[^)]{0,500}\)|\b(?:se deroga|derogad[oa])\b/g;

/**
 * Returns a Map from `getAnnotationKey` to `{ statuteSlug, article, summary, questions,
 * fingerprint }`, where `fingerprint` identifies the text that the annotation was written from.
 */
export async function readAnnotations() {
  const fingerprints = await readDataFile(FINGERPRINTS_FILE);
  const fileNames = await readdir(new URL('annotations/', DATA_DIRECTORY));
  const annotations = new Map();
  for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
    const statuteSlug = path.parse(fileName).name;
    for (const entry of await readDataFile(`annotations/${fileName}`)) {
      const key = getAnnotationKey({ statuteSlug, article: entry.article });
      annotations.set(key, { ...entry, statuteSlug, fingerprint: fingerprints[key] });
    }
  }
  return annotations;
}

export function getAnnotationKey({ statuteSlug, article }) {
  return `${statuteSlug}/${article}`;
}

/** Returns the summary of `source`, or null unless it was written from this same wording. */
export function findSummary(annotations, source) {
  const annotation = annotations.get(getAnnotationKey(source));
  return annotation?.fingerprint === computeFingerprint(source.text) ? annotation.summary : null;
}

/** Hashes only letters and numbers, so that the PDF and the text of one edition agree. */
export function computeFingerprint(articleText) {
  const content =
    normalizeText(articleText)
      .replace(PUBLISHER_MARK_PATTERN, '')
      .match(/[a-z]+|\d+(?:\.\d+)?/g) ?? [];
  return createHash('sha256').update(content.join('')).digest('hex').slice(0, FINGERPRINT_LENGTH);
}
