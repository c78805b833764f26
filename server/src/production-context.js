import { systemClock } from './adapters/clock.js';
import { createLogger } from './adapters/logger.js';
import { createMailer } from './adapters/mailer.js';
import { createPushSender } from './adapters/push/push-sender.js';
import { createClassifier } from './classification/classifier.js';
import { parseConfig } from './config.js';
import { createContext } from './context.js';

/** Returns a context with the real adapters, configured from `environment`. */
export async function createProductionContext(environment) {
  const config = parseConfig(environment);
  const logger = createLogger(config.LOG_LEVEL);
  // pg-boss 10 does not await its own `complete` and `fail`, so a lost connection would otherwise
  // end the process. The job expires and is retried.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
  return createContext({
    config,
    logger,
    clock: systemClock,
    classifier: createClassifier(),
    mailer: createMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    pushSender: await createPushSender({ config, clock: systemClock, logger }),
  });
}
