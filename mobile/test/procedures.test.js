import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { createAdmin, createColleague, createProperty } from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  getProcedure,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, selectDate, selectOption, typeText } from './support/interactions.js';
import { renderProcedure, renderProceduresTab } from './support/procedures.js';
import { server } from './support/servers.js';

const TODAY = getToday(new Date());

let admin;
let propertyId;

async function createOrganization() {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
}

describe('the list', () => {
  function waitForTitles(expected) {
    const listTitles = () => screen.getAllByText(/^Permiso /).map(({ props }) => props.children);
    return waitFor(() => expect(listTitles()).toEqual(expected));
  }

  beforeAll(async () => {
    await createOrganization();
    const member = await createColleague(admin, 'member');
    await createProcedure(member, { propertyId, title: 'Permiso de Diego' });
    await createProcedure(admin, {
      propertyId,
      title: 'Permiso atrasado',
      dueOn: addDays(TODAY, -3),
    });
    const { id } = await createProcedure(admin, {
      propertyId,
      title: 'Permiso cancelado',
      dueOn: addDays(TODAY, -9),
    });
    await transitionProcedure(admin, id, 'cancelado');
  });

  beforeEach(() => renderProceduresTab(admin));

  test('filters by stage', async () => {
    await selectOption('Etapa', 'Cancelado');

    await waitForTitles(['Permiso cancelado']);
  });

  test('filters by owner', async () => {
    await selectOption('Responsable', 'Diego Salas');

    await waitForTitles(['Permiso de Diego']);
  });

  test('filters the overdue procedures', async () => {
    await pressControl('Atrasados 1');

    await waitForTitles(['Permiso atrasado']);
  });

  test('filters by the search text', async () => {
    await typeText('Buscar trámite, inmueble o folio', 'diego');

    await waitForTitles(['Permiso de Diego']);
  });
});

describe('a new procedure', () => {
  let device;

  beforeEach(async () => {
    await createOrganization();
    device = await renderProceduresTab(admin);
    await pressControl('Nuevo trámite');
  });

  test('is created with the cost "$12,500.5"', async () => {
    await pressControl(/^Inmueble:/);
    await pressControl(/Plaza Los Fresnos/, 'radio');
    await typeText('Título', 'Permiso de anuncio');
    await typeText('Costo (MXN)', '$12,500.5');
    await selectDate(device, 'Fecha límite', '2099-06-30');
    await screen.findByText('30 jun 2099');
    await pressControl('Crear trámite');

    await screen.findByText('Comentarios');
    expect(screen.getByText('$12,500.50')).toBeOnTheScreen();
  });

  test('flags a past due date', async () => {
    await selectDate(device, 'Fecha límite', addDays(TODAY, -2));

    expect(await screen.findByText(/aparecerá con 2 días de atraso/)).toBeOnTheScreen();
  });
});

describe('a procedure', () => {
  let procedureId;

  beforeEach(async () => {
    await createOrganization();
    ({ id: procedureId } = await createProcedure(admin, { propertyId }));
  });

  test("keeps the user's input and a colleague's change when saved again after a conflict", async () => {
    await renderProcedure(admin);
    await pressControl('Editar trámite');
    await typeText('Título', 'Refrendo 2027');
    await getSuccessBody(admin.patch(`/procedures/${procedureId}`, { costMxn: '9100.00' }));

    await pressControl('Guardar cambios');
    await screen.findByText(/^Alguien más modificó este trámite/);
    await pressControl('Guardar cambios');
    await screen.findByText('Cambios guardados');

    expect(await getProcedure(admin, procedureId)).toMatchObject({
      title: 'Refrendo 2027',
      costMxn: '9100.00',
    });
  });

  test('goes from borrador to en_proceso in one tap', async () => {
    await renderProcedure(admin);

    await pressControl('Iniciar trámite');
    await screen.findByText('Trámite iniciado');

    expect(await getProcedure(admin, procedureId)).toMatchObject({ stage: 'en_proceso' });
  });

  test('names the stage that a colleague set while the stage sheet was open', async () => {
    await transitionProcedure(admin, procedureId, 'en_proceso');
    await renderProcedure(admin);
    await pressControl('Avanzar etapa');
    await transitionProcedure(admin, procedureId, 'cancelado');

    await pressControl('Cambiar etapa');

    expect(await screen.findByText('El trámite ya pasó a «Cancelado»')).toBeOnTheScreen();
  });

  test('shows the reason of its cancellation on the timeline', async () => {
    await renderProcedure(admin);

    await pressControl('Cancelar trámite');
    await typeText('Motivo (opcional)', 'Se vendió el local');
    await pressControl('Sí, cancelar el trámite');

    expect(await screen.findByText('Mariana R.: Se vendió el local')).toBeOnTheScreen();
  });

  test('has no editing controls for a member who does not own it', async () => {
    await renderProcedure(await createColleague(admin, 'member'));

    expect(
      screen.queryAllByLabelText(/^(Editar|Avanzar|Cancelar|Solicitar|Vincular|Agregar)/),
    ).toHaveLength(0);
  });

  test("shows the snapshot's fields offline", async () => {
    const device = await renderProceduresTab(admin);
    await device.network.setIsConnected(false);

    await pressControl(/^Refrendo de licencia,/);

    await screen.findByText('Requiere conexión');
    expect(screen.getByText('$8,950.00')).toBeOnTheScreen();
  });
});
