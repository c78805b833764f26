import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  chooseSpreadsheet,
  clickButton,
  findEmailedLink,
  openConsolePage,
  submitInvitation,
  submitNewPassword,
  submitSignIn,
  writeFileTree,
} from '@lindero/dev/browser/console-page';
import { launchBrowser } from '@lindero/dev/browser/launch-browser';
import { signInToConsole, uploadFiles } from '@lindero/dev/testing/console-client';
import { createAdmin, createPdfBytes, createProperty } from '@lindero/dev/testing/fixtures';
import { signIn } from '@lindero/dev/testing/server-process';
import { afterAll, afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../set-up-server.js';
import { CSV_HEADER } from './fixtures.js';

const server = await setUpServer();
const browser = await launchBrowser();
let admin;
let page;

beforeEach(async () => {
  admin = await createAdmin(server);
  page = await openConsolePage(browser, server.baseUrl);
});
afterEach(() => page.close());
afterAll(() => browser.close());

function createPdfFiles(filePaths) {
  return filePaths.map((filePath) => ({ path: filePath, bytes: createPdfBytes() }));
}

async function createPdfTree(filePaths) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lindero-tree-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFileTree(directory, createPdfFiles(filePaths));
  return directory;
}

/** Playwright has no API for dragging from the file manager, so this uses the DevTools protocol. */
async function dropDirectory(directory) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [directory], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', { type, x: 800, y: 300, data });
  }
}

async function openReviewQueue(filePaths) {
  await uploadFiles(await signInToConsole(admin), createPdfFiles(filePaths));
  await server.runPendingJobs();
  await submitSignIn(page, admin.user.email);
  await page.goto('/console/review');
}

async function openReviewItem(filePath) {
  await openReviewQueue([filePath]);
  await page.keyboard.type('j\n');
  await page.waitForURL('/console/review/*');
}

test('an invited user signs in through the API with the password that they chose', async () => {
  const email = `${randomUUID()}@example.com`;
  await submitSignIn(page, admin.user.email);
  await submitInvitation(page, { displayName: 'Diego Salas', email });

  await page.goto(findEmailedLink(server.context.mailer, email));
  await submitNewPassword(page, 'una contraseña propia');
  await page.getByText('Tu contraseña está lista').waitFor();

  const member = await signIn(server.baseUrl, email, 'una contraseña propia');
  expect(member.user).toMatchObject({ displayName: 'Diego Salas', role: 'member' });
});

test('imports the valid rows of a spreadsheet after showing the invalid one', async () => {
  const rows = [
    'Torre Niza,Niza 48,Cuauhtémoc,CDMX,6600,Oficinas,',
    'Lote 9,Lago 9,León,Gto,3,Terreno,',
  ];
  await submitSignIn(page, admin.user.email);
  await page.goto('/console/import');

  await chooseSpreadsheet(page, 'inmuebles.csv', [CSV_HEADER, ...rows].join('\n'));
  await page.getByText('Código postal «3»').waitFor();
  await clickButton(page, 'Importar 1 inmueble');
  await page.getByText('Importamos 1 inmueble').waitFor();

  const { body } = await admin.get('/properties');
  expect(body.items).toMatchObject([{ name: 'Torre Niza', postalCode: '06600' }]);
});

test('bulk-confirms the files that their paths identify, and no other', async () => {
  const property = await createProperty(admin, { name: 'Torre Niza' });
  await openReviewQueue(['Torre Niza/escritura.pdf', 'Torre Niza/Escrituras/1.pdf', 'scan.pdf']);

  await page.keyboard.type('ac');
  await page.getByText('Guardamos 2 documentos').waitFor({ state: 'attached' });

  expect((await admin.get(`/properties/${property.id}`)).body.statusCounts.vigente).toBe(1);
  const { body } = await admin.get('/documents?state=needs_review');
  expect(body.items).toMatchObject([{ fileName: 'scan.pdf' }]);
});

test('files one document from its review page with the keyboard', async () => {
  const property = await createProperty(admin, { name: 'Torre Niza' });
  await openReviewItem('scan.pdf');

  await page.keyboard.type('12\n');
  await page.getByText('Nada por revisar').waitFor();

  const { body } = await admin.get('/documents');
  expect(body.items).toMatchObject([{ state: 'filed', propertyId: property.id }]);
});

test('files a document in the property that the keyboard picks from a search', async () => {
  await createProperty(admin, { name: 'Plaza Sur' });
  const property = await createProperty(admin, { name: 'Plaza Norte' });
  await openReviewItem('Plaza Sur/escritura.pdf');

  await page.keyboard.press('e');
  await page.keyboard.insertText('plaza');
  await page.getByRole('option', { name: 'Plaza Sur', selected: true }).waitFor();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('\n\n');
  await page.getByText('Nada por revisar').waitFor();

  const { body } = await admin.get('/documents');
  expect(body.items).toMatchObject([{ state: 'filed', propertyId: property.id }]);
});

test('drops the suggested property once its name is typed over', async () => {
  await createProperty(admin, { name: 'Plaza Sur' });
  await openReviewItem('Plaza Sur/escritura.pdf');

  await page.getByRole('combobox', { name: 'Inmueble' }).fill('Hotel');
  await clickButton(page, 'Guardar en el expediente');

  expect(await page.locator('.field-error').innerText()).toBe('Elige el inmueble');
});

test('sends only the missing bytes when a directory is dropped again', async () => {
  const directory = await createPdfTree(['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf']);
  await submitSignIn(page, admin.user.email);
  await page.goto('/console/uploads');
  await page.route('**/file', () => {});
  await page.route('**/file', (route) => route.continue(), { times: 3 });
  await dropDirectory(directory);
  await page.getByText('3 de 5').waitFor();
  await clickButton(page, 'Detener');

  let uploadCount = 0;
  await page.route('**/file', (route) => {
    uploadCount += 1;
    return route.continue();
  });
  await dropDirectory(directory);
  await page.getByText('Leyendo 5 documentos').waitFor();

  expect(uploadCount).toBe(2);
  expect((await admin.get('/documents')).body.items).toHaveLength(5);
});
