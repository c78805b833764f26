import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createPdfBytes,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview, getReview } from '@lindero/dev/testing/review-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import {
  pressControl,
  selectDate,
  selectOption,
  typeText,
  waitUntilTextDisappears,
} from './support/interactions.js';
import { failRequests, holdRequests } from './support/interceptRequests.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  propertyId = (await createProperty(admin)).id;
});

/** Creates the review "Compra" with three items, and waits until Reportes lists it. */
async function renderReviewList(account = admin) {
  const review = await createReview(admin, {
    propertyId,
    items: buildReviewItems({ totalCount: 3 }),
  });
  const device = await renderSignedInApp(account);
  await pressControl('Reportes', 'tab');
  await screen.findByText('Compra');
  return { review, device };
}

async function openReview(account) {
  const { review, device } = await renderReviewList(account);
  await pressControl(/^Compra/);
  await screen.findByText('Avance de la revisión');
  return { review, device };
}

function findCheckbox(name, checked) {
  return screen.findByRole('checkbox', { name, checked });
}

function waitForSavedToggles(review, expected) {
  return waitFor(async () => {
    const { items } = await getReview(admin, review.id);
    expect(items.map((item) => item.done)).toEqual(expected);
  });
}

describe('a new review', () => {
  test("from a checklist starts linked to the property's documents", async () => {
    await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    await renderSignedInApp(admin);
    await pressControl('Reportes', 'tab');

    await pressControl('Nueva revisión');
    await selectOption('Inmueble', 'Plaza Los Fresnos');
    await selectOption('Lista de revisión', 'Arrendamiento');
    await pressControl('Crear revisión');

    await findCheckbox('Escritura del arrendador', false);
    expect(screen.getByRole('button', { name: 'Abrir Escritura' })).toBeOnTheScreen();
  });

  test("from a property's menu can be empty and have a due date", async () => {
    const device = await renderSignedInApp(admin);
    await pressControl(/^Plaza Los Fresnos/);
    await pressControl('Opciones del inmueble');

    await pressControl('Nueva revisión');
    await selectDate(device, 'Fecha límite', '2099-03-15');
    await selectOption('Lista de revisión', 'En blanco');
    await typeText('Nombre', 'Auditoría');
    await pressControl('Crear revisión');

    await screen.findByText('Aún no hay puntos');
    expect(screen.getByText(/para el 15 mar 2099/)).toBeOnTheScreen();
  });
});

describe('toggles', () => {
  test('the progress changes before the server answers', async () => {
    const { device } = await openReview();
    const releaseRequests = holdRequests(device, /^PATCH/);

    await pressControl('Punto 1', 'checkbox');

    expect(await screen.findByText('33%')).toBeOnTheScreen();
    releaseRequests();
  });

  test('quick taps are all saved, in their order', async () => {
    const { review, device } = await openReview();
    const releaseRequests = holdRequests(device, /^PATCH/);

    await pressControl('Punto 1', 'checkbox');
    await pressControl('Punto 2', 'checkbox');
    await findCheckbox('Punto 1', true);
    await pressControl('Punto 1', 'checkbox');
    await pressControl('Punto 3', 'checkbox');
    releaseRequests();

    await waitForSavedToggles(review, [false, true, true]);
    expect(screen.getByText('2 de 3 puntos')).toBeOnTheScreen();
  });

  test('a failed toggle rolls back its own item only', async () => {
    const { review, device } = await openReview();
    failRequests(device, new RegExp(review.items[0].id));
    const releaseRequests = holdRequests(device, /^PATCH/);
    await pressControl('Punto 1', 'checkbox');
    await pressControl('Punto 2', 'checkbox');

    releaseRequests();

    await screen.findByText(/^No pudimos conectar/);
    await findCheckbox('Punto 1', false);
    expect(await findCheckbox('Punto 2', true)).toBeOnTheScreen();
  });
});

describe('an item', () => {
  test('is added', async () => {
    await openReview();

    await pressControl('Agregar punto');
    await typeText('Qué hay que revisar', 'Planos autorizados');
    await pressControl('Guardar punto');

    expect(await findCheckbox('Planos autorizados', false)).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await openReview();

    await pressControl('Opciones de Punto 2');
    await pressControl('Quitar punto');
    await pressControl('Quitar');

    await screen.findByText('0 de 2 puntos');
    expect(screen.queryByText('Punto 2')).toBeNull();
  });

  test('is flagged when it is linked to an expired document', async () => {
    await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2020-12-31' });
    await openReview();

    await pressControl('Opciones de Punto 1');
    await pressControl('Vincular documento');
    await pressControl(/^Predial/, 'radio');

    expect(await screen.findByText('El documento venció')).toBeOnTheScreen();
  });
});

describe('an upload from an item', () => {
  let review;

  beforeEach(async () => {
    const openedReview = await openReview();
    review = openedReview.review;
    openedReview.device.capture.provideFiles({ 'escritura.pdf': createPdfBytes() });
    await pressControl('Opciones de Punto 1');
    await pressControl('Subir documento');
  });

  test('is linked once it is filed', async () => {
    await pressControl('Elegir archivo');
    await pressControl('Usar Plaza Los Fresnos');
    await pressControl('Usar Escritura');
    await pressControl('Guardar en el expediente');

    expect(await screen.findByRole('button', { name: 'Abrir Escritura' })).toBeOnTheScreen();
  });

  test('reports that it was not linked when a colleague removed the item', async () => {
    await admin.delete(`/reviews/${review.id}/items/${review.items[0].id}`);

    await pressControl('Elegir archivo');

    expect(await screen.findByText(/no se pudo vincular/)).toBeOnTheScreen();
  });
});

describe('a review', () => {
  test('shows its new name in the list after an edit', async () => {
    await openReview();

    await pressControl('Opciones de la revisión');
    await pressControl('Editar revisión');
    await typeText('Nombre', 'Venta a fondo');
    await pressControl('Guardar cambios');
    await waitUntilTextDisappears('Guardar cambios');
    await pressControl('Regresar');

    expect(await screen.findByRole('button', { name: /^Venta a fondo/ })).toBeOnTheScreen();
  });

  test("keeps a colleague's due date when only its name is edited", async () => {
    const { review } = await openReview();
    await pressControl('Opciones de la revisión');
    await pressControl('Editar revisión');
    await typeText('Nombre', 'Venta a fondo');
    await admin.patch(`/reviews/${review.id}`, { dueOn: '2099-03-15' });

    await pressControl('Guardar cambios');
    await screen.findByText('Venta a fondo');

    expect(await getReview(admin, review.id)).toMatchObject({ dueOn: '2099-03-15' });
  });

  test('leaves the list when it is deleted', async () => {
    await openReview();

    await pressControl('Opciones de la revisión');
    await pressControl('Eliminar revisión');
    await pressControl('Eliminar');

    expect(await screen.findByText('Aún no hay revisiones')).toBeOnTheScreen();
  });

  test('cannot be deleted by a member who did not create it', async () => {
    await openReview(await createColleague(admin, 'member'));

    await pressControl('Opciones de la revisión');

    await screen.findByText('Editar revisión');
    expect(screen.queryByText('Eliminar revisión')).toBeNull();
  });

  test('says so when someone else deleted it', async () => {
    const { review } = await renderReviewList();
    await admin.delete(`/reviews/${review.id}`);

    await pressControl(/^Compra/);

    expect(await screen.findByText('Esta revisión se eliminó')).toBeOnTheScreen();
  });

  test('is readable offline without having been opened', async () => {
    const { device } = await renderReviewList();
    await device.network.setIsConnected(false);

    await pressControl(/^Compra/);

    expect(await findCheckbox('Punto 1', false)).toBeOnTheScreen();
  });

  test('is shared as a ZIP', async () => {
    const { device } = await openReview();

    await pressControl('Exportar ZIP');

    await waitFor(() =>
      expect(device.shareFile).toHaveBeenCalledWith({
        filePath: expect.stringContaining('Due diligence - Compra - Plaza Los Fresnos.zip'),
        mimeType: 'application/zip',
      }),
    );
  });
});
