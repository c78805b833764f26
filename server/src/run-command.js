import { ZodError } from 'zod';
import { ConfigError } from './config.js';
import { RequestError } from './errors.js';

/** Runs an entry point. A usage or configuration error exits with one line and no stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exit(1);
  }
}

function formatError(error) {
  if (error instanceof ZodError) {
    return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  }
  const isUsageError =
    error instanceof ConfigError ||
    error instanceof RequestError ||
    /^ERR_PARSE_ARGS/.test(error.code);
  return isUsageError ? error.message : error;
}

/** Calls `shutDown` on the first SIGINT or SIGTERM, then exits. */
export function handleShutdownSignals(shutDown) {
  let isShuttingDown = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      if (isShuttingDown) return;
      isShuttingDown = true;
      await runCommand(shutDown);
      process.exit(0);
    });
  }
}
