import { getToday, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { createPaperworkPdf } from '../../../paperwork/pdf.js';
import { createPhoto } from '../../../paperwork/photo.js';
import { uploadAndClassify } from '../../../testing/document-fixtures.js';
import {
  createAdmin,
  createFiledDocument,
  createPdfBytes,
  createProperty,
  PROPERTY_FIELDS,
} from '../../../testing/fixtures.js';
import { createLongTextAccount, LONG_TITLE } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';
import { chooseFiles } from '../upload-steps.js';

const UPLOAD_PATH = /^\/documents$/;
const DOCUMENT_PATH = /^\/documents\/[^/]+$/;

async function createAccountWithProperty(server) {
  const admin = await createAdmin(server);
  const { id: propertyId } = await createProperty(admin);
  await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
  return admin;
}

async function addDocumentsToReview(account, fileNames) {
  for (const fileName of fileNames) await uploadAndClassify(account, { fileName });
  return account;
}

async function createPhotoFile(typeKey) {
  const today = getToday(new Date());
  const pdfBytes = await createPaperworkPdf({
    typeKey,
    property: PROPERTY_FIELDS,
    issuedOn: today,
    expiresOn: `${splitCalendarDate(today).year}-12-31`,
    amountMxn: '48316.00',
    referenceNumber: 'A-0938214',
  });
  return { name: `${typeKey}.jpg`, mimeType: 'image/jpeg', buffer: await createPhoto(pdfBytes) };
}

function createPdfFile(name, buffer = createPdfBytes()) {
  return { name, mimeType: 'application/pdf', buffer };
}

async function dragCropEdge({ page }, edgeName, { x = 0, y = 0 }) {
  const handle = page.getByRole('slider', { name: `Borde ${edgeName} del recorte` });
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
  await page.mouse.up();
}

export const SCENARIOS = [
  {
    name: 'photo',
    login: createAccountWithProperty,
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press('Subir Predial');
      await phone.capture('upload-source');
      await chooseFiles(phone, 'Tomar foto', await createPhotoFile('predial'));
      await dragCropEdge(phone, 'superior', { y: 34 });
      await dragCropEdge(phone, 'inferior', { y: -40 });
      await dragCropEdge(phone, 'izquierdo', { x: 28 });
      await dragCropEdge(phone, 'derecho', { x: -26 });
      await phone.capture('upload-crop');
      await phone.failRequests(DOCUMENT_PATH);
      await phone.press('Subir foto');
      await phone.waitForText('Leyendo el documento…');
      await phone.capture('upload-processing');
      await phone.restoreRequests();
      await phone.waitForText('Confirmar datos');
      await phone.capture('upload-read');
    },
  },
  {
    name: 'pages',
    login: createAccountWithProperty,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      const photos = [];
      for (const typeKey of ['uso_suelo', 'poliza_seguro', 'proteccion_civil'])
        photos.push(await createPhotoFile(typeKey));
      await phone.setOffline(true);
      await phone.press('Subir documento');
      await phone.capture('upload-source-offline');
      await chooseFiles(phone, 'Elegir de la galería', photos);
      await phone.press('Página 2', 'tab');
      await dragCropEdge(phone, 'inferior', { y: -90 });
      await phone.press('Girar');
      await phone.capture('upload-pages');
      await phone.press('Quitar');
      await phone.capture('upload-page-removal');
      await phone.press('Cancelar');
      await phone.press('Cerrar');
      await phone.capture('upload-pages-discard');
      await phone.press('Seguir editando');
      await phone.press('Subir PDF');
      await phone.waitForText('En cola');
      await phone.capture('upload-queued');
      await phone.press('Entendido');
      await phone.press('1 carga en curso');
      await phone.press(/^Descartar Escaneo/);
      await phone.capture('upload-discard');
    },
  },
  {
    name: 'queue',
    login: async (server) =>
      addDocumentsToReview(await createAccountWithProperty(server), ['oficio-0412.pdf']),
    async run(phone) {
      await phone.failRequests(DOCUMENT_PATH);
      await phone.press('Subir documento');
      await chooseFiles(phone, 'Elegir archivo', createPdfFile('poliza-2027.pdf'));
      await phone.waitForText('Leyendo el documento…');
      await phone.press('Revisar después');
      await phone.stallRequests(UPLOAD_PATH);
      await phone.press('Subir documento');
      await chooseFiles(phone, 'Elegir archivo', [
        createPdfFile('escritura-niza.pdf', Buffer.alloc(820_000)),
        createPdfFile('predial-chapalita.pdf'),
        createPdfFile('planos.pdf', Buffer.alloc(0)),
      ]);
      await phone.waitForText('El archivo está vacío');
      await phone.capture('uploads');
      await phone.press(/^escritura-niza/);
      await phone.capture('upload-sending');
      await phone.press('Revisar después');
      await phone.press('Regresar');
      await phone.capture('uploads-banner');
    },
  },
  {
    name: 'invalid-files',
    login: createAccountWithProperty,
    async run(phone) {
      await phone.press('Subir documento');
      await chooseFiles(phone, 'Elegir archivo', createPdfFile('notas.pdf', Buffer.from('texto')));
      await phone.waitForText('No se pudo subir');
      await phone.capture('upload-unsupported');
      await phone.press('Cerrar');
      await phone.press('Subir documento');
      const damagedPhoto = { name: 'foto.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(64) };
      await chooseFiles(phone, 'Elegir de la galería', damagedPhoto);
      await phone.press('Subir foto');
      await phone.waitForText('No pudimos abrir la foto');
      await phone.capture('upload-damaged-photo');
    },
  },
  {
    name: 'denied-camera',
    login: 'emptyAdmin',
    async run(phone) {
      // Granting an empty list denies every other permission.
      await phone.page.context().grantPermissions([]);
      await phone.press('Subir documento');
      await phone.capture('upload-source-no-properties');
      await phone.press('Ver cargas');
      await phone.capture('uploads-empty');
      await phone.press('Subir documento');
      await phone.press('Tomar foto');
      await phone.waitForText('Sin acceso a la cámara');
      await phone.capture('upload-camera-denied');
    },
  },
  {
    name: 'long-text',
    login: async (server) =>
      addDocumentsToReview(await createLongTextAccount(server), Array(6).fill(`${LONG_TITLE}.pdf`)),
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press(/^Centro Comercial/);
      await phone.press('Subir Predial');
      await phone.capture('upload-source-small');
      await phone.failRequests(UPLOAD_PATH);
      await chooseFiles(phone, 'Elegir archivo', createPdfFile(`${LONG_TITLE}.pdf`));
      await phone.waitForText('Reintentar ahora');
      await phone.capture('upload-retrying-small');
      const { body } = await phone.account.get('/properties');
      await phone.account.patch(`/properties/${body.items[0].id}`, { archived: true });
      await phone.restoreRequests();
      await phone.waitForText('No se pudo subir');
      await phone.capture('upload-refused-small');
      await phone.press('Cerrar');
      await phone.press('Regresar');
      await phone.press(/6 por revisar/);
      await phone.capture('uploads-small');
    },
  },
];
