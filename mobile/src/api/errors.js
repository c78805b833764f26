/** A failure with a Spanish `message` for the user. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, cause }) {
    super(message, { cause });
    this.status = status;
    this.code = code;
  }
}

export function createOfflineError() {
  return new ApiError({ code: 'offline', message: 'Requiere conexión' });
}

/** A failed write to the phone's files or storage, which nearly always means a full disk. */
export function createStorageError(cause) {
  const message = 'No pudimos guardar en tu teléfono. Libera espacio e inténtalo de nuevo';
  return new ApiError({ code: 'storage', message, cause });
}

/** The rejection handler of a write to the phone's files or storage. */
export function throwStorageError(cause) {
  throw createStorageError(cause);
}

/** Expo's fetch rejects with the same error class for both causes, so only `signal` tells them apart. */
export function createTransportError(signal) {
  return signal.aborted
    ? new ApiError({
        code: 'timeout',
        message: 'El servidor tardó en responder. Inténtalo de nuevo',
      })
    : new ApiError({
        code: 'unreachable',
        message: 'No pudimos conectar con el servidor. Inténtalo de nuevo',
      });
}

/** Returns the JSON in a response's `text`, or throws the ApiError that the response stands for. */
export function parseResponse(status, text) {
  if (status === 204) return null;
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    // A proxy or a captive portal answered instead of the API.
    throw createStatusError(status);
  }
  if (status < 300) return body;
  throw body?.message ? new ApiError({ ...body, status }) : createStatusError(status);
}

export function createStatusError(status) {
  const messagesByStatus = {
    404: 'El archivo ya no está disponible',
    413: 'El archivo pesa más de lo que acepta el servidor',
  };
  return new ApiError({
    status,
    code: 'unexpected_response',
    message: messagesByStatus[status] ?? 'El servidor no está disponible. Inténtalo de nuevo',
  });
}

/** Whether the server refused the request itself, so that repeating it cannot help. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && status !== 408 && status !== 429;
}

export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : 'Algo salió mal. Inténtalo de nuevo';
}
