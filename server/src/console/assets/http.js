const CSRF_TOKEN = document.querySelector('meta[name="csrf-token"]').content;
const CONNECTION_MESSAGE = 'No hay conexión con el servidor';

/** `message` is the Spanish text for the user. `isTemporary` is true when a retry can succeed. */
class HttpError extends Error {
  constructor(message, { isTemporary, cause }) {
    super(message, { cause });
    this.isTemporary = isTemporary;
  }
}

/** Resolves to the text of a successful response. `options` are those of `fetch`. */
export async function sendRequest(url, options = {}) {
  const headers = { ...options.headers, 'csrf-token': CSRF_TOKEN };
  const response = await fetch(url, { ...options, headers }).catch((cause) => {
    throw new HttpError(CONNECTION_MESSAGE, { isTemporary: true, cause });
  });
  if (response.ok) return response.text();
  // A proxy's own error page is not JSON.
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const message = isJson ? (await response.json()).message : CONNECTION_MESSAGE;
  throw new HttpError(message, { isTemporary: response.status >= 500 });
}

export async function postJson(url, body, signal) {
  const headers = { 'content-type': 'application/json' };
  return JSON.parse(
    await sendRequest(url, { method: 'POST', headers, body: JSON.stringify(body), signal }),
  );
}

export function postFile(url, file, signal) {
  const body = new FormData();
  body.append('file', file);
  return sendRequest(url, { method: 'POST', body, signal });
}

export function getErrorMessage(error) {
  if (error instanceof HttpError) return error.message;
  reportError(error);
  return 'Algo falló en el navegador';
}
