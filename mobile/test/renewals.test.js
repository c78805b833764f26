import {
  createAdmin,
  createFiledDocument,
  createPdfBytes,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { createProcedure, transitionProcedure } from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { formatDate } from '@lindero/domain/date-formatting';
import { screen } from '@testing-library/react-native';
import { pressControl, selectDate } from './support/interactions.js';
import { renderProcedure } from './support/procedures.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const EXPIRES_ON = addDays(getToday(new Date()), 20);

let admin;
let licence;

beforeEach(async () => {
  admin = await createAdmin(server);
  const property = await createProperty(admin);
  licence = await createFiledDocument(admin, {
    propertyId: property.id,
    typeKey: 'licencia_funcionamiento',
    expiresOn: EXPIRES_ON,
  });
});

function createRenewal() {
  const { id, propertyId } = licence;
  return createProcedure(admin, { propertyId, kind: 'renovacion', documentIds: [id] });
}

describe('"Renovar"', () => {
  test('on an alert creates a renewal linked to its document', async () => {
    await renderSignedInApp(admin);
    await pressControl('Alertas, 1 sin leer');

    await pressControl(/^Renovar: Licencia de funcionamiento/);
    await pressControl('Crear trámite');

    expect(
      await screen.findByText(`Versión 1 · vence el ${formatDate(EXPIRES_ON)}`),
    ).toBeOnTheScreen();
  });

  test('on a slot leads to a renewal that is newer than the snapshot', async () => {
    await renderSignedInApp(admin);
    await pressControl(/^Plaza Los Fresnos/);
    await screen.findByText('Renovar');
    await createRenewal();

    await pressControl(/^Renovar/);
    await pressControl(/^Este documento ya está en trámite/);

    expect(await screen.findByRole('heading', { name: 'Refrendo de licencia' })).toBeOnTheScreen();
  });
});

describe('concluding a renewal', () => {
  let device;

  beforeEach(async () => {
    const { id } = await createRenewal();
    await transitionProcedure(admin, id, 'en_proceso');
    device = await renderProcedure(admin);
    await pressControl('Avanzar etapa');
    await pressControl('Concluido');
  });

  test('with the new document makes its slot vigente', async () => {
    const newExpiresOn = addDays(EXPIRES_ON, 365);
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
  });

  test('without the new document keeps asking for it', async () => {
    await pressControl('La subiré después', 'checkbox');
    await pressControl('Cambiar etapa');

    expect(
      await screen.findByText('Falta subir la nueva versión de «Licencia de funcionamiento»'),
    ).toBeOnTheScreen();
  });
});
