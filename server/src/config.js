import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  STORAGE_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  COOKIE_SECRET: z.string().min(20),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_URL: z.url({ protocol: /^https?$/ }).default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: z.url({ protocol: /^https?$/ }).default('https://fcm.googleapis.com'),
});

export class ConfigError extends Error {}

/**
 * Returns the validated variables of `environment`, or throws a ConfigError that names each
 * invalid one. A command passes `variableNames` to require only those that it uses.
 */
export function parseConfig(environment, variableNames = Object.keys(environmentSchema.shape)) {
  const schema = environmentSchema.pick(
    Object.fromEntries(variableNames.map((name) => [name, true])),
  );
  const result = schema.safeParse(environment, { error: z.locales.en().localeError });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    environment[name] === undefined ? `${name} is not set` : `${name}: ${message}`,
  );
  throw new ConfigError(`Invalid configuration: ${problems.join('; ')}`);
}
