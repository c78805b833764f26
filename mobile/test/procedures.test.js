import { getSuccessBody } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createPdfBytes,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import {
  createExpense,
  createProcedure,
  getProcedure,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { formatDate } from '@lindero/domain/date-formatting';
import { screen } from '@testing-library/react-native';
import { pressControl, selectDate, selectOption, typeText } from './support/interactions.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const TODAY = getToday(new Date());

let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
});

async function openProceduresTab(account) {
  const device = await renderSignedInApp(account);
  await pressControl('Trámites', 'tab');
  return device;
}

async function openProcedure(account) {
  const device = await openProceduresTab(account);
  await pressControl(/^Refrendo de licencia,/);
  await screen.findByText('Comentarios');
  return device;
}

describe('the list', () => {
  function listTitles() {
    return screen.getAllByText(/^Permiso /).map((element) => element.props.children);
  }

  beforeEach(async () => {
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
    await openProceduresTab(admin);
  });

  test('starts with the open procedures, by due date', () => {
    expect(listTitles()).toEqual(['Permiso atrasado', 'Permiso de Diego']);
  });

  test('filters by stage', async () => {
    await selectOption('Etapa', 'Cancelado');

    expect(listTitles()).toEqual(['Permiso cancelado']);
  });

  test('filters by owner', async () => {
    await selectOption('Responsable', 'Diego Salas');

    expect(listTitles()).toEqual(['Permiso de Diego']);
  });

  test('filters the overdue procedures', async () => {
    await pressControl('Atrasados 1');

    expect(listTitles()).toEqual(['Permiso atrasado']);
  });
});

describe('a new procedure', () => {
  let device;

  beforeEach(async () => {
    device = await openProceduresTab(admin);
    await pressControl('Nuevo trámite');
  });

  test('understands the cost "$12,500.5"', async () => {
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

  test('refuses a title of two characters', async () => {
    await typeText('Título', 'PC');
    await pressControl('Crear trámite');

    expect(await screen.findByText('Escribe un título de 3 a 120 caracteres')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  let procedureId;

  beforeEach(async () => {
    ({ id: procedureId } = await createProcedure(admin, { propertyId }));
  });

  test("after a conflict, a second save keeps the user's input and the colleague's change", async () => {
    await openProcedure(admin);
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

  test('a cancellation leaves its reason on the timeline', async () => {
    await openProcedure(admin);

    await pressControl('Cancelar trámite');
    await typeText('Motivo (opcional)', 'Se vendió el local');
    await pressControl('Sí, cancelar el trámite');

    expect(await screen.findByText('Mariana R.: Se vendió el local')).toBeOnTheScreen();
  });

  test('a new expense adds to the total', async () => {
    await createExpense(admin, procedureId, { amountMxn: '1000.00' });
    await openProcedure(admin);

    await pressControl('Agregar gasto');
    await typeText('Concepto', 'Copias');
    await typeText('Importe (MXN)', '80.5');
    await pressControl('Guardar gasto');

    expect(await screen.findByText('$1,080.50')).toBeOnTheScreen();
  });

  describe('an expense', () => {
    beforeEach(async () => {
      await createExpense(admin, procedureId);
      await openProcedure(admin);
      await pressControl(/^Honorarios del avalúo/);
    });

    test('is deleted after a confirmation', async () => {
      await pressControl('Eliminar gasto');
      await pressControl('Eliminar');

      await screen.findByText('Gasto eliminado');
      expect(screen.queryByText('Honorarios del avalúo')).not.toBeOnTheScreen();
    });

    test('is sent for approval with its own amount', async () => {
      await pressControl('Solicitar aprobación');
      await pressControl('Enviar solicitud');

      await screen.findByText('Solicitud enviada');
      const { expenses } = await getProcedure(admin, procedureId);
      expect(expenses).toMatchObject([{ approval: { state: 'pending', amountMxn: '22000.00' } }]);
    });
  });

  test('links a document of the property', async () => {
    const deed = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    await openProcedure(admin);

    await pressControl('Vincular documentos');
    await pressControl('Escritura', 'checkbox');
    await pressControl('Guardar vínculos');
    await screen.findByText('Versión 1');

    expect(await getProcedure(admin, procedureId)).toMatchObject({ documentIds: [deed.id] });
  });

  test('a member who does not own it gets no editing controls', async () => {
    await openProcedure(await createColleague(admin, 'member'));

    expect(
      screen.queryAllByLabelText(/^(Editar|Avanzar|Cancelar|Solicitar|Vincular|Agregar)/),
    ).toHaveLength(0);
  });

  test('any member comments', async () => {
    await openProcedure(await createColleague(admin, 'member'));

    await typeText('Comentario', 'La visita es el martes');
    await pressControl('Enviar comentario');

    expect(await screen.findByText('La visita es el martes')).toBeOnTheScreen();
  });

  test('leaving with an unsent comment asks first', async () => {
    await openProcedure(admin);

    await typeText('Comentario', 'Falta el sello');
    await pressControl('Regresar');

    expect(await screen.findByText('¿Descartar el comentario?')).toBeOnTheScreen();
  });

  test("offline, it shows the snapshot's fields and names what is missing", async () => {
    const device = await openProceduresTab(admin);
    await device.network.setIsConnected(false);

    await pressControl(/^Refrendo de licencia,/);

    expect(await screen.findByText(/^Requiere conexión para ver el historial/)).toBeOnTheScreen();
    expect(screen.getByText('$8,950.00')).toBeOnTheScreen();
  });
});

describe('a renewal', () => {
  let licence;

  beforeEach(async () => {
    licence = await createFiledDocument(admin, {
      propertyId,
      typeKey: 'licencia_funcionamiento',
      expiresOn: addDays(TODAY, 20),
    });
  });

  test('goes from the alert, through approval and the new licence, to a vigente slot', async () => {
    const approver = await createColleague(admin, 'approver');
    const newExpiresOn = addDays(TODAY, 385);

    await renderSignedInApp(admin);
    await pressControl('Alertas, 1 sin leer');
    await pressControl(/^Renovar: Licencia de funcionamiento/);
    await typeText('Costo (MXN)', '8950');
    await pressControl('Crear trámite');
    await pressControl('Solicitar aprobación');
    await pressControl('Enviar solicitud');
    await screen.findByText('Solicitud enviada');
    screen.unmount();

    await renderSignedInApp(approver);
    await pressControl('Aprobaciones, 1 por resolver', 'tab');
    await pressControl(/^Aprobar Renovar Licencia/);
    await pressControl('Sí, aprobar');
    await screen.findByText('Solicitud aprobada');
    screen.unmount();

    const device = await renderSignedInApp(admin);
    await pressControl(/^Alertas/);
    await pressControl(/^Aprobaron tu solicitud/);
    await pressControl('Avanzar etapa');
    await pressControl('Concluido');
    device.capture.provideFiles({ 'licencia.pdf': createPdfBytes() });
    await pressControl('Subir documento y concluir');
    await pressControl('Elegir archivo');
    await selectDate(device, 'Vencimiento', newExpiresOn);
    await screen.findByLabelText(`Vencimiento: ${formatDate(newExpiresOn)}`);
    await pressControl('Usar Plaza Los Fresnos');
    await pressControl('Usar Licencia de funcionamiento');
    await pressControl('Guardar en el expediente');
    await screen.findByText('El trámite pasó a «Concluido»');
    await pressControl('Ver el expediente');

    expect(
      await screen.findByText(`Hasta el ${formatDate(newExpiresOn)} · versión 2`),
    ).toBeOnTheScreen();
    expect(screen.queryByText('En trámite')).not.toBeOnTheScreen();
  });

  test('concluded without the new document, it keeps asking for it', async () => {
    const { id } = await createProcedure(admin, {
      propertyId,
      kind: 'renovacion',
      documentIds: [licence.id],
    });
    await transitionProcedure(admin, id, 'en_proceso');
    await openProcedure(admin);

    await pressControl('Avanzar etapa');
    await pressControl('Concluido');
    await pressControl('La subiré después', 'checkbox');
    await pressControl('Cambiar etapa');

    expect(
      await screen.findByText('Falta subir la nueva versión de «Licencia de funcionamiento»'),
    ).toBeOnTheScreen();
  });
});
