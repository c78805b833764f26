import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { strFromU8, unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { createValidationError } from '../../errors.js';
import {
  MAX_PROPERTY_ROW_COUNT,
  OVERSIZED_WORKBOOK_MESSAGE,
  TOO_MANY_ROWS_MESSAGE,
} from './limits.js';

const MAX_UNZIPPED_BYTES = 60 * 1024 ** 2;
const MAX_CELL_COUNT = 10_000_000;
// Leaves room for titles, subtotals and blank rows between the properties.
const MAX_SHEET_ROW_COUNT = 5 * MAX_PROPERTY_ROW_COUNT;
const FILLED_CELL_PATTERN = /<c r="([A-Z]+)(\d+)"[^<>/]*>/g;
const CSV_DELIMITERS = [',', ';', '\t', '|'];
// Excel writes up to a million empty rows when whole columns have a format.
const TRAILING_EMPTY_CELLS_PATTERN = /(?<![\s,;|])[\s,;|]+$/;
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'zip'];
// `cfb` is the container of both .xls files and password-protected workbooks.
const UNSUPPORTED_EXTENSIONS = ['cfb', 'ods', 'pdf', 'docx', 'jpg', 'png'];
const UNREADABLE_FILE_MESSAGE =
  'No pudimos abrir el archivo. Guárdalo como libro de Excel (.xlsx), sin contraseña, o como CSV';

export const HEADER_SEARCH_ROW_COUNT = 50;

/**
 * Returns the sheets of an XLSX or CSV file as `{ name, rows }`; a CSV sheet has a null name. A
 * title can have more commas than the table, so the CSV delimiter is the one that yields the row
 * with the highest `scoreHeader(cells)`.
 */
export async function readSheets(bytes, scoreHeader) {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (UNSUPPORTED_EXTENSIONS.includes(extension))
    throw createValidationError(UNREADABLE_FILE_MESSAGE);
  if (WORKBOOK_EXTENSIONS.includes(extension)) return readWorkbookSheets(bytes);
  return [{ name: null, rows: readCsvRows(bytes, scoreHeader) }];
}

async function readWorkbookSheets(bytes) {
  try {
    if (sumUnzippedBytes(bytes) <= MAX_UNZIPPED_BYTES && areSheetsWithinLimits(bytes)) {
      const sheets = await readWorkbook(bytes);
      return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
    }
  } catch {
    throw createValidationError(UNREADABLE_FILE_MESSAGE);
  }
  throw createValidationError(OVERSIZED_WORKBOOK_MESSAGE);
}

/** Reads only the ZIP directory. The reader allocates these declared sizes and no more. */
function sumUnzippedBytes(bytes) {
  let totalBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      totalBytes += originalSize;
      return false;
    },
  });
  return totalBytes;
}

/** The reader fills every gap, so one stray value in XFD1048576 makes 17 billion cells. */
function areSheetsWithinLimits(bytes) {
  const sheets = unzipSync(bytes, { filter: ({ name }) => name.startsWith('xl/worksheets/') });
  const sizes = Object.values(sheets).map(measureSheet);
  const cellCount = sizes.reduce((total, size) => total + size.rowCount * size.columnCount, 0);
  return cellCount <= MAX_CELL_COUNT && sizes.every((size) => size.rowCount <= MAX_SHEET_ROW_COUNT);
}

function measureSheet(sheetBytes) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, rowNumber] of strFromU8(sheetBytes).matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return { rowCount, columnCount };
}

/** "A" is 1, and "AA" is 27. */
function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function readCsvRows(bytes, scoreHeader) {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
    .replace(TRAILING_EMPTY_CELLS_PATTERN, '')
    .replace(/\r\n?/g, '\n');
  const scores = CSV_DELIMITERS.map((delimiter) => {
    const { data } = parseCsv(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...data.map(scoreHeader));
  });
  const delimiter = CSV_DELIMITERS[scores.indexOf(Math.max(...scores))];
  const { data, errors } = parseCsv(text, delimiter, MAX_SHEET_ROW_COUNT + 1);
  if (data.length > MAX_SHEET_ROW_COUNT) throw createValidationError(TOO_MANY_ROWS_MESSAGE);
  if (errors.length > 0) {
    throw createValidationError(
      `La fila ${errors[0].row + 1} tiene comillas sin cerrar o fuera de lugar`,
    );
  }
  return data;
}

function parseCsv(text, delimiter, maxRowCount) {
  // The fast mode splits the whole text into lines before it applies `preview`.
  return Papa.parse(text, { delimiter, preview: maxRowCount, fastMode: false });
}
