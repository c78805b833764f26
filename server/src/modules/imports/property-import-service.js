import { createHash, randomUUID } from 'node:crypto';
import { createValidationError, RequestError } from '../../errors.js';
import { recordAuditEvents } from '../audit/service.js';
import { selectProperties } from '../properties/repository.js';
import { OVERSIZED_WORKBOOK_MESSAGE } from './limits.js';
import { planPropertyImport } from './property-plan.js';
import { upsertProperties } from './property-repository.js';

// PostgreSQL accepts 65,535 parameters in a statement.
const ROWS_PER_STATEMENT = 1000;

/** Returns `{ rows, ignoredColumns, ignoredSheets, checksum }` and writes nothing. */
export async function previewPropertyImport(context, actor, bytes) {
  const file = await readPropertyFile(context, bytes);
  const rows = await context.database.withOrgReadTransaction(actor.orgId, (transaction) =>
    planRows(transaction, actor.orgId, file.rows),
  );
  return { ...file, rows, checksum: computePlanChecksum(rows) };
}

/**
 * Writes the valid rows in one transaction, and returns every planned row. Throws 409 unless the
 * plan is still the one whose `checksum` the preview returned.
 */
export async function importProperties(context, actor, { bytes, checksum }) {
  const file = await readPropertyFile(context, bytes);
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const rows = await planRows(transaction, actor.orgId, file.rows);
    if (computePlanChecksum(rows) !== checksum) {
      throw new RequestError(
        409,
        'stale_preview',
        'Los inmuebles cambiaron después de la vista previa. Elige el archivo de nuevo',
      );
    }
    const changedRows = rows.filter(({ action }) => action === 'create' || action === 'update');
    for (let index = 0; index < changedRows.length; index += ROWS_PER_STATEMENT) {
      await saveRows(
        context,
        transaction,
        actor,
        changedRows.slice(index, index + ROWS_PER_STATEMENT),
      );
    }
    return rows;
  });
}

async function readPropertyFile({ taskPool, logger }, bytes) {
  const { file, errorMessage } = await taskPool
    .runTask('readPropertyFile', bytes)
    .catch((error) => {
      logger.warn({ err: error }, 'Reading a spreadsheet exceeded its memory limit or timeout');
      return { errorMessage: OVERSIZED_WORKBOOK_MESSAGE };
    });
  if (errorMessage) throw createValidationError(errorMessage);
  return file;
}

async function planRows(transaction, orgId, rows) {
  return planPropertyImport(rows, await selectProperties(transaction, orgId).execute());
}

function computePlanChecksum(rows) {
  return createHash('sha256').update(JSON.stringify(rows)).digest('hex');
}

async function saveRows(context, transaction, actor, plannedRows) {
  const rows = plannedRows.map((row) => ({ ...row, propertyId: row.propertyId ?? randomUUID() }));
  const updatedAt = context.clock.now();
  await upsertProperties(
    transaction,
    rows.map(({ propertyId, fields }) => ({
      ...fields,
      id: propertyId,
      orgId: actor.orgId,
      updatedAt,
    })),
  );
  await recordAuditEvents(context, transaction, actor, rows.map(buildAuditEvent));
}

function buildAuditEvent({ action, propertyId, fields, changes }) {
  const description =
    action === 'create'
      ? { action: 'property.created', summary: `Importó el inmueble ${fields.name}` }
      : {
          action: 'property.updated',
          summary: `Actualizó el inmueble ${fields.name} desde un archivo`,
        };
  return { ...description, subjectId: propertyId, propertyId, changes };
}
