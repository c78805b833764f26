import { Readable } from 'node:stream';
import { getDocumentFileName } from '@lindero/domain/file-names';
import { REVIEW_FLAG_LABELS } from '@lindero/domain/reviews';
import { DETAIL_COLUMNS, STATUS_COLUMNS, TITLE_COLUMN } from './document-columns.js';
import { createWorkbook } from './workbook.js';
import { addStoredFiles, createZipStream } from './zip-stream.js';

const INDEX_FILE_NAME = 'Índice.xlsx';
// A document with one of these flags is not in the property's expediente, so it is never shared.
const OMITTED_FLAGS = ['deleted', 'unfiled', 'moved'];

const SLOT_COLUMNS = [
  TITLE_COLUMN,
  ...STATUS_COLUMNS,
  ...DETAIL_COLUMNS,
  { header: 'Nota', width: 34, getValue: ({ reason }) => reason },
];

const ITEM_COLUMNS = [
  { header: 'Punto', width: 48, getValue: ({ label }) => label },
  { header: 'Revisado', width: 12, getValue: ({ done }) => (done ? 'Sí' : 'No') },
  { header: 'Observación', width: 40, getValue: describeItemProblem },
  TITLE_COLUMN,
  ...DETAIL_COLUMNS,
];

/** Each of `slots` has its `documentType`, and its `document` has a `storageKey`. */
export function createPropertyZip(context, property, slots) {
  return createIndexedZip(context, { property, rows: slots, columns: SLOT_COLUMNS });
}

export function createReviewZip(context, review) {
  const rows = review.items.map((item) =>
    OMITTED_FLAGS.includes(item.flag) ? { ...item, document: null, documentType: null } : item,
  );
  const property = { name: review.propertyName };
  return createIndexedZip(context, { property, rows, columns: ITEM_COLUMNS });
}

/** Streams the document of each of `rows`, and an index that has every row and its file name. */
function createIndexedZip(context, { property, rows, columns }) {
  const storedFiles = rows
    .filter(({ document }) => document !== null)
    .map(({ document, documentType }) => ({
      storageKey: document.storageKey,
      entryPath: getDocumentFileName({ document, documentType, property }),
    }));

  return createZipStream(context.clock, async (zip) => {
    const entryPathsByStorageKey = await addStoredFiles(context, zip, storedFiles);
    const fileColumn = {
      header: 'Archivo',
      width: 70,
      getValue: ({ document }) =>
        document &&
        (entryPathsByStorageKey.get(document.storageKey) ?? 'No incluido: archivo no disponible'),
    };
    const sheet = { name: 'Índice', columns: [...columns, fileColumn], rows };
    await zip.addFile(INDEX_FILE_NAME, Readable.from(await createWorkbook([sheet])));
  });
}

function describeItemProblem({ flag, document }) {
  if (flag) return REVIEW_FLAG_LABELS[flag];
  return document ? null : 'Sin documento';
}
