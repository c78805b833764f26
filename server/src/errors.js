/** An expected refusal. `message` is the Spanish text for the user. */
export class RequestError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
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
