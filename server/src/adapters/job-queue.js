import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { PermanentError, RetryAfterError } from '../errors.js';
import { connectClient } from './migrations.js';

const POOL_SIZE = 4;
const WORKER_OPTIONS = { pollingIntervalSeconds: 0.5, includeMetadata: true };
const MAINTENANCE_INTERVAL_SECONDS = 15;
const CONNECTION_TIMEOUT_MS = 15_000;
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
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  await startBoss(boss, { databaseUrl, jobDefinitions });

  const queues = new Map(
    jobDefinitions.map(({ name, options }) => [
      name,
      { options: { ...DEFAULT_JOB_OPTIONS, ...options }, workerIds: [] },
    ]),
  );

  /** Makes this process's workers fetch now. Other processes find the job when they poll. */
  function notifyWorkers(name) {
    for (const workerId of queues.get(name).workerIds) boss.notifyWorker(workerId);
  }

  /** Rejects when pg-boss should retry `job`. */
  async function attemptJob(handleJob, context, job) {
    try {
      await handleJob(context, job.data);
    } catch (error) {
      logger.error({ err: error, queue: job.name, jobId: job.id }, 'Job failed');
      if (error instanceof RetryAfterError) await postponeJob(job, error.delaySeconds);
      else if (!(error instanceof PermanentError)) throw error;
    }
  }

  /** pg-boss cannot delay one retry, so a new job continues the backoff and the retries of `job`. */
  async function postponeJob({ name, data, retryLimit, retryCount, retryDelay }, delaySeconds) {
    if (retryCount === retryLimit) return;
    const backoffSeconds = retryDelay * 2 ** retryCount;
    await boss.send(name, data, {
      ...queues.get(name).options,
      startAfter: Math.max(delaySeconds, backoffSeconds),
      retryLimit: retryLimit - retryCount - 1,
      retryDelay: backoffSeconds * 2,
    });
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
      queue.workerIds.push(await boss.work(name, WORKER_OPTIONS, runJob));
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
        const [job] = await boss.fetch(name, { includeMetadata: true });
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

/** Holds a lock until the queues exist, because processes that create them together deadlock. */
async function startBoss(boss, { databaseUrl, jobDefinitions }) {
  const lockClient = await connectClient(databaseUrl);
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('start_job_queue'))`);
    await boss.start();
    for (const { name } of jobDefinitions) await boss.createQueue(name);
  } finally {
    await lockClient.end();
  }
}
