import { readSheet } from 'read-excel-file/node';

/** Returns the rows of a sheet of an XLSX file, as objects keyed by its header row. */
export async function readSheetRows(bytes, sheetName) {
  const [headers, ...rows] = await readSheet(Buffer.from(bytes), sheetName);
  return rows.map((values) =>
    Object.fromEntries(headers.map((header, index) => [header, values[index]])),
  );
}
