import { createPhoto } from '../../../paperwork/photo.js';
import { createPdf, createTextPage } from '../../../paperwork/test-pdfs.js';
import { uploadAndClassify } from '../../../testing/document-fixtures.js';
import { createLicencePdf, createPropertyLogin, fileLicence } from '../document-accounts.js';
import { createLongTextAccount } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';
import { chooseFiles, openUploads } from '../upload-steps.js';

const UNCLEAR_LETTER = `Oficio sobre el inmueble de Av. de los Fresnos 1420, Zapopan, Jalisco.
La visita del 14 de marzo de 2026 se repetirá el 30 de junio de 2029.`;

async function uploadProblemFiles(admin, property) {
  const bytes = await createLicencePdf(property);
  await fileLicence(admin, property, { bytes });
  const uploads = {
    'copia.pdf': bytes,
    'anterior.pdf': await createLicencePdf(property, -30),
    'oficio.pdf': await createPdf([createTextPage(UNCLEAR_LETTER)]),
    'incompleto.pdf': bytes.subarray(0, 300),
  };
  for (const [fileName, uploadBytes] of Object.entries(uploads))
    await uploadAndClassify(admin, { fileName, bytes: uploadBytes });
}

export const SCENARIOS = [
  {
    name: 'filed',
    login: createPropertyLogin(() => {}),
    async run(phone) {
      const [property] = (await phone.account.get('/properties')).body.items;
      const pdf = await createLicencePdf({ ...property, cadastralKey: '120-045-018-007' });
      const photo = {
        name: 'licencia.jpg',
        mimeType: 'image/jpeg',
        buffer: await createPhoto(pdf),
      };
      await phone.press('Subir documento');
      await chooseFiles(phone, 'Elegir archivo', photo);
      await phone.waitForText('Lectura confiable');
      await phone.capture('review-filed');
      await phone.scrollToText('Descartar archivo');
      await phone.capture('review-filed-end');
      await phone.press('Ver el archivo');
      await phone.page.getByRole('img', { name: 'Imagen del documento' }).first().waitFor();
      await phone.capture('review-file');
      await phone.page.mouse.dblclick(195, 330, { delay: 30 });
      await phone.capture('review-file-zoomed');
      await phone.press('Cerrar el archivo');
      await phone.stallRequests(/confirm$/);
      await phone.press('Confirmar datos');
      await phone.capture('review-saving');
    },
  },
  {
    name: 'problems',
    login: createPropertyLogin(uploadProblemFiles),
    async run(phone) {
      await openUploads(phone);
      await phone.press('Revisar copia.pdf');
      await phone.waitForText('Ver la primera copia');
      await phone.capture('review-duplicate');
      await phone.press('Cerrar');
      await phone.press('Revisar anterior.pdf');
      await phone.waitForText('seguirá siendo la actual');
      await phone.capture('review-older');
      await phone.failRequests(/confirm$/);
      await phone.press('Guardar en el historial');
      await phone.waitForText('No pudimos conectar');
      await phone.capture('review-save-error');
      await phone.press('Cerrar');
      await phone.press(/^incompleto/);
      await phone.waitForText('No se pudo abrir el archivo');
      await phone.capture('review-failed');
      await phone.press('Cerrar');
      const { items } = (await phone.account.get('/documents')).body;
      const copy = items.find(({ fileName }) => fileName === 'copia.pdf');
      await phone.stallRequests(/sync$/);
      await phone.account.delete(`/documents/${copy.id}`);
      await phone.press('Revisar copia.pdf');
      await phone.waitForText('Este documento se eliminó');
      await phone.capture('review-deleted');
      await phone.press('Cerrar');
      await phone.press('Revisar oficio.pdf');
      await phone.waitForText('Revisa los datos');
      await phone.capture('review-unclear');
      await phone.press('Guardar en el expediente');
      await phone.capture('review-invalid');
      await phone.press('Agregar otro dato');
      await phone.capture('review-add-field');
    },
  },
  {
    name: 'unavailable',
    async run(phone) {
      await openUploads(phone);
      await phone.stallRequests(/^\/documents\/[^/]+$/);
      await phone.press(/^Revisar licencia/);
      await phone.capture('review-loading');
      await phone.press('Cerrar');
      await phone.restoreRequests();
      await phone.page.reload();
      await openUploads(phone);
      await phone.press(/^Revisar licencia/);
      await phone.waitForText('¿No está en la lista?');
      await phone.capture('review-unknown-property');
      await phone.press('Cerrar');
      await phone.setOffline(true);
      await phone.press(/^Revisar licencia/);
      await phone.capture('review-offline');
    },
  },
  {
    name: 'small',
    login: createLongTextAccount,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press(/^Centro Comercial/);
      await phone.press(/^Licencia de funcionamiento/);
      await phone.waitForText('1 / 1');
      await phone.capture('document-small');
      await phone.press('Opciones del documento');
      await phone.press('Editar datos');
      await phone.waitForText('Guardar cambios');
      await phone.capture('review-edit-small');
      await phone.scrollToText('Importe (MXN)');
      await phone.capture('review-edit-small-amount');
    },
  },
];
