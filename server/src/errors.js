/** An expected refusal. `message` is the Spanish text for the user. */
export class RequestError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** A failure that a retry cannot change. The job queue logs it and does not retry the job. */
export class PermanentError extends Error {}

/** A failure that must not be retried until `delaySeconds` have passed. */
export class RetryAfterError extends Error {
  constructor(message, delaySeconds) {
    super(message);
    this.delaySeconds = delaySeconds;
  }
}

export function createForbiddenError(message = 'No tienes permiso para hacer esto') {
  return new RequestError(403, 'forbidden', message);
}

export function createNotFoundError(message) {
  return new RequestError(404, 'not_found', message);
}

export function createValidationError(message) {
  return new RequestError(400, 'invalid_request', message);
}

export function createUnauthenticatedError() {
  return new RequestError(401, 'unauthenticated', 'Tu sesión terminó. Inicia sesión de nuevo');
}
