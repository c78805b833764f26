import { setImmediate } from 'node:timers/promises';
import { renderInThread } from './render-pool.js';

const RENDERER_URL = new URL('workbook-renderer.js', import.meta.url);
const DEFAULT_COLUMN_WIDTH = 16;
const ROW_BATCH_SIZE = 5000;

/**
 * Resolves to the bytes of an XLSX file. A sheet is `{ name, columns, rows }`, and a column is
 * `{ header, getValue(row), type, width }`, with `width` in characters. `type` is `text` (the
 * default), `integer`, `percent` (0 to 100), `amount` (a decimal string) or `date` (YYYY-MM-DD).
 * A null or undefined value leaves its cell empty.
 */
export async function createWorkbook(sheets) {
  return renderInThread(RENDERER_URL, await Promise.all(sheets.map(evaluateSheet)));
}

/** Replaces each row by its values, because `getValue` cannot be sent to another thread. */
async function evaluateSheet({ name, columns, rows }) {
  const valueRows = [];
  for (const row of rows) {
    valueRows.push(columns.map(({ getValue }) => getValue(row) ?? null));
    if (valueRows.length % ROW_BATCH_SIZE === 0) await setImmediate();
  }
  return {
    name,
    columns: columns.map(({ header, type = 'text', width = DEFAULT_COLUMN_WIDTH }) => ({
      header,
      type,
      width,
    })),
    rows: valueRows,
  };
}
