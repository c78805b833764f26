import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getDocument,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTextPdfBytes } from './support/documents.js';
import { pressControl, typeText } from './support/interactions.js';
import { fillPropertyForm } from './support/propertyForm.js';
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

test('a member cannot add a property', async () => {
  await renderSignedInApp(await createColleague(admin, 'member'));

  expect(screen.queryByText('Nuevo inmueble')).toBeNull();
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

  test('hides the summary when the search field takes the focus', () => {
    fireEvent(screen.getByLabelText('Buscar inmueble o documento'), 'focus');

    expect(screen.queryByText(/por atender/)).toBeNull();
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
