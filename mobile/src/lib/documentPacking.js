/**
 * The stored form of the snapshot's documents. It is smaller than their plain JSON and restores
 * faster, because a repeated value is stored and parsed once.
 */
import { groupRows } from '@lindero/domain/collections';

// Each has a column of its own. The other fields have few combinations, and each is a template.
const VARYING_FIELDS = [
  'id',
  'propertyId',
  'fileName',
  'sizeBytes',
  'issuedOn',
  'expiresOn',
  'extracted',
  'confidence',
  'uploadedAt',
];

const PLACEHOLDERS = Object.fromEntries(VARYING_FIELDS.map((field) => [field, null]));

/** Returns a JSON value from which `unpackDocuments` restores `documents`, grouped by property. */
export function packDocuments(documents) {
  // Slots build faster when each property's documents are adjacent in memory.
  const rows = [...groupRows(documents, ({ propertyId }) => propertyId).values()].flat();
  return {
    templates: packColumn(rows.map((row) => JSON.stringify({ ...row, ...PLACEHOLDERS }))),
    columns: VARYING_FIELDS.map((field) => ({
      field,
      ...packColumn(rows.map((row) => row[field])),
    })),
  };
}

export function unpackDocuments({ templates, columns }) {
  const templateRows = templates.values.map((json) => JSON.parse(json));
  const rows = templates.valueIndexes.map((valueIndex) => ({ ...templateRows[valueIndex] }));
  for (const { field, values, valueIndexes } of columns) {
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
      rows[rowIndex][field] = values[valueIndexes[rowIndex]];
    }
  }
  return rows;
}

/** Returns the distinct `values` of `cells`, and each cell's index among them. */
function packColumn(cells) {
  const indexesByValue = new Map();
  const valueIndexes = cells.map((cell) => {
    if (!indexesByValue.has(cell)) indexesByValue.set(cell, indexesByValue.size);
    return indexesByValue.get(cell);
  });
  return { values: [...indexesByValue.keys()], valueIndexes };
}
