import { EMPTY_FILE_MESSAGE } from '@lindero/domain/uploads';
import { formatList } from '@lindero/domain/text';
import { createValidationError } from '../../errors.js';
import { MAX_PROPERTY_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './limits.js';
import { findColumnIndexes, getHeadingKey, PROPERTY_COLUMNS } from './property-columns.js';
import { parsePropertyRow, readCellText } from './property-row.js';
import { HEADER_SEARCH_ROW_COUNT, readSheets } from './spreadsheet-reader.js';

/**
 * Reads every sheet that has the required columns. Returns `{ rows, ignoredColumns, ignoredSheets }`,
 * where a row is the result of `parsePropertyRow` with its `location`: "Fila 4".
 */
export async function parsePropertyFile(bytes) {
  const tables = (await readSheets(bytes, countKnownColumns)).map(locateTable);
  const completeTables = tables.filter(({ missingLabels }) => missingLabels.length === 0);
  if (completeTables.length === 0) throw createMissingColumnsError(tables);
  completeTables.forEach(assertHeadingsAreDistinct);

  const records = completeTables.flatMap(listRecords);
  assertRowCount(records.length);
  return {
    rows: records.map((record) =>
      parseRecord(record, { hasSeveralSheets: completeTables.length > 1 }),
    ),
    ignoredColumns: [...new Set(completeTables.flatMap(listIgnoredColumns))],
    ignoredSheets: tables
      .filter((table) => !completeTables.includes(table) && table.rows.length > 0)
      .map(({ name }) => name),
  };
}

function countKnownColumns(cells) {
  return Object.keys(findColumnIndexes(cells)).length;
}

function locateTable({ name, rows }) {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countKnownColumns);
  const headerIndex = scores.indexOf(Math.max(...scores));
  const headings = (rows[headerIndex] ?? []).map(readCellText);
  const columnIndexes = findColumnIndexes(headings);
  const missingLabels = Object.entries(PROPERTY_COLUMNS)
    .filter(([field, { isRequired }]) => isRequired && !(field in columnIndexes))
    .map(([, { label }]) => `«${label}»`);
  return { name, rows, headerIndex, headings, columnIndexes, missingLabels };
}

function createMissingColumnsError(tables) {
  if (tables.every(({ rows }) => rows.length === 0))
    return createValidationError(EMPTY_FILE_MESSAGE);
  const [labels] = tables
    .map(({ missingLabels }) => missingLabels)
    .sort((first, second) => first.length - second.length);
  const subject = labels.length === 1 ? 'Falta la columna' : 'Faltan las columnas';
  return createValidationError(
    `${subject} ${formatList(labels)}. Usa los encabezados de la plantilla`,
  );
}

function assertHeadingsAreDistinct({ headings, columnIndexes }) {
  const keys = headings.map(getHeadingKey);
  const repeatedIndex = Object.values(columnIndexes).find(
    (index) => keys.lastIndexOf(keys[index]) > index,
  );
  if (repeatedIndex !== undefined) {
    throw createValidationError(`Hay dos columnas «${headings[repeatedIndex]}». Deja solo una`);
  }
}

function assertRowCount(rowCount) {
  if (rowCount === 0) throw createValidationError('No hay inmuebles debajo de los encabezados');
  if (rowCount > MAX_PROPERTY_ROW_COUNT) throw createValidationError(TOO_MANY_ROWS_MESSAGE);
}

function listRecords(table) {
  return table.rows
    .map((cells, index) => ({ table, cells, rowNumber: index + 1 }))
    .slice(table.headerIndex + 1)
    .filter(isPropertyRecord);
}

/** False for a blank row, a repeated header and a row of totals. */
function isPropertyRecord({ table: { columnIndexes, headings }, cells }) {
  const getText = (index) => readCellText(cells[index]);
  const indexes = Object.values(columnIndexes);
  if (!indexes.some(getText)) return false;
  if (indexes.every((index) => getText(index) === headings[index])) return false;
  const hasAddress = /\p{L}/u.test(getText(columnIndexes.municipality));
  return hasAddress || !cells.some((cell) => /^(sub)?total(es)?\b/i.test(readCellText(cell)));
}

function parseRecord({ table, cells, rowNumber }, { hasSeveralSheets }) {
  const location = hasSeveralSheets ? `${table.name}, fila ${rowNumber}` : `Fila ${rowNumber}`;
  const row = parsePropertyRow(
    Object.fromEntries(
      Object.entries(table.columnIndexes).map(([field, index]) => [field, cells[index]]),
    ),
  );
  // An unquoted delimiter inside a value shifts every later cell of its row.
  if (cells.slice(table.headings.length).some(readCellText)) {
    return { ...row, location, fields: null, errors: ['Tiene más columnas que los encabezados'] };
  }
  return { ...row, location };
}

function listIgnoredColumns({ headings, columnIndexes }) {
  const usedIndexes = Object.values(columnIndexes);
  return headings.filter((heading, index) => heading && !usedIndexes.includes(index));
}
