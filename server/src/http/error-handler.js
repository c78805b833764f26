import { ZodError } from 'zod';
import { createNotFoundError, createValidationError, RequestError } from '../errors.js';

const FRAMEWORK_ERRORS = {
  413: ['too_large', 'La solicitud es demasiado grande'],
  415: ['unsupported_media_type', 'El formato de la solicitud no es compatible'],
  429: ['too_many_requests', 'Demasiadas solicitudes. Espera un minuto e inténtalo de nuevo'],
};

/** Returns the RequestError to show for any `error`. An unexpected one reveals no detail. */
export function convertToRequestError(error) {
  if (error instanceof RequestError) return error;
  if (error instanceof ZodError) return createValidationError(error.issues[0].message);
  if (error.validation) return createValidationError(error.validation[0].message);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const [code, message] = FRAMEWORK_ERRORS[error.statusCode] ?? [
      'invalid_request',
      'La solicitud no es válida',
    ];
    return new RequestError(error.statusCode, code, message);
  }
  return new RequestError(500, 'internal_error', 'Algo falló en el servidor. Inténtalo de nuevo');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message } = convertToRequestError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  // A download that fails before its first byte has already set these headers.
  reply.removeHeader('content-disposition').type('application/json');
  return reply.status(statusCode).send({ code, message });
}

export function handleUnknownRoute() {
  throw createNotFoundError('Esta dirección no existe');
}
