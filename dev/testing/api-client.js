/**
 * An HTTP client for tests, evaluations and benchmarks. Every method resolves to
 * `{ status, headers, body }`, whatever the status. `body` is parsed JSON or a Buffer.
 */
export function createApiClient({ baseUrl, fetch = globalThis.fetch, token = null, user = null }) {
  async function sendRequest(method, path, { body, headers } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(bytes) : bytes,
    };
  }

  return {
    baseUrl,
    fetch,
    token,
    user,
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, { body }),
    put: (path, body) => sendRequest('PUT', path, { body }),
    patch: (path, body) => sendRequest('PATCH', path, { body }),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Returns the body of a successful response, and throws for any other. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300)
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns the items of every page of the list at `path`. */
export async function listAllPages(client, path, query = {}) {
  const { items, nextCursor } = await getSuccessBody(
    client.get(`${path}?${new URLSearchParams(query)}`),
  );
  if (nextCursor === null) return items;
  return items.concat(await listAllPages(client, path, { ...query, cursor: nextCursor }));
}
