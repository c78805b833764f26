import { ALERT_JOBS } from './modules/alerts/jobs.js';
import { AUTH_JOBS } from './modules/auth/jobs.js';
import { DOCUMENT_JOBS, DOCUMENT_PERIODIC_TASKS } from './modules/documents/jobs.js';

export const JOB_DEFINITIONS = [...AUTH_JOBS, ...DOCUMENT_JOBS, ...ALERT_JOBS];

/** Unlike a job, a periodic task runs in every process that has its `processRole`. */
export const PERIODIC_TASK_DEFINITIONS = [
  ...DOCUMENT_PERIODIC_TASKS,
  {
    name: 'refresh-legal-index',
    processRole: 'api',
    intervalMs: 5000,
    runTask: ({ legalIndex }) => legalIndex.refreshIndex(),
  },
];
