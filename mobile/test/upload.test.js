import { uploadAndClassify } from '@lindero/dev/testing/document-fixtures';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createPdfBytes,
  createProperty,
  TEST_PASSWORD,
} from '@lindero/dev/testing/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { describeOnAndroid, pressBackButton } from './support/backButton.js';
import { pressControl, typeText } from './support/interactions.js';
import { failRequests, holdRequests } from './support/interceptRequests.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';
import { uploadFiles, waitForDocuments } from './support/uploads.js';

const DOCUMENT_POLL_PATTERN = /^GET \/documents\//;

let admin;
let property;

beforeEach(async () => {
  admin = await createAdmin(server);
  property = await createProperty(admin);
});

async function renderOfflineApp() {
  const device = await renderSignedInApp(admin);
  await device.network.setIsConnected(false);
  return device;
}

/** Returns an offline device on Portafolio, with one queued file. */
async function renderAppWithQueuedFile() {
  const device = await renderOfflineApp();
  await uploadFiles(device, { 'licencia.pdf': createPdfBytes() });
  await pressControl('Entendido');
  return device;
}

describe('acceptance check 4: low-confidence upload', () => {
  beforeEach(async () => {
    await uploadFiles(await renderSignedInApp(admin), { 'recibo.pdf': createPdfBytes() });
    await screen.findByText('Revisa los datos');
  });

  test('the document is listed as needing review', async () => {
    await pressControl('Cerrar');
    await pressControl('1 documento por revisar');

    expect(await screen.findByRole('button', { name: 'Revisar recibo.pdf' })).toBeOnTheScreen();
  });

  test('the document cannot be filed without a property and a type', async () => {
    await pressControl('Guardar en el expediente');

    await screen.findByText('Elige el inmueble');
    await screen.findByText('Elige el tipo de documento');
    expect(await waitForDocuments(admin, 1)).toMatchObject([{ state: 'needs_review' }]);
  });
});

describe('acceptance check 6: version replacement', () => {
  test('a new deed becomes version 2, and version 1 shows as superseded', async () => {
    await createFiledDocument(admin, { propertyId: property.id, typeKey: 'escritura' });
    await uploadFiles(await renderSignedInApp(admin), { 'escritura.pdf': createPdfBytes() });

    await pressControl('Usar Plaza Los Fresnos');
    await pressControl('Usar Escritura');
    await pressControl('Guardar en el expediente');
    await pressControl(/^Plaza Los Fresnos,/);
    await pressControl(/versión 2/);

    expect(await screen.findByText('Versión 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Versión 1/ })).toHaveTextContent(/Reemplazada/);
  });
});

describe('acceptance check 9: offline upload', () => {
  test('a PDF is queued while offline', async () => {
    await uploadFiles(await renderOfflineApp(), { 'licencia.pdf': createPdfBytes() });

    await screen.findByText('En cola');
    expect(await waitForDocuments(admin, 0)).toEqual([]);
  });

  test('a queued PDF uploads and enters processing on reconnection', async () => {
    const device = await renderOfflineApp();
    await uploadFiles(device, { 'licencia.pdf': createPdfBytes() });
    await screen.findByText('En cola');
    // Without a successful poll, the screen stays on the state that the upload's response had.
    failRequests(device, DOCUMENT_POLL_PATTERN);

    await device.network.setIsConnected(true);

    await screen.findByText('Leyendo el documento…');
    expect(await waitForDocuments(admin, 1)).toMatchObject([{ fileName: 'licencia.pdf' }]);
  });
});

describe('the upload queue', () => {
  test('sends every queued file after a restart', async () => {
    const fileNames = Array.from({ length: 8 }, (_, index) => `anexo-${index}.pdf`);
    const device = await renderOfflineApp();
    await uploadFiles(
      device,
      Object.fromEntries(fileNames.map((name) => [name, createPdfBytes()])),
    );
    await screen.findByText('En curso · 8');
    screen.unmount();
    await device.network.setIsConnected(true);

    await renderSignedInApp(admin, { device });

    const documents = await waitForDocuments(admin, 8);
    expect(documents.map(({ fileName }) => fileName).sort()).toEqual(fileNames);
  });

  test('creates one document when the first response is lost', async () => {
    const device = await renderSignedInApp(admin);
    const { uploadFile } = device;
    device.uploadFile = jest.fn(uploadFile).mockImplementationOnce(async (options) => {
      await uploadFile(options);
      throw new Error('Connection reset');
    });

    await uploadFiles(device, { 'licencia.pdf': createPdfBytes() });

    await screen.findByText('Revisa los datos');
    expect(device.uploadFile).toHaveBeenCalledTimes(2);
    expect((await admin.get('/documents')).body.items).toHaveLength(1);
  });

  test('resumes at the next sign-in after a 401 between two uploads', async () => {
    const colleague = await createColleague(admin, 'member');
    const device = await renderSignedInApp(admin);
    const { uploadFile } = device;
    device.uploadFile = jest.fn(uploadFile).mockImplementationOnce(async (options) => {
      const response = await uploadFile(options);
      await admin.post('/auth/logout');
      return response;
    });
    await uploadFiles(device, { 'uno.pdf': createPdfBytes(), 'dos.pdf': createPdfBytes() });
    await typeText('Correo', admin.user.email);
    await waitForDocuments(colleague, 1);

    await typeText('Contraseña', TEST_PASSWORD);
    await pressControl('Entrar');

    expect(await waitForDocuments(colleague, 2)).toMatchObject([
      { fileName: 'dos.pdf' },
      { fileName: 'uno.pdf' },
    ]);
  });

  test("neither shows nor sends a user's file in another user's session", async () => {
    const device = await renderAppWithQueuedFile();
    screen.unmount();
    await device.network.setIsConnected(true);

    await renderSignedInApp(await createColleague(admin, 'member'), { device });
    await pressControl('Subir documento');
    await pressControl('Ver cargas');

    await screen.findByText('No hay cargas pendientes');
    expect(await waitForDocuments(admin, 0)).toEqual([]);
  });

  test('sends a file without its property after that property was archived', async () => {
    const device = await renderSignedInApp(admin);
    device.capture.provideFiles({ 'predial.pdf': createPdfBytes() });
    await pressControl(/^Plaza Los Fresnos/);
    await pressControl('Subir Predial');
    await admin.patch(`/properties/${property.id}`, { archived: true });
    await pressControl('Elegir archivo');
    await screen.findByText(/El inmueble está archivado/);

    await pressControl('Subir y elegir el inmueble después');

    expect(await waitForDocuments(admin, 1)).toMatchObject([{ fileName: 'predial.pdf' }]);
  });
});

describe('the progress sheet', () => {
  test('shows why the server refused a file', async () => {
    await uploadFiles(await renderSignedInApp(admin), { 'planos.pdf': Buffer.from('texto') });

    expect(await screen.findByText(/no es un PDF ni una imagen/)).toBeOnTheScreen();
  });

  describeOnAndroid('after the back button', () => {
    test('leaves its upload in the queue', async () => {
      await uploadFiles(await renderOfflineApp(), { 'licencia.pdf': createPdfBytes() });
      await screen.findByText('En cola');

      await pressBackButton();

      expect(await screen.findByText('1 carga en curso')).toBeOnTheScreen();
    });
  });
});

describe('the Cargas screen', () => {
  test('shows the state of each upload as the queue advances', async () => {
    const device = await renderSignedInApp(admin);
    const releaseUploads = holdRequests(device, /^POST \/documents$/);
    failRequests(device, DOCUMENT_POLL_PATTERN);

    await uploadFiles(device, {
      'uno.pdf': createPdfBytes(),
      'dos.pdf': createPdfBytes(),
      'vacío.pdf': Buffer.alloc(0),
    });

    expect(await screen.findByLabelText('Avance del envío')).toHaveAccessibilityValue({ now: 50 });
    expect(screen.getByText('En cola')).toBeOnTheScreen();
    expect(screen.getByText('El archivo está vacío')).toBeOnTheScreen();
    releaseUploads();
    await waitFor(() => expect(screen.queryAllByText('Leyendo el documento…').length).toBe(2));
  });

  test('names the slot of a queued file', async () => {
    const device = await renderOfflineApp();
    device.capture.provideFiles({ 'recibo.pdf': createPdfBytes() });
    await pressControl(/^Plaza Los Fresnos/);
    await pressControl('Subir Predial');
    await pressControl('Elegir archivo');
    await pressControl('Entendido');

    await pressControl('1 carga en curso');

    expect(await screen.findByText('Predial · Plaza Los Fresnos')).toBeOnTheScreen();
  });

  test('discards a queued file after confirmation', async () => {
    await renderAppWithQueuedFile();
    await pressControl('1 carga en curso');

    await pressControl('Descartar licencia.pdf');
    await pressControl('Descartar');

    expect(await screen.findByText('No hay cargas pendientes')).toBeOnTheScreen();
  });

  test("expands the list of the organization's documents that need review", async () => {
    const colleague = await createColleague(admin, 'member');
    await Promise.all(Array.from({ length: 6 }, () => uploadAndClassify(colleague)));
    await renderSignedInApp(admin);
    await pressControl('6 documentos por revisar');

    await pressControl('Ver todo: Por revisar');

    expect(screen.getAllByText('Revisar')).toHaveLength(6);
  });

  test('lists what the user filed today', async () => {
    await createFiledDocument(admin, { propertyId: property.id, typeKey: 'escritura' });
    await renderSignedInApp(admin);

    await pressControl('Subir documento');
    await pressControl('Ver cargas');

    expect(await screen.findByText('Guardados hoy · 1')).toBeOnTheScreen();
  });
});
