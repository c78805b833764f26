import {
  createAdmin,
  createFiledDocument,
  createPdfBytes,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { screen } from '@testing-library/react-native';
import { openDocument, readDisplayedPdf, reconnectDevice } from './support/documents.js';
import { pressControl, waitUntilTextDisappears } from './support/interactions.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const DEED_BYTES = createPdfBytes();

let admin;
let property;
let device;

beforeEach(async () => {
  admin = await createAdmin(server);
  property = await createProperty(admin);
  await fileDeed(DEED_BYTES);
  device = await renderSignedInApp(admin);
});

function fileDeed(bytes) {
  return createFiledDocument(admin, { propertyId: property.id, typeKey: 'escritura', bytes });
}

async function downloadExpediente() {
  await pressControl(/^Plaza Los Fresnos/);
  await pressControl('Opciones del inmueble');
  await pressControl('Descargar expediente');
  await screen.findByText('Expediente disponible sin conexión');
}

async function restartOffline() {
  await device.network.setIsConnected(false);
  screen.unmount();
  await renderSignedInApp(admin, { device });
}

test('a downloaded expediente opens after an offline restart', async () => {
  await downloadExpediente();

  await restartOffline();
  await openDocument('Escritura');

  expect(await readDisplayedPdf(device)).toBe(String(DEED_BYTES));
});

test('a downloaded document opens offline in its newest version', async () => {
  await openDocument('Escritura');
  await pressControl('Descargar');
  await screen.findByText('Descargado');
  await pressControl('Regresar');
  const bytes = createPdfBytes();
  await fileDeed(bytes);
  await reconnectDevice(device);
  await screen.findByText(/versión 2$/);
  await screen.findByLabelText('Disponible sin conexión');

  await restartOffline();
  await openDocument('Escritura');

  expect(await readDisplayedPdf(device)).toBe(String(bytes));
});

test('a new version that does not fit on the disk is reported', async () => {
  await downloadExpediente();
  device.files.isDiskFull = () => true;
  device.downloadFile = () => Promise.reject(new Error('ENOSPC (No space left on device)'));

  await fileDeed(createPdfBytes());
  await reconnectDevice(device);

  expect(await screen.findByText(/^No pudimos actualizar tus descargas/)).toBeOnTheScreen();
});

test('a download that was freed in Ajustes says "Sin conexión; no descargado"', async () => {
  await downloadExpediente();
  await device.network.setIsConnected(false);
  await pressControl('Regresar');
  await pressControl('Ajustes');
  await screen.findByText('1 documento · 1 kB');

  await pressControl('Liberar las descargas');
  await pressControl('Quitar');

  await waitUntilTextDisappears('1 documento · 1 kB');
  await pressControl('Regresar');
  await openDocument('Escritura');
  expect(await screen.findByText('Sin conexión; no descargado')).toBeOnTheScreen();
});
