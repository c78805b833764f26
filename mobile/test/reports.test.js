import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview } from '@lindero/dev/testing/review-fixtures';
import { createProcedure } from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './support/interactions.js';
import { failRequests, interceptRequests } from './support/interceptRequests.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  propertyId = (await createProperty(admin)).id;
});

async function openReports() {
  const device = await renderSignedInApp(admin);
  await pressControl('Reportes', 'tab');
  return device;
}

function fileDocument(typeKey, daysUntilExpiry) {
  const expiresOn = addDays(getToday(new Date()), daysUntilExpiry);
  return createFiledDocument(admin, { propertyId, typeKey, expiresOn });
}

async function waitForSharedFile(device) {
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  const [{ filePath }] = device.shareFile.mock.lastCall;
  return { name: filePath.split('/').at(-1), content: await device.files.readText(filePath) };
}

describe('acceptance check 12: reports', () => {
  test('a review with 1 of 4 items done shows 25%', async () => {
    await createReview(admin, {
      propertyId,
      items: buildReviewItems({ totalCount: 4, doneCount: 1 }),
    });

    await openReports();

    expect(await screen.findByRole('button', { name: /^Compra/ })).toHaveTextContent(/25%/);
  });
});

describe('the report', () => {
  test('is readable after an offline restart, without having been opened', async () => {
    await fileDocument('predial', -3);
    const device = await renderSignedInApp(admin);
    screen.unmount();
    await device.network.setIsConnected(false);
    renderApp({ device });

    await pressControl('Reportes', 'tab');
    await pressControl('Vencidos: 1');

    expect(await screen.findByText(/^Venció hace 3 días/)).toBeOnTheScreen();
  });

  test('an expiry window lists only the documents that expire within it', async () => {
    await fileDocument('predial', 20);
    await fileDocument('poliza_seguro', 50);
    await openReports();

    await pressControl('Vencen en 30 días: 1');

    await screen.findByText(/^Vence en 20 días/);
    expect(screen.queryByText('Póliza de seguro')).toBeNull();
  });

  test('a list offers the action that each slot needs', async () => {
    await fileDocument('predial', -3);
    await createProperty(admin, { name: 'Torre Niza' });
    await openReports();

    await pressControl(/^Predial: 0% en regla/);

    expect(await screen.findByLabelText('Renovar: Predial, Plaza Los Fresnos')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subir: Predial, Torre Niza')).toBeOnTheScreen();
  });

  test('the cost of the open procedures opens their list', async () => {
    await createProcedure(admin, { propertyId, title: 'Avalúo bancario', costMxn: '1000.50' });
    await createProcedure(admin, { propertyId, costMxn: '200.00' });
    await openReports();

    await pressControl(/\$1,200\.50/);

    expect(await screen.findByText('Avalúo bancario')).toBeOnTheScreen();
  });

  test('returning to the tab loads a review that was created elsewhere', async () => {
    await openReports();
    await screen.findByText('Aún no hay revisiones');
    await pressControl('Portafolio', 'tab');
    await createReview(admin, { propertyId });

    await pressControl('Reportes', 'tab');

    expect(await screen.findByText('Compra')).toBeOnTheScreen();
  });
});

describe('exports', () => {
  test('"Libro de Excel" shares its file', async () => {
    const device = await openReports();

    await pressControl('Exportar');
    await pressControl('Libro de Excel');

    expect(await waitForSharedFile(device)).toEqual({
      name: expect.stringMatching(/\.xlsx$/),
      content: expect.stringMatching(/^PK/),
    });
  });

  test("a property's menu shares its expediente", async () => {
    const device = await renderSignedInApp(admin);
    await pressControl(/^Plaza Los Fresnos/);

    await pressControl('Opciones del inmueble');
    await pressControl('Exportar expediente');

    expect((await waitForSharedFile(device)).name).toBe('Expediente - Plaza Los Fresnos.zip');
  });

  test('the sheet shows the progress of the download', async () => {
    const device = await openReports();
    device.downloadFile = ({ onProgress, signal }) => {
      onProgress({ transferredBytes: 1024, totalBytes: 4096 });
      return rejectOnAbort(signal);
    };

    await pressControl('Exportar');
    await pressControl('Reporte en PDF');

    expect(await screen.findByText('1 kB de 4 kB')).toBeOnTheScreen();
  });

  test('"Cancelar" aborts the download', async () => {
    const device = await openReports();
    const signals = [];
    interceptRequests(device, /reports\/pdf/, (sendRequest, { signal }) => {
      signals.push(signal);
      return rejectOnAbort(signal);
    });
    await pressControl('Exportar');
    await pressControl('Reporte en PDF');

    await pressControl('Cancelar');

    await waitFor(() => expect(signals.map((signal) => signal.aborted)).toEqual([true]));
  });

  test('"Reintentar" shares the PDF after a failed export', async () => {
    const device = await openReports();
    const restoreRequests = failRequests(device, /reports\/pdf/);
    await pressControl('Exportar');
    await pressControl('Reporte en PDF');
    await screen.findByText('No se pudo exportar');
    restoreRequests();

    await pressControl('Reintentar');

    expect(await waitForSharedFile(device)).toEqual({
      name: expect.stringMatching(/\.pdf$/),
      content: expect.stringMatching(/^%PDF/),
    });
  });
});

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}
