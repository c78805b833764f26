import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { getSuccessBody } from '../../../testing/api-client.js';
import { buildReviewItems, createReview } from '../../../testing/review-fixtures.js';
import { createPropertyLogin, fileLicence } from '../document-accounts.js';
import { LONG_TITLE } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';

/** Creates a complete review, an empty one, one in progress and an overdue one with a flag. */
async function createReviews(admin, property) {
  const propertyId = property.id;
  await fileLicence(admin, property, { daysUntilExpiry: -5 });
  await createReview(admin, {
    propertyId,
    items: buildReviewItems({ totalCount: 4, doneCount: 1 }),
  });
  await createReview(admin, {
    propertyId,
    name: 'Financiamiento',
    items: buildReviewItems({ totalCount: 3, doneCount: 3 }),
  });
  await createReview(admin, { propertyId, name: 'Auditoría anual' });
  await createReview(admin, {
    propertyId,
    name: `Arrendamiento de ${property.name}`.slice(0, LONG_TITLE.length),
    checklistKey: 'arrendamiento',
    dueOn: addDays(getToday(new Date()), -3),
  });
}

async function findReview({ account }, name) {
  const { items } = await getSuccessBody(account.get('/reviews'));
  return items.find((review) => review.name === name);
}

export const SCENARIOS = [
  {
    name: 'checklist',
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.press(/^Compra/);
      await phone.capture('diligence');
      await phone.press('Opciones de Predial al corriente');
      await phone.capture('diligence-item-menu');
      await phone.press(/^Vincular/);
      await phone.capture('diligence-link');
      await phone.press('Cerrar');
      await phone.press('Agregar punto');
      await phone.press('Guardar punto');
      await phone.capture('diligence-item-form-invalid');
      await phone.press('Cerrar');
      await phone.press('Opciones de la revisión');
      await phone.capture('diligence-menu');
      await phone.press('Editar revisión');
      await phone.capture('diligence-edit');
      await phone.press('Cerrar');
      await phone.press('Opciones de la revisión');
      await phone.press('Eliminar revisión');
      await phone.capture('diligence-delete');
      await phone.press('Cancelar');
      await phone.setOffline(true);
      await phone.press('Predial al corriente', 'checkbox');
      await phone.capture('diligence-offline');
    },
  },
  {
    name: 'new',
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.press('Nueva revisión');
      await phone.press('Crear revisión');
      await phone.capture('diligence-new-invalid');
      await phone.press(/^Lista de revisión:/);
      await phone.capture('diligence-new-checklists');
      await phone.press(/^Arrendamiento/, 'radio');
      await phone.press(/^Inmueble:/);
      await phone.press(/./, 'radio');
      await phone.stallRequests(/^\/reviews/);
      await phone.press('Crear revisión');
      await phone.capture('diligence-new-saving');
    },
  },
  {
    name: 'states',
    login: createPropertyLogin(createReviews),
    async run(phone) {
      const { id, propertyId } = await findReview(phone, 'Compra');
      await phone.press('Reportes', 'tab');
      await phone.press('Ver todas las revisiones');
      await phone.capture('diligence-list');
      await phone.press(/^Auditoría anual/);
      await phone.capture('diligence-empty');
      await phone.press('Regresar');
      await phone.account.delete(`/reviews/${id}`);
      await phone.press(/^Compra/);
      await phone.waitForText('Esta revisión se eliminó');
      await phone.capture('diligence-deleted');
      await phone.press('Regresar');
      await phone.press(/^Financiamiento/);
      await phone.account.patch(`/properties/${propertyId}`, { archived: true });
      await phone.press('Punto 1', 'checkbox');
      await phone.waitForText('solo lectura');
      await phone.capture('diligence-archived');
    },
  },
  {
    name: 'small',
    viewport: SMALL_VIEWPORT,
    login: createPropertyLogin(createReviews, { name: LONG_TITLE }),
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.press('Ver todas las revisiones');
      await phone.capture('diligence-list-small');
      await phone.press(/^Arrendamiento/);
      await phone.capture('diligence-small');
      await phone.scrollToText('Uso de suelo compatible');
      await phone.scrollToText('El documento venció');
      await phone.capture('diligence-flag-small');
    },
  },
];
