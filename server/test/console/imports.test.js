import {
  confirmImport,
  importSpreadsheet,
  offerFiles,
  previewImport,
  sendEntryFile,
  uploadFiles,
} from '@lindero/dev/testing/console-client';
import {
  createFiledDocument,
  createPdfBytes,
  createProperty,
  getDocument,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../set-up-server.js';
import { createConsoleAdmin, CSV_HEADER } from './fixtures.js';

const server = await setUpServer();
let admin;
let consoleClient;

beforeEach(async () => {
  ({ admin, consoleClient } = await createConsoleAdmin(server));
});

const listItems = async (path) => (await admin.get(path)).body.items;

describe('property import', () => {
  const buildCsv = (street = 'Niza 48') =>
    `${CSV_HEADER}\nTorre Niza,${street},Cuauhtémoc,CDMX,06600,Oficinas,`;

  test('writes nothing for a preview', async () => {
    const response = await previewImport(consoleClient, buildCsv());

    expect(response.text).toContain('Importar 1 inmueble');
    expect(await listItems('/properties')).toEqual([]);
  });

  test('updates a property that an earlier import created', async () => {
    await importSpreadsheet(consoleClient, buildCsv('Niza 48'));

    await importSpreadsheet(consoleClient, buildCsv('Niza 50'));

    expect(await listItems('/properties')).toMatchObject([{ street: 'Niza 50' }]);
  });

  test('refuses a preview that no longer describes the result', async () => {
    const preview = await previewImport(consoleClient, buildCsv('Niza 48'));
    await importSpreadsheet(consoleClient, buildCsv('Niza 50'));

    const response = await confirmImport(consoleClient, buildCsv('Niza 48'), preview);

    expect(response.status).toBe(409);
  });

  test('recognizes the headers of its own template', async () => {
    const template = await consoleClient.get('/import/template');

    const response = await previewImport(consoleClient, template.body);

    expect(response.body.message).toBe('No hay inmuebles debajo de los encabezados');
  });

  test('asks for a file when the request is not multipart', async () => {
    expect(await consoleClient.post('/import/preview', {})).toMatchObject({
      status: 400,
      body: { message: 'Adjunta un archivo' },
    });
  });

  test('refuses a file above 10 MB', async () => {
    const response = await previewImport(consoleClient, Buffer.alloc(10 * 1024 ** 2 + 1));

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('10 MB') },
    });
  });
});

describe('bulk upload', () => {
  const listStates = ({ entries }) => entries.map(({ state }) => state);

  test('requests the slot that the path names', async () => {
    const property = await createProperty(admin, { name: 'Torre Niza' });

    await uploadFiles(consoleClient, [
      { path: 'Torre Niza/Predial/2027.pdf', bytes: createPdfBytes() },
    ]);

    const [{ id }] = await listItems('/documents');
    expect(await getDocument(admin, id)).toMatchObject({
      fileName: '2027.pdf',
      requestedPropertyId: property.id,
      requestedTypeId: await getTypeId(admin, 'predial'),
    });
  });

  test('skips a copy unless its path names another property', async () => {
    await createProperty(admin, { name: 'Torre Niza' });
    await createProperty(admin, { name: 'Plaza Sur' });
    const bytes = createPdfBytes();
    await uploadFiles(consoleClient, [{ path: 'Torre Niza/póliza.pdf', bytes }]);
    const paths = [
      'Torre Niza/copia.pdf',
      'Varios/póliza.pdf',
      'Plaza Sur/póliza.pdf',
      'Plaza Sur/copia.pdf',
    ];

    const batch = await offerFiles(
      consoleClient,
      paths.map((path) => ({ path, bytes })),
    );

    expect(listStates(batch)).toEqual(['skipped', 'skipped', 'pending', 'skipped']);
  });

  test('continues an interrupted batch, and lists each file once in its report', async () => {
    const files = ['1.pdf', '2.pdf'].map((path) => ({ path, bytes: createPdfBytes() }));
    const { batchId, entries } = await offerFiles(consoleClient, files);
    await sendEntryFile(consoleClient, entries[0], files[0].bytes);

    await uploadFiles(consoleClient, files);

    const { text } = await consoleClient.get(`/uploads/${batchId}`);
    expect(text).toContain('Leyendo 2 documentos');
    expect(text.match(/\d\.pdf/g)).toEqual(['1.pdf', '2.pdf']);
  });

  test('asks again for a file whose document was deleted', async () => {
    const files = [{ path: 'scan.pdf', bytes: createPdfBytes() }];
    await uploadFiles(consoleClient, files);
    const [{ id }] = await listItems('/documents');
    await admin.delete(`/documents/${id}`);

    expect(listStates(await offerFiles(consoleClient, files))).toEqual(['pending']);
  });

  test('asks for a file that only another organization has', async () => {
    const files = [{ path: 'scan.pdf', bytes: createPdfBytes() }];
    await uploadFiles((await createConsoleAdmin(server)).consoleClient, files);

    expect(listStates(await offerFiles(consoleClient, files))).toEqual(['pending']);
  });

  test('creates one document when a file is sent twice', async () => {
    const bytes = createPdfBytes();
    const { entries } = await offerFiles(consoleClient, [{ path: 'scan.pdf', bytes }]);
    const sendFile = () => sendEntryFile(consoleClient, entries[0], bytes);

    await Promise.all([sendFile(), sendFile()]);

    expect(await listItems('/documents')).toHaveLength(1);
  });

  test('reports a file whose content is not what its name says', async () => {
    const { batchId } = await uploadFiles(consoleClient, [
      { path: 'notas.pdf', bytes: Buffer.from('texto') },
    ]);

    expect((await consoleClient.get(`/uploads/${batchId}`)).text).toContain(
      'El archivo no es un PDF',
    );
  });

  test("returns 404 for another organization's report", async () => {
    const { batchId } = await offerFiles(consoleClient, [
      { path: 'scan.pdf', bytes: createPdfBytes() },
    ]);
    const { consoleClient: otherClient } = await createConsoleAdmin(server);

    expect((await otherClient.get(`/uploads/${batchId}`)).status).toBe(404);
  });
});

describe('review', () => {
  let slot;
  let documentId;

  beforeEach(async () => {
    slot = {
      propertyId: (await createProperty(admin)).id,
      typeId: await getTypeId(admin, 'predial'),
    };
    await uploadFiles(consoleClient, [{ path: 'scan.pdf', bytes: createPdfBytes() }]);
    await server.runPendingJobs();
    [{ id: documentId }] = await listItems('/documents');
  });

  test('renders a page of a PDF as an image', async () => {
    const response = await consoleClient.get(`/documents/${documentId}/pages/1`);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  test('does not bulk-confirm a low-confidence reading that no path supports', async () => {
    await consoleClient.submitForm('/review', { documentIds: documentId });

    expect(await getDocument(admin, documentId)).toMatchObject({ state: 'needs_review' });
  });

  test('asks for the expiry of a type that expires', async () => {
    const response = await consoleClient.submitForm(`/review/${documentId}`, slot);

    expect(response).toMatchObject({
      status: 400,
      text: expect.stringContaining('Indica el vencimiento'),
    });
  });

  test('files a document older than the current one as history', async () => {
    await createFiledDocument(admin, {
      propertyId: slot.propertyId,
      typeKey: 'predial',
      expiresOn: '2027-12-31',
    });

    await consoleClient.submitForm(`/review/${documentId}`, {
      ...slot,
      expiresOn: '2025-12-31',
      keepsNewerVersion: 'on',
    });

    expect(await getDocument(admin, documentId)).toMatchObject({
      state: 'superseded',
      isHistory: true,
    });
  });

  test('does not overwrite a document that someone else filed meanwhile', async () => {
    await admin.post(`/documents/${documentId}/confirm`, { ...slot, expiresOn: '2027-12-31' });

    const response = await consoleClient.submitForm(`/review/${documentId}`, {
      ...slot,
      expiresOn: '2025-12-31',
    });

    expect(response.status).toBe(409);
  });

  test('moves a discarded document to the trash', async () => {
    await consoleClient.submitForm(`/review/${documentId}/deletion`);

    expect(await listItems('/documents?deleted=true')).toMatchObject([{ id: documentId }]);
  });

  test.each(['/review/:id', '/documents/:id/file', '/documents/:id/pages/1'])(
    "returns 404 for another organization's %s",
    async (route) => {
      const { consoleClient: otherClient } = await createConsoleAdmin(server);

      expect((await otherClient.get(route.replace(':id', documentId))).status).toBe(404);
    },
  );
});
