import { getSuccessBody } from '@lindero/dev/testing/api-client';
import { createAdmin, createProperty } from '@lindero/dev/testing/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { askQuestion, openAssistant } from './support/chat.js';
import { pressControl } from './support/interactions.js';
import { interceptRequests, overrideResponses } from './support/interceptRequests.js';
import { readingServer, server } from './support/servers.js';

const LEGAL_QUESTION = '¿Quién paga las reparaciones de un local rentado?';

let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
  await createProperty(admin);
});

async function openRepository(account = admin) {
  const device = await openAssistant(account);
  await pressControl('Repositorio legal', 'tab');
  await screen.findByLabelText('Pregunta sobre regulación');
  return device;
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

describe('acceptance check 11: legal citations', () => {
  test('a question with no source shows "No encontré una fuente para responder"', async () => {
    await openRepository(await createAdmin(readingServer));

    await askQuestion(LEGAL_QUESTION);

    expect(await screen.findByText('No encontré una fuente para responder')).toBeOnTheScreen();
  });
});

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
  ['amended', { isReplaced: true, replacement: { id: 'new', article: '1' } }, /^Este texto cambió/],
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

test('an empty repository shows "Aún no hay leyes cargadas"', async () => {
  await openRepository(await createAdmin(readingServer));

  expect(await screen.findByText('Aún no hay leyes cargadas')).toBeOnTheScreen();
});
