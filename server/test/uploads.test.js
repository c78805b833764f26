import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import http from 'node:http';
import {
  createAdmin,
  createColleague,
  createPdfBytes,
  createProperty,
  sendUpload,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { MAX_UPLOAD_BYTES } from '@lindero/domain/uploads';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

const server = await setUpServer();
const { storage } = server.context;
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

function createPdfOfSize(sizeBytes) {
  return Buffer.concat([createPdfBytes()], sizeBytes);
}

async function countStoredFiles() {
  const entries = await readdir(storage.getPath('.'), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && entry.parentPath.includes(admin.user.orgId))
    .length;
}

describe('an accepted upload', () => {
  test('starts in processing', async () => {
    const response = await sendUpload(admin);

    expect(response).toMatchObject({
      status: 201,
      body: { state: 'processing', uploadedBy: admin.user.id },
    });
  });

  test('downloads byte for byte', async () => {
    const bytes = Buffer.concat([createPdfBytes(), randomBytes(300_000)]);
    const { id } = await uploadDocument(admin, { bytes });

    const { body } = await admin.get(`/documents/${id}/file`);

    expect(body.equals(bytes)).toBe(true);
  });

  test('takes its type from its content, not from its name', async () => {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
      .png()
      .toBuffer();

    const document = await uploadDocument(admin, { bytes, fileName: 'recibo.pdf' });

    expect(document.mimeType).toBe('image/png');
  });

  test('can have exactly 25 MB', async () => {
    const document = await uploadDocument(admin, { bytes: createPdfOfSize(MAX_UPLOAD_BYTES) });

    expect(document.sizeBytes).toBe(MAX_UPLOAD_BYTES);
  });

  test('keeps a name with accents and symbols in the download header', async () => {
    const { id } = await uploadDocument(admin, { fileName: 'Póliza №1; ñ.pdf' });

    const { headers } = await admin.get(`/documents/${id}/file`);

    expect(decodeURIComponent(headers.get('content-disposition'))).toContain(
      "UTF-8''Póliza №1; ñ.pdf",
    );
  });
});

describe('a refused upload', () => {
  test.each([
    ['an empty file', () => Buffer.alloc(0), 415, 'El archivo está vacío'],
    [
      'text named .pdf',
      () => Buffer.from('hola'),
      415,
      'El archivo no es un PDF ni una imagen JPEG, PNG o HEIC',
    ],
    [
      'one byte too many',
      () => createPdfOfSize(MAX_UPLOAD_BYTES + 1),
      413,
      'Pesa demasiado; el máximo es 25 MB',
    ],
    ['41 MB', () => createPdfOfSize(41 * 1024 ** 2), 413, 'Pesa 41 MB; el máximo es 25 MB'],
  ])('explains why for %s', async (description, createBytes, status, message) => {
    const response = await sendUpload(admin, { bytes: createBytes() });

    expect(response).toMatchObject({ status, body: { message } });
  });

  test('gets 413 before the end of a body that has no Content-Length', async () => {
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': MULTIPART_TYPE };
    const request = http.request(`${server.baseUrl}/documents`, { method: 'POST', headers });
    onTestFinished(() => request.destroy());

    request.write(FILE_PART_HEADER);
    request.write(createPdfOfSize(MAX_UPLOAD_BYTES + 1024));

    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(413);
  });

  test('leaves no file in storage', async () => {
    await sendUpload(admin, { bytes: Buffer.from('hola') });

    expect(await countStoredFiles()).toBe(0);
  });

  test('gets 400 for two files', async () => {
    const form = new FormData();
    for (const name of ['a.pdf', 'b.pdf']) form.append('file', new Blob([createPdfBytes()]), name);

    expect(await admin.post('/documents', form)).toMatchObject({
      status: 400,
      body: { message: 'Adjunta un solo archivo' },
    });
  });

  test('gets 400 when the body ends in the middle of the file', async () => {
    const response = await server.server.inject({
      method: 'POST',
      url: '/documents',
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': MULTIPART_TYPE,
      },
      payload: `${FILE_PART_HEADER}%PDF-1.4 `,
    });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: 'El archivo llegó incompleto. Súbelo de nuevo',
    });
  });

  test('gets 409 for an archived property', async () => {
    const { id: propertyId } = await createProperty(admin);
    await admin.patch(`/properties/${propertyId}`, { archived: true });

    expect((await sendUpload(admin, { propertyId })).status).toBe(409);
  });
});

describe('when storage cannot be written', () => {
  // A file where the organization's directory belongs fails for root too, unlike a permission.
  beforeEach(() => writeFile(storage.getPath(admin.user.orgId), ''));

  test('the upload gets an error that the phone retries', async () => {
    expect(await sendUpload(admin)).toMatchObject({
      status: 503,
      body: { code: 'storage_unavailable' },
    });
  });

  test('no document is created', async () => {
    await sendUpload(admin);

    expect((await admin.get('/documents')).body.items).toEqual([]);
  });
});

describe('a repeated idempotency key', () => {
  const uploadTwice = () =>
    Promise.all([1, 2].map(() => uploadDocument(admin, { idempotencyKey: 'key' })));

  test('returns the first document', async () => {
    const [first, second] = await uploadTwice();

    expect(second.id).toBe(first.id);
  });

  test('stores one file', async () => {
    await uploadTwice();

    expect(await countStoredFiles()).toBe(1);
  });

  test("does not match another user's upload", async () => {
    const first = await uploadDocument(admin, { idempotencyKey: 'key' });

    const second = await uploadDocument(await createColleague(admin, 'member'), {
      idempotencyKey: 'key',
    });

    expect(second.id).not.toBe(first.id);
  });
});
