import { startPeriodicTasks } from './periodic-tasks.js';

/** Makes `server` listen. Returns a function that stops it once its requests have finished. */
export async function startApi(server, context) {
  await server.listen({ host: context.config.HOST, port: context.config.PORT });
  const stopPeriodicTasks = startPeriodicTasks(context, 'api');
  return async function stopApi() {
    await server.close();
    await stopPeriodicTasks();
  };
}
