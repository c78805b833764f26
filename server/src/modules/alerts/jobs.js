import { DAILY_RUN_HOUR } from '@lindero/domain/alerts';
import { TIME_ZONE } from '@lindero/domain/calendar-dates';
import { runDailyAlerts } from './daily-run.js';
import { EMAIL_JOB_NAME, PUSH_JOB_NAME } from './delivery-queue.js';
import { sendAlertEmail, sendAlertPush } from './delivery-service.js';
import { reconcileInBatches, RECONCILIATION_JOB_NAME } from './reconciliation.js';

const RECONCILIATION_OPTIONS = { expireInSeconds: 1800 };
// The delay doubles with each retry, so the last one is more than a day after the first failure.
const EMAIL_OPTIONS = { retryLimit: 15, retryDelay: 5 };
// APNs asks for 15 minutes before a retry.
const PUSH_OPTIONS = { retryLimit: 7, retryDelay: 15 * 60 };

export const ALERT_JOBS = [
  {
    name: 'run-daily-alerts',
    schedule: { cron: `0 ${DAILY_RUN_HOUR} * * *`, timeZone: TIME_ZONE, runsAtStartup: true },
    options: RECONCILIATION_OPTIONS,
    handleJob: runDailyAlerts,
  },
  {
    // A database outage at 08:00 skips the run without restarting any process.
    name: 'recover-daily-alerts',
    schedule: { cron: '30 * * * *', timeZone: TIME_ZONE },
    options: RECONCILIATION_OPTIONS,
    handleJob: runDailyAlerts,
  },
  { name: RECONCILIATION_JOB_NAME, options: RECONCILIATION_OPTIONS, handleJob: reconcileInBatches },
  { name: PUSH_JOB_NAME, options: PUSH_OPTIONS, concurrency: 2, handleJob: sendAlertPush },
  { name: EMAIL_JOB_NAME, options: EMAIL_OPTIONS, handleJob: sendAlertEmail },
];
