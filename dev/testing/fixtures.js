/** Fixtures made through the HTTP API, so that Vitest and Jest share them. */
import { randomUUID } from 'node:crypto';
import { createApiClient, getSuccessBody } from './api-client.js';

export const TEST_PASSWORD = 'contraseña de prueba';

export const PROPERTY_FIELDS = {
  name: 'Plaza Los Fresnos',
  street: 'Av. de los Fresnos 1420',
  municipality: 'Zapopan',
  state: 'Jalisco',
  postalCode: '45130',
  type: 'comercial',
};

/** Returns an API client signed in as the admin of a new organization on `server`. */
export function createAdmin(server, fields = {}) {
  return createAccount(server, { displayName: 'Mariana Ríos', ...fields });
}

/** Returns an API client signed in as a new user in the organization of `admin`. */
export function createColleague(admin, role, fields = {}) {
  return createAccount(admin, {
    displayName: 'Diego Salas',
    ...fields,
    orgId: admin.user.orgId,
    role,
  });
}

export function createProperty(admin, fields = {}) {
  return getSuccessBody(admin.post('/properties', { ...PROPERTY_FIELDS, ...fields }));
}

export async function getTypeId(client, typeKey) {
  const { items } = await getSuccessBody(client.get('/document-types'));
  return items.find((documentType) => documentType.key === typeKey).id;
}

/** Returns a blank one-page PDF with a checksum of its own. */
export function createPdfBytes() {
  const lines = [
    '%PDF-1.4',
    `% ${randomUUID()}`,
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ];
  return Buffer.from(lines.join('\n'));
}

/** Returns the response of `POST /documents`. `fields` become form fields. */
export function sendUpload(
  client,
  { bytes = createPdfBytes(), fileName = 'documento.pdf', idempotencyKey, ...fields } = {},
) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return client.sendRequest('POST', '/documents', {
    body: form,
    headers: idempotencyKey && { 'idempotency-key': idempotencyKey },
  });
}

export function uploadDocument(client, options) {
  return getSuccessBody(sendUpload(client, options));
}

/** Uploads a file and confirms it with `fields`. Without `expiresOn`, it has no expiry. */
export async function createFiledDocument(client, { typeKey, bytes, fileName, ...fields }) {
  const { id } = await uploadDocument(client, { bytes, fileName });
  const typeId = await getTypeId(client, typeKey);
  return getSuccessBody(
    client.post(`/documents/${id}/confirm`, { typeId, hasNoExpiry: !fields.expiresOn, ...fields }),
  );
}

export function getDocument(client, documentId) {
  return getSuccessBody(client.get(`/documents/${documentId}`));
}

async function createAccount({ baseUrl, fetch }, fields) {
  const account = { email: `${randomUUID()}@example.com`, ...fields };
  const session = await getSuccessBody(
    createApiClient({ baseUrl, fetch }).post('/test/accounts', account),
  );
  return createApiClient({ baseUrl, fetch, ...session });
}
