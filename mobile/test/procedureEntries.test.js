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
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';
import { screen } from '@testing-library/react-native';
import { describeOnAndroid, pressBackButton } from './support/backButton.js';
import { pressControl, typeText } from './support/interactions.js';
import { interceptRequests } from './support/interceptRequests.js';
import { renderProcedure } from './support/procedures.js';
import { server } from './support/servers.js';

let admin;
let propertyId;
let procedureId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
  ({ id: procedureId } = await createProcedure(admin, { propertyId, costMxn: '0.00' }));
});

describe('an expense', () => {
  let expense;

  beforeEach(async () => {
    expense = await createExpense(admin, procedureId, { concept: 'Avalúo', amountMxn: '1000.00' });
  });

  test('adds to the total once when it is saved again after a lost response', async () => {
    const device = await renderProcedure(admin);
    const restoreRequests = interceptRequests(device, /^POST .*expenses$/, async (sendRequest) => {
      await sendRequest();
      throw new Error('Connection reset');
    });
    await pressControl('Agregar gasto');
    await typeText('Concepto', 'Copias');
    await typeText('Importe (MXN)', '80.5');
    await pressControl('Guardar gasto');
    await screen.findByText(/^No pudimos conectar/);
    restoreRequests();

    await pressControl('Guardar gasto');
    await screen.findByText('Gasto agregado');

    expect(await screen.findByText('$1,080.50')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await renderProcedure(admin);

    await pressControl(/^Avalúo/);
    await pressControl('Eliminar gasto');
    await pressControl('Eliminar');

    expect(await screen.findByText(/^Registra aquí derechos/)).toBeOnTheScreen();
  });

  test('is sent for approval with its own amount', async () => {
    await renderProcedure(admin);

    await pressControl(/^Avalúo/);
    await pressControl('Solicitar aprobación');
    await pressControl('Enviar solicitud');
    await screen.findByText('Solicitud enviada');

    const { expenses } = await getProcedure(admin, procedureId);
    expect(expenses).toMatchObject([{ approval: { state: 'pending', amountMxn: '1000.00' } }]);
  });

  test('opens its pending request without a menu', async () => {
    await requestApproval(admin, { subjectType: 'expense', subjectId: expense.id });
    await renderProcedure(admin);

    await pressControl(/^Avalúo/);

    expect(await screen.findByText('Retirar solicitud')).toBeOnTheScreen();
  });

  test('sets the default amount of the request of a procedure without a cost', async () => {
    await renderProcedure(admin);

    await pressControl('Solicitar aprobación');

    expect(await screen.findByDisplayValue('$1,000.00')).toBeOnTheScreen();
  });
});

describe('a document', () => {
  test('of the property is linked', async () => {
    const deed = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    await renderProcedure(admin);

    await pressControl('Vincular documentos');
    await pressControl('Escritura', 'checkbox');
    await pressControl('Guardar vínculos');
    await screen.findByText('Versión 1');

    expect(await getProcedure(admin, procedureId)).toMatchObject({ documentIds: [deed.id] });
  });

  test('uploaded from the link sheet is selected once it is filed', async () => {
    const device = await renderProcedure(admin);
    device.capture.provideFiles({ 'escritura.pdf': createPdfBytes() });
    await pressControl('Vincular documentos');

    await pressControl('Subir un documento');
    await pressControl('Elegir archivo');
    await pressControl('Usar Plaza Los Fresnos');
    await pressControl('Usar Escritura');
    await pressControl('Guardar en el expediente');

    expect(
      await screen.findByRole('checkbox', { name: 'Escritura', checked: true }),
    ).toBeOnTheScreen();
  });
});

describe('a comment', () => {
  test('is sent by a member who does not own the procedure', async () => {
    await renderProcedure(await createColleague(admin, 'member'));

    await typeText('Comentario', 'La visita es el martes');
    await pressControl('Enviar comentario');

    expect(await screen.findByText('La visita es el martes')).toBeOnTheScreen();
  });

  test('that is unsent is discarded only after a confirmation', async () => {
    await renderProcedure(admin);
    await typeText('Comentario', 'Falta el sello');

    await pressControl('Regresar');
    await pressControl('Descartar');

    expect(await screen.findByText('Por fecha límite')).toBeOnTheScreen();
  });
});

describeOnAndroid('the back button', () => {
  test('keeps an unsent comment when it is pressed twice', async () => {
    await renderProcedure(admin);
    await typeText('Comentario', 'Falta el sello');

    await pressBackButton();
    await screen.findByText('¿Descartar el comentario?');
    await pressBackButton();

    expect(await screen.findByDisplayValue('Falta el sello')).toBeOnTheScreen();
  });
});
