import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { getSuccessBody } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createFiledDocument,
  createPdfBytes,
  createProperty,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { createReview } from '@lindero/dev/testing/review-fixtures';
import { waitUntil } from '@lindero/dev/testing/wait-until';
import { unzipSync } from 'fflate';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { readSheetRows } from './read-sheet-rows.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin, { name: 'El Marqués', type: 'terreno' }));
});

function fileDocument(typeKey, fields) {
  return createFiledDocument(admin, { propertyId, typeKey, ...fields });
}

/** Returns the documents of a ZIP by file name, and the rows of its index. */
async function downloadZip(url) {
  const { 'Índice.xlsx': indexBytes, ...files } = unzipSync(await getSuccessBody(admin.get(url)));
  return { files, indexRows: await readSheetRows(indexBytes, 'Índice') };
}

describe('the ZIP of a property', () => {
  const downloadPropertyZip = () => downloadZip(`/properties/${propertyId}/zip`);

  test('has the original bytes of the current version under a readable name', async () => {
    const bytes = createPdfBytes();
    await fileDocument('escritura');
    await fileDocument('escritura', { bytes });

    const { files } = await downloadPropertyZip();

    expect(files).toEqual({ 'Escritura - El Marqués - v2.pdf': new Uint8Array(bytes) });
  });

  test('has an index of what is included, expired and missing', async () => {
    await fileDocument('escritura');
    await fileDocument('predial', { expiresOn: '2026-12-31' });

    const { indexRows } = await downloadPropertyZip();

    expect(indexRows).toMatchObject([
      { Documento: 'Escritura', Estatus: 'Vigente', Archivo: 'Escritura - El Marqués - v1.pdf' },
      { Documento: 'Predial', Estatus: 'Vencido', Archivo: 'Predial - El Marqués - v1.pdf' },
      { Documento: 'Uso de suelo', Estatus: 'Faltante', Archivo: null },
    ]);
  });

  test('keeps a property and a label named ../x inside the archive', async () => {
    await admin.patch(`/properties/${propertyId}`, { name: '../x' });
    await fileDocument('otro', { label: '../x' });

    const { files } = await downloadPropertyZip();

    expect(Object.keys(files)).toEqual(['x - x - v1.pdf']);
  });

  test('numbers documents whose file names are equal', async () => {
    await fileDocument('otro', { label: 'Plano 1/2' });
    await fileDocument('otro', { label: 'Plano 1-2' });

    const { files } = await downloadPropertyZip();

    expect(Object.keys(files)).toEqual([
      'Plano 1-2 - El Marqués - v1.pdf',
      'Plano 1-2 - El Marqués - v1 (2).pdf',
    ]);
  });

  test('reports a file that is missing from storage in the index, and has the rest', async () => {
    const { storageKey } = await fileDocument('escritura');
    await fileDocument('predial');
    await server.context.storage.deleteFile(storageKey);

    const { files, indexRows } = await downloadPropertyZip();

    expect(indexRows[0].Archivo).toBe('No incluido: archivo no disponible');
    expect(Object.keys(files)).toEqual(['Predial - El Marqués - v1.pdf']);
  });

  test('closes the open file and opens no other when the client disconnects', async () => {
    await fileDocument('escritura');
    await fileDocument('predial');
    const endlessStream = new Readable({ read: (size) => endlessStream.push(randomBytes(size)) });
    const openReadStream = vi
      .spyOn(server.context.storage, 'openReadStream')
      .mockResolvedValue(endlessStream);
    const response = await requestPropertyZip();

    await response.body.cancel();

    await waitUntil('the file is closed', () => endlessStream.destroyed);
    expect(openReadStream).toHaveBeenCalledOnce();
  });

  test('fails the download when a read fails midway', async () => {
    await fileDocument('escritura');
    const stalledStream = new Readable({ read() {} });
    vi.spyOn(server.context.storage, 'openReadStream').mockResolvedValue(stalledStream);
    const response = await requestPropertyZip();

    stalledStream.destroy(new Error('EIO'));

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  test('answers with an error when storage fails before the first byte', async () => {
    await fileDocument('escritura');
    vi.spyOn(server.context.storage, 'openReadStream').mockRejectedValue(new Error('EACCES'));

    const response = await admin.get(`/properties/${propertyId}/zip`);

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
  });

  test('is not found by another organization', async () => {
    const otherAdmin = await createAdmin(server);

    expect((await otherAdmin.get(`/properties/${propertyId}/zip`)).status).toBe(404);
  });

  /** Resolves once the headers arrive, with the body unread. */
  function requestPropertyZip() {
    return fetch(`${server.baseUrl}/properties/${propertyId}/zip`, {
      headers: { authorization: `Bearer ${admin.token}` },
    });
  }
});

describe('the ZIP of a review', () => {
  test('has each linked document once, and every item in the index', async () => {
    const { id: documentId } = await fileDocument('predial', { expiresOn: '2026-12-31' });
    await fileDocument('escritura');
    const items = [
      { label: 'Predial', documentId, done: true },
      { label: 'Clave catastral', documentId },
      { label: 'Poderes' },
    ];
    const review = await createReview(admin, { propertyId, items });

    const { files, indexRows } = await downloadZip(`/reviews/${review.id}/zip`);

    const fileName = 'Predial - El Marqués - v1.pdf';
    expect(Object.keys(files)).toEqual([fileName]);
    expect(indexRows).toMatchObject([
      { Punto: 'Predial', Revisado: 'Sí', Observación: 'El documento venció', Archivo: fileName },
      { Punto: 'Clave catastral', Revisado: 'No', Archivo: fileName },
      { Punto: 'Poderes', Observación: 'Sin documento', Archivo: null },
    ]);
  });

  test('omits the linked documents that are not in the expediente', async () => {
    const deletedDocument = await fileDocument('predial');
    const movedDocument = await fileDocument('escritura');
    const documents = [deletedDocument, movedDocument, await uploadDocument(admin)];
    const items = documents.map(({ id }) => ({ label: 'Punto', documentId: id }));
    const review = await createReview(admin, { propertyId, items });
    const otherProperty = await createProperty(admin);
    await admin.delete(`/documents/${deletedDocument.id}`);
    await admin.post(`/documents/${movedDocument.id}/confirm`, { propertyId: otherProperty.id });

    const { files } = await downloadZip(`/reviews/${review.id}/zip`);

    expect(files).toEqual({});
  });
});
