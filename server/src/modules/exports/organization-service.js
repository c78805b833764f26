import { spawn } from 'node:child_process';
import { PassThrough } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { getToday } from '@lindero/domain/calendar-dates';
import { formatDate } from '@lindero/domain/date-formatting';
import { buildFileName, ZIP_MIME_TYPE } from '@lindero/domain/file-names';
import { RequestError } from '../../errors.js';
import { recordAuditEvent } from '../audit/service.js';
import { fetchOrganization } from '../organizations/repository.js';

const PROCESS_PATH = fileURLToPath(new URL('organization-process.js', import.meta.url));
// Not 1: the second request of a double click can arrive before the first one is cancelled.
const MAX_EXPORT_COUNT_PER_ORGANIZATION = 2;

const orgIdsByOpenStream = new Map();

/** Returns `{ fileName, mimeType, body }` of a ZIP with every file, a workbook and JSON tables. */
export async function exportOrganization(context, actor) {
  const body = openExportStream(actor.orgId);
  try {
    const organization = await recordExport(context, actor);
    startExportProcess(context, actor.orgId, body);
    const nameParts = ['Lindero', organization.name, formatDate(getToday(context.clock.now()))];
    return { fileName: buildFileName(nameParts, 'zip'), mimeType: ZIP_MIME_TYPE, body };
  } catch (error) {
    body.destroy();
    throw error;
  }
}

/** Throws 429 when the organization already has the maximum number of open streams. */
function openExportStream(orgId) {
  const openCount = [...orgIdsByOpenStream.values()].filter((id) => id === orgId).length;
  if (openCount >= MAX_EXPORT_COUNT_PER_ORGANIZATION) {
    throw new RequestError(429, 'export_in_progress', 'Ya hay una exportación en curso');
  }
  const stream = new PassThrough();
  orgIdsByOpenStream.set(stream, orgId);
  return stream.on('close', () => orgIdsByOpenStream.delete(stream));
}

/** Returns the organization. */
function recordExport(context, actor) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    await recordAuditEvent(context, transaction, actor, {
      action: 'organization.exported',
      subjectId: actor.orgId,
      summary: 'Exportó todos los archivos y datos',
    });
    return fetchOrganization(transaction, actor.orgId);
  });
}

/** A child process keeps the export's CPU time and memory out of the process that serves requests. */
function startExportProcess({ config, logger }, orgId, outputStream) {
  const { DATABASE_URL, STORAGE_DIRECTORY } = config;
  const child = spawn(process.execPath, [PROCESS_PATH, orgId], {
    env: { ...process.env, DATABASE_URL, STORAGE_DIRECTORY, LOG_LEVEL: logger.level },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.on('error', (error) => outputStream.destroy(error));
  // Only a successful exit ends the download, so that a partial ZIP never looks complete.
  child.stdout.pipe(outputStream, { end: false });
  child.on('close', (exitCode, signalName) => {
    if (exitCode === 0) outputStream.end();
    else outputStream.destroy(new Error(`Export process exited with ${signalName ?? exitCode}`));
  });
  outputStream.on('close', () => child.kill());
}
