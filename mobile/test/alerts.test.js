import { getSuccessBody } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  listAlertGroups,
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from './support/device/index.js';
import { pressControl, typeText, waitUntilTextDisappears } from './support/interactions.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const LICENCE_ALERT_TITLE = 'Licencia de funcionamiento vence en 20 días';

let admin;
let device;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
  device = createTestDevice();
  device.fetch = jest.fn(device.fetch);
});

function fileExpiringLicence(fields) {
  const expiresOn = addDays(getToday(new Date()), 20);
  return createFiledDocument(admin, {
    propertyId,
    typeKey: 'licencia_funcionamiento',
    expiresOn,
    ...fields,
  });
}

function waitForPushTokenRequest(method, pushToken) {
  return waitFor(() =>
    expect(device.fetch).toHaveBeenCalledWith(
      `${server.baseUrl}/me/push-token`,
      expect.objectContaining({ method, body: JSON.stringify(pushToken) }),
    ),
  );
}

describe('acceptance check 5: expiring status', () => {
  beforeEach(async () => {
    const typeId = await getTypeId(admin, 'licencia_funcionamiento');
    await getSuccessBody(admin.patch(`/document-types/${typeId}`, { leadDays: [30] }));
    await fileExpiringLicence();
    await renderSignedInApp(admin);
  });

  test('a licence that expires in 20 days shows por_vencer', async () => {
    await pressControl(/^Plaza Los Fresnos/);

    expect(await screen.findByText(/^Por vencer · 1$/i)).toBeOnTheScreen();
    expect(screen.getByText('Vence en 20 días')).toBeOnTheScreen();
  });

  test('its alert is in the inbox', async () => {
    await pressControl('Alertas, 1 sin leer');

    expect(await screen.findByText(LICENCE_ALERT_TITLE)).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  test('opening an alert marks it as read', async () => {
    await fileExpiringLicence();
    await renderSignedInApp(admin);
    await pressControl('Alertas, 1 sin leer');

    await pressControl(/^Licencia de funcionamiento vence.*sin leer$/);
    await screen.findByText('Datos del documento');
    await pressControl('Regresar');
    await waitUntilTextDisappears('1 sin leer');

    expect(await listAlertGroups(admin)).toMatchObject([{ isRead: true }]);
  });

  test('marking all as read clears the bell', async () => {
    await fileExpiringLicence();
    await renderSignedInApp(admin);
    await pressControl('Alertas, 1 sin leer');

    await pressControl('Marcar todas como leídas');
    await pressControl('Regresar');

    expect(await screen.findByLabelText('Alertas')).toBeOnTheScreen();
  });

  test('the kind filter hides the other kinds', async () => {
    const member = await createColleague(admin, 'member');
    const { id: subjectId } = await createProcedure(member, { propertyId });
    await requestApproval(member, { subjectId });
    await fileExpiringLicence();
    await renderSignedInApp(admin);
    await pressControl('Alertas, 2 sin leer');
    await screen.findByText(LICENCE_ALERT_TITLE);

    await pressControl('Aprobaciones');

    expect(await screen.findByText(/Refrendo de licencia/)).toBeOnTheScreen();
    expect(screen.queryByText(LICENCE_ALERT_TITLE)).not.toBeOnTheScreen();
  });

  test('a group offers the renewal of each of its documents', async () => {
    const otherProperty = await createProperty(admin, { name: 'Torre Niza' });
    await fileExpiringLicence();
    await fileExpiringLicence({ propertyId: otherProperty.id });
    await renderSignedInApp(admin);

    await pressControl('Alertas, 1 sin leer');
    await pressControl(/^2 licencias de funcionamiento vencen/);

    expect(await screen.findAllByText('Renovar')).toHaveLength(2);
  });
});

describe('the push permission', () => {
  test('is not requested until the user accepts the offer', async () => {
    await renderSignedInApp(admin, { device });
    await pressControl('Alertas');
    await screen.findByLabelText('Activar notificaciones');

    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('when granted, registers the device token', async () => {
    await renderSignedInApp(admin, { device });
    await pressControl('Alertas');

    await pressControl('Activar notificaciones');

    await waitForPushTokenRequest('PUT', device.notifications.pushToken);
  });

  test('when denied, leaves the inbox working', async () => {
    device.notifications.promptResult = 'denied';
    await fileExpiringLicence();
    await renderSignedInApp(admin, { device });
    await pressControl(/^Alertas/);

    await pressControl('Activar notificaciones');
    await waitUntilTextDisappears('Activar');

    expect(await screen.findByText(LICENCE_ALERT_TITLE)).toBeOnTheScreen();
    expect(device.notifications.getPushToken).not.toHaveBeenCalled();
  });

  test('when denied, Ajustes links to the system settings', async () => {
    device.notifications.permission = 'denied';
    await renderSignedInApp(admin, { device });
    await pressControl('Ajustes');

    await pressControl(/Abrir ajustes del teléfono/);

    expect(device.links.openSettings).toHaveBeenCalled();
  });
});

describe('with push enabled', () => {
  beforeEach(() => {
    device.notifications.permission = 'granted';
  });

  async function createProcedurePush(userId) {
    const { id } = await createProcedure(admin, { propertyId });
    return { userId, targetType: 'procedure', targetId: id };
  }

  test('a refreshed token is registered', async () => {
    const refreshedToken = { platform: 'ios', token: 'refreshed-token' };
    await renderSignedInApp(admin, { device });
    await waitForPushTokenRequest('PUT', device.notifications.pushToken);

    await device.notifications.emitPushToken(refreshedToken);

    await waitForPushTokenRequest('PUT', refreshedToken);
  });

  test('turning the toggle off removes the token', async () => {
    await renderSignedInApp(admin, { device });
    await pressControl('Ajustes');

    fireEvent(await screen.findByLabelText('Notificaciones'), 'valueChange', false);

    await waitForPushTokenRequest('DELETE');
  });

  test('a push in the foreground updates the bell', async () => {
    await renderSignedInApp(admin, { device });
    await fileExpiringLicence();

    await device.notifications.emitDelivery();

    expect(await screen.findByLabelText('Alertas, 1 sin leer')).toBeOnTheScreen();
  });

  test('a tap opens its subject from a cold start', async () => {
    device.notifications.launchTap = await createProcedurePush(admin.user.id);

    await renderSignedInApp(admin, { device });

    expect(await screen.findByRole('heading', { name: 'Refrendo de licencia' })).toBeOnTheScreen();
  });

  test('a tap over an open sheet shows its subject', async () => {
    await renderSignedInApp(admin, { device });
    await pressControl('Subir documento');

    await device.notifications.emitTap(await createProcedurePush(admin.user.id));

    expect(await screen.findByRole('heading', { name: 'Refrendo de licencia' })).toBeOnTheScreen();
  });

  test('a tap asks before closing a form with unsaved input', async () => {
    await renderSignedInApp(admin, { device });
    await pressControl('Nuevo inmueble');
    await typeText('Nombre', 'Torre Niza');

    await device.notifications.emitTap(await createProcedurePush(admin.user.id));

    expect(await screen.findByText('¿Descartar los cambios?')).toBeOnTheScreen();
  });

  test('a tap marks its alert as read', async () => {
    const { id } = await fileExpiringLicence();
    await renderSignedInApp(admin, { device });

    await device.notifications.emitTap({
      userId: admin.user.id,
      targetType: 'document',
      targetId: id,
    });

    await waitFor(async () =>
      expect(await listAlertGroups(admin)).toMatchObject([{ isRead: true }]),
    );
  });

  test("a tap on another user's push opens nothing", async () => {
    const colleague = await createColleague(admin, 'member');
    await renderSignedInApp(admin, { device });

    await device.notifications.emitTap(await createProcedurePush(colleague.user.id));

    expect(screen.getByRole('heading', { name: 'Portafolio' })).toBeOnTheScreen();
  });
});

test('an admin sets the default lead days', async () => {
  await renderSignedInApp(admin);
  await pressControl('Ajustes');

  await pressControl(/Avisos de vencimiento/);
  await pressControl('90 días');
  await pressControl('60 días');
  await pressControl('Guardar avisos');

  expect(await screen.findByText('90, 30 y 7 días antes')).toBeOnTheScreen();
});
