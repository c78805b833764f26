import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { createReview } from '@lindero/dev/testing/review-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, typeText } from './support/interactions.js';
import {
  failRequests,
  holdRequests,
  interceptRequests,
  overrideResponses,
} from './support/interceptRequests.js';
import { renderSignedInApp } from './support/renderApp.js';
import { readingServer, server } from './support/servers.js';

const COMPOSER_LABEL = /^Pregunta sobre/;
const EXPIRED_QUESTION = '¿Qué documentos están vencidos?';
const NO_EXPIRED_ANSWER = /^No hay documentos vencidos/;
const LEGAL_QUESTION = '¿Quién paga las reparaciones de un local rentado?';

let admin;
let property;

beforeEach(async () => {
  admin = await createAdmin(server);
  property = await createProperty(admin);
});

async function openAssistant(account = admin) {
  const device = await renderSignedInApp(account);
  await pressControl('Preguntar');
  await screen.findByLabelText(COMPOSER_LABEL);
  return device;
}

async function openRepository(account) {
  const device = await openAssistant(account);
  await pressControl('Repositorio legal', 'tab');
  await screen.findByLabelText('Pregunta sobre regulación');
  return device;
}

async function askQuestion(text) {
  await typeText(COMPOSER_LABEL, text);
  await pressControl('Enviar pregunta');
}

async function openFirstCitation() {
  await askQuestion(LEGAL_QUESTION);
  await pressControl(/^Fuente 1:/);
  await screen.findByText('Pasaje citado');
}

async function fetchFirstCitedSource() {
  const { items } = await getSuccessBody(admin.get('/chat/legal'));
  return getSuccessBody(admin.get(`/legal/sources/${items[0].citations[0].sourceId}`));
}

describe('acceptance check 10: assistant citations', () => {
  beforeEach(async () => {
    await createProperty(admin, { name: 'Torre Niza', street: 'Niza 12' });
    await createFiledDocument(admin, {
      propertyId: property.id,
      typeKey: 'predial',
      expiresOn: '2020-12-31',
    });
    await openAssistant();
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

describe('acceptance check 11: legal citations', () => {
  test('a question with no source shows "No encontré una fuente para responder"', async () => {
    await openRepository(await createAdmin(readingServer));

    await askQuestion(LEGAL_QUESTION);

    expect(await screen.findByText('No encontré una fuente para responder')).toBeOnTheScreen();
  });
});

describe('the assistant', () => {
  test("answers an example that names the user's own property", async () => {
    await openAssistant();

    await pressControl(/^¿.*Plaza Los Fresnos/);

    expect(await screen.findByLabelText('Abrir inmueble Plaza Los Fresnos')).toBeOnTheScreen();
  });

  test('answers a suggested follow-up about the same property', async () => {
    await openAssistant();
    await askQuestion('¿Qué le falta a Plaza Los Fresnos?');

    await pressControl('¿Qué trámites tiene abiertos?');

    expect(await screen.findByText(/^No hay trámites.*Plaza Los Fresnos/)).toBeOnTheScreen();
  });

  test('opens the subject of a row', async () => {
    await createReview(admin, { propertyId: property.id, items: [{ label: 'Planos' }] });
    await openAssistant();
    await askQuestion('¿Cómo van las revisiones?');

    await pressControl(/^Compra/);

    expect(await screen.findByRole('checkbox', { name: 'Planos' })).toBeOnTheScreen();
  });

  test('collapses a long list until the user expands it', async () => {
    await openAssistant();
    await askQuestion('¿Qué le falta a Plaza Los Fresnos?');
    expect(await screen.findAllByText('Faltante')).toHaveLength(4);

    await pressControl(/^Ver \d+ más/);

    await screen.findByText('Ver menos');
    expect(screen.getAllByText('Faltante')).toHaveLength(property.statusCounts.faltante);
  });

  test('lists the properties past the third chip in a sheet', async () => {
    for (const name of ['Torre Niza', 'Nave Apodaca', 'Casa Roma'])
      await createProperty(admin, { name });
    await openAssistant();
    await askQuestion('¿A qué inmuebles les faltan documentos?');
    expect(await screen.findAllByLabelText(/^Abrir inmueble/)).toHaveLength(3);

    await pressControl('Ver los 4 inmuebles');

    expect(await screen.findAllByRole('radio')).toHaveLength(4);
  });

  test('shows a question as pending until its answer arrives', async () => {
    const releaseRequests = holdRequests(await openAssistant(), /^POST/);
    await askQuestion(EXPIRED_QUESTION);
    await screen.findByText('Buscando…');

    releaseRequests();

    await screen.findByText(NO_EXPIRED_ANSWER);
    expect(screen.getAllByText(EXPIRED_QUESTION)).toHaveLength(1);
  });

  test('retries a failed question', async () => {
    const restoreRequests = failRequests(await openAssistant(), /^POST/);
    await askQuestion(EXPIRED_QUESTION);
    await screen.findByText(/^No pudimos conectar/);
    restoreRequests();

    await pressControl('Reintentar');

    expect(await screen.findByText(NO_EXPIRED_ANSWER)).toBeOnTheScreen();
  });

  test('shows "Requiere conexión" and cannot send while offline', async () => {
    const device = await openAssistant();
    await screen.findByText('¿Qué quieres saber?');
    await typeText(COMPOSER_LABEL, EXPIRED_QUESTION);

    await device.network.setIsConnected(false);

    await screen.findByText('Requiere conexión');
    expect(screen.getByLabelText('Enviar pregunta')).toBeDisabled();
  });

  test('keeps a draft across a change of channel', async () => {
    await openAssistant();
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
    await openAssistant();

    await pressControl('Ver más');

    expect(await screen.findByText('¿Qué vence en 10 días?')).toBeOnTheScreen();
  });

  test('"Borrar conversación" deletes the history', async () => {
    await admin.post('/chat/copilot', { text: EXPIRED_QUESTION });
    await openAssistant();

    await pressControl('Opciones de la conversación');
    await pressControl('Borrar conversación');
    await pressControl('Borrar');

    await screen.findByText('¿Qué quieres saber?');
    expect((await getSuccessBody(admin.get('/chat/copilot'))).items).toEqual([]);
  });
});

describe('the legal repository', () => {
  test('a citation opens its stored source text', async () => {
    await openRepository();

    await openFirstCitation();

    expect(screen.getByText((await fetchFirstCitedSource()).text)).toBeOnTheScreen();
  });

  test('a summary is marked as automatic', async () => {
    const { citations } = await getSuccessBody(admin.post('/chat/legal', { text: LEGAL_QUESTION }));
    const citation = { ...citations[0], summary: 'Las paga el arrendador.' };
    overrideResponses(await openRepository(), /^POST \/chat/, { citations: [citation] });

    await askQuestion(LEGAL_QUESTION);

    await screen.findByText(citation.summary);
    expect(screen.getByText('Resumen automático')).toBeOnTheScreen();
  });

  test('the next article opens without a highlighted passage', async () => {
    await openRepository();
    await openFirstCitation();
    const { next } = await fetchFirstCitedSource();

    await pressControl(/^Artículo siguiente/);

    await screen.findByRole('heading', { name: `Artículo ${next.article}` });
    expect(screen.queryByText('Pasaje citado')).toBeNull();
  });

  test('a source links to its official publication', async () => {
    const device = await openRepository();
    await openFirstCitation();

    await pressControl('Abrir la publicación oficial');

    expect(device.links.openUrl).toHaveBeenCalledWith((await fetchFirstCitedSource()).officialUrl);
  });

  test.each([
    [
      'amended',
      { isReplaced: true, replacement: { id: 'new', article: '1' } },
      /^Este texto cambió/,
    ],
    ['repealed', { isReplaced: true }, /ya no está en la ley vigente/],
    ['partly voided', { hasVoidedText: true }, /^La Suprema Corte invalidó/],
  ])('a source that was %s has a notice', async (description, sourceFields, expectedNotice) => {
    overrideResponses(await openRepository(), /legal\/sources/, sourceFields);

    await openFirstCitation();

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('a question carries the chosen jurisdiction', async () => {
    const questions = [];
    interceptRequests(await openRepository(), /^POST \/chat/, (sendRequest, { body }) => {
      questions.push(JSON.parse(body));
      return sendRequest();
    });
    await pressControl('Buscar en: Federal y Jalisco');
    await pressControl('Solo leyes federales', 'radio');
    await screen.findByLabelText('Buscar en: Solo leyes federales');

    await askQuestion(LEGAL_QUESTION);

    await waitFor(() =>
      expect(questions).toEqual([{ text: LEGAL_QUESTION, jurisdiction: 'federal' }]),
    );
  });

  test('a covered statute opens at its first article', async () => {
    await openRepository();

    await pressControl('Leyes incluidas');
    await pressControl(/Código Civil Federal/);

    await screen.findByLabelText(/^Artículo siguiente/);
    expect(screen.queryByLabelText(/^Artículo anterior/)).toBeNull();
  });

  test('says so when it is empty', async () => {
    await openRepository(await createAdmin(readingServer));

    expect(await screen.findByText('Aún no hay leyes cargadas')).toBeOnTheScreen();
  });
});
