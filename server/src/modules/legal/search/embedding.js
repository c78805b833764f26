/**
 * A text's embedding is its set of terms and term pairs, each hashed to +1 or -1 in one dimension.
 * The cosine of two embeddings estimates how much wording the texts share.
 */
import { crc32 } from 'node:zlib';
import { extractTerms, getTermPairs } from './terms.js';

const DIMENSION_COUNT = 128;
const NEAR_IDENTICAL_COSINE = 0.6;

export function computeEmbedding(text) {
  const terms = extractTerms(text);
  const vector = new Array(DIMENSION_COUNT).fill(0);
  for (const feature of new Set([...terms, ...getTermPairs(terms)])) {
    const hash = crc32(feature);
    vector[(hash >>> 1) % DIMENSION_COUNT] += hash % 2 === 0 ? 1 : -1;
  }
  return vector;
}

export function areNearIdentical(firstEmbedding, secondEmbedding) {
  let dotProduct = 0;
  let firstSquaredNorm = 0;
  let secondSquaredNorm = 0;
  for (let index = 0; index < DIMENSION_COUNT; index += 1) {
    dotProduct += firstEmbedding[index] * secondEmbedding[index];
    firstSquaredNorm += firstEmbedding[index] * firstEmbedding[index];
    secondSquaredNorm += secondEmbedding[index] * secondEmbedding[index];
  }
  return dotProduct > NEAR_IDENTICAL_COSINE * Math.sqrt(firstSquaredNorm * secondSquaredNorm);
}
