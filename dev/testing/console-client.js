/** Drives the web console over HTTP, as its pages and scripts do, without a browser. */
import { createHash } from 'node:crypto';
import { createApiClient, getSuccessBody } from './api-client.js';
import { TEST_PASSWORD } from './fixtures.js';

/** Keeps cookies and the latest CSRF token. A response also has `text`, its body as a string. */
export function createConsoleClient(baseUrl) {
  const apiClient = createApiClient({ baseUrl: `${baseUrl}/console` });
  const cookiesByName = new Map();
  let csrfToken;

  async function sendRequest(method, path, { body, headers } = {}) {
    const cookie = [...cookiesByName.values()].join('; ');
    const response = await apiClient.sendRequest(method, path, {
      body,
      headers: { cookie, ...headers },
    });
    for (const header of response.headers.getSetCookie()) {
      cookiesByName.set(header.split('=')[0], header.split(';')[0]);
    }
    const text = Buffer.isBuffer(response.body)
      ? String(response.body)
      : JSON.stringify(response.body);
    csrfToken = /name="csrf-token" content="(.+?)"/.exec(text)?.[1] ?? csrfToken;
    return { ...response, text };
  }

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    submitForm: (path, fields) =>
      sendRequest('POST', path, { body: { _csrf: csrfToken, ...fields } }),
    post: (path, body) => sendRequest('POST', path, { body, headers: { 'csrf-token': csrfToken } }),
  };
}

/** Returns a console client signed in as the user of the API client `admin`. */
export async function signInToConsole({ baseUrl, user }) {
  const client = createConsoleClient(baseUrl);
  await client.get('');
  const { status } = await client.submitForm('', { email: user.email, password: TEST_PASSWORD });
  if (status !== 303) throw new Error(`Console sign-in returned status ${status}`);
  await client.get('/users');
  return client;
}

export function previewImport(client, bytes) {
  return client.post('/import/preview', createFileForm(bytes));
}

export function confirmImport(client, bytes, previewResponse) {
  const [, checksum] = /data-checksum="(\w+)"/.exec(previewResponse.text);
  return client.post(`/import?checksum=${checksum}`, createFileForm(bytes));
}

export async function importSpreadsheet(client, bytes) {
  await getSuccessBody(confirmImport(client, bytes, await previewImport(client, bytes)));
}

/** Offers up to 100 `{ path, bytes }` files as a new batch, and returns `{ batchId, entries }`. */
export async function offerFiles(client, files) {
  const batch = await getSuccessBody(
    client.post('/uploads', { name: 'Archivo', fileCount: files.length }),
  );
  const descriptions = files.map(({ path, bytes }) => ({
    path,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  }));
  const { entries } = await getSuccessBody(
    client.post(`/uploads/${batch.id}/entries`, { files: descriptions }),
  );
  return { batchId: batch.id, entries };
}

/** Like `offerFiles`, and then sends the bytes of each file that the server asked for. */
export async function uploadFiles(client, files) {
  const batch = await offerFiles(client, files);
  for (const [index, entry] of batch.entries.entries()) {
    if (entry.state === 'pending')
      await getSuccessBody(sendEntryFile(client, entry, files[index].bytes));
  }
  return batch;
}

export function sendEntryFile(client, entry, bytes) {
  return client.post(`/uploads/entries/${entry.id}/file`, createFileForm(bytes));
}

function createFileForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]));
  return form;
}
