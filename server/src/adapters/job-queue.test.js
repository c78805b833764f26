import { createTemporaryDatabase } from '@lindero/dev/database/databases';
import { expect, onTestFinished, test } from 'vitest';
import { createJobQueue } from './job-queue.js';
import { createLogger } from './logger.js';

test('several processes can start together on an empty database', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const jobDefinitions = Array.from({ length: 10 }, (_, index) => ({ name: `queue-${index}` }));
  async function startAndClose() {
    const jobQueue = await createJobQueue({
      databaseUrl,
      jobDefinitions,
      logger: createLogger('silent'),
    });
    await jobQueue.close();
  }

  const results = await Promise.allSettled([startAndClose(), startAndClose(), startAndClose()]);

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
