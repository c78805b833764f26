import { randomUUID } from 'node:crypto';
import { createValidationError, RequestError } from '../../errors.js';
import { recordAuditEvents } from '../audit/service.js';
import { selectProperties } from '../properties/repository.js';
import { OVERSIZED_WORKBOOK_MESSAGE } from './limits.js';
import {
  discardQueryPlans,
  fetchPropertiesVersion,
  upsertProperties,
} from './property-repository.js';

// Compiling a statement blocks the event loop in proportion to its rows.
const ROWS_PER_STATEMENT = 250;
const STALE_PREVIEW_MESSAGE =
  'Los inmuebles cambiaron después de la vista previa. Elige el archivo de nuevo';

/**
 * Returns `{ rows, ignoredColumns, ignoredSheets, checksum }`, and the `propertiesVersion` that
 * they were computed from. Writes nothing.
 */
export async function previewPropertyImport(context, { orgId }, bytes) {
  const { properties, propertiesVersion } = await context.database.withOrgReadTransaction(
    orgId,
    async (transaction) => ({
      properties: await selectProperties(transaction, orgId).execute(),
      propertiesVersion: await fetchPropertiesVersion(transaction, orgId),
    }),
  );
  return { ...(await planInChildProcess(context, { bytes, properties })), propertiesVersion };
}

/**
 * Writes the valid rows in one transaction, and returns every planned row. Throws 409 unless the
 * plan is still the one whose `checksum` the preview returned.
 */
export async function importProperties(context, actor, { bytes, checksum }) {
  const plan = await previewPropertyImport(context, actor, bytes);
  const changedRows = plan.rows.filter(({ action }) => action === 'create' || action === 'update');
  await context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const propertiesVersion = await fetchPropertiesVersion(transaction, actor.orgId);
    if (plan.checksum !== checksum || plan.propertiesVersion !== propertiesVersion) {
      throw new RequestError(409, 'stale_preview', STALE_PREVIEW_MESSAGE);
    }
    for (let index = 0; index < changedRows.length; index += ROWS_PER_STATEMENT) {
      const rows = changedRows.slice(index, index + ROWS_PER_STATEMENT);
      await saveRows(context, transaction, actor, rows);
    }
  });
  return plan.rows;
}

async function planInChildProcess({ taskPool, logger }, input) {
  const { plan, refusalMessage, unexpectedError } = await taskPool
    .runTask('planPropertyFile', input)
    .catch((error) => {
      logger.warn({ err: error }, 'Reading a spreadsheet exceeded its memory limit or timeout');
      return { refusalMessage: OVERSIZED_WORKBOOK_MESSAGE };
    });
  if (unexpectedError) throw unexpectedError;
  if (refusalMessage) throw createValidationError(refusalMessage);
  return plan;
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
  await discardQueryPlans(transaction);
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
