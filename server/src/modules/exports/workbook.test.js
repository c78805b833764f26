import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createWorkbook } from './workbook.js';

test('keeps every row of a sheet with several batches, in order', async () => {
  const rows = Array.from({ length: 501 }, (_, index) => index);
  const columns = [{ header: 'Número', type: 'integer', getValue: (row) => row }];

  const bytes = await createWorkbook([{ name: 'Hoja', columns, rows }]);

  expect((await readSheet(bytes)).flat()).toEqual(['Número', ...rows]);
});
