import { buildServer } from './build-server.js';
import { closeContext } from './context.js';
import { createProductionContext } from './production-context.js';
import { handleShutdownSignals, runCommand } from './run-command.js';
import { startApi } from './start-api.js';
import { startWorker } from './start-worker.js';

await runCommand(async () => {
  const context = await createProductionContext(process.env);
  const server = await buildServer(context);
  const stopWorker = await startWorker(context);
  const stopApi = await startApi(server, context);

  handleShutdownSignals(async () => {
    await stopApi();
    await stopWorker();
    await closeContext(context);
  });
});
