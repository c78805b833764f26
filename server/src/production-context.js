import { systemClock } from './adapters/clock.js';
import { createLogger } from './adapters/logger.js';
import { createMailer } from './adapters/mailer.js';
import { createClassifier } from './classification/classifier.js';
import { parseConfig } from './config.js';
import { createContext } from './context.js';

/** Returns a context with the real adapters, configured from `environment`. */
export function createProductionContext(environment) {
  const config = parseConfig(environment);
  return createContext({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    classifier: createClassifier(),
    mailer: createMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
  });
}
