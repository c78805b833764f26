import { ALERT_JOBS } from './modules/alerts/jobs.js';
import { AUTH_JOBS } from './modules/auth/jobs.js';
import { DOCUMENT_JOBS } from './modules/documents/jobs.js';

export const JOB_DEFINITIONS = [...AUTH_JOBS, ...DOCUMENT_JOBS, ...ALERT_JOBS];
