import { Readable } from 'node:stream';
import { groupRows, indexById } from '@lindero/domain/collections';
import { getDocumentFileName, sanitizeFileName } from '@lindero/domain/file-names';
import { fetchOrganization } from '../organizations/repository.js';
import { fetchUsers } from '../users/repository.js';
import { fetchRowBatches } from './organization-repository.js';
import { buildOrganizationSheets } from './organization-sheets.js';
import { createWorkbook } from './workbook.js';
import { addStoredFiles, createZipStream } from './zip-stream.js';

/** Credentials, and each user's alerts and conversations, are not the organization's to export. */
const EXPORTED_TABLES = [
  'documentTypes',
  'properties',
  'documents',
  'procedures',
  'procedureDocuments',
  'procedureStageChanges',
  'procedureExpenses',
  'procedureComments',
  'approvals',
  'reviews',
  'reviewItems',
  'auditEvents',
];

/** Returns a stream of a ZIP with the organization's tables as JSON, its files and a workbook. */
export function createOrganizationZip(context, orgId) {
  return createZipStream(context.clock, async (zip) => {
    // The tables go first, so that the transaction does not last as long as the download.
    const tables = await context.database.withOrgReadTransaction(orgId, (transaction) =>
      addTableFiles(zip, transaction, orgId),
    );
    const entryPathsByStorageKey = await addStoredFiles(context, zip, listStoredFiles(tables));
    const sheets = buildOrganizationSheets(tables, entryPathsByStorageKey);
    await zip.addFile('Datos.xlsx', Readable.from(await createWorkbook(sheets)));
  });
}

/** Returns the rows that the workbook needs, keyed by table. No other table stays in memory. */
async function addTableFiles(zip, transaction, orgId) {
  const users = await fetchUsers(transaction, orgId);
  const keptRows = {
    users,
    documentTypes: [],
    properties: [],
    documents: [],
    procedures: [],
    approvals: [],
  };
  async function* readBatches(table) {
    for await (const rows of fetchRowBatches(transaction, orgId, table)) {
      // V8 stores a wide query row as a hash table. A parsed copy is much smaller.
      keptRows[table]?.push(...JSON.parse(JSON.stringify(rows)));
      yield rows;
    }
  }

  await addTableFile(zip, 'organizations', [[await fetchOrganization(transaction, orgId)]]);
  await addTableFile(zip, 'users', [users]);
  for (const table of EXPORTED_TABLES) await addTableFile(zip, table, readBatches(table));
  return keptRows;
}

function addTableFile(zip, table, rowBatches) {
  const source = Readable.from(serializeJsonArray(rowBatches));
  return zip.addFile(`Datos/${table}.json`, source, { compress: true });
}

/** Yields the text of one array with the rows of every batch, a row on each line. */
async function* serializeJsonArray(rowBatches) {
  let separator = '';
  yield '[';
  for await (const rows of rowBatches) {
    yield separator + rows.map(serializeRow).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/** `foldedSummary` is a generated column that exists only for searching. */
function serializeRow({ foldedSummary, ...row }) {
  return JSON.stringify(row);
}

function listStoredFiles({ documents, properties, documentTypes }) {
  const propertiesById = indexById(properties);
  const documentTypesById = indexById(documentTypes);
  const directoriesByPropertyId = assignPropertyDirectories(properties);
  const getDirectory = ({ deletedAt, version, propertyId }) => {
    if (deletedAt) return 'Papelera';
    return version === null
      ? 'Por revisar'
      : `Inmuebles/${directoriesByPropertyId.get(propertyId)}`;
  };
  return documents.map((document) => {
    const fileName = getDocumentFileName({
      document,
      documentType: documentTypesById.get(document.typeId),
      property: propertiesById.get(document.propertyId),
    });
    return { storageKey: document.storageKey, entryPath: `${getDirectory(document)}/${fileName}` };
  });
}

/** Properties with the same name must not share a directory. */
function assignPropertyDirectories(properties) {
  const groups = groupRows(properties, ({ name }) => sanitizeFileName(name).toLowerCase());
  const entries = [...groups.values()].flatMap((group) =>
    group.map(({ id, name, municipality }, index) => {
      const suffix =
        group.length === 1 ? '' : ` - ${sanitizeFileName(municipality)} (${index + 1})`;
      return [id, `${sanitizeFileName(name)}${suffix}`];
    }),
  );
  return new Map(entries);
}
