import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  decideApproval,
  getApproval,
  getProcedure,
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';
import { screen } from '@testing-library/react-native';
import { openDocument } from './support/documents.js';
import { pressControl, typeText } from './support/interactions.js';
import { renderProcedure } from './support/procedures.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const APPROVE_LABEL = 'Aprobar Refrendo de licencia';
const REJECT_LABEL = 'Rechazar Refrendo de licencia';

let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
});

async function createPendingRequest(requester, fields) {
  const procedure = await createProcedure(requester, { propertyId });
  return requestApproval(requester, { subjectId: procedure.id, ...fields });
}

async function openApprovalsTab(account) {
  const device = await renderSignedInApp(account);
  await pressControl(/^Aprobaciones/, 'tab');
  await screen.findByText('Refrendo de licencia');
  return device;
}

describe("an approver with a colleague's request", () => {
  let approval;
  let approver;
  let device;

  beforeEach(async () => {
    approver = await createColleague(admin, 'approver');
    approval = await createPendingRequest(admin);
    device = await openApprovalsTab(approver);
  });

  describe('acceptance check 7: approval decision', () => {
    test('a rejection without a note is blocked', async () => {
      await pressControl(REJECT_LABEL);
      await pressControl('Rechazar solicitud');

      await screen.findByText('Escribe el motivo del rechazo');
      expect(await getApproval(admin, approval.id)).toMatchObject({ state: 'pending' });
    });

    test('a rejection with a note returns the procedure to en_proceso', async () => {
      await pressControl(REJECT_LABEL);
      await typeText('Motivo del rechazo', 'Pide otra cotización');
      await pressControl('Rechazar solicitud');
      await pressControl('Resueltas', 'tab');

      expect(await screen.findByText('Rechazada')).toBeOnTheScreen();
      expect(screen.getByText('Pide otra cotización')).toBeOnTheScreen();
      expect(await getProcedure(admin, approval.procedureId)).toMatchObject({
        stage: 'en_proceso',
      });
    });
  });

  test('a decision gives haptic feedback', async () => {
    await pressControl(APPROVE_LABEL);
    await pressControl('Sí, aprobar');
    await screen.findByText('Solicitud aprobada');

    expect(device.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  test('deciding a request that was just resolved shows "Ya fue resuelta"', async () => {
    await pressControl(APPROVE_LABEL);
    await decideApproval(approver, approval.id);

    await pressControl('Sí, aprobar');

    expect(await screen.findByText('Ya fue resuelta')).toBeOnTheScreen();
  });

  test('offline, the buttons are disabled with "Requiere conexión"', async () => {
    await device.network.setIsConnected(false);

    expect(await screen.findByText('Requiere conexión')).toBeOnTheScreen();
    expect(screen.getByLabelText(APPROVE_LABEL)).toBeDisabled();
  });
});

describe('acceptance check 8: self-approval', () => {
  test('the buttons of an own request are disabled, with the reason', async () => {
    const approver = await createColleague(admin, 'approver');
    await createPendingRequest(approver);

    await openApprovalsTab(approver);

    expect(screen.getByLabelText(APPROVE_LABEL)).toBeDisabled();
    expect(screen.getByLabelText(REJECT_LABEL)).toBeDisabled();
    expect(screen.getByText('Es tu solicitud: otra persona debe resolverla')).toBeOnTheScreen();
  });
});

describe('a member', () => {
  beforeEach(async () => {
    const member = await createColleague(admin, 'member');
    await createPendingRequest(member);
    await openApprovalsTab(member);
  });

  test('sees "Mis solicitudes" without decision buttons', () => {
    expect(screen.getByText('Mis solicitudes')).toBeOnTheScreen();
    expect(screen.queryByLabelText(APPROVE_LABEL)).not.toBeOnTheScreen();
  });

  test('withdraws their own request', async () => {
    await pressControl('Retirar solicitud');
    await pressControl('Retirar');

    expect(await screen.findByText('Retirada')).toBeOnTheScreen();
  });
});

describe('after a rejection', () => {
  const CHOICES = { approverRole: 'admin', targetStage: 'concluido' };
  let procedureId;

  beforeEach(async () => {
    const member = await createColleague(admin, 'member');
    const approval = await createPendingRequest(member, CHOICES);
    procedureId = approval.procedureId;
    await decideApproval(admin, approval.id, { state: 'rejected', note: 'Pide otra cotización' });
    await renderProcedure(member);
  });

  test('the timeline names the outcome', () => {
    expect(screen.getByText('Solicitud rechazada')).toBeOnTheScreen();
  });

  test('a second request starts with the choices of the first', async () => {
    await pressControl('Solicitar aprobación');
    await pressControl('Enviar solicitud');
    await screen.findByText('Solicitud enviada');

    const { approval } = await getProcedure(admin, procedureId);
    expect(approval).toMatchObject({ ...CHOICES, state: 'pending' });
  });
});

test('a request that nobody else can decide says so', async () => {
  await createPendingRequest(admin);

  await openApprovalsTab(admin);

  expect(screen.getByText(/^Nadie más puede resolverla/)).toBeOnTheScreen();
});

test("an archived property's request has no decision buttons", async () => {
  const approval = await createPendingRequest(await createColleague(admin, 'member'));
  await admin.patch(`/properties/${propertyId}`, { archived: true });
  const device = await renderSignedInApp(admin);

  await device.notifications.emitTap({
    userId: admin.user.id,
    targetType: 'approval',
    targetId: approval.id,
  });
  await screen.findByText('Refrendo de licencia');

  expect(screen.queryByLabelText(APPROVE_LABEL)).not.toBeOnTheScreen();
});

test("the viewer requests a document's sign-off", async () => {
  await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
  await renderSignedInApp(await createColleague(admin, 'member'));
  await openDocument('Escritura');

  await pressControl('Solicitar aprobación');
  await pressControl('Enviar solicitud');

  expect(await screen.findByText('Pendiente')).toBeOnTheScreen();
});
