import { uploadAndClassify } from '@lindero/dev/testing/document-fixtures';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getDocument,
} from '@lindero/dev/testing/fixtures';
import { screen } from '@testing-library/react-native';
import { describeOnAndroid, pressBackButton } from './support/backButton.js';
import { createTextPdfBytes } from './support/documents.js';
import { pressControl, typeText } from './support/interactions.js';
import { fillPropertyForm } from './support/propertyForm.js';
import { renderSignedInApp } from './support/renderApp.js';
import { readingServer, server } from './support/servers.js';
import { uploadFiles, waitForDocuments } from './support/uploads.js';

const LICENCE_BYTES = createTextPdfBytes([
  'LICENCIA DE FUNCIONAMIENTO',
  'Folio: LF-04417',
  'Ubicación del inmueble: Av. de los Fresnos 1420, Zapopan, Jalisco, C.P. 45130',
  'Clave catastral: 120-045-018-007',
  'Giro: Papelería',
  'Fecha de expedición: 6 de enero de 2020',
  'Vigente hasta: 31 de diciembre de 2020',
  'Fecha de solicitud: 10 de diciembre de 2019',
  'Derechos pagados: $8,420.00',
]);

let admin;
let property;

async function createAccountWithProperty(apiServer) {
  admin = await createAdmin(apiServer);
  property = await createProperty(admin);
}

/** Uploads a file that the server leaves for review, and opens its sheet from Cargas. */
async function openReviewSheet({ bytes } = {}) {
  const { id: documentId } = await uploadAndClassify(admin, { bytes });
  const device = await renderSignedInApp(admin);
  await pressControl(/por revisar/);
  await pressControl('Revisar documento.pdf');
  await screen.findByText('Revisa los datos');
  return { device, documentId };
}

async function acceptSuggestions() {
  await pressControl('Usar Plaza Los Fresnos');
  await pressControl('Usar Escritura');
}

async function saveInExpediente(submitTitle = 'Guardar en el expediente') {
  await pressControl(submitTitle);
  await screen.findByText('Guardado en el expediente');
}

describe('a document read with low confidence', () => {
  beforeEach(() => createAccountWithProperty(server));

  test('says what confirming does once the suggestions are accepted', async () => {
    await openReviewSheet();

    await acceptSuggestions();

    expect(
      await screen.findByText('El estado de Escritura pasará de faltante a vigente'),
    ).toBeOnTheScreen();
  });

  test('is filed with the typed values, and gives haptic feedback', async () => {
    const { device, documentId } = await openReviewSheet();
    await acceptSuggestions();
    await typeText('Precio (MXN)', '$1,250,000.5');
    await pressControl('Agregar otro dato');
    await typeText('Buscar', 'notario');
    await pressControl('Notario', 'radio');
    await typeText('Notario', 'Lic. Elena Mora');

    await saveInExpediente();

    const { extracted } = await getDocument(admin, documentId);
    expect(extracted).toMatchObject({ amountMxn: '1250000.50', notary: 'Lic. Elena Mora' });
    expect(device.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  test('keeps its input while the file is open', async () => {
    await openReviewSheet();
    await typeText('Folio', 'A-12');

    await pressControl('Ver el archivo');
    await screen.findByTestId('pdf-view');
    await pressControl('Cerrar el archivo');

    expect(await screen.findByLabelText('Folio')).toHaveDisplayValue('A-12');
  });

  describeOnAndroid('the back button', () => {
    test('asks before it discards a typed field', async () => {
      await openReviewSheet();
      await typeText('Folio', 'A-12');

      await pressBackButton();
      await pressControl('Seguir editando');

      expect(await screen.findByLabelText('Folio')).toHaveDisplayValue('A-12');
    });
  });

  test('says so when someone else has deleted it', async () => {
    const { id } = await uploadAndClassify(admin);
    await renderSignedInApp(admin);
    await pressControl(/por revisar/);
    await admin.delete(`/documents/${id}`);

    await pressControl('Revisar documento.pdf');

    expect(await screen.findByText('Este documento se eliminó')).toBeOnTheScreen();
  });

  test('goes to the trash when discarded', async () => {
    const { documentId } = await openReviewSheet();

    await pressControl('Descartar archivo');

    await screen.findByText('Se envió a la papelera');
    const { body } = await admin.get('/documents?deleted=true');
    expect(body.items).toMatchObject([{ id: documentId }]);
  });
});

test('an admin creates the missing property without leaving the sheet', async () => {
  admin = await createAdmin(server);
  await openReviewSheet();

  await fillPropertyForm();
  await pressControl('Guardar inmueble');

  expect(await screen.findByLabelText('Inmueble: Torre Niza')).toBeOnTheScreen();
});

describe('a document read by the real classifier', () => {
  beforeEach(() => createAccountWithProperty(readingServer));

  async function uploadLicence(account = admin) {
    await uploadFiles(await renderSignedInApp(account), { 'licencia.pdf': LICENCE_BYTES });
    await screen.findByText('Documento guardado');
  }

  function fileLicence(fields) {
    const slot = { propertyId: property.id, typeKey: 'licencia_funcionamiento' };
    return createFiledDocument(admin, { ...slot, ...fields });
  }

  test('shows where a value came from until the user changes it', async () => {
    await uploadLicence();
    expect(screen.getByText(/“Derechos pagados/)).toBeOnTheScreen();

    await typeText('Importe (MXN)', '100');

    expect(screen.queryByText(/“Derechos pagados/)).toBeNull();
  });

  test('can be corrected with a candidate date after the server filed it', async () => {
    await uploadLicence();

    await pressControl('Usar 10 dic 2019 como expedición');
    await saveInExpediente('Confirmar datos');

    expect(await waitForDocuments(admin, 1)).toMatchObject([
      { issuedOn: '2019-12-10', version: 1 },
    ]);
  });

  test('gives its cadastral key to the property when an admin accepts', async () => {
    await uploadLicence();

    await pressControl(/^Guardar la clave catastral/, 'checkbox');
    await saveInExpediente('Confirmar datos');

    const { body } = await admin.get(`/properties/${property.id}`);
    expect(body.cadastralKey).toBe('120-045-018-007');
  });

  test('asks before closing once its cadastral key is accepted', async () => {
    await uploadLicence();
    await pressControl(/^Guardar la clave catastral/, 'checkbox');

    await pressControl('Cerrar');

    expect(await screen.findByText('¿Descartar los cambios?')).toBeOnTheScreen();
  });

  test('does not offer its cadastral key to a member', async () => {
    await uploadLicence(await createColleague(admin, 'member'));

    expect(screen.queryByText(/^Guardar la clave catastral/)).toBeNull();
  });

  test('goes to the history by default when it is older than the current one', async () => {
    await fileLicence({ expiresOn: '2021-12-31' });
    const { documentId } = await openReviewSheet({ bytes: LICENCE_BYTES });

    await pressControl('Guardar en el historial');

    await screen.findByText('Guardado en el historial');
    expect(await getDocument(admin, documentId)).toMatchObject({
      state: 'superseded',
      isHistory: true,
    });
  });

  test('links to the first copy when it is a duplicate', async () => {
    await fileLicence({ bytes: LICENCE_BYTES });
    await openReviewSheet({ bytes: LICENCE_BYTES });

    await pressControl('Ver la primera copia: Licencia de funcionamiento · Plaza Los Fresnos');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('cannot be filed when it is damaged', async () => {
    await uploadAndClassify(admin, { bytes: LICENCE_BYTES.subarray(0, 40), fileName: 'roto.pdf' });
    await renderSignedInApp(admin);
    await pressControl('1 carga con error');

    await pressControl(/^roto\.pdf/);

    await screen.findByText('No se pudo abrir el archivo');
    expect(screen.queryByText('Guardar en el expediente')).toBeNull();
  });
});
