/** Steps in the web console that its browser tests and its screenshots share. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { TEST_PASSWORD } from '../testing/fixtures.js';

export function openConsolePage(browser, baseUrl) {
  return browser.newPage({
    baseURL: baseUrl,
    locale: 'es-MX',
    viewport: { width: 1440, height: 900 },
  });
}

export function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export async function submitSignIn(page, email, password = TEST_PASSWORD) {
  await page.goto('/console');
  await page.getByLabel('Correo').fill(email);
  await page.getByLabel('Contraseña').fill(password);
  await clickButton(page, 'Entrar');
  await page.waitForLoadState();
}

export async function submitInvitation(page, { displayName, email }) {
  await page.goto('/console/users/new');
  await page.getByLabel('Nombre').fill(displayName);
  await page.getByLabel('Correo').fill(email);
  await clickButton(page, 'Enviar invitación');
  await page.waitForURL('/console/users');
}

export async function submitNewPassword(page, password, confirmation = password) {
  await page.getByLabel('Contraseña nueva').fill(password);
  await page.getByLabel('Repite la contraseña').fill(confirmation);
  await clickButton(page, 'Guardar contraseña');
}

export function chooseSpreadsheet(page, name, text) {
  return page
    .getByLabel('Elegir archivo')
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

/** Returns the link in the latest message that the memory `mailer` sent to `email`. */
export function findEmailedLink(mailer, email) {
  return /http\S+/.exec(mailer.sentMessages.findLast(({ to }) => to === email).text)[0];
}

/** Writes each `{ path, bytes }` of `files` under `directory`. */
export async function writeFileTree(directory, files) {
  for (const file of files) {
    const filePath = path.join(directory, file.path);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, file.bytes);
  }
}
