import {
  confirmImport,
  importSpreadsheet,
  offerFiles,
  previewImport,
  sendEntryFile,
  uploadFiles,
} from '@lindero/dev/testing/console-client';
import {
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
    const bytes = createPdfBytes();
    await uploadFiles(consoleClient, [{ path: 'Torre Niza/póliza.pdf', bytes }]);
    await createProperty(admin, { name: 'Plaza Sur' });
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

  test('reports the current state of a document', async () => {
    const files = [{ path: 'scan.pdf', bytes: createPdfBytes() }];
    const { batchId } = await uploadFiles(consoleClient, files);

    await server.runPendingJobs();

    const { text } = await consoleClient.get(`/uploads/${batchId}?outcome=needs_review`);
    expect(text).toContain('scan.pdf');
  });

  test('reports a deleted document as discarded', async () => {
    const files = [{ path: 'scan.pdf', bytes: createPdfBytes() }];
    const { batchId } = await uploadFiles(consoleClient, files);
    const [{ id }] = await listItems('/documents');

    await admin.delete(`/documents/${id}`);

    expect((await consoleClient.get(`/uploads/${batchId}`)).text).toContain('Descartado');
  });
});
