import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DOCUMENT_TYPES } from '../../testing/text-analysis.js';

/** Reads the labels and the portfolio in `directory`. The id of a type or a property is its key. */
export async function loadDataSet(directory) {
  const readJson = async (fileName) =>
    JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
  const properties = await readJson('properties.json');
  return {
    samples: await readJson('manifest.json'),
    properties: properties.map((property) => ({ ...property, id: property.key })),
    documentTypes: DOCUMENT_TYPES,
  };
}
