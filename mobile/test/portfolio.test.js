import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getDocument,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { createTextPdfBytes } from './support/documents.js';
import { pressControl, selectOption, typeText } from './support/interactions.js';
import { interceptRequests } from './support/interceptRequests.js';
import { renderSignedInApp } from './support/renderApp.js';
import { readingServer, server } from './support/servers.js';

let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

function getListedNames() {
  return screen
    .getAllByLabelText(/faltantes?$/)
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

async function fillPropertyForm() {
  await pressControl('Nuevo inmueble');
  await typeText('Nombre', 'Torre Niza');
  await pressControl('Oficinas');
  await typeText('Calle, número y colonia', 'Niza 45, Col. Juárez');
  await typeText('Municipio o alcaldía', 'Cuauhtémoc');
  await selectOption('Estado', 'Ciudad de México');
  await typeText('Código postal', '06600');
}

describe('acceptance check 2: empty portfolio', () => {
  test('a new organization shows the empty state', async () => {
    await renderSignedInApp(admin);

    expect(screen.getByText('Aún no hay inmuebles')).toBeOnTheScreen();
  });

  test('a created property appears with every required slot missing', async () => {
    await renderSignedInApp(admin);

    await fillPropertyForm();
    await pressControl('Guardar inmueble');

    expect(await screen.findByLabelText(/^Torre Niza/)).toHaveTextContent(
      /0 vigentes0 por vencer6 faltantes/,
    );
  });
});

describe('the property form', () => {
  test('is not offered to a member', async () => {
    await renderSignedInApp(await createColleague(admin, 'member'));

    expect(screen.queryByText('Nuevo inmueble')).toBeNull();
  });

  test('shows the error of an invalid field', async () => {
    await renderSignedInApp(admin);
    await pressControl('Nuevo inmueble');

    await pressControl('Guardar inmueble');

    expect(await screen.findByText('El código postal tiene 5 dígitos')).toBeOnTheScreen();
  });

  test('keeps its input when saving requires a connection', async () => {
    const device = await renderSignedInApp(admin);
    await fillPropertyForm();
    await device.network.setIsConnected(false);

    await pressControl('Guardar inmueble');

    await screen.findByText('Requiere conexión');
    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Torre Niza');
  });

  test('reports a save whose refetch loses the connection', async () => {
    const device = await renderSignedInApp(admin);
    await fillPropertyForm();
    interceptRequests(device, /^GET \/sync/, async () => {
      await device.network.setIsConnected(false);
      throw new Error('Connection lost');
    });

    await pressControl('Guardar inmueble');

    expect(await screen.findByText('Inmueble agregado')).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await renderSignedInApp(admin);
    await pressControl('Nuevo inmueble');
    await typeText('Nombre', 'Torre Niza');

    await pressControl('Cerrar');

    expect(await screen.findByText('¿Descartar los cambios?')).toBeOnTheScreen();
  });
});

describe('the property list', () => {
  beforeEach(async () => {
    await createProperty(admin, { name: 'Bodega Águilas' });
    const { id: propertyId } = await createProperty(admin, { name: 'Local Chapalita' });
    await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2020-12-31' });
    await renderSignedInApp(admin);
  });

  test('puts the most urgent property first', () => {
    expect(getListedNames()).toEqual(['Local Chapalita', 'Bodega Águilas']);
  });

  test('filters by status', async () => {
    await pressControl('Vencidos 1');

    expect(getListedNames()).toEqual(['Local Chapalita']);
  });

  test('matches a search without accents at once', async () => {
    await typeText('Buscar inmueble o documento', 'aguil');

    expect(getListedNames()).toEqual(['Bodega Águilas']);
  });

  test('suggests similar properties for a misspelt search', async () => {
    await typeText('Buscar inmueble o documento', 'chapalta');

    await screen.findByText('Inmuebles parecidos');
    expect(getListedNames()).toEqual(['Local Chapalita']);
  });
});

test("a search shows the passage of a document's text that matches", async () => {
  const account = await createAdmin(readingServer);
  await createProperty(account);
  const bytes = createTextPdfBytes([
    'Convenio entre los propietarios de los predios colindantes',
    'Se constituye una servidumbre de paso en el lindero norte',
    'Las partes firman de conformidad ante dos testigos',
  ]);
  const { id } = await uploadDocument(account, { bytes, fileName: 'convenio.pdf' });
  await waitFor(async () => expect((await getDocument(account, id)).state).toBe('needs_review'));
  await renderSignedInApp(account);

  await typeText('Buscar inmueble o documento', 'servidumbre');

  expect(await screen.findByRole('button', { name: /^convenio\.pdf/ })).toHaveTextContent(
    /una servidumbre de paso/,
  );
});
