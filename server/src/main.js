import { buildServer } from './build-server.js';
import { closeContext } from './context.js';
import { createProductionContext } from './production-context.js';
import { handleShutdownSignals, runCommand } from './run-command.js';
import { startWorker } from './start-worker.js';

await runCommand(async () => {
  const context = await createProductionContext(process.env);
  const server = await buildServer(context);
  const stopWorker = await startWorker(context);
  await server.listen({ host: context.config.HOST, port: context.config.PORT });

  handleShutdownSignals(async () => {
    await server.close();
    await stopWorker();
    await closeContext(context);
  });
});
