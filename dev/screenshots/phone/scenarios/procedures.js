import { getSuccessBody } from '../../../testing/api-client.js';
import { createColleague } from '../../../testing/fixtures.js';
import {
  createExpense,
  createProcedure,
  decideApproval,
  requestApproval,
  transitionProcedure,
} from '../../../testing/workflow-fixtures.js';
import { createPropertyLogin, fileLicence } from '../document-accounts.js';
import { SMALL_VIEWPORT } from '../phone.js';
import { createLongWorkflowAccount, createRenewalAccount } from '../workflow-accounts.js';

const createExpiringLicenceAccount = createPropertyLogin((admin, property) =>
  fileLicence(admin, property, { daysUntilExpiry: 20 }),
);

export const SCENARIOS = [
  {
    name: 'list',
    async run(phone) {
      await phone.press('Trámites', 'tab');
      await phone.capture('procedures');
      await phone.press(/^Renovar protección civil,/);
      await phone.waitForText('La visita quedó');
      await phone.capture('procedure');
      await phone.scrollToText('Cancelar trámite');
      await phone.capture('procedure-comments');
      await phone.press('Regresar');
      await phone.press(/^Refrendo de licencia,/);
      await phone.waitForText('Solicitud de aprobación');
      await phone.capture('procedure-in-approval');
      await phone.press('Editar trámite');
      await phone.capture('procedure-form-locked');
      await phone.press('Cerrar');
      await phone.press('Regresar');
      await phone.type('Buscar trámite, inmueble o folio', 'fresnos');
      await phone.capture('procedures-search');
      await phone.type('Buscar trámite, inmueble o folio', 'anuncio');
      await phone.capture('procedures-search-no-results');
      await phone.press('Borrar búsqueda');
      await phone.press(/^Etapa:/);
      await phone.capture('procedures-stage-filter');
      await phone.press('Cancelado', 'radio');
      await phone.capture('procedures-no-results');
    },
  },
  {
    name: 'unavailable',
    login: 'member',
    async run(phone) {
      await phone.press('Trámites', 'tab');
      await phone.press(/^Dictamen de uso de suelo,/);
      await phone.waitForText('rechazó la solicitud');
      await phone.capture('procedure-no-permission');
      await phone.press('Regresar');
      await phone.stallRequests(/procedures/);
      await phone.press(/^Refrendo de licencia,/);
      await phone.capture('procedure-loading');
      await phone.press('Regresar');
      await phone.failRequests(/procedures/);
      await phone.press(/^Renovar póliza,/);
      await phone.waitForText('Reintentar');
      await phone.capture('procedure-error');
      await phone.press('Regresar');
      await phone.setOffline(true);
      await phone.press(/^Renovar protección civil,/);
      await phone.capture('procedure-offline');
    },
  },
  {
    name: 'form',
    login: createExpiringLicenceAccount,
    async run(phone) {
      await phone.press('Trámites', 'tab');
      await phone.capture('procedures-empty');
      await phone.press('Nuevo trámite');
      await phone.press('Crear trámite');
      await phone.capture('procedure-form-invalid');
      await phone.press('Cerrar');
      await phone.press('Portafolio', 'tab');
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press(/^Renovar/);
      await phone.capture('procedure-form-renewal');
      await phone.stallRequests(/procedures/);
      await phone.press('Crear trámite');
      await phone.capture('procedure-form-saving');
    },
  },
  {
    name: 'sheets',
    login: createRenewalAccount,
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press('Trámites 1', 'tab');
      await phone.capture('property-procedures');
      await phone.press(/^Refrendo de licencia,/);
      await captureSheet(phone, 'Solicitar aprobación', 'approval-request');
      await captureSheet(phone, 'Vincular documentos', 'procedure-link-documents');
      await captureSheet(phone, 'Agregar gasto', 'procedure-expense-form');
      await captureSheet(phone, /^Pago de derechos/, 'procedure-expense-menu');
      await captureSheet(phone, 'Cancelar trámite', 'procedure-cancel');
      await phone.press('Avanzar etapa');
      await phone.press('Concluido');
      await phone.capture('procedure-conclude');
      await phone.press('La subiré después', 'checkbox');
      await phone.press('Cambiar etapa');
      await phone.scrollToText('Falta subir');
      await phone.capture('procedure-concluded');
    },
  },
  {
    name: 'rejected',
    login: createPropertyLogin(createRejectedRequests),
    async run(phone) {
      await phone.press('Trámites', 'tab');
      await phone.press(/^Refrendo de licencia,/);
      await phone.waitForText('Solicitud rechazada');
      await phone.capture('procedure-rejected');
      await captureSheet(phone, 'Solicitar aprobación', 'approval-second-request');
      await captureSheet(phone, 'Vincular documentos', 'procedure-link-documents-empty');
      await phone.press(/^Honorarios/);
      await phone.press('Eliminar gasto');
      await phone.capture('procedure-expense-delete');
      await phone.press('Cancelar');
      await phone.type('Comentario', 'Ya pedí otra cotización');
      await phone.scrollToText('Comentarios');
      await phone.capture('procedure-expenses');
      await phone.press('Regresar');
      await phone.capture('procedure-comment-discard');
    },
  },
  {
    name: 'conflicts',
    login: createExpiringLicenceAccount,
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press(/^Renovar/);
      await phone.setOffline(true);
      const { id } = await createRenewal(phone.account);
      await phone.setOffline(false);
      await phone.waitForText('ya está en trámite');
      await phone.capture('procedure-form-duplicate');
      await phone.press(/ya está en trámite/);
      await phone.press('Iniciar trámite');
      await phone.press('Avanzar etapa');
      await transitionProcedure(phone.account, id, 'cancelado');
      await phone.press('Cambiar etapa');
      await phone.waitForText('ya pasó');
      await phone.capture('procedure-stage-conflict');
      await phone.press('Cerrar');
      await phone.capture('procedure-cancelled');
    },
  },
  {
    name: 'small',
    login: createLongWorkflowAccount,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press('Trámites', 'tab');
      await phone.capture('procedures-small');
      await phone.press(/En aprobación/);
      await phone.press('Retirar solicitud');
      await phone.capture('approval-withdrawal-dialog');
      await phone.press('Retirar');
      await phone.waitForText('Iniciar trámite');
      await phone.scrollToText('Costo (MXN)');
      await phone.capture('procedure-small');
      await phone.scrollToText('Total');
      await phone.capture('procedure-expenses-small');
    },
  },
];

async function createRejectedRequests(admin, property) {
  const approver = await createColleague(admin, 'approver');
  const procedure = await createProcedure(admin, { propertyId: property.id });
  const expense = await createExpense(admin, procedure.id);
  await createExpense(admin, procedure.id, { concept: 'Pago de derechos', amountMxn: '6420.00' });
  const approvals = [
    await requestApproval(admin, { subjectId: procedure.id }),
    await requestApproval(admin, { subjectType: 'expense', subjectId: expense.id }),
  ];
  for (const { id } of approvals)
    await decideApproval(approver, id, { state: 'rejected', note: 'Pide otra cotización.' });
}

async function createRenewal(account) {
  const { items: documents } = await getSuccessBody(account.get('/documents'));
  const [{ id, propertyId }] = documents;
  return createProcedure(account, { propertyId, kind: 'renovacion', documentIds: [id] });
}

async function captureSheet(phone, buttonName, screenshotName) {
  await phone.press(buttonName);
  await phone.capture(screenshotName);
  await phone.press('Cerrar');
}
