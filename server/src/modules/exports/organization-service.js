import { getToday } from '@lindero/domain/calendar-dates';
import { groupRows, indexById } from '@lindero/domain/collections';
import { formatDate } from '@lindero/domain/date-formatting';
import {
  buildFileName,
  getDocumentFileName,
  sanitizeFileName,
  ZIP_MIME_TYPE,
} from '@lindero/domain/file-names';
import { recordAuditEvent } from '../audit/service.js';
import { fetchOrganizationTables } from './organization-repository.js';
import { buildOrganizationSheets } from './organization-sheets.js';
import { createWorkbook } from './workbook.js';
import { createZipStream } from './zip-stream.js';

/** Returns `{ fileName, mimeType, body }` of a ZIP with every file, a workbook and JSON tables. */
export async function exportOrganization(context, actor) {
  const { database, clock } = context;
  const { orgId } = actor;
  await database.withOrgTransaction(orgId, (transaction) =>
    recordAuditEvent(context, transaction, actor, {
      action: 'organization.exported',
      subjectId: orgId,
      summary: 'Exportó todos los archivos y datos',
    }),
  );
  const tables = await database.withOrgReadTransaction(orgId, (transaction) =>
    fetchOrganizationTables(transaction, orgId),
  );
  const [organization] = tables.organizations;
  return {
    fileName: buildFileName(
      ['Lindero', organization.name, formatDate(getToday(clock.now()))],
      'zip',
    ),
    mimeType: ZIP_MIME_TYPE,
    body: createZipStream(context, {
      storedFiles: listStoredFiles(tables),
      createIndexFiles: (entryPathsByStorageKey) => createDataFiles(tables, entryPathsByStorageKey),
    }),
  };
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

async function createDataFiles(tables, entryPathsByStorageKey) {
  const workbookBytes = await createWorkbook(
    buildOrganizationSheets(tables, entryPathsByStorageKey),
  );
  const tableFiles = Object.entries(tables).map(([table, rows]) => ({
    entryPath: `Datos/${table}.json`,
    bytes: Buffer.from(JSON.stringify(rows)),
  }));
  return [{ entryPath: 'Datos.xlsx', bytes: workbookBytes }, ...tableFiles];
}
