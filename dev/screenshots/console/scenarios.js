import {
  chooseSpreadsheet,
  clickButton,
  findEmailedLink,
  submitInvitation,
  submitNewPassword,
  submitSignIn,
} from '../../browser/console-page.js';
import { getSuccessBody } from '../../testing/api-client.js';
import { createColleague, TEST_PASSWORD } from '../../testing/fixtures.js';
import { createProcedure } from '../../testing/workflow-fixtures.js';
import { CHANGED_PROPERTY_CSV, PROPERTY_CSV } from './sample-data.js';

const INVITED_USER = { displayName: 'Andrés Villaseñor', email: 'andres@altamar.example' };
const EMPTY_PAGE_PATHS = {
  home: '',
  users: '/users',
  import: '/import',
  uploads: '/uploads',
  review: '/review',
  activity: '/activity?searchText=predial',
  export: '/export',
};

/** In order: each one continues with the data that the previous ones created. */
export const SCENARIOS = [
  captureSignIn,
  captureEmptyPages,
  capturePropertyImport,
  captureBulkUpload,
  captureReview,
  captureDocumentTypes,
  captureUsers,
  captureFilledPages,
  capturePasswordPages,
];

async function captureSignIn({ page, admin, captureState }) {
  await page.goto('/console');
  await captureState('sign-in-empty');
  await submitSignIn(page, admin.user.email, 'incorrecta');
  await captureState('sign-in-error');
  await submitSignIn(page, admin.user.email);
}

async function captureEmptyPages({ page, captureState }) {
  for (const [pageName, path] of Object.entries(EMPTY_PAGE_PATHS)) {
    await page.goto(`/console${path}`);
    await captureState(`${pageName}-empty`);
  }
  await page.goto('/console/unknown');
  await captureState('error-not-found');
}

async function capturePropertyImport({ page, captureState }) {
  await page.goto('/console/import');
  await chooseSpreadsheet(page, 'Rentas.csv', 'Inmueble;Domicilio;Municipio;Estado;Renta');
  await page.getByText('Faltan las columnas').waitFor();
  await captureState('import-error');
  await chooseSpreadsheet(page, 'Control de inmuebles.csv', PROPERTY_CSV);
  await clickButton(page, 'Importar 3 inmuebles');
  await page.getByText('Importamos').waitFor();
  await captureState('import-done');
  await chooseSpreadsheet(page, 'Control de inmuebles.csv', CHANGED_PROPERTY_CSV);
  await page.getByText('Se omitirán').waitFor();
  await captureState('import-preview');
}

async function captureBulkUpload({ page, server, uploadDirectory, captureState }) {
  await page.goto('/console/uploads');
  // Requests after the third stay unanswered, which holds the upload in progress.
  await page.route('**/file', () => {});
  await page.route('**/file', (route) => route.continue(), { times: 3 });
  await page.getByLabel('Elegir carpeta').setInputFiles(uploadDirectory);
  await page.getByText('30%').waitFor();
  await captureState('uploads-progress');
  await clickButton(page, 'Detener');
  await captureState('uploads-error');

  await page.unrouteAll();
  await page.getByLabel('Elegir carpeta').setInputFiles(uploadDirectory);
  await page.getByText('Leyendo').waitFor();
  await captureState('upload-report-processing');
  await server.runPendingJobs();
  await page.reload();
  await captureState('upload-report-done');
}

async function captureReview({ page, captureState }) {
  await page.goto('/console/review');
  await page.keyboard.press('a');
  await captureState('review-selected');
  await page.getByRole('link', { name: 'Póliza 2026.pdf' }).click();
  await captureState('review-item-suggested');
  await page.keyboard.press('d');
  await captureState('review-item-deletion');
  await page.goto('/console/review');
  await page.getByRole('link', { name: 'IMG_0412.pdf' }).click();
  await clickButton(page, 'Guardar en el expediente');
  await captureState('review-item-error');
  const propertyPicker = page.getByRole('combobox', { name: 'Inmueble' });
  await propertyPicker.fill('za');
  await page.getByRole('option', { name: 'Torre Niza' }).waitFor();
  await captureState('review-item-search');
  await propertyPicker.fill('Hotel');
  await page.getByRole('status').getByText('Ningún inmueble coincide').waitFor();
  await captureState('review-item-no-results');
}

async function captureDocumentTypes({ page, captureState }) {
  await page.goto('/console/document-types');
  await captureState('document-types-list');
  await page.getByRole('link', { name: 'Seguridad estructural' }).click();
  await page.getByLabel('Comercial').check();
  await page.getByLabel('Oficinas').check();
  await page.getByText('Afecta a 2 documentos').waitFor();
  await captureState('document-type-impact');
  await clickButton(page, 'Guardar tipo');
  await page.getByRole('link', { name: 'Nuevo tipo' }).click();
  await clickButton(page, 'Guardar tipo');
  await captureState('document-type-error');
}

async function captureUsers({ page, admin, captureState }) {
  const member = await createColleague(admin, 'member', { email: 'diego@altamar.example' });
  await createColleague(admin, 'approver', {
    displayName: 'Lucía Ortega',
    email: 'lucia@altamar.example',
  });
  const { items: properties } = await getSuccessBody(admin.get('/properties'));
  await createProcedure(member, { propertyId: properties[0].id });

  await page.goto(`/console/users/${member.user.id}`);
  await captureState('user-detail');
  await page.getByRole('link', { name: 'Desactivar cuenta' }).click();
  await page.getByLabel('Nuevo responsable').selectOption('Lucía Ortega');
  await captureState('user-deactivation');
  await clickButton(page, 'Desactivar cuenta');
  await page.getByRole('link', { name: 'Invitar' }).click();
  await clickButton(page, 'Enviar invitación');
  await captureState('invitation-error');
  await submitInvitation(page, INVITED_USER);
  await captureState('users-list');
  await page.goto('/console/users?q=Renata');
  await captureState('users-no-results');
}

async function captureFilledPages({ page, captureState }) {
  await page.goto('/console');
  await captureState('home-filled');
  // The button is visible only in the narrow variant.
  await page.getByLabel('Menú').dispatchEvent('click');
  await captureState('home-menu');
  for (const pageName of ['uploads', 'activity', 'export']) {
    await page.goto(`/console/${pageName}`);
    await captureState(`${pageName}-filled`);
  }
}

async function capturePasswordPages({ page, server, captureState }) {
  await clickButton(page, 'Cerrar sesión');
  const link = findEmailedLink(server.context.mailer, INVITED_USER.email);
  await page.goto(link);
  await captureState('set-password-empty');
  await submitNewPassword(page, TEST_PASSWORD, 'otra distinta');
  await captureState('set-password-error');
  await submitNewPassword(page, TEST_PASSWORD);
  await captureState('set-password-done');
  await page.goto(link);
  await captureState('set-password-expired');

  await page.getByRole('link', { name: 'Pedir otro enlace' }).click();
  await page.getByLabel('Correo').fill('nadie@altamar.example');
  await clickButton(page, 'Enviar enlace');
  await captureState('forgot-password-error');
  await page.getByLabel('Correo').fill(INVITED_USER.email);
  await clickButton(page, 'Enviar enlace');
  await captureState('forgot-password-sent');
}
