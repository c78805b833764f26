import { getToday } from '@lindero/domain/calendar-dates';
import { getSuccessBody } from '../../testing/api-client.js';
import { createAdmin, createColleague, createProperty } from '../../testing/fixtures.js';
import {
  createExpense,
  createProcedure,
  requestApproval,
  transitionProcedure,
} from '../../testing/workflow-fixtures.js';
import { fileLicence } from './document-accounts.js';
import { createLongTextAccount, LARGE_AMOUNT, LONG_TITLE } from './long-text-account.js';

/** An admin with a colleague's request for a 120-character, nine-digit procedure. */
export async function createLongWorkflowAccount(server) {
  const admin = await createLongTextAccount(server);
  const member = await createColleague(admin, 'member', { displayName: 'Maximiliano Santibáñez' });
  const { items: properties } = await getSuccessBody(admin.get('/properties'));
  const { id } = await createProcedure(member, {
    propertyId: properties[0].id,
    title: LONG_TITLE,
    costMxn: LARGE_AMOUNT,
    dueOn: getToday(new Date()),
    authority: 'Dirección General de Padrón y Licencias',
    referenceNumber: 'DGPL/LF/2026/0004417-BIS',
  });
  await createExpense(member, id, { concept: LONG_TITLE, amountMxn: LARGE_AMOUNT });
  await createExpense(member, id);
  await requestApproval(member, { subjectId: id, requestNote: 'Incluye derechos y recargos.' });
  return admin;
}

/** The only user of an organization with two expiring licences, one of them in renewal. */
export async function createRenewalAccount(server) {
  const admin = await createAdmin(server);
  const property = await createProperty(admin);
  const licenceId = await fileLicence(admin, property, { daysUntilExpiry: 20 });
  await fileLicence(admin, await createProperty(admin, { name: 'Local Chapalita' }), {
    daysUntilExpiry: 20,
  });
  const { id } = await createProcedure(admin, {
    propertyId: property.id,
    kind: 'renovacion',
    documentIds: [licenceId],
  });
  await transitionProcedure(admin, id, 'en_proceso');
  await createExpense(admin, id, { concept: 'Pago de derechos', amountMxn: '6420.00' });
  return admin;
}
