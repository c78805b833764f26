import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { PermanentError } from '../errors.js';

const POLLING_INTERVAL_SECONDS = 0.5;
const MAINTENANCE_INTERVAL_SECONDS = 15;
const DRAIN_TIMEOUT_MS = 70_000;
const DEFAULT_JOB_OPTIONS = {
  retryLimit: 5,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 120,
  // pg-boss discards a job that has waited this long. Its default is 14 days.
  retentionDays: 365,
};

/**
 * A job definition is `{ name, handleJob(context, data), options?, concurrency?, schedule? }`.
 * `options` are pg-boss send options, and `schedule` is `{ cron, timeZone, runsAtStartup? }`.
 */
export async function createJobQueue({ databaseUrl, jobDefinitions, logger }) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 4,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  await boss.start();

  const queues = new Map();
  for (const { name, options } of jobDefinitions) {
    await boss.createQueue(name);
    queues.set(name, { options: { ...DEFAULT_JOB_OPTIONS, ...options }, workerIds: [] });
  }

  /** Makes this process's workers fetch now. Other processes find the job when they poll. */
  function notifyWorkers(name) {
    for (const workerId of queues.get(name).workerIds) boss.notifyWorker(workerId);
  }

  /** Rejects when `job` should be retried. */
  async function attemptJob(handleJob, context, job) {
    try {
      await handleJob(context, job.data);
    } catch (error) {
      logger.error({ err: error, queue: job.name, jobId: job.id }, 'Job failed');
      if (!(error instanceof PermanentError)) throw error;
    }
  }

  async function startQueueWorkers({ name, handleJob, concurrency = 1, schedule }, context) {
    const queue = queues.get(name);
    async function runJob([job]) {
      try {
        await attemptJob(handleJob, context, job);
      } finally {
        // pg-boss otherwise waits for the polling interval after every job.
        notifyWorkers(name);
      }
    }
    for (let index = 0; index < concurrency; index += 1) {
      queue.workerIds.push(
        await boss.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, runJob),
      );
    }
    if (schedule)
      await boss.schedule(name, schedule.cron, {}, { ...queue.options, tz: schedule.timeZone });
    // pg-boss skips a scheduled time that passes while no process is running.
    if (schedule?.runsAtStartup) await boss.send(name, {}, queue.options);
  }

  return {
    notifyWorkers,

    /** The job exists only if `transaction` commits. */
    async enqueueJob(transaction, name, data) {
      const executeSql = (text, values) =>
        transaction.executeQuery(CompiledQuery.raw(text, values));
      await boss.send(name, data, { ...queues.get(name).options, db: { executeSql } });
    },

    async startWorkers(context) {
      for (const definition of jobDefinitions) await startQueueWorkers(definition, context);
    },

    /** Runs the due jobs one by one, without workers, until none is left or one throws. */
    async runPendingJobs(context) {
      for (const { name, handleJob } of jobDefinitions) {
        const [job] = await boss.fetch(name);
        if (!job) continue;
        try {
          await attemptJob(handleJob, context, job);
        } catch (error) {
          await boss.fail(name, job.id, error);
          throw error;
        }
        await boss.complete(name, job.id);
        return this.runPendingJobs(context);
      }
    },

    /** Waits for the running jobs. One that exceeds DRAIN_TIMEOUT_MS is retried later. */
    close: () => boss.stop({ timeout: DRAIN_TIMEOUT_MS }),
  };
}
