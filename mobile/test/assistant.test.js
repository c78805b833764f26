import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { createReview } from '@lindero/dev/testing/review-fixtures';
import { screen } from '@testing-library/react-native';
import { askQuestion, COMPOSER_LABEL, openAssistant } from './support/chat.js';
import { pressControl, typeText } from './support/interactions.js';
import { failRequests, holdRequests } from './support/interceptRequests.js';
import { server } from './support/servers.js';

const EXPIRED_QUESTION = '¿Qué documentos están vencidos?';
const NO_EXPIRED_ANSWER = /^No hay documentos vencidos/;

let admin;
let property;

beforeEach(async () => {
  admin = await createAdmin(server);
  property = await createProperty(admin);
});

describe('acceptance check 10: assistant citations', () => {
  beforeEach(async () => {
    await createProperty(admin, { name: 'Torre Niza', street: 'Niza 12' });
    await createFiledDocument(admin, {
      propertyId: property.id,
      typeKey: 'predial',
      expiresOn: '2020-12-31',
    });
    await openAssistant(admin);
    await askQuestion(EXPIRED_QUESTION);
  });

  test('the answer has a chip only for the property with an expired document', async () => {
    const chips = await screen.findAllByLabelText(/^Abrir inmueble/);

    expect(chips).toHaveLength(1);
    expect(chips[0]).toHaveAccessibleName('Abrir inmueble Plaza Los Fresnos');
  });

  test("a chip opens its property's detail", async () => {
    await pressControl('Abrir inmueble Plaza Los Fresnos');

    expect(await screen.findByText(property.street)).toBeOnTheScreen();
  });
});

test("answers an example that names the user's own property", async () => {
  await openAssistant(admin);

  await pressControl(/^¿.*Plaza Los Fresnos/);

  expect(await screen.findByLabelText('Abrir inmueble Plaza Los Fresnos')).toBeOnTheScreen();
});

test('answers a suggested follow-up about the same property', async () => {
  await openAssistant(admin);
  await askQuestion('¿Qué le falta a Plaza Los Fresnos?');

  await pressControl('¿Qué trámites tiene abiertos?');

  expect(await screen.findByText(/^No hay trámites.*Plaza Los Fresnos/)).toBeOnTheScreen();
});

test('says what to try after a refusal', async () => {
  await openAssistant(admin);

  await askQuestion('¿Va a llover mañana?');

  await screen.findByText('No encontré información en tu portafolio');
  expect(screen.getByText(/^Prueba con una pregunta más corta/)).toBeOnTheScreen();
});

test('opens the subject of a row', async () => {
  await createReview(admin, { propertyId: property.id, items: [{ label: 'Planos' }] });
  await openAssistant(admin);
  await askQuestion('¿Cómo van las revisiones?');

  await pressControl(/^Compra/);

  expect(await screen.findByRole('checkbox', { name: 'Planos' })).toBeOnTheScreen();
});

test('collapses a long list until the user expands it', async () => {
  await openAssistant(admin);
  await askQuestion('¿Qué le falta a Plaza Los Fresnos?');
  expect(await screen.findAllByText('Faltante')).toHaveLength(4);

  await pressControl(/^Ver \d+ más/);

  await screen.findByText('Ver menos');
  expect(screen.getAllByText('Faltante')).toHaveLength(property.statusCounts.faltante);
});

test('lists the properties past the third chip in a sheet', async () => {
  for (const name of ['Torre Niza', 'Nave Apodaca', 'Casa Roma'])
    await createProperty(admin, { name });
  await openAssistant(admin);
  await askQuestion('¿A qué inmuebles les faltan documentos?');
  expect(await screen.findAllByLabelText(/^Abrir inmueble/)).toHaveLength(3);

  await pressControl('Ver los 4 inmuebles');

  expect(await screen.findAllByRole('radio')).toHaveLength(4);
});

test('shows a question as pending until its answer arrives', async () => {
  const releaseRequests = holdRequests(await openAssistant(admin), /^POST/);
  await askQuestion(EXPIRED_QUESTION);
  await screen.findByText('Buscando…');

  releaseRequests();

  await screen.findByText(NO_EXPIRED_ANSWER);
  expect(screen.getAllByText(EXPIRED_QUESTION)).toHaveLength(1);
});

test('retries a failed question', async () => {
  const restoreRequests = failRequests(await openAssistant(admin), /^POST/);
  await askQuestion(EXPIRED_QUESTION);
  await screen.findByText(/^No pudimos conectar/);
  restoreRequests();

  await pressControl('Reintentar');

  expect(await screen.findByText(NO_EXPIRED_ANSWER)).toBeOnTheScreen();
});

test('shows "Requiere conexión" and cannot send while offline', async () => {
  const device = await openAssistant(admin);
  await screen.findByText('¿Qué quieres saber?');
  await typeText(COMPOSER_LABEL, EXPIRED_QUESTION);

  await device.network.setIsConnected(false);

  await screen.findByText('Requiere conexión');
  expect(screen.getByLabelText('Enviar pregunta')).toBeDisabled();
});

test('keeps a draft across a change of channel', async () => {
  await openAssistant(admin);
  await typeText(COMPOSER_LABEL, EXPIRED_QUESTION);

  await pressControl('Repositorio legal', 'tab');
  await screen.findByText('Consulta la ley');
  await pressControl('Asistente', 'tab');

  expect(await screen.findByDisplayValue(EXPIRED_QUESTION)).toBeOnTheScreen();
});

test('loads an older page of the history', async () => {
  for (let dayCount = 10; dayCount <= 20; dayCount += 1) {
    await admin.post('/chat/copilot', { text: `¿Qué vence en ${dayCount} días?` });
  }
  await openAssistant(admin);

  await pressControl('Ver más');

  expect(await screen.findByText('¿Qué vence en 10 días?')).toBeOnTheScreen();
});

test('"Borrar conversación" deletes the history', async () => {
  await admin.post('/chat/copilot', { text: EXPIRED_QUESTION });
  await openAssistant(admin);

  await pressControl('Opciones de la conversación');
  await pressControl('Borrar conversación');
  await pressControl('Borrar');

  await screen.findByText('¿Qué quieres saber?');
  expect((await getSuccessBody(admin.get('/chat/copilot'))).items).toEqual([]);
});
