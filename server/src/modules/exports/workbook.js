import { setImmediate } from 'node:timers/promises';
import { renderInThread } from './render-pool.js';

const RENDERER_URL = new URL('workbook-renderer.js', import.meta.url);
const DEFAULT_COLUMN_WIDTH = 16;
const ROW_BATCH_SIZE = 250;

/**
 * Resolves to the bytes of an XLSX file. A sheet is `{ name, columns, rows }`, and a column is
 * `{ header, getValue(row), type, width }`, with `width` in characters. `type` is `text` (the
 * default), `integer`, `percent` (0 to 100), `amount` (a decimal string) or `date` (YYYY-MM-DD).
 * `rows` is any iterable. A null or undefined value leaves its cell empty.
 */
export async function createWorkbook(sheets) {
  const evaluatedSheets = await Promise.all(sheets.map(evaluateSheet));
  const isLarge = evaluatedSheets.some(({ valueBatches }) => valueBatches.length > 1);
  if (isLarge) return renderInThread(RENDERER_URL, evaluatedSheets);
  // Starting a thread takes much longer than rendering one batch.
  const { default: renderWorkbook } = await import('./workbook-renderer.js');
  return renderWorkbook(evaluatedSheets);
}

/**
 * Replaces `rows` by `valueBatches`, the JSON texts of their values: `getValue` cannot be sent to
 * another thread, and cloning every value at once would block the event loop.
 */
async function evaluateSheet({ name, columns, rows }) {
  const valueBatches = [];
  let batch = [];
  for (const row of rows) {
    batch.push(columns.map(({ getValue }) => getValue(row) ?? null));
    if (batch.length < ROW_BATCH_SIZE) continue;
    valueBatches.push(JSON.stringify(batch));
    batch = [];
    await setImmediate();
  }
  valueBatches.push(JSON.stringify(batch));
  return { name, columns: columns.map(describeColumn), valueBatches };
}

function describeColumn({ header, type = 'text', width = DEFAULT_COLUMN_WIDTH }) {
  return { header, type, width };
}
