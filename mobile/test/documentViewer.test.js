import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { uploadAndClassify } from '@lindero/dev/testing/document-fixtures';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createPdfBytes,
  createProperty,
  getDocument,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from './support/device/index.js';
import { openDocument, readDisplayedPdf, reconnectDevice } from './support/documents.js';
import { fillDisk, FULL_DISK_MESSAGE } from './support/fullDisk.js';
import { pressControl, typeText } from './support/interactions.js';
import { overrideResponses } from './support/interceptRequests.js';
import { renderSignedInApp } from './support/renderApp.js';
import { readingServer, server } from './support/servers.js';

const PREDIAL_BYTES = createPdfBytes();

let admin;
let property;
let predial;
let device;

async function createAccountWithPredial() {
  admin = await createAdmin(server);
  property = await createProperty(admin);
  predial = await filePredial({ bytes: PREDIAL_BYTES, extracted: { amountMxn: '48316.00' } });
}

function filePredial(fields) {
  const slot = { propertyId: property.id, typeKey: 'predial' };
  return createFiledDocument(admin, { ...slot, expiresOn: '2099-12-31', ...fields });
}

async function openPredial(account = admin) {
  device = await renderSignedInApp(account);
  await openDocument('Predial');
}

async function chooseMenuAction(title) {
  await pressControl('Opciones del documento');
  await pressControl(title);
}

/** Resolves to the file name that the share sheet receives. */
async function shareDocument() {
  await pressControl('Compartir');
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  return path.basename(device.shareFile.mock.lastCall[0].filePath);
}

describe('the viewer', () => {
  beforeEach(createAccountWithPredial);

  test('shows the file and its fields', async () => {
    await openPredial();

    expect(await readDisplayedPdf(device)).toBe(String(PREDIAL_BYTES));
    for (const text of ['Vigente', '31 dic 2099', '$48,316.00'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('counts the pages in full screen', async () => {
    await openPredial();
    await pressControl('Ver en pantalla completa');
    const pdfView = await screen.findByTestId('pdf-view');

    fireEvent(pdfView, 'load', 6);
    fireEvent(pdfView, 'pageChange', 2);

    expect(await screen.findByText('2 / 6')).toBeOnTheScreen();
  });

  test('opens a protected PDF with the typed password', async () => {
    await openPredial();
    await pressControl('Ver en pantalla completa');
    fireEvent(await screen.findByTestId('pdf-view'), 'error', 'password');

    await typeText('Contraseña del PDF', 'notaría 12');
    await pressControl('Abrir');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('password', 'notaría 12');
  });

  test('opens an earlier version from the history', async () => {
    await filePredial();
    await openPredial();

    await pressControl(/^Versión 1/);

    await screen.findByText(/^Estás viendo la versión 1/);
    expect(await readDisplayedPdf(device)).toBe(String(PREDIAL_BYTES));
  });

  test('shares the file under a readable name', async () => {
    await openPredial();

    expect(await shareDocument()).toBe('Predial - Plaza Los Fresnos - v1.pdf');
  });

  test('reports a full disk when sharing', async () => {
    await openPredial();
    await screen.findByTestId('pdf-view');
    fillDisk(device);

    await pressControl('Compartir');

    expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
  });

  test('shows an edited field', async () => {
    await openPredial();
    await chooseMenuAction('Editar datos');

    await typeText('Importe (MXN)', '50000');
    await pressControl('Guardar cambios');

    expect(await screen.findByText('$50,000.00')).toBeOnTheScreen();
  });

  test('moves to the version that replaces the document', async () => {
    await openPredial();
    device.capture.provideFiles({ 'predial.pdf': createPdfBytes() });

    await pressControl('Reemplazar');
    await pressControl('Elegir archivo');
    await pressControl('Usar Plaza Los Fresnos');
    await pressControl('Usar Predial');
    await pressControl('Sin vencimiento', 'checkbox');
    await pressControl('Guardar en el expediente');

    expect(
      await screen.findByRole('button', { name: /^Versión 2/, selected: true }),
    ).toBeOnTheScreen();
  });

  test('offers a prefilled renewal for an expired document', async () => {
    await filePredial({ expiresOn: '2020-12-31' });
    await openPredial();

    await pressControl('Renovar');

    expect(await screen.findByDisplayValue(/^Renovar predial/i)).toBeOnTheScreen();
  });

  test('offers no change to a document of an archived property', async () => {
    await openPredial();
    await admin.patch(`/properties/${property.id}`, { archived: true });
    await reconnectDevice(device);
    await screen.findByText('Inmueble archivado: es de solo lectura');

    await pressControl('Opciones del documento');

    await screen.findByText('Ver el inmueble');
    const actionPattern = /^(Editar datos|Eliminar|Renovar|Reemplazar)$/;
    expect(screen.queryAllByText(actionPattern, { includeHiddenElements: true })).toHaveLength(0);
  });
});

describe('an image with a JPEG preview', () => {
  beforeEach(async () => {
    admin = await createAdmin(readingServer);
    const { id: propertyId } = await createProperty(admin);
    const bytes = await readFile(path.join(__dirname, '../assets/notification-icon.png'));
    const { id } = await uploadAndClassify(admin, { bytes, fileName: 'predial.png' });
    const typeId = await getTypeId(admin, 'predial');
    await admin.post(`/documents/${id}/confirm`, { propertyId, typeId, hasNoExpiry: true });
    await openPredial();
    await screen.findByLabelText('Imagen del documento');
  });

  test('is shared in its original format', async () => {
    expect(await shareDocument()).toMatch(/\.png$/);
  });

  test('is shared as the stored JPEG when offline', async () => {
    await device.network.setIsConnected(false);

    expect(await shareDocument()).toMatch(/\.jpg$/);
  });
});

describe('deleting', () => {
  beforeEach(createAccountWithPredial);

  test('can be undone', async () => {
    await openPredial();
    await chooseMenuAction('Eliminar');

    await pressControl('Deshacer');

    await screen.findByText('Documento restaurado');
    expect(await getDocument(admin, predial.id)).toMatchObject({ state: 'filed' });
  });

  test('is not offered to a colleague who did not upload the document', async () => {
    await openPredial(await createColleague(admin, 'approver'));

    await pressControl('Opciones del documento');

    await screen.findByText('Editar datos');
    expect(screen.queryByText('Eliminar')).toBeNull();
  });

  test('leaves the document restorable from Papelera for 30 days', async () => {
    await admin.delete(`/documents/${predial.id}`);
    await renderSignedInApp(admin);
    await pressControl('Ajustes');
    await pressControl(/^Papelera/);
    await screen.findByText('Quedan 30 días');

    await pressControl('Restaurar Predial');

    expect(await screen.findByText('La papelera está vacía')).toBeOnTheScreen();
  });
});

describe('a link to a document', () => {
  async function followLink(targetId) {
    await device.notifications.emitTap({ userId: admin.user.id, targetType: 'document', targetId });
  }

  test('that is processing shows it once it is read', async () => {
    await createAccountWithPredial();
    device = createTestDevice();
    const documents = [{ ...predial, state: 'processing', version: null }];
    const removeOverride = overrideResponses(device, /^GET \/sync/, { documents });
    await renderSignedInApp(admin, { device });
    await followLink(predial.id);
    await screen.findByText('Leyendo el documento…');

    removeOverride();
    await admin.post(`/documents/${predial.id}/confirm`, { issuedOn: '2027-01-06' });

    expect(await screen.findByText('6 ene 2027')).toBeOnTheScreen();
  });

  test('that failed gives the reason', async () => {
    admin = await createAdmin(readingServer);
    const { id } = await uploadAndClassify(admin, { bytes: PREDIAL_BYTES.subarray(0, 60) });
    device = await renderSignedInApp(admin);

    await followLink(id);

    expect(await screen.findByText(/dañado o incompleto.*Súbelo de nuevo/)).toBeOnTheScreen();
  });

  test('that is deleted offers to restore it', async () => {
    await createAccountWithPredial();
    await admin.delete(`/documents/${predial.id}`);
    device = await renderSignedInApp(admin);
    await followLink(predial.id);
    await screen.findByText('Está en la papelera');

    await pressControl('Restaurar');

    expect(await readDisplayedPdf(device)).toBe(String(PREDIAL_BYTES));
  });

  test('that was purged says that it no longer exists', async () => {
    admin = await createAdmin(server);
    device = await renderSignedInApp(admin);

    await followLink(randomUUID());

    expect(await screen.findByText('Este documento ya no existe')).toBeOnTheScreen();
  });
});
