import { readFile } from 'node:fs/promises';

export const DATA_DIRECTORY = new URL('../../../data/legal/', import.meta.url);

/** Reads a JSON file of `server/data/legal`. */
export async function readDataFile(relativePath) {
  return JSON.parse(await readFile(new URL(relativePath, DATA_DIRECTORY), 'utf8'));
}
