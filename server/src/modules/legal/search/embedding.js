/**
 * A text's embedding is its set of terms and term pairs, hashed with a sign into a unit vector. The
 * dot product of two embeddings estimates how much wording the texts share.
 */
import { crc32 } from 'node:zlib';
import { extractTerms, getTermPairs } from './terms.js';

const DIMENSION_COUNT = 128;
const DECIMAL_COUNT = 3;
const NEAR_IDENTICAL_SIMILARITY = 0.6;

export function computeEmbedding(text) {
  const terms = extractTerms(text);
  const vector = new Array(DIMENSION_COUNT).fill(0);
  for (const feature of new Set([...terms, ...getTermPairs(terms)])) {
    const hash = crc32(feature);
    vector[(hash >>> 1) % DIMENSION_COUNT] += hash % 2 === 0 ? 1 : -1;
  }
  const norm = Math.hypot(...vector) || 1;
  return vector.map((value) => Number((value / norm).toFixed(DECIMAL_COUNT)));
}

export function areNearIdentical(firstEmbedding, secondEmbedding) {
  let similarity = 0;
  for (let index = 0; index < DIMENSION_COUNT; index += 1) {
    similarity += firstEmbedding[index] * secondEmbedding[index];
  }
  return similarity >= NEAR_IDENTICAL_SIMILARITY;
}
