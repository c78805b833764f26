import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, typeText } from './support/interactions.js';
import { holdRequests } from './support/interceptRequests.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  propertyId = (await createProperty(admin, { name: 'Terreno La Loma', type: 'terreno' })).id;
});

async function openProperty(account = admin) {
  const device = await renderSignedInApp(account);
  await pressControl(/^Terreno La Loma/);
  return device;
}

async function chooseMenuAction(title) {
  await pressControl('Opciones del inmueble');
  await pressControl(title);
}

test('the expediente groups slots by status, most urgent first', async () => {
  await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
  await createFiledDocument(admin, { propertyId, typeKey: 'avaluo' });
  await createFiledDocument(admin, {
    propertyId,
    typeKey: 'predial',
    expiresOn: addDays(getToday(new Date()), -12),
  });

  await openProperty();

  const headings = await screen.findAllByRole('heading', { name: / · \d$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Vencidos · 1',
    'Faltantes · 1',
    'Vigentes · 1',
    'Otros documentos · 1',
  ]);
});

test('an edited name shows at once', async () => {
  await openProperty();
  await chooseMenuAction('Editar inmueble');

  await typeText('Nombre', 'Terreno El Mirador');
  await pressControl('Guardar inmueble');

  expect(await screen.findByRole('heading', { name: 'Terreno El Mirador' })).toBeOnTheScreen();
});

test('a slot marked "No aplica" moves to its own group', async () => {
  await openProperty();
  await pressControl(/^Uso de suelo/);
  await pressControl('Marcar «No aplica»');

  await typeText('Motivo', 'Predio rústico');
  await pressControl('Marcar «No aplica»');

  expect(await screen.findByText('No aplica · 1')).toBeOnTheScreen();
});

test('a type that is required for one property becomes a missing slot', async () => {
  await openProperty();
  await chooseMenuAction('Documentos requeridos');

  fireEvent(await screen.findByLabelText('Avalúo'), 'valueChange', true);
  await pressControl('Cerrar');

  expect(await screen.findByLabelText('Subir Avalúo')).toBeOnTheScreen();
});

test("a requirement's switch shows its new value while it is saved", async () => {
  holdRequests(await openProperty(), /^PUT /);
  await chooseMenuAction('Documentos requeridos');

  fireEvent(await screen.findByLabelText('Avalúo'), 'valueChange', true);

  expect(screen.UNSAFE_getByProps({ 'aria-label': 'Avalúo' }).props.value).toBe(true);
});

test('an archived property offers no upload', async () => {
  await openProperty();
  await chooseMenuAction('Archivar inmueble');

  await pressControl('Archivar');

  await screen.findByText(/solo lectura/);
  expect(screen.queryByLabelText('Subir Predial')).toBeNull();
});

test('an archived property is restored from the Archivados filter', async () => {
  await admin.patch(`/properties/${propertyId}`, { archived: true });
  await renderSignedInApp(admin);
  await pressControl('Archivados 1');
  await pressControl(/^Terreno La Loma/);

  await chooseMenuAction('Restaurar inmueble');

  expect(await screen.findByLabelText('Subir Predial')).toBeOnTheScreen();
});

test('a member cannot edit or archive', async () => {
  await openProperty(await createColleague(admin, 'member'));

  await pressControl('Opciones del inmueble');

  await screen.findByText('Subir documento');
  expect(screen.queryByText(/Editar|Archivar/)).toBeNull();
});

test('Actividad lists the changes to the property', async () => {
  await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
  await openProperty();

  await pressControl('Actividad', 'tab');

  expect(await screen.findByText('Guardó Escritura, versión 1')).toBeOnTheScreen();
});
