import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { createProcedure } from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from './support/interactions.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const MS_PER_WEEK = 7 * 86_400_000;

let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

async function restartOfflineAfterWeek(device) {
  screen.unmount();
  await device.network.setIsConnected(false);
  device.now = () => new Date(Date.now() + MS_PER_WEEK);
  renderApp({ device });
}

describe('an offline cold start a week later', () => {
  test('states the age of the data', async () => {
    await restartOfflineAfterWeek(await renderSignedInApp(admin));

    expect(await screen.findByText(/^Sin conexión · datos de hace 7 días/)).toBeOnTheScreen();
  });

  test("shows today's statuses", async () => {
    const { id: propertyId } = await createProperty(admin);
    await createFiledDocument(admin, {
      propertyId,
      typeKey: 'predial',
      expiresOn: addDays(getToday(new Date()), 3),
    });

    await restartOfflineAfterWeek(await renderSignedInApp(admin));

    expect(await screen.findByText('1 vencido')).toBeOnTheScreen();
  });

  test('includes changes that arrived after the first synchronization', async () => {
    const device = await renderSignedInApp(admin);
    await device.appState.emit('background');
    await createProperty(admin, { name: 'Torre Niza' });
    await device.appState.emit('active');
    await screen.findByText('Torre Niza');

    await restartOfflineAfterWeek(device);

    expect(await screen.findByText('Torre Niza')).toBeOnTheScreen();
  });

  test('opens a procedure never opened before', async () => {
    const { id: propertyId } = await createProperty(admin);
    await createProcedure(admin, { propertyId, costMxn: '8420.00' });
    await restartOfflineAfterWeek(await renderSignedInApp(admin));

    await pressControl('Trámites', 'tab');
    await pressControl(/^Refrendo de licencia,/);

    expect(await screen.findByText('Responsable')).toBeOnTheScreen();
    expect(screen.getByText('$8,420.00')).toBeOnTheScreen();
  });

  test('opens a property never opened before, among 300 with 4,200 documents', async () => {
    await getSuccessBody(
      admin.post('/test/large-portfolio', {
        user: admin.user,
        propertyCount: 300,
        documentsPerProperty: 14,
      }),
    );
    await restartOfflineAfterWeek(await renderSignedInApp(admin));

    await typeText('Buscar inmueble o documento', 'mirador 300');
    await pressControl(/^Sucursal Mirador 300/);

    expect(await screen.findByText('Cédula catastral')).toBeOnTheScreen();
  });
});
