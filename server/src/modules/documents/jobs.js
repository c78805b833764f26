import { TIME_ZONE } from '@lindero/domain/calendar-dates';
import { PROCESS_COUNTS } from '../../classification/process-counts.js';
import {
  CLASSIFICATION_TIMEOUT_MS,
  classifyUpload,
  indexDocumentText,
  TEXT_INDEXING_TIMEOUT_MS,
} from './classification-service.js';
import { CLASSIFICATION_JOB_NAMES, TEXT_INDEXING_JOB_NAME } from './job-names.js';
import { recordWorkerHeartbeat } from './pending-repository.js';
import { releaseStalledDocuments } from './stall-monitor.js';
import { purgeTrash } from './trash-service.js';

// pg-boss retries a job once it expires, so the expiry must outlast the job's own timeout.
const EXPIRY_MARGIN_SECONDS = 20;

export const DOCUMENT_JOBS = [
  ...Object.entries(CLASSIFICATION_JOB_NAMES).map(([origin, name]) => ({
    name,
    concurrency: PROCESS_COUNTS[origin],
    options: { expireInSeconds: CLASSIFICATION_TIMEOUT_MS / 1000 + EXPIRY_MARGIN_SECONDS },
    handleJob: classifyUpload,
  })),
  {
    name: TEXT_INDEXING_JOB_NAME,
    options: {
      expireInSeconds: TEXT_INDEXING_TIMEOUT_MS / 1000 + EXPIRY_MARGIN_SECONDS,
      retryLimit: 2,
    },
    handleJob: indexDocumentText,
  },
  {
    name: 'purge-trash',
    schedule: { cron: '0 3 * * *', timeZone: TIME_ZONE },
    options: { expireInSeconds: 3600 },
    handleJob: purgeTrash,
  },
];

export const DOCUMENT_PERIODIC_TASKS = [
  {
    name: 'worker-heartbeat',
    processRole: 'worker',
    intervalMs: 5000,
    runTask: ({ database, clock }) => recordWorkerHeartbeat(database.directory, clock.now()),
  },
  {
    name: 'stall-monitor',
    // It covers the case in which no worker is running.
    processRole: 'api',
    intervalMs: 3000,
    runTask: releaseStalledDocuments,
  },
];
