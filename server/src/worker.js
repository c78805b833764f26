import { closeContext } from './context.js';
import { createProductionContext } from './production-context.js';
import { handleShutdownSignals, runCommand } from './run-command.js';
import { startWorker } from './start-worker.js';

await runCommand(async () => {
  const context = await createProductionContext(process.env);
  const stopWorker = await startWorker(context);
  context.logger.info('Worker started');

  handleShutdownSignals(async () => {
    await stopWorker();
    await closeContext(context);
  });
});
