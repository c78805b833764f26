import pino from 'pino';

/**
 * The serializers keep secrets and document text out of the log: a URL can hold a sign-in code or
 * a search, and the `detail` of a PostgreSQL error can hold a whole row.
 */
export function createLogger(level, destination) {
  const serializers = {
    req: (request) => ({
      method: request.method,
      route: request.routeOptions.url,
      address: request.ip,
    }),
    err: serializeError,
  };
  return pino({ level, serializers }, destination);
}

/** `errors` are those of an AggregateError. */
function serializeError({ name, code, message, stack, cause, errors }) {
  return {
    name,
    code,
    message,
    stack,
    cause: cause ? serializeError(cause) : undefined,
    errors: Array.isArray(errors) ? errors.map(serializeError) : undefined,
  };
}
