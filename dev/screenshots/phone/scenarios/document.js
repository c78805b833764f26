import { randomUUID } from 'node:crypto';
import { updateDocument } from '@lindero/server/modules/documents/repository';
import { createPdf, createTextPage } from '../../../paperwork/test-pdfs.js';
import { uploadAndClassify } from '../../../testing/document-fixtures.js';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createPdfBytes,
  createProperty,
} from '../../../testing/fixtures.js';
import { createPropertyLogin, fileLicence } from '../document-accounts.js';
import { LONG_TITLE } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';

const PDF_PASSWORD = 'notaría 12';

async function fileProtectedLicence(admin, property) {
  const pages = ['Licencia de funcionamiento', 'Anexo'].map(createTextPage);
  const bytes = await createPdf(pages, { size: 'LETTER', margin: 54, userPassword: PDF_PASSWORD });
  await fileLicence(admin, property, { bytes });
}

async function archiveWithLicence(admin, property) {
  await fileLicence(admin, property);
  await admin.patch(`/properties/${property.id}`, { archived: true });
}

/** A member who can restore one of the two deleted documents. */
async function createMemberWithTrash(server) {
  const admin = await createAdmin(server);
  const member = await createColleague(admin, 'member');
  const { id: propertyId } = await createProperty(admin, { name: LONG_TITLE });
  const deed = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
  const licenceId = await fileLicence(member, await createProperty(admin));
  for (const documentId of [deed.id, licenceId]) await admin.delete(`/documents/${documentId}`);
  return member;
}

async function uploadUnreadFiles(admin, property, { context }) {
  const { orgId } = admin.user;
  await uploadAndClassify(admin, {
    fileName: 'incompleto.pdf',
    bytes: createPdfBytes().subarray(0, 60),
  });
  // Reading takes less time than a screenshot, so the state is set afterwards.
  const { id } = await uploadAndClassify(admin, { fileName: 'poliza-2027.pdf' });
  await context.database.withOrgTransaction(orgId, (transaction) =>
    updateDocument(transaction, orgId, id, { state: 'processing' }),
  );
}

/** Makes a search list every document, with or without text, and one that no longer exists. */
async function listAllDocuments(phone) {
  const { body } = await phone.account.get('/documents');
  const purgedDocument = { ...body.items[0], id: randomUUID(), fileName: 'eliminado.pdf' };
  const items = [...body.items, purgedDocument].map((item) => ({ ...item, snippet: '' }));
  await phone.page.route(/\/documents\?q=/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items, nextCursor: null } }),
  );
  await phone.type('Buscar inmueble o documento', 'pdf');
}

async function openLicence(phone) {
  await phone.press(/^Plaza Los Fresnos/);
  await phone.press(/^Licencia de funcionamiento/);
}

export const SCENARIOS = [
  {
    name: 'viewer',
    async run(phone) {
      await openLicence(phone);
      await phone.waitForText('1 / 1');
      await phone.capture('document');
      await phone.press('Ver en pantalla completa');
      await phone.page.getByRole('dialog').getByText('1 / 1').waitFor();
      await phone.capture('document-full-screen');
      await phone.press('Cerrar el archivo');
      await phone.scrollToText('Versión 1');
      await phone.capture('document-versions');
      await phone.press(/^Versión 1/);
      await phone.waitForText('1 / 1');
      await phone.capture('document-superseded');
      await phone.press('Opciones del documento');
      await phone.capture('document-menu');
    },
  },
  {
    name: 'needs-review',
    async run(phone) {
      await phone.type('Buscar inmueble o documento', 'Tlaquepaque');
      await phone.press(/^licencia-funcionamiento/);
      await phone.waitForText('1 / 1');
      await phone.capture('document-needs-review');
    },
  },
  {
    name: 'unavailable',
    async run(phone) {
      await phone.stallRequests(/file$/);
      await openLicence(phone);
      await phone.capture('document-loading');
      await phone.press('Regresar');
      await phone.failRequests(/file$/);
      await phone.press(/^Protección civil/);
      await phone.waitForText('No se pudo cargar');
      await phone.capture('document-error');
      await phone.setOffline(true);
      await phone.press('Reintentar');
      await phone.waitForText('Sin conexión; no descargado');
      await phone.capture('document-offline');
      await phone.press('Descargar');
      await phone.waitForText('Pendiente');
      await phone.capture('download-pending');
      await phone.press('Pendiente');
      await phone.capture('download-remove-document-dialog');
    },
  },
  {
    name: 'downloads',
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press('Opciones del inmueble');
      await phone.press('Descargar expediente');
      await phone.waitForText('Expediente disponible sin conexión');
      await phone.capture('expediente-downloaded');
      await phone.press(/^Escritura/);
      await phone.waitForText('1 / 1');
      await phone.press('Descargado');
      await phone.capture('download-remove-dialog');
      await phone.press('Cancelar');
      await phone.press('Regresar');
      await phone.press('Regresar');
      await phone.press('Ajustes');
      await phone.scrollToText('Papelera');
      await phone.capture('download-settings');
      await phone.press('Liberar las descargas');
      await phone.capture('download-remove-all-dialog');
      await phone.press('Cancelar');
      await phone.press(/^Papelera/);
      await phone.capture('trash-empty');
    },
  },
  {
    name: 'password',
    login: createPropertyLogin(fileProtectedLicence),
    async run(phone) {
      const submitPassword = async (password) => {
        await phone.page.getByLabel('Contraseña del PDF').fill(password);
        await phone.press('Abrir');
      };
      await openLicence(phone);
      await phone.waitForText('PDF con contraseña');
      await phone.capture('document-protected');
      await phone.press('Ver en pantalla completa');
      await submitPassword('otra');
      await phone.waitForText('La contraseña no es correcta');
      await phone.capture('document-password');
      await submitPassword(PDF_PASSWORD);
      await phone.waitForText('1 / 2');
      await phone.press('Cerrar el archivo');
      await phone.press('Opciones del documento');
      await phone.press('Eliminar');
      await phone.waitForText('Deshacer');
      await phone.capture('document-undo');
    },
  },
  {
    name: 'archived',
    login: createPropertyLogin(archiveWithLicence),
    async run(phone) {
      await phone.press(/^Archivados/);
      await openLicence(phone);
      await phone.waitForText('1 / 1');
      await phone.capture('document-archived');
    },
  },
  {
    name: 'deleted',
    login: createPropertyLogin(fileLicence),
    async run(phone) {
      await openLicence(phone);
      const [{ id }] = (await phone.account.get('/documents')).body.items;
      await phone.setOffline(true);
      await phone.account.delete(`/documents/${id}`);
      await phone.setOffline(false);
      await phone.waitForText('Está en la papelera');
      await phone.capture('document-deleted');
    },
  },
  {
    name: 'unread',
    login: createPropertyLogin(uploadUnreadFiles),
    async run(phone) {
      await listAllDocuments(phone);
      await phone.press(/^poliza-2027/);
      await phone.capture('document-processing');
      await phone.press('Regresar');
      await phone.press(/^incompleto/);
      await phone.capture('document-failed');
      await phone.press('Regresar');
      await phone.press(/^eliminado/);
      await phone.waitForText('Este documento ya no existe');
      await phone.capture('document-purged');
    },
  },
  {
    name: 'trash',
    login: createMemberWithTrash,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press('Ajustes');
      await phone.press(/^Papelera/);
      await phone.capture('trash');
    },
  },
];
